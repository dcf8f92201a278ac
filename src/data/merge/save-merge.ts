import { sql } from 'drizzle-orm';

import { PRESENCE, type Stamps } from '@/domain/merge/stamp';
import { Refusal } from '@/lib/failures';
import { groupBy } from '@/lib/group-by';
import { inBatches, type Progress } from '@/lib/progress';

import { amendMerged } from './amend-merged';
import { rowIn, rowsIn, type Merge } from './merge-state';
import { haveSameRow, isPresent, type MergeRecord } from './project-copy';
import { recheckWaitingSheets } from './waiting-sheets';
import { changesHere, changesTable, weldsToRecompute, type RecordChange } from './what-changes';
import { notePrefixes } from '../backup/own-settings';
import { takeNumber } from '../commands/reports/issued-numbers';
import { recomputeWelds } from '../commands/statuses/recompute-statuses';
import { touchProject } from '../commands/touch-project';
import { getProject } from '../queries/projects/projects';
import {
  attachmentLinks,
  attachments,
  deletedRecords,
  projects,
  recordStamps,
  reports,
  seenChanges,
  welds,
} from '../schema';
import { deleteRows, upsertRows } from '../sql/bulk';
import { isOneOf } from '../sql/conditions';
import { existing } from '../sql/existing';
import { forgetChangedRows } from '../stamps/changed-rows';
import { deletedRow } from '../stamps/deleted-row';
import { isSameCell } from '../stamps/fields';
import { keyById, ownerKeysOf, RECORD_TABLES } from '../stamps/record-tables';
import { countOwnChange } from '../stamps/stamp-changes';
import { weldRow } from '../stamps/weld-row';
import type { Db, Store } from '../store';

/** The records that stay, but that SQLite deletes along with those: the entries of a joined weld. */
function takenAlong(merge: Merge, removed: readonly MergeRecord[]): MergeRecord[] {
  if (removed.length === 0) return [];
  const keys = new Set(removed.map(({ key }) => key));
  const byTable = groupBy([...merge.here.records.values()].filter(isPresent), ({ table }) => table);
  // Twice, since an attachment can go with its last link, and then takes its pages.
  for (const table of [
    ...RECORD_TABLES,
    ...RECORD_TABLES.filter(({ name }) => name.startsWith('attachment')),
  ]) {
    for (const { key, row } of byTable.get(table) ?? []) {
      if (ownerKeysOf(table, row).some((owner) => keys.has(owner))) keys.add(key);
      if (table.table === attachmentLinks && keys.has(key))
        keys.add(keyById(attachments, row.attachmentId));
    }
  }
  return [...keys].map((key) => merge.records.get(key)).filter(isPresent);
}

async function saveRows(
  db: Db,
  merge: Merge,
  changes: RecordChange[],
  progress: Progress,
): Promise<void> {
  const removed = changes.flatMap(({ before, after }) => (isPresent(after) ? [] : before!));
  const written = new Set([
    ...changes.map(({ after }) => after).filter(isPresent),
    ...takenAlong(merge, removed),
  ]);
  const writtenWelds = [...written].filter(({ table }) => table.table === welds);
  const own = await db
    .update(welds)
    .set({ codeKey: welds.id })
    .where(
      isOneOf(
        welds.id,
        writtenWelds.map(({ row }) => row!.id as string),
      ),
    )
    .returning({ id: welds.id, isMadeHere: welds.isMadeHere });
  const madeHere = new Set<unknown>(own.flatMap(({ id, isMadeHere }) => (isMadeHere ? id : [])));

  for (const [table, records] of groupBy(removed, (record) => record.table))
    await deleteRows(
      db,
      table.table,
      table.keyColumns,
      records.map(({ row }) => row!),
    );
  for (const [{ table }, records] of groupBy([...written], (record) => record.table)) {
    const rows = records.map(({ row }) =>
      table === welds ? weldRow(row!, madeHere.has(row!.id)) : row!,
    );
    await inBatches(rows, progress, (some) => upsertRows(db, table, some));
  }
}

/** Returns whether Recently deleted changed. */
async function saveDeleted(
  db: Db,
  { projectId }: Merge,
  changes: RecordChange[],
): Promise<boolean> {
  const taken = changes.flatMap(({ before, after }) =>
    before?.deletion && !after.deletion ? before : [],
  );
  const kept = changes.flatMap(({ before, after }) => {
    if (
      !after.deletion ||
      (before && isSameCell(before.deletion, after.deletion) && haveSameRow(before, after))
    )
      return [];
    return deletedRow(projectId, after.table, after.row!, after.deletion);
  });
  await deleteRows(db, deletedRecords, ['key'], taken);
  await upsertRows(db, deletedRecords, kept);
  return taken.length + kept.length > 0;
}

/** A record that is gone has no fields left to stamp. */
const stampsToKeep = ({ presence, stamps }: MergeRecord): Stamps =>
  presence === 'gone' && stamps[PRESENCE] ? { [PRESENCE]: stamps[PRESENCE] } : stamps;

async function saveStamps(db: Db, merge: Merge, changes: RecordChange[]): Promise<void> {
  const { projectId, change, here, there } = merge;
  const rows = changes.flatMap(({ before, after }) => {
    const stamps = stampsToKeep(after);
    const isSame = isSameCell(before ? stampsToKeep(before) : {}, stamps);
    return isSame ? [] : { key: after.key, projectId, stamps, wentWith: after.wentWith };
  });
  await upsertRows(db, recordStamps, rows);
  const further = [...there.seen].filter(
    ([deviceId, count]) => count > (here.seen.get(deviceId) ?? 0),
  );
  await upsertRows(
    db,
    seenChanges,
    further.map(([deviceId, count]) => ({ projectId, deviceId, count })),
  );
  const isOwn = ({ deviceId, count }: typeof change): boolean =>
    deviceId === change.deviceId && count === change.count;
  if (rows.some(({ stamps }) => Object.values(stamps).some(isOwn)))
    await countOwnChange(db, projectId, change);
}

/** Inside the caller's transaction, which has saved the labels and inspectors that the rows name. */
export async function saveMerge(
  store: Store,
  db: Db,
  merge: Merge,
  progress: Progress,
): Promise<void> {
  const project = existing(await getProject(db, merge.projectId), 'project');
  if (project.changeCount !== rowIn(merge.here, projects, project.id)?.changeCount)
    throw new Refusal(
      'The project has changed since the preview, so nothing was merged. Merge the file again.',
    );
  await db.run(sql`PRAGMA defer_foreign_keys = ON`);
  const changes = changesHere(merge);
  const inTables = changes.filter(changesTable);
  await saveRows(db, merge, inTables, progress);
  const hasNewDeleted = await saveDeleted(db, merge, changes);
  await saveStamps(db, merge, changes);
  await forgetChangedRows(db);

  await inBatches(weldsToRecompute(merge), progress, (ids) => recomputeWelds(db, ids));
  for (const report of rowsIn(merge, reports))
    if (!merge.here.records.has(keyById(reports, report.id)))
      await takeNumber(db, report, { isMerged: true });
  await notePrefixes(db, project, rowIn(merge.there, projects, project.id)!);
  await recheckWaitingSheets(db, project.id, inTables);
  await amendMerged(store, db, merge, progress);
  if (inTables.length > 0 || hasNewDeleted) await touchProject(db, merge.projectId, store.now());
}
