import type { Point } from '@/lib/plane';

import { FAINT, inkAt, quantile, stepFrom, type Ink } from './ink';
import { seenFrom, type SheetText } from './sheet-text';

/** What is drawn round a text. A sheet keeps one shape for welds, and others for parts and spools. */
export interface Enclosure {
  shape: 'none' | 'round' | 'box' | 'diamond' | 'other';
  /** How far it is from the text's middle, in evenly spread directions from the text's own. */
  reaches: number[];
}

const RAYS = 72;
const ANGLES = Array.from({ length: RAYS }, (_, ray) => (2 * Math.PI * ray) / RAYS);
const ORIGIN = { x: 0, y: 0 };
/** In heights of the text. */
const [MARGIN, MOST_ROOM] = [0.12, 2.4];
/** As a share of its size. */
const MOST_MISFIT = 0.06;

/** Each gives 1 on the outline of its shape, for a point in halves of the shape's width and height. */
const SHAPES = {
  round: ({ x, y }: Point) => Math.hypot(x, y),
  box: ({ x, y }: Point) => Math.max(Math.abs(x), Math.abs(y)),
  diamond: ({ x, y }: Point) => Math.abs(x) + Math.abs(y),
};

const edgeOfText = ({ width, height }: SheetText, angle: number, margin: number): number =>
  Math.min(
    (width / 2 + margin * height) / Math.abs(Math.cos(angle)),
    (height / 2 + margin * height) / Math.abs(Math.sin(angle)),
  );

function firstInk(ink: Ink, text: SheetText, angle: number): number | null {
  const start = edgeOfText(text, angle, MARGIN);
  for (let length = start; length < start + MOST_ROOM * text.height; length += 0.5) {
    const { x, y } = stepFrom(text.centre, text.angle + angle, length);
    if (inkAt(ink, x, y) >= FAINT) return length;
  }
  return null;
}

function shapeOf(outline: readonly Point[]): Enclosure['shape'] {
  const [xs, ys] = [outline.map(({ x }) => x), outline.map(({ y }) => y)];
  const [left, right, top, bottom] = [
    Math.min(...xs),
    Math.max(...xs),
    Math.min(...ys),
    Math.max(...ys),
  ];
  const points = outline.map(({ x, y }) => ({
    x: (2 * x - left - right) / (right - left),
    y: (2 * y - top - bottom) / (bottom - top),
  }));
  const [best] = (['round', 'box', 'diamond'] as const)
    .map((shape) => {
      const sizes = points.map(SHAPES[shape]);
      const usual = quantile(sizes, 0.5);
      return {
        shape,
        misfit: quantile(
          sizes.map((size) => Math.abs(size / usual - 1)),
          0.75,
        ),
      };
    })
    .sort((a, b) => a.misfit - b.misfit);
  return best && best.misfit <= MOST_MISFIT ? best.shape : 'other';
}

/** Between the nearest rays on either side that are known. */
function between(reaches: readonly number[], known: readonly number[], ray: number): number {
  const after = known.find((each) => each >= ray) ?? known[0]! + RAYS;
  const before = known.findLast((each) => each <= ray) ?? known.at(-1)! - RAYS;
  const share = (ray - before) / (after - before || 1);
  return reaches.at(before)! * (1 - share) + reaches[after % RAYS]! * share;
}

export function enclosureOf(ink: Ink, text: SheetText): Enclosure {
  const hits = ANGLES.map((angle) => firstInk(ink, text, angle));
  // A tight enclosure cuts the corners of the text's box, where the rays then start outside it.
  const reaches = ANGLES.map((angle, ray) => hits[ray] ?? edgeOfText(text, angle, 0));
  // A ray that starts in ink has met a tall letter, unless most do: then it is the enclosure.
  const all = ANGLES.map((_, ray) => ray);
  const clear = all.filter((ray) => hits[ray] !== edgeOfText(text, ANGLES[ray]!, MARGIN));
  const known = clear.length > RAYS / 2 ? clear : all;
  const whole = all.map((ray) => between(reaches, known, ray));
  const [shape = 'other'] = [reaches, whole]
    .map((lengths) => shapeOf(ANGLES.map((angle, ray) => stepFrom(ORIGIN, angle, lengths[ray]!))))
    .filter((each) => each !== 'other');
  const misses = hits.filter((hit) => hit === null).length;
  if (misses <= (shape === 'other' ? 0 : RAYS / 3)) return { shape, reaches: whole };
  return { shape: 'none', reaches: ANGLES.map((angle) => edgeOfText(text, angle, 0.5)) };
}

/** How far the enclosure is from the text's middle, in that direction on the sheet. */
export function reachAt(text: SheetText, { reaches }: Enclosure, angle: number): number {
  const ray = (((angle - text.angle) / (2 * Math.PI) + 2) % 1) * RAYS;
  const [before, share] = [Math.floor(ray), ray % 1];
  return reaches[before]! * (1 - share) + reaches[(before + 1) % RAYS]! * share;
}

/** Negative for a point inside. */
export function distanceOutside(text: SheetText, enclosure: Enclosure, point: Point): number {
  const { x, y } = seenFrom(text.centre, 0, point);
  return Math.hypot(x, y) - reachAt(text, enclosure, Math.atan2(y, x));
}
