// Issuing a report keeps the values of each record that it printed. Triggers note such a record when
// anything changes it, cascades included, and every transaction ends by comparing it with what was
// kept. So no command has to know of amendments, and none can miss one.
import { and, eq, getTableName, inArray, isNotNull, max, sql } from 'drizzle-orm';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Id } from '@/domain/records';
import { changesBetween, type Amendment, type FilterValues } from '@/domain/reports/amendment';
import { filterValuesOf, mergeFilterValues } from '@/domain/reports/amendment-scope';
import { PRINTED_WELD_COLUMNS } from '@/domain/reports/printed-record';

import {
  describeRecords,
  describeSubjects,
  type Described,
} from './queries/reports/printed-records';
import { PRINTED_SUBJECTS } from './queries/reports/printed-subjects';
import {
  amendments,
  assignedRejects,
  dimensions,
  entries,
  handStatuses,
  photos,
  printedRecords,
  welds,
} from './schema';
import { insertRows, updateRows } from './sql/bulk';
import { isOneOf } from './sql/conditions';
import { allRows } from './sql/prepared';
import type { Db, StoreServices } from './store';

/** Temporary, and empty between transactions. */
const touched = sqliteTable('touched_records', { id: text().primaryKey() });

const firstTouched = allRows((db) => db.select().from(touched).limit(1));

export const hasTouchedRecords = async (db: Db): Promise<boolean> =>
  (await firstTouched(db)).length > 0;

/** For a merge, which compares them itself. */
export const takeTouchedIds = async (db: Db): Promise<Id[]> =>
  (await db.delete(touched).returning()).map(({ id }) => id);

export type Printed = typeof printedRecords.$inferSelect;

const WATCHED = [
  [welds, 'id', ['DELETE', `UPDATE OF ${PRINTED_WELD_COLUMNS.join(', ')}`]],
  [entries, 'id', ['DELETE', 'UPDATE']],
  [handStatuses, 'id', ['DELETE', 'UPDATE']],
  [dimensions, 'entryId', ['DELETE', 'UPDATE', 'INSERT']],
  [photos, 'entryId', ['DELETE', 'UPDATE', 'INSERT']],
  [assignedRejects, 'id', ['DELETE', 'UPDATE', 'INSERT']],
  ...Object.values(PRINTED_SUBJECTS).flatMap(({ idColumns }) =>
    idColumns.map(({ table, name }) => [table, name, ['DELETE', 'UPDATE', 'INSERT']] as const),
  ),
] as const;

export const TOUCHED_TABLE =
  'CREATE TEMP TABLE IF NOT EXISTS touched_records (id TEXT PRIMARY KEY)';

export const AMENDMENT_TRIGGERS = WATCHED.flatMap(([owner, column, events]) => {
  const table = getTableName(owner);
  return events.map(
    (event, index) =>
      `CREATE TEMP TRIGGER IF NOT EXISTS ${table}_${column}_amended_${index} AFTER ${event} ON ${table} BEGIN
         INSERT INTO touched_records SELECT id FROM printed_records
         WHERE id = ${event === 'INSERT' ? 'new' : 'old'}.${column} ON CONFLICT DO NOTHING;
       END`,
  );
});

/**
 * Records the welds' current values as printed, with no amendment. Use it for pins that only
 * followed their joints to another revision, which the drawing register reports once for all.
 */
export async function acceptAsPrinted(db: Db, weldIds: readonly Id[]): Promise<void> {
  const printed = await db
    .select({ id: printedRecords.id })
    .from(printedRecords)
    .where(isOneOf(printedRecords.id, weldIds));
  await keepAsPrinted(
    db,
    await describeRecords(
      db,
      printed.map(({ id }) => id),
    ),
  );
}

function keepAsPrinted(db: Db, current: Map<Id, Described>): Promise<void> {
  return updateRows(
    db,
    printedRecords,
    [...current].map(([id, { record }]) => ({ id, record })),
  );
}

/** The welds' present filter values, added to those that were kept. */
async function allFilterValues(
  db: Db,
  weldIds: readonly Id[],
  current: Map<Id, Described>,
): Promise<Map<Id, FilterValues>> {
  const rows = await db
    .select({ id: printedRecords.id, filterValues: printedRecords.filterValues })
    .from(printedRecords)
    .where(isOneOf(printedRecords.id, weldIds));
  for (const row of rows) {
    const weld = current.get(row.id)?.weld;
    row.filterValues = mergeFilterValues(row.filterValues, weld && filterValuesOf(weld));
  }
  return new Map(rows.map(({ id, filterValues }) => [id, filterValues]));
}

