import { getTableName } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { altered, UnsoundBackup, type BackupRecords, type BackupRow } from '@/domain/backup/backup';
import { isStoredPath } from '@/domain/records/stored-path';
import { PENDING } from '@/domain/statuses/fixed-statuses';
import type { Progress } from '@/lib/progress';

import { deletedRecords, statusLabels } from '../schema';
import { pathsOf } from './named-paths';
import {
  BACKED_UP_TABLES,
  columnsOf,
  PROJECT_TABLES,
  referencesOf,
  rowsOf,
  SHARED_TABLES,
} from '../schema/backup-tables';
import { filesOf, keyOf, tableOfKey } from '../stamps/record-tables';

function allFit(rows: readonly BackupRow[], column: SQLiteColumn): boolean {
  const { name, notNull, enumValues, dataType } = column;
  const type = dataType === 'json' ? 'object' : dataType;
  return rows.every(({ [name]: value }) => {
    if (value === null) return !notNull;
    return enumValues ? enumValues.includes(value as string) : typeof value === type;
  });
}

/** Checks that every row has its table's shape, and that all it refers to is in the backup. */
export async function checkRecords(records: BackupRecords, progress: Progress): Promise<void> {
  const absent = [...SHARED_TABLES, ...PROJECT_TABLES]
    .map(getTableName)
    .find((name) => !records[name]);
  if (absent) throw altered(`its ${absent} are missing`);
  for (const [at, table] of BACKED_UP_TABLES.entries()) {
    const [name, rows] = [getTableName(table), rowsOf(records, table)];
    for (const column of columnsOf(table)) {
      await progress(at / BACKED_UP_TABLES.length);
      if (!allFit(rows, column)) throw altered(`one of its ${name} has a wrong ${column.name}`);
      if (column.primary && new Set(rows.map((row) => row[column.name])).size < rows.length)
        throw altered(`two of its ${name} have one ${column.name}`);
    }
    for (const { column, target } of referencesOf(table)) {
      const present = new Set<unknown>([
        null,
        ...rowsOf(records, target.table).map((row) => row[target.name]),
      ]);
      if (!rows.every((row) => present.has(row[column.name])))
        throw altered(`one of its ${name} has a ${column.name} that leads nowhere`);
    }
  }
  for (const { key, row } of rowsOf(records, deletedRecords)) {
    const table = tableOfKey(key);
    const fits = table && keyOf(table, row) === key && filesOf(table, row).every(isStoredPath);
    if (!fits || !table.columns.every((column) => allFit([row], column)))
      throw altered('one of its recently deleted records is wrong');
  }
  if (!rowsOf(records, statusLabels).some(({ id, isOpenItem }) => id === PENDING && !isOpenItem))
    throw altered('its Pending status is missing');
  if (!pathsOf(records).every(isStoredPath))
    throw new UnsoundBackup('holds a path that leaves its folder');
}
