import { and, eq, inArray, isNull, type Column, type SQL } from 'drizzle-orm';

import type { Attachment, AttachmentOwner } from '@/domain/attachments/attachment';
import type { Id } from '@/domain/records';
import { compareNaturally } from '@/domain/welds/weld-ids';
import { groupBy } from '@/lib/group-by';

import { attachmentLinks, attachmentPages, attachments, entries } from '../../schema';
import { isOneOf } from '../../sql/conditions';
import { rowsBy } from '../../sql/prepared';
import type { Db } from '../../store';

/** By name, in natural order. */
async function listWhere(db: Db, condition: SQL | undefined): Promise<Attachment[]> {
  const rows = await db.select().from(attachments).where(condition).orderBy(attachments.addedAt);
  if (rows.length === 0) return [];
  const ids = rows.map(({ id }) => id);
  const pages = groupBy(
    await db
      .select()
      .from(attachmentPages)
      .where(isOneOf(attachmentPages.attachmentId, ids))
      .orderBy(attachmentPages.pageNumber),
    ({ attachmentId }) => attachmentId,
  );
  return rows
    .map(({ addedAt, ...row }) => ({
      ...row,
      pages: (pages.get(row.id) ?? []).map(({ path, width, height }) => ({ path, width, height })),
    }))
    .sort((a, b) => compareNaturally(a.name, b.name));
}

export const listAttachments = (db: Db, projectId: Id): Promise<Attachment[]> =>
  listWhere(db, eq(attachments.projectId, projectId));

export const listAttachmentsById = (db: Db, ids: readonly Id[]): Promise<Attachment[]> =>
  listWhere(db, isOneOf(attachments.id, ids));

export const getAttachment = async (db: Db, id: Id): Promise<Attachment | null> =>
  (await listAttachmentsById(db, [id]))[0] ?? null;

export function isLinkOf({ entryId, welderId }: AttachmentOwner): SQL | undefined {
  const is = (column: Column, id?: Id | null): SQL => (id ? eq(column, id) : isNull(column));
  return and(is(attachmentLinks.entryId, entryId), is(attachmentLinks.welderId, welderId));
}

export function listAttachmentsOf(
  db: Db,
  owner: { entryId: Id } | { welderId: Id },
): Promise<Attachment[]> {
  const cited = db.select({ id: attachmentLinks.attachmentId }).from(attachmentLinks);
  return listWhere(db, inArray(attachments.id, cited.where(isLinkOf(owner))));
}

const linksOfWeld = rowsBy((db, weldId) =>
  db
    .select({ entryId: entries.id, attachmentId: attachmentLinks.attachmentId })
    .from(entries)
    .innerJoin(attachmentLinks, eq(attachmentLinks.entryId, entries.id))
    .where(eq(entries.weldId, weldId)),
);

export type EntryAttachment = Attachment & { entryId: Id };

/** Once for each of the weld's entries that cites it. */
export async function listWeldAttachments(db: Db, weldId: Id): Promise<EntryAttachment[]> {
  const links = groupBy(await linksOfWeld(db, weldId), ({ attachmentId }) => attachmentId);
  if (links.size === 0) return [];
  return (await listAttachmentsById(db, [...links.keys()])).flatMap(
    (attachment) =>
      links.get(attachment.id)?.map(({ entryId }) => ({ ...attachment, entryId })) ?? [],
  );
}
