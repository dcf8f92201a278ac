import type { CopySize, PixelSize } from './types';

/** Keeps the shape, and never enlarges. */
export function fitWithin({ widthPx, heightPx }: PixelSize, longestSide: number): PixelSize {
  const scale = Math.min(1, longestSide / Math.max(widthPx, heightPx));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return { widthPx: scaled(widthPx), heightPx: scaled(heightPx) };
}

export const largestOf = (sizes: readonly CopySize[]): number =>
  Math.max(...sizes.map((size) => size.longestSide));
