import { requireAgreement, type RestoreOptions } from '@/domain/deleted/restoration';
import type { Id } from '@/domain/records';
import { Refusal } from '@/lib/failures';
import { groupBy } from '@/lib/group-by';

import { listRecordsToRestore } from './records-to-restore';
import { statusChangesSince } from './restore-effects';
import { leaveOutRepeatedResult, markUnseenLines } from './restored-lines';
import { relinkReplacements, unlinkFromMissing } from './restored-replacements';
import { fitWelds, renumberTaken } from './restored-welds';
import { attachLoggedWelds } from '../commands/drawings/attach-welds';
import { recomputeWelds } from '../commands/statuses/recompute-statuses';
import { touchProject } from '../commands/touch-project';
import { rowsAmongDeleted, type DeletedRecord } from '../queries/deleted/deleted-rows';
import { getProject } from '../queries/projects/projects';
import { requireRoomFor } from '../queries/subscription/free-limits';
import { listWeldsWithHistory } from '../queries/welds/welds-with-history';
import { recordRestorations } from '../restorations';
import { deletedRecords, drawings, entries, welds } from '../schema';
import { deleteRows, insertRows } from '../sql/bulk';
import { existing } from '../sql/existing';
import { keyById, RECORD_TABLES, tableOfKey } from '../stamps/record-tables';
import { weldRow } from '../stamps/weld-row';
import type { Db, Store, Undo } from '../store';

async function requireRoom(db: Db, projectId: Id, records: DeletedRecord[]): Promise<void> {
  for (const [limit, table] of [
    ['drawings', drawings],
    ['welds', welds],
  ] as const) {
    const count = rowsAmongDeleted(records, table).length;
    if (count > 0) await requireRoomFor(db, { limit, projectId, count });
  }
}

async function insertRecords(db: Db, records: DeletedRecord[]): Promise<void> {
  const byTable = groupBy(records, ({ key }) => tableOfKey(key)?.table);
  for (const { table } of RECORD_TABLES) {
    const rows = (byTable.get(table) ?? []).map(({ row }) =>
      table === welds ? weldRow(row, false) : row,
    );
    await insertRows(db, table, rows);
  }
}

/** Brings a record back from Recently deleted, with all that went along with it. */
export function restoreDeleted(
  store: Store,
  key: string,
  options: RestoreOptions = {},
): Promise<void> {
  return store.write(async (db) => {
    const remarks: string[] = [];
    const taken = await listRecordsToRestore(db, key, remarks);
    if (!taken[0]) throw new Refusal('This is no longer in Recently deleted.');
    const project = existing(await getProject(db, taken[0].projectId), 'project');
    await requireRoom(db, project.id, taken);
    await deleteRows(db, deletedRecords, ['key'], taken);

    const gaining = await listWeldsWithHistory(db, [
      ...new Set(rowsAmongDeleted(taken, entries).map(({ weldId }) => weldId)),
    ]);
    const records = await leaveOutRepeatedResult(db, taken, gaining, remarks);
    const back = rowsAmongDeleted(records, welds);
    const weldIds = [...gaining, ...back].map(({ id }) => id);
    await fitWelds(db, project, records, remarks);
    await unlinkFromMissing(db, records, remarks);
    await insertRecords(db, records);
    await relinkReplacements(db, records);
    await markUnseenLines(db, weldIds, records, gaining, remarks);
    // Before any is renumbered, so that a second amendment gives the old ID beside the new.
    await recordRestorations(store, db, project.id, new Set());
    await renumberTaken(db, project, back, remarks);
    await recomputeWelds(db, weldIds);
    if (rowsAmongDeleted(records, drawings).length > 0) await attachLoggedWelds(db, project.id);
    await touchProject(db, project.id, store.now());

    const statusChanges = await statusChangesSince(db, [...gaining, ...back]);
    requireAgreement({ statusChanges, remarks }, options);
  });
}

export const undoOfDeleting =
  (store: Store, kind: 'weld' | 'entry', id: Id): Undo =>
  () =>
    restoreDeleted(store, keyById(kind === 'weld' ? welds : entries, id), { isAgreed: true });
