import { eq, sql } from 'drizzle-orm';

import type { Id } from '@/domain/records';
import type { Instant } from '@/lib/dates';

import { projects } from '../schema';
import { prepared } from '../sql/prepared';
import type { Db } from '../store';

const ONE_MORE = { changeCount: sql`${projects.changeCount} + 1` };

const touch = prepared((db) =>
  db
    .update(projects)
    .set({ ...ONE_MORE, updatedAt: sql`${sql.placeholder('updatedAt')}` })
    .where(eq(projects.id, sql.placeholder('projectId'))),
);

/** Every command that changes a project's records moves its last-modified date. */
export async function touchProject(db: Db, projectId: Id, updatedAt: Instant): Promise<void> {
  await touch(db).run({ projectId, updatedAt });
}

/** For work that the next backup must hold, though it modifies no record. */
export async function countChange(db: Db, projectId: Id): Promise<void> {
  await db.update(projects).set(ONE_MORE).where(eq(projects.id, projectId));
}
