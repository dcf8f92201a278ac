import { sql } from 'drizzle-orm';

import type { SheetRecords } from '@/domain/proposals/proposal';
import type { Drawing, Id } from '@/domain/records';

import { getDrawing } from './drawings';
import { listWeldsToTakeOn } from './to-place';
import { drawings, welds } from '../../schema';
import type { Db } from '../../store';
import { getProject } from '../projects/projects';
import { listWeldsOnDrawing, suggestWeldId } from '../welds/welds';

/** As one JSON text, since thousands of rows are far slower to transfer. */
async function getIdsElsewhere(db: Db, drawing: Drawing): Promise<SheetRecords['elsewhere']> {
  const [row] = await db.values<[string]>(sql`
    SELECT json_group_object(codeKey, coalesce(sheet.number, sheet.title, loggedDrawing, ''))
    FROM ${welds} AS weld LEFT JOIN ${drawings} AS sheet ON sheet.id = drawingId
    WHERE weld.projectId = ${drawing.projectId} AND drawingId IS NOT ${drawing.id}`);
  return JSON.parse(row?.[0] ?? '{}') as SheetRecords['elsewhere'];
}

export async function getSheetRecords(db: Db, drawingId: Id): Promise<SheetRecords | null> {
  const drawing = await getDrawing(db, drawingId);
  if (!drawing) return null;
  const idsRestart = (await getProject(db, drawing.projectId))?.weldIdScope === 'drawing';
  const [own, toTakeOn, elsewhere, nextCode] = await Promise.all([
    listWeldsOnDrawing(db, drawingId),
    listWeldsToTakeOn(db, drawingId),
    idsRestart ? {} : getIdsElsewhere(db, drawing),
    suggestWeldId(db, drawing.projectId, drawingId),
  ]);
  const size = { width: drawing.widthPx, height: drawing.heightPx };
  return { size, welds: [...own, ...toTakeOn], elsewhere, idsRestart, nextCode };
}
