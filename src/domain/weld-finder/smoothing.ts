// A black-and-white scan has stepped, ragged edges, on which no arc shows until they are smoothed.
import type { Progress } from '@/lib/progress';

import type { Ink } from './ink';

const ROWS_AT_ONCE = 128;
const GREY = { least: 32, most: 223 };
/** Of the ink. Resizing turns about half of a black-and-white scan grey. A grey scan has more. */
const GREY_SHARES = { blackAndWhite: 0.05, resized: 0.7 };

function greyShareOf({ values }: Ink): number {
  let [inked, grey] = [0, 0];
  for (let at = 0; at < values.length; at += 7) {
    if (values[at]! < GREY.least) continue;
    inked++;
    if (values[at]! <= GREY.most) grey++;
  }
  return grey / (inked || 1);
}

/** Whether a level edge is the very same across half of the sheet, as only a CAD program rules it. */
function isRuled({ width, height, values }: Ink): boolean {
  for (let start = 0; start < (height - 1) * width; start += width) {
    const middle = start + (width >> 1);
    const [above, below] = [values[middle]!, values[middle + width]!];
    if (Math.abs(above - below) < GREY.least) continue;
    let same = 0;
    for (let at = start; at < start + width; at++)
      if (values[at] === above && values[at + width] === below) same++;
    if (same > width / 2) return true;
  }
  return false;
}

function isRagged(ink: Ink): boolean {
  const grey = greyShareOf(ink);
  return grey <= GREY_SHARES.blackAndWhite || (grey <= GREY_SHARES.resized && !isRuled(ink));
}

function smoothRow({ width, values }: Ink, into: Uint8Array, y: number): void {
  let [left, middle] = [0, 0];
  for (let at = y * width, end = at + width; at < end; at++) {
    const right = values[at - width]! + 2 * values[at]! + values[at + width]!;
    if (at > y * width + 1) into[at - 1] = (left + 2 * middle + right) >> 4;
    left = middle;
    middle = right;
  }
}

/** A grey scan is given back as it is. So is a CAD sheet, whose arrowheads would turn into dots. */
export async function smoothed(ink: Ink, progress: Progress): Promise<Ink> {
  if (!isRagged(ink)) return ink;
  const values = new Uint8Array(ink.values.length);
  for (let y = 1; y < ink.height - 1; y++) {
    if (y % ROWS_AT_ONCE === 0) await progress();
    smoothRow(ink, values, y);
  }
  return { ...ink, values };
}
