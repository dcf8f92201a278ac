import type { BackupRow } from '@/domain/backup/backup';
import type { Id } from '@/domain/records';

import { filesOf, keyOf, type RecordTable } from './record-tables';
import type { deletedRecords, Deletion } from '../schema';

/** A record as Recently deleted holds it. */
export function deletedRow(
  projectId: Id,
  table: RecordTable,
  row: BackupRow,
  deletion: Deletion,
): typeof deletedRecords.$inferInsert {
  const [firstPath, secondPath, thirdPath] = filesOf(table, row);
  return { key: keyOf(table, row), projectId, row, deletion, firstPath, secondPath, thirdPath };
}
