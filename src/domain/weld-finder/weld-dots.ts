// Which blobs are welds: the sheet's plainest dots, and the cluttered ones that are like them.
import { distance } from '@/lib/plane';
import { uncounted, type Progress } from '@/lib/progress';

import { blobsOf } from './blobs';
import {
  candidatesAmong,
  goesOn,
  haveOneSize,
  isClean,
  isCrossed,
  isDrawnOut,
  isOval,
  isPlain,
  isSlanted,
  LENGTHS,
  mayBeColoured,
  pipesOf,
  pipeWeightOf,
  type Arm,
  type Candidate,
} from './candidates';
import { DEGREE, quantile, solidInkOf, type Ink } from './ink';
import { usualWeightOf } from './lines';
import { modelsAmong } from './model-dots';
import type { Disc } from './thick-spots';

export interface Dot extends Disc {
  isDoubtful: boolean;
  /** The weight of its heaviest line, times its darkness. */
  pipeInk: number;
}

/** How far a dot with no long pipe may be from another, in radii: one fitting, a few, or a spool. */
const REACH = { fitting: 8, fittings: 40, spool: 60 };

/** The direction in which an isometric has no pipe. On its side, its slanted pipes run at 60°. */
function levelOf(models: readonly Candidate[]): number {
  const slopes = models
    .flatMap((dot) => pipesOf(dot, LENGTHS.run, 0.8 * pipeWeightOf(dot)).filter(isSlanted))
    .map(({ angle }) => Math.abs(Math.tan(angle)));
  return quantile(slopes, 0.5) > 1 ? 90 * DEGREE : 0;
}

function dotsLike(models: readonly Candidate[], candidates: readonly Candidate[]): Dot[] {
  const usual = (measure: (dot: Candidate) => number, share = 0.5): number =>
    quantile(models.map(measure), share);
  const radius = usual((dot) => dot.radius);
  const leastWeight = 0.5 * usual(pipeWeightOf);
  const leastDarkness = 0.9 * usual((dot) => dot.darkness, 0.2);
  const level = levelOf(models);

  const isLevel = ({ angle }: Arm): boolean =>
    Math.abs(Math.sin(angle - level)) < Math.sin(10 * DEGREE);
  // Where a frame or a table's thick rules meet.
  const isJunction = (dot: Candidate): boolean =>
    !isPlain(dot) &&
    dot.spokes <= 4 &&
    pipesOf(dot, LENGTHS.long, 0.9 * dot.radius).some(isLevel) &&
    !pipesOf(dot, LENGTHS.run).some(isSlanted);
  const matchesModel = (dot: Candidate): boolean => models.some((model) => haveOneSize(dot, model));
  function isAlike(dot: Candidate): boolean {
    if (dot.darkness < leastDarkness && !mayBeColoured(dot)) return false;
    const isOnThinLine = pipeWeightOf(dot) < 1.5 * leastWeight;
    if (isDrawnOut(dot)) return matchesModel(dot) && !isOnThinLine;
    if (isJunction(dot)) return false;
    if (matchesModel(dot)) return true;
    const size = dot.radius / radius;
    // Off the pipe, a small oval with a point is the arrowhead of a dimension or a leader.
    if (isOval(dot) && size < 1 && dot.widestSpoke > 27 * DEGREE && (isOnThinLine || !dot.isJoined))
      return false;
    return (
      size <= 1.6 && (isClean(dot) ? size >= 0.6 : (isPlain(dot) || isCrossed(dot)) && size >= 0.75)
    );
  }
  const isOnPipe = (dot: Candidate): boolean =>
    dot.isJoined &&
    pipesOf(dot, LENGTHS.stub, leastWeight).some(
      (pipe) =>
        pipe.length >= LENGTHS.long ||
        (isClean(dot) ? !isLevel(pipe) : pipe.length >= LENGTHS.run && isSlanted(pipe)),
    );
  function reachOf(dot: Candidate): number {
    const isOnSpool =
      isClean(dot) &&
      pipesOf(dot, LENGTHS.run, leastWeight).some((pipe) => goesOn(dot, pipe) && !isLevel(pipe));
    if (isOnSpool) return REACH.spool;
    if (pipesOf(dot, LENGTHS.stub, leastWeight).length > 0) return REACH.fittings;
    // An oval between fittings is more often the middle of a valve.
    if (isOval(dot) && !models.some(isOval)) return 0;
    if (Math.max(dot.arms.length, dot.spokes) < 2 || !(matchesModel(dot) || isClean(dot))) return 0;
    if (isPlain(dot)) return REACH.fittings;
    if (isCrossed(dot)) return 2 * REACH.fitting;
    return dot.roundness >= 0 ? REACH.fitting : 0;
  }

  const alike = candidates.filter(isAlike);
  const reaches = alike.map((dot) => radius * reachOf(dot));
  const dots = new Set([...models, ...alike.filter(isOnPipe)]);
  // A set is walked to its end as it grows, so a chain of fittings is followed.
  for (const dot of dots) {
    for (const [at, other] of alike.entries())
      if (distance(dot, other) <= reaches[at]!) dots.add(other);
  }
  // With no pipe and no neighbour, it may be on the dashed piece that belongs to the next sheet.
  const isStranded = (dot: Candidate): boolean =>
    pipesOf(dot, 0, leastWeight).length === 0 &&
    ![...dots].some((other) => other !== dot && distance(dot, other) <= 2 * REACH.fitting * radius);
  const isSure = (dot: Candidate): boolean =>
    models.includes(dot) || ((matchesModel(dot) ? isPlain(dot) : isClean(dot)) && !isStranded(dot));
  return [...dots].map((dot) => ({
    ...dot,
    pipeInk: dot.darkness * pipeWeightOf(dot),
    isDoubtful: !isSure(dot),
  }));
}

export async function weldDotsOf(ink: Ink, progress: Progress): Promise<Dot[]> {
  const solid = solidInkOf(ink);
  const pen = { solid, stroke: usualWeightOf(ink, solid) };
  const blobs = await blobsOf(ink, pen, progress);
  const candidates = await candidatesAmong(ink, blobs, uncounted(progress));
  return dotsLike(modelsAmong(candidates, pen), candidates);
}
