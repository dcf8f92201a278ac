// What an inspector draws over a photo. One geometry serves the screen and the report.
import { distance, type Point, type Size } from '@/lib/plane';

import { strokePath } from '../inspectors/signature';
import type { Mark, MarkColor } from '../records/photo-marks';

/** Each has a casing of the opposite lightness, so it shows on any steel, and in greyscale. */
export const MARK_PALETTE: Record<MarkColor, { line: string; casing: string }> = {
  red: { line: '#E60000', casing: '#FFFFFF' },
  yellow: { line: '#FFE600', casing: '#000000' },
  blue: { line: '#00D0FF', casing: '#000000' },
  white: { line: '#FFFFFF', casing: '#000000' },
};

/** One stroked SVG path, with round ends and corners. */
export interface MarkStroke {
  path: string;
  color: string;
  width: number;
}

// Lengths count in thousandths of the photo's longer side.
const LONGER_SIDE = 1000;
const LINE_WIDTH = 10;
const CASING_WIDTH = 18;
const BARB = { length: 60, angle: Math.PI / 6.5 };
/** A shorter stroke is taken as accidental. */
const SHORTEST = 12;
/** A finger reports far more points than a smooth line needs. */
const CLOSEST_POINTS = 3;

/** The box that `markStrokes` draws in, for a photo of that shape. */
export function markupSize({ width, height }: Size): Size {
  const scale = LONGER_SIDE / Math.max(width, height);
  return { width: width * scale, height: height * scale };
}

function placed(points: readonly Point[], shape: Size): Point[] {
  const { width, height } = markupSize(shape);
  return points.map(({ x, y }) => ({ x: x * width, y: y * height }));
}

const at = ({ x, y }: Point): string => `${x.toFixed(1)} ${y.toFixed(1)}`;

function arrowPath(tail: Point, tip: Point): string {
  const back = Math.atan2(tail.y - tip.y, tail.x - tip.x);
  const length = Math.min(BARB.length, distance(tail, tip) / 2);
  const barb = (turn: number): string =>
    at({ x: tip.x + length * Math.cos(back + turn), y: tip.y + length * Math.sin(back + turn) });
  return `M${at(tail)}L${at(tip)}M${barb(-BARB.angle)}L${at(tip)}L${barb(BARB.angle)}`;
}

function circlePath(one: Point, other: Point): string {
  const centre = { x: (one.x + other.x) / 2, y: (one.y + other.y) / 2 };
  const radius = distance(one, other) / 2;
  const [left, right] = [-radius, radius].map((by) => at({ ...centre, x: centre.x + by }));
  const half = `A${at({ x: radius, y: radius })} 0 0 1 `;
  return `M${left}${half}${right}${half}${left}Z`;
}

function pathOf({ tool, points }: Mark, shape: Size): string {
  const line = placed(points, shape);
  const [first, last] = [line[0], line.at(-1)];
  if (tool === 'freehand' || !first || !last) return strokePath(line);
  return tool === 'arrow' ? arrowPath(first, last) : circlePath(first, last);
}

/** In the order to draw them. */
export function markStrokes(marks: readonly Mark[], shape: Size): MarkStroke[] {
  return marks.flatMap((mark) => {
    const [path, { line, casing }] = [pathOf(mark, shape), MARK_PALETTE[mark.color]];
    return [
      { path, color: casing, width: CASING_WIDTH },
      { path, color: line, width: LINE_WIDTH },
    ];
  });
}

const rounded = (fraction: number): number => Math.round(fraction * 1e4) / 1e4;

/** The mark once the finger has gone on to `place`. */
export function drawnTo(mark: Mark, place: Point, shape: Size): Mark {
  const next = { x: rounded(place.x), y: rounded(place.y) };
  if (mark.tool !== 'freehand') return { ...mark, points: [...mark.points.slice(0, 1), next] };
  const [to, from] = placed([next, ...mark.points.slice(-1)], shape);
  const isTooClose = to && from && distance(from, to) < CLOSEST_POINTS;
  return isTooClose ? mark : { ...mark, points: [...mark.points, next] };
}

export function isDeliberate({ points }: Mark, shape: Size): boolean {
  const [first, ...rest] = placed(points, shape);
  return first !== undefined && rest.some((point) => distance(first, point) >= SHORTEST);
}
