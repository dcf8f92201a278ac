import { eq, getTableColumns, inArray } from 'drizzle-orm';

import type { Id, Weld } from '@/domain/records';
import { turnedPin, UNTURNED } from '@/domain/revisions/quarter-turns';
import { outcomeOfReturn, type ReturnOutcome } from '@/domain/revisions/revision-outcome';
import { alignmentBackTo, type PastRevision } from '@/domain/revisions/revisions';

import { getDrawing } from './drawings';
import { drawings, entries, revisionPins, revisions, welds } from '../../schema';
import type { Db } from '../../store';
import { listWeldsOnDrawing } from '../welds/welds';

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

/** The current welds, each at the place that it had on that revision. */
export async function listWeldsOnRevision(db: Db, revisionId: Id): Promise<Weld[]> {
  const { pinX, pinY, balloonX, balloonY } = revisionPins;
  const past = (await getPastRevision(db, revisionId)) ?? UNTURNED;
  const rows = await db
    .select({ ...getTableColumns(welds), pinX, pinY, balloonX, balloonY })
    .from(revisionPins)
    .innerJoin(welds, eq(welds.id, revisionPins.weldId))
    .where(eq(revisionPins.revisionId, revisionId))
    .orderBy(welds.sortKey);
  return rows.map((weld) => ({ ...weld, ...turnedPin(weld, UNTURNED, past) }));
}

/** What making a past sheet current would do to the pins of its drawing. */
export async function getOutcomeOfReturn(db: Db, past: PastRevision): Promise<ReturnOutcome<Weld>> {
  const then = await listWeldsOnRevision(db, past.id);
  return outcomeOfReturn(
    await listWeldsOnDrawing(db, past.drawingId),
    then.filter(({ drawingId }) => drawingId === past.drawingId),
    alignmentBackTo(past, (await getDrawing(db, past.drawingId)) ?? UNTURNED),
  );
}

/** The drawing's past revisions on which an entry was made, wherever its weld is now. */
export async function listInspectedRevisionIds(db: Db, drawingId: Id): Promise<Id[]> {
  const past = db
    .select({ id: revisions.id })
    .from(revisions)
    .where(eq(revisions.drawingId, drawingId));
  const rows = await db
    .selectDistinct({ id: entries.revisionId })
    .from(entries)
    .where(inArray(entries.revisionId, past));
  return rows.flatMap(({ id }) => id ?? []);
}
