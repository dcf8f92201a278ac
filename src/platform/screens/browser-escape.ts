import { hasDialog, isShown } from './browser-focus';

const WAYS_OUT = '[data-screen]:not([inert]) [aria-keyshortcuts=Escape]';

/** Escape presses the last control marked `ON_ESCAPE` on the screen in front. Dialogs close themselves. */
export function leaveOnEscape(): void {
  // Ignores a key that went down in a file picker or a date picker.
  let wentDownHere = false;
  const onDown = ({ key, isComposing }: KeyboardEvent): void => {
    wentDownHere = key === 'Escape' && !isComposing && !hasDialog();
  };
  // Acts on keyup, as dialogs do, so that a dialog which this opens does not get the same key.
  const onUp = (event: KeyboardEvent): void => {
    if (!wentDownHere || event.key !== 'Escape') return;
    wentDownHere = false;
    event.stopPropagation();
    [...document.querySelectorAll<HTMLElement>(WAYS_OUT)].findLast(isShown)?.click();
  };
  addEventListener('keydown', onDown, true);
  addEventListener('keyup', onUp, true);
}
