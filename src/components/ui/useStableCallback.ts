import { useCallback, useInsertionEffect, useRef } from 'react';

/** A function that never changes, and calls the latest `callback`. For event handlers only. */
export function useStableCallback<Arguments extends unknown[]>(
  callback: (...values: Arguments) => void,
): (...values: Arguments) => void {
  const callbackRef = useRef(callback);
  useInsertionEffect(() => {
    callbackRef.current = callback;
  }, [callback]);
  return useCallback((...values) => callbackRef.current(...values), []);
}
