import { eq } from 'drizzle-orm';

import { validate } from '@/domain/forms/fields';
import type { Id } from '@/domain/records';
import { projectStagesInput, type ProjectStagesInput } from '@/domain/welds/required-stages-input';

import { recomputeProject } from './recompute-statuses';
import { getProject } from '../../queries/projects/projects';
import { projects } from '../../schema';
import { existing } from '../../sql/existing';
import type { Store } from '../../store';
import { touchProject } from '../touch-project';

/** It also answers the question that an upgraded project asks. */
export async function saveProjectStages(
  store: Store,
  projectId: Id,
  input: ProjectStagesInput,
): Promise<void> {
  const stages = validate(projectStagesInput, input);
  await store.write(async (db) => {
    existing(await getProject(db, projectId), 'project');
    await db
      .update(projects)
      .set({ ...stages, asksRequiredStages: false })
      .where(eq(projects.id, projectId));
    await recomputeProject(db, projectId);
    await touchProject(db, projectId, store.now());
  });
}
