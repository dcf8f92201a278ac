// A weld's entries as they will be once a row's results are in.
import { instantOf, localDate, UNDATED, type CalendarDate, type Instant } from '@/lib/dates';

import { equals, hasVerdictOf, isSameReport, type InterpretedResult } from './interpreted-results';
import type { LastLogged } from './weld-log';
import { usualKind } from '../entries/history';
import { dayPerformed, IMPORTED, UNNAMED_STAGES } from '../entries/imported-entries';
import { repairToInspect } from '../entries/repairs';
import type { Entry, Repair } from '../records';
import { matchResults, type ResultMatches } from './match-results';
import {
  inspectionsInOrder,
  isImported,
  isOrderInDoubt,
  nextSequence,
} from '../statuses/entry-order';
import { isOpenAmong } from '../statuses/open-items';
import { currentResults, type WeldHistory } from '../statuses/stage-results';
import { isSameStage, stageKey } from '../welds/stages';

export interface AppliedResults {
  /** All of the weld's entries. An unchanged one is the same object. */
  entries: Entry[];
  /** The ID of each result's entry. */
  idOf: Map<InterpretedResult, string>;
}

/** Midnight, so that an entry made in the app on that day comes later. */
export const startOf = (day: CalendarDate): Instant => instantOf(localDate(day, '00:00'));

/** Saving gives it an ID of its own, its weld, its welders, its file and its time of creation. */
export const blankEntry = (sequence: number): Entry => ({
  id: `new ${sequence}`,
  sequence,
  weldId: '',
  importedFrom: '',
  createdAt: '',
  welders: [],
  kind: 'initial',
  method: '',
  performedAt: UNDATED,
  inspectorName: IMPORTED,
  closes: [],
  discontinuities: [],
  dispositionId: null,
  dispositionName: null,
  statusId: null,
  statusName: null,
  reportNumber: null,
  repair: null,
  followUpDate: null,
  observation: null,
  notes: null,
  specRef: null,
  inspectorId: null,
  inspectorCert: null,
  editedAt: null,
  drawingRevision: null,
});

function repairOf(
  { repair }: InterpretedResult,
  own: Repair | null,
  next: () => Repair,
): Repair | null {
  if (!repair) return own;
  const [welder, date] = [repair.welder ?? own?.welder ?? null, repair.date ?? own?.date ?? null];
  if (own?.welder === welder && own.date === date) return own;
  return { number: (own ?? next()).number, welder, date };
}

/**
 * Corrects an entry from a result. A blank cell clears nothing; a new verdict clears the closing
 * ticks.
 */
function withResult(entry: Entry, result: InterpretedResult, nextRepair: () => Repair): Entry {
  const { method, day, time, reportNumber, followUpDate = entry.followUpDate } = result;
  const repair = repairOf(result, entry.repair, nextRepair);
  const changes: Partial<Entry> = {
    ...(!isSameStage(method, entry.method) && { method }),
    ...(!hasVerdictOf(result, entry) && { ...result.verdict, closes: [] }),
    ...(day &&
      day !== dayPerformed(entry) && { performedAt: time ? `${day}T${time}` : startOf(day) }),
    ...(reportNumber && !isSameReport(reportNumber, entry.reportNumber) && { reportNumber }),
    ...(followUpDate !== entry.followUpDate && { followUpDate }),
    ...(repair !== entry.repair && { repair }),
  };
  return Object.keys(changes).length > 0 ? { ...entry, ...changes } : entry;
}

