import { and, eq, getTableColumns, isNotNull, notInArray, sql, type SQL } from 'drizzle-orm';

import type { Attachment } from '@/domain/attachments/attachment';
import type { Citation, CitedAttachment } from '@/domain/attachments/citations';
import type { Entry, Id } from '@/domain/records';
import { searchKey } from '@/domain/welds/search-key';
import { isSameStage } from '@/domain/welds/stages';
import { groupBy } from '@/lib/group-by';

import { getAttachment, listAttachments } from './attachments';
import {
  attachmentLinks,
  attachments,
  drawings,
  entries,
  projects,
  welderProfiles,
  welds,
} from '../../schema';
import { isOneOf } from '../../sql/conditions';
import type { Db } from '../../store';

/** `W-012`, or `12 (P-1201-03)` where IDs restart on each drawing. */
const WELD_NAME = sql<string>`${welds.code} || coalesce((
  SELECT ' (' || coalesce(${drawings.number}, ${drawings.title}, ${welds.loggedDrawing}) || ')'
  FROM ${projects} LEFT JOIN ${drawings} ON ${drawings.id} = ${welds.drawingId}
  WHERE ${projects.id} = ${welds.projectId} AND ${projects.weldIdScope} = 'drawing'), '')`;

export async function listCitations(
  db: Db,
  condition: SQL,
): Promise<(Citation & { attachmentId: Id; name: string })[]> {
  return db
    .select({
      ...getTableColumns(attachmentLinks),
      name: attachments.name,
      weldId: entries.weldId,
      weldCode: WELD_NAME,
      stamp: welderProfiles.stamp,
    })
    .from(attachmentLinks)
    .innerJoin(attachments, eq(attachments.id, attachmentLinks.attachmentId))
    .leftJoin(welderProfiles, eq(welderProfiles.id, attachmentLinks.welderId))
    .leftJoin(entries, eq(entries.id, attachmentLinks.entryId))
    .leftJoin(welds, eq(welds.id, entries.weldId))
    .where(condition)
    .orderBy(welds.sortKey, welderProfiles.stamp);
}

async function withCitations(db: Db, files: readonly Attachment[]): Promise<CitedAttachment[]> {
  if (files.length === 0) return [];
  const ids = files.map(({ id }) => id);
  const links = await listCitations(db, isOneOf(attachmentLinks.attachmentId, ids));
  const byFile = groupBy(links, (link) => link.attachmentId);
  return files.map((file) => ({ ...file, citations: byFile.get(file.id) ?? [] }));
}

export const listCitedAttachments = async (db: Db, projectId: Id): Promise<CitedAttachment[]> =>
  withCitations(db, await listAttachments(db, projectId));

export async function getCitedAttachment(db: Db, id: Id): Promise<CitedAttachment | null> {
  const file = await getAttachment(db, id);
  return (await withCitations(db, file ? [file] : []))[0] ?? null;
}

export const countLinks = async (db: Db, id: Id): Promise<number> =>
  db.$count(attachmentLinks, eq(attachmentLinks.attachmentId, id));

/** The project's entries of that method and report number that do not cite the file. */
export async function listEntriesLacking(
  db: Db,
  projectId: Id,
  path: string,
  { method, reportNumber }: Pick<Entry, 'method' | 'reportNumber'>,
): Promise<{ entryId: Id; weldCode: string }[]> {
  if (!reportNumber) return [];
  const citing = db
    .select({ id: attachmentLinks.entryId })
    .from(attachmentLinks)
    .innerJoin(attachments, eq(attachments.id, attachmentLinks.attachmentId))
    .where(and(eq(attachments.path, path), isNotNull(attachmentLinks.entryId)));
  const rows = await db
    .select({
      entryId: entries.id,
      weldCode: WELD_NAME,
      method: entries.method,
      reportNumber: entries.reportNumber,
    })
    .from(welds)
    .innerJoin(entries, eq(entries.weldId, welds.id))
    .where(
      and(
        eq(welds.projectId, projectId),
        isNotNull(entries.reportNumber),
        notInArray(entries.id, citing),
      ),
    )
    .orderBy(welds.sortKey);
  const key = searchKey(reportNumber);
  return rows.filter(
    (row) => searchKey(row.reportNumber ?? '') === key && isSameStage(row.method, method),
  );
}
