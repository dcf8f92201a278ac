// The part of a weld's history that its status and follow-ups depend on.
import { dayPerformed } from '@/domain/entries/imported-entries';
import type { Entry, HandStatus } from '@/domain/records';
import { inspectionsInOrder, isNote } from '@/domain/statuses/entry-order';
import { closersAmong, isOpenAmong } from '@/domain/statuses/open-items';
import { currentResults, openFollowUps } from '@/domain/statuses/stage-results';
import type { StatusRules } from '@/domain/statuses/weld-status';
import type { ExportedWeld, LoggedNote } from '@/domain/weld-log/weld-log';
import { requiredStagesOf } from '@/domain/welds/required-stages';
import { includesStage, inStageOrder, isSameStage, stageKey } from '@/domain/welds/stages';
import { dayOf } from '@/lib/dates';

import { resultLabel } from '../own-cells';

export interface RowResult {
  entry: Entry;
  /** `UT` for the stage's result, `UT (earlier)` for an entry before it. */
  label: string;
  key: string;
  /** The stages whose results it closes. */
  closes: string[];
}

export interface WeldRow {
  weld: ExportedWeld;
  /** Oldest first. */
  results: RowResult[];
  /** True where results share a day, so that their dates do not give their order. */
  sharesDay: boolean;
  /** Results from two time zones can have their days the wrong way round. */
  needsTimes: boolean;
  handStatus: HandStatus | undefined;
  notes: LoggedNote[];
  /** Required by a rule or of this weld alone, and not of every weld. */
  ownStages: string[];
}

export function weldRowOf(weld: ExportedWeld, rules: StatusRules): WeldRow {
  const isOpen = isOpenAmong(rules.openStatusIds);
  const current = currentResults(weld, rules.openStatusIds);
  const inOrder = inspectionsInOrder(weld.entries, isOpen);
  const closers = current.closed.map((item) => ({
    stage: item.method,
    entry: closersAmong(inOrder, item, isOpen).at(-1),
  }));
  const needed = new Set([...current.results, ...closers.flatMap(({ entry }) => entry ?? [])]);
  // An undated result is ordered by the dated one before it, so that one is exported too.
  for (const entry of [...needed].filter((each) => !dayPerformed(each))) {
    const dated = inOrder
      .slice(0, inOrder.indexOf(entry))
      .findLast((other) => isSameStage(other.method, entry.method) && dayPerformed(other));
    if (dated) needed.add(dated);
  }
  const entries = inOrder.filter((entry) => needed.has(entry));
  const results = entries.map((entry, at) => {
    const later = entries.slice(at + 1).filter(({ method }) => isSameStage(method, entry.method));
    const label = resultLabel(entry.method, later.length);
    const closes = closers.flatMap((closer) => (closer.entry === entry ? closer.stage : []));
    return { entry, label, key: stageKey(label), closes };
  });
  const days = entries.flatMap((entry) => dayPerformed(entry) ?? []);

  // With every result taken as closed, only the follow-ups of notes are left.
  const answered = { ...current, closed: current.results };
  return {
    weld,
    results,
    sharesDay: entries.length > 1 && new Set(days).size < entries.length,
    needsTimes: days.some((day, at) => day < (days[at - 1] ?? day)),
    handStatus: current.handStatus,
    notes: weld.entries.filter(isNote).flatMap((note) =>
      openFollowUps([note], answered).map((followUpDate) => {
        return { followUpDate, method: note.method, day: dayOf(note.performedAt) };
      }),
    ),
    ownStages: inStageOrder(requiredStagesOf(weld, rules), rules.stageOrder).filter(
      (stage) => !includesStage(rules.requiredStages, stage),
    ),
  };
}
