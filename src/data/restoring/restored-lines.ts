// A weld's history may have gone on while one of its entries was deleted.
import { asHeld, withUnseen, type HeldLine, type Line } from '@/domain/deleted/held-lines';
import { importedIdentity } from '@/domain/entries/imported-entries';
import type { Entry, Id } from '@/domain/records';
import type { WeldHistory } from '@/domain/statuses/stage-results';
import { addToGroup } from '@/lib/group-by';

import { openOnlyIn } from './restore-effects';
import { listAttachmentsOf } from '../queries/attachments/attachments';
import { isIn, rowsAmongDeleted, type DeletedRecord } from '../queries/deleted/deleted-rows';
import { getStatusRules } from '../queries/statuses/status-rules';
import { listWeldsWithHistory, type WeldWithHistory } from '../queries/welds/welds-with-history';
import { attachmentLinks, entries, handStatuses, welds } from '../schema';
import { updateRows } from '../sql/bulk';
import { keyById, ownerKeysOf, tableOfKey } from '../stamps/record-tables';
import type { Db } from '../store';

const linesOf = (history: WeldHistory<Entry>): Line[] => [...history.entries, ...history.byHand];

/** An imported entry that a later log brought again is not doubled. That one gets its attachments. */
export async function leaveOutRepeatedResult(
  db: Db,
  records: DeletedRecord[],
  gaining: readonly WeldWithHistory[],
  remarks: string[],
): Promise<DeletedRecord[]> {
  const [{ key, deletion }, ...others] = records as [DeletedRecord, ...DeletedRecord[]];
  const [entry] = rowsAmongDeleted(records.slice(0, 1), entries);
  if (!entry?.importedFrom) return records;
  const twin = [
    ...gaining.flatMap((weld) => weld.entries),
    ...rowsAmongDeleted(others, entries),
  ].find(
    (other) =>
      !deletion.heldLines?.some(({ id }) => id === other.id) &&
      JSON.stringify(importedIdentity(other)) === JSON.stringify(importedIdentity(entry)),
  );
  if (!twin) return records;
  remarks.push('A later weld log brought this result again, so it is not added a second time.');
  const cited = (await listAttachmentsOf(db, { entryId: twin.id })).map(({ id }) => id);
  for (const link of rowsAmongDeleted(others, attachmentLinks))
    if (link.entryId === entry.id && !cited.includes(link.attachmentId)) link.entryId = twin.id;
  return others.filter((part) => !ownerKeysOf(tableOfKey(part.key)!, part.row).includes(key));
}

/** By weld, the sets of lines that are known to have stood together. */
function heldGroups(
  records: readonly DeletedRecord[],
  gaining: readonly WeldWithHistory[],
): Map<Id, HeldLine[][]> {
  const groups = new Map(gaining.map((weld) => [weld.id, [linesOf(weld).map(asHeld)]]));
  const parts = new Map<string | null, HeldLine[]>();
  for (const record of records)
    if (isIn(entries, record) || isIn(handStatuses, record))
      addToGroup(parts, record.wentWith, asHeld(record.row as unknown as Line));
  for (const record of records) {
    const { row, deletion } = record;
    if (isIn(entries, record)) addToGroup(groups, row.weldId as Id, deletion.heldLines ?? []);
    // A weld that a merge put here has no list: its history came whole from one device.
    if (isIn(welds, record))
      addToGroup(
        groups,
        row.id as Id,
        deletion.heldLines ?? parts.get(keyById(welds, row.id)) ?? [],
      );
  }
  return groups;
}

/** Call it once the records are back. `gaining` are the welds that were there, as they were. */
export async function markUnseenLines(
  db: Db,
  weldIds: readonly Id[],
  records: readonly DeletedRecord[],
  gaining: readonly WeldWithHistory[],
  remarks: string[],
): Promise<void> {
  const found = await listWeldsWithHistory(db, weldIds);
  if (!found[0]) return;
  const { openStatusIds } = await getStatusRules(db, found[0].projectId);
  const groups = heldGroups(records, gaining);
  for (const weld of found) {
    const lines = linesOf(weld);
    const mark = <L extends Line>(line: L): L => withUnseen(line, lines, groups.get(weld.id) ?? []);
    const changesIn = (all: Line[]): Pick<Line, 'id' | 'unseenIds'>[] =>
      all.filter((line) => !lines.includes(line)).map(({ id, unseenIds }) => ({ id, unseenIds }));
    const marked = { entries: weld.entries.map(mark), byHand: weld.byHand.map(mark) };
    await updateRows(db, entries, changesIn(marked.entries));
    await updateRows(db, handStatuses, changesIn(marked.byHand));

    const before = gaining.find(({ id }) => id === weld.id);
    for (const name of before ? openOnlyIn(before, marked, openStatusIds) : [])
      remarks.push(`It closes the ${name} again.`);
    for (const name of openOnlyIn(marked, weld, openStatusIds))
      remarks.push(`The ${name} stays open, since the later result was saved without it.`);
  }
}
