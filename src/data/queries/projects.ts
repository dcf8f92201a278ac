import { count, eq } from 'drizzle-orm';

import { epochOf } from '@/domain/dates';
import type { Id, Project } from '@/domain/records';
import { talliesBy, type Tally } from '@/domain/standing';

import { projects, welds } from '../schema';
import type { Db } from '../store';

export interface ProjectSummary extends Project {
  tally: Tally;
}

/** Last modified first. */
export async function listProjects(db: Db): Promise<ProjectSummary[]> {
  const tallies = talliesBy(
    await db
      .select({ key: welds.projectId, listedUnder: welds.listedUnder, count: count() })
      .from(welds)
      .groupBy(welds.projectId, welds.listedUnder),
  );
  return (await db.select().from(projects))
    .map((project) => ({ ...project, tally: tallies[project.id] ?? {} }))
    .sort((a, b) => epochOf(b.updatedAt) - epochOf(a.updatedAt));
}

export async function getProject(db: Db, id: Id): Promise<Project | null> {
  return (await db.select().from(projects).where(eq(projects.id, id)).get()) ?? null;
}
