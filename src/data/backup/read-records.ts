import { and, eq, getTableName, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { BackupRecords, BackupRow } from '@/domain/backup';
import type { Id } from '@/domain/records';
import { during, inBatches, noPause } from '@/domain/slices';

import { isOneOf } from '../conditions';
import { rowMaker } from '../prepared';
import { dispositions, entries, inspectors, projects, reports, statusLabels } from '../schema';
import type { Db } from '../store';
import { columnsOf, ofProjects, PROJECT_TABLES, rowsOf, SETTINGS_TABLES } from './tables';

/** One project with all that it needs; or, for null, every project but the sample, and the settings. */
export async function readBackupRecords(
  db: Db,
  projectId: Id | null,
  pause = noPause,
): Promise<BackupRecords> {
  const records: BackupRecords = {};
  async function read(table: SQLiteTable, condition?: SQL, step = noPause): Promise<void> {
    const [columns, rows]: [SQLiteColumn[], BackupRow[]] = [columnsOf(table), []];
    const rowids = await db.values<[number]>(
      sql`SELECT rowid FROM ${table} WHERE ${condition ?? sql`1`} ORDER BY rowid`,
    );
    await inBatches(rowids, step, async (some) => {
      const cells = await db.values(
        sql`SELECT ${sql.join(columns, sql`, `)} FROM ${table}
            WHERE rowid IN (SELECT value FROM json_each(${JSON.stringify(some.flat())})) ORDER BY rowid`,
      );
      rows.push(...cells.map(rowMaker(columns)));
    });
    records[getTableName(table)] = rows;
  }

  const chosen = await db
    .select({ id: projects.id })
    .from(projects)
    .where(projectId ? eq(projects.id, projectId) : eq(projects.isSample, false));
  const projectIds = chosen.map(({ id }) => id);
  for (const [at, table] of PROJECT_TABLES.entries()) {
    // A draft report can be made again; an issued one cannot.
    await read(
      table,
      and(
        ofProjects(table, projectIds) ?? undefined,
        table === reports ? isNotNull(reports.issuedAt) : undefined,
      ),
      during(pause, at / PROJECT_TABLES.length, (at + 1) / PROJECT_TABLES.length),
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
