import { and, eq, isNotNull } from 'drizzle-orm';

import {
  alignmentOf,
  carried,
  inverseOf,
  type Alignment,
  type PointMatch,
} from '@/domain/alignment';
import { Refusal } from '@/domain/failures';
import { validate } from '@/domain/inputs/fields';
import { matchInput, revisionInput, type RevisionInput } from '@/domain/inputs/revision-input';
import { arrangementOf, pinColumns, type PinColumns } from '@/domain/pin-arrangement';
import type { Drawing, Id, Sheet } from '@/domain/records';
import {
  isOnRecord,
  isSuperseded,
  sheetOf,
  takenLabelError,
  type PastRevision,
} from '@/domain/revisions';

import { acceptAsPrinted } from '../amendments';
import { insertRows, updateRows } from '../bulk';
import { existing } from '../existing';
import { getDrawing } from '../queries/drawings';
import {
  getPastRevision,
  listEntryRevisions,
  listPastRevisions,
  listWeldsOnRevision,
} from '../queries/revisions';
import { drawings, revisionPins, revisions, welds } from '../schema';
import type { Db, Store } from '../store';
import { touchProject } from './touch-project';

type Pinned = Required<PinColumns> & { id: Id };

/** Files the current sheet among the past ones, with its pins as they are. Gives those pins. */
async function setAside(
  store: Store,
  db: Db,
  drawing: Drawing,
  past: readonly PastRevision[],
  toNext: Alignment | null,
): Promise<Pinned[]> {
  const revisionId = store.newId();
  await db.insert(revisions).values({
    ...sheetOf(drawing),
    id: revisionId,
    drawingId: drawing.id,
    sequence: (past.at(-1)?.sequence ?? 0) + 1,
    revision: drawing.revision,
    endedAt: store.now(),
    toNext,
  });
  const { id, pinX, pinY, balloonX, balloonY } = welds;
  const pins = await db
    .select({ id, pinX, pinY, balloonX, balloonY })
    .from(welds)
    .where(and(eq(welds.drawingId, drawing.id), isNotNull(pinX)));
  await insertRows(
    db,
    revisionPins,
    pins.map((pin) => ({ ...pin, revisionId, weldId: pin.id })),
  );
  return pins;
}

async function show(
  store: Store,
  db: Db,
  drawing: Drawing,
  sheet: Sheet & Pick<Drawing, 'revision'>,
  pins: readonly Pinned[],
): Promise<void> {
  await db
    .update(drawings)
    .set({ ...sheetOf(sheet), revision: sheet.revision })
    .where(eq(drawings.id, drawing.id));
  await updateRows(db, welds, pins);
  await acceptAsPrinted(
    db,
    pins.map(({ id }) => id),
  );
  await touchProject(db, drawing.projectId, store.now());
}

const carriedPin = (alignment: Alignment, pin: Pinned): Pinned => ({
  id: pin.id,
  ...pinColumns(carried(alignment, arrangementOf(pin))),
});

/** The sheet's files are staged already. It is no new drawing, so no free limit applies. */
export async function addRevision(
  store: Store,
  drawingId: Id,
  sheet: Sheet,
  input: RevisionInput,
  match: PointMatch | null,
): Promise<void> {
  const { revision } = validate(revisionInput, input);
  const points = validate(matchInput, match);
  await store.write(async (db) => {
    const drawing = existing(await getDrawing(db, drawingId), 'drawing');
    const past = await listPastRevisions(db, drawingId);
    const error = takenLabelError(revision, drawing, past);
    if (error) throw new Refusal(error, 'revision');
    const alignment = alignmentOf(drawing, sheet, points);
    const pins = await setAside(store, db, drawing, past, alignment);
    const moved = pins.map((pin) => carriedPin(alignment, pin));
    await show(store, db, drawing, { ...sheet, revision }, moved);
  });
}

/**
 * Goes back to the revision before the current one, which is named so that a second tap cannot go
 * back two. Its pins return exactly, and those placed since are carried back.
 */
export function revertTo(store: Store, revisionId: Id): Promise<void> {
  return store.write(async (db) => {
    const { drawingId } = existing(await getPastRevision(db, revisionId), 'revision');
    const drawing = existing(await getDrawing(db, drawingId), 'drawing');
    const past = await listPastRevisions(db, drawingId);
    const previous = past.findLast(isSuperseded);
    if (previous?.id !== revisionId) throw new Refusal('Only the latest revision can be reverted.');

    const back = inverseOf(previous.toNext);
    const pins = await setAside(store, db, drawing, past, null);
    const places = new Map(pins.map((pin) => [pin.id, carriedPin(back, pin)]));
    for (const weld of await listWeldsOnRevision(db, revisionId)) {
      if (weld.drawingId !== drawingId) continue;
      places.set(weld.id, { id: weld.id, ...pinColumns(arrangementOf(weld)) });
    }
    await show(store, db, drawing, previous, [...places.values()]);
    await db.delete(revisions).where(eq(revisions.id, revisionId));
  });
}

/** For a sheet that was added by mistake and reverted. */
export function deleteRevision(store: Store, id: Id): Promise<void> {
  return store.write(async (db) => {
    const past = existing(await getPastRevision(db, id), 'revision');
    const { projectId } = existing(await getDrawing(db, past.drawingId), 'drawing');
    if (isOnRecord(past, await listEntryRevisions(db, past.drawingId))) {
      throw new Refusal('This revision is part of the record, so it is kept.');
    }
    await db.delete(revisions).where(eq(revisions.id, id));
    await touchProject(db, projectId, store.now());
  });
}
