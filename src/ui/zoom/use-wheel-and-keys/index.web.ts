import { useEffect } from 'react';

import type { UseWheelAndKeys } from './types';
import { arrowStep } from '../../arrow-keys';
import { useNoFling } from '../../use-no-fling';
import { panned, zoomed } from '../view';

const PIXELS_TO_DOUBLE = 300;
const PIXELS_PER_LINE = 30;
/** A pinch on a trackpad arrives as a wheel with Ctrl held, in much smaller steps. */
const TRACKPAD_GAIN = 4;

/** A field, a pen, or a panel that scrolls. */
function needsArrows(element: Element | null): boolean {
  if (!element) return false;
  const scrolls =
    element.scrollHeight > element.clientHeight && getComputedStyle(element).overflowY === 'auto';
  return (
    scrolls ||
    element.matches('input, textarea, [role=application]') ||
    needsArrows(element.parentElement)
  );
}

/** Zooms by the wheel, pans by the arrow keys, and prevents the browser's default handling. */
export const useWheelAndKeys: UseWheelAndKeys = (surface, viewport, live) => {
  useNoFling(surface);
  useEffect(() => {
    const element = surface.current as unknown as HTMLElement;
    const listening = new AbortController();
    const options = { passive: false, signal: listening.signal };
    const turn = (event: WheelEvent): void => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const unit = event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : PIXELS_PER_LINE;
      const pixels = event.deltaY * unit * (event.ctrlKey ? TRACKPAD_GAIN : 1);
      const focus = { x: event.clientX - left, y: event.clientY - top };
      live.set(zoomed(viewport, live.get(), 2 ** (-pixels / PIXELS_TO_DOUBLE), focus));
    };
    element.addEventListener('wheel', turn, options);
    const pan = (event: KeyboardEvent): void => {
      const step = arrowStep(event);
      if (!step || needsArrows(event.target as Element)) return;
      event.preventDefault();
      live.set(panned(viewport, live.get(), { x: -step.x, y: -step.y }));
    };
    // Listens on the whole screen, so that the arrows work while a crosshair button has the focus.
    element
      .closest<HTMLElement>('[data-screen], [aria-modal]')
      ?.addEventListener('keydown', pan, options);
    const claim = (touch: TouchEvent): void => void (touch.cancelable && touch.preventDefault());
    // Else the click that follows a tap lands on the screen that the tap has opened.
    element.addEventListener('touchend', claim, options);
    // No ancestor handles these events, and React would search for a listener at every move.
    for (const move of ['touchmove', 'pointermove']) {
      element.addEventListener(move, (event) => event.stopPropagation(), options);
    }
    // A box that only hides its overflow still scrolls to a pin that takes the keyboard's focus.
    element.style.setProperty('overflow', 'clip');
    return () => listening.abort();
  }, [surface, viewport, live]);
};
