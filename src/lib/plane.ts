export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are its top left corner; y grows downwards, on screen and in the PDF alike. */
export interface Box extends Point, Size {}

/** Where a fraction of the sheet falls when the sheet is drawn in `box`. */
export function pointOn(box: Box, fraction: Point): Point {
  'worklet';
  return { x: box.x + fraction.x * box.width, y: box.y + fraction.y * box.height };
}

/** The fraction of the sheet at `point`, or at the nearest edge if the point is off the sheet. */
export function fractionAt(box: Box, point: Point): Point {
  'worklet';
  return {
    x: Math.min(1, Math.max(0, (point.x - box.x) / box.width)),
    y: Math.min(1, Math.max(0, (point.y - box.y) / box.height)),
  };
}

export function contains(box: Box, { x, y }: Point): boolean {
  'worklet';
  return x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;
}

/** The largest box of that shape that fits in `frame`, centred. */
export function fitInside(frame: Box, shape: Size): Box {
  'worklet';
  const ratio = Math.min(frame.width / shape.width, frame.height / shape.height);
  const width = shape.width * ratio;
  const height = shape.height * ratio;
  const x = frame.x + (frame.width - width) / 2;
  return { x, y: frame.y + (frame.height - height) / 2, width, height };
}

/** Larger by `margin` on every side; smaller if that is negative. */
export function grown(box: Box, margin: number): Box {
  'worklet';
  const [width, height] = [box.width + 2 * margin, box.height + 2 * margin];
  return { x: box.x - margin, y: box.y - margin, width, height };
}

export function boxAround(centre: Point, { width, height }: Size): Box {
  'worklet';
  return { x: centre.x - width / 2, y: centre.y - height / 2, width, height };
}

export function centreOf(box: Box): Point {
  'worklet';
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export function distance(a: Point, b: Point): number {
  'worklet';
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/** The box that has these two points as opposite corners. */
export function boxBetween(a: Point, b: Point): Box {
  'worklet';
  const [width, height] = [Math.abs(a.x - b.x), Math.abs(a.y - b.y)];
  return { x: Math.min(a.x, b.x), y: Math.min(a.y, b.y), width, height };
}

export const overlap = (a: Box, b: Box): boolean =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

/** What two boxes that overlap have in common. */
export function sharedPart(a: Box, b: Box): Box {
  const [x, y] = [Math.max(a.x, b.x), Math.max(a.y, b.y)];
  const width = Math.min(a.x + a.width, b.x + b.width) - x;
  return { x, y, width, height: Math.min(a.y + a.height, b.y + b.height) - y };
}

/** In fractions of a sheet, as pins are. */
export const WHOLE_SHEET: Box = { x: 0, y: 0, width: 1, height: 1 };

/** The smallest upright box around the points. */
export function boundsOf(points: readonly Point[]): Box {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  return boxBetween(
    { x: Math.min(...xs), y: Math.min(...ys) },
    { x: Math.max(...xs), y: Math.max(...ys) },
  );
}

/** In order round the box. */
export const cornersOf = ({ x, y, width, height }: Box): Point[] => [
  { x, y },
  { x: x + width, y },
  { x: x + width, y: y + height },
  { x, y: y + height },
];
