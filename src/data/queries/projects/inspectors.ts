import { eq, getTableColumns } from 'drizzle-orm';

import type { Id, Inspector } from '@/domain/records';

import { entries, inspectors, projects } from '../../schema';
import { rowBy } from '../../sql/prepared';
import type { Db } from '../../store';
import { isNamedInDeleted } from '../deleted/named-in-deleted';

/** The user's own profiles, archived ones last. The sample's inspector is not among them. */
export async function listInspectors(db: Db): Promise<Inspector[]> {
  return db
    .select()
    .from(inspectors)
    .where(eq(inspectors.isSample, false))
    .orderBy(inspectors.isArchived, inspectors.name);
}

export async function getInspector(db: Db, id: Id): Promise<Inspector | null> {
  return (await db.select().from(inspectors).where(eq(inspectors.id, id)).get()) ?? null;
}

export const getProjectInspector = rowBy<Inspector>((db, projectId) =>
  db
    .select(getTableColumns(inspectors))
    .from(projects)
    .innerJoin(inspectors, eq(inspectors.id, projects.inspectorId))
    .where(eq(projects.id, projectId)),
);

export async function isInspectorInUse(db: Db, id: Id): Promise<boolean> {
  return (
    (await db.$count(projects, eq(projects.inspectorId, id))) > 0 ||
    (await db.$count(entries, eq(entries.inspectorId, id))) > 0 ||
    isNamedInDeleted(db, 'inspectorId', id)
  );
}
