// Matches each of a row's results to an entry, within one stage.
import { dayPerformed } from '../entries/imported-entries';
import type { Entry } from '../records';
import {
  agreesWith,
  equals,
  hasVerdictOf,
  isNewExamination,
  isSameReport,
  repeats,
  type InterpretedResult,
} from './interpreted-results';
import type { LastResult } from './weld-log';
import { isImported } from '../statuses/entry-order';
import type { IsOpen } from '../statuses/open-items';
import { weldIdSortKey } from '../welds/weld-ids';

export interface StageSoFar {
  /** Oldest first. */
  entries: readonly Entry[];
  /** The entry that is the stage's current result. */
  result: Entry | undefined;
  /** What the last log gave for this stage. */
  lastLogged: readonly LastResult[];
  /** Version 1 noted some results as logged that it had ignored. */
  isOfVersion1: boolean;
  /** The row is this weld's own, from the project's export. */
  isOwnRecord: boolean;
}

export interface ResultMatches {
  /** Null for a result that an earlier log brought and that has no entry now. A new one is not listed. */
  entryOf: Map<InterpretedResult, Entry | null>;
  /** The imported entry that the row makes the last of its stage. */
  goesLast?: Entry;
  /** The row is as in the last log, or holds nothing new and ends with the stage's result. */
  isKnown: boolean;
}

type Fits = (result: InterpretedResult, entry: Entry) => boolean;

/**
 * Whether the result predates the imported entries, by date or else by report number. An open item
 * never goes by report number, so that in doubt the weld stays open.
 */
function isEarlierExamination(
  result: InterpretedResult,
  imported: Entry[],
  isOpen: IsOpen,
): boolean {
  const { day, reportNumber: report, verdict } = result;
  if (day && imported.some((entry) => (dayPerformed(entry) ?? '') > day)) return true;
  const latest = imported.at(-1);
  if (isOpen(verdict) || !report || !latest?.reportNumber) return false;
  const isLater = day && day > (dayPerformed(latest) ?? day);
  return !isLater && weldIdSortKey(report) < weldIdSortKey(latest.reportNumber);
}

/** `results` are in the log's order. Each gets the entry that it repeats or corrects. */
export function matchResults(
  results: readonly InterpretedResult[],
  stage: StageSoFar,
  isOpen: IsOpen,
): ResultMatches {
  const last = results.at(-1);
  const imported = stage.entries.filter(isImported);
  const inspectors = stage.entries.filter((entry) => !isImported(entry));
  const entryOf = new Map<InterpretedResult, Entry | null>();
  const isFree = (entry: Entry): boolean => ![...entryOf.values()].includes(entry);
  function pair(entries: readonly Entry[], fits: Fits): void {
    for (const result of results) {
      if (entryOf.has(result)) continue;
      const fitting = entries.filter((entry) => isFree(entry) && fits(result, entry));
      const entry = fitting.at(result === last ? -1 : 0);
      if (entry) entryOf.set(result, entry);
    }
  }
  const isOfThatDay: Fits = ({ day }, entry) => day !== null && day === dayPerformed(entry);
  const isOfThatReport: Fits = ({ reportNumber }, entry) =>
    reportNumber !== null && isSameReport(reportNumber, entry.reportNumber);
  // A log often repeats what the inspector recorded, with more or less detail.
  const restates: Fits = (result, entry) =>
    hasVerdictOf(result, entry) &&
    (result.day ? isOfThatDay(result, entry) : result !== last || entry === stage.result) &&
    (!result.reportNumber || !entry.reportNumber || isOfThatReport(result, entry));
  const corrects: Fits = (result, entry) => !isNewExamination(result, entry, isOpen);

  pair(imported, equals);
  pair(inspectors, equals);
  // The project's own export holds only some entries, so it never reorders them.
  if (stage.isOwnRecord && entryOf.size === results.length) return { entryOf, isKnown: true };
  pair(imported, agreesWith);
  pair(
    imported,
    (r, entry) => hasVerdictOf(r, entry) && isOfThatReport(r, entry) && !dayPerformed(entry),
  );
  pair(inspectors, restates);

  const unused = [...stage.lastLogged];
  for (const result of [...entryOf.keys(), ...results.filter((each) => !entryOf.has(each))]) {
    const at = unused.findIndex((earlier) => repeats(result, earlier));
    if (at >= 0) unused.splice(at, 1);
    if (at >= 0 && !entryOf.has(result)) entryOf.set(result, null);
  }

  // The entries that an earlier log had in these cells.
  const recent = imported.slice(-results.length);
  pair(imported, (r, entry) => isOfThatReport(r, entry) && corrects(r, entry));
  pair(imported, (r, entry) => isOfThatDay(r, entry) && hasVerdictOf(r, entry));
  pair(recent, (r, entry) => hasVerdictOf(r, entry) && corrects(r, entry));
  pair(recent, corrects);

  const isRepeated = (result: InterpretedResult): boolean => {
    const entry = entryOf.get(result);
    return entry === null || (entry !== undefined && agreesWith(result, entry));
  };
  const { lastLogged } = stage;
  const isAsLastTime =
    !stage.isOfVersion1 &&
    lastLogged.length === results.length &&
    lastLogged.every((earlier, at) => repeats(results[at]!, earlier));
  const isKnown =
    !last ||
    isAsLastTime ||
    (!!stage.result && agreesWith(last, stage.result) && results.every(isRepeated));

  // A cell that goes back to what it once held (REJ, ACC, REJ) has changed all the same.
  const [own, latest] = [last && entryOf.get(last), imported.at(-1)];
  if (isKnown || !own || !latest || !isFree(latest)) {
    return { entryOf, isKnown, goesLast: own === latest ? latest : undefined };
  }
  const isSuperseded = hasVerdictOf(last, own) && isEarlierExamination(last, imported, isOpen);
  if (isSuperseded || (!isImported(own) && latest !== stage.result)) return { entryOf, isKnown };
  const isOwn = isImported(own) && equals(last, own);
  const goesLast = corrects(last, latest) ? latest : isOwn ? own : undefined;
  if (goesLast) entryOf.set(last, goesLast);
  else entryOf.delete(last);
  return { entryOf, isKnown, goesLast };
}
