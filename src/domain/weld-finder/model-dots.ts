// The candidates that are plainly dots on a pipe. They show the size of this sheet's dots and the
// weight of its pipe. A sheet that has none is taken to have no welds.
import type { Pen } from './blobs';
import {
  goesOn,
  haveOneSize,
  isClean,
  isCrossed,
  isDrawnOut,
  isOval,
  isPlain,
  isSlanted,
  isStruckThrough,
  LENGTHS,
  mayBeColoured,
  pipesOf,
  type Arm,
  type Candidate,
} from './candidates';
import { DEGREE, quantile } from './ink';

/** Across, in the sheet's ordinary strokes. */
const STROKES = { plainDot: 3.7, dot: 4.3, loneDot: 7, thickLine: 1.35 };

/** Within 4° of 30°, or of 60° on a sheet that lies on its side. */
const isIsometric = (arm: Arm): boolean =>
  isSlanted(arm) && Math.abs(Math.sin(6 * arm.angle)) < Math.sin(6 * 4 * DEGREE);

const repeated = (dots: Candidate[]): Candidate[] =>
  dots.filter((dot) => dots.some((other) => other !== dot && haveOneSize(other, dot)));

/** A blurred arrowhead can be as round as a dot, but it is smaller. */
function largest(dots: Candidate[]): Candidate[] {
  const radii = dots.map(({ radius }) => radius);
  const least = 0.72 * quantile(radii, 0.85);
  return dots.filter(({ radius }) => radius >= least);
}

function evidenceOf(dot: Candidate, stroke: number): number {
  // A leader may end in a clean dot, or in an arrowhead that blurs to an oval. Both are small.
  const strokes = (2 * dot.radius) / stroke;
  if (isOval(dot) && strokes < STROKES.loneDot) return 1;
  if (dot.roundness >= 0.5) return strokes >= STROKES.dot ? 3 : 2;
  const isFieldWeld = isStruckThrough(dot) && pipesOf(dot, LENGTHS.long).some(isIsometric);
  return dot.roundness >= 0.35 || isFieldWeld ? 1.5 : 1;
}

/** One clean dot is enough, or three rough or crossed ones. Rough blobs on a table's rules are not. */
function areConvincing(dots: readonly Candidate[], stroke: number): boolean {
  const evidence = dots.reduce((sum, dot) => sum + evidenceOf(dot, stroke), 0);
  return (
    evidence >= 3 &&
    dots.some((dot) => isClean(dot) || isCrossed(dot) || pipesOf(dot, LENGTHS.run).some(isSlanted))
  );
}

function plainestOf(bold: Candidate[], stroke: number): Candidate[] {
  const thick = STROKES.thickLine * stroke;
  const onPipe = bold.filter((dot) =>
    pipesOf(dot, LENGTHS.run, thick).some(
      (pipe) => goesOn(dot, pipe) && (isSlanted(pipe) || pipe.length >= LENGTHS.long),
    ),
  );
  const usual = largest([
    ...new Set([
      ...onPipe.filter(isPlain),
      ...repeated(onPipe.filter((dot) => isPlain(dot) || isCrossed(dot))),
    ]),
  ]);
  if (areConvincing(usual, stroke)) return usual;
  // Where every line is plotted alike, only its angle tells the pipe.
  const onThinLine = repeated(
    bold.filter(
      (dot) =>
        isClean(dot) &&
        pipesOf(dot, LENGTHS.run).some((pipe) => isIsometric(pipe) && goesOn(dot, pipe)),
    ),
  );
  if (onThinLine.length > 0) return largest(onThinLine);
  // A threaded or flanged line may have a single field weld, where it ties in.
  return bold.filter(
    (dot) =>
      isCrossed(dot) &&
      (isStruckThrough(dot) && dot.spokes >= 6
        ? dot.roundness >= 0.1
        : dot.roundness >= 0.15 && 2 * dot.radius >= STROKES.loneDot * stroke) &&
      pipesOf(dot, LENGTHS.stub, thick).some(({ weight }) => weight < dot.radius),
  );
}

export function modelsAmong(candidates: readonly Candidate[], { solid, stroke }: Pen): Candidate[] {
  const bold = candidates.filter(
    (dot) =>
      dot.isJoined &&
      !isDrawnOut(dot) &&
      2 * dot.radius >= (isPlain(dot) ? STROKES.plainDot : STROKES.dot) * stroke &&
      (dot.darkness >= 0.75 * solid || mayBeColoured(dot)),
  );
  return plainestOf(bold, stroke);
}
