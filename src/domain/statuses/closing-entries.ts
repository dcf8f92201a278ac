// Explains, for display, how the status rule treated each line of a history.
import type { Entry, HandStatus, Id } from '../records';
import { inspectionsInOrder } from './entry-order';
import { closersAmong, hadNotSeen, isOpenAmong } from './open-items';
import { currentResults, isHandStatus, type WeldHistory } from './stage-results';
import { closesWords, openItemName } from './status-words';
import { isSameStage } from '../welds/stages';

const LEFT_OUT = 'Left out of the status: a log does not overrule the inspector';

/** The entry whose tick closed that item. */
export function closerOf<E extends Entry>(
  item: { id: Id },
  entries: readonly E[],
  openStatusIds: readonly Id[],
): E | undefined {
  const isOpen = isOpenAmong(openStatusIds);
  return closersAmong(inspectionsInOrder(entries, isOpen), item, isOpen)[0];
}

/** What closed the line, what it closes, or that it does not count. A tick that does not hold says so. */
export function closingRemarks(
  line: Pick<Entry, 'id' | 'closes'> | HandStatus,
  history: WeldHistory<Entry>,
  openStatusIds: readonly Id[],
): string[] {
  const { entries } = history;
  if (entries.every((each) => each.closes.length === 0 && !each.importedFrom && !each.unseenIds))
    return [];
  const { openItems, leftOut, results, rivals } = currentResults(history, openStatusIds);
  const isStillOpen = ({ id }: { id: Id }): boolean => openItems.some((item) => item.id === id);
  const closer = isStillOpen(line) ? undefined : closerOf(line, entries, openStatusIds);
  const ticks = 'closes' in line ? line.closes : [];
  const passed = [...results, ...rivals].find((each) => each.id === line.id && !isStillOpen(each));
  const unseen = openItems.filter(
    (item) =>
      passed &&
      hadNotSeen(passed, item) &&
      (isHandStatus(item) || isSameStage(item.method, passed.method)),
  );
  return [
    ...unseen.map(
      (item) =>
        `Does not close the ${openItemName(item)}, which was not in the history when this was saved`,
    ),
    closer ? `Closed by the ${openItemName(closer)}` : '',
    closesWords({ closes: ticks.filter((tick) => !isStillOpen(tick)) }),
    ...ticks
      .filter(isStillOpen)
      .map(({ name }) => `Ticked to close the ${name}, which is still open`),
    leftOut.some(({ id }) => id === line.id) ? LEFT_OUT : '',
  ].filter(Boolean);
}
