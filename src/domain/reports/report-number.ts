import { Refusal } from '@/lib/failures';

import { withPrefix } from './number-prefix';
import { SERIES, type Series } from './report-series';
import { nextWeldId, weldIdKey } from '../welds/weld-ids';

const LONGEST_REPORT_NUMBER = 40;

/** Where one of a job's series stands on this device. */
export interface Numbering {
  series: Series;
  prefix: string | null;
  /** By any device, as far as this one knows. */
  issued: readonly string[];
  /** The last that this device issued with its prefix. */
  lastOwn: string | null;
}

const twinOf = (typed: string, issued: readonly string[]): string | undefined =>
  issued.find((number) => weldIdKey(number) === weldIdKey(typed));

/** Counts on from the device's last, as weld IDs do: `VT-014` is followed by `VT-015`. */
export function nextReportNumber({ series, prefix, issued, lastOwn }: Numbering): string {
  const from = withPrefix(prefix, lastOwn ?? SERIES[series].firstNumber);
  return lastOwn || twinOf(from, issued) ? nextWeldId(from, issued) : from;
}

export function reportNumberFault(typed: string, { series, issued }: Numbering): string | null {
  if (typed.trim().length > LONGEST_REPORT_NUMBER) {
    return `Use at most ${LONGEST_REPORT_NUMBER} characters for the report number.`;
  }
  const twin = twinOf(typed, issued);
  const advice = series === 'report' ? 'Use another number.' : 'Generate this one again.';
  return twin ? `${SERIES[series].noun} ${twin} has been issued. ${advice}` : null;
}

/** What the user typed, or else the next. */
export function reportNumberOf(typed: string, numbering: Numbering): string {
  if (!typed.trim()) return nextReportNumber(numbering);
  const fault = reportNumberFault(typed, numbering);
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
