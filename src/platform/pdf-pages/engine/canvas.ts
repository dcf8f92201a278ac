import type { PageView, Size } from '../types';
import type { Pixels } from './bands';
import { PictureLost } from './faults';
import { opaquePng } from './opaque-png';

const JPEG_QUALITY = 0.9;

/** Rounds to whole pixels, at least one each way. */
export const wholePixels = ({ width, height }: Size): Size => ({
  width: Math.max(1, Math.round(width)),
  height: Math.max(1, Math.round(height)),
});

/** A white canvas. */
export function blankCanvas(size: Size): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), wholePixels(size));
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new PictureLost();
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  return context;
}

/** Safari counts a canvas against its memory limit until it is emptied. */
export function release({ canvas }: CanvasRenderingContext2D): void {
  canvas.width = canvas.height = 0;
}

/** Read from the canvas as they are asked for, so that no second copy of it is made. */
export function pixelsOf(context: CanvasRenderingContext2D): Pixels {
  const { width, height } = context.canvas;
  return {
    width,
    height,
    rows(top, bottom) {
      const { data } = context.getImageData(0, top, width, bottom - top);
      // A canvas that got no memory reads as transparent.
      if (data[3] === 0) throw new PictureLost();
      return data;
    },
  };
}

async function jpegOf({ canvas }: CanvasRenderingContext2D): Promise<Uint8Array> {
  const jpeg = await new Promise<Blob | null>((resolve) =>
    canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY),
  );
  if (!jpeg) throw new PictureLost();
  return new Uint8Array(await jpeg.arrayBuffer());
}

/** Encodes the canvas and releases it. */
export function encodeCanvas(
  context: CanvasRenderingContext2D,
  format: PageView['format'],
): Promise<Uint8Array> {
  const encoding = format === 'png' ? opaquePng(pixelsOf(context)) : jpegOf(context);
  return encoding.finally(() => release(context));
}
