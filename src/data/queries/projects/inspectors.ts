import { and, eq, getTableColumns, inArray, isNotNull, or, type SQL } from 'drizzle-orm';

import { InspectorUnknown } from '@/domain/inspectors/inspector-unknown';
import type { Id, Inspector } from '@/domain/records';

import { days, entries, inspectors, projects, welds } from '../../schema';
import { existing } from '../../sql/existing';
import { rowBy } from '../../sql/prepared';
import type { Db } from '../../store';
import { isNamedInDeleted } from '../named-in-deleted';

/** The user's own profiles, then archived ones, then those from files. The sample's inspector is not among them. */
export async function listInspectors(db: Db): Promise<Inspector[]> {
  return db
    .select()
    .from(inspectors)
    .where(eq(inspectors.isSample, false))
    .orderBy(inspectors.isFromFile, inspectors.isArchived, inspectors.name);
}

export async function getInspector(db: Db, id: Id): Promise<Inspector | null> {
  return (await db.select().from(inspectors).where(eq(inspectors.id, id)).get()) ?? null;
}

export interface ProjectInspector extends Inspector {
  /** The project still asks who is inspecting here. */
  isUnconfirmed: boolean;
}

const getStoredInspector = rowBy<ProjectInspector>((db, projectId) =>
  db
    .select({ ...getTableColumns(inspectors), isUnconfirmed: projects.asksInspector })
    .from(projects)
    .innerJoin(inspectors, eq(inspectors.id, projects.inspectorId))
    .where(eq(projects.id, projectId)),
);

/** For showing. An unconfirmed one comes without signature and seal. */
export async function getProjectInspector(db: Db, projectId: Id): Promise<ProjectInspector | null> {
  const inspector = await getStoredInspector(db, projectId);
  return inspector?.isUnconfirmed
    ? { ...inspector, signaturePath: null, sealPath: null }
    : inspector;
}

/** For whatever is recorded or signed in the inspector's name. */
export async function requireInspector(db: Db, projectId: Id): Promise<Inspector> {
  const inspector = existing(await getStoredInspector(db, projectId), 'inspector');
  if (inspector.isUnconfirmed) throw new InspectorUnknown(projectId);
  return inspector;
}

function isOnJob(db: Db, projectId: Id): SQL | undefined {
  const named = [
    db.select({ id: projects.inspectorId }).from(projects).where(eq(projects.id, projectId)),
    db.select({ id: days.inspectorId }).from(days).where(eq(days.projectId, projectId)),
    db
      .select({ id: entries.inspectorId })
      .from(entries)
      .innerJoin(welds, eq(welds.id, entries.weldId))
      .where(eq(welds.projectId, projectId)),
  ];
  return or(...named.map((ids) => inArray(inspectors.id, ids)));
}

export const hasWorkedOn = async (db: Db, id: Id, projectId: Id): Promise<boolean> =>
  (await db.$count(inspectors, and(eq(inspectors.id, id), isOnJob(db, projectId)))) > 0;

/** Who may be inspecting here: the user's own profiles, then those who have worked on the job. */
export async function listCandidates(db: Db, projectId: Id): Promise<Inspector[]> {
  const { isSample, isArchived, isFromFile, name } = inspectors;
  const isOwn = and(eq(isSample, false), eq(isArchived, false), eq(isFromFile, false));
  return db
    .select()
    .from(inspectors)
    .where(or(isOwn, isOnJob(db, projectId)))
    .orderBy(isFromFile, name);
}

/** Whether the user answered a job from another device with this profile. */
export const inspectsOnSecondDevice = async (db: Db, id: Id): Promise<boolean> =>
  (await db.$count(projects, and(eq(projects.inspectorId, id), isNotNull(projects.numberPrefix)))) >
  0;

export async function isInspectorInUse(db: Db, id: Id): Promise<boolean> {
  return (
    (await db.$count(projects, eq(projects.inspectorId, id))) > 0 ||
    (await db.$count(entries, eq(entries.inspectorId, id))) > 0 ||
    (await db.$count(days, eq(days.inspectorId, id))) > 0 ||
    isNamedInDeleted(db, 'inspectorId', id)
  );
}
