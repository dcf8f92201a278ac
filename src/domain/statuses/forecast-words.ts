import type { Entry, Id } from '../records';
import { CUT_OUT, PENDING } from './fixed-statuses';
import type { DraftEntry, Forecast } from './forecast';
import { isHandStatus } from './stage-results';
import { openItemName } from './status-words';
import { tallyOf } from './tally';
import { awaitedStages } from './weld-status';
import { isSameStage } from '../welds/stages';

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

/** `Closes the RT Reject of 5 Jan 2027.` For many welds the form lists the open items itself. */
export function endingWords(draft: DraftEntry, outcomes: readonly Forecast[]): string {
  const ended = outcomes.flatMap(({ ends }) => ends);
  if (outcomes.length > 1) {
    const count = ended.filter(isHandStatus).length;
    return count > 0 ? `Ends the status set by hand on ${count}.` : '';
  }
  const verbFor = (item: (typeof ended)[number]): string =>
    isHandStatus(item) ? 'Ends' : item.id === draft.id ? 'Withdraws' : 'Closes';
  return ended.map((item) => `${verbFor(item)} the ${openItemName(item)}.`).join(' ');
}
