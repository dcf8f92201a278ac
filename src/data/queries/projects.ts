import { count, eq } from 'drizzle-orm';

import { epochOf } from '@/domain/dates';
import type { Id, Project } from '@/domain/records';

import { projects, welds } from '../schema';
import type { Db } from '../store';

export interface ProjectSummary extends Project {
  weldsByStatus: Record<Id, number>;
}

/** Last modified first. */
export async function listProjects(db: Db): Promise<ProjectSummary[]> {
  const tallies = await db
    .select({ projectId: welds.projectId, statusId: welds.statusId, welds: count() })
    .from(welds)
    .groupBy(welds.projectId, welds.statusId);
  return (await db.select().from(projects))
    .map((project) => ({
      ...project,
      weldsByStatus: Object.fromEntries(
        tallies.filter((t) => t.projectId === project.id).map((t) => [t.statusId, t.welds]),
      ),
    }))
    .sort((a, b) => epochOf(b.updatedAt) - epochOf(a.updatedAt));
}

export async function getProject(db: Db, id: Id): Promise<Project | null> {
  return (await db.select().from(projects).where(eq(projects.id, id)).get()) ?? null;
}
