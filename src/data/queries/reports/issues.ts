// The papers that belong to a record. The record holds no number of its own: it has one, and counts
// as issued, from its paper's first issue on.
import { and, eq, isNotNull, sql } from 'drizzle-orm';

import type { Id } from '@/domain/records';
import type { PaperNumber } from '@/domain/reports/report-series';
import type { Instant } from '@/lib/dates';

import { reports } from '../../schema';
import type { Db } from '../../store';

export interface Issue extends PaperNumber {
  /** The issued report. */
  id: Id;
  recordId: Id | null;
  issuedAt: Instant;
}

/** The first issue first. */
export async function listIssues(db: Db, ofRecordId: Id): Promise<Issue[]> {
  const { id, recordId, series, number, issue } = reports;
  return db
    .select({ id, recordId, series, number, issue, issuedAt: sql<Instant>`${reports.issuedAt}` })
    .from(reports)
    .where(and(eq(recordId, ofRecordId), isNotNull(reports.issuedAt)))
    .orderBy(number, issue, id);
}
