import { and, eq } from 'drizzle-orm';

import type { Id } from '@/domain/records';
import { tallyMethod } from '@/domain/sampling/welder-tally';

import { getTallyBasis } from './tally-basis';
import { entries, statusLabels, welds } from '../../schema';
import type { Db } from '../../store';

export interface FirstRejects {
  welderKey: string;
  method: string;
  count: number;
}

/** Of every method, sampled or not. It reads only the welds that ever had an open item. */
export async function listFirstRejects(db: Db, projectId: Id): Promise<FirstRejects[]> {
  const rejected = await db
    .selectDistinct({ id: entries.weldId })
    .from(entries)
    .crossJoin(statusLabels)
    .crossJoin(welds)
    .where(
      and(
        eq(statusLabels.id, entries.statusId),
        eq(statusLabels.isOpenItem, true),
        eq(welds.id, entries.weldId),
        eq(welds.projectId, projectId),
      ),
    );
  if (rejected.length === 0) return [];
  const basis = await getTallyBasis(
    db,
    projectId,
    'in use',
    rejected.map(({ id }) => id),
  );
  return basis.methods.flatMap((method) =>
    tallyMethod(method, { ...basis, rules: [] })
      .lots.flatMap(({ rows }) => rows)
      .flatMap(({ key, counts }) =>
        counts.rejects > 0 ? { welderKey: key, method, count: counts.rejects } : [],
      ),
  );
}
