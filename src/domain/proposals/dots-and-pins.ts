import type { Point, Size } from '@/lib/plane';

import type { KnownWeld } from './proposal';
import { pinPlace, type PinColumns } from '../pins/pin-arrangement';
import type { FoundWeld } from '../weld-finder/found-weld';
import { weldIdKey } from '../welds/weld-ids';

// These are shares of the sheet's longer side.
/** About a dot's radius. */
const ON_DOT = 0.003;
/** How far a finger misses on a phone that shows the whole sheet. */
const NEAR_DOT = 0.03;

/** In dp. Less than the reach for a pin, since a tap beside a dot may mean that very place. */
const SNAP_REACH = 16;

const gapOn = ({ width, height }: Size, a: Point, b: Point): number =>
  Math.hypot((a.x - b.x) * width, (a.y - b.y) * height) / Math.max(width, height);

function dotsNear(
  dots: readonly FoundWeld[],
  place: Point,
  sheet: Size,
  reach: number,
): FoundWeld[] {
  const gap = (dot: Point): number => gapOn(sheet, dot, place);
  return dots.filter((dot) => gap(dot) <= reach).sort((a, b) => gap(a) - gap(b));
}

/**
 * A pin stands for one dot: the one under it, else a near one with its number, else the nearest
 * that has no other weld's number.
 */
export function unpinnedDots(
  dots: readonly FoundWeld[],
  welds: readonly KnownWeld[],
  sheet: Size,
): FoundWeld[] {
  const known = new Set(welds.map(({ code }) => weldIdKey(code)));
  const pinned = new Set(
    welds.map((weld) => {
      const pin = pinPlace(weld);
      if (!pin) return undefined;
      const near = dotsNear(dots, pin, sheet, NEAR_DOT);
      const numbered = near.find(({ code }) => code && weldIdKey(code) === weldIdKey(weld.code));
      const unclaimed = near.find(({ code }) => !code || !known.has(weldIdKey(code)));
      return dotsNear(near, pin, sheet, ON_DOT)[0] ?? numbered ?? unclaimed;
    }),
  );
  return dots.filter((dot) => !pinned.has(dot));
}

/**
 * The middle of the dot under a tap, unless that dot is doubtful or has a pin. Otherwise the tap's
 * own place. `shown` is the sheet's size on screen.
 */
export function snapped(
  place: Point,
  shown: Size,
  dots: readonly FoundWeld[],
  welds: readonly PinColumns[],
): Point {
  const reach = Math.min(NEAR_DOT, SNAP_REACH / Math.max(shown.width, shown.height));
  const [dot] = dotsNear(dots, place, shown, reach);
  if (!dot || dot.isDoubtful) return place;
  const hasPin = welds.map(pinPlace).some((pin) => pin && gapOn(shown, pin, dot) <= ON_DOT);
  return hasPin ? place : { x: dot.x, y: dot.y };
}
