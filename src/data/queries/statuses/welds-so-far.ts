import type { Id, Weld } from '@/domain/records';
import type { WeldSoFar } from '@/domain/statuses/forecast';
import type { StatusRules } from '@/domain/statuses/weld-status';

import { listHistories } from '../entries';
import { listWeldsById } from '../welds/welds';
import type { Db } from '../../store';
import { getStatusRules } from './status-rules';

export interface WeldsSoFar {
  welds: (Weld & WeldSoFar)[];
  rules: StatusRules;
}

/** What it takes to say how an entry would change those welds. */
export async function listWeldsSoFar(
  db: Db,
  projectId: Id,
  weldIds: readonly Id[],
): Promise<WeldsSoFar> {
  const [welds, historyOf, rules] = await Promise.all([
    listWeldsById(db, weldIds),
    listHistories(db, weldIds),
    getStatusRules(db, projectId),
  ]);
  return { welds: welds.map((weld) => ({ ...weld, ...historyOf(weld.id) })), rules };
}
