import { and, count, eq, gte, isNull, lt, sql, type SQL } from 'drizzle-orm';

import type { Id, Weld } from '@/domain/records';
import { matchesOf, type Tally } from '@/domain/standing';
import type { WeldFilter } from '@/domain/weld-filter';
import { weldIdKey } from '@/domain/weld-ids';

import { holdsAny } from '../conditions';
import { drawings, welds } from '../schema';
import type { Db } from '../store';
import { getProject } from './projects';

/** The one meaning of a filter, for the list, the map, the log and the report. */
export function weldCondition(projectId: Id, filter: WeldFilter): SQL | undefined {
  const { search = '', statusIds = [], drawingId, welder, followUp, isUnplaced } = filter;
  const sought = weldIdKey(search);
  return and(
    eq(welds.projectId, projectId),
    sought ? sql`instr(${welds.searchKey}, ${sought})` : undefined,
    statusIds.length > 0 ? holdsAny(welds.listedUnder, statusIds) : undefined,
    drawingId ? eq(welds.drawingId, drawingId) : undefined,
    welder ? holdsAny(welds.welderKeys, [weldIdKey(welder)]) : undefined,
    followUp && (followUp.isOverdue ? lt : gte)(welds.followUpDue, followUp.on),
    isUnplaced ? isNull(welds.pinX) : undefined,
  );
}

/** Natural order; drawing by drawing where IDs restart on each; matches on the ID before others. */
export async function weldOrder(
  db: Db,
  projectId: Id,
  { search = '' }: WeldFilter = {},
): Promise<SQL[]> {
  const sought = weldIdKey(search);
  const restarts = (await getProject(db, projectId))?.weldIdScope === 'drawing';
  const sheetOrder = db
    .select({ sortOrder: drawings.sortOrder })
    .from(drawings)
    .where(eq(drawings.id, welds.drawingId));
  return [
    ...(sought ? [sql`NOT instr(${welds.codeKey}, ${sought})`] : []),
    ...(restarts
      ? [
          sql`(${sheetOrder}) NULLS LAST`,
          sql`iif(${welds.drawingId} IS NULL, upper(${welds.loggedDrawing}), '')`,
        ]
      : []),
    sql`${welds.sortKey}`,
  ];
}

/** A list asks for as many as it has scrolled to; -1 gives all. */
export async function listWelds(
  db: Db,
  projectId: Id,
  filter: WeldFilter = {},
  most = -1,
): Promise<Weld[]> {
  const order = await weldOrder(db, projectId, filter);
  return db
    .select()
    .from(welds)
    .where(weldCondition(projectId, filter))
    .orderBy(...order)
    .limit(most);
}

export async function listWeldIds(db: Db, projectId: Id, filter: WeldFilter): Promise<Id[]> {
  const order = await weldOrder(db, projectId, filter);
  const rows = await db
    .select({ id: welds.id })
    .from(welds)
    .where(weldCondition(projectId, filter))
    .orderBy(...order);
  return rows.map(({ id }) => id);
}

/** How many welds each status would show, with the rest of the filter as it is. */
export async function countMatches(db: Db, projectId: Id, filter: WeldFilter): Promise<Tally> {
  return matchesOf(
    await db
      .select({ listedUnder: welds.listedUnder, count: count() })
      .from(welds)
      .where(weldCondition(projectId, { ...filter, statusIds: [] }))
      .groupBy(welds.listedUnder),
  );
}
