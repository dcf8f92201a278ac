// How large a picture of a sheet the finder is given.
import type { Size } from '@/lib/plane';

/** In pixels. A 1.5 mm dot on an A1 sheet is then seven across. */
const LONGEST_SIDE = 4096;
/** A small picture's grey edges hold detail finer than a pixel, which enlarging brings out. */
const ENLARGED = { side: 3000, mostTimes: 3 };

const scaled = ({ width, height }: Size, times: number): Size => ({
  width: Math.max(1, Math.round(width * times)),
  height: Math.max(1, Math.round(height * times)),
});

export const sizeForPage = (page: Size): Size =>
  scaled(page, LONGEST_SIDE / Math.max(page.width, page.height));

export function sizeForPicture(picture: Size): Size {
  const side = Math.max(picture.width, picture.height);
  const wanted = Math.min(LONGEST_SIDE, Math.max(side, ENLARGED.side));
  return scaled(picture, Math.min(ENLARGED.mostTimes, wanted / side));
}
