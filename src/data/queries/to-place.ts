import { and, eq, isNull, notInArray } from 'drizzle-orm';

import type { Id, Weld } from '@/domain/records';

import { welds } from '../schema';
import type { Db } from '../store';
import { getDrawing } from './drawings';

/** The project's welds that are on no drawing, and whose IDs are free on this one. */
export async function listWeldsToTakeOn(db: Db, drawingId: Id): Promise<Weld[]> {
  const drawing = await getDrawing(db, drawingId);
  if (!drawing) return [];
  const taken = db
    .select({ codeKey: welds.codeKey })
    .from(welds)
    .where(eq(welds.drawingId, drawingId));
  return db
    .select()
    .from(welds)
    .where(
      and(
        eq(welds.projectId, drawing.projectId),
        isNull(welds.drawingId),
        notInArray(welds.codeKey, taken),
      ),
    )
    .orderBy(welds.sortKey);
}
