import { and, eq, isNotNull } from 'drizzle-orm';

import type { Id } from '@/domain/records';
import { filterValuesAsPrinted, mergeFilterValues } from '@/domain/reports/amendment-scope';
import { weldAsReported } from '@/domain/reports/report';
import { Refusal } from '@/lib/failures';
import { inBatches, noProgress } from '@/lib/progress';

import { keepPrintedReasons } from './amendment-reasons';
import { takeNumber } from './issued-numbers';
import {
  describeRecords,
  describeSubjects,
  type Described,
} from '../../queries/reports/printed-records';
import { whyWithdrawn } from '../../queries/reports/reports';
import { getStatusRules } from '../../queries/statuses/status-rules';
import { printedRecords, reports } from '../../schema';
import { insertRows } from '../../sql/bulk';
import { isOneOf } from '../../sql/conditions';
import { existing } from '../../sql/existing';
import type { Db, Store } from '../../store';
import { countChange } from '../touch-project';

type ReportRow = typeof reports.$inferSelect;

async function keepRecords(
  db: Db,
  { projectId, number }: ReportRow,
  records: readonly (readonly [Id, Described])[],
): Promise<void> {
  const ids = records.map(([id]) => id);
  const before = await db.delete(printedRecords).where(isOneOf(printedRecords.id, ids)).returning({
    id: printedRecords.id,
    numbers: printedRecords.reportNumbers,
    values: printedRecords.filterValues,
  });
  const earlier = new Map(before.map((row) => [row.id, row]));
  const rows = records.map(([id, { subject, weldId, record, filterValues: own }]) => {
    const { numbers = [], values } = earlier.get(id) ?? {};
    const filterValues = mergeFilterValues(values, own);
    const reportNumbers = numbers.includes(number) ? numbers : [...numbers, number];
    return { id, projectId, subject, weldId, record, filterValues, reportNumbers };
  });
  await insertRows(db, printedRecords, rows);
}

/** Keeps what the report says of each record, for `recordAmendments` to compare. */
async function keepPrinted(db: Db, report: ReportRow): Promise<void> {
  const { projectId, printedIds, printedSubjects } = report;
  const choices = existing(report.choices, 'draft');
  const rules = await getStatusRules(db, projectId);
  await inBatches(Object.keys(printedIds), noProgress, async (some) => {
    const described = await describeRecords(db, some);
    const ids = some.flatMap((weldId) => [weldId, ...(printedIds[weldId] ?? [])]);
    const records = ids.map((id) => {
      const each = existing(described.get(id), 'record');
      const filterValues =
        id === each.weldId
          ? filterValuesAsPrinted(weldAsReported(each.weld, choices, rules), choices)
          : {};
      return [id, { ...each, filterValues }] as const;
    });
    await keepRecords(db, report, records);
  });
  await keepRecords(db, report, [...(await describeSubjects(db, printedSubjects))]);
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
    await takeNumber(db, report);
    await countChange(db, report.projectId);
    await db
      .update(reports)
      .set({
        issuedAt: store.now(),
        basis: null,
        choices: null,
        printedIds: {},
        printedSubjects: [],
        reasonIds: null,
      })
      .where(eq(reports.id, id));
    await keepPrintedReasons(db, report.reasonIds ?? [], report.number);
    // Last, since a record takes its name from the number that was just issued.
    await keepPrinted(db, report);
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
