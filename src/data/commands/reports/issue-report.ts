import { and, eq, isNotNull } from 'drizzle-orm';

import type { Id } from '@/domain/records';
import { filterValuesOf, mergeFilterValues } from '@/domain/reports/amendment-scope';
import { weldAsReported } from '@/domain/reports/report';
import { Refusal } from '@/lib/failures';
import { inBatches, noProgress } from '@/lib/progress';

import { takeNumber } from './issued-numbers';
import { describeRecords } from '../../queries/reports/printed-records';
import { whyWithdrawn } from '../../queries/reports/reports';
import { getStatusRules } from '../../queries/statuses/status-rules';
import { printedRecords, reports } from '../../schema';
import { insertRows } from '../../sql/bulk';
import { isOneOf } from '../../sql/conditions';
import { existing } from '../../sql/existing';
import type { Db, Store } from '../../store';
import { countChange } from '../touch-project';

type ReportRow = typeof reports.$inferSelect;

/** Keeps what the report says of each record, for `recordAmendments` to compare. */
async function keepPrinted(db: Db, report: ReportRow): Promise<void> {
  const { projectId, number, printedIds } = report;
  const choices = existing(report.choices, 'draft');
  const rules = await getStatusRules(db, projectId);
  await inBatches(Object.keys(printedIds), noProgress, async (some) => {
    const described = await describeRecords(db, some);
    const ids = some.flatMap((weldId) => [weldId, ...(printedIds[weldId] ?? [])]);
    const before = await db
      .delete(printedRecords)
      .where(isOneOf(printedRecords.id, ids))
      .returning({
        id: printedRecords.id,
        numbers: printedRecords.reportNumbers,
        values: printedRecords.filterValues,
      });
    const earlier = new Map(before.map((row) => [row.id, row]));
    const rows = ids.map((id) => {
      const { weldId, weld, record } = existing(described.get(id), 'record');
      const { numbers = [], values } = earlier.get(id) ?? {};
      const own = id === weldId ? filterValuesOf(weldAsReported(weld, choices, rules)) : {};
      const filterValues = mergeFilterValues(values, own);
      return { id, projectId, weldId, record, filterValues, reportNumbers: [...numbers, number] };
    });
    await insertRows(db, printedRecords, rows);
  });
}

/**
 * To be called before the file leaves the app, since no share sheet says whether it was sent.
 * A report that is already issued stays as it is.
 */
export function issueReport(store: Store, id: Id): Promise<void> {
  return store.write(async (db) => {
    const report = existing(
      await db.select().from(reports).where(eq(reports.id, id)).get(),
      'report',
    );
    if (report.issuedAt) return;
    const reason = await whyWithdrawn(db, report.projectId, report);
    if (reason) throw new Refusal(reason);
    await takeNumber(db, report.projectId, report.number);
    await keepPrinted(db, report);
    await countChange(db, report.projectId);
    await db
      .update(reports)
      .set({ issuedAt: store.now(), basis: null, choices: null, printedIds: {} })
      .where(eq(reports.id, id));
  });
}

/** Frees the space. The report's line stays, and so do amendments to what it printed. */
export function removeReportFile(store: Store, id: Id): Promise<void> {
  return store.write(
    async (db) => {
      await db
        .update(reports)
        .set({ pdfPath: null })
        .where(and(eq(reports.id, id), isNotNull(reports.issuedAt)));
    },
    { usesReserve: true },
  );
}
