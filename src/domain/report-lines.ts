// Which of a weld's entries and photos a report prints.
import { dayOf, type Instant } from './dates';
import { latestPerMethod, weldHistory, type HistoryLine } from './history';
import type { Entry, FullEntry, Id, Photo, StoredPath } from './records';
import { FULL_REPORT, type ReportChoices, type ReportWeld } from './report';
import { handStatusHasEnded } from './statuses/hand-status';

/** By the day on the clock where it was recorded, whatever the time zone here. */
export const isInPeriod = (instant: Instant, { preset }: ReportChoices): boolean =>
  preset.kind !== 'daily' ||
  (preset.from <= dayOf(instant) && dayOf(instant) <= (preset.to ?? preset.from));

/** Without history, the latest of each method, since a visual Accept must not hide an RT Reject. */
export function printedEntries<
  E extends Pick<Entry, 'performedAt' | 'sequence' | 'method' | 'kind'>,
>(entries: readonly E[], choices: ReportChoices): E[] {
  const ofPeriod = entries.filter(({ performedAt }) => isInPeriod(performedAt, choices));
  return choices.hasHistory ? ofPeriod : latestPerMethod(ofPeriod);
}

type Lines = readonly HistoryLine<FullEntry>[];

/** Without history, a hand-set status shows only while it is in force. */
function linesUnder({ entries, byHand }: ReportWeld, choices: ReportChoices): Lines {
  const ofPeriod = byHand
    .filter(({ setAt }) => isInPeriod(setAt, choices))
    .sort((a, b) => a.sequence - b.sequence);
  return weldHistory(
    printedEntries(entries, choices),
    choices.hasHistory
      ? ofPeriod
      : ofPeriod.slice(-1).filter((hand) => !handStatusHasEnded(hand, entries)),
  );
}

/** Nearly every section asks, and a snapshot never changes. */
const lastAsked = new WeakMap<ReportWeld, { choices: ReportChoices; lines: Lines }>();

/** Oldest first. */
export function printedLines(weld: ReportWeld, choices: ReportChoices): Lines {
  const last = lastAsked.get(weld);
  if (last?.choices === choices) return last.lines;
  const lines = linesUnder(weld, choices);
  lastAsked.set(weld, { choices, lines });
  return lines;
}

const BEHIND_THE_STATUS: ReportChoices = { ...FULL_REPORT, hasHistory: false };

/** The lines that it prints, and those behind the current status, which every report gives. */
export function linesVouchedFor(weld: ReportWeld, choices: ReportChoices): Id[] {
  const lines = [
    ...printedLines(weld, choices),
    ...linesUnder(weld, BEHIND_THE_STATUS),
    ...latestPerMethod(weld.entries.filter(({ dispositionName }) => dispositionName !== null)),
  ];
  return [...new Set(lines.map(({ id }) => id))];
}

export const printedPhotos = (entry: FullEntry, { hasPhotos }: ReportChoices): Photo[] =>
  hasPhotos ? entry.photos : [];

export const printedFile = (
  photo: Pick<Photo, 'path' | 'smallPath'>,
  { photoSize }: ReportChoices,
): StoredPath => (photoSize === 'small' ? photo.smallPath : photo.path);

/** Whether the weld gets a record, besides its row in the index. */
export function hasRecord(weld: ReportWeld, choices: ReportChoices): boolean {
  return (
    choices.layout === 'full' ||
    choices.recordStatusIds.includes(weld.statusId) ||
    printedEntries(weld.entries, choices).some(
      (entry) =>
        // A reject that was repaired or cut out since is still the story that the reader wants.
        choices.recordStatusIds.includes(entry.statusId ?? '') ||
        entry.notes ||
        printedPhotos(entry, choices).length > 0,
    )
  );
}
