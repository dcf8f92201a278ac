import { arrangementOf, pinColumns } from '@/domain/pins/pin-arrangement';
import type { Weld } from '@/domain/records';
import { carried } from '@/domain/revisions/alignment';
import { alignmentOntoCurrent, type PastRevision } from '@/domain/revisions/revisions';

import type { drawings, PlacedOn } from '../../schema';
import type { Db } from '../../store';
import { getDrawingWithRevisionId } from '../drawings/drawings';
import { listPastRevisions } from '../drawings/revisions';

/** Those that are being restored along with the weld, and are not saved yet. */
interface UnsavedSheets {
  drawings: (typeof drawings.$inferSelect)[];
  past: PastRevision[];
}

/** Where a pin that was placed on that sheet belongs now. It has no place if that is not known. */
export async function pinOnCurrentSheet(
  db: Db,
  weld: Weld,
  placedOn: PlacedOn,
  unsaved: UnsavedSheets = { drawings: [], past: [] },
): Promise<ReturnType<typeof pinColumns>> {
  const [{ drawingId }, place] = [weld, arrangementOf(weld)];
  if (!drawingId || !place.pin || !placedOn.sheetId) return pinColumns(place);
  const restored = unsaved.drawings.find(({ id }) => id === drawingId);
  const drawing = restored ?? (await getDrawingWithRevisionId(db, drawingId));
  const past = restored ? unsaved.past : await listPastRevisions(db, drawingId);
  const alignment = drawing && alignmentOntoCurrent(placedOn, drawing, past);
  return pinColumns(alignment ? carried(alignment, place) : { pin: null, balloon: null });
}
