import { useDeferredValue, type ReactNode } from 'react';

/** False for the first frame. What follows is drawn in slices that give way to taps. */
export const useIsDeferred = (): boolean => useDeferredValue(true, false);

/** For what starts out of sight. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useIsDeferred() && children;
}
