import { inkRun, stepFrom, type Ink } from './ink';
import type { Blob } from './roundness';

/** In radii along the line, from the arrow's base towards its point. */
const STATIONS = [-0.6, -0.2, 0.2, 0.6, 1];

/** Whether the blob narrows steadily towards `angle`. A dot is widest at its middle. */
export function isArrowTowards(ink: Ink, blob: Blob, angle: number): boolean {
  const { radius, darkness } = blob;
  const sides = [-1, 1].map((side) => {
    const widths = STATIONS.map((along) => {
      const from = stepFrom(blob, angle, along * radius);
      return inkRun(ink, from, angle + (side * Math.PI) / 2, darkness / 2, 3 * radius) / radius;
    });
    return widths.slice(1).map((width, at) => widths[at]! - width);
  });
  // A line or an insulation dash may touch either side.
  const steady = sides.flat().filter((fall) => fall > 0.03 && fall < 0.3).length;
  return steady >= 6 && sides.every(([first = 0, second = 0]) => first + second > 0);
}
