import { count, eq, gt } from 'drizzle-orm';

import { validate } from '@/domain/forms/fields';
import { projectInput, type ProjectInput } from '@/domain/projects/project-input';
import type { Id, Project } from '@/domain/records';
import { Refusal } from '@/lib/failures';

import { copySetup } from './copy-setup';
import { deleteUnusedSampleInspectors, insertInspector } from './inspectors';
import { getInspector } from '../../queries/projects/inspectors';
import { getProject } from '../../queries/projects/projects';
import { listTakenPrefixes } from '../../queries/reports/prefixes';
import { requireRoomFor } from '../../queries/subscription/free-limits';
import { projects, welds } from '../../schema';
import { existing } from '../../sql/existing';
import type { Db, Store } from '../../store';
import { touchProject } from '../touch-project';

async function requireOwnProfile(db: Db, inspectorId: Id): Promise<void> {
  const inspector = await getInspector(db, inspectorId);
  if (inspector?.isFromFile)
    throw new Refusal(
      `${inspector.name}’s profile came with a file. Choose your own.`,
      'inspectorId',
    );
}

async function requireFreePrefix(db: Db, project: Project, prefix?: string | null): Promise<void> {
  if (!prefix || prefix === project.numberPrefix) return;
  if ((await listTakenPrefixes(db, project)).includes(prefix))
    throw new Refusal(
      `Other papers of this job start with ${prefix}. Use another prefix.`,
      'numberPrefix',
    );
}

/** With `likeId`, it is set up as that project is. */
export async function createProject(store: Store, input: ProjectInput, likeId?: Id): Promise<Id> {
  const { newInspector, ...fields } = validate(projectInput, input);
  return store.write(async (db) => {
    await requireRoomFor(db, { limit: 'projects' });
    if (newInspector) fields.inspectorId = await insertInspector(store, db, newInspector);
    await requireOwnProfile(db, fields.inspectorId);
    const [id, now] = [store.newId(), store.now()];
    await db.insert(projects).values({ ...fields, id, createdAt: now, updatedAt: now });
    if (likeId) await copySetup(store, db, likeId, id);
    return id;
  });
}

export async function requireDistinctIds(db: Db, projectId: Id): Promise<void> {
  const repeated = await db
    .select({ code: welds.code })
    .from(welds)
    .where(eq(welds.projectId, projectId))
    .groupBy(welds.codeKey)
    .having(gt(count(), 1))
    .get();
  if (repeated) {
    throw new Refusal(
      `Weld ${repeated.code} is on more than one drawing. Rename such welds first.`,
      'weldIdScope',
    );
  }
}

export async function updateProject(store: Store, id: Id, input: ProjectInput): Promise<void> {
  const { newInspector, ...fields } = validate(projectInput, input);
  await store.write(async (db) => {
    const project = existing(await getProject(db, id), 'project');
    if (newInspector) fields.inspectorId = await insertInspector(store, db, newInspector);
    if (fields.inspectorId !== project.inspectorId) await requireOwnProfile(db, fields.inspectorId);
    await requireFreePrefix(db, project, fields.numberPrefix);
    if (project.weldIdScope === 'drawing' && fields.weldIdScope === 'project')
      await requireDistinctIds(db, id);
    await db.update(projects).set(fields).where(eq(projects.id, id));
    await touchProject(db, id, store.now());
  });
}

/** The remedy that the duplicate-ID error offers. */
export function makeIdsUniquePerDrawing(store: Store, id: Id): Promise<void> {
  return store.write(async (db) => {
    await db.update(projects).set({ weldIdScope: 'drawing' }).where(eq(projects.id, id));
    await touchProject(db, id, store.now());
  });
}

/** It changes no record, so the project is not modified and needs no new backup. */
export async function setArchived(store: Store, id: Id, isArchived: boolean): Promise<void> {
  await store.write(async (db) =>
    db.update(projects).set({ isArchived }).where(eq(projects.id, id)),
  );
}

export function deleteProject(store: Store, id: Id): Promise<void> {
  return store.write(
    async (db) => {
      await db.delete(projects).where(eq(projects.id, id));
      await deleteUnusedSampleInspectors(db);
    },
    { usesReserve: true, shrinksDatabase: true },
  );
}
