import type { BackupRecords } from '@/domain/backup';
import type { Instant } from '@/domain/dates';

import { lastBackups, projects } from '../schema';
import type { Db } from '../store';
import { rowsOf } from './tables';

/** Notes how far each project had got in those records. */
export async function noteBackup(
  db: Db,
  records: BackupRecords,
  backedUpAt: Instant,
): Promise<void> {
  for (const { id: projectId, changeCount } of rowsOf(records, projects)) {
    await db
      .insert(lastBackups)
      .values({ projectId, backedUpAt, changeCount })
      .onConflictDoUpdate({ target: lastBackups.projectId, set: { backedUpAt, changeCount } });
  }
}
