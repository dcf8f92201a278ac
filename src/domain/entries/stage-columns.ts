// The stage columns of a weld log, on screen and on paper.
import type { CalendarDate } from '@/lib/dates';

import { dayPerformed } from './imported-entries';
import type { Entry, Id, StageResult, StatusSummary } from '../records';
import { currentResults, type WeldHistory } from '../statuses/stage-results';
import { inStageOrder, isSameStage } from '../welds/stages';

type Staged = Pick<StatusSummary, 'stages'>;

export interface StageCell extends StageResult {
  /** In the entry's own words: `Accept`, `Reject (closed)`. Otherwise `Awaited`. */
  result: string;
  /** The entry that the status rule takes as the stage's result. Null while it is awaited. */
  entryId: Id | null;
  reportNumber: string | null;
  day: CalendarDate | null;
}

const AWAITED = { result: 'Awaited', entryId: null, reportNumber: null, day: null };

/** Each stage that one of the welds requires or has a result for, in the user's order. */
export const stagesInUse = (welds: readonly Staged[], stageOrder: readonly string[]): string[] =>
  inStageOrder(
    [...new Set(welds.flatMap(({ stages }) => stages.map(({ stage }) => stage)))],
    stageOrder,
  );

/** A weld's cell under each of those stages; null where it neither needs nor has that stage. */
export function stageCells(
  weld: Staged & WeldHistory<Entry>,
  stages: readonly string[],
  openStatusIds: readonly Id[],
): (StageCell | null)[] {
  const { results } = currentResults(weld, openStatusIds);
  return stages.map((stage) => {
    const summary = weld.stages.find((each) => isSameStage(each.stage, stage));
    if (!summary) return null;
    const entry = summary.statusId && results.find(({ method }) => isSameStage(method, stage));
    if (!entry) return { ...summary, ...AWAITED };
    return {
      ...summary,
      result: `${entry.dispositionName ?? entry.statusName}${summary.isClosed ? ' (closed)' : ''}`,
      entryId: entry.id,
      reportNumber: entry.reportNumber,
      day: dayPerformed(entry),
    };
  });
}
