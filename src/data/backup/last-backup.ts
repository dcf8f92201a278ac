import type { Instant } from '@/lib/dates';
import type { Project } from '@/domain/records';

import { lastBackups } from '../schema';
import type { Db } from '../store';

/** Notes how far each project had got when it was backed up. */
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
