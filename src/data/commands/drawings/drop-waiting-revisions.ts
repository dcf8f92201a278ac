import { sql } from 'drizzle-orm';

import { compareRevisions } from '@/domain/drawing-sets/revision-order';
import type { Id } from '@/domain/records';

import { incomingSheets } from '../../schema';
import { deleteRows } from '../../sql/bulk';
import type { Db } from '../../store';

/**
 * Drops a set's revisions that still wait for this drawing: all of them, or those that are surely no
 * later than the one that it has `reached`.
 */
export async function dropWaitingRevisions(db: Db, drawingId: Id, reached?: string): Promise<void> {
  const waiting = await db
    .select()
    .from(incomingSheets)
    .where(sql`${incomingSheets.plan} ->> 'revisesId' = ${drawingId}`);
  const overtaken = waiting.filter(({ plan }) => {
    if (reached === undefined) return true;
    const { order, isSure } = compareRevisions(plan?.revision ?? '', reached);
    return isSure && order <= 0;
  });
  await deleteRows(db, incomingSheets, ['id'], overtaken);
}
