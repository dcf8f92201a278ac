// How runs of text lie to one another on a sheet.
import type { Box } from '@/lib/plane';

/** A run of text, in points from the sheet's top left. */
export interface PrintedText extends Box {
  text: string;
}

export const rightOf = ({ x, width }: Box): number => x + width;
export const baselineOf = ({ y, height }: Box): number => y + height;

/** Whether they stand side by side, for a good part of the smaller one's height. */
export const areLevel = (a: Box, b: Box): boolean =>
  Math.min(baselineOf(a), baselineOf(b)) - Math.max(a.y, b.y) > 0.5 * Math.min(a.height, b.height);

export const shareColumn = (a: Box, b: Box): boolean => a.x < rightOf(b) && b.x < rightOf(a);

export const haveOneSize = (a: Box, b: Box): boolean =>
  Math.abs(a.height - b.height) < 0.1 * a.height;

export const shareBaseline = (a: Box, b: Box): boolean =>
  Math.abs(baselineOf(a) - baselineOf(b)) < 0.3 * Math.min(a.height, b.height);

/**
 * From left to right. Joins the pieces of a line that a CAD program printed apart, and drops a run
 * that is printed twice.
 */
export function wholeRuns(
  texts: readonly PrintedText[],
  startsRun: (text: string) => boolean,
): PrintedText[] {
  const runs: PrintedText[] = [];
  for (const text of [...texts].sort((a, b) => a.x - b.x)) {
    const run = runs.findLast((each) => shareBaseline(each, text) && haveOneSize(each, text));
    if (run?.text === text.text && text.x - run.x < 0.15 * text.height) continue;
    const gap = run ? (text.x - rightOf(run)) / text.height : Infinity;
    if (run && gap > -0.25 && gap < 0.5 && !startsRun(text.text)) {
      run.text += (gap > 0.15 ? ' ' : '') + text.text;
      run.width = rightOf(text) - run.x;
    } else runs.push({ ...text });
  }
  return runs;
}

/**
 * The texts that follow `start` down its column, or up it, while each `belongs` and the gap before
 * it is under `mostGap` of its heights.
 */
export function columnFrom(
  start: PrintedText,
  texts: readonly PrintedText[],
  {
    way,
    mostGap,
    belongs,
  }: { way: 'up' | 'down'; mostGap: number; belongs(text: PrintedText): boolean },
): PrintedText[] {
  const sign = way === 'down' ? 1 : -1;
  const column: PrintedText[] = [];
  const beyond = texts
    .filter(
      (text) => shareColumn(text, start) && !areLevel(text, start) && sign * (text.y - start.y) > 0,
    )
    .sort((a, b) => sign * (a.y - b.y));
  for (const text of beyond) {
    const last = column.at(-1) ?? start;
    const gap = Math.max(text.y - baselineOf(last), last.y - baselineOf(text));
    if (gap > mostGap * text.height || !belongs(text)) break;
    column.push(text);
  }
  return column;
}
