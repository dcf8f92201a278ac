import type { Store } from '@/data/store';

// A screen's code first runs when the screen is first opened, which makes that tap the slowest.
const SCREENS = [
  (): unknown => require('../weld-detail/weld-screen'),
  (): unknown => require('../projects/project-screen'),
  (): unknown => require('../entries/entry-form-screen'),
  (): unknown => require('../map/map-screen'),
];

const PAUSE_MS = 200;

/** Does what the first screen need not wait for, with room for taps between. Gives the way to stop. */
export function warmUp(store: Store): () => void {
  // If this fails, the first write tries again and shows why.
  const clearUp = (): unknown => store.clearUp().catch(() => undefined);
  const timers = [clearUp, ...SCREENS].map((step, place) =>
    setTimeout(step, (place + 1) * PAUSE_MS),
  );
  return () => timers.forEach(clearTimeout);
}
