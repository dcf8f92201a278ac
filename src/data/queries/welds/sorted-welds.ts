// SQLite knows neither natural order nor the user's, so welds are grouped by a column's stored text
// and only the groups are sorted.
import { eq, sql, type SQL } from 'drizzle-orm';

import type { Id, StageResult, StatusLabel } from '@/domain/records';
import { isOwnKey } from '@/domain/records/own-fields';
import { isOfKind } from '@/domain/records/weld-fields';
import { openItemsFirst, withCutOut } from '@/domain/statuses/fixed-statuses';
import { fieldText } from '@/domain/welds/project-fields';
import { isSameStage } from '@/domain/welds/stages';
import { inValueOrder } from '@/domain/welds/value-order';
import type { WeldFilter } from '@/domain/welds/weld-filter';
import {
  isStageColumn,
  stageOfColumn,
  type SortColumn,
  type WeldSort,
} from '@/domain/welds/weld-sort';
import { addToGroup } from '@/lib/group-by';

import { DRAWING_NAME, listWeldIds, matchCondition, weldOrder } from './filtered-welds';
import { factsWith, storedField } from './values-in-use';
import { drawings, welds } from '../../schema';
import type { Db } from '../../store';
import { listStatusLabels } from '../labels/labels';

interface Sorter {
  stored: SQL;
  /** The text to sort by; empty where the cell is. */
  textOf(stored: string): string;
}

function sorterFor(by: Exclude<SortColumn, 'code'>, statuses: readonly StatusLabel[]): Sorter {
  const ordered = openItemsFirst(withCutOut(statuses));
  const rankOf = (statusId: Id): number => ordered.findIndex(({ id }) => id === statusId);

  /** Open items, then what is awaited, then what is settled. */
  function stageRank({ statusId, isClosed }: StageResult): string {
    if (!statusId) return 'B';
    return `${ordered[rankOf(statusId)]?.isOpenItem && !isClosed ? 'A' : 'C'}${rankOf(statusId)}`;
  }

  if (by === 'drawing') return { stored: DRAWING_NAME, textOf: String };
  if (by === 'status') return { stored: sql`${welds.statusId}`, textOf: (id) => `${rankOf(id)}` };
  if (isStageColumn(by)) {
    return {
      stored: sql`${welds.stages}`,
      textOf(stored) {
        const stages = JSON.parse(stored) as StageResult[];
        const result = stages.find(({ stage }) => isSameStage(stage, stageOfColumn(by)));
        return result ? stageRank(result) : '';
      },
    };
  }
  const isDate = !isOwnKey(by) && isOfKind(by, 'date');
  return {
    stored: storedField(by),
    textOf: (stored) => (isDate ? stored : fieldText(factsWith(by, stored), by)),
  };
}

/** Welds that are alike in the column keep the list's own order. Empty cells come last, either way. */
export async function listSortedIds(
  db: Db,
  projectId: Id,
  filter: WeldFilter,
  sort: WeldSort | null,
): Promise<Id[]> {
  if (!sort) return listWeldIds(db, projectId, filter);
  const { by, isReversed } = sort;
  const directed = <Item>(items: Item[]): Item[] => (isReversed ? items.reverse() : items);
  const condition = await matchCondition(db, projectId, filter);
  async function read<Item>(item: SQL, order: SQL[]): Promise<Item[]> {
    const [row] = await db.values<[string]>(sql`
      SELECT json_group_array(${item} ORDER BY ${sql.join(order, sql`, `)})
      FROM ${welds} LEFT JOIN ${drawings} ON ${eq(drawings.id, welds.drawingId)} WHERE ${condition}`);
    return JSON.parse(row?.[0] ?? '[]');
  }
  if (by === 'code') return directed(await read<Id>(sql`${welds.id}`, [sql`${welds.sortKey}`]));

  const [statuses, order] = await Promise.all([listStatusLabels(db), weldOrder(db, projectId)]);
  const { stored, textOf } = sorterFor(by, statuses);
  const rows = await read<[Id, string]>(
    sql`json_array(${welds.id}, coalesce(${stored}, ''))`,
    order,
  );
  const [texts, groups] = [new Map<string, string>(), new Map<string, Id[]>()];
  for (const [id, held] of rows) {
    if (!texts.has(held)) texts.set(held, textOf(held));
    addToGroup(groups, texts.get(held) ?? '', id);
  }
  const sorted = directed(inValueOrder([...groups.keys()].filter(Boolean), String));
  return [...sorted, ''].flatMap((text) => groups.get(text) ?? []);
}
