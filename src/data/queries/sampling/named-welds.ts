import type { Id, Weld } from '@/domain/records';

import { DRAWING_NAME } from './tally-basis';
import { welds } from '../../schema';
import { isOneOf } from '../../sql/conditions';
import type { Db } from '../../store';
import { getProject } from '../projects/projects';

export interface NamedWeld extends Pick<Weld, 'id' | 'stages' | 'cutOutOn' | 'requiredStages'> {
  /** With its drawing, where IDs restart on each. */
  name: string;
}

/** Those that still exist, by ID and in natural order. */
export async function getNamedWelds(
  db: Db,
  projectId: Id,
  ids: readonly Id[],
): Promise<Map<Id, NamedWeld>> {
  if (ids.length === 0) return new Map();
  const { id, code, stages, cutOutOn, requiredStages } = welds;
  const [project, rows] = await Promise.all([
    getProject(db, projectId),
    db
      .select({ id, code, stages, cutOutOn, requiredStages, drawing: DRAWING_NAME })
      .from(welds)
      .where(isOneOf(id, ids))
      .orderBy(welds.sortKey),
  ]);
  const restarts = project?.weldIdScope === 'drawing';
  return new Map(
    rows.map((row) => [
      row.id,
      { ...row, name: restarts && row.drawing ? `${row.code} (${row.drawing})` : row.code },
    ]),
  );
}
