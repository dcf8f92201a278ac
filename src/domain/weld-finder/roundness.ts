// Tells a dot from other thick ink by its outline. Lines, a field weld's cross and a socket may hide
// most of a dot's rim, but what shows is an arc. An arrowhead or a junction shows straight sides.
import { distance, type Point } from '@/lib/plane';

import { DEGREE, inkAt, inkRun, quantile, stepFrom, type Ink } from './ink';
import type { Disc } from './thick-spots';

export interface Blob extends Disc {
  /** The share of the outline that is arc, less the share that is straight side: 1 for a bare dot. */
  roundness: number;
  /** Of its middle, out of 255. */
  darkness: number;
  /** How many lines stick out of it. */
  spokes: number;
  /** As an angle. An arrowhead's point is wider than a dot's pipe. */
  widestSpoke: number;
  /** The direction of its length, if it is an oval. */
  axis?: number;
}

const RAYS = Array.from({ length: 72 }, (_, at) => at * 5 * DEGREE);
/** In radii. A ray that gets this far has left along a line. */
const REACH = 2;
const SPOKES_AT = 1.5;
/** Of the blob's own darkness. Above a half, so that blurred thin lines fall away. */
const EDGE = 0.6;
const FACING_OUT = Math.cos(14 * DEGREE);

const slackOf = (radius: number): number => Math.max(0.45, 0.08 * radius);

/** The ink on a ring of that many radii. */
const ringOf = (ink: Ink, disc: Disc, radii: number): number[] =>
  RAYS.map((angle) => {
    const { x, y } = stepFrom(disc, angle, radii * disc.radius);
    return inkAt(ink, x, y);
  });

function outlineOf(ink: Ink, disc: Disc, level: number): Point[] {
  const most = REACH * disc.radius;
  const outline: Point[] = [];
  for (const angle of RAYS) {
    const length = inkRun(ink, disc, angle, level, most);
    if (length < most) outline.push(stepFrom(disc, angle, length));
  }
  return outline;
}

/** The circle that fits the outline, starting from the innermost `share` of it. */
function innerCircle(outline: readonly Point[], start: Point, share: number): Disc {
  let { x, y } = start;
  let radius = quantile(
    outline.map((point) => distance(point, start)),
    share,
  );
  for (let round = 0; round < 12; round++) {
    const slack = slackOf(radius) * (round < 4 ? 1.5 : 0.75);
    let [count, right, down, out] = [0, 0, 0, 0];
    for (const point of outline) {
      const length = Math.sqrt((point.x - x) ** 2 + (point.y - y) ** 2);
      const miss = length - radius;
      if (miss > slack || length === 0) continue;
      count++;
      right += (miss * (point.x - x)) / length;
      down += (miss * (point.y - y)) / length;
      out += miss;
    }
    if (count === 0) break;
    x += right / count;
    y += down / count;
    radius += out / count;
  }
  return { x, y, radius };
}

function roundnessOf(ink: Ink, disc: Disc, outline: readonly Point[]): number {
  const { radius } = disc;
  const span = Math.max(0.6, radius / 10);
  let votes = 0;
  for (const { x, y } of outline) {
    const falling = inkAt(ink, x - span, y - span) - inkAt(ink, x + span, y + span);
    const rising = inkAt(ink, x - span, y + span) - inkAt(ink, x + span, y - span);
    const [right, down] = [falling + rising, falling - rising];
    const length = distance({ x, y }, disc);
    // How far from the middle this piece of edge would pass, if it ran straight on.
    const passes = (right * (x - disc.x) + down * (y - disc.y)) / Math.hypot(right, down);
    if (Math.abs(length - radius) <= slackOf(radius)) {
      if (passes >= FACING_OUT * length) votes++;
    } else if (
      length < radius ||
      (length > 1.15 * radius && Math.abs(passes - radius) < 0.15 * radius)
    )
      votes--;
  }
  return votes / RAYS.length;
}

/** The angles that are taken up by each piece of ink that sticks out of the disc. */
function spokesOf(ink: Ink, disc: Disc, level: number): number[] {
  const length = SPOKES_AT * disc.radius;
  const inked = RAYS.map((angle) => inkRun(ink, disc, angle, level, length + 1) >= length);
  const gap = Math.max(0, inked.indexOf(false));
  const widths = [0];
  for (const isInked of [...inked.slice(gap), ...inked.slice(0, gap)]) {
    widths.push(isInked ? widths.pop()! + (2 * Math.PI) / RAYS.length : 0);
  }
  return widths.filter((width) => width > 0);
}

/** Null unless the spot is filled evenly, which blurred letters and crossing hairlines are not. */
export function measureBlob(ink: Ink, spot: Disc): Blob | null {
  const darkness = quantile(ringOf(ink, spot, 0.3), 0.5);
  const level = EDGE * darkness;
  const outline = outlineOf(ink, spot, level);
  const [cluttered, clear] = [0.15, 0.6].map((share) => {
    const disc = innerCircle(outline, spot, share);
    return { ...disc, roundness: roundnessOf(ink, disc, outlineOf(ink, disc, level)) };
  });
  const disc = clear!.roundness > cluttered!.roundness ? clear! : cluttered!;
  if (quantile(ringOf(ink, disc, 0.55), 0.1) < 0.8 * darkness) return null;
  return {
    ...disc,
    darkness,
    spokes: spokesOf(ink, disc, 0.45 * darkness).length,
    widestSpoke: Math.max(0, ...spokesOf(ink, disc, level)),
  };
}
