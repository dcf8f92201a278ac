import type { Size } from '../types';
import { blankCanvas, pixelsOf, release, wholePixels } from './canvas';
import { inkOf, type Plane } from './ink';

/** The canvas does any shrinking, which it does without dropping thin lines. */
export async function readInk(
  bytes: Uint8Array,
  sizeFor: (own: Size) => Size,
  options?: Parameters<typeof inkOf>[1],
): Promise<Plane> {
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
  return inkOf({ width, height, rows }, options).finally(() => picture.close());
}
