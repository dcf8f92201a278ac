import { fitInside, type Size } from '@/domain/plane';

export const US_LETTER: Size = { width: 612, height: 792 };

export const landscape = ({ width, height }: Size): Size => ({
  width: height,
  height: width,
});

/** The largest size of that shape that fits the room. */
export function sizeToFit(shape: Size, room: Size): Size {
  const { width, height } = fitInside({ x: 0, y: 0, ...room }, shape);
  return { width, height };
}
