// A row's results with their words mapped to dispositions, and how one compares with an entry.
import type { LastResult, LoggedResult, Meanings } from './weld-log';
import { dayPerformed } from '../entries/imported-entries';
import { nameKey } from '../labels/labels';
import type { Entry, StatusLabel } from '../records';
import type { ImportBasis } from './import-target';
import { PENDING } from '../statuses/fixed-statuses';
import type { IsOpen } from '../statuses/open-items';
import { isSameStage } from '../welds/stages';
import { weldIdKey } from '../welds/weld-ids';

export type Verdict = Pick<Entry, 'dispositionId' | 'dispositionName' | 'statusId' | 'statusName'>;

export interface InterpretedResult extends LoggedResult {
  verdict: Verdict;
}

export const statusNamed = (
  statuses: readonly StatusLabel[],
  name: string,
): StatusLabel | undefined =>
  statuses.find((status) => status.name === name) ??
  statuses.find((status) => nameKey(status.name) === nameKey(name));

function verdictOf(
  { stated, wordKey }: LoggedResult,
  meanings: Meanings,
  { dispositions, statuses }: ImportBasis,
): Verdict | null {
  const disposition = stated ? undefined : dispositions.find(({ id }) => id === meanings[wordKey]);
  if (!stated && !disposition) return null;
  const status = stated?.dispositionName
    ? statusNamed(statuses, stated.statusName)
    : statuses.find(({ id }) => id === disposition?.statusId);
  return {
    dispositionId: disposition?.id ?? null,
    dispositionName: disposition?.name ?? stated?.dispositionName ?? null,
    statusId: status?.id ?? null,
    statusName: status?.name ?? null,
  };
}

/** A file does not keep every control character, nor the kind of a line break. */
export const withoutControls = (text: string): string =>
  text.replace(/[\0-\x1f\uFEFF]/g, '').trim();

export const isSameReport = (a: string | null, b: string | null): boolean =>
  a === b || weldIdKey(withoutControls(a ?? '')) === weldIdKey(withoutControls(b ?? ''));

export const asLastResult = ({
  method,
  verdict,
  day,
  reportNumber,
}: InterpretedResult): LastResult => ({
  method,
  dispositionId: verdict.dispositionId,
  day,
  reportNumber,
});

export const repeats = (result: InterpretedResult, earlier: LastResult): boolean =>
  result.verdict.dispositionId === earlier.dispositionId &&
  result.day === earlier.day &&
  isSameReport(result.reportNumber, earlier.reportNumber);

/** Skips a word with no meaning, and a result that only repeats the last of its stage. */
export function interpretResults(
  results: readonly LoggedResult[],
  meanings: Meanings,
  basis: ImportBasis,
): InterpretedResult[] {
  const interpreted: InterpretedResult[] = [];
  for (const logged of results) {
    const verdict = verdictOf(logged, meanings, basis);
    if (!verdict) continue;
    const result = { ...logged, verdict };
    const before = interpreted.findLast(({ method }) => isSameStage(method, result.method));
    // In the app's own export, each result is an entry.
    const isRepeat =
      before &&
      !result.closesStages &&
      repeats(result, asLastResult(before)) &&
      JSON.stringify(result.repair) === JSON.stringify(before.repair);
    if (!isRepeat) interpreted.push(result);
  }
  return interpreted;
}

export function hasVerdictOf({ verdict }: InterpretedResult, entry: Entry): boolean {
  if (verdict.dispositionId && entry.dispositionId)
    return verdict.dispositionId === entry.dispositionId;
  return (
    nameKey(verdict.dispositionName ?? '') === nameKey(entry.dispositionName ?? '') &&
    (verdict.statusId ?? PENDING) === (entry.statusId ?? PENDING)
  );
}

/** Whether the result adds nothing to the entry. A blank cell contradicts nothing. */
export const agreesWith = (result: InterpretedResult, entry: Entry): boolean =>
  hasVerdictOf(result, entry) &&
  (!result.day || result.day === dayPerformed(entry)) &&
  (!result.reportNumber || isSameReport(result.reportNumber, entry.reportNumber));

export const equals = (result: InterpretedResult, entry: Entry): boolean =>
  hasVerdictOf(result, entry) &&
  result.day === dayPerformed(entry) &&
  isSameReport(result.reportNumber, entry.reportNumber) &&
  (result.followUpDate === undefined || result.followUpDate === entry.followUpDate);

/**
 * A result is a new examination if two of these hold: another report number, a later date, another
 * verdict. So is any other verdict after an open item. Otherwise it corrects the entry.
 */
export function isNewExamination(result: InterpretedResult, entry: Entry, isOpen: IsOpen): boolean {
  const [day, report] = [dayPerformed(entry), entry.reportNumber];
  const hasOtherVerdict = !hasVerdictOf(result, entry);
  const signs = [
    hasOtherVerdict,
    report && result.reportNumber && !isSameReport(report, result.reportNumber),
    day && result.day && result.day > day,
  ];
  return signs.filter(Boolean).length >= 2 || (hasOtherVerdict && isOpen(entry));
}
