// A cut-out and its replacements can be deleted and restored in any order.
import { eq } from 'drizzle-orm';

import type { Id } from '@/domain/records';
import { union } from '@/lib/union';

import {
  isIn,
  listDeletedByKey,
  rowsAmongDeleted,
  type DeletedRecord,
} from '../queries/deleted/deleted-rows';
import { getWeld, listLineage, listWeldsById } from '../queries/welds/welds';
import { deletedRecords, welds, type Deletion } from '../schema';
import { updateRows } from '../sql/bulk';
import { keyById } from '../stamps/record-tables';
import type { Db } from '../store';

async function noteOnDeleted(
  db: Db,
  weldIds: readonly Id[],
  note: (deletion: Deletion) => Partial<Deletion>,
): Promise<void> {
  const keys = weldIds.map((id) => keyById(welds, id));
  for (const { key, deletion } of await listDeletedByKey(db, keys))
    await db
      .update(deletedRecords)
      .set({ deletion: { ...deletion, ...note(deletion) } })
      .where(eq(deletedRecords.key, key));
}

/** Changes the rows, before they are saved. A cut-out that is deleted notes them for its own return. */
export async function unlinkFromMissing(
  db: Db,
  records: DeletedRecord[],
  remarks: string[],
): Promise<void> {
  const back = rowsAmongDeleted(records, welds);
  for (const record of records) {
    const [weld] = rowsAmongDeleted([record], welds);
    if (!weld) continue;
    weld.replacesId ??= record.deletion.replacesId ?? null;
    const { replacesId } = weld;
    if (!replacesId) continue;
    const replaced = back.find(({ id }) => id === replacesId) ?? (await getWeld(db, replacesId));
    if (replaced?.cutOutOn) continue;
    weld.replacesId = null;
    const why = replaced ? `${replaced.code} is not cut out now` : 'the cut-out weld is deleted';
    remarks.push(`Weld ${weld.code} is no longer a replacement, since ${why}.`);
    await noteOnDeleted(db, [replacesId], ({ replacementIds }) => ({
      replacementIds: union(replacementIds, [weld.id]),
    }));
  }
}

/** One that has come to replace another weld meanwhile is left as it is. */
export async function relinkReplacements(db: Db, records: DeletedRecord[]): Promise<void> {
  for (const { row, deletion } of records.filter((record) => isIn(welds, record))) {
    if (!row.cutOutOn || !deletion.replacementIds) continue;
    await noteOnDeleted(db, deletion.replacementIds, () => ({ replacesId: row.id as Id }));
    const earlier = await listLineage(db, row.id as Id);
    const free = (await listWeldsById(db, deletion.replacementIds)).filter(
      ({ id, replacesId }) => !replacesId && !earlier.has(id),
    );
    await updateRows(
      db,
      welds,
      free.map(({ id }) => ({ id, replacesId: row.id as Id })),
    );
  }
}
