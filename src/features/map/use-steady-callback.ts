import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for the component's life that calls the latest, so that no gesture is rebuilt. */
export function useSteadyCallback<Args extends unknown[]>(
  callback: (...args: Args) => void,
): (...args: Args) => void {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args) => latest.current(...args), []);
}
