// Checks two matched points against the lines of both sheets.
import { boundsOf, grown, type Box, type Point } from '@/lib/plane';

import { alignmentOf, swapped, type Alignment, type PointMatch, type SheetSize } from './alignment';

/** Of the sheet, around the pins and the matched points. */
const MARGIN = 0.03;
const LEAST_FIT = 0.5;
/** How much better the swapped order must fit to win, since a symmetrical frame fits both ways. */
const CLEAR_LEAD = 0.05;

/** The alignments to test, and the area to test in: one view may have moved while the rest stayed. */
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

/** Judges a match by the share of lines that coincide under each alignment of the trial. */
export function judgeMatch([fit = 1, swappedFit = 0]: readonly number[]):
  'fits' | 'swapped' | 'misses' {
  const isBetterSwapped = swappedFit > fit + CLEAR_LEAD && 1 - swappedFit < (1 - fit) / 2;
  if (isBetterSwapped) return 'swapped';
  return fit < LEAST_FIT ? 'misses' : 'fits';
}
