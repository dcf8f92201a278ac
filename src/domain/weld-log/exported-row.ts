// Applies what another project's export holds besides facts and results. A project ignores this
// part of its own exports, since its records are more reliable than the file.
import { epochOf, UNDATED } from '@/lib/dates';

import type { Entry, HandStatus } from '../records';
import { blankEntry, startOf, type AppliedResults } from './apply-results';
import { withClosings, type Closing } from './closings';
import type { ImportBasis, ProjectWeld } from './import-target';
import { statusNamed } from './interpreted-results';
import type { ExportedRow } from './weld-log';
import { isImported, isNote, nextSequence } from '../statuses/entry-order';
import { PENDING } from '../statuses/fixed-statuses';
import { handStatusInForce } from '../statuses/hand-status';
import { isTickedToClose, isOpenAmong } from '../statuses/open-items';
import type { WeldHistory } from '../statuses/stage-results';
import { statusesToSetByHand, type StatusWeld } from '../statuses/weld-status';
import { requiredStagesOf } from '../welds/required-stages';
import { includesStage, isSameStage } from '../welds/stages';

export type MergedWeld = StatusWeld & WeldHistory<Entry>;

function closingsOf({ entries, idOf }: AppliedResults, current: ProjectWeld | null): Closing[] {
  const logged = [...idOf].map(([result, id]) => ({
    result,
    entry: entries.find((entry) => entry.id === id)!,
  }));
  const isOld = ({ id }: Entry): boolean => !!current?.entries.some((old) => old.id === id);
  return logged.flatMap(({ result, entry }) =>
    (result.closesStages ?? []).flatMap((stage) => {
      const item = logged.findLast((other) => isSameStage(other.result.method, stage))?.entry;
      if (!item || !isImported(item) || !isImported(entry)) return [];
      // A result typed over the closed one is not closed by the old tick.
      const isOldTick = isTickedToClose(entry, item) || (isOld(entry) && !isOld(item));
      return isOldTick ? [] : { item, entry };
    }),
  );
}

function withNotes(weld: MergedWeld, row: ExportedRow, before: ExportedRow | undefined): Entry[] {
  const entries = [...weld.entries];
  for (const { method, day, followUpDate } of row.notes) {
    const isThat = (note: Pick<Entry, 'method' | 'followUpDate'>): boolean =>
      note.followUpDate === followUpDate && isSameStage(note.method, method);
    if ([...entries.filter(isNote), ...(before?.notes ?? [])].some(isThat)) continue;
    // The follow-up is still open, so date its note no earlier than any result that would close it.
    const performedAt = entries
      .filter((entry) => isImported(entry) && !isNote(entry))
      .flatMap((entry) => (!method || isSameStage(entry.method, method) ? entry.performedAt : []))
      .reduce((latest, time) => (epochOf(time) > epochOf(latest) ? time : latest), startOf(day));
    const blank = blankEntry(nextSequence(entries, weld.byHand));
    entries.push({ ...blank, kind: 'note', method, performedAt, followUpDate });
  }
  return entries;
}

function requiredStages(
  weld: MergedWeld,
  row: ExportedRow,
  before: ExportedRow | undefined,
  { rules }: ImportBasis,
): string[] {
  const stagesOf = (of?: ExportedRow): string[] =>
    of ? [...of.projectStages, ...of.weldStages] : [];
  const [now, then] = [stagesOf(row), stagesOf(before)];
  const known = [...then, ...requiredStagesOf(weld, rules)];
  return [
    ...weld.requiredStages.filter(
      (stage) => includesStage(now, stage) || !includesStage(then, stage),
    ),
    ...now.filter((stage) => !includesStage(known, stage)),
  ];
}

/** Takes the export's hand-set status, unless the inspector has set or recorded something here. */
function handStatus(
  weld: MergedWeld,
  { hand }: ExportedRow,
  current: ProjectWeld | null,
  { rules, statuses }: ImportBasis,
): HandStatus[] {
  const idOf = (set: ExportedRow['hand'] | undefined): string =>
    (set && statusNamed(statuses, set.statusName)?.id) ?? PENDING;
  const [statusId, lastId] = [idOf(hand), idOf(current?.last?.exported?.hand)];
  const inForce = handStatusInForce(weld.entries, weld.byHand, isOpenAmong(rules.openStatusIds));
  const hasNewEntries = weld.entries.length > (current?.entries.length ?? 0);
  const isNeeded = inForce
    ? inForce.statusId === lastId && (statusId !== lastId || hasNewEntries)
    : ![PENDING, lastId].includes(statusId) &&
      (weld.entries.every(isImported) || statusesToSetByHand(weld, weld, rules) === 'any');
  if (!isNeeded) return [];
  const sequence = nextSequence(weld.entries, weld.byHand);
  const statusName = statuses.find(({ id }) => id === statusId)?.name ?? '';
  // Saving gives it an ID, its weld and, if it has none, its time.
  const setAt = hand?.day ? startOf(hand.day) : UNDATED;
  return [
    { id: `new ${sequence}`, weldId: '', sequence, statusId, statusName, setAt, hasEnded: false },
  ];
}

export function withExportedRow(
  merged: MergedWeld,
  row: ExportedRow,
  applied: AppliedResults,
  current: ProjectWeld | null,
  basis: ImportBasis,
): MergedWeld {
  const before = current?.last?.exported;
  const weld = { ...merged, entries: withClosings(merged.entries, closingsOf(applied, current)) };
  weld.entries = withNotes(weld, row, before);
  weld.requiredStages = requiredStages(weld, row, before, basis);
  weld.byHand = [...weld.byHand, ...handStatus(weld, row, current, basis)];
  return weld;
}
