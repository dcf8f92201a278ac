import { and, eq, isNotNull } from 'drizzle-orm';

import type { IncomingSheet } from '@/domain/drawing-sets/incoming-sheet';
import { compareRevisions } from '@/domain/drawing-sets/revision-order';
import type { Id, Sheet } from '@/domain/records';
import type { PointMatch } from '@/domain/revisions/alignment';
import type { RevisionInput } from '@/domain/revisions/revision-input';

import { deleteIncomingSheets } from './review';
import { getDrawing } from '../../queries/drawings/drawings';
import { getIncomingSheet } from '../../queries/drawings/incoming-sheets';
import { incomingSheets, welds } from '../../schema';
import { updateRows } from '../../sql/bulk';
import type { Db, Store } from '../../store';
import { insertDrawings } from '../drawings/drawings';
import { insertRevision } from '../drawings/revisions';

/** Whether the user has that drawing open, and so may be about to pin it. */
export type IsInUse = (drawingId: Id) => boolean;

/** A sheet is replaced unseen only where it has no pins and the new one is surely its successor. */
export async function needsCheck(
  db: Db,
  { plan }: IncomingSheet,
  isInUse: IsInUse,
): Promise<boolean> {
  const drawing = plan?.revisesId && (await getDrawing(db, plan.revisesId));
  if (!plan || !drawing) return false;
  const { order, isSure } = compareRevisions(plan.revision, drawing.revision ?? '');
  if (plan.isUnsure || !isSure || order <= 0 || isInUse(drawing.id)) return true;
  return (await db.$count(welds, and(eq(welds.drawingId, drawing.id), isNotNull(welds.pinX)))) > 0;
}

const hold = (db: Db, id: Id): Promise<void> =>
  updateRows(db, incomingSheets, [{ id, state: 'held' }]);

export const holdSheet = (store: Store, id: Id): Promise<void> => store.write((db) => hold(db, id));

/**
 * Makes a queued sheet a drawing or a revision, of files that are staged already. It does nothing if
 * the user has discarded the sheet meanwhile.
 */
export function finishSheet(store: Store, id: Id, sheet: Sheet, isInUse: IsInUse): Promise<void> {
  return store.write(async (db) => {
    const incoming = await getIncomingSheet(db, id);
    if (!incoming?.plan) return;
    if (await needsCheck(db, incoming, isInUse)) return hold(db, id);
    const { plan, projectId } = incoming;
    const revised = plan.revisesId && (await getDrawing(db, plan.revisesId));
    if (revised) await insertRevision(store, db, revised.id, sheet, plan, null);
    else await insertDrawings(store, db, projectId, [{ id, sheet, input: plan }]);
    await deleteIncomingSheets(db, [id]);
  });
}

/** `addRevision` for a held sheet, once the user has seen it. */
export function addHeldRevision(
  store: Store,
  { heldId, drawingId }: Record<'heldId' | 'drawingId', Id>,
  sheet: Sheet,
  input: RevisionInput,
  match: PointMatch | null,
): Promise<void> {
  return store.write(async (db) => {
    await insertRevision(store, db, drawingId, sheet, input, match);
    await deleteIncomingSheets(db, [heldId]);
  });
}
