import { count, eq } from 'drizzle-orm';

import type { Id, Project } from '@/domain/records';
import type { OwnFields } from '@/domain/records/own-fields';
import { talliesBy, type Tally } from '@/domain/statuses/tally';
import { epochOf } from '@/lib/dates';

import { projects, welds } from '../../schema';
import { rowBy } from '../../sql/prepared';
import type { Db } from '../../store';

export interface ProjectSummary extends Project {
  tally: Tally;
}

/** Last modified first. */
export async function listProjects(db: Db): Promise<ProjectSummary[]> {
  const [counted, all] = await Promise.all([
    db
      .select({ key: welds.projectId, statusId: welds.statusId, count: count() })
      .from(welds)
      .groupBy(welds.projectId, welds.statusId),
    db.select().from(projects),
  ]);
  const tallies = talliesBy(counted);
  return all
    .map((project) => ({ ...project, tally: tallies[project.id] ?? {} }))
    .sort((a, b) => epochOf(b.updatedAt) - epochOf(a.updatedAt));
}

export const getProject = rowBy<Project>((db, id) =>
  db.select().from(projects).where(eq(projects.id, id)),
);

export const getOwnFields = async (db: Db, projectId: Id): Promise<OwnFields> =>
  (await getProject(db, projectId))?.ownFields ?? {};
