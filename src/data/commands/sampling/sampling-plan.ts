import { eq } from 'drizzle-orm';

import { validate } from '@/domain/forms/fields';
import type { Id } from '@/domain/records';
import { samplingInput, type SamplingInput } from '@/domain/sampling/sampling-input';

import { getProject } from '../../queries/projects/projects';
import { projects } from '../../schema';
import { existing } from '../../sql/existing';
import type { Store } from '../../store';
import { touchProject } from '../touch-project';

/** Rules only count. They change no status, and the picks made under earlier ones stay. */
export async function saveSamplingPlan(
  store: Store,
  projectId: Id,
  input: SamplingInput,
): Promise<void> {
  const sampling = validate(samplingInput, input);
  await store.write(async (db) => {
    existing(await getProject(db, projectId), 'project');
    await db.update(projects).set({ sampling }).where(eq(projects.id, projectId));
    await touchProject(db, projectId, store.now());
  });
}
