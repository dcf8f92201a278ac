import { inverseOf } from '@/domain/revisions/alignment';

import type { TaskInput } from '../protocol';
import type { Compared, Size } from '../types';
import { blankCanvas, pixelsOf, release, wholePixels } from './canvas';
import { differencesOf, fitOf } from './differences';
import { inkOf, laidOver, type Plane } from './ink';
import { opaquePng } from './opaque-png';
import { overlayOf } from './overlay';
import type { Work } from './work';

/** The canvas does any shrinking, which it does without dropping thin lines. */
async function readInk(bytes: Uint8Array, sizeFor: (own: Size) => Size): Promise<Plane> {
  const picture = await createImageBitmap(new Blob([bytes as Uint8Array<ArrayBuffer>]));
  const { width, height } = wholePixels(sizeFor(picture));
  function rows(top: number, bottom: number): Uint8ClampedArray {
    const band = blankCanvas({ width, height: bottom - top });
    band.imageSmoothingQuality = 'high';
    band.drawImage(picture, 0, -top, width, height);
    const data = pixelsOf(band).rows(0, bottom - top);
    release(band);
    return data;
  }
  return inkOf({ width, height, rows }).finally(() => picture.close());
}

function shrunk({ width, height }: Size, scale: number): Size {
  return { width: width * Math.min(1, scale), height: height * Math.min(1, scale) };
}

/** The job's source is the older picture and then the newer. */
export async function compare(
  { olderBytes, alignment, longestSide, trial, ...comparison }: TaskInput<'compare'>,
  { reading: { source }, signal, send }: Work,
): Promise<Compared> {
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
  const laid = await laidOver(older, size, inverseOf(alignment));
  const differences = await differencesOf(laid, newer, comparison);
  signal.throwIfAborted();
  await send(await opaquePng(overlayOf(newer, differences, comparison.colors)));
  const fits = trial?.alignments.map((each) => fitOf(older, newer, each, trial.area)) ?? [];
  return { changedSpots: differences.changedSpots, fits: await Promise.all(fits) };
}
