// Which of a weld's entries and photos a report prints.
import { dayOf, type CalendarDate, type Instant } from '@/lib/dates';

import type { ReportChoices, ReportSnapshot, ReportWeld } from './report';
import type { PrintableEntry } from '../entries/entry-fields';
import { weldHistory, type HistoryLine } from '../entries/history';
import type { Notice } from '../notices/notice';
import type { FullEntry, Id, Photo, StoredPath } from '../records';
import { closerOf } from '../statuses/closing-entries';
import { compareEntries, isNote } from '../statuses/entry-order';
import { openStatusIds } from '../statuses/fixed-statuses';
import { handStatusInForce } from '../statuses/hand-status';
import { currentResults, unansweredNotes, type WeldHistory } from '../statuses/stage-results';

type Settings = Pick<ReportSnapshot, 'choices' | 'statuses' | 'notice'>;
type Lines = readonly HistoryLine<PrintableEntry>[];

/** By the day on the clock where it was recorded, whatever the time zone here. */
export const isInPeriod = (when: Instant | CalendarDate, { preset }: ReportChoices): boolean =>
  preset.kind !== 'daily' ||
  (preset.from <= dayOf(when) && dayOf(when) <= (preset.to ?? preset.from));

/** Each stage's result, what closed it, what the rule leaves out, and the notes made since. */
function currentEntries(history: WeldHistory<FullEntry>, openIds: readonly Id[]): FullEntry[] {
  const { entries } = history;
  const { results, closed, leftOut, openItems } = currentResults(history, openIds);
  const open = results.filter((result) => openItems.includes(result));
  const current = [
    ...results,
    ...closed.map((item) => closerOf(item, entries, openIds)),
    ...leftOut,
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
    handStatuses = byHand.filter((handStatus) => handStatus === handStatusInForce(entries, byHand));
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
  return (
    choices.layout === 'full' ||
    choices.recordStatusIds.includes(weld.statusId) ||
    printedEntries(weld, settings).some(
      (entry) =>
        // Earlier entries count too, so that a reject that was repaired or cut out still gets a
        // record.
        choices.recordStatusIds.includes(entry.statusId ?? '') ||
        isNote(entry) ||
        entry.notes ||
        printedPhotos(entry, choices).length > 0,
    )
  );
}
