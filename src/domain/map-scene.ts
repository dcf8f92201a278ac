import { rememberingLayOut, type LayOut } from './map-layout-memory';
import { sheetBox, type MapView, type Stage } from './map-view';
import { pinPlace } from './pin-arrangement';
import type { Pin, Pinnable } from './pin-geometry';
import { gapTo } from './pin-shape';
import {
  boxAround,
  centreOf,
  contains,
  distance,
  grown,
  pointOn,
  type Box,
  type Point,
} from './plane';

/** Drawn beyond the window's edges, so that a pan has something to bring in. */
export const OVERSCAN = 160;
/** Square dp of window for each balloon. With less they would hide the drawing. */
const AREA_PER_BALLOON = 5000;
const FEWEST_BALLOONS = 30;
const MOST_BALLOONS = 80;
/** Along the window's top and bottom, where hints and buttons float. */
const BUTTON_STRIP = 72;

/** Half a gloved fingertip. */
export const REACH = 28;
/** Dots whose distances from a finger differ by less cannot be told apart. */
const DOUBT = 6;

export interface Dot<Weld> {
  weld: Weld;
  dot: Point;
}

/** The welds in and around the window at one zoom. Positions count from the sheet's top left. */
export interface Scene<Weld> {
  sheet: Box;
  /** The window and its overscan. */
  area: Box;
  pins: Pin<Weld>[];
  /** Welds with no room for a balloon at this zoom. */
  dots: Dot<Weld>[];
  hasDotsInView: boolean;
}

interface SceneOptions<Weld> {
  prefix: string;
  /** Keeps its balloon however crowded the sheet is. */
  featured?: Weld;
  layOut?: LayOut<Weld>;
}

export function composeScene<Weld extends Pinnable>(
  welds: readonly Weld[],
  stage: Stage,
  view: MapView,
  { prefix, featured, layOut = rememberingLayOut() }: SceneOptions<Weld>,
): Scene<Weld> {
  const { x, y, width, height } = sheetBox(stage, view);
  const sheet = { x: 0, y: 0, width, height };
  const seen = { ...stage.frame, x: -x, y: -y };
  const area = grown(seen, OVERSCAN);
  const near: Dot<Weld>[] = [];
  for (const weld of welds) {
    const place = pinPlace(weld);
    const dot = place && pointOn(sheet, place);
    if (dot && contains(area, dot)) near.push({ weld, dot });
  }

  const room = (seen.width * seen.height) / AREA_PER_BALLOON;
  const budget = Math.min(MOST_BALLOONS, Math.max(FEWEST_BALLOONS, room));
  const inView = near.filter(({ dot }) => contains(seen, dot));
  const named = [near, inView].find((some) => some.length <= budget) ?? [];
  const chosen = named.map(({ weld }) => weld);
  if (featured && !chosen.includes(featured)) chosen.unshift(featured);

  // The desk around a small sheet is room too. It does not depend on the pan, so balloons stay put.
  const desk = {
    width: Math.max(width, seen.width),
    height: Math.max(height, seen.height - 2 * BUTTON_STRIP),
  };
  const laidOut = layOut(chosen, sheet, { prefix, bounds: boxAround(centreOf(sheet), desk) });
  const pins = laidOut.filter((pin) => !pin.isCrowded || pin.weld === featured);
  const shown = new Set(pins.map(({ weld }) => weld));
  const dots = near.filter(({ weld }) => !shown.has(weld));
  return { sheet, area, pins, dots, hasDotsInView: inView.some(({ weld }) => !shown.has(weld)) };
}

/** The welds that a finger at `point` may mean: one where that is plain, nearest first otherwise. */
export function weldsAt<Weld>({ pins, dots }: Scene<Weld>, point: Point): Weld[] {
  const within = (gaps: { weld: Weld; gap: number }[]): typeof gaps =>
    gaps.filter(({ gap }) => gap <= REACH).sort((a, b) => a.gap - b.gap);
  const [balloon] = within(pins.map(({ weld, balloon }) => ({ weld, gap: gapTo(balloon, point) })));
  const byDot = within(
    [...pins, ...dots].map(({ weld, dot }) => ({ weld, gap: distance(dot, point) })),
  );
  const nearest = byDot[0]?.gap ?? Infinity;
  if (balloon && balloon.gap < nearest) return [balloon.weld];
  return byDot.filter(({ gap }) => gap <= nearest + DOUBT).map(({ weld }) => weld);
}
