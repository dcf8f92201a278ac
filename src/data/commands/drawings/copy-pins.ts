import { eq } from 'drizzle-orm';

import { validate } from '@/domain/forms/fields';
import { pieceName, pinCopyInput, type PinCopyInput } from '@/domain/pins/pin-copy';
import type { Id } from '@/domain/records';
import { numberOrTitle } from '@/domain/records/wording';
import { sheetOf } from '@/domain/revisions/revisions';
import { weldIdKey } from '@/domain/welds/weld-ids';
import { Refusal } from '@/lib/failures';

import { listDrawings } from '../../queries/drawings/drawings';
import { planPinCopy, type PinCopy } from '../../queries/drawings/pin-copy';
import { requireRoomFor } from '../../queries/subscription/free-limits';
import { drawings, welds } from '../../schema';
import { isOneOf } from '../../sql/conditions';
import { existing } from '../../sql/existing';
import type { Db, Store, Undo } from '../../store';
import { placeAfter } from '../sort-order';
import { touchProject } from '../touch-project';
import { insertWelds } from '../welds/new-welds';

export interface CopiedPins {
  drawingId: Id;
  count: number;
  undo: Undo;
}

/** It shares the sheet's files, which stay while any drawing names them. */
async function addPiece(store: Store, db: Db, { from, marks }: PinCopy, mark: string): Promise<Id> {
  const { projectId, revision } = from;
  const [name, register] = [pieceName(from, marks, mark), await listDrawings(db, projectId)];
  const nameKey = weldIdKey(numberOrTitle(name));
  const isThere =
    marks.some((each) => weldIdKey(each) === weldIdKey(mark)) ||
    register.some(
      (each) => each.title === name.title && weldIdKey(numberOrTitle(each)) === nameKey,
    );
  if (isThere)
    throw new Refusal(`This sheet has a piece ${mark} already. Enter another mark.`, 'pieceMark');
  await requireRoomFor(db, { limit: 'drawings', projectId });
  const id = store.newId();
  await db.insert(drawings).values({
    ...sheetOf(from),
    ...name,
    id,
    projectId,
    revision,
    sortOrder: placeAfter(register),
  });
  return id;
}

/** Makes a new weld, with no history, for each pin: all of them, or none. */
export async function copyPins(store: Store, fromId: Id, input: PinCopyInput): Promise<CopiedPins> {
  const { target, pieceMark, drawingId: chosenId } = validate(pinCopyInput, input);
  const mark = target === 'piece' ? pieceMark : null;
  if (!mark && chosenId === fromId) throw new Refusal('Choose another drawing.', 'drawingId');
  return store.write(async (db) => {
    const plan = existing(await planPinCopy(db, fromId, mark ? null : chosenId), 'drawing');
    if (plan.copies.length === 0) throw new Refusal('This drawing has no pins to copy.');
    const { projectId } = plan.from;
    const drawingId = mark ? await addPiece(store, db, plan, mark) : chosenId;
    const copies = plan.copies.map((copy) => ({ ...copy, drawingId, spool: mark }));
    const ids = await insertWelds(store, db, projectId, copies);
    const undo: Undo = () =>
      store.write(
        async (later) => {
          await later.delete(welds).where(isOneOf(welds.id, ids));
          if (mark) await later.delete(drawings).where(eq(drawings.id, drawingId));
          await touchProject(later, projectId, store.now());
        },
        { usesReserve: true },
      );
    return { drawingId, count: ids.length, undo };
  });
}
