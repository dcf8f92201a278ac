import { count, eq } from 'drizzle-orm';

import type { Id, StageRule } from '@/domain/records';
import { fieldValues } from '@/domain/welds/required-stages';
import { DEFAULT_STAGE, inStageOrder } from '@/domain/welds/stages';
import { NO_FACTS } from '@/domain/welds/weld-facts';
import { weldIdKey } from '@/domain/welds/weld-ids';

import { welds } from '../../schema';
import type { Db } from '../../store';
import { getPickLists } from '../labels/pick-lists';

export interface ValueInUse {
  value: string;
  weldCount: number;
}

/** What the project's welds have in that field, compared as a rule compares it. The commonest first. */
export async function listValuesInUse(
  db: Db,
  projectId: Id,
  field: StageRule['field'],
): Promise<ValueInUse[]> {
  const rows = await db
    .select({ held: welds[field], weldCount: count() })
    .from(welds)
    .where(eq(welds.projectId, projectId))
    .groupBy(welds[field]);
  const byKey = new Map<string, ValueInUse>();
  for (const { held, weldCount } of rows) {
    const values = fieldValues({ ...NO_FACTS, [field]: held }, field);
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
