// Some programs draw a dot in the plane of its fitting, where it shows as an oval.
import type { Point } from '@/lib/plane';

import { DEGREE, inkAt, inkRun, quantile, stepFrom, type Ink } from './ink';
import { measureBlob, type Blob } from './roundness';
import type { Disc } from './thick-spots';

const WAYS = Array.from({ length: 36 }, (_, at) => at * 5 * DEGREE);
/** A circle in an isometric plane is √3 times as long as it is wide. */
const OVALS = [1.35, 1.7].flatMap((stretch) =>
  Array.from({ length: 12 }, (_, at) => {
    const axis = at * 15 * DEGREE;
    const squeezes = WAYS.map((way) =>
      Math.hypot(Math.cos(way - axis) / stretch, Math.sin(way - axis)),
    );
    return { stretch, axis, squeezes };
  }),
);
/** With two more ways to fit, an oval has to fit far better than a circle. */
const LEAST_ROUNDNESS = 0.4;

function likeliestOval(ink: Ink, spot: Disc): (typeof OVALS)[number] | undefined {
  const level = inkAt(ink, spot.x, spot.y) / 2;
  const run = (way: number): number => inkRun(ink, spot, way, level, 3 * spot.radius);
  const widths = WAYS.map((way) => run(way) + run(way + Math.PI));
  const narrow = quantile(widths, 0.1);
  const fits = OVALS.map(
    ({ squeezes }) =>
      widths.filter((width, at) => Math.abs((width * squeezes[at]!) / narrow - 1) < 0.09).length,
  );
  const best = Math.max(...fits);
  return best >= 0.4 * WAYS.length ? OVALS[fits.indexOf(best)] : undefined;
}

/** Squeezes the spot along its length, and measures that as a round dot. */
export function measureOval(ink: Ink, spot: Disc): Blob | null {
  const oval = likeliestOval(ink, spot);
  if (!oval) return null;
  const half = Math.ceil(3 * spot.radius);
  const side = 2 * half;
  const onSheet = (x: number, y: number): Point =>
    stepFrom(
      stepFrom(spot, oval.axis, (x - half) * oval.stretch),
      oval.axis + Math.PI / 2,
      y - half,
    );
  const values = new Uint8Array(side * side).map((_, at) => {
    const { x, y } = onSheet((at % side) + 0.5, Math.floor(at / side) + 0.5);
    return inkAt(ink, x, y);
  });
  const blob = measureBlob({ width: side, height: side, values }, { ...spot, x: half, y: half });
  if (!blob || blob.roundness < LEAST_ROUNDNESS) return null;
  return {
    ...blob,
    ...onSheet(blob.x, blob.y),
    radius: blob.radius * Math.sqrt(oval.stretch),
    axis: oval.axis,
  };
}
