import { and, eq, isNull, sql } from 'drizzle-orm';

import type { Id } from '@/domain/records';
import { pastRevisionOf, type PastRevision } from '@/domain/revisions/revisions';

import { listProjectRevisions } from '../queries/drawings/revisions';
import { drawings, entries, revisionPins, revisions, welds } from '../schema';
import { updateRows } from '../sql/bulk';
import type { Db } from '../store';

/** Version 1 kept only the label. A current sheet goes by its drawing's ID until the next is added. */
export async function linkEntriesToRevisions(db: Db, projectId: Id): Promise<void> {
  const past = await listProjectRevisions(db, projectId);
  const pastOf = (drawingId: Id | null | undefined): PastRevision[] =>
    past.filter((each) => each.drawingId === drawingId);
  const pinned = await db
    .select({ weldId: welds.id, drawingId: revisions.drawingId })
    .from(revisionPins)
    .innerJoin(revisions, eq(revisions.id, revisionPins.revisionId))
    .innerJoin(welds, eq(welds.id, revisionPins.weldId))
    .where(
      and(eq(welds.projectId, projectId), sql`${welds.drawingId} IS NOT ${revisions.drawingId}`),
    );
  const formerDrawings = new Map(pinned.map(({ weldId, drawingId }) => [weldId, drawingId]));
  const { id, weldId, createdAt, drawingRevision } = entries;
  const unlinked = await db
    .select({
      id,
      weldId,
      createdAt,
      drawingRevision,
      drawingId: welds.drawingId,
      revision: drawings.revision,
    })
    .from(entries)
    .innerJoin(welds, eq(welds.id, weldId))
    .leftJoin(drawings, eq(drawings.id, welds.drawingId))
    .where(
      and(eq(welds.projectId, projectId), isNull(entries.revisionId), isNull(entries.importedFrom)),
    );
  const links = unlinked.map((entry) => {
    const madeOn =
      pastRevisionOf(entry, pastOf(formerDrawings.get(entry.weldId))) ??
      pastRevisionOf(entry, pastOf(entry.drawingId), entry);
    return { id: entry.id, revisionId: madeOn?.id ?? entry.drawingId };
  });
  await updateRows(db, entries, links);
}
