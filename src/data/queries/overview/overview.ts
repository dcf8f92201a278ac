import { and, count, eq, isNull, sql } from 'drizzle-orm';

import type { Notice } from '@/domain/notices/notice';
import type { Id } from '@/domain/records';
import { talliesBy, tallyOf, type Tally } from '@/domain/statuses/tally';
import type { WeldFilter } from '@/domain/welds/weld-filter';
import { weldIdSortKey } from '@/domain/welds/weld-ids';
import type { CalendarDate } from '@/lib/dates';

import { welds } from '../../schema';
import type { Db } from '../../store';
import { listUnclosedNotices } from '../notices/notices';
import { countAwaiting, weldCondition, type AwaitedStage } from '../welds/filtered-welds';
import { IS_TO_PLACE } from '../welds/welds';

const COUNTED = { statusId: welds.statusId, count: count() };

export interface WorkLeft {
  tally: Tally;
  awaiting: AwaitedStage[];
  overdue: number;
  dueToday: number;
  dueLater: number;
  unplaced: number;
  /** On no drawing, and waiting for none that a log named. */
  unassigned: number;
  /** The open ones, then the drafts. */
  notices: Notice[];
}

export async function getWorkLeft(db: Db, projectId: Id, on: CalendarDate): Promise<WorkLeft> {
  const countOf = (filter: Omit<WeldFilter, 'search' | 'values'>): Promise<number> =>
    db.$count(welds, weldCondition(projectId, filter));
  const [notices, counted, awaiting, overdue, dueToday, dueLater, unplaced, unassigned] =
    await Promise.all([
      listUnclosedNotices(db, projectId),
      db.select(COUNTED).from(welds).where(eq(welds.projectId, projectId)).groupBy(welds.statusId),
      countAwaiting(db, projectId, {}),
      countOf({ followUp: { when: 'overdue', on } }),
      countOf({ followUp: { when: 'today', on } }),
      countOf({ followUp: { when: 'later', on } }),
      countOf({ isUnplaced: true }),
      db.$count(
        welds,
        and(
          eq(welds.projectId, projectId),
          isNull(welds.drawingId),
          isNull(welds.loggedDrawing),
          IS_TO_PLACE,
        ),
      ),
    ]);
  return {
    tally: tallyOf(counted),
    notices,
    awaiting,
    overdue,
    dueToday,
    dueLater,
    unplaced,
    unassigned,
  };
}

/** Of all the welds, or of those that await one stage. */
export async function tallyByDrawing(
  db: Db,
  projectId: Id,
  awaiting?: string,
): Promise<Record<Id, Tally>> {
  return talliesBy(
    await db
      .select({ ...COUNTED, key: welds.drawingId })
      .from(welds)
      .where(weldCondition(projectId, { awaiting }))
      .groupBy(welds.drawingId, welds.statusId),
  );
}

/** A weld counts for everyone who touched it, repairs included. */
export async function tallyByWelder(
  db: Db,
  projectId: Id,
): Promise<{ welder: string; tally: Tally }[]> {
  const key = sql<string>`welder.value`;
  const rows = await db
    .select({ ...COUNTED, key })
    .from(welds)
    .crossJoin(sql`json_each(${welds.welderKeys}) AS welder`)
    .where(eq(welds.projectId, projectId))
    .groupBy(key, welds.statusId);
  return Object.entries(talliesBy(rows))
    .map(([welder, tally]) => ({ welder, tally }))
    .sort((a, b) => (weldIdSortKey(a.welder) < weldIdSortKey(b.welder) ? -1 : 1));
}
