// The papers that belong to a record. The record holds no number of its own: it has one, and counts
// as issued, from its paper's first issue on.
import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';

import type { Id } from '@/domain/records';
import type { PaperNumber, Series } from '@/domain/reports/report-series';
import type { Instant } from '@/lib/dates';
import { groupBy } from '@/lib/group-by';

import { reports } from '../../schema';
import type { Db } from '../../store';

export interface Issue extends PaperNumber {
  /** The issued report. */
  id: Id;
  recordId: Id | null;
  issuedAt: Instant;
}

async function selectIssues(db: Db, condition: SQL | undefined): Promise<Issue[]> {
  const { id, recordId, series, number, issue } = reports;
  return db
    .select({ id, recordId, series, number, issue, issuedAt: sql<Instant>`${reports.issuedAt}` })
    .from(reports)
    .where(and(condition, isNotNull(reports.issuedAt)))
    .orderBy(number, issue, id);
}

/** The first issue first. */
export const listIssues = (db: Db, recordId: Id): Promise<Issue[]> =>
  selectIssues(db, eq(reports.recordId, recordId));

/** As `listIssues`, for every record of a series, by its ID. */
export async function getIssuesByRecord(
  db: Db,
  projectId: Id,
  series: Series,
): Promise<Map<Id | null, Issue[]>> {
  const ofSeries = and(eq(reports.projectId, projectId), eq(reports.series, series));
  return groupBy(await selectIssues(db, ofSeries), ({ recordId }) => recordId);
}
