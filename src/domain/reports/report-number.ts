import { Refusal } from '@/lib/failures';

import { SERIES, type Series } from './report-series';
import { nextWeldId, weldIdKey } from '../welds/weld-ids';

const LONGEST_REPORT_NUMBER = 40;

/** Counts on from the last issued, as weld IDs do: `VT-014` is followed by `VT-015`. */
export function nextReportNumber(issued: readonly string[], series: Series = 'report'): string {
  const last = issued.at(-1);
  return last === undefined ? SERIES[series].firstNumber : nextWeldId(last, issued);
}

export function reportNumberFault(
  typed: string,
  issued: readonly string[],
  series: Series = 'report',
): string | null {
  if (typed.trim().length > LONGEST_REPORT_NUMBER) {
    return `Use at most ${LONGEST_REPORT_NUMBER} characters for the report number.`;
  }
  const twin = issued.find((number) => weldIdKey(number) === weldIdKey(typed));
  const advice = series === 'report' ? 'Use another number.' : 'Generate this one again.';
  return twin ? `${SERIES[series].noun} ${twin} has been issued. ${advice}` : null;
}

/** What the user typed, or else the next. `issued` is in the order of issue. */
export function reportNumberOf(
  typed: string,
  issued: readonly string[],
  series: Series = 'report',
): string {
  if (!typed.trim()) return nextReportNumber(issued, series);
  const fault = reportNumberFault(typed, issued, series);
  if (fault) throw new Refusal(fault, 'number');
  return typed.trim();
}

/** `001 to 004, 007, 008`. Not with a dash, which the numbers may hold themselves. */
export function reportNumbersText(numbers: readonly string[]): string {
  const runs: string[][] = [];
  const awaiting = new Map<string, string[]>();
  for (const number of numbers) {
    const run = awaiting.get(number) ?? [];
    if (run.push(number) === 1) runs.push(run);
    awaiting.set(nextWeldId(number, []), run);
  }
  return runs.flatMap((run) => (run.length > 2 ? `${run[0]} to ${run.at(-1)}` : run)).join(', ');
}
