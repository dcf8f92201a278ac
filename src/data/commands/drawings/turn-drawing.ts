import { eq } from 'drizzle-orm';

import { pinPlace } from '@/domain/pins/pin-arrangement';
import type { Drawing, Sheet } from '@/domain/records';
import { turnedPin } from '@/domain/revisions/quarter-turns';
import { sheetOf } from '@/domain/revisions/revisions';
import { Refusal } from '@/lib/failures';

import { acceptAsPrinted } from '../../amendments';
import { listWeldsOnDrawing } from '../../queries/welds/welds';
import { drawings, welds } from '../../schema';
import { updateRows } from '../../sql/bulk';
import type { Db } from '../../store';

/** A drawing's sheet, and the turned copy of it, whose files are staged already. */
export interface SheetTurn {
  from: Sheet;
  to: Sheet;
}

/** Inside the caller's transaction. It stays the same revision, and its pins follow their joints. */
export async function turnDrawing(
  db: Db,
  drawing: Drawing,
  { from, to }: SheetTurn,
): Promise<void> {
  if (to.imagePath === from.imagePath) return;
  if (from.imagePath !== drawing.imagePath)
    throw new Refusal('This drawing’s sheet has changed. Open it and rotate it again.');
  const pinned = (await listWeldsOnDrawing(db, drawing.id)).filter(pinPlace);
  await db.update(drawings).set(sheetOf(to)).where(eq(drawings.id, drawing.id));
  await updateRows(
    db,
    welds,
    pinned.map((weld) => ({ id: weld.id, ...turnedPin(weld, drawing, to) })),
  );
  await acceptAsPrinted(
    db,
    pinned.map(({ id }) => id),
  );
}
