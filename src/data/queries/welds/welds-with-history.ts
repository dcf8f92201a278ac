import type { Entry, Id, Weld } from '@/domain/records';
import type { WeldHistory } from '@/domain/statuses/stage-results';

import type { Db } from '../../store';
import { listHistories } from '../entries';
import { listWeldsById } from './welds';

export type WeldWithHistory = Weld & WeldHistory<Entry>;

/** Without the entries' dimensions and photos, which `listFullWelds` gives. */
export async function listWeldsWithHistory(
  db: Db,
  weldIds: readonly Id[],
): Promise<WeldWithHistory[]> {
  const [welds, historyOf] = await Promise.all([
    listWeldsById(db, weldIds),
    listHistories(db, weldIds),
  ]);
  return welds.map((weld) => Object.assign(weld, historyOf(weld.id)));
}
