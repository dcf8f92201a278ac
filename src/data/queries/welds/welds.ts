import { and, between, eq, isNull, sql } from 'drizzle-orm';

import type { Id, Weld } from '@/domain/records';
import { firstWeldId, nextWeldId, seriesRange } from '@/domain/welds/weld-ids';
import { Refusal } from '@/lib/failures';

import { welds } from '../../schema';
import { isOneOf } from '../../sql/conditions';
import { rowBy, rowsAmong, tableRowsAmong } from '../../sql/prepared';
import type { Db } from '../../store';
import { getProject } from '../projects/projects';

/** This device's own welds come first, so that a merge does not change what the next weld is like. */
export const NEWEST_FIRST = sql`${welds.isMadeHere} DESC, rowid DESC`;

/** A weld that was cut out leaves nothing to place. */
export const IS_TO_PLACE = and(isNull(welds.pinX), isNull(welds.cutOutOn));

export const getWeld = rowBy<Weld>((db, id) => db.select().from(welds).where(eq(welds.id, id)));

export const listWeldsById = tableRowsAmong(welds, (db, ids) =>
  db.select().from(welds).where(isOneOf(welds.id, ids)).orderBy(welds.sortKey),
);

export type SelectedWeld = Pick<Weld, 'id' | 'code' | 'specRef' | 'statusId' | 'cutOutOn'>;

/** The fields of each weld that the bulk entry form needs. */
export const listSelectedWelds = rowsAmong<SelectedWeld>((db, ids) => {
  const { id, code, specRef, statusId, cutOutOn } = welds;
  return db
    .select({ id, code, specRef, statusId, cutOutOn })
    .from(welds)
    .where(isOneOf(id, ids))
    .orderBy(welds.sortKey);
});

/** Throws if any is missing, since a command acts on all of them or on none. */
export async function requireWelds(db: Db, ids: readonly Id[]): Promise<Weld[]> {
  const found = await listWeldsById(db, ids);
  if (found.length < new Set(ids).size) {
    throw new Refusal(
      ids.length === 1 ? 'This weld no longer exists.' : 'Some of these welds no longer exist.',
    );
  }
  return found;
}

/** Steps over those that were deleted or cut out. */
export async function firstExistingWeld(db: Db, ids: readonly Id[]): Promise<Weld | null> {
  for (const id of ids) {
    const weld = await getWeld(db, id);
    if (weld && !weld.cutOutOn) return weld;
  }
  return null;
}

export async function listWeldsOnDrawing(db: Db, drawingId: Id): Promise<Weld[]> {
  return db.select().from(welds).where(eq(welds.drawingId, drawingId)).orderBy(welds.sortKey);
}

export async function listWeldsWithKeys(
  db: Db,
  projectId: Id,
  codeKeys: readonly string[],
): Promise<Pick<Weld, 'id' | 'code' | 'drawingId' | 'loggedDrawing'>[]> {
  return db
    .select({
      id: welds.id,
      code: welds.code,
      drawingId: welds.drawingId,
      loggedDrawing: welds.loggedDrawing,
    })
    .from(welds)
    .where(and(eq(welds.projectId, projectId), isOneOf(welds.codeKey, codeKeys)));
}

export async function listReplacements(db: Db, id: Id): Promise<Weld[]> {
  return db.select().from(welds).where(eq(welds.replacesId, id)).orderBy(welds.sortKey);
}

/** The IDs of a weld and of each that it replaces, back to the first. */
export async function listLineage(db: Db, id: Id): Promise<Set<Id>> {
  const ids = new Set<Id>();
  for (let at: Id | null | undefined = id; at && !ids.has(at);) {
    ids.add(at);
    at = (await getWeld(db, at))?.replacesId;
  }
  return ids;
}

/** The newest weld, which a new one copies its facts from. Cut-outs and replacements are skipped. */
export const getWeldToCarryFrom = rowBy<Weld>((db, projectId) =>
  db
    .select()
    .from(welds)
    .where(and(eq(welds.projectId, projectId), isNull(welds.cutOutOn), isNull(welds.replacesId)))
    .orderBy(NEWEST_FIRST)
    .limit(1),
);

/** Where IDs are unique per drawing, each drawing counts for itself, from one. */
export async function suggestWeldId(
  db: Db,
  projectId: Id,
  drawingId: Id | null = null,
): Promise<string> {
  const restarts = (await getProject(db, projectId))?.weldIdScope === 'drawing';
  const onDrawing = drawingId ? eq(welds.drawingId, drawingId) : isNull(welds.drawingId);
  const inScope = and(eq(welds.projectId, projectId), restarts ? onDrawing : undefined);
  const code = { code: welds.code };
  const last = await db
    .select(code)
    .from(welds)
    .where(inScope)
    .orderBy(NEWEST_FIRST)
    .limit(1)
    .get();
  if (!last) return firstWeldId((await getWeldToCarryFrom(db, projectId))?.code);
  // Read only the IDs that can matter, so that a tap costs the same among thousands of welds.
  const { from, to } = seriesRange(last.code);
  const rivals = await db
    .select(code)
    .from(welds)
    .where(and(inScope, between(welds.sortKey, from, to)));
  return nextWeldId(
    last.code,
    rivals.map((rival) => rival.code),
  );
}

const getAnyWeldId = rowBy((db, projectId) =>
  db.select({ id: welds.id }).from(welds).where(eq(welds.projectId, projectId)).limit(1),
);

export const hasWelds = async (db: Db, projectId: Id): Promise<boolean> =>
  (await getAnyWeldId(db, projectId)) !== null;
