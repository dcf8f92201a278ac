import { and, eq, inArray, notInArray } from 'drizzle-orm';

import {
  attachmentNameInput,
  attachmentInput,
  type AttachmentFile,
  type AttachmentOwner,
} from '@/domain/attachments/attachment';
import { validate } from '@/domain/forms/fields';
import type { Id } from '@/domain/records';

import { getAttachment, isLinkOf } from '../queries/attachments/attachments';
import { getProject } from '../queries/projects/projects';
import { attachmentLinks, attachmentPages, attachments, entries } from '../schema';
import { touchProject } from './touch-project';
import { insertRows } from '../sql/bulk';
import { isOneOf } from '../sql/conditions';
import { existing } from '../sql/existing';
import type { Db, Store } from '../store';

async function insertPages(store: Store, db: Db, id: Id, file: AttachmentFile): Promise<void> {
  const pages = file.pages.map((page, index) => {
    return { ...page, id: store.newId(), attachmentId: id, pageNumber: index + 1 };
  });
  await insertRows(db, attachmentPages, pages);
}

async function findOrInsert(
  store: Store,
  db: Db,
  projectId: Id,
  file: AttachmentFile,
): Promise<Id> {
  const [known] = await db
    .select({ id: attachments.id })
    .from(attachments)
    .where(and(eq(attachments.projectId, projectId), eq(attachments.path, file.path)));
  if (known) return known.id;
  const id = store.newId();
  await insertRows(db, attachments, [{ ...file, id, projectId, addedAt: store.now() }]);
  await insertPages(store, db, id, file);
  return id;
}

const ownerKey = ({ entryId, welderId }: AttachmentOwner): string => entryId ?? welderId ?? '';

/** Has each owner cite each file, once, inside the caller's transaction. Returns the attachments' IDs. */
export async function linkAttachments(
  store: Store,
  db: Db,
  projectId: Id,
  files: readonly AttachmentFile[],
  owners: readonly AttachmentOwner[],
): Promise<Id[]> {
  const ids: Id[] = [];
  for (const file of owners.length > 0 ? files : []) {
    const attachmentId = await findOrInsert(store, db, projectId, file);
    const links = await db
      .select()
      .from(attachmentLinks)
      .where(eq(attachmentLinks.attachmentId, attachmentId));
    const citing = new Set(links.map(ownerKey));
    const added = owners
      .filter((owner) => !citing.has(ownerKey(owner)) && citing.add(ownerKey(owner)))
      .map(({ entryId, welderId }) => ({ id: store.newId(), attachmentId, entryId, welderId }));
    await insertRows(db, attachmentLinks, added);
    if (added.length > 0) await touchProject(db, projectId, store.now());
    ids.push(attachmentId);
  }
  return ids;
}

/** For a form's save: the owner then cites these and no others. */
export async function setAttachments(
  store: Store,
  db: Db,
  projectId: Id,
  files: readonly AttachmentFile[],
  owner: { entryId: Id } | { welderId: Id },
): Promise<void> {
  const ids = await linkAttachments(store, db, projectId, files, [owner]);
  const removed = await db
    .delete(attachmentLinks)
    .where(and(isLinkOf(owner), notInArray(attachmentLinks.attachmentId, ids)))
    .returning({ id: attachmentLinks.id });
  if (removed.length > 0) await touchProject(db, projectId, store.now());
}

/** For a merge of two welders. */
export async function moveWelderAttachments(db: Db, fromId: Id, toId: Id): Promise<void> {
  const { attachmentId, welderId } = attachmentLinks;
  const held = db.select({ attachmentId }).from(attachmentLinks).where(eq(welderId, toId));
  await db.delete(attachmentLinks).where(and(eq(welderId, fromId), inArray(attachmentId, held)));
  await db.update(attachmentLinks).set({ welderId: toId }).where(eq(welderId, fromId));
}

export async function attach(
  store: Store,
  projectId: Id,
  file: AttachmentFile,
  owners: readonly AttachmentOwner[],
): Promise<void> {
  const files = [validate(attachmentInput, file)];
  const entryIds = [...new Set(owners.flatMap(({ entryId }) => entryId ?? []))];
  await store.write(async (db) => {
    existing(await getProject(db, projectId), 'project');
    const found = await db.$count(entries, isOneOf(entries.id, entryIds));
    if (found < entryIds.length) existing(null, 'entry');
    await linkAttachments(store, db, projectId, files, owners);
  });
}

function changeAttachment(
  store: Store,
  id: Id,
  change: (db: Db) => Promise<unknown>,
): Promise<void> {
  return store.write(
    async (db) => {
      const { projectId } = existing(await getAttachment(db, id), 'attachment');
      await change(db);
      await touchProject(db, projectId, store.now());
    },
    { usesReserve: true },
  );
}

export async function renameAttachment(
  store: Store,
  id: Id,
  input: { name: string },
): Promise<void> {
  const values = validate(attachmentNameInput, input);
  await changeAttachment(store, id, (db) =>
    db.update(attachments).set(values).where(eq(attachments.id, id)),
  );
}

/** For a report that the lab has reissued. It keeps its name, and all that cites it. */
export async function replaceAttachmentFile(
  store: Store,
  id: Id,
  input: AttachmentFile,
): Promise<void> {
  const file = validate(attachmentInput, input);
  await changeAttachment(store, id, async (db) => {
    await db
      .update(attachments)
      .set({ path: file.path, byteCount: file.byteCount })
      .where(eq(attachments.id, id));
    await db.delete(attachmentPages).where(eq(attachmentPages.attachmentId, id));
    await insertPages(store, db, id, file);
  });
}

/** From that owner alone. Its files go if nothing else cites it. */
export const detach = (store: Store, id: Id, owner: AttachmentOwner): Promise<void> =>
  changeAttachment(store, id, (db) =>
    db.delete(attachmentLinks).where(and(eq(attachmentLinks.attachmentId, id), isLinkOf(owner))),
  );

/** From everything that cites it. */
export const deleteAttachment = (store: Store, id: Id): Promise<void> =>
  changeAttachment(store, id, (db) => db.delete(attachments).where(eq(attachments.id, id)));
