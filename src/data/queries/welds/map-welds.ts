import { sql } from 'drizzle-orm';

import type { MapWeld } from '@/domain/map/map-weld';
import type { Id } from '@/domain/records';
import { isFiltering, type WeldFilter } from '@/domain/welds/weld-filter';

import { listWeldIds } from './filtered-welds';
import { welds } from '../../schema';
import type { Db } from '../../store';

/**
 * Read after every write, so it comes as one JSON text: a thousand rows are far slower to transfer.
 */
export async function listMapWelds(db: Db, drawingId: Id): Promise<MapWeld[]> {
  const [row] = await db.values<[string]>(sql`
    SELECT json_group_array(json_object(
      'id', id, 'code', code, 'pinX', pinX, 'pinY', pinY, 'balloonX', balloonX, 'balloonY', balloonY,
      'statusId', statusId, 'stages', json(stages)
    ) ORDER BY sortKey)
    FROM ${welds} WHERE drawingId = ${drawingId}`);
  return JSON.parse(row?.[0] ?? '[]') as MapWeld[];
}

/** The drawing's welds that match; null where the filter leaves out none. */
export async function listMatchingIds(
  db: Db,
  projectId: Id,
  drawingId: Id,
  filter: WeldFilter,
): Promise<Id[] | null> {
  return isFiltering(filter) ? listWeldIds(db, projectId, { ...filter, drawingId }) : null;
}
