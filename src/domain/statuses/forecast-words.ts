import type { Entry, Id } from '../records';
import { CUT_OUT, PENDING } from './fixed-statuses';
import type { DraftEntry, Forecast } from './forecast';
import { isSameStage } from './stages';
import { tallyOf } from './tally';
import { awaitedStages } from './weld-status';

type Chosen = DraftEntry & Pick<Entry, 'dispositionName'>;

/** Why the weld will not simply take the entry's own status; empty where it will. */
function reasonFor(draft: Chosen, outcome: Forecast): string {
  const { statusId, stages, isBackdated } = outcome;
  if (statusId === CUT_OUT.id) return '';
  if (isBackdated) return 'a later entry decides it';
  if (statusId === draft.statusId) return '';
  if (statusId === PENDING) {
    if (draft.statusId) return `awaiting ${awaitedStages(outcome).join(', ')}`;
    return draft.dispositionName
      ? 'this disposition is linked to none'
      : 'no disposition is chosen';
  }
  const deciding = stages.find(
    (each) =>
      each.statusId === statusId && !each.isClosed && !isSameStage(each.stage, draft.method),
  );
  return deciding ? `${deciding.stage} decides it` : 'it was set by hand';
}

/** `Pending`, `awaiting VT`; or for welds that will differ, `Accepted on 7, Rejected on 1`. */
export function forecastWords(
  draft: Chosen,
  outcomes: readonly Forecast[],
  nameOf: (statusId: Id) => string,
): { words: string; reason: string; isUniform: boolean } {
  const tally = Object.entries(tallyOf(outcomes));
  const isUniform = tally.length === 1;
  const [reason = '', other] = new Set(outcomes.map((outcome) => reasonFor(draft, outcome)));
  return {
    words: tally
      .map(([id, count]) => (isUniform ? nameOf(id) : `${nameOf(id)} on ${count}`))
      .join(', '),
    reason: reason && other === undefined ? `: ${reason}` : '',
    isUniform,
  };
}
