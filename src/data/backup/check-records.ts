import { getTableName } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { altered, UnsoundBackup, type BackupRecords } from '@/domain/backup';
import { isStoredPath } from '@/domain/stored-path';

import {
  BACKED_UP_TABLES,
  columnsOf,
  pathsOf,
  PROJECT_TABLES,
  referencesOf,
  rowsOf,
  SHARED_TABLES,
} from './tables';

function fits(column: SQLiteColumn, value: unknown): boolean {
  if (value === null) return !column.notNull;
  if (column.enumValues) return column.enumValues.includes(value as string);
  return typeof value === (column.dataType === 'json' ? 'object' : column.dataType);
}

/** Every row has its table's shape, and all that it points to is in the backup too. */
export function checkRecords(records: BackupRecords): void {
  const absent = [...SHARED_TABLES, ...PROJECT_TABLES]
    .map(getTableName)
    .find((name) => !records[name]);
  if (absent) throw altered(`its ${absent} are missing`);
  for (const table of BACKED_UP_TABLES) {
    const [name, rows] = [getTableName(table), rowsOf(records, table)];
    for (const column of columnsOf(table)) {
      if (!rows.every((row) => fits(column, row[column.name])))
        throw altered(`one of its ${name} has a wrong ${column.name}`);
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
  if (!pathsOf(records).every(isStoredPath))
    throw new UnsoundBackup('holds a path that leaves its folder');
}
