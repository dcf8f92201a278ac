// The one place where a weld's status is decided. It repeats the user's entries and settings, and
// judges nothing.
import type { Id, StageResult, StatusSummary, Weld, WeldFacts } from '../records';
import { CUT_OUT, PENDING } from './fixed-statuses';
import { currentResults, openFollowUps, type WeldHistory } from './stage-results';
import { requiredStagesOf, type ProjectStages } from '../welds/required-stages';
import { inStageOrder, isSameStage } from '../welds/stages';

/** The user's settings that a status depends on. */
export interface StatusRules extends ProjectStages {
  /** The statuses that are open items, in the user's order. */
  openStatusIds: readonly Id[];
  /** The user's list of stages. */
  stageOrder: readonly string[];
}

export type StatusWeld = WeldFacts & Pick<Weld, 'cutOutOn' | 'requiredStages'>;

export const awaitedStages = ({ stages }: Pick<StatusSummary, 'stages'>): string[] =>
  stages.flatMap(({ stage, statusId }) => (statusId === null ? stage : []));

export function statusSummaryOf(
  weld: StatusWeld,
  history: WeldHistory,
  rules: StatusRules,
): StatusSummary {
  const current = currentResults(history, rules.openStatusIds);
  const { results, closed, openItems, handStatus } = current;
  const stages = inStageOrder(
    [...requiredStagesOf(weld, rules), ...results.map(({ method }) => method)],
    rules.stageOrder,
  ).map((stage): StageResult => {
    const result = results.find(({ method }) => isSameStage(method, stage));
    if (!result?.statusId || result.statusId === PENDING) return { stage, statusId: null };
    return { stage, statusId: result.statusId, ...(closed.includes(result) && { isClosed: true }) };
  });

  // A cut-out weld has no awaited stage and no follow-up.
  if (weld.cutOutOn) {
    const done = stages.filter(({ statusId }) => statusId !== null);
    return { statusId: CUT_OUT.id, stages: done, followUpDue: null };
  }
  const latest = awaitedStages({ stages }).length > 0 ? undefined : results.at(-1);
  return {
    statusId: (openItems[0] ?? latest ?? handStatus)?.statusId ?? PENDING,
    stages,
    followUpDue: openFollowUps(history.entries, current)[0] ?? null,
  };
}

/**
 * A status can be set by hand only while the entries leave the weld Pending, but can always be
 * cleared.
 */
export function statusesToSetByHand(
  weld: StatusWeld,
  history: WeldHistory,
  rules: StatusRules,
): 'any' | 'pending only' | 'none' {
  const { handStatus, leftOut } = currentResults(history, rules.openStatusIds);
  const entries = history.entries.filter((entry) => !leftOut.includes(entry));
  if (statusSummaryOf(weld, { entries, byHand: [] }, rules).statusId === PENDING) return 'any';
  return handStatus && !weld.cutOutOn ? 'pending only' : 'none';
}
