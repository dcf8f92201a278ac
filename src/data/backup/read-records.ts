import { and, eq, getTableName, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { BackupRecords } from '@/domain/backup';
import type { Id } from '@/domain/records';

import { isOneOf } from '../conditions';
import { dispositions, entries, inspectors, projects, reports, statusLabels } from '../schema';
import type { Db } from '../store';
import { columnsOf, ofProjects, PROJECT_TABLES, rowsOf, SETTINGS_TABLES } from './tables';

/** One project with all that it needs; or, for null, every project but the sample, and the settings. */
export async function readBackupRecords(db: Db, projectId: Id | null): Promise<BackupRecords> {
  const records: BackupRecords = {};
  async function read(table: SQLiteTable, condition?: SQL): Promise<void> {
    const fields = Object.fromEntries(columnsOf(table).map((column) => [column.name, column]));
    records[getTableName(table)] = await db
      .select(fields)
      .from(table)
      .where(condition)
      .orderBy(sql`rowid`);
  }

  const chosen = await db
    .select({ id: projects.id })
    .from(projects)
    .where(projectId ? eq(projects.id, projectId) : eq(projects.isSample, false));
  const projectIds = chosen.map(({ id }) => id);
  for (const table of PROJECT_TABLES) {
    // A draft report can be made again; an issued one cannot.
    await read(
      table,
      and(
        ofProjects(table, projectIds) ?? undefined,
        table === reports ? isNotNull(reports.issuedAt) : undefined,
      ),
    );
  }
  const named = [...rowsOf(records, projects), ...rowsOf(records, entries)].flatMap(
    (row) => row.inspectorId ?? [],
  );
  await read(
    inspectors,
    projectId ? isOneOf(inspectors.id, [...new Set(named)]) : eq(inspectors.isSample, false),
  );
  for (const table of [statusLabels, dispositions, ...(projectId ? [] : SETTINGS_TABLES)])
    await read(table);
  return records;
}
