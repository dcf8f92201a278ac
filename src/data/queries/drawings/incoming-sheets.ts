import { and, count, eq, isNotNull, isNull, sql } from 'drizzle-orm';

import { isInReview, type IncomingSheet } from '@/domain/drawing-sets/incoming-sheet';
import type { KnownDrawing } from '@/domain/drawing-sets/register-match';
import { reviewSet, type ReviewedSheet } from '@/domain/drawing-sets/review';
import type { Id } from '@/domain/records';
import { isSuperseded } from '@/domain/revisions/revisions';
import { groupBy } from '@/lib/group-by';

import { listProjectRevisions } from './revisions';
import { drawings, incomingSheets, welds } from '../../schema';
import type { Db } from '../../store';

const IN_ORDER = [incomingSheets.sortOrder, incomingSheets.pageNumber];

export const listIncomingSheets = async (db: Db, projectId: Id): Promise<IncomingSheet[]> =>
  db
    .select()
    .from(incomingSheets)
    .where(eq(incomingSheets.projectId, projectId))
    .orderBy(...IN_ORDER);

export const getIncomingSheet = async (db: Db, id: Id): Promise<IncomingSheet | null> =>
  (await db.select().from(incomingSheets).where(eq(incomingSheets.id, id)).get()) ?? null;

/** The next that the importer can work on, in any project. */
export const listSheetsToDo = async (
  db: Db,
  state: IncomingSheet['state'],
  most: number,
): Promise<IncomingSheet[]> =>
  db
    .select()
    .from(incomingSheets)
    .where(and(eq(incomingSheets.state, state), isNull(incomingSheets.failure)))
    .orderBy(...IN_ORDER)
    .limit(most);

export const hasIncomingSheets = async (db: Db): Promise<boolean> =>
  (await db.$count(incomingSheets)) > 0;

export type IncomingCounts = Record<'toReview' | 'queued' | 'held' | 'failed', number>;

export async function countIncomingSheets(db: Db, projectId: Id): Promise<IncomingCounts> {
  const hasFailed = sql<number>`${incomingSheets.failure} NOT NULL`;
  const groups = await db
    .select({ state: incomingSheets.state, hasFailed, size: count() })
    .from(incomingSheets)
    .where(eq(incomingSheets.projectId, projectId))
    .groupBy(incomingSheets.state, hasFailed);
  const counts = { toReview: 0, queued: 0, held: 0, failed: 0 };
  for (const group of groups) {
    if (isInReview(group)) counts.toReview += group.size;
    else if (group.hasFailed) counts.failed += group.size;
    else counts[group.state === 'held' ? 'held' : 'queued'] += group.size;
  }
  return counts;
}

/** The register as it will be once the sheets that are saved already have come in. */
async function listKnownDrawings(
  db: Db,
  projectId: Id,
  sheets: readonly IncomingSheet[],
): Promise<KnownDrawing[]> {
  const { id, number, title, revision, sortOrder } = drawings;
  const pinCount = db.$count(welds, and(eq(welds.drawingId, id), isNotNull(welds.pinX)));
  const [register, past] = await Promise.all([
    db
      .select({ id, number, title, revision, sortOrder, pinCount })
      .from(drawings)
      .where(eq(drawings.projectId, projectId))
      .orderBy(sortOrder),
    listProjectRevisions(db, projectId),
  ]);
  const superseded = groupBy(past.filter(isSuperseded), ({ drawingId }) => drawingId);
  const known = new Map<Id, KnownDrawing>();
  for (const drawing of register) {
    const labels = (superseded.get(drawing.id) ?? []).flatMap((each) => each.revision ?? []);
    known.set(drawing.id, {
      ...drawing,
      supersededRevisions: labels,
      hasPins: drawing.pinCount > 0,
    });
  }
  let last = register.at(-1)?.sortOrder ?? 0;
  for (const { plan, failure, ...sheet } of sheets) {
    const isOrphan = sheet.state === 'held' && !known.has(plan?.revisesId ?? '');
    if (!plan || failure || isOrphan) continue;
    const drawing = known.get(plan.revisesId ?? '') ?? {
      id: sheet.id,
      number: plan.number || null,
      title: plan.title,
      sortOrder: ++last,
      supersededRevisions: [],
      hasPins: false,
    };
    known.set(drawing.id, { ...drawing, revision: plan.revision || null });
  }
  return [...known.values()];
}

export interface DrawingSet {
  sheets: IncomingSheet[];
  reviewed: ReviewedSheet[];
}

export async function getDrawingSet(db: Db, projectId: Id): Promise<DrawingSet> {
  const sheets = await listIncomingSheets(db, projectId);
  return { sheets, reviewed: reviewSet(sheets, await listKnownDrawings(db, projectId, sheets)) };
}
