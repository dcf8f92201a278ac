import { numberOrTitle } from '@/domain/records/wording';

import {
  listDeletedByKey,
  rowsAmongDeleted,
  withParts,
  type DeletedRecord,
} from '../queries/deleted/deleted-rows';
import { drawings, welds } from '../schema';
import { ownerKeysOf, tableOfKey } from '../stamps/record-tables';
import type { Db } from '../store';

/** An owner that a merge joined to its twin stays as it is, and the twin takes its place. */
async function deletedOwners(db: Db, records: DeletedRecord[]): Promise<DeletedRecord[]> {
  const own = new Set(records.map(({ key }) => key));
  const passed = new Set<string>();
  for (;;) {
    const keys = records.flatMap(({ key, row }) => ownerKeysOf(tableOfKey(key)!, row));
    const sought = [...new Set(keys)].filter((key) => !own.has(key) && !passed.has(key));
    const owners = await listDeletedByKey(db, sought);
    const joined = owners.find(({ deletion }) => deletion.joinedTo);
    if (!joined) return owners;
    passed.add(joined.key);
    for (const { key, row } of records)
      for (const { column } of tableOfKey(key)!.owners)
        if (row[column] === joined.row.id) row[column] = joined.deletion.joinedTo;
  }
}

/** The record first, then its parts, and any deleted record that one of them belongs to. */
export async function listRecordsToRestore(
  db: Db,
  key: string,
  remarks: string[],
): Promise<DeletedRecord[]> {
  const all = new Map<string, DeletedRecord>();
  for (let next = await listDeletedByKey(db, [key]); next.length > 0;) {
    for (const record of (await withParts(db, next)).flat())
      if (!all.has(record.key)) all.set(record.key, record);
    next = await deletedOwners(db, [...all.values()]);
    const names = [
      ...rowsAmongDeleted(next, welds).map(({ code }) => `Weld ${code}`),
      ...rowsAmongDeleted(next, drawings).map((drawing) => `Drawing ${numberOrTitle(drawing)}`),
    ];
    remarks.push(...names.map((name) => `${name} was deleted too, and comes back with it.`));
  }
  return [...all.values()];
}
