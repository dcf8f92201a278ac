// What stamping and merging need to know of each table, worked out from the schema.
import { getTableName } from 'drizzle-orm';
import { getTableConfig, type SQLiteColumn, type SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { BackupRow } from '@/domain/backup/backup';
import type { StoredPath } from '@/domain/records';

import { MERGE_RULES, type MergeRules } from './merge-rules';
import { deletedRecords, FILE_COLUMNS, printedRecords, recordStamps, seenChanges } from '../schema';
import { columnsOf, PROJECT_TABLES, referencesOf } from '../schema/backup-tables';

export interface RecordTable {
  name: string;
  table: SQLiteTable;
  rules: MergeRules;
  /** Those that a backup holds. */
  columns: SQLiteColumn[];
  keyColumns: string[];
  stampedColumns: string[];
  /** The records that take this one with them when they are deleted. The first leads to the project. */
  owners: { column: string; tableName: string }[];
}

function describe(table: SQLiteTable): RecordTable {
  const [columns, rules] = [columnsOf(table), MERGE_RULES.get(table) ?? {}];
  const keyColumns = (
    getTableConfig(table).primaryKeys[0]?.columns ?? columns.filter(({ primary }) => primary)
  ).map(({ name }) => name);
  return {
    name: getTableName(table),
    table,
    rules,
    columns,
    keyColumns,
    stampedColumns: columns
      .map(({ name }) => name)
      .filter((name) => !keyColumns.includes(name) && !rules.local?.includes(name)),
    owners: referencesOf(table).flatMap(({ column, target, isOwner }) =>
      isOwner ? { column: column.name, tableName: getTableName(target.table) } : [],
    ),
  };
}

const ABOUT_RECORDS: SQLiteTable[] = [seenChanges, recordStamps, deletedRecords, printedRecords];

const BY_NAME = new Map(
  PROJECT_TABLES.filter((table) => !ABOUT_RECORDS.includes(table)).map((table) => [
    getTableName(table),
    describe(table),
  ]),
);

const depthOf = ({ owners }: RecordTable): number =>
  Math.max(0, ...owners.map(({ tableName }) => 1 + depthOf(BY_NAME.get(tableName)!)));

/** Owners come before what they own. */
export const RECORD_TABLES = [...BY_NAME.values()].sort((a, b) => depthOf(a) - depthOf(b));

export const recordTable = (table: SQLiteTable): RecordTable => BY_NAME.get(getTableName(table))!;

/** `welds/ID`, `dimensions/ID/0` */
export const keyOf = ({ name, keyColumns }: RecordTable, row: BackupRow): string =>
  keyColumns.reduce((key, column) => `${key}/${String(row[column])}`, name);

export const keyById = (table: SQLiteTable, id: unknown): string =>
  `${getTableName(table)}/${String(id)}`;

export const tableOfKey = (key: string): RecordTable | undefined =>
  BY_NAME.get(key.slice(0, key.indexOf('/')));

export const ownerKeysOf = ({ owners }: RecordTable, row: BackupRow): string[] =>
  owners.flatMap(({ column, tableName }) =>
    row[column] ? `${tableName}/${String(row[column])}` : [],
  );

export const filesOf = ({ table }: RecordTable, row: BackupRow): StoredPath[] =>
  FILE_COLUMNS.flatMap((column) =>
    column.table === table && row[column.name] ? (row[column.name] as StoredPath) : [],
  );
