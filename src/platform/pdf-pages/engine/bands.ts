// A sheet has millions of pixels, so all work on them goes a band of rows at a time.
import type { Size } from '../types';
import { otherEvents } from './other-events';

const BAND_ROWS = 64;

/** A picture that gives its rows from `top` up to `bottom`, as RGBA. */
export interface Pixels extends Size {
  rows(top: number, bottom: number): Uint8ClampedArray;
}

/** Lets the screen draw between bands. */
export async function inBands(
  { height }: Size,
  work: (top: number, bottom: number) => unknown,
): Promise<void> {
  for (let top = 0; top < height; top += BAND_ROWS) {
    await otherEvents();
    await work(top, Math.min(height, top + BAND_ROWS));
  }
}

/** Whether `holds` for every band. It is not asked again once it has failed. */
export async function everyBand(
  size: Size,
  holds: (top: number, bottom: number) => boolean,
): Promise<boolean> {
  let all = true;
  await inBands(size, (top, bottom) => (all &&= holds(top, bottom)));
  return all;
}
