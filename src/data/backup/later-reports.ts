// A report that went out stays out. Replace takes a project back in time, but not what it has issued.
import { and, getTableName, isNotNull, sql } from 'drizzle-orm';

import type { BackupRecords } from '@/domain/backup';
import type { Id } from '@/domain/records';

import { isOneOf } from '../conditions';
import { amendments, printedRecords, reports } from '../schema';
import type { Db } from '../store';
import { rowsOf } from './tables';

/**
 * Adds the reports that those projects have issued and the backup lacks, with what they printed and
 * the amendments to it. Gives the projects that had any.
 */
export async function withLaterReports(
  db: Db,
  records: BackupRecords,
  projectIds: readonly Id[],
): Promise<{ records: BackupRecords; ahead: Set<Id> }> {
  const known = new Set(rowsOf(records, reports).map(({ id }) => id));
  const issued = await db
    .select()
    .from(reports)
    .where(and(isOneOf(reports.projectId, projectIds), isNotNull(reports.issuedAt)))
    .orderBy(sql`rowid`);
  const later = issued.filter(({ id }) => !known.has(id));
  const ahead = new Set(later.map(({ projectId }) => projectId));
  const numbers = new Set(later.map(({ projectId, number }) => `${projectId} ${number}`));

  const merged: BackupRecords = {
    ...records,
    [getTableName(reports)]: [...rowsOf(records, reports), ...later],
  };
  for (const table of [printedRecords, amendments]) {
    const own = await db
      .select()
      .from(table)
      .where(isOneOf(table.projectId, [...ahead]))
      .orderBy(sql`rowid`);
    const ofLater = own.filter(({ projectId, reportNumbers }) =>
      reportNumbers.some((number) => numbers.has(`${projectId} ${number}`)),
    );
    const byId = new Map([...rowsOf(records, table), ...ofLater].map((row) => [row.id, row]));
    merged[getTableName(table)] = [...byId.values()];
  }
  return { records: merged, ahead };
}
