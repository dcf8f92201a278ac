import { useDeferredValue, type ReactNode } from 'react';

/** False for the first frame, then true in a low-priority render that taps can interrupt. */
export const useIsDeferred = (): boolean => useDeferredValue(true, false);

/** Renders its children after the first frame. Use it for content that starts off screen. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useIsDeferred() && children;
}
