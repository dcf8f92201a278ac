import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import type { Drawing, Id } from '@/domain/records';

import { drawings, welds } from '../../schema';
import { isOneOf } from '../../sql/conditions';
import { rowBy, rowsAmong, rowsBy } from '../../sql/prepared';
import { IS_TO_PLACE } from '../welds/welds';

export interface RegisteredDrawing extends Drawing {
  weldCount: number;
  unplacedCount: number;
}

/** It has no welds yet, or some that have no pin. */
export const awaitsPins = ({ weldCount, unplacedCount }: RegisteredDrawing): boolean =>
  weldCount === 0 || unplacedCount > 0;

export const listDrawings = rowsBy<RegisteredDrawing>((db, projectId) =>
  db
    .select({
      ...getTableColumns(drawings),
      weldCount: db.$count(welds, eq(welds.drawingId, drawings.id)),
      unplacedCount: db.$count(welds, and(eq(welds.drawingId, drawings.id), IS_TO_PLACE)),
    })
    .from(drawings)
    .where(eq(drawings.projectId, projectId))
    .orderBy(drawings.sortOrder),
);

export const getDrawing = rowBy<Drawing>((db, id) =>
  db.select().from(drawings).where(eq(drawings.id, id)),
);

export interface MapDrawing extends Drawing {
  previousId: Id | null;
  nextId: Id | null;
}

/** A merge can give two drawings one `sortOrder`. The register then lists them by row, and so does this. */
const neighbour = (side: '<' | '>', order: 'ASC' | 'DESC'): SQL<Id | null> =>
  sql`${sql.raw(`(SELECT other.id FROM drawings AS other WHERE other.projectId = drawings.projectId
    AND (other.sortOrder, other.rowid) ${side} (drawings.sortOrder, drawings.rowid)
    ORDER BY other.sortOrder ${order}, other.rowid ${order} LIMIT 1)`)}`;

export const getMapDrawing = rowBy<MapDrawing>((db, id) =>
  db
    .select({
      ...getTableColumns(drawings),
      previousId: neighbour('<', 'DESC'),
      nextId: neighbour('>', 'ASC'),
    })
    .from(drawings)
    .where(eq(drawings.id, id)),
);

export const getDrawingOfWeld = rowBy<Drawing>((db, weldId) =>
  db
    .select(getTableColumns(drawings))
    .from(welds)
    .innerJoin(drawings, eq(drawings.id, welds.drawingId))
    .where(eq(welds.id, weldId)),
);

const currentRevisionId = sql<Id>`coalesce(${drawings.revisionId}, ${drawings.id})`;

export const getDrawingWithRevisionId = rowBy<Drawing & { revisionId: Id }>((db, id) =>
  db
    .select({ ...getTableColumns(drawings), revisionId: currentRevisionId })
    .from(drawings)
    .where(eq(drawings.id, id)),
);

interface CurrentRevision extends Pick<Drawing, 'revision'> {
  drawingId: Id | null;
  revisionId: Id;
}

/** The present revision of each drawing that those welds are on. */
export const listRevisionsUnder = rowsAmong<CurrentRevision>((db, weldIds) =>
  db
    .selectDistinct({
      drawingId: drawings.id,
      revision: drawings.revision,
      revisionId: currentRevisionId,
    })
    .from(welds)
    .innerJoin(drawings, eq(drawings.id, welds.drawingId))
    .where(isOneOf(welds.id, weldIds)),
);
