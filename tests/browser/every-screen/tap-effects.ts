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
  for (const type of ['pointerup', 'mousedown', 'mouseup', 'click'])
    addEventListener(type, (event) => event.isTrusted && (handled = event), true);

  // Not classes and styles, which show a press whether or not it counts.
  const attributeFilter = [
    'inert',
    'aria-busy',
    'aria-checked',
    'aria-disabled',
    'aria-selected',
    'aria-expanded',
    'aria-label',
  ];
  new MutationObserver(() => note('changed the screen')).observe(document, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter,
  });
  // A step back within a screen is drawn only after the touch. React's root has a bit for each
  // kind of render that is due; the lowest two are for those that it does at once.
  addEventListener(
    'pointerdown',
    () => {
      const [, { stateNode: root }] = Object.entries(document.getElementById('root')!).find(
        ([key]) => key.startsWith('__reactContainer'),
      )!;
      let due: number = root.pendingLanes;
      Object.defineProperty(root, 'pendingLanes', {
        get: () => due,
        set(lanes: number) {
          if (lanes & ~due & ~0b11) note('asked for another render');
          due = lanes;
        },
      });
    },
    { capture: true, once: true },
  );
  addEventListener('focusin', ({ target }) => {
    // The browser moves the focus after `mousedown` has been handled, and before `mouseup`.
    if (
      (target as Element).matches('input, textarea') &&
      (handled?.eventPhase || handled?.type === 'mousedown')
    )
      taps.at(-1)?.push('entered a field');
  });
  for (const [owner, name, effect] of [
    [Worker.prototype, 'postMessage', 'used the database or a stored file'],
    [MediaDevices.prototype, 'getUserMedia', 'opened the camera'],
    [CanvasRenderingContext2D.prototype, 'drawImage', 'took a picture'],
    [OffscreenCanvasRenderingContext2D.prototype, 'drawImage', 'took a picture'],
    [Element.prototype, 'scroll', 'scrolled'],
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
