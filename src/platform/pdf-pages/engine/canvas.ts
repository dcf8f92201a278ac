import type { PageView, Size } from '../types';
import { PictureLost } from './faults';
import { opaquePng } from './opaque-png';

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
