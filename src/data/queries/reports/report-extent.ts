import { and, count, eq, inArray, max, or, sql, type SQL } from 'drizzle-orm';

import type { Id, Photo } from '@/domain/records';
import { mappedDrawings, sortDrawings, type ReportChoices } from '@/domain/reports/report';
import { PHOTOS_WEIGHED, type ReportExtent } from '@/domain/reports/report-size';
import { openStatusIds } from '@/domain/statuses/fixed-statuses';
import type { CalendarDate } from '@/lib/dates';

import { isOnDays, reportCondition } from './report-scope';
import { amendments, entries, photos, welds } from '../../schema';
import { isOneOf } from '../../sql/conditions';
import type { Db } from '../../store';
import { listDays } from '../days/days';
import { listDrawings } from '../drawings/drawings';
import { listStatusLabels } from '../labels/labels';

/** How many welds are sampled to estimate the text of all. */
const WELDS_READ = 400;

/** `printedEntries` in SQL, near enough for a count. */
function entryCondition({ preset, hasHistory }: ReportChoices): SQL | undefined {
  const inPeriod = (performedAt: SQL): SQL =>
    preset.kind === 'daily' ? isOnDays(performedAt, preset) : sql`1`;
  const isLatest = sql`NOT EXISTS (
    SELECT 1 FROM entries AS later
    WHERE later.weldId = entries.weldId AND later.method = entries.method COLLATE NOCASE
      AND later.kind != 'note' AND ${inPeriod(sql`later.performedAt`)}
      AND (julianday(later.performedAt), later.sequence)
        > (julianday(entries.performedAt), entries.sequence))`;
  return and(inPeriod(sql`entries.performedAt`), hasHistory ? undefined : isLatest);
}

type Counts = ReportExtent['counts'];

/** Measures the text of the sampled welds. */
async function countText(
  db: Db,
  weldIds: readonly Id[],
  choices: ReportChoices,
): Promise<Pick<Counts, 'records' | 'entries' | 'characters' | 'dimensions'>> {
  const ofEntries = and(isOneOf(entries.weldId, weldIds), entryCondition(choices));
  const isDaily = choices.preset.kind === 'daily';
  const statusIds = isDaily ? openStatusIds(await listStatusLabels(db)) : choices.recordStatusIds;
  const noteworthy = or(
    inArray(entries.statusId, [...statusIds]),
    eq(entries.kind, 'note'),
    sql`entries.notes NOT NULL`,
    choices.hasPhotos ? sql`EXISTS (SELECT 1 FROM photos WHERE entryId = entries.id)` : undefined,
  );
  const hasRecord = or(
    // Only the current status is stored, which a Daily does not go by.
    isDaily ? undefined : isOneOf(welds.statusId, statusIds),
    inArray(
      welds.id,
      db.select({ id: entries.weldId }).from(entries).where(and(ofEntries, noteworthy)),
    ),
  );
  const isRecorded = and(isOneOf(welds.id, weldIds), hasRecord);
  const recordedIds = db.select({ id: welds.id }).from(welds).where(isRecorded);
  const [written] = await db
    .select({
      entries: count(),
      characters: sql<number>`total(length(observation)) + total(length(notes))`,
      dimensions: sql<number>`total((SELECT count(*) FROM dimensions WHERE entryId = entries.id))`,
    })
    .from(entries)
    .where(and(ofEntries, isDaily ? inArray(entries.weldId, recordedIds) : undefined));
  const records =
    choices.layout === 'full' && !isDaily ? weldIds.length : await db.$count(welds, isRecorded);
  return { entries: 0, characters: 0, dimensions: 0, ...written, records };
}

/**
 * Photos are counted in full, not sampled: a few welds may hold them all, and they are most of the
 * file.
 */
async function countPhotos(
  db: Db,
  ofWelds: SQL | undefined,
  choices: ReportChoices,
): Promise<Pick<ReportExtent, 'photoFileCount' | 'somePhotos'> & { shown: number }> {
  if (!choices.hasPhotos) return { shown: 0, photoFileCount: 0, somePhotos: [] };
  // Files have random names, so the first by name are a fair sample.
  const some = await db
    .select({
      path: photos.path,
      smallPath: photos.smallPath,
      files: sql<number>`count(*) OVER ()`,
      shown: sql<number>`sum(count(*)) OVER ()`,
    })
    .from(welds)
    .innerJoin(entries, eq(entries.weldId, welds.id))
    .innerJoin(photos, eq(photos.entryId, entries.id))
    .where(and(ofWelds, entryCondition(choices)))
    .groupBy(photos.path)
    .orderBy(photos.path)
    .limit(PHOTOS_WEIGHED);
  return { shown: some[0]?.shown ?? 0, photoFileCount: some[0]?.files ?? 0, somePhotos: some };
}

async function listDayPhotos(
  db: Db,
  projectId: Id,
  { preset, hasPhotos }: ReportChoices,
): Promise<Photo[]> {
  if (preset.kind !== 'daily' || !hasPhotos) return [];
  const days = await listDays(db, projectId, preset.from, preset.to ?? preset.from);
  return days.flatMap((day) => day.photos);
}

/** How much a report would hold, without reading its records. */
export async function getReportExtent(
  db: Db,
  projectId: Id,
  choices: ReportChoices,
  today: CalendarDate,
): Promise<ReportExtent> {
  const ofWelds = await reportCondition(db, projectId, choices, today);
  const [byDrawing, someWelds, drawings, { shown, ...files }, amendmentCount] = await Promise.all([
    db
      .select({ drawingId: welds.drawingId, count: count(), pinX: max(welds.pinX) })
      .from(welds)
      .where(ofWelds)
      .groupBy(welds.drawingId),
    // IDs are random, so the first by ID are a fair sample.
    db.select({ id: welds.id }).from(welds).where(ofWelds).orderBy(welds.id).limit(WELDS_READ),
    listDrawings(db, projectId),
    countPhotos(db, ofWelds, choices),
    db.$count(amendments, eq(amendments.projectId, projectId)),
  ]);
  const weldCount = byDrawing.reduce((sum, each) => sum + each.count, 0);
  const text = await countText(
    db,
    someWelds.map(({ id }) => id),
    choices,
  );
  const listed = sortDrawings(drawings, byDrawing, choices).shown;
  const share = weldCount / (someWelds.length || 1);
  return {
    ...files,
    dayPhotos: await listDayPhotos(db, projectId, choices),
    sheets: mappedDrawings(listed, byDrawing, choices).map(
      (each) => each.pdfPath ?? each.imagePath,
    ),
    counts: {
      welds: weldCount,
      records: share * text.records,
      entries: share * text.entries,
      historyLines:
        choices.hasHistory && choices.preset.kind !== 'daily' ? share * text.entries : 0,
      characters: share * text.characters,
      dimensions: share * text.dimensions,
      photos: shown,
      amendments: amendmentCount,
    },
  };
}
