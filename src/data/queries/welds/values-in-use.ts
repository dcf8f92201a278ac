import { count, eq, sql, type SQL } from 'drizzle-orm';

import type { Id, WeldFacts } from '@/domain/records';
import { isOwnKey } from '@/domain/records/own-fields';
import {
  fieldValues,
  hasFieldValue,
  type FieldKey,
  type GroupingKey,
} from '@/domain/welds/project-fields';
import { DEFAULT_STAGE, inStageOrder } from '@/domain/welds/stages';
import { NO_FACTS } from '@/domain/welds/weld-facts';
import { weldIdKey } from '@/domain/welds/weld-ids';

import { welds } from '../../schema';
import { isOneOf } from '../../sql/conditions';
import type { Db } from '../../store';
import { getPickLists } from '../labels/pick-lists';

/** The text that a weld stores for a field, or null. */
export const storedField = (key: FieldKey): SQL<string | null> =>
  isOwnKey(key) ? sql`(${welds.ownValues} ->> ${`$.${key}`})` : sql`${welds[key]}`;

/** The facts of a weld that has that `storedField`, and nothing else. */
export function factsWith(key: FieldKey, stored: string | null): WeldFacts {
  if (!stored) return NO_FACTS;
  return isOwnKey(key)
    ? { ...NO_FACTS, ownValues: { [key]: stored } }
    : { ...NO_FACTS, [key]: welds[key].mapFromDriverValue(stored) };
}

/** Each text that the project's welds store for that field. */
async function listStored(
  db: Db,
  projectId: Id,
  key: GroupingKey,
): Promise<{ stored: string; facts: WeldFacts; weldCount: number }[]> {
  const rows = await db.values<[string | null, number]>(
    sql`SELECT ${storedField(key)}, ${count()} FROM ${welds} WHERE ${eq(welds.projectId, projectId)} GROUP BY 1`,
  );
  return rows.map(([stored, weldCount]) => ({
    stored: stored ?? '',
    facts: factsWith(key, stored),
    weldCount,
  }));
}

/** Compared here and not by SQLite, so that a filter finds the same welds as a rule. */
export async function valueCondition(
  db: Db,
  projectId: Id,
  key: GroupingKey,
  value: string,
): Promise<SQL> {
  const all = await listStored(db, projectId, key);
  const matching = all.flatMap(({ stored, facts }) =>
    hasFieldValue(facts, key, value) ? stored : [],
  );
  return isOneOf(sql`coalesce(${storedField(key)}, '')`, matching);
}

export interface ValueInUse {
  value: string;
  weldCount: number;
}

/** What the project's welds have in that field, compared as a rule compares it. The commonest first. */
export async function listValuesInUse(
  db: Db,
  projectId: Id,
  field: GroupingKey,
): Promise<ValueInUse[]> {
  const byKey = new Map<string, ValueInUse>();
  for (const { facts, weldCount } of await listStored(db, projectId, field)) {
    const values = fieldValues(facts, field);
    for (const [key, value] of new Map(values.map((each) => [weldIdKey(each), each]))) {
      const known = byKey.get(key) ?? { value, weldCount: 0 };
      byKey.set(key, { ...known, weldCount: known.weldCount + weldCount });
    }
  }
  return [...byKey.values()].sort((a, b) => b.weldCount - a.weldCount);
}

/** The user's list of stages, then any other that the project's welds have. */
export async function listStagesToRequire(db: Db, projectId: Id): Promise<string[]> {
  const [{ method: listed }, rows] = await Promise.all([
    getPickLists(db),
    db.selectDistinct({ stages: welds.stages }).from(welds).where(eq(welds.projectId, projectId)),
  ]);
  const used = rows.flatMap(({ stages }) => stages.map(({ stage }) => stage));
  return inStageOrder([...listed, DEFAULT_STAGE, ...used], listed);
}
