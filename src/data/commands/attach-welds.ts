import { and, eq, isNotNull, isNull, or } from 'drizzle-orm';

import { drawingFinder } from '@/domain/drawing-numbers';
import type { Drawing, Id } from '@/domain/records';

import { updateRows } from '../bulk';
import { drawings, welds } from '../schema';
import type { Db } from '../store';

/**
 * After a drawing is added or renumbered: imported welds that wait for its number join it, and
 * those that came by its former number and have no pin leave it.
 */
export async function attachLoggedWelds(
  db: Db,
  projectId: Id,
  former?: Pick<Drawing, 'id' | 'number' | 'title'>,
): Promise<void> {
  const ofProject = eq(welds.projectId, projectId);
  const identity = { id: welds.id, drawingId: welds.drawingId, codeKey: welds.codeKey };
  const loose = await db
    .select({ ...identity, number: welds.loggedDrawing })
    .from(welds)
    .where(
      and(
        ofProject,
        isNotNull(welds.loggedDrawing),
        isNull(welds.pinX),
        or(isNull(welds.drawingId), former && eq(welds.drawingId, former.id)),
      ),
    );
  if (loose.length === 0) return;
  const find = drawingFinder(
    await db.select().from(drawings).where(eq(drawings.projectId, projectId)),
  );
  const findFormer = drawingFinder(former ? [{ ...former, sortOrder: 0 }] : []);
  const moving = loose.filter(({ drawingId, number }) => {
    const wasPutThereByHand = drawingId !== null && !findFormer(number);
    return find(number) !== drawingId && !wasPutThereByHand;
  });
  // All leave before any joins, since the same IDs may be on both sides.
  await updateRows(
    db,
    welds,
    moving.flatMap(({ id, drawingId }) => (drawingId ? { id, drawingId: null } : [])),
  );

  const all = await db.select(identity).from(welds).where(ofProject);
  const taken = new Set(all.map(({ drawingId, codeKey }) => `${drawingId} ${codeKey}`));
  const joining = moving.flatMap(({ id, number, codeKey }) => {
    const drawingId = find(number);
    const place = `${drawingId} ${codeKey}`;
    // A weld whose ID is taken on that drawing stays off it, for the user to rename and place.
    if (drawingId === null || taken.has(place)) return [];
    taken.add(place);
    return { id, drawingId };
  });
  await updateRows(db, welds, joining);
}
