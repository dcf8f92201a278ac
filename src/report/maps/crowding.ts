import { BoxGrid } from '@/lib/box-grid';
import { pointOn, type Box, type Size } from '@/lib/plane';

import type { Spot } from './balloons';

/** In points. Dots nearer than this run into each other. */
const TOUCHING = 5;
/** So many other dots within that reach leave no view of the drawing between their balloons. */
const CROWD = { reach: 40, others: 8 };
/** The share of a view that its balloons may hide. */
const MOST_COVERED = 0.17;

export function coversTooMuch(spots: readonly Spot[], { width, height }: Size): boolean {
  const covered = spots.reduce((sum, { shape }) => sum + shape.width * shape.height, 0);
  return covered > MOST_COVERED * width * height;
}

/**
 * Those that would read better enlarged. Enlarging cannot part dots on the very same place, so
 * they count only from `mostOnOnePlace` up: a weld and its repair are no crowd.
 */
export function crowdedSpots(spots: readonly Spot[], sheet: Box, mostOnOnePlace: number): Spot[] {
  const grid = new BoxGrid(CROWD.reach);
  const dots = spots.map(({ place }) => ({ ...pointOn(sheet, place), width: 0, height: 0 }));
  for (const dot of dots) grid.add(dot);
  const samePlace = Math.max(sheet.width, sheet.height) / 2000;
  return spots.filter((_, index) => {
    const dot = dots[index] as Box;
    let [others, together] = [0, 1];
    return grid.some(dot, CROWD.reach, (other) => {
      const apart = Math.hypot(dot.x - other.x, dot.y - other.y);
      if (other === dot || apart > CROWD.reach) return false;
      if (apart < samePlace) return ++together > mostOnOnePlace;
      return apart < TOUCHING || ++others >= CROWD.others;
    });
  });
}

/** The least box around the spots' dots. */
export function spanOf(spots: readonly Spot[], sheet: Box): Box {
  let [left, top, right, bottom] = [1, 1, 0, 0];
  for (const { place } of spots) {
    [left, right] = [Math.min(left, place.x), Math.max(right, place.x)];
    [top, bottom] = [Math.min(top, place.y), Math.max(bottom, place.y)];
  }
  const [width, height] = [(right - left) * sheet.width, (bottom - top) * sheet.height];
  return { ...pointOn(sheet, { x: left, y: top }), width, height };
}
