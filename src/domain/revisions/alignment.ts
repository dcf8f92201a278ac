import { Refusal } from '@/lib/failures';
import {
  contains,
  distance,
  fitInside,
  fractionAt,
  grown,
  pointOn,
  WHOLE_SHEET,
  type Box,
  type Point,
} from '@/lib/plane';

import type { Arrangement } from '../pins/pin-arrangement';
import type { Sheet } from '../records';

export type SheetSize = Pick<Sheet, 'widthPx' | 'heightPx'>;

/** Takes a fraction of one sheet to a fraction of another. The order is that of a canvas's matrix. */
export type Alignment = readonly [a: number, b: number, c: number, d: number, x: number, y: number];

/** The same spot on both sheets, in the fractions of each. */
export interface PointPair {
  from: Point;
  to: Point;
}

export type PointMatch = readonly [PointPair, PointPair];

export const UNMOVED: Alignment = [1, 0, 0, 1, 0, 0];

/** The least gap between the points, as a share of the longer side. Closer ones magnify a slip. */
const LEAST_SPREAD = 0.1;
/** Pixels are whole, so one page rendered at two sizes differs a little in shape. */
const SAME_SHAPE = 0.002;
/** Rounding must not push a pin off the very edge. */
const WITHIN_ROUNDING = grown(WHOLE_SHEET, 1e-9);

const pixelBox = ({ widthPx, heightPx }: SheetSize): Box => ({
  x: 0,
  y: 0,
  width: widthPx,
  height: heightPx,
});

export function haveSameShape(from: SheetSize, to: SheetSize): boolean {
  return Math.abs((from.widthPx * to.heightPx) / (from.heightPx * to.widthPx) - 1) <= SAME_SHAPE;
}

export function requireApart(sheet: SheetSize, one: Point, other: Point): void {
  const box = pixelBox(sheet);
  const spread = distance(pointOn(box, one), pointOn(box, other));
  if (spread >= LEAST_SPREAD * Math.max(box.width, box.height)) return;
  throw new Refusal('The two points are too close together. Choose two that are far apart.');
}

/** Until points are matched, the old sheet is taken to lie in the middle of the new, unstretched. */
function centred(from: SheetSize, to: SheetSize): Alignment {
  if (haveSameShape(from, to)) return UNMOVED;
  const { x, y, width, height } = fitInside(pixelBox(to), pixelBox(from));
  return [width / to.widthPx, 0, 0, height / to.heightPx, x / to.widthPx, y / to.heightPx];
}

/** Shifts, turns and scales. Worked out in pixels, since fractions stretch with a sheet's shape. */
export function alignmentOf(from: SheetSize, to: SheetSize, match: PointMatch | null): Alignment {
  if (!match) return centred(from, to);
  const [first, second] = match;
  requireApart(from, first.from, second.from);
  requireApart(to, first.to, second.to);
  const span = (sheet: SheetSize, side: keyof PointPair): Point =>
    pointOn(pixelBox(sheet), {
      x: second[side].x - first[side].x,
      y: second[side].y - first[side].y,
    });
  const [before, after] = [span(from, 'from'), span(to, 'to')];
  const square = before.x ** 2 + before.y ** 2;
  const cosine = (before.x * after.x + before.y * after.y) / square;
  const sine = (before.x * after.y - before.y * after.x) / square;
  const turn = [
    (cosine * from.widthPx) / to.widthPx,
    (sine * from.widthPx) / to.heightPx,
    (-sine * from.heightPx) / to.widthPx,
    (cosine * from.heightPx) / to.heightPx,
  ] as const;
  const turned = carry([...turn, 0, 0], first.from);
  return [...turn, first.to.x - turned.x, first.to.y - turned.y];
}

/** The match as it was meant, if the two points were taken in the other order on the new sheet. */
export const swapped = ([first, second]: PointMatch): PointMatch => [
  { from: first.from, to: second.to },
  { from: second.from, to: first.to },
];

export function carry([a, b, c, d, dx, dy]: Alignment, { x, y }: Point): Point {
  return { x: a * x + c * y + dx, y: b * x + d * y + dy };
}

export function inverseOf([a, b, c, d, x, y]: Alignment): Alignment {
  const area = a * d - b * c;
  const turn = [d / area, -b / area, -c / area, a / area] as const;
  const turned = carry([...turn, 0, 0], { x, y });
  return [...turn, -turned.x, -turned.y];
}

export function chained([a, b, c, d, x, y]: Alignment, then: Alignment): Alignment {
  const turn: Alignment = [then[0], then[1], then[2], then[3], 0, 0];
  const [across, down] = [carry(turn, { x: a, y: b }), carry(turn, { x: c, y: d })];
  const corner = carry(then, { x, y });
  return [across.x, across.y, down.x, down.y, corner.x, corner.y];
}

/** Null where the place falls off the other sheet. */
export function carryOnto(alignment: Alignment, place: Point | null): Point | null {
  const there = place && carry(alignment, place);
  return there && contains(WITHIN_ROUNDING, there) ? fractionAt(WHOLE_SHEET, there) : null;
}

/** A pin that falls off has no place; a dragged balloon that falls off finds room by itself. */
export function carried(alignment: Alignment, { pin, balloon }: Arrangement): Arrangement {
  const there = carryOnto(alignment, pin);
  return { pin: there, balloon: there && carryOnto(alignment, balloon) };
}
