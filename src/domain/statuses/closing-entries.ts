// Explains, for display, how the status rule treated each line of a history.
import type { Entry, HandStatus, Id } from '../records';
import { inspectionsInOrder } from './entry-order';
import { closersAmong, isOpenAmong } from './open-items';
import { currentResults, type WeldHistory } from './stage-results';
import { closesWords, openItemName } from './status-words';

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
  if (entries.every(({ closes, importedFrom }) => closes.length === 0 && !importedFrom)) return [];
  const { openItems, leftOut } = currentResults(history, openStatusIds);
  const isStillOpen = ({ id }: { id: Id }): boolean => openItems.some((item) => item.id === id);
  const closer = isStillOpen(line) ? undefined : closerOf(line, entries, openStatusIds);
  const ticks = 'closes' in line ? line.closes : [];
  return [
    closer ? `Closed by the ${openItemName(closer)}` : '',
    closesWords({ closes: ticks.filter((tick) => !isStillOpen(tick)) }),
    ...ticks
      .filter(isStillOpen)
      .map(({ name }) => `Ticked to close the ${name}, which is still open`),
    leftOut.some(({ id }) => id === line.id) ? LEFT_OUT : '',
  ].filter(Boolean);
}
