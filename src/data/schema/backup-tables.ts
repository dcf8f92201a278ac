// What a backup holds follows from the schema: every table whose foreign keys lead to a project.
import { getTableName, inArray, is, sql, type SQL } from 'drizzle-orm';
import { getTableConfig, SQLiteTable, type SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { BackupRecords, BackupRow } from '@/domain/backup/backup';
import type { Id } from '@/domain/records';

import * as schema from '.';
import { isOneOf } from '../sql/conditions';

interface Reference {
  column: SQLiteColumn;
  target: SQLiteColumn;
  isOwner: boolean;
}

export function referencesOf(table: SQLiteTable): Reference[] {
  return getTableConfig(table).foreignKeys.flatMap((key) => {
    const {
      columns: [column],
      foreignColumns: [target],
    } = key.reference();
    return column && target ? { column, target, isOwner: key.onDelete === 'cascade' } : [];
  });
}

/** The rows of those projects; null for a table that belongs to no project. */
export function ofProjects(table: SQLiteTable, projectIds: readonly Id[]): SQL | null {
  if (table === schema.projects) return isOneOf(schema.projects.id, projectIds);
  const owner = referencesOf(table).find(({ isOwner }) => isOwner);
  const ofOwner = owner && ofProjects(owner.target.table, projectIds);
  return ofOwner
    ? inArray(
        owner.column,
        sql`(SELECT ${owner.target} FROM ${owner.target.table} WHERE ${ofOwner})`,
      )
    : null;
}

const ALL_TABLES = Object.values<unknown>(schema).filter((value) => is(value, SQLiteTable));

/** Tables about this device alone, the subscription among them. They are never backed up. */
const DEVICE_TABLES: SQLiteTable[] = [
  schema.entitlement,
  schema.pendingFiles,
  schema.formDrafts,
  schema.formDraftFiles,
  schema.incomingSheets,
  schema.lastBackups,
  schema.stagesInHand,
  schema.issuedNumbers,
  schema.projectCopies,
  schema.ownDevices,
  schema.exchangedFiles,
];

export const PROJECT_TABLES = ALL_TABLES.filter(
  (table) => !DEVICE_TABLES.includes(table) && ofProjects(table, []),
);

/** What projects point to, and a restore merges with the device's own. */
export const SHARED_TABLES: SQLiteTable[] = [
  schema.inspectors,
  schema.statusLabels,
  schema.dispositions,
];

/** Only in a backup of everything. */
export const SETTINGS_TABLES = ALL_TABLES.filter(
  (table) => ![...DEVICE_TABLES, ...PROJECT_TABLES, ...SHARED_TABLES].includes(table),
);

export const BACKED_UP_TABLES = [...SHARED_TABLES, ...PROJECT_TABLES, ...SETTINGS_TABLES];

/** Left out of backups and recomputed on restore, so that they are no part of the format. */
const DERIVED_COLUMNS: SQLiteColumn[] = [
  schema.welds.codeKey,
  schema.welds.sortKey,
  schema.welds.searchKey,
  schema.welds.welderKeys,
  schema.welds.awaited,
  schema.welds.isMadeHere,
];

export const columnsOf = (table: SQLiteTable): SQLiteColumn[] =>
  getTableConfig(table).columns.filter((column) => !DERIVED_COLUMNS.includes(column));

export const rowsOf = <Table extends SQLiteTable>(
  records: BackupRecords,
  table: Table,
): (Table['$inferSelect'] & BackupRow)[] => records[getTableName(table)] ?? [];

/** As `ofProjects`, among a backup's rows. */
export function rowsOfProjects(
  records: BackupRecords,
  table: SQLiteTable,
  projectIds: readonly Id[],
): BackupRow[] {
  const owner = referencesOf(table).find(({ isOwner }) => isOwner);
  const owners = new Set<unknown>(
    owner
      ? rowsOfProjects(records, owner.target.table, projectIds).map((row) => row[owner.target.name])
      : projectIds,
  );
  return rowsOf(records, table).filter((row) => owners.has(row[owner?.column.name ?? 'id']));
}
