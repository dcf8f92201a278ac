import { and, count, eq, gte, isNull, lt, sql, type SQL } from 'drizzle-orm';

import type { Id, Project, Weld } from '@/domain/records';
import { tallyOf, type Tally } from '@/domain/statuses/tally';
import type { WeldFilter } from '@/domain/weld-filter';
import { weldIdKey } from '@/domain/weld-ids';

import { holdsAny, isOneOf } from '../conditions';
import { drawings, welds } from '../schema';
import type { Db } from '../store';
import { getProject } from './projects';
import { bestMatchesFirst, searchCondition } from './weld-search';

/** The one meaning of a filter, for the list, the map, the log and the report. */
export function weldCondition(projectId: Id, filter: WeldFilter): SQL | undefined {
  const { search = '', statusIds = [], awaiting, drawingId, welder, followUp, isUnplaced } = filter;
  return and(
    eq(welds.projectId, projectId),
    searchCondition(projectId, search),
    statusIds.length > 0 ? isOneOf(welds.statusId, statusIds) : undefined,
    awaiting ? holdsAny(welds.awaited, [awaiting]) : undefined,
    drawingId ? eq(welds.drawingId, drawingId) : undefined,
    welder ? holdsAny(welds.welderKeys, [weldIdKey(welder)]) : undefined,
    followUp && (followUp.isOverdue ? lt : gte)(welds.followUpDue, followUp.on),
    isUnplaced ? isNull(welds.pinX) : undefined,
  );
}

type Scope = Project['weldIdScope'] | undefined;

/** Natural order, and drawing by drawing where IDs restart on each. */
function orderIn(scope: Scope, { search = '' }: WeldFilter): SQL[] {
  const sheetOrder = sql`SELECT ${drawings.sortOrder} FROM ${drawings} WHERE ${drawings.id} = ${welds.drawingId}`;
  return [
    ...bestMatchesFirst(search),
    ...(scope === 'drawing'
      ? [
          sql`(${sheetOrder}) NULLS LAST`,
          sql`iif(${welds.drawingId} IS NULL, upper(${welds.loggedDrawing}), '')`,
        ]
      : []),
    sql`${welds.sortKey}`,
  ];
}

export async function weldOrder(db: Db, projectId: Id, filter: WeldFilter = {}): Promise<SQL[]> {
  return orderIn((await getProject(db, projectId))?.weldIdScope, filter);
}

const LISTED = {
  id: welds.id,
  code: welds.code,
  pinX: welds.pinX,
  size: welds.size,
  welders: welds.welders,
  statusId: welds.statusId,
  stages: welds.stages,
};

export type ListedWeld = Pick<Weld, keyof typeof LISTED> & { drawingName: string | null };

/** What the rows of a list show, of as many welds as it has scrolled to. */
export async function listWeldRows(
  db: Db,
  projectId: Id,
  scope: Scope,
  filter: WeldFilter,
  most: number,
): Promise<ListedWeld[]> {
  const name = sql<
    string | null
  >`coalesce(${drawings.number}, ${drawings.title}, ${welds.loggedDrawing})`;
  return db
    .select({ ...LISTED, drawingName: name })
    .from(welds)
    .leftJoin(drawings, eq(drawings.id, welds.drawingId))
    .where(weldCondition(projectId, filter))
    .orderBy(...orderIn(scope, filter))
    .limit(most);
}

export async function listWeldIds(db: Db, projectId: Id, filter: WeldFilter): Promise<Id[]> {
  const order = await weldOrder(db, projectId, filter);
  // As one value, since thousands of rows take longer to hand over than to find.
  const ids = sql<string>`json_group_array(${welds.id} ORDER BY ${sql.join(order, sql`, `)})`;
  const [row] = await db.values<[string]>(
    sql`SELECT ${ids} FROM ${welds} WHERE ${weldCondition(projectId, filter)}`,
  );
  return JSON.parse(row?.[0] ?? '[]');
}

/** How many welds each status would show, with the rest of the filter as it is. */
export async function countMatches(db: Db, projectId: Id, filter: WeldFilter): Promise<Tally> {
  return tallyOf(
    await db
      .select({ statusId: welds.statusId, count: count() })
      .from(welds)
      .where(weldCondition(projectId, { ...filter, statusIds: [] }))
      .groupBy(welds.statusId),
  );
}
