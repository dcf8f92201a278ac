import { eq, getTableColumns } from 'drizzle-orm';

import type { Entry, Id, Weld } from '@/domain/records';
import type { PastRevision } from '@/domain/revisions';

import { drawings, entries, revisionPins, revisions, welds } from '../schema';
import type { Db } from '../store';

/** Oldest first. */
export async function listPastRevisions(db: Db, drawingId: Id): Promise<PastRevision[]> {
  return db
    .select()
    .from(revisions)
    .where(eq(revisions.drawingId, drawingId))
    .orderBy(revisions.sequence);
}

export async function listProjectRevisions(db: Db, projectId: Id): Promise<PastRevision[]> {
  return db
    .select(getTableColumns(revisions))
    .from(revisions)
    .innerJoin(drawings, eq(drawings.id, revisions.drawingId))
    .where(eq(drawings.projectId, projectId))
    .orderBy(revisions.sequence);
}

export async function getPastRevision(db: Db, id: Id): Promise<PastRevision | null> {
  return (await db.select().from(revisions).where(eq(revisions.id, id)).get()) ?? null;
}

/** Today's welds, each at the place that it had on that revision. */
export async function listWeldsOnRevision(db: Db, revisionId: Id): Promise<Weld[]> {
  const { pinX, pinY, balloonX, balloonY } = revisionPins;
  return db
    .select({ ...getTableColumns(welds), pinX, pinY, balloonX, balloonY })
    .from(revisionPins)
    .innerJoin(welds, eq(welds.id, revisionPins.weldId))
    .where(eq(revisionPins.revisionId, revisionId))
    .orderBy(welds.sortKey);
}

/** Each revision that an entry on this drawing's welds names, once. */
export async function listEntryRevisions(
  db: Db,
  drawingId: Id,
): Promise<Pick<Entry, 'drawingRevision'>[]> {
  return db
    .selectDistinct({ drawingRevision: entries.drawingRevision })
    .from(entries)
    .innerJoin(welds, eq(welds.id, entries.weldId))
    .where(eq(welds.drawingId, drawingId));
}