/** Has the project's printed subjects compared, after a change that the triggers could not see. */
export async function recheckSubjects(db: Db, projectId: Id): Promise<void> {
  const ids = await db
    .select({ id: printedRecords.id })
    .from(printedRecords)
    .where(and(eq(printedRecords.projectId, projectId), isNotNull(printedRecords.subject)))
    .except(db.select().from(touched));
  await insertRows(db, touched, ids);
}

/** The subjects as they are now, less the later values that no paper has printed yet. */
async function describeWatchedSubjects(
  db: Db,
  kept: readonly Printed[],
): Promise<Map<Id, Described>> {
  const current = await describeSubjects(db, kept);
  for (const { id, subject, record: before } of kept) {
    const [after, laterKeys] = [
      current.get(id)?.record,
      PRINTED_SUBJECTS[subject ?? '']?.laterKeys,
    ];
    if (!after || !laterKeys) continue;
    after.values = Object.fromEntries(
      Object.entries(after.values).filter(
        ([key]) => key in before.values || !laterKeys.includes(key),
      ),
    );
  }
  return current;
}

/** The records as they are now, and for each of `kept` its amendment, if it has changed. */
export async function compareWithPrinted(
  db: Db,
  kept: readonly Printed[],
  services: Pick<StoreServices, 'newId' | 'now'>,
): Promise<{
  current: Map<Id, Described>;
  found: (Amendment | null)[];
  valuesByWeld: Map<Id, FilterValues>;
}> {
  const weldIds = [...new Set(kept.flatMap(({ weldId }) => weldId || []))];
  const current = new Map([
    ...(await describeRecords(db, weldIds)),
    ...(await describeWatchedSubjects(db, kept)),
  ]);
  const valuesByWeld = await allFilterValues(db, weldIds, current);
  const madeAt = services.now();
  const found = kept.map(({ id, record: before, ...printed }): Amendment | null => {
    const after = current.get(id)?.record;
    const changes = changesBetween(before, after);
    if (changes.length === 0) return null;
    // Named as the weld is now, or as it last was.
    const { weldCode, drawingId, drawingName } = current.get(printed.weldId)?.record ?? before;
    const names = { weldCode, drawingId, drawingName, entryName: before.entryName };
    const filterValues = valuesByWeld.get(printed.weldId) ?? printed.filterValues;
    return {
      ...printed,
      ...names,
      filterValues,
      id: services.newId(),
      madeAt,
      recordId: id,
      isDeletion: !after,
      isRestoration: false,
      changes,
    };
  });
  return { current, found, valuesByWeld };
}

export async function addAmendments(db: Db, made: readonly Amendment[]): Promise<void> {
  if (made.length === 0) return;
  const last = await db
    .select({ sequence: max(amendments.sequence) })
    .from(amendments)
    .get();
  const first = (last?.sequence ?? 0) + 1;
  await insertRows(
    db,
    amendments,
    made.map((each, at) => ({ ...each, sequence: first + at })),
  );
}

/** Runs at the end of every transaction that touched a printed record. A save that changed no value adds no amendment. */
export async function recordAmendments(
  db: Db,
  services: Pick<StoreServices, 'newId' | 'now'>,
): Promise<void> {
  const kept = await db
    .select()
    .from(printedRecords)
    .where(inArray(printedRecords.id, db.select().from(touched)))
    .orderBy(sql`rowid`);
  await db.delete(touched);

  const { current, found, valuesByWeld } = await compareWithPrinted(db, kept, services);
  await updateRows(
    db,
    printedRecords,
    [...valuesByWeld].map(([id, filterValues]) => ({ id, filterValues })),
  );
  await addAmendments(
    db,
    found.filter((each) => each !== null),
  );

  const gone = kept.flatMap(({ id }) => (current.has(id) ? [] : id));
  await db.delete(printedRecords).where(isOneOf(printedRecords.id, gone));
  // Updates a renamed weld's entries too, so that a later deletion uses the new name.
  await keepAsPrinted(db, current);
}
