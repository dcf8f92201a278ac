import { listWeldIds } from '@/data/queries/welds/filtered-welds';
import { listWeldsById } from '@/data/queries/welds/welds';
import type { Db } from '@/data/store';
import type { WeldFilter } from '@/domain/welds/weld-filter';

/** The whole of each weld that a list would show, in its order. */
export async function listWelds(db: Db, projectId: string, filter: WeldFilter = {}) {
  const ids = await listWeldIds(db, projectId, filter);
  return (await listWeldsById(db, ids)).sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}
