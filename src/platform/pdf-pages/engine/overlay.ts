import type { Comparison } from '../types';
import type { Pixels } from './bands';
import type { Differences } from './differences';
import { blankPlane, valueAt, type Plane } from './ink';

const KEPT_SHADE = 0.6;
const HALO_SHADE = 0.16;
/** Fewer changed pixels in a cell are specks; a changed digit has more. */
const LEAST_CHANGE = 12;

type Rgb = readonly [number, number, number];

/** Some rows of the overlay, from `top` on. */
interface Band {
  top: number;
  bottom: number;
  rgba: Uint8ClampedArray;
}

const rgbOf = (hex: string): Rgb => {
  const value = parseInt(hex.slice(1), 16);
  return [value >> 16, (value >> 8) & 255, value & 255];
};

/** By the darkness of the ink, each as one RGBA word. */
const KEPT_SHADES = new Uint32Array(
  Uint8ClampedArray.from({ length: 4 * 256 }, (_, at) =>
    at % 4 === 3 ? 255 : 255 - KEPT_SHADE * (at >> 2),
  ).buffer,
);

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

function paintKept({ width, values }: Plane, { top, rgba }: Band): void {
  const [pixels, ink] = [new Uint32Array(rgba.buffer), values.subarray(top * width)];
  for (let at = 0; at < pixels.length; at++) pixels[at] = KEPT_SHADES[ink[at] ?? 0] ?? 0;
}

function paintHalo(
  halo: Plane,
  { width, height }: Plane,
  rgb: Rgb,
  { top, bottom, rgba }: Band,
): void {
  // No halo is narrower than a cell, so a shorter stretch with none at its ends has none between.
  const stretch = Math.ceil(width / halo.width / 2);
  for (let y = top; y < bottom; y++) {
    const shadeAt = (x: number): number => valueAt(halo, x / width, y / height);
    for (let start = 0; start < width; start += stretch) {
      if (shadeAt(start) === 0 && shadeAt(start + stretch) === 0) continue;
      for (let x = start; x < Math.min(width, start + stretch); x++) {
        tint(rgba, (y - top) * width + x, rgb, (HALO_SHADE * shadeAt(x)) / 255);
      }
    }
  }
}

function paintInk({ width, values }: Plane, rgb: Rgb, { top, bottom, rgba }: Band): void {
  const ink = values.subarray(top * width, bottom * width);
  for (let at = 0; at < ink.length; at++) if (ink[at]) tint(rgba, at, rgb, 1);
}

/** Two sheets as one: what both have in grey, the rest in colour, with a halo that shows at any zoom. */
export function overlayOf(
  newer: Plane,
  differences: Differences,
  colors: Comparison['colors'],
): Pixels {
  const { width, height } = newer;
  const changes = (['removed', 'added'] as const).map((kind) => {
    const { ink, cover } = differences[kind];
    return { ink, halo: haloOf(cover), rgb: rgbOf(colors[kind]) };
  });
  function rows(top: number, bottom: number): Uint8ClampedArray {
    const band = { top, bottom, rgba: new Uint8ClampedArray(4 * width * (bottom - top)) };
    paintKept(newer, band);
    for (const { halo, rgb } of changes) paintHalo(halo, newer, rgb, band);
    for (const { ink, rgb } of changes) paintInk(ink, rgb, band);
    return band.rgba;
  }
  return { width, height, rows };
}
