import type { Id } from '@/domain/records';
import type { FilterValues } from '@/domain/reports/amendment';
import { filterValuesOf } from '@/domain/reports/amendment-scope';

import type { Db } from '../../store';
import { listFullWelds } from '../welds/full-welds';

/** By weld, for subjects that belong to one: the line's next package then prints their amendments. */
export async function getFilterValues(
  db: Db,
  subjects: readonly { weldId: Id | null }[],
): Promise<Map<Id | null, FilterValues>> {
  const welds = await listFullWelds(db, [
    ...new Set(subjects.flatMap(({ weldId }) => weldId ?? [])),
  ]);
  return new Map(welds.map((weld) => [weld.id, filterValuesOf(weld)]));
}