function matchesByStage(
  results: readonly InterpretedResult[],
  history: WeldHistory<Entry>,
  last: LastLogged | null,
  openStatusIds: readonly string[],
  isOwnRecord: boolean,
): Map<string, ResultMatches> {
  const matches = new Map<string, ResultMatches>();
  if (history.entries.length === 0 && !last) return matches;
  const isOpen = isOpenAmong(openStatusIds);
  const inOrder = inspectionsInOrder(history.entries, isOpen);
  const current = currentResults(history, openStatusIds).results;
  // An earlier log may not have said which method these were.
  const unnamed = new Set(
    inOrder.filter(
      (entry) =>
        isImported(entry) &&
        UNNAMED_STAGES.includes(entry.method) &&
        !results.some(({ method }) => method === entry.method),
    ),
  );
  for (const { method } of results) {
    if (matches.has(stageKey(method))) continue;
    const isOfStage = (one: { method: string }): boolean => isSameStage(one.method, method);
    const own = results.filter(isOfStage);
    const entries = inOrder.some(isOfStage)
      ? inOrder.filter(isOfStage)
      : [...unnamed].filter((entry) => own.some((result) => equals(result, entry)));
    const stage = {
      entries,
      result: current.find(isOfStage),
      lastLogged: last?.results.filter(isOfStage) ?? [],
      isOfVersion1: last?.line === undefined,
      isOwnRecord,
    };
    const found = matchResults(own, stage, isOpen);
    for (const entry of found.entryOf.values()) if (entry) unnamed.delete(entry);
    matches.set(stageKey(method), found);
  }
  return matches;
}

export function applyResults(
  results: readonly InterpretedResult[],
  history: WeldHistory<Entry>,
  last: LastLogged | null,
  openStatusIds: readonly string[],
  isOwnRecord: boolean,
): AppliedResults {
  const isOpen = isOpenAmong(openStatusIds);
  const matches = matchesByStage(results, history, last, openStatusIds, isOwnRecord);
  const entries = [...history.entries];
  const [idOf, lastOfStage] = [new Map<InterpretedResult, string>(), new Map<string, Entry>()];
  const firstNew = nextSequence(entries, history.byHand);
  let sequence = firstNew;

  for (const result of results) {
    const stage = stageKey(result.method);
    const [match, previous] = [matches.get(stage), lastOfStage.get(stage)];
    const known = match?.entryOf.get(result);
    if (known === null) continue;
    // Where dates do not decide the order, the rule goes by the order of saving.
    const isBehind = (other: Entry | undefined, entry: Entry): boolean =>
      other !== undefined &&
      isImported(other) &&
      isSameStage(other.method, entry.method) &&
      other.sequence > entry.sequence &&
      (isOrderInDoubt(entry, other) || isOrderInDoubt(other, entry));

    const nextRepair = (): Repair =>
      entries.find(
        ({ repair }) =>
          repair?.welder === result.repair?.welder && repair?.date === result.repair?.date,
      )?.repair ?? repairToInspect(entries, openStatusIds);

    let entry: Entry;
    if (known && isImported(known)) {
      const corrected = withResult(known, result, nextRepair);
      const isRenumbered =
        known.reportNumber !== null &&
        corrected.reportNumber !== known.reportNumber &&
        !entries.some(
          (other) =>
            isImported(other) &&
            isSameStage(other.method, known.method) &&
            other.sequence > known.sequence,
        );
      // A newly open result outranks the inspector's entry of that day, as a new result would.
      const isReopened =
        isOpen(corrected) &&
        (!isOpen(known) ||
          isRenumbered ||
          (known.performedAt !== UNDATED && corrected.performedAt > known.performedAt));
      const isMoved =
        !match?.isKnown &&
        (isBehind(previous, corrected) ||
          isReopened ||
          (known === match?.goesLast && entries.some((other) => isBehind(other, corrected))));
      entry = isMoved ? { ...corrected, sequence: sequence++ } : corrected;
      entries[entries.indexOf(known)] = entry;
    } else if (known && !(previous && previous.sequence >= firstNew && isBehind(previous, known))) {
      entry = known;
    } else {
      entry = withResult(blankEntry(sequence++), result, nextRepair);
      entries.push(entry);
    }
    idOf.set(result, entry.id);
    lastOfStage.set(stage, entry);
  }

  const added = entries.slice(history.entries.length);
  const inOrder = added.length > 0 && entries.length > 1 ? inspectionsInOrder(entries, isOpen) : [];
  for (const entry of added)
    entry.kind = usualKind(entry.method, inOrder.slice(0, inOrder.indexOf(entry)));
  return { entries, idOf };
}
