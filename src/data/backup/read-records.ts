import { and, eq, getTableName, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { BackupRecords, BackupRow } from '@/domain/backup/backup';
import type { Id, Project } from '@/domain/records';
import { inBatches, noProgress, splitProgress, type Progress } from '@/lib/progress';

import {
  deletedRecords,
  dispositions,
  inspectors,
  projects,
  reports,
  statusLabels,
} from '../schema';
import { columnsOf, ofProjects, PROJECT_TABLES, SETTINGS_TABLES } from '../schema/backup-tables';
import { isOneOf } from '../sql/conditions';
import { packedRows } from '../sql/packed-rows';
import type { Db } from '../store';

/** The given project or, for null, every project but the sample. */
export const listProjectsToBackUp = async (db: Db, projectId: Id | null): Promise<Project[]> =>
  db
    .select()
    .from(projects)
    .where(projectId ? eq(projects.id, projectId) : eq(projects.isSample, false));

/** Streams the projects' rows table by table, in small batches; for null, the settings too. */
export async function readBackupRows(
  db: Db,
  projectId: Id | null,
  progress: Progress,
  take: (table: string, rows: BackupRow[]) => Promise<void>,
): Promise<void> {
  const inspectorIds = new Set<Id>();
  async function read(table: SQLiteTable, condition?: SQL, step = noProgress): Promise<void> {
    const name = getTableName(table);
    const { cellsSql, rowOf } = packedRows(columnsOf(table), name);
    const rowids = await db.values<[number]>(
      sql`SELECT rowid FROM ${table} WHERE ${condition ?? sql`1`} ORDER BY rowid`,
    );
    async function takeIn(cells: unknown[][]): Promise<void> {
      const rows = cells.map(rowOf);
      for (const row of rows) {
        const record = table === deletedRecords ? (row.row as BackupRow) : row;
        // A notice names an inspector only in its closing.
        const { inspectorId } = (record.closing as BackupRow | null) ?? record;
        if (inspectorId) inspectorIds.add(inspectorId as Id);
      }
      await take(name, rows);
    }
    // SQLite has a thread of its own, so it reads each batch while the one before is taken in.
    let held: unknown[][] = [];
    await inBatches(rowids, step, async (some) => {
      const reading = db
        .values(
          sql`SELECT ${sql.raw(cellsSql)} FROM ${table}
              WHERE rowid IN (SELECT value FROM json_each(${JSON.stringify(some.flat())})) ORDER BY rowid`,
        )
        .execute();
      [held] = await Promise.all([reading, held.length > 0 && takeIn(held)]);
    });
    await takeIn(held);
  }

  const projectIds = (await listProjectsToBackUp(db, projectId)).map(({ id }) => id);
  for (const [table, step] of splitProgress(progress, PROJECT_TABLES, () => 1)) {
    // Only issued reports, since a draft can be made again.
    await read(
      table,
      and(
        ofProjects(table, projectIds) ?? undefined,
        table === reports ? isNotNull(reports.issuedAt) : undefined,
      ),
      step,
    );
  }
  await read(
    inspectors,
    or(
      isOneOf(inspectors.id, [...inspectorIds]),
      projectId ? undefined : eq(inspectors.isSample, false),
    ),
  );
  for (const table of [statusLabels, dispositions, ...(projectId ? [] : SETTINGS_TABLES)])
    await read(table);
}

/** As `readBackupRows`, but collected in memory. */
export async function readBackupRecords(
  db: Db,
  projectId: Id | null,
  progress: Progress = noProgress,
): Promise<BackupRecords> {
  const records: BackupRecords = {};
  await readBackupRows(db, projectId, progress, async (table, rows) => {
    (records[table] ??= []).push(...rows);
  });
  return records;
}
