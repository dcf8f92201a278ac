import { and, eq, isNull } from 'drizzle-orm';

import { drawingFinder, drawingKeyOf } from '@/domain/drawings/drawing-numbers';
import type { Drawing } from '@/domain/records';
import { numberOrTitle } from '@/domain/records/wording';
import { weldIdKey } from '@/domain/welds/weld-ids';

import { listDrawings } from '../../queries/drawings/drawings';
import { getProject } from '../../queries/projects/projects';
import { welds } from '../../schema';
import type { Db } from '../../store';
import { NO_PIN } from '../welds/new-welds';

/** The drawing's own number, unless that would put its welds among another drawing's. */
async function numberToWaitUnder(db: Db, drawing: Drawing): Promise<string> {
  const others = (await listDrawings(db, drawing.projectId)).filter(({ id }) => id !== drawing.id);
  const waiting = await db
    .selectDistinct({ drawingId: welds.drawingId, loggedDrawing: welds.loggedDrawing })
    .from(welds)
    .where(and(eq(welds.projectId, drawing.projectId), isNull(welds.drawingId)));
  const isTaken = (number: string): boolean =>
    drawingFinder(others, [number])(number) !== null ||
    waiting.some((weld) => drawingKeyOf(weld) === weldIdKey(number));
  let number = numberOrTitle(drawing);
  for (let count = 1; isTaken(number); count++)
    number = `${numberOrTitle(drawing)} (deleted${count > 1 ? ` ${count}` : ''})`;
  return number;
}

/**
 * Takes its welds off a drawing that is about to be deleted. Where IDs restart on each drawing, they
 * wait under its number as a log's welds do, which keeps their IDs apart from all others.
 */
export async function keepWeldsOf(db: Db, drawing: Drawing): Promise<void> {
  const restarts = (await getProject(db, drawing.projectId))?.weldIdScope === 'drawing';
  const waiting = restarts ? { loggedDrawing: await numberToWaitUnder(db, drawing) } : {};
  await db
    .update(welds)
    .set({ ...NO_PIN, ...waiting, drawingId: null })
    .where(eq(welds.drawingId, drawing.id));
}
