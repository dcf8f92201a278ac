import { and, count, eq, isNotNull, isNull } from 'drizzle-orm';

import { awaitedDrawings, type AwaitedDrawing } from '@/domain/drawings/drawing-set';
import type { Id } from '@/domain/records';

import { welds } from '../../schema';
import type { Db } from '../../store';

/** The drawings that a weld log named and that are not imported yet. */
export async function listAwaitedDrawings(db: Db, projectId: Id): Promise<AwaitedDrawing[]> {
  return awaitedDrawings(
    await db
      .select({ number: welds.loggedDrawing, weldCount: count() })
      .from(welds)
      .where(
        and(
          eq(welds.projectId, projectId),
          isNull(welds.drawingId),
          isNotNull(welds.loggedDrawing),
        ),
      )
      .groupBy(welds.loggedDrawing),
  );
}
