import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';

/** Chromium takes a quick stroke for a fling, and spends the next tap on stopping it. */
export function useNoFling(surface: RefObject<View | null>): void {
  useEffect(() => {
    const element = surface.current as unknown as HTMLElement;
    const claim = (touch: TouchEvent): void => void (touch.cancelable && touch.preventDefault());
    element.addEventListener('touchmove', claim, { passive: false });
    return () => element.removeEventListener('touchmove', claim);
  }, [surface]);
}
