import type { Point, Size } from '@/lib/plane';
import type { Progress } from '@/lib/progress';

import type { Ink } from './ink';

export interface Disc extends Point {
  radius: number;
}

/** For each pixel, how far it is from paper, in steps of `1 / STRAIGHT` pixels. */
interface Depths extends Size {
  steps: Uint8Array;
}

/** 7 / 5 is near enough to √2. */
const STRAIGHT = 5;
const DIAGONAL = 7;
const ROWS_AT_ONCE = 128;
/** Any smaller, and a dot cannot be told from a corner. */
const LEAST_RADIUS = 2.5;
/** A line keeps its depth. At a dot's rim, what is left is that of the pipe. */
const MOST_DEPTH_AT_RIM = 0.85;
const RIM = Array.from({ length: 24 }, (_, at) => ({
  x: Math.cos((at * Math.PI) / 12),
  y: Math.sin((at * Math.PI) / 12),
}));

function deepenDown({ width, values }: Ink, steps: Uint8Array, y: number, level: number): void {
  for (let at = y * width + 1, end = at + width - 2; at < end; at++) {
    if (values[at]! < level) continue;
    const straight = Math.min(steps[at - 1]!, steps[at - width]!) + STRAIGHT;
    const diagonal = Math.min(steps[at - width - 1]!, steps[at - width + 1]!) + DIAGONAL;
    steps[at] = Math.min(255, straight, diagonal);
  }
}

function deepenUp(width: number, steps: Uint8Array, y: number): void {
  for (let end = y * width, at = end + width - 2; at > end; at--) {
    if (steps[at] === 0) continue;
    const straight = Math.min(steps[at + 1]!, steps[at + width]!) + STRAIGHT;
    const diagonal = Math.min(steps[at + width - 1]!, steps[at + width + 1]!) + DIAGONAL;
    steps[at] = Math.min(steps[at]!, straight, diagonal);
  }
}

/** A chamfer distance transform of the ink that is darker than `level`. */
async function depthsOf(ink: Ink, level: number, progress: Progress): Promise<Depths> {
  const { width, height } = ink;
  const steps = new Uint8Array(width * height);
  for (let y = 1; y < height - 1; y++) {
    if (y % ROWS_AT_ONCE === 0) await progress();
    deepenDown(ink, steps, y, level);
  }
  for (let y = height - 2; y > 0; y--) {
    if (y % ROWS_AT_ONCE === 0) await progress();
    deepenUp(width, steps, y);
  }
  return { width, height, steps };
}

function spotsInRow({ width, steps }: Depths, y: number): Disc[] {
  const spots: Disc[] = [];
  for (let x = 1; x < width - 1; x++) {
    const at = y * width + x;
    const depth = steps[at]!;
    if (depth <= LEAST_RADIUS * STRAIGHT || depth === 255) continue;
    const above = at - width;
    const below = at + width;
    // Of equal neighbours, only the last counts.
    if (depth < Math.max(steps[at - 1]!, steps[above - 1]!, steps[above]!, steps[above + 1]!))
      continue;
    if (depth <= Math.max(steps[at + 1]!, steps[below - 1]!, steps[below]!, steps[below + 1]!))
      continue;
    const radius = depth / STRAIGHT;
    let atRim = 0;
    for (const way of RIM) {
      const offset = Math.round(way.y * radius) * width + Math.round(way.x * radius);
      atRim = Math.max(atRim, steps[at + offset] ?? 0);
    }
    if (atRim <= MOST_DEPTH_AT_RIM * depth) spots.push({ x: x + 0.5, y: y + 0.5, radius });
  }
  return spots;
}

/** Wherever the ink is thicker than all around it: dots, but also arrowheads, corners and letters. */
export async function thickSpotsOf(ink: Ink, level: number, progress: Progress): Promise<Disc[]> {
  const depths = await depthsOf(ink, level, progress);
  const spots: Disc[] = [];
  for (let y = 1; y < depths.height - 1; y++) {
    if (y % ROWS_AT_ONCE === 0) await progress();
    spots.push(...spotsInRow(depths, y));
  }
  return spots;
}
