import { inverseOf } from '@/domain/alignment';

import type { TaskInput } from '../protocol';
import type { Size } from '../types';
import { blankCanvas, takePixels } from './canvas';
import { paintDifferences } from './differences';
import { inkOf, laidOver, type Plane } from './ink';
import { opaquePng } from './opaque-png';
import { otherEvents } from './other-events';
import type { Work } from './tasks';

/** The canvas does any shrinking, which it does without dropping thin lines. */
async function readInk(bytes: Uint8Array, sizeFor: (own: Size) => Size): Promise<Plane> {
  const picture = await createImageBitmap(new Blob([bytes as Uint8Array<ArrayBuffer>]));
  try {
    const context = blankCanvas(sizeFor(picture));
    context.imageSmoothingQuality = 'high';
    context.drawImage(picture, 0, 0, context.canvas.width, context.canvas.height);
    const pixels = takePixels(context);
    await otherEvents();
    return inkOf(pixels);
  } finally {
    picture.close();
  }
}

function shrunk({ width, height }: Size, scale: number): Size {
  return { width: width * Math.min(1, scale), height: height * Math.min(1, scale) };
}

/** The job's source is the older picture and then the newer. Only one is in colour at a time. */
export async function compare(
  { olderBytes, alignment, longestSide, ...comparison }: TaskInput<'compare'>,
  { reading: { source }, signal, send }: Work,
): Promise<number[]> {
  const newer = await readInk(await source.readRange(olderBytes, source.size), (own) =>
    shrunk(own, longestSide / Math.max(own.width, own.height)),
  );
  const size = { width: newer.width, height: newer.height };
  const [a, b, c, d] = alignment;
  const areaOnNewer = Math.abs(a * d - b * c) * size.width * size.height;
  const older = await readInk(await source.readRange(0, olderBytes), (own) =>
    shrunk(own, Math.sqrt(areaOnNewer / (own.width * own.height))),
  );
  signal.throwIfAborted();
  const pixels = new ImageData(size.width, size.height);
  const laid = laidOver(older, size, inverseOf(alignment));
  await otherEvents();
  signal.throwIfAborted();
  const changedSpots = paintDifferences(laid, newer, comparison, pixels.data);
  await send(await opaquePng(pixels));
  return changedSpots;
}
