import { not, sql, and, between, eq, lt, max, type SQL } from 'drizzle-orm';

import { dayAsInput, type DayInput } from '@/domain/days/day-input';
import { carriedOver, type CarriedOver, type DayRecord } from '@/domain/days/day-record';
import type { Id } from '@/domain/records';
import type { CalendarDate } from '@/lib/dates';
import { groupBy } from '@/lib/group-by';

import { dayChecks, dayPhotos, days, formDrafts, printedRecords, projects } from '../../schema';
import { isOneOf } from '../../sql/conditions';
import type { Db } from '../../store';
import { getInspector, getProjectInspector } from '../projects/inspectors';

/** A day's record is one inspector's account. Unless a query says otherwise, it is that of this device's. */
const isOwn = (projectId: Id): SQL =>
  sql`(${days.inspectorId} IS (SELECT ${projects.inspectorId} FROM ${projects} WHERE ${projects.id} = ${projectId}))`;

const ownDays = (projectId: Id): SQL | undefined =>
  and(eq(days.projectId, projectId), isOwn(projectId));

/** Oldest first. */
async function listDaysWhere(db: Db, condition: SQL | undefined): Promise<DayRecord[]> {
  const rows = await db.select().from(days).where(condition).orderBy(days.day, days.id);
  if (rows.length === 0) return [];
  const ids = rows.map(({ id }) => id);
  const [checks, photos] = await Promise.all([
    db.select().from(dayChecks).where(isOneOf(dayChecks.dayId, ids)).orderBy(dayChecks.sortOrder),
    db.select().from(dayPhotos).where(isOneOf(dayPhotos.dayId, ids)).orderBy(dayPhotos.sortOrder),
  ]);
  const checksOf = groupBy(checks, ({ dayId }) => dayId);
  const photosOf = groupBy(photos, ({ dayId }) => dayId);
  return rows.map((row) => ({
    ...row,
    checks: (checksOf.get(row.id) ?? []).map(({ dayId, sortOrder, ...check }) => check),
    photos: (photosOf.get(row.id) ?? []).map(({ dayId, sortOrder, ...photo }) => photo),
  }));
}

export const listDaysById = (db: Db, ids: readonly Id[]): Promise<DayRecord[]> =>
  listDaysWhere(db, isOneOf(days.id, ids));

/** The days of that range that have a record. */
export const listDays = (
  db: Db,
  projectId: Id,
  from: CalendarDate,
  to: CalendarDate = from,
): Promise<DayRecord[]> => listDaysWhere(db, and(ownDays(projectId), between(days.day, from, to)));

export async function listOthersDayIds(db: Db, projectId: Id): Promise<Id[]> {
  const rows = await db
    .select({ id: days.id })
    .from(days)
    .where(and(eq(days.projectId, projectId), not(isOwn(projectId))));
  return rows.map(({ id }) => id);
}

export interface OthersDay extends DayRecord {
  inspectorName: string;
}

/** What others wrote of that day. Until the user says who is inspecting here, that is everyone. */
export async function listOthersDays(
  db: Db,
  projectId: Id,
  day: CalendarDate,
): Promise<OthersDay[]> {
  const [own, all] = await Promise.all([
    getProjectInspector(db, projectId),
    listDaysWhere(db, and(eq(days.projectId, projectId), eq(days.day, day))),
  ]);
  const others = all.filter(({ inspectorId }) => own?.isUnconfirmed || inspectorId !== own?.id);
  return Promise.all(
    others.map(async (record) => ({
      ...record,
      inspectorName:
        (await getInspector(db, record.inspectorId ?? ''))?.name ?? 'another inspector',
    })),
  );
}

/** From the latest earlier day that has a record. */
export async function getCarriedOver(
  db: Db,
  projectId: Id,
  day: CalendarDate,
): Promise<CarriedOver> {
  const [latest] = await db
    .select({ day: max(days.day) })
    .from(days)
    .where(and(ownDays(projectId), lt(days.day, day)));
  const [earlier] = latest?.day ? await listDays(db, projectId, latest.day) : [];
  return carriedOver(earlier);
}

/** The issued reports that printed the day's record. */
export async function listReportsOfDay(
  db: Db,
  projectId: Id,
  day: CalendarDate,
): Promise<string[]> {
  const [printed] = await db
    .select({ numbers: printedRecords.reportNumbers })
    .from(days)
    .innerJoin(printedRecords, eq(printedRecords.id, days.id))
    .where(and(ownDays(projectId), eq(days.day, day)));
  return printed?.numbers ?? [];
}

export const DAY_DRAFT_PREFIX = 'day ';

/** It names the inspector, so that what one left unfinished never becomes another's account. */
export const dayDraftKey = async (db: Db, projectId: Id, day: CalendarDate): Promise<string> =>
  `${DAY_DRAFT_PREFIX}${day} ${(await getProjectInspector(db, projectId))?.id} ${projectId}`;

export interface StoredDayForm {
  /** Null for a day on which nothing has been entered. */
  entered: DayInput | null;
  carried: CarriedOver;
  reportNumbers: string[];
}

/** What the form of a day opens with. */
export async function getDayForm(db: Db, projectId: Id, day: CalendarDate): Promise<StoredDayForm> {
  const draftKey = await dayDraftKey(db, projectId, day);
  const [[record], [unfinished], carried, reportNumbers] = await Promise.all([
    listDays(db, projectId, day),
    db.select().from(formDrafts).where(eq(formDrafts.key, draftKey)),
    getCarriedOver(db, projectId, day),
    listReportsOfDay(db, projectId, day),
  ]);
  const typed = unfinished?.draft.values as DayInput | undefined;
  return { entered: typed ?? (record ? dayAsInput(record) : null), carried, reportNumbers };
}
