import { useEffect } from 'react';

import type { UseWheel } from './types';

const PIXELS_TO_DOUBLE = 300;
const PIXELS_PER_LINE = 30;
/** A pinch on a trackpad arrives as a wheel with Ctrl held, in much smaller steps. */
const TRACKPAD_GAIN = 4;

/** Zooms by the wheel, and keeps the browser's own handling away from the map. */
export const useWheel: UseWheel = (surface, onZoom) => {
  useEffect(() => {
    const element = surface.current as unknown as HTMLElement;
    const listening = new AbortController();
    const options = { passive: false, signal: listening.signal };
    const turn = (event: WheelEvent): void => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const unit = event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : PIXELS_PER_LINE;
      const pixels = event.deltaY * unit * (event.ctrlKey ? TRACKPAD_GAIN : 1);
      onZoom(2 ** (-pixels / PIXELS_TO_DOUBLE), {
        x: event.clientX - left,
        y: event.clientY - top,
      });
    };
    element.addEventListener('wheel', turn, options);
    const claim = (touch: TouchEvent): void => void (touch.cancelable && touch.preventDefault());
    // Else Chromium takes a quick stroke for a fling, and spends the next tap on stopping it.
    element.addEventListener('touchmove', claim, options);
    // Else the click that follows a tap lands on the screen that the tap has opened.
    element.addEventListener('touchend', claim, options);
    // A box that only hides its overflow still scrolls to a pin that takes the keyboard's focus.
    element.style.setProperty('overflow', 'clip');
    return () => listening.abort();
  }, [surface, onZoom]);
};
