// Blobs that may be welds, with the lines that leave them.
import { mapInSlices, type Progress } from '@/lib/progress';

import { isArrowTowards } from './flow-arrow';
import { DEGREE, inkReaches, turnBetween, type Ink } from './ink';
import { linesFrom, weightOf, type Line } from './lines';
import type { Blob } from './roundness';

/** Its length is in the blob's radii, and its weight in pixels. */
export interface Arm extends Line {
  weight: number;
}

export interface Candidate extends Blob {
  arms: Arm[];
  /** Its ink goes on further than that of a legend's symbol, a logo or a letter. */
  isJoined: boolean;
}

/** Of lines, in a dot's radii. */
export const LENGTHS = { arm: 2.2, stub: 4, tip: 5, run: 8, long: 24 };
/** As the angle that it takes up beside its dot, and in the dot's radii. */
const WIDEST_PIPE = { spoke: 52 * DEGREE, weight: 1.35 };
/** It bounds the time that a photograph or a halftone takes. */
const MOST_CANDIDATES = 2000;

export const isPlain = ({ roundness, widestSpoke }: Blob): boolean =>
  roundness >= 0.25 && widestSpoke <= WIDEST_PIPE.spoke;

export const isOval = ({ axis }: Blob): boolean => axis !== undefined;

export const isClean = (blob: Blob): boolean => isPlain(blob) && blob.roundness >= 0.5;

/** A short stroke sticks out of it on opposite sides, as those of a field weld's cross do. */
export function isStruckThrough({ arms, radius, spokes, widestSpoke }: Candidate): boolean {
  if (spokes < 4 || widestSpoke > 90 * DEGREE) return false;
  const tips = arms.filter(
    ({ length, weight }) => length <= LENGTHS.tip && weight <= WIDEST_PIPE.weight * radius,
  );
  return (
    arms.some(({ length }) => length > LENGTHS.tip) &&
    tips.some((a) => tips.some((b) => turnBetween(a.angle, b.angle) > 167 * DEGREE))
  );
}

/** A field weld's cross, or a socket, leaves little of the rim to see, and a scan may leave none. */
export const isCrossed = (dot: Candidate): boolean =>
  (dot.spokes >= 5 && dot.roundness >= 0 && dot.widestSpoke <= WIDEST_PIPE.spoke) ||
  isStruckThrough(dot);

/** A pale blob is a blur of thin lines, unless it is clean and its line is as dark as it is. */
export const mayBeColoured = (blob: Blob): boolean =>
  isClean(blob) && blob.spokes <= 4 && blob.widestSpoke >= 15 * DEGREE;

export const haveOneSize = (a: Blob, b: Blob): boolean =>
  Math.abs(a.radius - b.radius) <= 0.12 * b.radius;

/** Frames, tables and legends have only level and upright lines. */
export const isSlanted = ({ angle }: Line): boolean =>
  Math.abs(Math.sin(2 * angle)) > Math.sin(20 * DEGREE);

export const pipesOf = ({ arms, radius }: Candidate, leastLength: number, leastWeight = 0): Arm[] =>
  arms.filter(
    ({ length, weight }) =>
      length >= leastLength && weight >= leastWeight && weight <= WIDEST_PIPE.weight * radius,
  );

/** A leader that ends in a dot has nothing on the other side. */
export const goesOn = ({ arms }: Candidate, { angle }: Arm): boolean =>
  arms.some((arm) => turnBetween(arm.angle, angle) > 110 * DEGREE);

export const pipeWeightOf = (dot: Candidate): number =>
  Math.max(0, ...pipesOf(dot, LENGTHS.stub).map(({ weight }) => weight));

/** The more lines stick out of a dot, the less of its rim can be asked for. */
function isRoundEnough({ roundness, spokes, widestSpoke }: Blob): boolean {
  if (spokes >= 4) return spokes > 4 || roundness >= 0;
  if (widestSpoke <= WIDEST_PIPE.spoke) return roundness >= (spokes === 3 ? 0.05 : 0.15);
  return roundness >= (spokes === 3 ? 0.12 : 0.35);
}

/** Three long lines cross at every point of isometric graph paper. */
const isOnGrid = ({ arms }: Candidate): boolean =>
  arms.filter(({ length }) => length >= LENGTHS.long).length >= 6;

/** An oval along its line is a blurred arrowhead, or a round dot that has run into its pipe. */
export const isDrawnOut = ({ axis, arms, spokes }: Candidate): boolean =>
  axis !== undefined &&
  spokes <= 2 &&
  Math.abs(Math.sin((arms[0]?.angle ?? 0) - axis)) < Math.sin(12 * DEGREE);

const isArrow = (ink: Ink, blob: Candidate): boolean =>
  (blob.axis === undefined || isDrawnOut(blob)) &&
  blob.arms.some(({ angle }) => isArrowTowards(ink, blob, angle));

function withArms(ink: Ink, blob: Blob): Candidate {
  const { radius, darkness } = blob;
  const arms = linesFrom(ink, blob, LENGTHS.arm * radius, (LENGTHS.long + 1) * radius).map(
    (line) => ({
      angle: line.angle,
      length: line.length / radius,
      weight: weightOf(ink, blob, line, darkness),
    }),
  );
  const isJoined =
    arms.some(({ length }) => length >= LENGTHS.long) ||
    inkReaches(ink, blob, LENGTHS.long * radius);
  return { ...blob, arms, isJoined };
}

export async function candidatesAmong(
  ink: Ink,
  blobs: readonly Blob[],
  progress: Progress,
): Promise<Candidate[]> {
  const round = blobs.filter(isRoundEnough).slice(0, MOST_CANDIDATES);
  const armed = await mapInSlices(round, progress, (blob) => withArms(ink, blob));
  return armed.filter((blob) => !isOnGrid(blob) && !isArrow(ink, blob));
}
