import type { Point } from '@/domain/plane';

import type { Comparison } from '../types';
import { blankPlane, valueAt, type Plane } from './ink';

/** Fainter than this is shading, a fold or the edge of a line. */
const LEAST_INK = 80;
/** Resampling thins a line. It has gone only if less than this share of it is left. */
const LEAST_LEFT = 0.3;
/** Changes are counted in square cells, this many along the longer side. */
const CELLS = 96;
/** Of the ink in and around a pin's cell. */
const MUCH_CHANGED = 0.2;
const KEPT_SHADE = 0.6;
const HALO_SHADE = 0.16;
/** Fewer changed pixels in a cell are specks; a changed digit has more. */
const LEAST_CHANGE = 12;

type Rgb = readonly [number, number, number];

const rgbOf = (hex: string): Rgb => {
  const value = parseInt(hex.slice(1), 16);
  return [value >> 16, (value >> 8) & 255, value & 255];
};

/** The ink that has none near it on the other sheet. */
function inkOnlyIn({ width, height, values }: Plane, other: Plane, slack: number): Plane {
  const only = blankPlane({ width, height });
  const isAnswered = (x: number, y: number, least: number): boolean => {
    for (let row = Math.max(0, y - slack); row <= Math.min(height - 1, y + slack); row++)
      for (let col = Math.max(0, x - slack); col <= Math.min(width - 1, x + slack); col++)
        if ((other.values[row * width + col] ?? 0) >= least) return true;
    return false;
  };
  for (let at = 0; at < values.length; at++) {
    const ink = values[at] ?? 0;
    if (ink >= LEAST_INK && !isAnswered(at % width, Math.floor(at / width), ink * LEAST_LEFT))
      only.values[at] = ink;
  }
  return only;
}

/** The inked pixels of each cell, counted in fours so that a cell of thin lines fits a byte. */
function coverOf({ width, height, values }: Plane): Plane {
  const side = Math.max(width, height) / CELLS;
  const cover = blankPlane({ width: Math.ceil(width / side), height: Math.ceil(height / side) });
  const counts = new Uint32Array(cover.values.length);
  for (let at = 0; at < values.length; at++) {
    if ((values[at] ?? 0) < LEAST_INK) continue;
    const row = Math.floor((Math.floor(at / width) * cover.height) / height);
    const cell = row * cover.width + Math.floor(((at % width) * cover.width) / width);
    counts[cell] = (counts[cell] ?? 0) + 1;
  }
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

/** Full in and around each cell that has a change, so that one digit shows on a whole sheet. */
function haloOf(cover: Plane): Plane {
  const halo = blankPlane(cover);
  cover.values.forEach((fours, at) => {
    if (4 * fours < LEAST_CHANGE) return;
    const [x, y] = [at % cover.width, Math.floor(at / cover.width)];
    for (let row = Math.max(0, y - 1); row <= y + 1; row++) {
      const start = row * cover.width;
      halo.values.fill(255, start + Math.max(0, x - 1), start + Math.min(cover.width, x + 2));
    }
  });
  return halo;
}

function tint(rgba: Uint8ClampedArray, at: number, rgb: Rgb, share: number): void {
  for (let channel = 0; channel < 3; channel++) {
    const was = rgba[4 * at + channel] ?? 0;
    rgba[4 * at + channel] = was + ((rgb[channel] ?? 0) - was) * share;
  }
}

function paintKept({ values }: Plane, rgba: Uint8ClampedArray): void {
  const shades = Uint8ClampedArray.from({ length: 4 * 256 }, (_, at) =>
    at % 4 === 3 ? 255 : 255 - KEPT_SHADE * (at >> 2),
  );
  // A pixel at a time, not a channel.
  const [shadeOf, pixels] = [new Uint32Array(shades.buffer), new Uint32Array(rgba.buffer)];
  for (let at = 0; at < values.length; at++) pixels[at] = shadeOf[values[at] ?? 0] ?? 0;
}

function paintHalo(halo: Plane, { width, height }: Plane, rgb: Rgb, rgba: Uint8ClampedArray): void {
  // No halo is narrower than a cell, so a shorter stretch with none at its ends has none between.
  const stretch = Math.ceil(width / halo.width / 2);
  for (let y = 0; y < height; y++) {
    const shadeAt = (x: number): number => valueAt(halo, x / width, y / height);
    for (let start = 0; start < width; start += stretch) {
      if (shadeAt(start) === 0 && shadeAt(start + stretch) === 0) continue;
      for (let x = start; x < Math.min(width, start + stretch); x++) {
        tint(rgba, y * width + x, rgb, (HALO_SHADE * shadeAt(x)) / 255);
      }
    }
  }
}

function paintInk({ values }: Plane, rgb: Rgb, rgba: Uint8ClampedArray): void {
  for (let at = 0; at < values.length; at++) if (values[at]) tint(rgba, at, rgb, 1);
}

/**
 * Paints two sheets of one size as one: what both have in grey, the rest in colour, with a halo
 * that shows at any zoom. Gives the indexes of the spots around which much has changed.
 */
export function paintDifferences(
  older: Plane,
  newer: Plane,
  { slack, colors, spots }: Pick<Comparison, 'slack' | 'colors' | 'spots'>,
  rgba: Uint8ClampedArray,
): number[] {
  const changes = [
    { ink: inkOnlyIn(older, newer, slack), rgb: rgbOf(colors.removed) },
    { ink: inkOnlyIn(newer, older, slack), rgb: rgbOf(colors.added) },
  ].map((change) => ({ ...change, cover: coverOf(change.ink) }));
  paintKept(newer, rgba);
  for (const { rgb, cover } of changes) paintHalo(haloOf(cover), newer, rgb, rgba);
  for (const { rgb, ink } of changes) paintInk(ink, rgb, rgba);

  const [changed, all] = [changes.map(({ cover }) => cover), [older, newer].map(coverOf)];
  return spots.flatMap((spot, index) =>
    coverAround(changed, spot) > MUCH_CHANGED * coverAround(all, spot) ? [index] : [],
  );
}
