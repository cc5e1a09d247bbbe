export interface Clock {
  getDate(): Date;
  /** Calls `callback` once after `delayMs`. Returns a function that cancels the call. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

export const systemClock: Clock = {
  getDate: () => new Date(),

  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

/** Settles as `task` does, or rejects after `timeoutMs`. */
export function rejectAfterTimeout<Result>(
  clock: Clock,
  task: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(
      () => reject(new Error(`task did not settle within timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    task.finally(cancelTimer).then(resolve, reject);
  });
}
