import { inkRun, stepFrom, type Ink } from './ink';
import type { Blob } from './roundness';

/** In radii along the line, from the arrow's base towards its point: within the blob, and beyond. */
const STATIONS = { body: [-0.6, -0.2, 0.2, 0.6, 1], point: [0, 0.7, 1.4, 2.1, 2.8] };
/** A rounder blob with a point is a dot beside a fitting. */
const ROUNDEST = 0.5;

/** On each side of the line, how much narrower the ink is at each next station, in radii. */
function fallsOf(ink: Ink, blob: Blob, angle: number, stations: readonly number[]): number[][] {
  const { radius, darkness } = blob;
  return [-1, 1].map((side) => {
    const widths = stations.map((along) => {
      const from = stepFrom(blob, angle, along * radius);
      return inkRun(ink, from, angle + (side * Math.PI) / 2, darkness / 2, 3 * radius) / radius;
    });
    return widths.slice(1).map((width, at) => widths[at]! - width);
  });
}

/** A dot is widest at its middle. */
function narrows(ink: Ink, blob: Blob, angle: number): boolean {
  const sides = fallsOf(ink, blob, angle, STATIONS.body);
  // A line or an insulation dash may touch either side.
  const steady = sides.flat().filter((fall) => fall > 0.03 && fall < 0.3).length;
  return steady >= 6 && sides.every(([first = 0, second = 0]) => first + second > 0);
}

/** A scan rounds off an arrow's base, but leaves its point. A dot's pipe keeps its width. */
function hasPoint(ink: Ink, blob: Blob, angle: number): boolean {
  const [left = [], right = []] = fallsOf(ink, blob, angle, STATIONS.point);
  return left.map((fall, at) => fall + right[at]!).every((fall) => fall > 0.12 && fall < 0.6);
}

/** Whether the blob narrows steadily towards `angle`. */
export const isArrowTowards = (ink: Ink, blob: Blob, angle: number): boolean =>
  narrows(ink, blob, angle) || (blob.roundness < ROUNDEST && hasPoint(ink, blob, angle));
