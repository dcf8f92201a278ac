// Measurements on a sheet's picture. Lengths are in pixels and angles in radians.
import type { Point, Size } from '@/lib/plane';

/** One value to a pixel, row by row: 0 is bare paper and 255 is black. */
export interface Ink extends Size {
  values: Uint8Array;
}

/** A hairline is at least this dark, and a scan's paper is not. */
export const FAINT = 56;
export const DEGREE = Math.PI / 180;

export const stepFrom = ({ x, y }: Point, angle: number, length: number): Point => ({
  x: x + length * Math.cos(angle),
  y: y + length * Math.sin(angle),
});

/** From 0 to π. */
export const turnBetween = (a: number, b: number): number => Math.acos(Math.cos(a - b));

export function quantile(values: readonly number[], share: number): number {
  return [...values].sort((a, b) => a - b)[Math.floor(share * (values.length - 1))] ?? 0;
}

/** Blended from the four nearest pixels, whose middles are at halves. Off the sheet is paper. */
export function inkAt({ width, height, values }: Ink, x: number, y: number): number {
  const left = Math.floor(x - 0.5);
  const top = Math.floor(y - 0.5);
  if (!(left >= 0 && top >= 0 && left < width - 1 && top < height - 1)) return 0;
  const across = x - 0.5 - left;
  const at = top * width + left;
  const upper = values[at]! * (1 - across) + values[at + 1]! * across;
  const lower = values[at + width]! * (1 - across) + values[at + width + 1]! * across;
  return upper + (lower - upper) * (y - 0.5 - top);
}

/** How far the ink stays darker than `level`, to a fraction of a pixel. */
export function inkRun(ink: Ink, from: Point, angle: number, level: number, most: number): number {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  let before = inkAt(ink, from.x, from.y);
  if (before < level) return 0;
  for (let length = 1; length < most; length++) {
    const here = inkAt(ink, from.x + length * cos, from.y + length * sin);
    if (here < level) return length - (level - here) / (before - here);
    before = here;
  }
  return most;
}

/** The darkness of the sheet's solid ink, which on a faded print is far from black. */
export function solidInkOf({ values }: Ink): number {
  const counts = new Uint32Array(256);
  // An odd stride, so that no column is favoured.
  for (let at = 0; at < values.length; at += 7) counts[values[at]!]!++;
  let darker = counts.subarray(FAINT).reduce((sum, count) => sum + count, 0) / 50;
  let level = 255;
  while (level > FAINT && (darker -= counts[level]!) > 0) level--;
  return level;
}

/** Whether the ink that is joined to `from` reaches that far from it. */
export function inkReaches({ width, values }: Ink, from: Point, reach: number): boolean {
  const open = [Math.floor(from.y) * width + Math.floor(from.x)];
  const seen = new Set(open);
  for (let at = open.pop(); at !== undefined; at = open.pop()) {
    if (Math.hypot((at % width) - from.x, at / width - from.y) >= reach) return true;
    for (const next of [at - 1, at + 1, at - width, at + width]) {
      if ((values[next] ?? 0) < FAINT || seen.has(next)) continue;
      seen.add(next);
      open.push(next);
    }
  }
  return false;
}
