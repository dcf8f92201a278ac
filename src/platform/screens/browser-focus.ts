// Keeps the keyboard's focus on the front screen, and on a control that still exists.

const CONTROLS = 'input, textarea, [tabindex="0"]:not(:disabled, [role=none])';

export const hasDialog = (): boolean => document.querySelector('[role=dialog]') !== null;

/** A hidden `Activity` leaves its elements in the page. */
export const isShown = (element: Element): boolean => element.getClientRects().length > 0;

/** Each screen's control that had the focus last, to which Back returns. */
const lastFocused = new WeakMap<Element, HTMLElement>();

let isByKeyboard = false;

/** For a screen that has come to the front: the control that led away from it, or else its top. */
export function takeFocus(screen: HTMLElement): void {
  if (hasDialog() || screen.contains(document.activeElement)) return;
  const last = lastFocused.get(screen);
  // A field would bring up a phone's keyboard.
  if (isByKeyboard || last?.matches('[role]')) last?.focus({ preventScroll: true });
  // Not the title, which is replaced once the screen's record has been read.
  if (!screen.contains(document.activeElement)) screen.focus({ preventScroll: true });
}

/** Where the focus was, in case that control goes away or is disabled. */
let held: { layer: HTMLElement; ancestors: Element[]; place: DOMRect } | undefined;

function remember(control: HTMLElement): void {
  const layer = control.closest<HTMLElement>('[data-screen], [role=dialog]');
  if (!layer) return;
  lastFocused.set(layer, control);
  if (!isByKeyboard) return;
  const ancestors: Element[] = [];
  for (let box = control.parentElement; box && layer.contains(box); box = box.parentElement)
    ancestors.push(box);
  held = { layer, ancestors, place: control.getBoundingClientRect() };
}

/** A dialog that is too long for the window would open with the focus on the box that scrolls it. */
function onFocus(target: HTMLElement): void {
  const isScroller = target.matches('[role=dialog] div:not([tabindex])');
  const first = isByKeyboard && isScroller ? target.querySelector<HTMLElement>(CONTROLS) : null;
  if (first) first.focus({ preventScroll: true });
  else remember(target);
}

/** Passes a lost focus to the control that now stands in its place, or else to the nearest one. */
function recoverFocus(): void {
  const { activeElement, body } = document;
  if (!held || !activeElement) return;
  const isLost =
    activeElement === body || activeElement.matches(':disabled') || !isShown(activeElement);
  if (!isLost) return;
  const { layer, ancestors, place } = held;
  if (!layer.isConnected || layer.inert) {
    const front = document.querySelector<HTMLElement>('[data-screen]:not([inert])');
    return void (front && takeFocus(front));
  }
  const successor = document
    .elementFromPoint(place.x + place.width / 2, place.y + place.height / 2)
    ?.closest<HTMLElement>(CONTROLS);
  const nearest = ancestors
    .flatMap((box) => [...box.querySelectorAll<HTMLElement>(CONTROLS)])
    .find(isShown);
  (successor ?? nearest)?.focus();
}

/** Tracks the focus only from a press of Tab to the next touch, so that touch use is not slowed. */
export function followFocus(): void {
  const changes = new MutationObserver(() => requestAnimationFrame(recoverFocus));
  const watched = { subtree: true, childList: true, attributeFilter: ['disabled', 'inert'] };
  const onKey = ({ key, target }: KeyboardEvent): void => {
    // The control may have been scrolled since it took the focus.
    if (isByKeyboard && key === 'Enter') remember(target as HTMLElement);
    if (key !== 'Tab') return;
    isByKeyboard = true;
    changes.observe(document.body, watched);
  };
  const onPointer = (): void => {
    isByKeyboard = false;
    held = undefined;
    changes.disconnect();
  };
  addEventListener('keydown', onKey, true);
  addEventListener('pointerdown', onPointer, true);
  addEventListener('focusin', ({ target }) => onFocus(target as HTMLElement));
}
