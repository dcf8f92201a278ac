import { and, eq, getTableColumns, isNull } from 'drizzle-orm';

import type { Drawing } from '@/domain/records';

import { isOneOf } from '../conditions';
import { rowBy, rowsAmong, rowsBy } from '../prepared';
import { drawings, welds } from '../schema';

export interface RegisteredDrawing extends Drawing {
  weldCount: number;
  unplacedCount: number;
}

export const listDrawings = rowsBy<RegisteredDrawing>((db, projectId) =>
  db
    .select({
      ...getTableColumns(drawings),
      weldCount: db.$count(welds, eq(welds.drawingId, drawings.id)),
      unplacedCount: db.$count(welds, and(eq(welds.drawingId, drawings.id), isNull(welds.pinX))),
    })
    .from(drawings)
    .where(eq(drawings.projectId, projectId))
    .orderBy(drawings.sortOrder),
);

export const getDrawing = rowBy<Drawing>((db, id) =>
  db.select().from(drawings).where(eq(drawings.id, id)),
);

export const getDrawingOfWeld = rowBy<Drawing>((db, weldId) =>
  db
    .select(getTableColumns(drawings))
    .from(welds)
    .innerJoin(drawings, eq(drawings.id, welds.drawingId))
    .where(eq(welds.id, weldId)),
);

/** The present revision of each drawing that those welds are on. */
export const listRevisionsUnder = rowsAmong<Pick<Drawing, 'id' | 'revision'>>((db, weldIds) =>
  db
    .selectDistinct({ id: drawings.id, revision: drawings.revision })
    .from(welds)
    .innerJoin(drawings, eq(drawings.id, welds.drawingId))
    .where(isOneOf(welds.id, weldIds)),
);
