import { eq } from 'drizzle-orm';

import { validate } from '@/domain/inputs/fields';
import { projectInput, type ProjectInput } from '@/domain/inputs/project-input';
import type { Id } from '@/domain/records';

import { existing } from '../existing';
import { requireRoomFor } from '../free-limits';
import { getProject } from '../queries/projects';
import { inspectors, projects } from '../schema';
import type { Store } from '../store';
import { insertInspector } from './inspectors';

export async function createProject(store: Store, input: ProjectInput): Promise<Id> {
  const { newInspector, ...fields } = validate(projectInput, input);
  return store.write(async (db) => {
    await requireRoomFor(db, { limit: 'projects' });
    if (newInspector) fields.inspectorId = await insertInspector(store, db, newInspector);
    const [id, now] = [store.newId(), store.now()];
    await db.insert(projects).values({ ...fields, id, createdAt: now, updatedAt: now });
    return id;
  });
}

export async function updateProject(store: Store, id: Id, input: ProjectInput): Promise<void> {
  const { newInspector, ...fields } = validate(projectInput, input);
  await store.write(async (db) => {
    existing(await getProject(db, id), 'project');
    if (newInspector) fields.inspectorId = await insertInspector(store, db, newInspector);
    await db
      .update(projects)
      .set({ ...fields, updatedAt: store.now() })
      .where(eq(projects.id, id));
  });
}

export function deleteProject(store: Store, id: Id): Promise<void> {
  return store.write(async (db) => {
    const project = await getProject(db, id);
    await db.delete(projects).where(eq(projects.id, id));
    if (project?.isSample) await db.delete(inspectors).where(eq(inspectors.isSample, true));
  });
}
