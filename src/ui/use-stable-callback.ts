import { useLayoutEffect, useRef } from 'react';

/**
 * Returns a function with a stable identity that calls the latest callback. React Compiler makes a
 * new one whenever what it reads changes, which would rebuild a gesture or re-render a whole list.
 */
export function useStableCallback<Args extends unknown[], Result>(
  callback: (...args: Args) => Result,
): (...args: Args) => Result {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return (...args) => latest.current(...args);
}
