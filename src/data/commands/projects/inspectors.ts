import { eq, sql } from 'drizzle-orm';
import type { z } from 'zod';

import { validate } from '@/domain/forms/fields';
import { inspectorInput, type InspectorInput } from '@/domain/inspectors/inspector-input';
import { isSamePerson } from '@/domain/inspectors/same-person';
import type { Id, StoredPath } from '@/domain/records';

import { getInspector, isInspectorInUse } from '../../queries/projects/inspectors';
import { requireRoomFor } from '../../queries/subscription/free-limits';
import { inspectors, projects } from '../../schema';
import { existing } from '../../sql/existing';
import type { Db, Store } from '../../store';

export async function insertInspector(
  store: Store,
  db: Db,
  fields: z.output<typeof inspectorInput>,
): Promise<Id> {
  await requireRoomFor(db, { limit: 'inspectors' });
  // One person keeps one profile, so that their entries and days stay theirs.
  const arrived = await db.select().from(inspectors).where(eq(inspectors.isFromFile, true));
  const same = arrived.find((each) => isSamePerson(each, { ...fields, isSample: false }));
  if (same) {
    const [certExpiry, company] = [
      fields.certExpiry ?? same.certExpiry,
      fields.company ?? same.company,
    ];
    await db
      .update(inspectors)
      .set({ ...fields, certExpiry, company, isFromFile: false, isArchived: false })
      .where(eq(inspectors.id, same.id));
    return same.id;
  }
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

/** Makes the profile the user's own, with any signature and seal that a file brought for it. */
export async function makeOwn(db: Db, id: Id): Promise<void> {
  await db
    .update(inspectors)
    .set({
      isFromFile: false,
      signaturePath: sql`coalesce(${inspectors.signaturePath}, ${inspectors.heldSignaturePath})`,
      sealPath: sql`coalesce(${inspectors.sealPath}, ${inspectors.heldSealPath})`,
      heldSignaturePath: null,
      heldSealPath: null,
    })
    .where(eq(inspectors.id, id));
}

/** "I am this person". No free limit gates it, as none gates a restore. */
export const claimInspector = (store: Store, id: Id): Promise<void> =>
  store.write((db) => makeOwn(db, id));

/** Takes "I am this person" back. The projects that were in that name ask again. */
export function disownInspector(store: Store, id: Id): Promise<void> {
  return store.write(async (db) => {
    const { signaturePath, sealPath } = existing(await getInspector(db, id), 'inspector');
    const held = { heldSignaturePath: signaturePath, heldSealPath: sealPath };
    await db
      .update(inspectors)
      .set({ ...held, isFromFile: true, signaturePath: null, sealPath: null })
      .where(eq(inspectors.id, id));
    await db.update(projects).set({ asksInspector: true }).where(eq(projects.inspectorId, id));
  });
}

/** Deletes the profile, or archives it if a project, an entry or a day names it. */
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
