import type { Id } from '@/domain/records';

import { getDrawingWithRevisionId } from '../../queries/drawings/drawings';
import { requireInspector } from '../../queries/projects/inspectors';
import { attachments, deletedRecords } from '../../schema';
import { insertRows } from '../../sql/bulk';
import { isOneOf } from '../../sql/conditions';
import { existing } from '../../sql/existing';
import { changedRows, listChangedRows } from '../../stamps/changed-rows';
import { deletedRow } from '../../stamps/deleted-row';
import type { Db, Store } from '../../store';

/** Puts the record that was just deleted in Recently deleted, with all that went along with it. */
export async function keepDeleted(store: Store, db: Db, key: string): Promise<void> {
  const gone = (await listChangedRows(db)).filter((row) => row.wasPresent && !row.newRow);
  const record = existing(
    gone.find((row) => row.key === key),
    'record',
  );
  const { projectId } = record;
  const drawingId = record.oldRow?.drawingId as Id | undefined;
  const drawing = drawingId ? await getDrawingWithRevisionId(db, drawingId) : null;
  const deletion = {
    deletedAt: store.now(),
    deletedBy: (await requireInspector(db, projectId)).name,
    sheetId: drawing?.revisionId,
    quarterTurns: drawing?.quarterTurns,
  };
  await insertRows(
    db,
    deletedRecords,
    gone.map(({ table, oldRow }) => deletedRow(projectId, table, oldRow!, deletion)),
  );
  const uncited = gone.flatMap((row) => (row.table.table === attachments ? row.key : []));
  if (uncited.length > 0)
    await db.update(changedRows).set({ wentWith: key }).where(isOneOf(changedRows.key, uncited));
}
