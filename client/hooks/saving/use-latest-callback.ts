import { useCallback, useEffect, useRef } from 'react';

/** Returns a function that keeps its identity and calls the `callback` of the latest render, as a toast's Retry needs. */
export function useLatestCallback<Args extends unknown[], Result>(
  callback: (...args: Args) => Result,
): (...args: Args) => Result {
  const callbackRef = useRef(callback);
  useEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current(...args), []);
}
