import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a function with a fixed identity that calls the `callback` of the latest render. */
export function useStableCallback<Arguments extends unknown[], Result>(callback: (...args: Arguments) => Result) {
  const latestCallback = useRef(callback);
  useLayoutEffect(() => {
    latestCallback.current = callback;
  });
  return useCallback((...args: Arguments) => latestCallback.current(...args), []);
}
