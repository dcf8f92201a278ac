// What a generated isometric is made of, in points from the sheet's top left.
import type { Point } from '../../../src/lib/plane';

/** 17 × 11 in. */
export const SHEET = { width: 1224, height: 792 };
export const MM = 72 / 25.4;
export const DEGREE = Math.PI / 180;

export type Mark =
  | { kind: 'line'; points: Point[]; width: number; dash?: number[] }
  | { kind: 'fill'; points: Point[] }
  | { kind: 'disc'; centre: Point; radius: number }
  | {
      kind: 'text';
      text: string;
      at: Point;
      size: number;
      angle?: number;
      isBold?: boolean;
      isFromLeft?: boolean;
    }
  /** AutoCAD's invisible annotation over text that is drawn as strokes. */
  | { kind: 'strokedText'; text: string; corners: [Point, Point] }
  /** A reviewer's boxed note, with a leader that runs from the dot to the box. */
  | { kind: 'markup'; text: string; corners: [Point, Point]; size: number; leader: Point[] };

export type Shape = 'circle' | 'ellipse' | 'diamond' | 'box' | 'hexagon';

export const step = ({ x, y }: Point, angle: number, length: number) => ({
  x: x + length * Math.cos(angle),
  y: y + length * Math.sin(angle),
});
export const angleOf = (from: Point, to: Point) => Math.atan2(to.y - from.y, to.x - from.x);

export const line = (width: number, ...points: Point[]): Mark => ({ kind: 'line', points, width });
export const closed = (width: number, points: Point[]) => line(width, ...points, points[0]!);

export const polygon = ({ x, y }: Point, across: number, down: number, sides: number) =>
  Array.from({ length: sides }, (_, n) => ({
    x: x + across * Math.cos((2 * Math.PI * n) / sides),
    y: y + down * Math.sin((2 * Math.PI * n) / sides),
  }));

export function arrowhead(tip: Point, angle: number, length: number, width: number): Mark {
  const base = step(tip, angle, -length);
  const corners = [-1, 1].map((side) => step(base, angle + Math.PI / 2, (side * width) / 2));
  return { kind: 'fill', points: [tip, ...corners] };
}

/** Near enough for Helvetica's digits and capitals. */
export const widthOfText = (text: string, size: number) =>
  size *
  [...text].reduce(
    (sum, each) => sum + (/[MW]/.test(each) ? 0.94 : /[A-Z]/.test(each) ? 0.7 : 0.56),
    0,
  );

export function outlineAround(shape: Shape, at: Point, text: string, size: number): Point[] {
  const [across, down] = [widthOfText(text, size) / 2 + 0.4 * size, 0.8 * size];
  const corner = (x: number, y: number) => ({ x: at.x + x, y: at.y + y });
  const radius = Math.max(across, size);
  if (shape === 'circle') return polygon(at, radius, radius, 36);
  if (shape === 'ellipse') return polygon(at, across + 0.6 * size, size, 36);
  if (shape === 'diamond') return polygon(at, 1.4 * across + 0.4 * size, 1.4 * size, 4);
  const point = shape === 'hexagon' ? 0.6 * size : 0;
  return [1, -1].flatMap((side) => [
    corner(side * across, -side * down),
    corner(side * (across + point), 0),
    corner(side * across, side * down),
  ]);
}

/** Each pair of digits is a point of a grid that is three wide and five high. */
// prettier-ignore
const STROKES: Record<string, string> = {
  0: '10212314030110', 1: '011014', 2: '0110210424', 3: '002012231403', 4: '14100323', 5: '20000212231404',
  6: '10010314231202', 7: '002014', 8: '10210314230110', 9: '14232110011222', F: '200004 0212',
  S: '211001231403', W: '0004122420', R: '040010210224', '-': '0222',
};

/** Text as a plotter font draws it. A letter that has no strokes here is drawn as a cross. */
export function strokedText(text: string, at: Point, size: number, width: number): Mark[] {
  const [pitch, height] = [0.6 * size, 0.72 * size];
  const corner = { x: at.x - (pitch * text.length) / 2, y: at.y - height / 2 };
  const strokes = [...text].flatMap((letter, n) =>
    (STROKES[letter] ?? '0024 2004').split(' ').map((stroke) =>
      line(
        width,
        ...stroke.match(/../g)!.map(([x, y]) => ({
          x: corner.x + pitch * (n + 0.15 + 0.35 * Number(x)),
          y: corner.y + (height * Number(y)) / 4,
        })),
      ),
    ),
  );
  const opposite = { x: 2 * at.x - corner.x, y: 2 * at.y - corner.y };
  return [...strokes, { kind: 'strokedText', text, corners: [corner, opposite] }];
}
