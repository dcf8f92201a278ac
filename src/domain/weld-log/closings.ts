// An imported result closes nothing of the inspector's unless the user says so.
import type { Entry, HandStatus, Id } from '../records';
import { inspectionsInOrder, isImported, isOrderInDoubt } from '../statuses/entry-order';
import { isOpenAmong } from '../statuses/open-items';
import { currentResults, isHandStatus, type WeldHistory } from '../statuses/stage-results';
import { openItemName } from '../statuses/status-words';
import { isSameStage } from '../welds/stages';

/** An open item or a hand-set status, and the imported entry that could close it. */
export interface Closing {
  item: Entry | HandStatus;
  entry: Entry;
}

/** What the preview asks. `loggedIds` are the entries that the row holds, new or imported before. */
export function possibleClosings(
  history: WeldHistory<Entry>,
  loggedIds: readonly Id[],
  openStatusIds: readonly Id[],
): Closing[] {
  if (history.byHand.length === 0 && history.entries.every(isImported)) return [];
  const isOpen = isOpenAmong(openStatusIds);
  const { openItems, handStatus, leftOut } = currentResults(history, openStatusIds);
  const logged = inspectionsInOrder(history.entries, isOpen).filter(
    (entry) => isImported(entry) && loggedIds.includes(entry.id),
  );
  const closings = openItems.flatMap((item): Closing[] => {
    if (isHandStatus(item) || isImported(item)) return [];
    const entry = logged.findLast(({ method }) => isSameStage(method, item.method));
    if (!entry || entry.statusId === item.statusId) return [];
    const mayBeLater = entry.sequence > item.sequence && isOrderInDoubt(entry, item);
    return leftOut.includes(entry) || mayBeLater ? [{ item, entry }] : [];
  });
  const entry =
    handStatus && logged.findLast((each) => each.sequence > handStatus.sequence && !isOpen(each));
  return entry ? [...closings, { item: handStatus, entry }] : closings;
}

export const withClosings = (entries: readonly Entry[], closings: readonly Closing[]): Entry[] =>
  entries.map((entry) => {
    const ticks = closings
      .filter((closing) => closing.entry.id === entry.id)
      .map(({ item }) => ({ id: item.id, name: openItemName(item) }));
    return ticks.length > 0 ? { ...entry, closes: [...entry.closes, ...ticks] } : entry;
  });
