import { eq } from 'drizzle-orm';

import { validate } from '@/domain/forms/fields';
import { arrangementOf, pinColumns, pinPlace } from '@/domain/pins/pin-arrangement';
import type { Drawing, Id, Sheet, Weld } from '@/domain/records';
import {
  alignmentOf,
  chained,
  inverseOf,
  type Alignment,
  type PointMatch,
} from '@/domain/revisions/alignment';
import { asStored, turnedPin, UNTURNED } from '@/domain/revisions/quarter-turns';
import { matchInput, revisionInput, type RevisionInput } from '@/domain/revisions/revision-input';
import { outcomeOf } from '@/domain/revisions/revision-outcome';
import {
  alignmentBackTo,
  isOnRecord,
  isSuperseded,
  revisionName,
  sheetOf,
  takenLabelError,
  type PastRevision,
} from '@/domain/revisions/revisions';
import { Refusal } from '@/lib/failures';

import { dropWaitingRevisions } from './drop-waiting-revisions';
import { acceptAsPrinted } from '../../amendments';
import { getDrawing, getDrawingWithRevisionId } from '../../queries/drawings/drawings';
import {
  getOutcomeOfReturn,
  getPastRevision,
  listInspectedRevisionIds,
  listPastRevisions,
} from '../../queries/drawings/revisions';
import { listWeldsOnDrawing } from '../../queries/welds/welds';
import { drawings, revisionPins, revisions, welds } from '../../schema';
import { insertRows, updateRows } from '../../sql/bulk';
import { existing } from '../../sql/existing';
import type { Db, Store } from '../../store';
import { touchProject } from '../touch-project';

interface Sheets {
  drawing: Drawing & { revisionId: Id };
  past: PastRevision[];
}

const readSheets = async (db: Db, drawingId: Id): Promise<Sheets> => ({
  drawing: existing(await getDrawingWithRevisionId(db, drawingId), 'drawing'),
  past: await listPastRevisions(db, drawingId),
});

interface SheetChange {
  next: Sheet & Pick<PastRevision, 'id' | 'revision'>;
  /** From the current sheet onto the next. */
  alignment: Alignment;
  /** What becomes of the outgoing sheet. */
  fate: 'superseded' | 'reverted';
  /** At their places on the next sheet, or with none. */
  moved: readonly Weld[];
}

/** Stores the current sheet as a past revision, with its pins as they are. */
async function storeAsPastRevision(
  store: Store,
  db: Db,
  { drawing, past }: Sheets,
  { next, fate, ...change }: SheetChange,
): Promise<void> {
  const { revisionId } = drawing;
  const alignment = asStored(change.alignment, drawing, next);
  const back = inverseOf(alignment);
  await updateRows(
    db,
    revisions,
    past.flatMap(({ id, fromCurrent }) =>
      fromCurrent ? { id, fromCurrent: chained(back, fromCurrent) } : [],
    ),
  );
  await db.insert(revisions).values({
    ...sheetOf(drawing),
    id: revisionId,
    drawingId: drawing.id,
    sequence: (past.at(-1)?.sequence ?? 0) + 1,
    revision: drawing.revision,
    endedAt: store.now(),
    ...(fate === 'superseded' ? { toNext: alignment } : { fromCurrent: back }),
  });
  const pinned = (await listWeldsOnDrawing(db, drawing.id)).filter(pinPlace);
  await insertRows(
    db,
    revisionPins,
    pinned.map((weld) => ({ ...turnedPin(weld, drawing, UNTURNED), revisionId, weldId: weld.id })),
  );
}

async function changeSheet(
  store: Store,
  db: Db,
  sheets: Sheets,
  change: SheetChange,
): Promise<void> {
  const [{ drawing }, { next, moved }] = [sheets, change];
  await storeAsPastRevision(store, db, sheets, change);
  await db
    .update(drawings)
    .set({ ...sheetOf(next), revision: next.revision, revisionId: next.id })
    .where(eq(drawings.id, drawing.id));
  await updateRows(
    db,
    welds,
    moved.map((weld) => ({ id: weld.id, ...pinColumns(arrangementOf(weld)) })),
  );
  await acceptAsPrinted(
    db,
    moved.map(({ id }) => id),
  );
  await touchProject(db, drawing.projectId, store.now());
}

