import { execFileSync, spawnSync } from 'node:child_process';

import type { Page } from '@playwright/test';

import { readStored, storedPaths } from './stored-files';

/** The stored files of the only drawing, or of the one that came after the files `earlier`. */
export async function storedSheet(page: Page, earlier: string[] = []) {
  const paths = (await storedPaths(page, 'drawings/')).filter((path) => !earlier.includes(path));
  const files = await Promise.all(
    paths.map(async (path) => ({ path, bytes: await readStored(page, path) })),
  );
  const ofType = (extension: string) =>
    files
      .filter(({ path }) => path.endsWith(extension))
      .map(({ bytes }) => bytes)
      .sort((a, b) => b.length - a.length)[0];
  return { image: (ofType('.png') ?? ofType('.jpg'))!, pdf: ofType('.pdf'), paths };
}

/** An image's size, and its RGB values when squeezed into a square of `side` pixels. */
export async function squeezed(page: Page, image: Buffer, side: number) {
  const json = await page.evaluate(
    async ([base64, side]) => {
      const bytes = Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));
      const bitmap = await createImageBitmap(new Blob([bytes]));
      const { width, height } = bitmap;
      const context = new OffscreenCanvas(side, side).getContext('2d', {
        willReadFrequently: true,
      })!;
      context.imageSmoothingQuality = 'high';
      context.drawImage(bitmap, 0, 0, side, side);
      const { data } = context.getImageData(0, 0, side, side);
      // As text, which Playwright passes far sooner than a long array.
      return JSON.stringify({ width, height, rgb: [...data].filter((_, at) => at % 4 < 3) });
    },
    [image.toString('base64'), side] as const,
  );
  return JSON.parse(json) as { width: number; height: number; rgb: number[] };
}

/** The middle of what is red in an image, as fractions from its top left; null without any. */
export async function redSpot(page: Page, image: Buffer) {
  const side = 200;
  const { rgb } = await squeezed(page, image, side);
  let [x, y, total] = [0, 0, 0];
  for (let cell = 0; cell < side * side; cell++) {
    const redness = Math.max(0, rgb[cell * 3]! - rgb[cell * 3 + 1]! - 30);
    x += redness * ((cell % side) + 0.5);
    y += redness * (Math.floor(cell / side) + 0.5);
    total += redness;
  }
  return total === 0 ? null : { x: x / total / side, y: y / total / side };
}

/** How well dark and light line up in two images: 1 for the same picture, 0 for a blank one. */
export async function likeness(page: Page, one: Buffer, other: Buffer) {
  const centred = async (image: Buffer) => {
    const { rgb } = await squeezed(page, image, 48);
    const mean = rgb.reduce((sum, value) => sum + value) / rgb.length;
    return rgb.map((value) => value - mean);
  };
  const [a, b] = [await centred(one), await centred(other)];
  const dot = (p: number[], q: number[]) => p.reduce((sum, value, at) => sum + value * q[at]!, 0);
  return dot(a, b) / Math.sqrt(dot(a, a) * dot(b, b)) || 0;
}

export const hasProgram = (name: string) => !spawnSync(name, ['-v']).error;

/** A page as Poppler draws it, which shares no code with the app. */
export const popplerPage = (pdf: Buffer, pageNumber: number, longestSide: number) =>
  execFileSync(
    'pdftoppm',
    `-jpeg -jpegopt quality=95 -cropbox -scale-to ${longestSide} -f ${pageNumber} -l ${pageNumber} -`.split(
      ' ',
    ),
    { input: pdf, maxBuffer: 2 ** 28, stdio: 'pipe' },
  );
