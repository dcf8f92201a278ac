import { and, eq, isNotNull } from 'drizzle-orm';

import { drawingFinder } from '@/domain/drawings/drawing-numbers';
import type { Drawing, Id } from '@/domain/records';

import { drawings, welds } from '../../schema';
import { updateRows } from '../../sql/bulk';
import type { Db } from '../../store';

/**
 * After a drawing is added or renumbered: imported welds that wait for its number join it, and
 * those that came by a number or sheet that now means another drawing, and have no pin, leave theirs.
 */
export async function attachLoggedWelds(
  db: Db,
  projectId: Id,
  former?: Pick<Drawing, 'id' | 'number' | 'title'>,
): Promise<void> {
  const identity = { id: welds.id, drawingId: welds.drawingId, codeKey: welds.codeKey };
  const ofProject = eq(welds.projectId, projectId);
  const logged = await db
    .select({ ...identity, number: welds.loggedDrawing, pinX: welds.pinX })
    .from(welds)
    .where(and(ofProject, isNotNull(welds.loggedDrawing)));
  if (logged.length === 0) return;
  const register = await db
    .select()
    .from(drawings)
    .where(eq(drawings.projectId, projectId))
    .orderBy(drawings.sortOrder);
  // Newly added drawings are at the end of the register, and have no welds.
  const inUse = new Set(logged.map(({ drawingId }) => drawingId));
  const formerRegister = former
    ? register.map((drawing) => (drawing.id === former.id ? { ...drawing, ...former } : drawing))
    : register.slice(0, 1 + register.findLastIndex(({ id }) => inUse.has(id)));
  const numbers = logged.map(({ number }) => number);
  const [find, findFormer] = [
    drawingFinder(register, numbers),
    drawingFinder(formerRegister, numbers),
  ];
  const moving = logged.filter(({ drawingId, number, pinX }) => {
    const wasPutThereByHand = drawingId !== null && findFormer(number) !== drawingId;
    return pinX === null && find(number) !== drawingId && !wasPutThereByHand;
  });
  // Detaches all before attaching any, since the same IDs may be on both drawings.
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
