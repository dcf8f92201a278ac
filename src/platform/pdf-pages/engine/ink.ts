import { carry, type Alignment } from '@/domain/alignment';

import type { Size } from '../types';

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

/** A line in any colour counts as ink. */
export function inkOf({ width, height, data }: Size & { data: Uint8ClampedArray }): Plane {
  const ink = blankPlane({ width, height });
  const paper = blankPlane({ width: TILES, height: TILES });
  paper.values.fill(DARKEST_PAPER);
  for (let y = 0, at = 0; y < height; y++) {
    const row = Math.floor((y * TILES) / height) * TILES;
    for (let x = 0; x < width; x++, at++) {
      const light = Math.min(data[4 * at] ?? 0, data[4 * at + 1] ?? 0, data[4 * at + 2] ?? 0);
      const tile = row + Math.floor((x * TILES) / width);
      ink.values[at] = light;
      if (light > (paper.values[tile] ?? 0)) paper.values[tile] = light;
    }
  }
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at++) {
      const light = ink.values[at] ?? 0;
      ink.values[at] =
        light === 255
          ? 0
          : Math.max(0, 255 - (255 * light) / valueAt(paper, x / width, y / height));
    }
  }
  return ink;
}

/** The ink as it lies on another sheet. `back` leads from that sheet to the ink's own. */
export function laidOver(ink: Plane, size: Size, back: Alignment): Plane {
  const laid = blankPlane(size);
  for (let y = 0, at = 0; y < size.height; y++) {
    for (let x = 0; x < size.width; x++, at++) {
      const from = carry(back, { x: (x + 0.5) / size.width, y: (y + 0.5) / size.height });
      const isOnSheet = from.x >= 0 && from.x <= 1 && from.y >= 0 && from.y <= 1;
      if (isOnSheet) laid.values[at] = valueAt(ink, from.x, from.y);
    }
  }
  return laid;
}
