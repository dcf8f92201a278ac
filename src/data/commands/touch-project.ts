import { eq, sql } from 'drizzle-orm';

import type { Instant } from '@/domain/dates';
import type { Id } from '@/domain/records';

import { projects } from '../schema';
import type { Db } from '../store';

/** Every command that changes a project's records moves its last-modified date. */
export async function touchProject(db: Db, projectId: Id, updatedAt: Instant): Promise<void> {
  await db
    .update(projects)
    .set({ updatedAt, changeCount: sql`${projects.changeCount} + 1` })
    .where(eq(projects.id, projectId));
}
