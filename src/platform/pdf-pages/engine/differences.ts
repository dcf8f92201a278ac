import type { Point } from '@/domain/plane';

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

/** The ink that has none near it on the other sheet. */
async function inkOnlyIn(own: Plane, other: Plane, slack: number): Promise<Plane> {
  const { width, height, values } = own;
  const only = blankPlane(own);
  const isAnswered = (x: number, y: number, least: number): boolean => {
    for (let row = Math.max(0, y - slack); row <= Math.min(height - 1, y + slack); row++)
      for (let col = Math.max(0, x - slack); col <= Math.min(width - 1, x + slack); col++)
        if ((other.values[row * width + col] ?? 0) >= least) return true;
    return false;
  };
  await inBands(own, (top, bottom) => {
    for (let at = top * width; at < bottom * width; at++) {
      const ink = values[at] ?? 0;
      if (ink >= LEAST_INK && !isAnswered(at % width, Math.floor(at / width), ink * LEAST_LEFT))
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
