import type { Id } from '@/domain/records';
import { jointsCounted } from '@/domain/sampling/counts';
import { tracerPoolOf } from '@/domain/sampling/tracers';
import { methodOfLot } from '@/domain/sampling/welder-tally';

import { getNamedWelds } from './named-welds';
import { hasSampling, listLots, type RowKey } from './sampling';
import type { Db } from '../../store';

/** What welds are picked for: a row of the tally, or a reject. */
export type PickSource = RowKey | { rejectedId: Id; method: string };

export interface PickPool {
  method: string;
  lotName: string;
  /** Whose welds they are; empty for a whole lot, or where none is named. */
  welders: string[];
  /** How many a random draw would add at least. */
  toPick: number;
  rejected: { id: Id; name: string } | null;
  candidates: { weldId: Id; welder: string | null }[];
}

/** The welds that can be picked. Null once the lot, its rule or the weld is gone. */
export async function getPickPool(
  db: Db,
  projectId: Id,
  source: PickSource,
): Promise<PickPool | null> {
  if (!(await hasSampling(db, projectId))) return null;
  if ('rejectedId' in source) {
    const { rejectedId: id, method } = source;
    const pool = tracerPoolOf(await listLots(db, projectId, method), id);
    const name = (await getNamedWelds(db, projectId, [id])).get(id)?.name;
    if (!pool || !name) return null;
    return {
      method: pool.lot.method,
      lotName: pool.lot.name,
      welders: pool.welders,
      toPick: 0,
      rejected: { id, name },
      candidates: [...pool.candidates].map(([weldId, welder]) => ({ weldId, welder })),
    };
  }
  const lots = await listLots(db, projectId, methodOfLot(source.lot));
  const lot = lots.find(({ key }) => key === source.lot);
  const row = lot?.rows.find(({ key }) => key === source.welder);
  if (!lot || (!row && source.welder !== null)) return null;
  const welder = row?.welder ?? null;
  return {
    method: lot.method,
    lotName: lot.name,
    welders: welder ? [welder] : [],
    toPick: (row ?? lot).counts.toPick,
    rejected: null,
    candidates: jointsCounted(lot.joints, source.welder, 'unexamined').map(({ weldId }) => ({
      weldId,
      welder,
    })),
  };
}
