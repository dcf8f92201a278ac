import { carry, type Alignment } from '@/domain/revisions/alignment';
import { contains, WHOLE_SHEET, type Box, type Point } from '@/lib/plane';

import type { Comparison } from '../types';
import { inBands } from './bands';
import { blankPlane, valueAt, type Plane } from './ink';

/** Fainter than this is shading, a fold or the edge of a line. */
const LEAST_INK = 80;
/** Resampling thins a line. It has gone only if less than this share of it is left. */
const LEAST_LEFT = 0.3;
/** Changes are counted in square cells, this many along the longer side. */
const CELLS = 96;
/** Of the ink in and around a pin's cell. */
const MUCH_CHANGED = 0.2;
/** Of the longer side: how far out a line may be after points were matched by hand. */
const MATCH_SLACK = 0.002;
/** One pixel in this many is tried, staggered from row to row. */
const FIT_STRIDE = 7;

/** Whether there is similar ink within `slack` pixels of a place. */
function hasInkNear(
  { width, height, values }: Plane,
  x: number,
  y: number,
  ink: number,
  slack: number,
): boolean {
  for (let row = Math.max(0, y - slack); row <= Math.min(height - 1, y + slack); row++)
    for (let col = Math.max(0, x - slack); col <= Math.min(width - 1, x + slack); col++)
      if ((values[row * width + col] ?? 0) >= ink * LEAST_LEFT) return true;
  return false;
}

/** The share of the older sheet's ink in `area` that an alignment lays on ink of the newer. */
export async function fitOf(
  older: Plane,
  newer: Plane,
  alignment: Alignment,
  area: Box,
): Promise<number> {
  const { width, height, values } = older;
  const slack = Math.ceil(MATCH_SLACK * Math.max(newer.width, newer.height));
  let [tried, answered] = [0, 0];
  await inBands(older, (top, bottom) => {
    for (let row = top; row < bottom; row++) {
      for (let col = (3 * row) % FIT_STRIDE; col < width; col += FIT_STRIDE) {
        const ink = values[row * width + col] ?? 0;
        if (ink < LEAST_INK) continue;
        const from = { x: (col + 0.5) / width, y: (row + 0.5) / height };
        const to = carry(alignment, from);
        if (!contains(area, from) || !contains(WHOLE_SHEET, to)) continue;
        tried++;
        const [x, y] = [Math.floor(to.x * newer.width), Math.floor(to.y * newer.height)];
        if (hasInkNear(newer, x, y, ink, slack)) answered++;
      }
    }
  });
  return tried && answered / tried;
}

/** The ink that has none near it on the other sheet. */
async function inkOnlyIn(own: Plane, other: Plane, slack: number): Promise<Plane> {
  const { width, values } = own;
  const only = blankPlane(own);
  await inBands(own, (top, bottom) => {
    for (let at = top * width; at < bottom * width; at++) {
      const ink = values[at] ?? 0;
      if (ink >= LEAST_INK && !hasInkNear(other, at % width, Math.floor(at / width), ink, slack))
        only.values[at] = ink;
    }
  });
  return only;
}

/** The inked pixels of each cell, counted in fours so that a cell of thin lines fits a byte. */
async function coverOf(ink: Plane): Promise<Plane> {
  const { width, height, values } = ink;
  const side = Math.max(width, height) / CELLS;
  const cover = blankPlane({ width: Math.ceil(width / side), height: Math.ceil(height / side) });
  const counts = new Uint32Array(cover.values.length);
  await inBands(ink, (top, bottom) => {
    for (let at = top * width; at < bottom * width; at++) {
      if ((values[at] ?? 0) < LEAST_INK) continue;
      const row = Math.floor((Math.floor(at / width) * cover.height) / height);
      const cell = row * cover.width + Math.floor(((at % width) * cover.width) / width);
      counts[cell] = (counts[cell] ?? 0) + 1;
    }
  });
  cover.values.set(counts.map((count) => Math.min(255, count / 4)));
  return cover;
}

function coverAround(covers: Plane[], { x, y }: Point): number {
  let sum = 0;
  for (const cover of covers)
    for (const across of [-1, 0, 1])
      for (const down of [-1, 0, 1])
        sum += valueAt(cover, x + across / cover.width, y + down / cover.height);
  return sum;
}

/** What one sheet has and the other lacks. */
export interface Change {
  ink: Plane;
  cover: Plane;
}

export interface Differences extends Record<'removed' | 'added', Change> {
  /** The indexes of the spots around which much has changed. */
  changedSpots: number[];
}

/** Of two sheets of one size. */
export async function differencesOf(
  older: Plane,
  newer: Plane,
  { slack, spots }: Pick<Comparison, 'slack' | 'spots'>,
): Promise<Differences> {
  async function changeIn(own: Plane, other: Plane): Promise<Change> {
    const ink = await inkOnlyIn(own, other, slack);
    return { ink, cover: await coverOf(ink) };
  }
  const [removed, added] = [await changeIn(older, newer), await changeIn(newer, older)];
  const all = [await coverOf(older), await coverOf(newer)];
  const hasChanged = (spot: Point): boolean =>
    coverAround([removed.cover, added.cover], spot) > MUCH_CHANGED * coverAround(all, spot);
  return {
    removed,
    added,
    changedSpots: spots.flatMap((spot, at) => (hasChanged(spot) ? at : [])),
  };
}
