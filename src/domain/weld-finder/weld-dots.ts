// Which blobs are welds. Those that are plainly dots on a pipe are the models: they show the size of
// this sheet's dots and the weight of its pipe. Cluttered blobs are then judged beside them.
import { distance } from '@/lib/plane';
import { mapInSlices, uncounted, type Progress } from '@/lib/progress';

import { blobsOf } from './blobs';
import { isArrowTowards } from './flow-arrow';
import { DEGREE, inkReaches, quantile, solidInkOf, turnBetween, type Ink } from './ink';
import { linesFrom, usualWeightOf, weightOf, type Line } from './lines';
import type { Blob } from './roundness';

export interface Dot extends Blob {
  isDoubtful: boolean;
  /** The weight of its heaviest line, times its darkness. */
  pipeInk: number;
}

interface Arm extends Line {
  weight: number;
}

interface Candidate extends Blob {
  arms: Arm[];
  /** Its ink goes on further than that of a legend's symbol, a logo or a letter. */
  isJoined: boolean;
}

/** In a dot's radii. */
const LENGTHS = { arm: 2.2, stub: 4, run: 8, long: 24 };
/** In the sheet's ordinary strokes. */
const LEAST = { dot: 3.5, modelDot: 4.3, thickLine: 1.35 };
const WIDEST_PIPE = 52 * DEGREE;
/** It bounds the time that a photograph or a halftone takes. */
const MOST_CANDIDATES = 2000;

function withArms(ink: Ink, blob: Blob): Candidate {
  const { radius, darkness } = blob;
  const lines = linesFrom(ink, blob, LENGTHS.arm * radius, LENGTHS.long * radius);
  return {
    ...blob,
    arms: lines.map((line) => ({ ...line, weight: weightOf(ink, blob, line, darkness) })),
    isJoined:
      lines[0]?.length === LENGTHS.long * radius || inkReaches(ink, blob, LENGTHS.long * radius),
  };
}

const isPlain = ({ roundness, widestSpoke }: Blob): boolean =>
  roundness >= 0.25 && widestSpoke <= WIDEST_PIPE;

/** A field weld's cross, or a socket, leaves little of the rim to see. */
const isCrossed = ({ roundness, spokes, widestSpoke }: Blob): boolean =>
  spokes >= 5 && roundness >= 0 && widestSpoke <= WIDEST_PIPE;

/** A pale blob is a blur of thin lines, unless it is cleanly round and its line is as dark. */
const isColoured = ({ roundness, spokes, widestSpoke }: Blob): boolean =>
  roundness >= 0.5 && spokes <= 4 && widestSpoke >= 15 * DEGREE;

const mayBeDot = ({ roundness, spokes, widestSpoke }: Blob): boolean =>
  spokes >= 5 ||
  (spokes === 4 && roundness >= 0) ||
  roundness >= (widestSpoke <= WIDEST_PIPE ? 0.05 : spokes >= 3 ? 0.12 : 0.35);

/** Frames, tables and legends have only level and upright lines. */
const isSlanted = ({ angle }: Line): boolean =>
  Math.abs(Math.sin(2 * angle)) > Math.sin(20 * DEGREE);

const isLevel = ({ angle }: Line): boolean => Math.abs(Math.sin(angle)) < Math.sin(10 * DEGREE);

/** At 30°, or at 60° on a sheet that lies on its side. */
const isIsometric = (line: Line): boolean =>
  isSlanted(line) && Math.abs(Math.sin(6 * line.angle)) < Math.sin(6 * 4 * DEGREE);

const pipesOf = ({ arms, radius }: Candidate, leastRadii: number, leastWeight: number): Arm[] =>
  arms.filter(
    ({ length, weight }) =>
      length >= leastRadii * radius && weight >= leastWeight && weight <= 1.35 * radius,
  );

/** A leader that ends in a dot has nothing on the other side. */
const goesOn = ({ arms }: Candidate, { angle }: Line): boolean =>
  arms.some((arm) => turnBetween(arm.angle, angle) > 110 * DEGREE);

/** Three long lines cross at every point of isometric graph paper. */
const isOnGrid = ({ arms, radius }: Candidate): boolean =>
  arms.filter(({ length }) => length >= LENGTHS.run * radius).length >= 6;

const haveOneSize = (a: Blob, b: Blob): boolean => Math.abs(a.radius - b.radius) <= 0.12 * b.radius;

