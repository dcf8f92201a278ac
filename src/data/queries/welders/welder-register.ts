import { and, count, eq, isNotNull, sql } from 'drizzle-orm';

import type { Id } from '@/domain/records';
import { registerOf, type StampUse, type WelderRegister } from '@/domain/welders/register';
import type { CalendarDate } from '@/lib/dates';

import { listWelderProfiles } from './welder-profiles';
import { entries, projects, welds } from '../../schema';
import type { Db } from '../../store';

/** One row for each stamp and process, however many welds there are. */
async function listWelding(db: Db, projectId: Id, today: CalendarDate): Promise<StampUse[]> {
  const typed = sql<string>`welder.value ->> 'id'`;
  const hasOtherWelders = sql`(json_array_length(${welds.welders}) > 1 AND EXISTS (
    SELECT 1 FROM json_each(${welds.welders}) AS other
    WHERE upper(other.value ->> 'id') <> upper(${typed})))`.mapWith(Boolean);
  const rows = await db
    .select({
      ...{ typed, hasOtherWelders, process: welds.process },
      on: sql<CalendarDate | ''>`max(iif(${welds.weldDate} <= ${today}, ${welds.weldDate}, ''))`,
      // SQLite takes these from the row that has the maximum.
      weldId: welds.id,
      code: welds.code,
    })
    .from(welds)
    .crossJoin(sql`json_each(${welds.welders}) AS welder`)
    .where(eq(welds.projectId, projectId))
    .groupBy(typed, welds.process, hasOtherWelders);
  return rows.map(({ typed: stamp, ...work }) => ({ typed: stamp, work: work.on ? work : null }));
}

async function listRepairing(db: Db, projectId: Id, today: CalendarDate): Promise<StampUse[]> {
  const rows = await db
    .select({ repair: entries.repair, weldId: welds.id, code: welds.code })
    .from(welds)
    .innerJoin(entries, eq(entries.weldId, welds.id))
    .where(and(eq(welds.projectId, projectId), isNotNull(entries.repair)));
  return rows.flatMap(({ repair, ...weld }) => {
    const { welder: typed, date: on } = repair ?? {};
    const work = on && on <= today ? { ...weld, on, process: null, hasOtherWelders: false } : null;
    return typed ? { typed, work } : [];
  });
}

async function countWelds(db: Db, projectId: Id): Promise<Map<string, number>> {
  const key = sql<string>`welder.value`;
  const rows = await db
    .select({ key, weldCount: count() })
    .from(welds)
    .crossJoin(sql`json_each(${welds.welderKeys}) AS welder`)
    .where(eq(welds.projectId, projectId))
    .groupBy(key);
  return new Map(rows.map((row) => [row.key, row.weldCount]));
}

export async function getWelderInterval(db: Db, projectId: Id): Promise<number | null> {
  const [project] = await db
    .select({ months: projects.continuityMonths })
    .from(projects)
    .where(eq(projects.id, projectId));
  return project?.months ?? null;
}

/** A date after `today` is left out, so that a mistyped year cannot hide a gap. */
export async function getWelderRegister(
  db: Db,
  projectId: Id,
  today: CalendarDate,
): Promise<WelderRegister> {
  const [welding, repairing, profiles, weldCounts, intervalMonths] = await Promise.all([
    listWelding(db, projectId, today),
    listRepairing(db, projectId, today),
    listWelderProfiles(db, projectId),
    countWelds(db, projectId),
    getWelderInterval(db, projectId),
  ]);
  return { intervalMonths, welders: registerOf([...welding, ...repairing], profiles, weldCounts) };
}
