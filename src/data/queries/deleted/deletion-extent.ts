import { and, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';

import type {
  DeletionExtent,
  DrawingExtent,
  ProjectExtent,
} from '@/domain/deleted/deletion-extent';
import type { Drawing, Id } from '@/domain/records';
import { compareNaturally } from '@/domain/welds/weld-ids';

import { countDeleted } from './deleted-items';
import { isListedIn, ofItsWeld } from './deleted-rows';
import {
  attachments,
  dayPhotos,
  deletedRecords,
  drawings,
  entries,
  photos,
  printedRecords,
  reports,
  revisions,
  welds,
} from '../../schema';
import { ofProjects } from '../../schema/backup-tables';
import { holdsAny } from '../../sql/conditions';
import type { Db } from '../../store';

const inOrder = (numbers: string[]): string[] => [...new Set(numbers)].sort(compareNaturally);

async function countWelds(
  db: Db,
  condition: SQL,
): Promise<Pick<DeletionExtent, 'weldCount' | 'entryCount' | 'photoCount'>> {
  const isOwn = inArray(entries.weldId, db.select({ id: welds.id }).from(welds).where(condition));
  const entryIds = db.select({ id: entries.id }).from(entries).where(isOwn);
  return {
    weldCount: await db.$count(welds, condition),
    entryCount: await db.$count(entries, isOwn),
    photoCount: await db.$count(photos, inArray(photos.entryId, entryIds)),
  };
}

async function issuedNumbers(db: Db, projectId: Id, condition?: SQL): Promise<string[]> {
  const rows = await db
    .select({ number: reports.number })
    .from(reports)
    .where(and(eq(reports.projectId, projectId), isNotNull(reports.issuedAt), condition));
  return rows.map(({ number }) => number);
}

export async function getDrawingExtent(
  db: Db,
  { id, projectId }: Pick<Drawing, 'id' | 'projectId'>,
): Promise<DrawingExtent> {
  const weldIds = db.select({ id: welds.id }).from(welds).where(eq(welds.drawingId, id));
  const printed = await db
    .selectDistinct({ numbers: printedRecords.reportNumbers })
    .from(printedRecords)
    .where(inArray(printedRecords.id, weldIds));
  const isDeletedHere = and(isListedIn(projectId), eq(ofItsWeld('drawingId'), id));
  const hasWeld = inArray(sql`${deletedRecords.row}->>'weldId'`, weldIds);
  return {
    ...(await countWelds(db, eq(welds.drawingId, id))),
    revisionCount: await db.$count(revisions, eq(revisions.drawingId, id)),
    deletedCount: await db.$count(deletedRecords, isDeletedHere),
    keepableCount: await db.$count(deletedRecords, and(isDeletedHere, hasWeld)),
    reportNumbers: inOrder([
      ...(await issuedNumbers(db, projectId, holdsAny(reports.includedDrawingIds, [id]))),
      ...printed.flatMap(({ numbers }) => numbers),
    ]),
  };
}

export async function getProjectExtent(db: Db, id: Id): Promise<ProjectExtent> {
  const counts = await countWelds(db, eq(welds.projectId, id));
  return {
    ...counts,
    photoCount: counts.photoCount + (await db.$count(dayPhotos, ofProjects(dayPhotos, [id])!)),
    drawingCount: await db.$count(drawings, eq(drawings.projectId, id)),
    attachmentCount: await db.$count(attachments, eq(attachments.projectId, id)),
    deletedCount: await countDeleted(db, id),
    reportNumbers: inOrder(await issuedNumbers(db, id)),
  };
}
