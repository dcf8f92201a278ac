// Replace takes a project back in time, but must keep what it has issued. Where the backup lacks an
// issued report, that report and the device's amendments stay, and the restore adds its own.
import { and, getTableName, isNotNull, sql } from 'drizzle-orm';

import type { BackupRecords } from '@/domain/backup/backup';
import type { Id } from '@/domain/records';
import { changesBetween, type Amendment } from '@/domain/reports/amendment';
import { filterValuesOf, mergeFilterValues } from '@/domain/reports/amendment-scope';

import { listAmendments } from '../queries/reports/amendments';
import { describeRecords, describeSubjects } from '../queries/reports/printed-records';
import { amendments, printedRecords, reports } from '../schema';
import { rowsOf } from '../schema/backup-tables';
import { insertRows } from '../sql/bulk';
import { isOneOf } from '../sql/conditions';
import type { Db, Store } from '../store';

export interface LaterReports {
  /** The projects that have issued a report which the backup lacks. */
  projectIds: Id[];
  /** Their printed records that the device has not deleted. */
  printedIds: Set<Id>;
}

const union = (a: readonly string[] = [], b: readonly string[] = []): string[] => [
  ...new Set([...a, ...b]),
];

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

/** Each printed record that was deleted and is now back gets an amendment, and is watched again. */
export async function recordRestorations(
  store: Store,
  db: Db,
  projectId: Id,
  printedIds: ReadonlySet<Id>,
): Promise<void> {
  const all = await listAmendments(db, projectId);
  const deletions = all.filter(({ isDeletion }) => isDeletion);
  const current = [
    ...(await describeRecords(db, union(deletions.flatMap(({ weldId }) => weldId || [])))),
    ...(await describeSubjects(
      db,
      deletions.map(({ subject, recordId }) => ({ subject, id: recordId ?? '' })),
    )),
  ];
  const back = current.filter(([id]) => !printedIds.has(id));
  // Version 1 knew an amended record only by its weld and its name.
  const idsByName = new Map(
    back.map(([id, each]) => [`${each.weldId} ${each.record.entryName}`, id]),
  );
  const latest = new Map(
    all.map((each) => [each.recordId ?? idsByName.get(`${each.weldId} ${each.entryName}`), each]),
  );
  const restored = back.flatMap(([id, { subject, weldId, weld, record }]) => {
    const deletion = latest.get(id);
    if (!deletion?.isDeletion) return [];
    const filterValues = mergeFilterValues(deletion.filterValues, weld && filterValuesOf(weld));
    return {
      id,
      projectId,
      subject,
      weldId,
      record,
      filterValues,
      reportNumbers: deletion.reportNumbers,
    };
  });

  const restoredIds = restored.map(({ id }) => id);
  const inBackup = await db
    .delete(printedRecords)
    .where(isOneOf(printedRecords.id, restoredIds))
    .returning({ id: printedRecords.id, numbers: printedRecords.reportNumbers });
  const numbersInBackup = new Map(inBackup.map(({ id, numbers }) => [id, numbers]));
  for (const row of restored)
    row.reportNumbers = union(numbersInBackup.get(row.id), row.reportNumbers);
  await insertRows(db, printedRecords, restored);

  const madeAt = store.now();
  await insertRows(
    db,
    amendments,
    restored.map(({ id, record, ...printed }): Amendment => ({
      ...printed,
      ...record,
      id: store.newId(),
      recordId: id,
      madeAt,
      isDeletion: false,
      isRestoration: true,
      changes: changesBetween({ ...record, values: {} }, record),
    })),
  );
}
