import type { Id } from '@/domain/records';
import { changesBetween, type Amendment } from '@/domain/reports/amendment';
import { filterValuesOf, mergeFilterValues } from '@/domain/reports/amendment-scope';
import { groupBy } from '@/lib/group-by';
import { union } from '@/lib/union';

import { addAmendments } from './amendments';
import { listAmendments } from './queries/reports/amendments';
import { describeRecords, describeSubjects } from './queries/reports/printed-records';
import { printedRecords } from './schema';
import { insertRows } from './sql/bulk';
import { isOneOf } from './sql/conditions';
import type { Db, Store } from './store';

/** The same on every device that restores the record, so a merge lists it once. */
const restorationIdOf = (deletion: Amendment): Id => `${deletion.id}-back`;

/**
 * Of one record's amendments in order, the deletions that are still the last word for some report.
 * There are several where devices that knew of different reports each deleted it.
 */
const standingDeletions = (own: readonly Amendment[]): Amendment[] =>
  own.filter((each, at) => {
    const told = own.slice(at).flatMap((later) => (later.isRestoration ? later.reportNumbers : []));
    return (
      each.isDeletion &&
      each.reportNumbers.some((number) => !told.includes(number)) &&
      own.every(({ id }) => id !== restorationIdOf(each))
    );
  });

/** Each printed record that was deleted and is now back gets an amendment, and is watched again. */
export async function recordRestorations(
  store: Store,
  db: Db,
  projectId: Id,
  printedIds: ReadonlySet<Id>,
): Promise<void> {
  const all = (await listAmendments(db, projectId)).filter(
    (each) => each.isDeletion || each.isRestoration,
  );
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
  const byRecord = groupBy(
    all,
    (each) => each.recordId ?? idsByName.get(`${each.weldId} ${each.entryName}`),
  );
  const restored = back.flatMap(([id, { subject, weldId, weld, record }]) => {
    const standing = standingDeletions(byRecord.get(id) ?? []);
    const latest = standing.at(-1);
    if (!latest) return [];
    const filterValues = mergeFilterValues(
      ...standing.map((each) => each.filterValues),
      weld && filterValuesOf(weld),
    );
    return {
      amendmentId: restorationIdOf(latest),
      id,
      projectId,
      subject,
      weldId,
      record,
      filterValues,
      reportNumbers: union(standing.flatMap((each) => each.reportNumbers)),
    };
  });

  const restoredIds = restored.map(({ id }) => id);
  const inBackup = await db
    .delete(printedRecords)
    .where(isOneOf(printedRecords.id, restoredIds))
    .returning();
  const earlier = new Map(inBackup.map((row) => [row.id, row]));
  for (const row of restored) {
    row.reportNumbers = union(earlier.get(row.id)?.reportNumbers, row.reportNumbers);
    row.filterValues = mergeFilterValues(earlier.get(row.id)?.filterValues, row.filterValues);
  }
  await insertRows(db, printedRecords, restored);

  const madeAt = store.now();
  await addAmendments(
    db,
    restored.map(({ id, amendmentId, record, ...printed }): Amendment => ({
      ...printed,
      ...record,
      id: amendmentId,
      recordId: id,
      madeAt,
      isDeletion: false,
      isRestoration: true,
      changes: changesBetween({ ...record, values: {} }, record),
    })),
  );
}
