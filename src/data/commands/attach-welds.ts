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
  const all = await db.select(identity).from(welds).where(ofProject);
  const taken = new Set(all.map(({ drawingId, codeKey }) => `${drawingId} ${codeKey}`));

  const moves = loose.flatMap((weld) => {
    const drawingId = find(weld.number);
    const wasPutThereByHand = weld.drawingId !== null && !findFormer(weld.number);
    if (drawingId === weld.drawingId || wasPutThereByHand) return [];
    const place = `${drawingId} ${weld.codeKey}`;
    // A weld whose ID is taken on that drawing waits until the user renames one of them.
    const isFree = drawingId !== null && !taken.has(place);
    taken.add(place);
    return { id: weld.id, drawingId: isFree ? drawingId : null };
  });
  await updateRows(db, welds, moves);
}
