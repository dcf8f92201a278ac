// Follows the lines that leave a label, round their bends, to the dots that they point at.
import type { Point } from '@/lib/plane';

import { distanceOutside, reachAt, type Enclosure } from './enclosure';
import { DEGREE, FAINT, inkAt, inkRun, stepFrom, turnBetween, type Ink } from './ink';
import { linesFrom, weightOf, type Line } from './lines';
import { seenFrom, type SheetText } from './sheet-text';
import type { Disc } from './thick-spots';

interface Stretch extends Line {
  start: Point;
}

const MOST_BENDS = 2;
/** In heights of the text. */
const [CLEARANCE, LONGEST] = [0.35, 40];
/** In a dot's radii: how far from its middle a leader may pass, and stop short. */
const AIM = { aside: 0.7, short: 2.4 };

/** The points where lines cross a ring just outside the enclosure. */
function exitsOf(ink: Ink, text: SheetText, enclosure: Enclosure): Point[] {
  const clearance = Math.max(5, CLEARANCE * text.height);
  const count = Math.ceil(4 * Math.PI * (Math.max(...enclosure.reaches) + clearance));
  const ring = Array.from({ length: count }, (_, at) => {
    const angle = (2 * Math.PI * at) / count;
    return stepFrom(text.centre, angle, reachAt(text, enclosure, angle) + clearance);
  });
  const inked = ring.map(({ x, y }) => inkAt(ink, x, y) >= FAINT);
  return inked.flatMap((isInked, first) => {
    if (!isInked || inked.at(first - 1)) return [];
    let last = first;
    while (inked[(last + 1) % count]) last++;
    return ring[Math.round((first + last) / 2) % count]!;
  });
}

function pointsAt({ start, angle, length }: Stretch, dot: Disc): boolean {
  const { x, y } = seenFrom(start, angle, dot);
  return x > 0 && x <= length + AIM.short * dot.radius && Math.abs(y) <= AIM.aside * dot.radius;
}

const diverge = (a: Line, b: Line): boolean => turnBetween(a.angle, b.angle) > 20 * DEGREE;
const areOpposite = (a: Line, b: Line): boolean => turnBetween(a.angle, b.angle) > 174 * DEGREE;

/**
 * A leader that ends on the pipe, or on any other line, meets two ways on. A bend has one, besides
 * any thin line that happens to run through it.
 */
function afterBend(ink: Ink, stretch: Stretch, height: number): Stretch | undefined {
  const weight = weightOf(ink, stretch.start, stretch, 255);
  let found: Stretch[] = [];
  for (let back = 0.5; back <= 2 * weight + 2; back++) {
    const start = stepFrom(stretch.start, stretch.angle, stretch.length - back);
    const lines = linesFrom(ink, start, 0.7 * height, LONGEST * height);
    found = [...found, ...lines.map((line) => ({ ...line, start }))];
  }
  const isThin = (line: Stretch): boolean =>
    weightOf(ink, line.start, line, 255) <= 1.5 * weight + 0.5;
  const onward = found
    .filter(({ angle }) => turnBetween(angle, stretch.angle) < 150 * DEGREE)
    .sort((a, b) => b.length - a.length);
  const ways = onward.filter((way) => way === onward.find((other) => !diverge(way, other)));
  const crossing = ways.filter((way) => ways.some((other) => areOpposite(way, other)));
  const [next, ...others] = ways.filter((way) => !crossing.includes(way));
  if (!next || others.length > 0 || ![next, ...crossing].every(isThin)) return undefined;
  const goesOver = ({ angle }: Line): boolean =>
    Math.sin(stretch.angle - angle) * Math.sin(next.angle - angle) > 0;
  return crossing.every(goesOver) ? next : undefined;
}

/** For each line that leaves the label, the dot that it leads to, or null. */
export function leaderEnds<Dot extends Disc>(
  ink: Ink,
  text: SheetText,
  enclosure: Enclosure,
  dots: readonly Dot[],
): (Dot | null)[] {
  const outside = (point: Point): number => distanceOutside(text, enclosure, point);
  return exitsOf(ink, text, enclosure).flatMap((start) => {
    // A line that only passes by neither comes out of the enclosure nor ends on it.
    function isAttached({ angle }: Line): boolean {
      const behind = (length: number): number => outside(stepFrom(start, angle, -length));
      const end = inkRun(ink, start, angle + Math.PI, FAINT, LONGEST * text.height);
      return behind(2 * outside(start)) <= 0 || behind(end) <= outside(start) / 2;
    }
    const line = linesFrom(ink, start, 0.4 * text.height, LONGEST * text.height).find(isAttached);
    if (!line) return [];
    let stretch: Stretch | undefined = { ...line, start };
    for (let bends = 0; stretch && bends <= MOST_BENDS; bends++) {
      const [dot, ...others] = dots.filter((each) => pointsAt(stretch!, each));
      // A leader that runs through one dot to another could mean either.
      if (dot) return others.length === 0 ? dot : null;
      stretch = afterBend(ink, stretch, text.height);
    }
    return null;
  });
}
