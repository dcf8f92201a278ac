// A screen's code first runs when the screen is first opened, which makes that tap the slowest.
// Those of the day's work run once the launch is over, one at a time with room for taps between.
const SCREENS = [
  (): unknown => require('../welds/weld-screen'),
  (): unknown => require('../projects/project-screen'),
  (): unknown => require('../inspections/entry-form-screen'),
  (): unknown => require('../map/map-screen'),
];

const PAUSE_MS = 200;

/** Gives the way to stop it. */
export function warmUp(): () => void {
  const timers = SCREENS.map((load, place) => setTimeout(load, (place + 1) * PAUSE_MS));
  return () => timers.forEach(clearTimeout);
}
