import { AppError } from '@/domain/errors';

import type { FileStore } from './FileStore';

const MAX_BLOCKING_MS = 30;

export interface TaskContext {
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** A context for a task whose progress is not shown. */
export function createTaskContext(controller = new AbortController()): TaskContext {
  return { signal: controller.signal, onProgress: () => undefined };
}

export class TaskCancelledError extends Error {
  constructor() {
    super('The task was cancelled: signal.aborted is true');
  }
}

export function assertNotCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new TaskCancelledError();
}

/** Settles as `task` does, or rejects as soon as `signal` aborts. `task` itself is not stopped. */
export function rejectOnAbort<Result>(task: Promise<Result>, signal: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new TaskCancelledError());
    signal.addEventListener('abort', handleAbort);
    if (signal.aborted) handleAbort();
    task.finally(() => signal.removeEventListener('abort', handleAbort)).then(resolve, reject);
  });
}

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Without `fraction`, it leaves the progress unchanged. */
export type Checkpoint = (fraction?: number) => Promise<void>;

/**
 * Returns a function to await between chunks of work. About every 30 ms it reports progress and
 * yields to the event loop, so that Cancel can be pressed. It throws once the task is cancelled.
 */
export function createCheckpoint({ signal, onProgress }: TaskContext): Checkpoint {
  let lastYieldTime = Date.now();
  return async (fraction) => {
    if (Date.now() - lastYieldTime >= MAX_BLOCKING_MS) {
      if (fraction !== undefined) onProgress(fraction);
      await yieldToEventLoop();
      lastYieldTime = Date.now();
    }
    assertNotCancelled(signal);
  };
}

export async function assertSpaceAvailable(files: FileStore, byteCount: number): Promise<void> {
  const availableBytes = await files.getAvailableBytes();
  if (availableBytes !== null && availableBytes < byteCount) {
    throw new AppError(
      'storageFull',
      `byteCount ${byteCount} exceeds availableBytes ${availableBytes}`,
    );
  }
}
