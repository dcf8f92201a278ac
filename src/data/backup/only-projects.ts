import { getTableName } from 'drizzle-orm';

import type { BackupRecords, BackupRow } from '@/domain/backup/backup';
import type { Id } from '@/domain/records';

import { projects } from '../schema';
import { BACKED_UP_TABLES, PROJECT_TABLES, rowsOf, rowsOfProjects } from '../schema/backup-tables';

/** A backup's rows, less those of its other projects. Shared rows are copied, since a restore changes them. */
export function onlyProjects(records: BackupRecords, projectIds: readonly Id[]): BackupRecords {
  if (rowsOf(records, projects).length === projectIds.length) return records;
  return Object.fromEntries(
    BACKED_UP_TABLES.map((table) => [
      getTableName(table),
      PROJECT_TABLES.includes(table)
        ? rowsOfProjects(records, table, projectIds)
        : (JSON.parse(JSON.stringify(rowsOf(records, table))) as BackupRow[]),
    ]),
  );
}
