import type { Id } from '@/domain/records';
import { isInForce, type WeldPick } from '@/domain/sampling/picks';
import { stageKey } from '@/domain/welds/stages';

import type { Db } from '../../store';
import { listPicks } from '../sampling/picks';

/** Returns a look-up of the pick in force for which a weld is to be examined by a method. */
export async function readPicks(
  db: Db,
  projectId: Id,
): Promise<(weldId: Id, method: string) => WeldPick | undefined> {
  const keyOf = (weldId: Id, method: string): string => `${weldId} ${stageKey(method)}`;
  const standing = (await listPicks(db, projectId)).filter(isInForce);
  const byKey = new Map(standing.map((pick) => [keyOf(pick.weldId, pick.method), pick]));
  return (weldId, method) => byKey.get(keyOf(weldId, method));
}
