// Checks two matched points against the ink of both sheets.
import { alignmentOf, swapped, type Alignment, type PointMatch, type SheetSize } from './alignment';
import { boundsOf, grown, type Box, type Point } from '@/lib/plane';

/** Of the sheet, around the pins and the matched points. */
const MARGIN = 0.03;
const LEAST_FIT = 0.5;
/** A symmetrical frame fits both ways round, and then the user's order stands. */
const CLEAR_LEAD = 0.05;

/** What to try, and where: a view may have moved while the border and the other views stayed. */
export function trialOf(
  from: SheetSize,
  to: SheetSize,
  match: PointMatch,
  pins: readonly Point[],
): { area: Box; alignments: Alignment[] } {
  return {
    area: grown(boundsOf([...pins, ...match.map((pair) => pair.from)]), MARGIN),
    alignments: [match, swapped(match)].map((each) => alignmentOf(from, to, each)),
  };
}

/** From the share of ink that each alignment of the trial lays on ink. */
export function judgeMatch([fit = 1, swappedFit = 0]: readonly number[]):
  'fits' | 'swapped' | 'misses' {
  const isBetterSwapped = swappedFit > fit + CLEAR_LEAD && 1 - swappedFit < (1 - fit) / 2;
  if (isBetterSwapped) return 'swapped';
  return fit < LEAST_FIT ? 'misses' : 'fits';
}
