// Which of a weld's entries and photos a report prints.
import { dayOf, type CalendarDate, type Instant } from '@/lib/dates';

import type { ReportChoices, ReportSnapshot, ReportWeld } from './report';
import type { PrintableEntry } from '../entries/entry-fields';
import { weldHistory, type HistoryLine } from '../entries/history';
import type { Notice } from '../notices/notice';
import type { FullEntry, Id, Photo, StoredPath } from '../records';
import { closerOf } from '../statuses/closing-entries';
import { compareEntries, inspectionsInOrder, isNote } from '../statuses/entry-order';
import { openStatusIds } from '../statuses/fixed-statuses';
import { handStatusInForce } from '../statuses/hand-status';
import { isOpenAmong } from '../statuses/open-items';
import { currentResults, unansweredNotes, type WeldHistory } from '../statuses/stage-results';
import { isSameStage } from '../welds/stages';

type Settings = Pick<ReportSnapshot, 'choices' | 'statuses' | 'notice'>;
type Lines = readonly HistoryLine<PrintableEntry>[];

/** By the day on the clock where it was recorded, whatever the time zone here. */
export const isInPeriod = (when: Instant | CalendarDate, { preset }: ReportChoices): boolean =>
  preset.kind !== 'daily' ||
  (preset.from <= dayOf(when) && dayOf(when) <= (preset.to ?? preset.from));

/** Each stage's result, what closed it, what the rule leaves out, and the notes made since. */
function currentEntries(history: WeldHistory<FullEntry>, openIds: readonly Id[]): FullEntry[] {
  const { entries } = history;
  const { results, closed, leftOut, rivals, openItems } = currentResults(history, openIds);
  const open = results.filter((result) => openItems.includes(result));
  const current = [
    ...results,
    ...closed.map((item) => closerOf(item, entries, openIds)),
    ...leftOut,
    ...rivals,
    ...unansweredNotes(entries, results),
  ];
  return entries.filter(
    (entry) =>
      current.includes(entry) ||
      (isNote(entry) && open.some((item) => compareEntries(entry, item) > 0)),
  );
}

function linesUnder({ entries, byHand }: ReportWeld, { choices, statuses }: Settings): Lines {
  let shown = entries.filter(({ performedAt }) => isInPeriod(performedAt, choices));
  let handStatuses = byHand;
  if (!choices.hasHistory) {
    const inForce = handStatusInForce(entries, byHand, isOpenAmong(openStatusIds(statuses)));
    handStatuses = byHand.filter((handStatus) => handStatus === inForce);
    shown = currentEntries({ entries: shown, byHand: handStatuses }, openStatusIds(statuses));
  }
  return weldHistory(
    shown,
    handStatuses.filter(({ setAt }) => isInPeriod(setAt, choices)),
  );
}

/** From the finding that the notice cites, or from an older one that is open, to the latest line. */
function linesSinceFinding(weld: ReportWeld, notice: Notice, openIds: readonly Id[]): Lines {
  const lines = weldHistory(weld.entries, weld.byHand, openIds);
  const starts = [
    notice.welds.find(({ id }) => id === weld.id)?.findingId,
    ...currentResults(weld, openIds).openItems.map(({ id }) => id),
  ];
  return lines.slice(
    Math.max(
      0,
      lines.findIndex(({ id }) => starts.includes(id)),
    ),
  );
}

/** A cache, since nearly every section asks and a snapshot never changes. */
const lastAsked = new WeakMap<ReportWeld, { choices: ReportChoices; lines: Lines }>();

/** Oldest first. */
export function printedLines(weld: ReportWeld, settings: Settings): Lines {
  const last = lastAsked.get(weld);
  if (last?.choices === settings.choices) return last.lines;
  const lines = settings.notice
    ? linesSinceFinding(weld, settings.notice, openStatusIds(settings.statuses))
    : linesUnder(weld, settings);
  lastAsked.set(weld, { choices: settings.choices, lines });
  return lines;
}

/** Oldest first, notes included. */
export const printedEntries = (weld: ReportWeld, settings: Settings): PrintableEntry[] =>
  printedLines(weld, settings)
    .map(({ entry }) => entry)
    .filter((entry) => entry !== undefined);

/** The inspections of that entry's stage that count, oldest first. */
export function inspectionsOfStage(
  { method }: Pick<FullEntry, 'method'>,
  weld: ReportWeld,
  openIds: readonly Id[],
): FullEntry[] {
  const { leftOut } = currentResults(weld, openIds);
  return inspectionsInOrder(weld.entries, isOpenAmong(openIds)).filter(
    (other) => isSameStage(other.method, method) && !leftOut.includes(other),
  );
}

/** The open item that the entry reinspects. A Daily names it beside the entry. */
export function itemReinspected(
  entry: Pick<FullEntry, 'id' | 'method'>,
  weld: ReportWeld,
  openIds: readonly Id[],
): FullEntry | undefined {
  const ofStage = inspectionsOfStage(entry, weld, openIds);
  const before = ofStage[ofStage.findIndex(({ id }) => id === entry.id) - 1];
  return before && isOpenAmong(openIds)(before) ? before : undefined;
}

/**
 * The lines that the report prints, plus those that decide its printed status, stages and
 * follow-up.
 */
export function reportedLineIds(weld: ReportWeld, settings: Settings): Id[] {
  const openIds = openStatusIds(settings.statuses);
  const { results, closed, handStatus } = currentResults(weld, openIds);
  const lines = [
    ...printedLines(weld, settings),
    ...results,
    ...closed.flatMap((item) => closerOf(item, weld.entries, openIds) ?? []),
    ...unansweredNotes(weld.entries, results).filter(({ followUpDate }) => followUpDate),
    ...(handStatus ? [handStatus] : []),
    ...(settings.choices.preset.kind === 'daily' ? printedEntries(weld, settings) : []).flatMap(
      (entry) => itemReinspected(entry, weld, openIds) ?? [],
    ),
  ];
  return [...new Set(lines.map(({ id }) => id))];
}

export const printedPhotos = (entry: PrintableEntry, { hasPhotos }: ReportChoices): Photo[] =>
  hasPhotos ? entry.photos : [];

export const printedFile = (
  photo: Pick<Photo, 'path' | 'smallPath'>,
  { photoSize }: ReportChoices,
): StoredPath => (photoSize === 'small' ? photo.smallPath : photo.path);

/** Whether the weld gets a record, besides its row in the index. */
export function hasRecord(weld: ReportWeld, settings: Settings): boolean {
  const { choices } = settings;
  const hasPhotoOrNote = (entry: PrintableEntry): boolean =>
    isNote(entry) || Boolean(entry.notes) || printedPhotos(entry, choices).length > 0;
  if (choices.preset.kind === 'daily') {
    const isOpen = isOpenAmong(openStatusIds(settings.statuses));
    return isOpen(weld) || printedEntries(weld, settings).some(hasPhotoOrNote);
  }
  return (
    choices.layout === 'full' ||
    choices.recordStatusIds.includes(weld.statusId) ||
    printedEntries(weld, settings).some(
      (entry) =>
        // Earlier entries count too, so that a reject that was repaired or cut out still gets a
        // record.
        choices.recordStatusIds.includes(entry.statusId ?? '') || hasPhotoOrNote(entry),
    )
  );
}
