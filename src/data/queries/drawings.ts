import { and, eq, getTableColumns, isNull } from 'drizzle-orm';

import type { Drawing, Id } from '@/domain/records';

import { drawings, welds } from '../schema';
import type { Db } from '../store';

export interface RegisteredDrawing extends Drawing {
  weldCount: number;
  unplacedCount: number;
}

export async function listDrawings(db: Db, projectId: Id): Promise<RegisteredDrawing[]> {
  return db
    .select({
      ...getTableColumns(drawings),
      weldCount: db.$count(welds, eq(welds.drawingId, drawings.id)),
      unplacedCount: db.$count(welds, and(eq(welds.drawingId, drawings.id), isNull(welds.pinX))),
    })
    .from(drawings)
    .where(eq(drawings.projectId, projectId))
    .orderBy(drawings.sortOrder);
}

export async function getDrawing(db: Db, id: Id): Promise<Drawing | null> {
  return (await db.select().from(drawings).where(eq(drawings.id, id)).get()) ?? null;
}
