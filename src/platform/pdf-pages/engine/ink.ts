import { carry, UNMOVED, type Alignment } from '@/domain/revisions/alignment';

import type { Size } from '../types';
import { inBands, type Pixels } from './bands';

/** One value to a pixel, row by row. For ink, 0 is bare paper and 255 is black. */
export interface Plane extends Size {
  values: Uint8Array;
}

/** Light changes across a photo of a print, so the paper's brightness is taken tile by tile. */
const TILES = 16;
/** A tile that is darker all over is solid ink, not paper in shadow. */
const DARKEST_PAPER = 96;

export const blankPlane = ({ width, height }: Size): Plane => ({
  width,
  height,
  values: new Uint8Array(width * height),
});

/** The value at a fraction of the plane, blended from the four nearest pixels. */
export function valueAt({ width, height, values }: Plane, across: number, down: number): number {
  const x = Math.min(width - 1, Math.max(0, across * width - 0.5));
  const y = Math.min(height - 1, Math.max(0, down * height - 0.5));
  const left = Math.floor(x);
  const top = Math.floor(y);
  const at = top * width + left;
  const upper = (values[at] ?? 0) * (1 - x + left) + (values[at + 1] ?? 0) * (x - left);
  const lower =
    (values[at + width] ?? 0) * (1 - x + left) + (values[at + width + 1] ?? 0) * (x - left);
  return upper * (1 - y + top) + lower * (y - top);
}

/** A line in any colour counts as ink: in full, or `byBrightness`, which all but drops a highlighter. */
export async function inkOf(
  { width, height, rows }: Pixels,
  { byBrightness = false } = {},
): Promise<Plane> {
  const ink = blankPlane({ width, height });
  const paper = blankPlane({ width: TILES, height: TILES });
  paper.values.fill(DARKEST_PAPER);
  const tileOf = Uint8Array.from({ length: width }, (_, x) => (x * TILES) / width);
  // Measures against white first, which is enough for a sheet that was not scanned or photographed.
  const [darkness, brightest] = [ink.values, paper.values];
  await inBands(ink, (top, bottom) => {
    const data = rows(top, bottom);
    for (let y = top, at = top * width, from = 0; y < bottom; y++) {
      const row = Math.floor((y * TILES) / height) * TILES;
      for (let x = 0; x < width; x++, at++, from += 4) {
        const red = data[from] ?? 0;
        const green = data[from + 1] ?? 0;
        const blue = data[from + 2] ?? 0;
        const light = byBrightness ? (3 * red + 4 * green + blue) >> 3 : Math.min(red, green, blue);
        const tile = row + (tileOf[x] ?? 0);
        darkness[at] = 255 - light;
        if (light > (brightest[tile] ?? 0)) brightest[tile] = light;
      }
    }
  });
  if (brightest.every((light) => light === 255)) return ink;
  await inBands(ink, (top, bottom) => {
    for (let y = top, at = top * width; y < bottom; y++) {
      for (let x = 0; x < width; x++, at++) {
        const light = 255 - (darkness[at] ?? 0);
        if (light === 255) continue;
        darkness[at] = Math.max(0, 255 - (255 * light) / valueAt(paper, x / width, y / height));
      }
    }
  });
  return ink;
}

/** The ink as it lies on another sheet. `back` leads from that sheet to the ink's own. */
export async function laidOver(ink: Plane, size: Size, back: Alignment): Promise<Plane> {
  const { width, height } = size;
  const isUnmoved = back.every((term, at) => term === UNMOVED[at]);
  if (isUnmoved && ink.width === width && ink.height === height) return ink;
  const laid = blankPlane(size);
  const [stepX, stepY] = [back[0] / width, back[1] / width];
  await inBands(size, (top, bottom) => {
    for (let y = top, at = top * width; y < bottom; y++) {
      const start = carry(back, { x: 0.5 / width, y: (y + 0.5) / height });
      for (let x = 0; x < width; x++, at++) {
        const across = start.x + x * stepX;
        const down = start.y + x * stepY;
        const isOnSheet = across >= 0 && across <= 1 && down >= 0 && down <= 1;
        if (isOnSheet) laid.values[at] = valueAt(ink, across, down);
      }
    }
  });
  return laid;
}
