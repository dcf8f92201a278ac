import { encode } from 'fast-png';

import type { PageView, Size } from '../types';
import { PictureLost } from './faults';

const JPEG_QUALITY = 0.9;

/** White, and at least a pixel each way. */
export function blankCanvas({ width, height }: Size): CanvasRenderingContext2D {
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(width));
  canvas.height = Math.max(1, Math.round(height));
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new PictureLost();
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  return context;
}

/** Safari counts a canvas against its memory limit until it is emptied. */
function release(canvas: HTMLCanvasElement): void {
  canvas.width = canvas.height = 0;
}

/** Uses up the canvas. */
export function takePixels(context: CanvasRenderingContext2D): ImageData {
  const pixels = context.getImageData(0, 0, context.canvas.width, context.canvas.height);
  release(context.canvas);
  // A canvas that got no memory reads as transparent.
  if (pixels.data[3] === 0) throw new PictureLost();
  return pixels;
}

function isGrey(rgba: Uint8ClampedArray): boolean {
  for (let at = 0; at < rgba.length; at += 4) {
    if (rgba[at] !== rgba[at + 1] || rgba[at] !== rgba[at + 2]) return false;
  }
  return true;
}

/** A canvas's own PNG has an alpha channel, which the report could not embed without decoding. */
function opaquePng({ width, height, data: rgba }: ImageData): Uint8Array {
  const channels = isGrey(rgba) ? 1 : 3;
  let length = 0;
  for (let at = 0; at < rgba.length; at += 4) {
    for (let channel = 0; channel < channels; channel++) rgba[length++] = rgba[at + channel] ?? 0;
  }
  return encode({ width, height, channels, data: rgba.subarray(0, length) });
}

/** Uses up the canvas. */
export async function encodeCanvas(
  context: CanvasRenderingContext2D,
  format: PageView['format'],
): Promise<Uint8Array> {
  if (format === 'png') return opaquePng(takePixels(context));
  const jpeg = await new Promise<Blob | null>((resolve) =>
    context.canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY),
  );
  release(context.canvas);
  if (!jpeg) throw new PictureLost();
  return new Uint8Array(await jpeg.arrayBuffer());
}
