import { distance, type Point, type Size } from '@/lib/plane';

import { DEGREE, stepFrom, turnBetween } from './ink';

/** A run of text, in pixels of the sheet's picture. Its width lies along `angle`. */
export interface SheetText extends Size {
  text: string;
  centre: Point;
  angle: number;
}

/** A point as seen from `origin`, facing `angle`: `x` is ahead and `y` is to the side. */
export function seenFrom(origin: Point, angle: number, point: Point): Point {
  const [x, y] = [point.x - origin.x, point.y - origin.y];
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { x: x * cos + y * sin, y: y * cos - x * sin };
}

/** In heights of the text. */
const GAPS = { least: -0.4, space: 0.3, most: 1.1 };

/**
 * Joins runs that follow one another on a line, since some programs print letter by letter, and
 * drops a run that is printed twice to look bold. Half of a number would be a wrong ID.
 */
export function wholeTexts(texts: readonly SheetText[]): SheetText[] {
  const whole: SheetText[] = [];
  for (const next of texts) {
    const last = whole.at(-1);
    if (last?.text === next.text && distance(last.centre, next.centre) < 0.2 * last.height)
      continue;
    if (last && turnBetween(last.angle, next.angle) < 5 * DEGREE) {
      const { x, y } = seenFrom(last.centre, last.angle, next.centre);
      const gap = (x - (last.width + next.width) / 2) / last.height;
      if (Math.abs(y) < 0.3 * last.height && gap > GAPS.least && gap < GAPS.most) {
        const added = gap * last.height + next.width;
        last.text += (gap > GAPS.space ? ' ' : '') + next.text;
        last.centre = stepFrom(last.centre, last.angle, added / 2);
        last.width += added;
        continue;
      }
    }
    whole.push({ ...next });
  }
  return whole;
}
