import { eq } from 'drizzle-orm';

import type { Id, Project } from '@/domain/records';
import { numberOrTitle } from '@/domain/records/wording';

import { getWeld } from './welds';
import { drawings } from '../../schema';
import { existing } from '../../sql/existing';
import type { Db } from '../../store';
import { getProject } from '../projects/projects';

/** What a weld's shared photo is named after: its ID, after its drawing where IDs restart on each. */
export async function getPhotoOwner(
  db: Db,
  weldId: Id,
): Promise<{ project: Project; names: string[] }> {
  const weld = existing(await getWeld(db, weldId), 'weld');
  const project = existing(await getProject(db, weld.projectId), 'project');
  if (project.weldIdScope === 'project') return { project, names: [weld.code] };
  const drawing = await db
    .select()
    .from(drawings)
    .where(eq(drawings.id, weld.drawingId ?? ''))
    .get();
  const sheet = drawing ? numberOrTitle(drawing) : (weld.loggedDrawing ?? '');
  return { project, names: [sheet, weld.code] };
}
