// What has become of each weld on a request. It follows from the weld's history, so a result counts
// however it came in, and deleting one makes the weld awaited again.
import type { Entry, Id, StatusSummary, Weld } from '../records';
import type { WeldPick } from '../sampling/picks';
import { inspectionsInOrder } from '../statuses/entry-order';
import { isOpenAmong } from '../statuses/open-items';
import { currentResults, type WeldHistory } from '../statuses/stage-results';
import { openItemName } from '../statuses/status-words';
import { isSameStage } from '../welds/stages';

type Stages = Pick<StatusSummary, 'stages'> & Pick<Weld, 'cutOutOn'>;

/** The stages that the weld awaits, and those whose result is an open item and so needs a re-shot. */
export function dueStages({ stages, cutOutOn }: Stages, openStatusIds: readonly Id[]): string[] {
  if (cutOutOn) return [];
  const isOpen = isOpenAmong(openStatusIds);
  return stages.flatMap((each) =>
    each.statusId === null || (isOpen(each) && !each.isClosed) ? each.stage : [],
  );
}

export const isDue = (weld: Stages, method: string, openStatusIds: readonly Id[]): boolean =>
  dueStages(weld, openStatusIds).some((stage) => isSameStage(stage, method));

/** The entries of that method that have a disposition and count for the status, oldest first. */
export function resultsOf(
  history: WeldHistory<Entry>,
  method: string,
  openStatusIds: readonly Id[],
): Entry[] {
  const isResult = (entry: Entry): boolean =>
    entry.dispositionName !== null && isSameStage(entry.method, method);
  if (!history.entries.some(isResult)) return [];
  const { leftOut } = currentResults(history, openStatusIds);
  return inspectionsInOrder(history.entries, isOpenAmong(openStatusIds)).filter(
    (entry) => isResult(entry) && !leftOut.includes(entry),
  );
}

export const LINE_STATES = {
  awaited: 'Awaited',
  answered: 'Result in',
  cutOut: 'Cut out',
  notRequired: 'No longer required',
};

export interface LineOutcome {
  state: keyof typeof LINE_STATES;
  /** The first result since the weld was requested. */
  result: Entry | null;
  /** The result that stood when it was requested. */
  earlier: Entry | null;
}

export function outcomeOf(
  weld: Stages & WeldHistory<Entry>,
  { method, earlierEntryIds }: { method: string; earlierEntryIds: readonly Id[] },
  openStatusIds: readonly Id[],
): LineOutcome {
  const results = resultsOf(weld, method, openStatusIds);
  const at = results.findLastIndex(({ id }) => earlierEntryIds.includes(id));
  const found = { earlier: results[at] ?? null, result: results[at + 1] ?? null };
  if (found.result) return { ...found, state: 'answered' };
  if (weld.cutOutOn) return { ...found, state: 'cutOut' };
  return { ...found, state: isDue(weld, method, openStatusIds) ? 'awaited' : 'notRequired' };
}

/** Why a weld is to be examined: `Tracer of W-2`, `Re-shot after the RT Reject of 5 Jan 2027`. */
export function reasonText(earlier: Entry | null | undefined, pick: WeldPick | undefined): string {
  if (earlier) {
    const again = isSameStage(earlier.method, 'RT') ? 'Re-shot' : 'Re-test';
    return `${again} after the ${openItemName(earlier)}`;
  }
  if (pick?.kind === 'tracer') return `Tracer of ${pick.tracedWeldName}`;
  return pick ? `${pick.kind === 'random' ? 'Random' : 'Chosen'} pick` : 'Required';
}
