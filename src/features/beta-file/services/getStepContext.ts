import type { TaskContext } from '@/services/longTask';

/** The context for one of `stepCount` equal steps of a task. */
export function getStepContext(
  { signal, onProgress }: TaskContext,
  stepIndex: number,
  stepCount: number,
): TaskContext {
  return { signal, onProgress: (fraction) => onProgress((stepIndex + fraction) / stepCount) };
}
