import { and, eq, not } from 'drizzle-orm';

import type { ValidDay } from '@/domain/days/day-input';
import type { Id } from '@/domain/records';
import type { CalendarDate } from '@/lib/dates';

import { listDays } from '../../queries/days/days';
import { requireInspector } from '../../queries/projects/inspectors';
import { dayChecks, dayPhotos, days } from '../../schema';
import { insertRows, updateRows } from '../../sql/bulk';
import { isOneOf } from '../../sql/conditions';
import type { Db, Store } from '../../store';

/** Which day of which project. */
export interface ProjectDay {
  projectId: Id;
  day: CalendarDate;
}

/** Makes `rows` the day's rows in that table. Those that it had keep their IDs. */
async function setRows<Table extends typeof dayChecks | typeof dayPhotos>(
  db: Db,
  table: Table,
  dayId: Id,
  had: readonly { id: Id }[],
  rows: readonly (Table['$inferInsert'] & { id: Id })[],
): Promise<void> {
  const ids = rows.map(({ id }) => id);
  if (had.some(({ id }) => !ids.includes(id)))
    await db.delete(table).where(and(eq(table.dayId, dayId), not(isOneOf(table.id, ids))));
  const isOld = (row: { id: Id }): boolean => had.some(({ id }) => id === row.id);
  await updateRows<typeof dayChecks | typeof dayPhotos>(db, table, rows.filter(isOld));
  await insertRows<typeof dayChecks | typeof dayPhotos>(
    db,
    table,
    rows.filter((row) => !isOld(row)),
  );
}

/** Creates or replaces the inspector's record of the day, inside the caller's transaction. */
export async function writeDay(
  store: Pick<Store, 'newId'>,
  db: Db,
  { projectId, day }: ProjectDay,
  { checks, photos, ...texts }: ValidDay,
): Promise<void> {
  const { id: inspectorId } = await requireInspector(db, projectId);
  const [before] = await listDays(db, projectId, day);
  const dayId = before?.id ?? store.newId();
  if (before) await db.update(days).set(texts).where(eq(days.id, dayId));
  else await db.insert(days).values({ ...texts, id: dayId, projectId, day, inspectorId });

  const checkRows = checks.map((check, sortOrder) => ({ ...check, dayId, sortOrder }));
  await setRows(db, dayChecks, dayId, before?.checks ?? [], checkRows);
  const photoRows = photos.map((photo, sortOrder) => {
    const id = before?.photos.find(({ path }) => path === photo.path)?.id ?? store.newId();
    return { ...photo, id, dayId, sortOrder };
  });
  await setRows(db, dayPhotos, dayId, before?.photos ?? [], photoRows);
}
