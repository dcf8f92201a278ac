import { and, eq, isNull, notInArray, or } from 'drizzle-orm';

import { drawingFinder } from '@/domain/drawings/drawing-numbers';
import type { Id, Weld } from '@/domain/records';

import { getDrawing, listDrawings } from './drawings';
import { welds } from '../../schema';
import { isOneOf } from '../../sql/conditions';
import type { Db } from '../../store';
import { IS_TO_PLACE } from '../welds/welds';

/** The project's welds that are on no drawing, whose log names no other, and whose IDs are free here. */
export async function listWeldsToTakeOn(db: Db, drawingId: Id): Promise<Weld[]> {
  const drawing = await getDrawing(db, drawingId);
  if (!drawing) return [];
  const isOnNone = and(eq(welds.projectId, drawing.projectId), isNull(welds.drawingId));
  const logged = await db
    .selectDistinct({ number: welds.loggedDrawing })
    .from(welds)
    .where(isOnNone);
  const findDrawing = drawingFinder(
    await listDrawings(db, drawing.projectId),
    logged.map(({ number }) => number),
  );
  const ownNumbers = logged.flatMap(({ number }) =>
    number && findDrawing(number) === drawingId ? number : [],
  );
  const taken = db
    .select({ codeKey: welds.codeKey })
    .from(welds)
    .where(eq(welds.drawingId, drawingId));
  return db
    .select()
    .from(welds)
    .where(
      and(
        isOnNone,
        IS_TO_PLACE,
        or(isNull(welds.loggedDrawing), isOneOf(welds.loggedDrawing, ownNumbers)),
        notInArray(welds.codeKey, taken),
      ),
    )
    .orderBy(welds.sortKey);
}
