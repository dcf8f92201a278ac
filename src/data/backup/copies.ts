import { copyName, isCopyName, type BackupRecords, type BackupRow } from '@/domain/backup/backup';
import type { Id } from '@/domain/records';
import { mapInSlices, type Progress } from '@/lib/progress';

import { shareSeries } from '../commands/reports/issued-numbers';
import {
  amendments,
  deletedRecords,
  recordStamps,
  drawings,
  picks,
  projects,
  reports,
} from '../schema';
import type { Db, Store } from '../store';
import { rename } from './rename';
import { PROJECT_TABLES, rowsOf, rowsOfProjects } from '../schema/backup-tables';

/** They hold a record's key, in which its ID is one part. */
const KEY_COLUMNS = ['key', 'wentWith', 'recordKey'];

/**
 * New IDs throughout the clashing projects, so that a copy shares no record with the project on the
 * device. The others keep theirs, by which the next restore knows them. Returns the copies.
 */
export async function makeCopies(
  store: Store,
  db: Db,
  records: BackupRecords,
  clashing: readonly Id[],
  progress: Progress,
): Promise<Id[]> {
  const ids = [
    ...PROJECT_TABLES.flatMap((table) => rowsOfProjects(records, table, clashing)).map(
      ({ id }) => id,
    ),
    ...rowsOfProjects(records, drawings, clashing).map(({ revisionId }) => revisionId),
    ...rowsOfProjects(records, deletedRecords, clashing).flatMap(({ row }) => [
      (row as BackupRow).id,
      (row as BackupRow).revisionId,
    ]),
    // Amendments and papers can name a record that is deleted in the backup but still on the device.
    ...rowsOfProjects(records, amendments, clashing).flatMap((row) => [row.weldId, row.recordId]),
    ...rowsOfProjects(records, reports, clashing).map(({ recordId }) => recordId),
    ...rowsOfProjects(records, picks, clashing).flatMap((row) => [row.weldId, row.tracedWeldId]),
    ...rowsOfProjects(records, recordStamps, clashing).map(({ key }) => String(key).split('/')[1]),
  ].filter(Boolean);
  const newIds = new Map(await mapInSlices(ids, progress, (id) => [id, store.newId()] as const));
  const copyOf = (id: Id): Id => newIds.get(id) ?? id;
  await rename(records, progress, (text, field) =>
    KEY_COLUMNS.includes(field) ? text.split('/').map(copyOf).join('/') : newIds.get(text),
  );
  for (const id of clashing) await shareSeries(db, id, copyOf(id));
  return clashing.map(copyOf);
}

/** Gives each copy a unique name, and makes a second sample an ordinary project. */
export async function nameCopies(
  db: Db,
  records: BackupRecords,
  copyIds: readonly Id[],
): Promise<void> {
  const [own, restored] = [await db.select().from(projects), rowsOf(records, projects)];
  const hasSample = own.some(({ isSample }) => isSample);
  for (const project of restored) {
    const taken = [...own, ...restored].flatMap((other) => (other === project ? [] : other.name));
    const isCopy = copyIds.includes(project.id) || (project.isSample && hasSample);
    if (isCopy) project.isSample = false;
    if (isCopy || (isCopyName(project.name) && taken.includes(project.name)))
      project.name = copyName(project.name, taken);
  }
}
