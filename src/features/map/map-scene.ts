import { memoizedLayOut, type LayOut } from '@/domain/map/map-layout-cache';
import { pinPlace } from '@/domain/pins/pin-arrangement';
import { layOutPins, type Pin, type Pinnable } from '@/domain/pins/pin-geometry';
import { gapTo } from '@/domain/pins/pin-shape';
import { boxAround, centreOf, contains, grown, pointOn, type Box, type Point } from '@/lib/plane';
import { sheetBox, type MapView, type Viewport } from '@/ui/zoom/view';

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
/** In dp. Dots whose distances from a touch differ by less count as equally close. */
const SAME_DISTANCE = 6;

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

interface Gap<Weld> {
  weld: Weld;
  gap: number;
}

interface SceneOptions<Weld> {
  prefix: string;
  /** Keeps its balloon however crowded the sheet is. */
  featured?: Weld;
  layOut?: LayOut<Weld>;
}

export function composeScene<Weld extends Pinnable>(
  welds: readonly Weld[],
  viewport: Viewport,
  view: MapView,
  { prefix, featured, layOut = memoizedLayOut() }: SceneOptions<Weld>,
): Scene<Weld> {
  const { x, y, width, height } = sheetBox(viewport, view);
  const sheet = { x: 0, y: 0, width, height };
  const seen = { ...viewport.frame, x: -x, y: -y };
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

  // Balloons may use the space around a small sheet. This ignores the pan, so that they stay put.
  const balloonArea = {
    width: Math.max(width, seen.width),
    height: Math.max(height, seen.height - 2 * BUTTON_STRIP),
  };
  const laidOut = layOut(chosen, sheet, {
    prefix,
    bounds: boxAround(centreOf(sheet), balloonArea),
  });
  const pins = laidOut.filter((pin) => !pin.isCrowded || pin.weld === featured);
  const shown = new Set(pins.map(({ weld }) => weld));
  const dots = near.filter(({ weld }) => !shown.has(weld));
  return { sheet, area, pins, dots, hasDotsInView: inView.some(({ weld }) => !shown.has(weld)) };
}

/** A weld that shows as a dot is given a balloon, with its whole ID. */
export function pinIn<Weld extends Pinnable>(
  { pins, dots, sheet }: Scene<Weld>,
  isSought: (weld: Weld) => boolean,
): Pin<Weld> | undefined {
  const dot = dots.find(({ weld }) => isSought(weld));
  if (dot) return layOutPins([dot.weld], sheet, { prefix: '' }).pins[0];
  return pins.find(({ weld }) => isSought(weld));
}

/**
 * The welds that a touch at `point` may be aimed at, nearest first; just one where that is clear.
 * `sheet` is the sheet's current box, which may be at another zoom than the scene's.
 */
export function weldsAt<Weld>(scene: Scene<Weld>, sheet: Box, point: Point): Weld[] {
  const stretch = sheet.width / scene.sheet.width;
  const finger = { x: point.x - sheet.x, y: point.y - sheet.y };
  const within = <Each extends Dot<Weld>>(
    some: Each[],
    gapOf: (each: Each) => number,
  ): Gap<Weld>[] =>
    some
      .filter((each) => gapOf(each) <= REACH)
      .map((each) => ({ weld: each.weld, gap: gapOf(each) }))
      .sort((a, b) => a.gap - b.gap);
  // A balloon keeps its distance from its dot.
  const [balloon] = within(scene.pins, ({ dot, balloon: box }) =>
    gapTo(box, { x: finger.x - dot.x * (stretch - 1), y: finger.y - dot.y * (stretch - 1) }),
  );
  const byDot = within([...scene.pins, ...scene.dots], ({ dot }) =>
    Math.hypot(dot.x * stretch - finger.x, dot.y * stretch - finger.y),
  );
  const nearest = byDot[0]?.gap ?? Infinity;
  if (balloon && balloon.gap < nearest) return [balloon.weld];
  return byDot.filter(({ gap }) => gap <= nearest + SAME_DISTANCE).map(({ weld }) => weld);
}
