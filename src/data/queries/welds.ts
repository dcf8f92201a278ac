import { desc, eq, sql } from 'drizzle-orm';

import type { Id, Weld } from '@/domain/records';
import { nextWeldId } from '@/domain/weld-ids';

import { welds } from '../schema';
import type { Db } from '../store';

export async function getWeld(db: Db, id: Id): Promise<Weld | null> {
  return (await db.select().from(welds).where(eq(welds.id, id)).get()) ?? null;
}

/** In the natural order of their IDs. */
export async function listWelds(db: Db, projectId: Id): Promise<(Weld & { codeKey: string })[]> {
  return db.select().from(welds).where(eq(welds.projectId, projectId)).orderBy(welds.sortKey);
}

export async function listWeldsOnDrawing(db: Db, drawingId: Id): Promise<Weld[]> {
  return db.select().from(welds).where(eq(welds.drawingId, drawingId)).orderBy(welds.sortKey);
}

export async function getLastCreatedWeld(db: Db, projectId: Id): Promise<Weld | null> {
  const ofProject = db.select().from(welds).where(eq(welds.projectId, projectId));
  return (
    (await ofProject
      .orderBy(desc(sql`rowid`))
      .limit(1)
      .get()) ?? null
  );
}

export async function suggestWeldId(db: Db, projectId: Id): Promise<string> {
  const last = await getLastCreatedWeld(db, projectId);
  const taken = await db
    .select({ code: welds.code })
    .from(welds)
    .where(eq(welds.projectId, projectId));
  return nextWeldId(
    last?.code,
    taken.map((weld) => weld.code),
  );
}
