import { useCallback, useInsertionEffect, useRef } from 'react';

/** A function that never changes, and calls the latest `callback`. For event handlers only. */
export function useStableCallback<Argument = void>(
  callback: (argument: Argument) => void,
): (argument: Argument) => void {
  const callbackRef = useRef(callback);
  useInsertionEffect(() => {
    callbackRef.current = callback;
  }, [callback]);
  return useCallback((argument) => callbackRef.current(argument), []);
}
