import type { Id } from '@/domain/records';
import type { StatusRules } from '@/domain/statuses/weld-status';

import { getStatusRules } from './status-rules';
import type { Db } from '../../store';
import { listWeldsWithHistory, type WeldWithHistory } from '../welds/welds-with-history';

/** Welds of one project, with all that their statuses depend on. */
export interface WeldsAndRules {
  welds: WeldWithHistory[];
  rules: StatusRules;
}

/** What it takes to say how an entry would change those welds. */
export async function getWeldsAndRules(
  db: Db,
  projectId: Id,
  weldIds: readonly Id[],
): Promise<WeldsAndRules> {
  const [welds, rules] = await Promise.all([
    listWeldsWithHistory(db, weldIds),
    getStatusRules(db, projectId),
  ]);
  return { welds, rules };
}