/** The sheet's files are staged already. It is no new drawing, so no free limit applies. */
export async function insertRevision(
  store: Store,
  db: Db,
  drawingId: Id,
  sheet: Sheet,
  input: RevisionInput,
  match: PointMatch | null,
): Promise<void> {
  const { revision } = validate(revisionInput, input);
  const points = validate(matchInput, match);
  const sheets = await readSheets(db, drawingId);
  const error = takenLabelError(revision, sheets.drawing, sheets.past);
  if (error) throw new Refusal(error, 'revision');
  const alignment = alignmentOf(sheets.drawing, sheet, points);
  const { following, fallen } = outcomeOf(await listWeldsOnDrawing(db, drawingId), alignment);
  await changeSheet(store, db, sheets, {
    next: { ...sheet, id: store.newId(), revision },
    alignment,
    fate: 'superseded',
    moved: [...following, ...fallen],
  });
  await dropWaitingRevisions(db, drawingId, revision);
}

export const addRevision = (
  store: Store,
  drawingId: Id,
  sheet: Sheet,
  input: RevisionInput,
  match: PointMatch | null,
): Promise<void> => store.write((db) => insertRevision(store, db, drawingId, sheet, input, match));

/** The pins that were on it return exactly, and those placed since are carried over. */
async function returnTo(store: Store, db: Db, sheets: Sheets, next: PastRevision): Promise<void> {
  const { returning, following, fallen } = await getOutcomeOfReturn(db, next);
  await changeSheet(store, db, sheets, {
    next,
    alignment: alignmentBackTo(next, sheets.drawing) ?? alignmentOf(sheets.drawing, next, null),
    fate: isSuperseded(next) ? 'reverted' : 'superseded',
    moved: [...returning, ...following, ...fallen],
  });
  await db.delete(revisions).where(eq(revisions.id, next.id));
}

/**
 * Reverts to the previous revision. It takes that one's ID, so that a second tap cannot go back
 * two.
 */
export function revertTo(store: Store, id: Id): Promise<void> {
  return store.write(async (db) => {
    const previous = existing(await getPastRevision(db, id), 'revision');
    const sheets = await readSheets(db, previous.drawingId);
    if (sheets.past.findLast(isSuperseded)?.id !== id)
      throw new Refusal('Only the latest revision can be reverted.');
    await returnTo(store, db, sheets, previous);
  });
}

/** A reverted revision supersedes the current one. */
export function makeCurrentAgain(store: Store, id: Id): Promise<void> {
  return store.write(async (db) => {
    const reverted = existing(await getPastRevision(db, id), 'revision');
    if (reverted.toNext) throw new Refusal('Only a reverted revision can be made current again.');
    const sheets = await readSheets(db, reverted.drawingId);
    if (reverted.revision && takenLabelError(reverted.revision, sheets.drawing, sheets.past)) {
      throw new Refusal(
        `This drawing has another ${revisionName(reverted)} now. Revert or relabel that one first.`,
      );
    }
    await returnTo(store, db, sheets, reverted);
  });
}

/** For a sheet that was added by mistake and reverted. */
export function deleteRevision(store: Store, id: Id): Promise<void> {
  return store.write(
    async (db) => {
      const past = existing(await getPastRevision(db, id), 'revision');
      const { projectId } = existing(await getDrawing(db, past.drawingId), 'drawing');
      if (isOnRecord(past, await listInspectedRevisionIds(db, past.drawingId))) {
        throw new Refusal('This revision is part of the record, so it is kept.');
      }
      await db.delete(revisions).where(eq(revisions.id, id));
      await touchProject(db, projectId, store.now());
    },
    { usesReserve: true },
  );
}
