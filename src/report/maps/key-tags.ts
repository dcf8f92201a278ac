import { BoxGrid } from '@/domain/box-grid';
import { contains, grown, type Box, type Point } from '@/domain/plane';

export const TAG_HEIGHT = 11;
const LETTER_WIDTH = 7.5;
const STEP = TAG_HEIGHT + 2;
const MOST_RINGS = 60;

/** I and O are passed over, as on drawings, where they would read as digits. */
const LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';

/** A to Z, then AA, AB and so on. */
export const letterOf = (index: number): string =>
  index < 0
    ? ''
    : letterOf(Math.floor(index / LETTERS.length) - 1) + LETTERS[index % LETTERS.length];

export const tagWidth = (letter: string): number => 4 + LETTER_WIDTH * letter.length;

const overlap = (a: Box, b: Box): boolean =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

/** At the corners of the outline, outside before inside, and then ever further from it. */
function* placesNear(key: Box, width: number): Generator<Point> {
  const [right, bottom] = [key.x + key.width, key.y + key.height];
  const columns = [key.x, right - width];
  for (const y of [key.y - TAG_HEIGHT, bottom]) for (const x of columns) yield { x, y };
  for (const y of [key.y, bottom - TAG_HEIGHT]) {
    for (const x of [key.x - width, right, ...columns]) yield { x, y };
  }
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
    contains(bounds, { x: tag.x + width, y: tag.y + TAG_HEIGHT }) &&
    !taken.some(tag, 0, (other) => overlap(tag, other));

  return keys.map((key) => {
    // Inside another outline, the letter would seem to be that one's.
    const neighbours = keys.filter((other) => other !== key && !overlap(grown(key, -4), other));
    let found: Box | undefined;
    let tries = 0;
    for (const place of placesNear(key, width)) {
      const tag = { ...place, width, height: TAG_HEIGHT };
      if (found && ++tries > 12) break;
      if (!isFree(tag)) continue;
      const isOwn = !neighbours.some((other) => overlap(tag, other));
      if (isOwn || !found) found = tag;
      if (isOwn) break;
    }
    const tag = found ?? { ...key, width, height: TAG_HEIGHT };
    taken.add(grown(tag, 1));
    return tag;
  });
}
