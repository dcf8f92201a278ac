import type { BackupRecords } from '@/domain/backup/backup';
import type { StoredPath } from '@/domain/records';

import { FILE_COLUMNS } from '../schema';
import { rowsOf } from '../schema/backup-tables';

/** Each file that the records name, once. */
export function pathsOf(records: BackupRecords): StoredPath[] {
  const named = FILE_COLUMNS.flatMap(({ table, name }) =>
    rowsOf(records, table).map((row) => row[name]),
  );
  return [...new Set(named.filter((path) => typeof path === 'string'))];
}
