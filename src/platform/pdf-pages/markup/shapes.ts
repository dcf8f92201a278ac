// Paths as PDF operators.
import { distance, pointOn, type Box, type Point } from '@/lib/plane';

import { operands } from './markup';

const ELLIPSE_SIDES = 96;
const MOST_CURLS_PER_SIDE = 400;

export const path = (points: readonly Point[]): string =>
  points.map(({ x, y }, at) => `${operands(x, y)} ${at ? 'l' : 'm'}`).join(' ');

export const rectangle = ({ x, y, width, height }: Box): string =>
  `${operands(x, y, width, height)} re`;

export const ellipseIn = (box: Box, sides = ELLIPSE_SIDES): Point[] =>
  Array.from({ length: Math.min(ELLIPSE_SIDES, sides) }, (_, at) => {
    const angle = (2 * Math.PI * at) / Math.min(ELLIPSE_SIDES, sides);
    return pointOn(box, { x: (1 + Math.cos(angle)) / 2, y: (1 + Math.sin(angle)) / 2 });
  });

/** A revision cloud: arcs about `curl` wide, bulging outwards from each side. */
export function cloud(corners: readonly Point[], curl: number): string {
  const sides = corners.map((from, at) => ({
    from,
    to: corners[(at + 1) % corners.length] ?? from,
  }));
  const area = sides.reduce((sum, { from, to }) => sum + from.x * to.y - to.x * from.y, 0);
  const bulge = area < 0 ? -0.55 : 0.55;
  const arcs = sides.flatMap(({ from, to }) => {
    const count = Math.min(MOST_CURLS_PER_SIDE, Math.ceil(distance(from, to) / curl));
    const [dx, dy] = [(to.x - from.x) / count, (to.y - from.y) / count];
    return Array.from({ length: count }, (_, at) => {
      const [x, y] = [from.x + at * dx, from.y + at * dy];
      const [outX, outY] = [x + bulge * dy, y - bulge * dx];
      return `${operands(outX, outY, outX + dx, outY + dy, x + dx, y + dy)} c`;
    });
  });
  return [path(corners.slice(0, 1)), ...arcs].join('\n');
}

/** For a line that comes from the left and ends at the origin. A closed one ends in `h`. */
const LINE_ENDS = new Map([
  ['OpenArrow', '-2 1 m 0 0 l -2 -1 l'],
  ['ClosedArrow', '-2 1 m 0 0 l -2 -1 l h'],
  ['ROpenArrow', '2 1 m 0 0 l 2 -1 l'],
  ['RClosedArrow', '2 1 m 0 0 l 2 -1 l h'],
  ['Butt', '0 1 m 0 -1 l'],
  ['Slash', '0.5 1 m -0.5 -1 l'],
  ['Square', '-1 -1 2 2 re h'],
  ['Diamond', '-1 0 m 0 1 l 1 0 l 0 -1 l h'],
  ['Circle', `${path(ellipseIn({ x: -1, y: -1, width: 2, height: 2 }, 24))} h`],
]);

export interface Pen {
  width: number;
  /** The operator that paints a closed shape. */
  paint: string;
}

/** The arrowhead or other mark on the first point of a line. */
export function lineEnd(
  kind: string,
  [tip, from]: readonly Point[],
  { width, paint }: Pen,
): string {
  const shape = LINE_ENDS.get(kind);
  if (!shape || !tip || !from) return '';
  const [size, angle] = [2 + 2 * width, Math.atan2(tip.y - from.y, tip.x - from.x)];
  const [cos, sin] = [size * Math.cos(angle), size * Math.sin(angle)];
  const place = `${operands(cos, sin, -sin, cos, tip.x, tip.y)} cm ${operands(width / size)} w`;
  return `q ${place} [] 0 d ${shape} ${shape.endsWith('h') ? paint : 'S'} Q`;
}
