import { type Clock, rejectAfterTimeout } from '@/services/Clock';
import { rejectOnAbort } from '@/services/longTask';

/** If its web view runs out of memory, expo-print never settles. */
const TIMEOUT_MS = 180_000;

/**
 * Waits for work that cannot be stopped, but throws as soon as `signal` aborts or the timeout
 * passes. A result that arrives after that goes to `discardResult`.
 */
export async function waitForNativeCall<Result>(
  clock: Clock,
  call: Promise<Result>,
  signal: AbortSignal,
  discardResult?: (result: Result) => unknown,
): Promise<Result> {
  try {
    return await rejectAfterTimeout(clock, rejectOnAbort(call, signal), TIMEOUT_MS);
  } catch (error) {
    // The caller receives `error`, so a later rejection of `call` is not reported.
    void Promise.allSettled([call.then(discardResult)]);
    throw error;
  }
}
