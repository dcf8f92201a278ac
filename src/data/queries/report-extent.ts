import { and, count, countDistinct, eq, inArray, or, sql, type SQL } from 'drizzle-orm';

import type { Id } from '@/domain/records';
import { sortDrawings, type ReportChoices } from '@/domain/report';
import { PHOTOS_WEIGHED, type ReportExtent } from '@/domain/report-size';

import { holdsAny } from '../conditions';
import { amendments, dimensions, entries, photos, welds } from '../schema';
import type { Db } from '../store';
import { listDrawings } from './drawings';
import { isOnDays, reportCondition } from './report-scope';

/** `printedEntries` in SQL, near enough for a count. */
function entryCondition({ preset, hasHistory }: ReportChoices): SQL | undefined {
  const inPeriod = (performedAt: SQL): SQL =>
    preset.kind === 'daily' ? isOnDays(performedAt, preset) : sql`1`;
  const isLatest = sql`NOT EXISTS (
    SELECT 1 FROM entries AS later
    WHERE later.weldId = entries.weldId AND later.method = entries.method COLLATE NOCASE
      AND ${inPeriod(sql`later.performedAt`)}
      AND (julianday(later.performedAt), later.sequence)
        > (julianday(entries.performedAt), entries.sequence))`;
  return and(inPeriod(sql`entries.performedAt`), hasHistory ? undefined : isLatest);
}

/** How much a report would hold, without reading its records. */
export async function getReportExtent(
  db: Db,
  projectId: Id,
  choices: ReportChoices,
): Promise<ReportExtent> {
  const ofWelds = reportCondition(db, projectId, choices);
  const weldIds = db.select({ id: welds.id }).from(welds).where(ofWelds);
  const ofEntries = and(inArray(entries.weldId, weldIds), entryCondition(choices));
  const entryIds = db.select({ id: entries.id }).from(entries).where(ofEntries);
  const ofPhotos = choices.hasPhotos ? inArray(photos.entryId, entryIds) : sql`0`;

  const noteworthy = or(
    inArray(entries.statusId, [...choices.recordStatusIds]),
    sql`${entries.notes} NOT NULL`,
    inArray(entries.id, db.select({ id: photos.entryId }).from(photos).where(ofPhotos)),
  );
  const hasRecord = or(
    holdsAny(welds.listedUnder, choices.recordStatusIds),
    inArray(
      welds.id,
      db.select({ id: entries.weldId }).from(entries).where(and(ofEntries, noteworthy)),
    ),
  );
  const byDrawing = await db
    .select({ drawingId: welds.drawingId, count: count() })
    .from(welds)
    .where(ofWelds)
    .groupBy(welds.drawingId);
  const weldCount = byDrawing.reduce((sum, each) => sum + each.count, 0);
  const textLength = sql<number>`total(length(${entries.observation})) + total(length(${entries.notes}))`;
  const [written] = await db.select({ count: count(), textLength }).from(entries).where(ofEntries);
  const [shown] = await db
    .select({ count: count(), files: countDistinct(photos.path) })
    .from(photos)
    .where(ofPhotos);

  return {
    drawings: sortDrawings(await listDrawings(db, projectId), byDrawing, choices).shown,
    counts: {
      welds: weldCount,
      records:
        choices.layout === 'full' ? weldCount : await db.$count(welds, and(ofWelds, hasRecord)),
      entries: written?.count ?? 0,
      historyLines: choices.hasHistory ? (written?.count ?? 0) : 0,
      characters: written?.textLength ?? 0,
      dimensions: await db.$count(dimensions, inArray(dimensions.entryId, entryIds)),
      photos: shown?.count ?? 0,
      amendments: await db.$count(amendments, eq(amendments.projectId, projectId)),
    },
    photoFileCount: shown?.files ?? 0,
    // Files have random names, so the first by name are a fair sample.
    somePhotos: await db
      .selectDistinct({ path: photos.path, smallPath: photos.smallPath })
      .from(photos)
      .where(ofPhotos)
      .orderBy(photos.path)
      .limit(PHOTOS_WEIGHED),
  };
}
