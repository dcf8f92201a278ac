import { and, like, sql } from 'drizzle-orm';

import { asHeld, isAmong, type HeldLine, type Line } from '@/domain/deleted/held-lines';
import type { Entry, Id } from '@/domain/records';

import { listDeletedWhere, rowsAmongDeleted } from '../../queries/deleted/deleted-rows';
import { getDrawingWithRevisionId } from '../../queries/drawings/drawings';
import { listHistories } from '../../queries/entries';
import { requireInspector } from '../../queries/projects/inspectors';
import { attachments, deletedRecords, entries, handStatuses, type Deletion } from '../../schema';
import { insertRows } from '../../sql/bulk';
import { isOneOf } from '../../sql/conditions';
import { existing } from '../../sql/existing';
import { changedRows, listChangedRows, type ChangedRow } from '../../stamps/changed-rows';
import { deletedRow } from '../../stamps/deleted-row';
import type { Db, Store } from '../../store';

/** With it stood its weld's other lines, and any deleted entry that had stood with it. */
async function linesHeldWith(db: Db, entry: Entry): Promise<HeldLine[]> {
  const history = (await listHistories(db, [entry.weldId]))(entry.weldId);
  const { key, row } = deletedRecords;
  const deleted = await listDeletedWhere(
    db,
    and(like(key, 'entries/%'), sql`${row}->>'weldId' = ${entry.weldId}`),
  );
  const earlier = deleted.filter(({ deletion }) => isAmong(deletion.heldLines ?? [], entry));
  return [entry, ...history.entries, ...history.byHand, ...rowsAmongDeleted(earlier, entries)].map(
    asHeld,
  );
}

/** What a restore needs to know of the records around this one. */
async function surroundings(
  db: Db,
  { table, oldRow }: ChangedRow,
  changed: ChangedRow[],
): Promise<Partial<Deletion>> {
  if (table.table === entries)
    return { heldLines: await linesHeldWith(db, oldRow as unknown as Entry) };
  const lines = changed.filter(
    (row) => row.table.table === entries || row.table.table === handStatuses,
  );
  const replacements = changed.filter((row) => row.oldRow?.replacesId === oldRow?.id);
  return {
    heldLines: lines.map((row) => asHeld(row.oldRow as unknown as Line)),
    replacementIds: replacements.map((row) => row.oldRow?.id as Id),
  };
}

/** Puts the record that was just deleted in Recently deleted, with all that went along with it. */
export async function keepDeleted(store: Store, db: Db, key: string): Promise<void> {
  const changed = await listChangedRows(db);
  const gone = changed.filter((row) => row.wasPresent && !row.newRow);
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
  const own = { ...deletion, ...(await surroundings(db, record, changed)) };
  await insertRows(
    db,
    deletedRecords,
    gone.map((row) =>
      deletedRow(projectId, row.table, row.oldRow!, row === record ? own : deletion),
    ),
  );
  const uncited = gone.flatMap((row) => (row.table.table === attachments ? row.key : []));
  if (uncited.length > 0)
    await db.update(changedRows).set({ wentWith: key }).where(isOneOf(changedRows.key, uncited));
}