function modelsAmong(candidates: readonly Candidate[], stroke: number): Candidate[] {
  const bold = candidates.filter(
    (dot) => dot.isJoined && 2 * dot.radius >= LEAST.modelDot * stroke,
  );
  const onPipe = bold.filter((dot) =>
    pipesOf(dot, LENGTHS.run, LEAST.thickLine * stroke).some(
      (pipe) => goesOn(dot, pipe) && (isSlanted(pipe) || pipe.length >= LENGTHS.long * dot.radius),
    ),
  );
  const crossed = onPipe.filter(isCrossed);
  // Where every line is plotted alike, only its angle tells the pipe.
  const onThinLine = bold.filter(
    (dot) =>
      isPlain(dot) &&
      dot.roundness >= 0.5 &&
      pipesOf(dot, LENGTHS.run, 0).some((pipe) => isIsometric(pipe) && goesOn(dot, pipe)),
  );
  const repeated = (dots: Candidate[]): Candidate[] =>
    dots.filter((dot) => dots.some((other) => other !== dot && haveOneSize(other, dot)));
  const thick = [...onPipe.filter(isPlain), ...repeated(crossed)];
  const models = thick.length > 0 ? thick : repeated(onThinLine);
  const large = quantile(
    models.map(({ radius }) => radius),
    0.8,
  );
  return models.filter(({ radius }) => radius >= 0.6 * large);
}

const heaviestOf = (dot: Candidate): number =>
  Math.max(0, ...pipesOf(dot, LENGTHS.stub, 0).map(({ weight }) => weight));

function dotsLike(models: readonly Candidate[], candidates: readonly Candidate[]): Candidate[] {
  const radius = quantile(
    models.map((model) => model.radius),
    0.5,
  );
  const weight = 0.5 * quantile(models.map(heaviestOf), 0.5);
  const darkness = quantile(
    models.map((model) => model.darkness),
    0.2,
  );
  const isAsDark = (dot: Blob): boolean => dot.darkness >= 0.9 * darkness;
  const matchesModel = (dot: Blob): boolean =>
    isAsDark(dot) && models.some((model) => haveOneSize(dot, model));
  const alike = candidates.filter(
    (dot) =>
      matchesModel(dot) ||
      (dot.radius <= 1.6 * radius &&
        (isPlain(dot)
          ? (isAsDark(dot) || isColoured(dot)) && dot.radius >= 0.6 * radius
          : isCrossed(dot) && isAsDark(dot) && dot.radius >= 0.75 * radius)),
  );
  const isOnPipe = (dot: Candidate): boolean =>
    dot.isJoined &&
    pipesOf(dot, LENGTHS.stub, weight).some(
      (pipe) => !isLevel(pipe) || pipe.length >= LENGTHS.long * dot.radius,
    );
  const dots = new Set([...models, ...alike.filter(isOnPipe)]);
  // Fittings that are welded to one another have no run of pipe between them.
  const others = alike.filter(
    (dot) =>
      pipesOf(dot, matchesModel(dot) ? 0 : LENGTHS.stub, weight).length > 0 ||
      (matchesModel(dot) && dot.spokes >= 3 && dot.roundness >= 0),
  );
  for (const dot of dots) {
    for (const other of others)
      if (distance(dot, other) <= 1.5 * LENGTHS.long * radius) dots.add(other);
  }
  return [...dots];
}

export async function weldDotsOf(ink: Ink, progress: Progress): Promise<Dot[]> {
  const solid = solidInkOf(ink);
  const blobs = await blobsOf(ink, solid, progress);
  const stroke = usualWeightOf(ink, solid);
  const likely = blobs
    .filter((blob) => mayBeDot(blob) && 2 * blob.radius >= LEAST.dot * stroke)
    .slice(0, MOST_CANDIDATES);
  const armed = await mapInSlices(likely, uncounted(progress), (blob) => withArms(ink, blob));
  const candidates = armed.filter(
    (dot) => !isOnGrid(dot) && !dot.arms.some(({ angle }) => isArrowTowards(ink, dot, angle)),
  );
  const models = modelsAmong(
    candidates.filter((dot) => dot.darkness >= 0.75 * solid || isColoured(dot)),
    stroke,
  );
  return dotsLike(models, candidates).map((dot) => ({
    ...dot,
    pipeInk: dot.darkness * heaviestOf(dot),
    isDoubtful: !isPlain(dot) && !(isCrossed(dot) && models.includes(dot)),
  }));
}
