import { useLayoutEffect, useRef } from 'react';

/**
 * One function for the component's life that calls the latest. React Compiler makes a new function
 * whenever what it reads changes, which would rebuild a gesture or draw every row of a list again.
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
