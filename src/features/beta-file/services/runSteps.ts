import { createCheckpoint, type TaskContext } from '@/services/longTask';

/** Runs `step` on each item in turn, giving each an equal fraction of the task's progress. */
export async function runSteps<Item>(
  items: Item[],
  context: TaskContext,
  step: (item: Item, stepContext: TaskContext) => Promise<void>,
): Promise<void> {
  const checkpoint = createCheckpoint(context);
  for (const [index, item] of items.entries()) {
    await checkpoint(index / items.length);
    await step(item, {
      signal: context.signal,
      onProgress: (fraction) => context.onProgress((index + fraction) / items.length),
    });
  }
}
