import { and, count, eq, gt, isNull, lt, ne, sql, type SQL } from 'drizzle-orm';

import type { Id, Project, Weld } from '@/domain/records';
import { tallyOf, type Tally } from '@/domain/statuses/tally';
import { awaitedStages } from '@/domain/statuses/weld-status';
import { inStageOrder, stageKey } from '@/domain/welds/stages';
import { filteredValues, type WeldFilter } from '@/domain/welds/weld-filter';
import { weldIdKey } from '@/domain/welds/weld-ids';

import { valueCondition } from './values-in-use';
import { bestMatchesFirst, searchCondition } from './weld-search';
import { IS_TO_PLACE } from './welds';
import { drawings, welds } from '../../schema';
import { holdsAny, isOneOf } from '../../sql/conditions';
import type { Db } from '../../store';
import { getPickLists } from '../labels/pick-lists';
import { getProject } from '../projects/projects';

/** A filter as SQL, shared by the list, the map, the log and the report. */
export function weldCondition(
  projectId: Id,
  filter: WeldFilter & { search?: never; values?: never },
): SQL | undefined {
  const { statusIds = [], awaiting, drawingId, welder, followUp, isUnplaced } = filter;
  return and(
    eq(welds.projectId, projectId),
    statusIds.length > 0 ? isOneOf(welds.statusId, statusIds) : undefined,
    awaiting ? holdsAny(welds.awaited, [stageKey(awaiting)]) : undefined,
    drawingId ? eq(welds.drawingId, drawingId) : undefined,
    filter.hasNoDrawing ? isNull(welds.drawingId) : undefined,
    welder ? holdsAny(welds.welderKeys, [weldIdKey(welder)]) : undefined,
    followUp &&
      { overdue: lt, today: eq, later: gt }[followUp.when](welds.followUpDue, followUp.on),
    isUnplaced ? IS_TO_PLACE : undefined,
    filter.ids && isOneOf(welds.id, filter.ids),
  );
}

/** `weldCondition` plus the search and the fields' values, which have to read first. */
export async function matchCondition(
  db: Db,
  projectId: Id,
  { search = '', values, ...filter }: WeldFilter,
): Promise<SQL | undefined> {
  const read = await Promise.all([
    searchCondition(db, projectId, search),
    ...filteredValues(values).map(([key, value]) => valueCondition(db, projectId, key, value)),
  ]);
  return and(weldCondition(projectId, filter), ...read);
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

/** For a query that joins `drawings`. */
export const DRAWING_NAME = sql<
  string | null
>`coalesce(${drawings.number}, ${drawings.title}, ${welds.loggedDrawing})`;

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
  return db
    .select({ ...LISTED, drawingName: DRAWING_NAME })
    .from(welds)
    .leftJoin(drawings, eq(drawings.id, welds.drawingId))
    .where(await matchCondition(db, projectId, filter))
    .orderBy(...orderIn(scope, filter))
    .limit(most);
}

export async function listWeldIds(db: Db, projectId: Id, filter: WeldFilter): Promise<Id[]> {
  const order = await weldOrder(db, projectId, filter);
  // As one JSON value, since thousands of rows take longer to transfer than to find.
  const ids = sql<string>`json_group_array(${welds.id} ORDER BY ${sql.join(order, sql`, `)})`;
  const [row] = await db.values<[string]>(
    sql`SELECT ${ids} FROM ${welds} WHERE ${await matchCondition(db, projectId, filter)}`,
  );
  return JSON.parse(row?.[0] ?? '[]');
}

/** How many welds each status would show, with the rest of the filter as it is. */
export async function countMatches(db: Db, projectId: Id, filter: WeldFilter): Promise<Tally> {
  return tallyOf(
    await db
      .select({ statusId: welds.statusId, count: count() })
      .from(welds)
      .where(await matchCondition(db, projectId, { ...filter, statusIds: [] }))
      .groupBy(welds.statusId),
  );
}

export interface AwaitedStage {
  stage: string;
  count: number;
}

/** The same for each awaited stage, in the user's order. A weld may await several. */
export async function countAwaiting(
  db: Db,
  projectId: Id,
  filter: WeldFilter,
): Promise<AwaitedStage[]> {
  const condition = await matchCondition(db, projectId, { ...filter, awaiting: undefined });
  const [rows, { method: listed }] = await Promise.all([
    db
      // The stages of any one weld of the group give the spelling.
      .select({ awaited: welds.awaited, stages: welds.stages, weldCount: count() })
      .from(welds)
      .where(and(ne(welds.awaited, []), condition))
      .groupBy(welds.awaited),
    getPickLists(db),
  ]);
  const counts = new Map<string, number>();
  for (const { awaited, weldCount } of rows)
    for (const key of awaited) counts.set(key, (counts.get(key) ?? 0) + weldCount);
  return inStageOrder(rows.flatMap(awaitedStages), listed).map((stage) => ({
    stage,
    count: counts.get(stageKey(stage)) ?? 0,
  }));
}

export interface ChipCounts {
  counts: Tally;
  awaited: AwaitedStage[];
}

/** As one query, so that the chips render once. */
export async function countForChips(
  db: Db,
  projectId: Id,
  filter: WeldFilter,
): Promise<ChipCounts> {
  const [counts, awaited] = await Promise.all([
    countMatches(db, projectId, filter),
    countAwaiting(db, projectId, filter),
  ]);
  return { counts, awaited };
}
