import { BoxGrid } from '@/lib/box-grid';
import { centreOf, contains, grown, overlap, type Box, type Point } from '@/lib/plane';

export const TAG_HEIGHT = 11;
const LETTER_WIDTH = 7.5;
const STEP = TAG_HEIGHT + 2;
const MOST_RINGS = 60;
const ROOMY = 4 * TAG_HEIGHT;
/** So many more places are tried for one that is clear of the other outlines. */
const FURTHER_TRIES = 12;

/** I and O are passed over, as on drawings, where they would read as digits. */
const LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';

/** A to Z, then AA, AB and so on. */
export const letterOf = (index: number): string =>
  index < 0
    ? ''
    : letterOf(Math.floor(index / LETTERS.length) - 1) + LETTERS[index % LETTERS.length];

export const tagWidth = (letter: string): number => 4 + LETTER_WIDTH * letter.length;

/** In a corner of a large outline, or at a corner of a small one, and then ever further from it. */
function* placesNear(key: Box, width: number): Generator<Point> {
  const [right, bottom] = [key.x + key.width, key.y + key.height];
  const corners = (xs: number[], ys: number[]): Point[] =>
    ys.flatMap((y) => xs.map((x) => ({ x, y })));
  const [columns, rows] = [
    [key.x, right - width],
    [key.y, bottom - TAG_HEIGHT],
  ];
  if (Math.min(key.width, key.height) > ROOMY) yield* corners(columns, rows);
  yield* corners(columns, [key.y - TAG_HEIGHT, bottom]);
  yield* corners([key.x - width, right], rows);
  yield* corners(columns, rows);
  for (let ring = 1; ring < MOST_RINGS; ring++) {
    for (let row = -ring; row <= ring; row++) {
      const stride = Math.abs(row) === ring ? 1 : 2 * ring;
      for (let column = -ring; column <= ring; column += stride) {
        yield { x: key.x + column * (width + 2), y: key.y + row * STEP };
      }
    }
  }
}

/** A place for each outline's letter, off the dots that keep their balloons and off each other. */
export function placeTags(keys: readonly Box[], dots: readonly Box[], bounds: Box): Box[] {
  const width = tagWidth(letterOf(keys.length - 1));
  const taken = new BoxGrid(4 * STEP);
  for (const dot of dots) taken.add(dot);
  const isFree = (tag: Box): boolean =>
    contains(bounds, tag) &&
    contains(grown(bounds, 0.01), { x: tag.x + width, y: tag.y + TAG_HEIGHT }) &&
    !taken.some(tag, 0, (other) => overlap(tag, other));

  return keys.map((key) => {
    // Inside another outline, the letter would seem to be that one's.
    const neighbours = keys.filter((other) => !contains(other, centreOf(key)));
    let found: Box | undefined;
    let tries = 0;
    for (const place of placesNear(key, width)) {
      const tag = { ...place, width, height: TAG_HEIGHT };
      if (found && ++tries > FURTHER_TRIES) break;
      if (!isFree(tag)) continue;
      const isOwn = !neighbours.some((other) => contains(other, centreOf(tag)));
      if (isOwn || !found) found = tag;
      if (isOwn) break;
    }
    const tag = found ?? { ...key, width, height: TAG_HEIGHT };
    taken.add(grown(tag, 1));
    return tag;
  });
}
