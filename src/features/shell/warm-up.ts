import { saveKeptDays } from '@/data/commands/days/days';
import type { Store } from '@/data/store';

import { continueImports } from '../drawing-sets/background-import';

// Loaded ahead, since a screen's code otherwise first runs on the tap that opens it.
const SCREENS = [
  (): unknown => require('../weld-detail/weld-screen'),
  (): unknown => require('../projects/project-screen'),
  (): unknown => require('../entries/entry-form-screen'),
  (): unknown => require('../map/map-screen'),
];

const PAUSE_MS = 200;

/** Runs deferred launch work in steps, with pauses for taps. Returns a function that stops it. */
export function warmUp(store: Store): () => void {
  // If this fails, the first write tries again and shows why.
  const clearUp = (): unknown =>
    store
      .clearUp()
      .then(() => saveKeptDays(store))
      .catch(() => undefined)
      .then(() => continueImports(store));
  const timers = [clearUp, ...SCREENS].map((step, place) =>
    setTimeout(step, (place + 1) * PAUSE_MS),
  );
  return () => timers.forEach(clearTimeout);
}
