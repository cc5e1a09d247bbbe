import { TaskCancelledError } from '@/services/longTask';

/** If its web view runs out of memory, expo-print never settles. */
const TIMEOUT_MS = 180_000;

/**
 * Waits for work that cannot be stopped, but throws as soon as `signal` aborts or the timeout
 * passes. A result that arrives after that goes to `discardResult`.
 */
export function waitForNativeCall<Result>(
  call: Promise<Result>,
  signal: AbortSignal,
  discardResult?: (result: Result) => unknown,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => abandonCall(new Error(`call did not settle within TIMEOUT_MS ${TIMEOUT_MS}`)),
      TIMEOUT_MS,
    );

    function stopWaiting(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', handleAbort);
    }

    function abandonCall(reason: Error): void {
      stopWaiting();
      reject(reason);
      // The caller already has `reason`, so a later failure has nobody left to tell.
      void Promise.allSettled([call.then(discardResult)]);
    }

    function handleAbort(): void {
      abandonCall(new TaskCancelledError());
    }

    signal.addEventListener('abort', handleAbort);
    if (signal.aborted) handleAbort();
    call.finally(stopWaiting).then(resolve, reject);
  });
}
