// What saving an entry will do to a weld's status, worked out before it is saved.
import type { Entry, HandStatus, StatusSummary } from '../records';
import { nextSequence, type StatusEntry } from './entry-order';
import { endsHandStatus } from './hand-status';
import { isOpenAmong } from './open-items';
import { currentResults, isHandStatus, type WeldHistory } from './stage-results';
import { statusSummaryOf, type StatusRules, type StatusWeld } from './weld-status';
import { isSameStage } from '../welds/stages';

/** With an `id`, it corrects that entry. */
export type DraftEntry = Pick<Entry, 'performedAt' | 'method' | 'statusId' | 'closes'> &
  Partial<Pick<Entry, 'id' | 'createdAt'>>;

export type WeldSoFar = StatusWeld & WeldHistory<Entry>;

export interface Forecast extends StatusSummary {
  /** A later entry of its stage exists, so this one is not the stage's result. */
  isBackdated: boolean;
  /** The open items that it closes, and the hand-set status that it ends. */
  ends: (Entry | HandStatus)[];
}

/** Changing an earlier entry's status ends a hand-set status, as a new entry would. */
export function handStatusesAfterEdit(
  { entries, byHand }: WeldHistory,
  edited: StatusEntry,
): HandStatus[] {
  const before = entries.find(({ id }) => id === edited.id);
  if (before?.statusId === edited.statusId) return [...byHand];
  const others = entries.filter((entry) => entry !== before);
  const asNew = { ...edited, sequence: nextSequence(entries, byHand) };
  return byHand.map((handStatus) =>
    endsHandStatus(asNew, handStatus, others) ? { ...handStatus, hasEnded: true } : handStatus,
  );
}

export function forecast(draft: DraftEntry, weld: WeldSoFar, rules: StatusRules): Forecast {
  const corrected = weld.entries.find(({ id }) => id === draft.id);
  const saved: StatusEntry = {
    ...draft,
    id: draft.id ?? '',
    sequence: corrected?.sequence ?? nextSequence(weld.entries, weld.byHand),
    createdAt: corrected?.createdAt ?? draft.createdAt,
    kind: 'initial',
    importedFrom: null,
    followUpDate: null,
    unseenIds: corrected?.unseenIds,
  };
  const history = {
    entries: [...weld.entries.filter((entry) => entry !== corrected), saved],
    byHand: handStatusesAfterEdit(weld, saved),
  };
  const before = currentResults(weld, rules.openStatusIds);
  const after = currentResults(history, rules.openStatusIds);
  const isOpen = isOpenAmong(rules.openStatusIds);
  const isResult = after.results.includes(saved);
  // A second Reject takes the place of the first, and closes nothing.
  const staysOpen = ({ id, statusId }: Entry | HandStatus): boolean =>
    after.openItems.some(
      (item) => item.id === id || (item === saved && item.statusId === statusId),
    );
  // An imported reject that the rule had left out is closed along with the inspector's own item.
  const overtaken = before.leftOut.filter(
    (entry) => isOpen(entry) && isResult && isSameStage(entry.method, draft.method),
  );
  return {
    ...statusSummaryOf(weld, history, rules),
    isBackdated: !isResult,
    ends: [
      ...[...before.openItems, ...overtaken].filter(
        (item) => !isHandStatus(item) && !staysOpen(item),
      ),
      ...(before.handStatus && !after.handStatus ? [before.handStatus] : []),
    ],
  };
}
