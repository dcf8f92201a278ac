// Replace takes a project back in time, but must keep what it has issued. Where the backup lacks an
// issued report, that report and the device's amendments stay, and the restore adds its own.
import { and, getTableName, isNotNull, sql } from 'drizzle-orm';

import type { BackupRecords } from '@/domain/backup/backup';
import type { Id } from '@/domain/records';
import { mergeFilterValues } from '@/domain/reports/amendment-scope';
import { union } from '@/lib/union';

import { listAmendments } from '../queries/reports/amendments';
import { amendments, printedRecords, reports } from '../schema';
import { rowsOf } from '../schema/backup-tables';
import { isOneOf } from '../sql/conditions';
import type { Db } from '../store';

export interface LaterReports {
  /** The projects that have issued a report which the backup lacks. */
  projectIds: Id[];
  /** Their printed records that the device has not deleted. */
  printedIds: Set<Id>;
}

/**
 * Adds reports issued since the backup to `records`, with their projects' printed records and
 * amendments.
 */
export async function addLaterReports(
  db: Db,
  records: BackupRecords,
  replacedIds: readonly Id[],
): Promise<LaterReports> {
  const known = new Set(rowsOf(records, reports).map(({ id }) => id));
  const issued = await db
    .select()
    .from(reports)
    .where(and(isOneOf(reports.projectId, replacedIds), isNotNull(reports.issuedAt)))
    .orderBy(sql`rowid`);
  const later = issued.filter(({ id }) => !known.has(id));
  const projectIds = [...new Set(later.map(({ projectId }) => projectId))];
  records[getTableName(reports)] = [...rowsOf(records, reports), ...later];

  const amended = new Map(rowsOf(records, amendments).map((row) => [row.id, row]));
  for (const projectId of projectIds)
    for (const row of await listAmendments(db, projectId)) amended.set(row.id, { ...row });
  records[getTableName(amendments)] = [...amended.values()];

  const printed = new Map(rowsOf(records, printedRecords).map((row) => [row.id, row]));
  const printedHere = await db
    .select()
    .from(printedRecords)
    .where(isOneOf(printedRecords.projectId, projectIds))
    .orderBy(sql`rowid`);
  for (const row of printedHere) {
    const theirs = printed.get(row.id);
    printed.set(row.id, {
      ...row,
      reportNumbers: union(theirs?.reportNumbers, row.reportNumbers),
      filterValues: mergeFilterValues(theirs?.filterValues, row.filterValues),
    });
  }
  records[getTableName(printedRecords)] = [...printed.values()];
  return { projectIds, printedIds: new Set(printedHere.map(({ id }) => id)) };
}
