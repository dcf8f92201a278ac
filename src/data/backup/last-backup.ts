import type { Project } from '@/domain/records';
import type { Instant } from '@/lib/dates';

import { lastBackups } from '../schema';
import type { Db } from '../store';

/** Records each project's `changeCount` at the time of the backup. */
export async function noteBackup(
  db: Db,
  projects: readonly Project[],
  backedUpAt: Instant,
): Promise<void> {
  for (const { id: projectId, changeCount } of projects) {
    await db
      .insert(lastBackups)
      .values({ projectId, backedUpAt, changeCount })
      .onConflictDoUpdate({ target: lastBackups.projectId, set: { backedUpAt, changeCount } });
  }
}
