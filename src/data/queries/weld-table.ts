import { eq, sql } from 'drizzle-orm';

import { stageCells, stagesInUse, type StageCell } from '@/domain/entries/stage-columns';
import type { Id, Weld } from '@/domain/records';
import { openStatusIds } from '@/domain/statuses/fixed-statuses';
import type { WeldFilter } from '@/domain/welds/weld-filter';
import type { WeldSort } from '@/domain/welds/weld-sort';

import { drawings, welds } from '../schema';
import { IS_TO_PLACE } from './welds/welds';
import { isOneOf } from '../sql/conditions';
import { rowBy, rowsAmong, rowsBy } from '../sql/prepared';
import type { Db } from '../store';
import { getLabels } from './labels/labels';
import { listFieldsInUse, type FieldInUse } from './welds/fields-in-use';
import { DRAWING_NAME } from './welds/filtered-welds';
import { listSortedIds } from './welds/sorted-welds';
import { listWeldsWithHistory } from './welds/welds-with-history';

/** What decides a table's columns. It is the whole project's, so that no filter moves one. */
export interface TableContents {
  fields: FieldInUse[];
  stages: string[];
  /** In characters; null where there is none. */
  longest: Record<'code' | 'drawing', number | null> | null;
}

/** `S-101`, `S-101 · no pin` */
const PLACE = sql<string | null>`${DRAWING_NAME} || iif(${IS_TO_PLACE}, ' · no pin', '')`;

const listStageSets = rowsBy((db, projectId) =>
  db.selectDistinct({ stages: welds.stages }).from(welds).where(eq(welds.projectId, projectId)),
);

const getLongestNames = rowBy((db, projectId) =>
  db
    .select({
      code: sql<number | null>`max(length(${welds.code}))`,
      drawing: sql<number | null>`max(length(${PLACE}))`,
    })
    .from(welds)
    .leftJoin(drawings, eq(drawings.id, welds.drawingId))
    .where(eq(welds.projectId, projectId)),
);

export async function getTableContents(db: Db, projectId: Id): Promise<TableContents> {
  const [fields, stageSets, longest, { pickLists }] = await Promise.all([
    listFieldsInUse(db, projectId),
    listStageSets(db, projectId),
    getLongestNames(db, projectId),
    getLabels(db),
  ]);
  return { fields, longest, stages: stagesInUse(stageSets, pickLists.method) };
}

export interface TableWeld extends Weld {
  place: string | null;
  /** One for each of its own stages. */
  stageCells: StageCell[];
}

export interface TableRows {
  /** Of all the welds that match. */
  count: number;
  /** The position of the first of `welds` among them. */
  from: number;
  welds: (TableWeld | undefined)[];
}

const listPlaces = rowsAmong((db, ids) =>
  db
    .select({ id: welds.id, name: PLACE })
    .from(welds)
    .leftJoin(drawings, eq(drawings.id, welds.drawingId))
    .where(isOneOf(welds.id, ids)),
);

/** Only the rows near the screen, so that a table costs the same wherever it is scrolled to. */
export async function getTableRows(
  db: Db,
  projectId: Id,
  filter: WeldFilter,
  sort: WeldSort | null,
  [from, to]: [number, number],
): Promise<TableRows> {
  const all = await listSortedIds(db, projectId, filter, sort);
  const ids = all.slice(from, to);
  const [found, names, { statuses }] = await Promise.all([
    listWeldsWithHistory(db, ids),
    listPlaces(db, ids),
    getLabels(db),
  ]);
  const [nameOf, open] = [
    new Map(names.map(({ id, name }) => [id, name])),
    openStatusIds(statuses),
  ];
  const byId = new Map<Id, TableWeld>();
  for (const { entries, byHand, ...weld } of found) {
    const { id, stages } = weld;
    const cells = stageCells(
      { stages, entries, byHand },
      stages.map(({ stage }) => stage),
      open,
    );
    byId.set(id, {
      ...weld,
      place: nameOf.get(id) ?? null,
      stageCells: cells.flatMap((cell) => cell ?? []),
    });
  }
  return { count: all.length, from, welds: ids.map((id) => byId.get(id)) };
}
