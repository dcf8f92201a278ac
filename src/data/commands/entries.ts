import { eq } from 'drizzle-orm';

import { entryInput, type EntryInput, type ValidEntry } from '@/domain/inputs/entry-input';
import { validate } from '@/domain/inputs/fields';
import type { Entry, Id } from '@/domain/records';
import { DEFAULT_METHOD, nextSequence } from '@/domain/status';

import { existing } from '../existing';
import { getDrawing } from '../queries/drawings';
import { getEntry, getStatusHistory } from '../queries/entries';
import { getProjectInspector } from '../queries/inspectors';
import { getDisposition, getStatusLabel } from '../queries/labels';
import { getWeld } from '../queries/welds';
import { dimensions, entries, photos } from '../schema';
import type { Db, Store } from '../store';
import { touchProject } from './touch-project';
import { refreshStatus } from './weld-status';

type DispositionWords = Pick<Entry, 'dispositionName' | 'statusId' | 'statusName'>;

async function dispositionWords(db: Db, dispositionId: Id | null): Promise<DispositionWords> {
  if (!dispositionId) return { dispositionName: null, statusId: null, statusName: null };
  const { name, statusId } = existing(await getDisposition(db, dispositionId), 'disposition');
  const status = statusId ? await getStatusLabel(db, statusId) : null;
  return { dispositionName: name, statusId, statusName: status?.name ?? null };
}

async function insertParts(
  store: Store,
  db: Db,
  entryId: Id,
  parts: Pick<ValidEntry, 'dimensions' | 'photos'>,
): Promise<void> {
  for (const [sortOrder, dimension] of parts.dimensions.entries()) {
    await db.insert(dimensions).values({ ...dimension, entryId, sortOrder });
  }
  for (const [sortOrder, photo] of parts.photos.entries()) {
    await db.insert(photos).values({ ...photo, id: store.newId(), entryId, sortOrder });
  }
}

/** Writes an entry in the name of the project's inspector, inside the caller's transaction. */
export async function insertEntry(
  store: Store,
  db: Db,
  weldId: Id,
  entry: ValidEntry,
): Promise<Id> {
  const weld = existing(await getWeld(db, weldId), 'weld');
  const inspector = existing(await getProjectInspector(db, weld.projectId), 'inspector');
  const drawing = weld.drawingId ? await getDrawing(db, weld.drawingId) : null;
  const history = await getStatusHistory(db, weldId);
  const [id, createdAt] = [store.newId(), store.now()];
  await db.insert(entries).values({
    ...entry,
    ...(await dispositionWords(db, entry.dispositionId)),
    id,
    weldId,
    createdAt,
    sequence: nextSequence(history.entries, history.byHand),
    method: DEFAULT_METHOD,
    inspectorId: inspector.id,
    inspectorName: inspector.name,
    inspectorCert: inspector.certNumber,
    welderId: weld.welderId,
    drawingRevision: drawing?.revision ?? null,
  });
  await insertParts(store, db, id, entry);
  await refreshStatus(db, weldId);
  await touchProject(db, weld.projectId, createdAt);
  return id;
}

export async function addEntry(store: Store, weldId: Id, input: EntryInput): Promise<Id> {
  const entry = validate(entryInput, input);
  return store.write((db) => insertEntry(store, db, weldId, entry));
}

async function settleWeld(store: Store, db: Db, weldId: Id): Promise<void> {
  await refreshStatus(db, weldId);
  await touchProject(db, existing(await getWeld(db, weldId), 'weld').projectId, store.now());
}

/** The entry keeps the words it copied, unless the user picks another disposition. */
export async function updateEntry(store: Store, id: Id, input: EntryInput): Promise<void> {
  const { dimensions: newDimensions, photos: newPhotos, ...fields } = validate(entryInput, input);
  await store.write(async (db) => {
    const { weldId, dispositionId } = existing(await getEntry(db, id), 'entry');
    const words =
      fields.dispositionId === dispositionId
        ? {}
        : await dispositionWords(db, fields.dispositionId);
    await db
      .update(entries)
      .set({ ...fields, ...words, editedAt: store.now() })
      .where(eq(entries.id, id));
    await db.delete(dimensions).where(eq(dimensions.entryId, id));
    await db.delete(photos).where(eq(photos.entryId, id));
    await insertParts(store, db, id, { dimensions: newDimensions, photos: newPhotos });
    await settleWeld(store, db, weldId);
  });
}

export function deleteEntry(store: Store, id: Id): Promise<void> {
  return store.write(async (db) => {
    const { weldId } = existing(await getEntry(db, id), 'entry');
    await db.delete(entries).where(eq(entries.id, id));
    await settleWeld(store, db, weldId);
  });
}
