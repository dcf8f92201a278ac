// What the user should know of a row's results, where the status alone would not tell them.
import { dayPerformed } from '../entries/imported-entries';
import type { Entry, Id } from '../records';
import type { AppliedResults } from './apply-results';
import { agreesWith, isSameReport, type InterpretedResult } from './interpreted-results';
import { compareEntries, isImported, isNote } from '../statuses/entry-order';
import { isOpenAmong } from '../statuses/open-items';
import { currentResults, type WeldHistory } from '../statuses/stage-results';
import { openItemName } from '../statuses/status-words';
import { isSameStage } from '../welds/stages';

export interface ResultRemarks {
  /** Why an open item of the log counts against the inspector's entry, or does not count at all. */
  outranks: string[];
  warnings: string[];
}

/** An earlier log gave just this result, and a later one took its place. */
function wasSuperseded(result: InterpretedResult, entries: readonly Entry[]): boolean {
  return entries
    .filter(isImported)
    .flatMap((entry) => [entry, ...(entry.earlierValues ?? [])])
    .some(
      (values) =>
        isSameStage(values.method, result.method) &&
        values.dispositionName === result.verdict.dispositionName &&
        dayPerformed(values) === result.day &&
        isSameReport(values.reportNumber, result.reportNumber),
    );
}

export function resultRemarks(
  before: WeldHistory<Entry>,
  after: WeldHistory<Entry>,
  { idOf }: AppliedResults,
  openStatusIds: readonly Id[],
): ResultRemarks {
  const remarks: ResultRemarks = { outranks: [], warnings: [] };
  if (before.entries.length === 0) return remarks;
  const isOpen = isOpenAmong(openStatusIds);
  for (const [result, id] of idOf) {
    const [was, entry] = [before, after].map(({ entries }) => entries.find((one) => one.id === id));
    if (!entry) continue;
    const isRestated =
      entry !== was && (entry.sequence !== was?.sequence || !agreesWith(result, was));
    if (isRestated && wasSuperseded(result, before.entries)) {
      remarks.warnings.push(
        'a result goes back to what an earlier log gave, so this file may be an older one',
      );
    }
    if (!isOpen(entry)) continue;

    const isOfStage = (other: Entry): boolean =>
      !isNote(other) && isSameStage(other.method, entry.method);
    const counted = currentResults(after, openStatusIds).results.find(isOfStage);
    const outranked = after.entries.findLast(
      (other) => isOfStage(other) && !isImported(other) && compareEntries(other, entry) > 0,
    );
    if (counted === entry && isRestated && outranked?.statusId && !isOpen(outranked)) {
      const doubt = dayPerformed(entry) ? 'is of the same day' : 'has no date';
      remarks.outranks.push(
        `the log’s ${entry.method} ${entry.dispositionName} ${doubt}, so it outranks your ${openItemName(outranked)}.`,
      );
    }
    if (
      counted &&
      isImported(counted) &&
      !isOpen(counted) &&
      ![...idOf.values()].includes(counted.id)
    ) {
      remarks.outranks.push(
        `another log’s ${openItemName(counted)} is later, so it outranks this log’s ${openItemName(entry)}.`,
      );
    }
  }
  return remarks;
}
