// Version 1 kept only the words that a report printed: no stored values, and no filter values.
import { and, eq, like } from 'drizzle-orm';

import type { Id, StatusLabel } from '@/domain/records';
import type { Amendment, FilterValues, PrintedRecord } from '@/domain/reports/amendment';
import { filterValuesOf, mergeFilterValues } from '@/domain/reports/amendment-scope';
import { openStatusIds } from '@/domain/statuses/fixed-statuses';
import type { CalendarDate } from '@/lib/dates';
import { inBatches, noProgress } from '@/lib/progress';

import { listStatusLabels } from '../queries/labels/labels';
import { listAmendments } from '../queries/reports/amendments';
import { describeRecords } from '../queries/reports/printed-records';
import { amendments, printedRecords, reports } from '../schema';
import { updateRows } from '../sql/bulk';
import type { Db } from '../store';

// The wording of version 1, whatever today's is.
const MONTHS = 'JanFebMarAprMayJunJulAugSepOctNovDec';
const DATE = /(\d\d?) ([A-Z][a-z]{2}) (\d{4})/;
const REPAIR_WELDER = / · welder ((?:(?! · ).)+)/;
const PASS = / \([^)]*\)/g;

function dayIn(text: string): CalendarDate[] {
  const [, day, month = '', year] = DATE.exec(text) ?? [];
  const number = String(MONTHS.indexOf(month) / 3 + 1);
  return day ? [`${year}-${number.padStart(2, '0')}-${day.padStart(2, '0')}`] : [];
}

/** All that is left of a deleted weld, or of an earlier value, is what its amendment quotes. */
function quotedValues(amendment: Amendment, statuses: readonly StatusLabel[]): FilterValues {
  const quoted = (...fields: string[]): string[] =>
    amendment.changes
      .flatMap(({ field, was, now }) => (fields.includes(field) ? [was, now] : []))
      .filter(Boolean);
  return {
    statusId: statuses.flatMap(({ id, name }) => (quoted('Status').includes(name) ? id : [])),
    drawingId: [amendment.drawingId ?? ''],
    welder: [
      ...quoted('Welder ID').flatMap((text) => text.replace(PASS, '').split(', ')),
      ...quoted('Repair').flatMap((text) => REPAIR_WELDER.exec(text)?.[1] ?? []),
    ],
    day: [amendment.entryName ?? '', ...quoted('Date and time', 'Cut out')].flatMap(dayIn),
  };
}

/** Version 1 updated the printed text at every change, so the current values are those behind it. */
function addIdentities(kept: PrintedRecord, current: PrintedRecord): void {
  kept.sequence ??= current.sequence;
  for (const [key, value] of Object.entries(kept.values))
    value.identity ??= current.values[key]?.identity;
}

const isOld = ({ filterValues }: Pick<Amendment, 'filterValues'>): boolean =>
  filterValues.drawingId === undefined;

/** It adds no amendment, and changes the wording of none. */
export async function upgradePrintedRecords(db: Db, projectId: Id): Promise<void> {
  const printed = await db
    .select()
    .from(printedRecords)
    .where(eq(printedRecords.projectId, projectId));
  const amended = (await listAmendments(db, projectId)).filter(isOld);
  const statuses = await listStatusLabels(db);
  const ofOpenItems = await db
    .select({ number: reports.number })
    .from(reports)
    .where(and(eq(reports.projectId, projectId), like(reports.title, 'Open items%')));

  const byWeld = new Map<Id, FilterValues>();
  const add = (weldId: Id, values: FilterValues): void =>
    void byWeld.set(weldId, mergeFilterValues(byWeld.get(weldId), values));
  for (const { weldId, reportNumbers, filterValues } of [...printed, ...amended]) {
    add(weldId, filterValues);
    if (ofOpenItems.some(({ number }) => reportNumbers.includes(number)))
      add(weldId, { statusId: openStatusIds(statuses) });
  }
  for (const amendment of amended) add(amendment.weldId, quotedValues(amendment, statuses));

  const kept = new Map(printed.map(({ id, record }) => [id, record]));
  await inBatches([...byWeld.keys()], noProgress, async (weldIds) => {
    for (const [id, { weld, record }] of await describeRecords(db, weldIds)) {
      if (id === weld.id) add(id, filterValuesOf(weld));
      const own = kept.get(id);
      if (own) addIdentities(own, record);
    }
  });

  await inBatches(printed, noProgress, (some) =>
    updateRows(
      db,
      printedRecords,
      some.map((row) => (isOld(row) ? { ...row, filterValues: byWeld.get(row.id) } : row)),
    ),
  );
  await updateRows(
    db,
    amendments,
    amended.map(({ id, weldId }) => ({ id, filterValues: byWeld.get(weldId) })),
  );
}
