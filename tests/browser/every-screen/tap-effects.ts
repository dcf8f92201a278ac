/**
 * Runs in the page, so it uses nothing outside itself. Adds to `tapEffects`, for each touch, what
 * the app set going in answer. It looks only while the touch's own events are being handled, so
 * work that an earlier touch began is never counted.
 */
export function recordTapEffects(): void {
  const taps: string[][] = [];
  Object.assign(window, { tapEffects: taps });
  const isDoubleTapping = () => Number.isFinite(Reflect.get(window, 'tapsToPace'));
  let handled: Event | undefined;
  const note = (effect: string) => handled?.eventPhase && taps.at(-1)?.push(effect);

  addEventListener('pointerdown', () => isDoubleTapping() && taps.push([]), true);
  for (const type of ['pointerup', 'mousedown', 'click'])
    addEventListener(type, (event) => event.isTrusted && (handled = event), true);

  // Not classes and styles, which show a press whether or not it counts.
  const attributeFilter = ['inert', 'aria-busy', 'aria-checked', 'aria-expanded', 'aria-label'];
  new MutationObserver(() => note('changed the screen')).observe(document, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter,
  });
  addEventListener('focusin', ({ target }) => {
    if ((target as Element).matches('input, textarea')) note('entered a field');
  });
  for (const [owner, name, effect] of [
    [Worker.prototype, 'postMessage', 'used the database'],
    [History.prototype, 'go', 'went back'],
    [HTMLElement.prototype, 'click', 'picked or sent a file'],
  ] as const) {
    const original = Reflect.get(owner, name) as (...args: unknown[]) => unknown;
    Reflect.set(owner, name, function (this: unknown, ...args: unknown[]) {
      note(effect);
      return original.apply(this, args);
    });
  }
}
