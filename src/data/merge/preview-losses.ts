// What a merge takes away from this device, record by record. A count would hide these.
import type { MergeLine } from '@/domain/merge/merge';
import type { Entry, HandStatus, Id, Weld } from '@/domain/records';
import { openStatusIds } from '@/domain/statuses/fixed-statuses';
import { currentResults, isHandStatus } from '@/domain/statuses/stage-results';
import { openItemName } from '@/domain/statuses/status-words';
import { isSameStage } from '@/domain/welds/stages';
import { compareNaturally } from '@/domain/welds/weld-ids';

import { changedIn, rowIn, rowsIn, SIDES, type Merge } from './merge-state';
import { deviceInProse, hasName, lineName, recordName, weldCodeIn } from './merge-words';
import { isPresent } from './project-copy';
import { keeperOf } from './twins';
import { changesHere } from './what-changes';
import { historiesIn, type History } from '../queries/entries';
import { entries, handStatuses, welds } from '../schema';
import { keyById, ownerKeysOf } from '../stamps/record-tables';

type Line = Entry | HandStatus;

const inOrder = (lines: MergeLine[]): MergeLine[] =>
  lines.sort((a, b) => compareNaturally(a.subject, b.subject));

/** The record after the merge, or the one that it was joined to. Undefined if it is deleted. */
function survivorOf<Row>(merge: Merge, key: string): Row | undefined {
  const record = merge.records.get(key);
  return (isPresent(record) ? record : keeperOf(merge, key))?.row as Row | undefined;
}

/** A weld can lose one open item and keep its status by another, so statuses do not show them all. */
export function endedItems(
  merge: Merge,
  weldIds: readonly Id[],
  historyOf: (weldId: Id) => History<Entry>,
): MergeLine[] {
  const openIds = openStatusIds(merge.labels.statuses);
  const wereOpen = weldIds.filter((id) => {
    const before = merge.here.records.get(keyById(welds, id));
    return isPresent(before) && openIds.includes(before.row.statusId as Id);
  });
  if (wereOpen.length === 0) return [];
  const historyBefore = historiesIn(rowsIn(merge.here, entries), rowsIn(merge.here, handStatuses));

  /** Null while it stays open. */
  function endOf(item: Line, weld: Weld | undefined): string | null {
    if (!weld) return 'its weld is deleted';
    if (weld.cutOutOn) return 'its weld is cut out';
    const key = keyById(isHandStatus(item) ? handStatuses : entries, item.id);
    const line = survivorOf<Line>(merge, key);
    if (!line) return 'deleted';
    if (line.weldId !== weld.id) return `moved to weld ${rowIn(merge, welds, line.weldId)?.code}`;
    const history = historyOf(weld.id);
    const { openItems, results } = currentResults(history, openIds);
    if (openItems.some(({ id }) => id === line.id)) return null;
    if (!openIds.includes(line.statusId ?? '')) return `edited to ${lineName(line)}`;
    const closer =
      history.entries.find(({ closes }) => closes.some(({ id }) => id === line.id)) ??
      results.findLast(
        ({ id, method }) =>
          id !== line.id && (isHandStatus(line) || isSameStage(method, line.method)),
      );
    return closer ? `closed by the ${lineName(closer)}` : 'closed';
  }
  return inOrder(
    wereOpen.flatMap((id) =>
      currentResults(historyBefore(id), openIds).openItems.flatMap((item) => {
        const end = endOf(item, survivorOf<Weld>(merge, keyById(welds, id)));
        const subject = `Weld ${weldCodeIn(merge, rowIn(merge, welds, id)!)}`;
        return end ? { subject, detail: `${openItemName(item)}: ${end}` } : [];
      }),
    ),
  );
}

/** What goes along with a listed record, such as a weld's entries, has no line of its own. */
export const deletions = (merge: Merge): MergeLine[] =>
  inOrder(
    changesHere(merge).flatMap(({ before, after }) => {
      if (!isPresent(before) || !hasName(before) || survivorOf(merge, before.key)) return [];
      if (!ownerKeysOf(before.table, before.row).every((key) => survivorOf(merge, key))) return [];
      const detail = after.presence === 'gone' ? 'Deleted for good' : 'Goes to Recently deleted';
      return { subject: recordName(merge, before), detail };
    }),
  );

/** Another device's welds count only where this merge renumbers them, since it must be told. */
export const renumbered = (merge: Merge): MergeLine[] =>
  inOrder(
    changedIn(merge, welds)
      .filter(isPresent)
      .flatMap(({ key, row }) => {
        const side = SIDES.find((each) => isPresent(merge[each].records.get(key)));
        const was = side && rowIn(merge[side], welds, row.id);
        if (!side || !was || was.code === row.code) return [];
        return {
          subject: `${weldCodeIn(merge, was)} becomes ${String(row.code)}`,
          detail: `The weld on ${deviceInProse(merge, side)}`,
        };
      }),
  );
