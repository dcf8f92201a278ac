import { eq } from 'drizzle-orm';
import type { z } from 'zod';

import { validate } from '@/domain/forms/fields';
import { inspectorInput, type InspectorInput } from '@/domain/inspectors/inspector-input';
import type { Id, StoredPath } from '@/domain/records';

import { getInspector, isInspectorInUse } from '../../queries/projects/inspectors';
import { requireRoomFor } from '../../queries/subscription/free-limits';
import { inspectors } from '../../schema';
import { existing } from '../../sql/existing';
import type { Db, Store } from '../../store';

export async function insertInspector(
  store: Store,
  db: Db,
  fields: z.output<typeof inspectorInput>,
): Promise<Id> {
  await requireRoomFor(db, { limit: 'inspectors' });
  const id = store.newId();
  await db.insert(inspectors).values({ ...fields, id, createdAt: store.now() });
  return id;
}

export async function createInspector(store: Store, input: InspectorInput): Promise<Id> {
  const fields = validate(inspectorInput, input);
  return store.write((db) => insertInspector(store, db, fields));
}

export async function updateInspector(store: Store, id: Id, input: InspectorInput): Promise<void> {
  const fields = validate(inspectorInput, input);
  await store.write(async (db) => {
    existing(await getInspector(db, id), 'inspector');
    await db.update(inspectors).set(fields).where(eq(inspectors.id, id));
  });
}

/** Puts a signature that was made for a report on its owner's profile. */
export function keepSignature(
  store: Store,
  { inspectorId, path }: { inspectorId: Id; path: StoredPath },
): Promise<void> {
  return store.write(async (db) => {
    existing(await getInspector(db, inspectorId), 'inspector');
    await db.update(inspectors).set({ signaturePath: path }).where(eq(inspectors.id, inspectorId));
  });
}

/** Deletes the profile, or archives it if a project or an entry names it. */
export function removeInspector(store: Store, id: Id): Promise<void> {
  return store.write(async (db) => {
    const isIt = eq(inspectors.id, id);
    if (await isInspectorInUse(db, id))
      await db.update(inspectors).set({ isArchived: true }).where(isIt);
    else await db.delete(inspectors).where(isIt);
  });
}

export function restoreInspector(store: Store, id: Id): Promise<void> {
  return store.write(async (db) => {
    await requireRoomFor(db, { limit: 'inspectors' });
    await db.update(inspectors).set({ isArchived: false }).where(eq(inspectors.id, id));
  });
}

/** No list shows the sample's inspector, so it goes with the last project that names it. */
export async function deleteUnusedSampleInspectors(db: Db): Promise<void> {
  for (const { id } of await db.select().from(inspectors).where(eq(inspectors.isSample, true)))
    if (!(await isInspectorInUse(db, id))) await db.delete(inspectors).where(eq(inspectors.id, id));
}
