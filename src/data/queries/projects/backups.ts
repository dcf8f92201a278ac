import { eq } from 'drizzle-orm';

import type { BackupState } from '@/domain/backup/backup';
import type { Id } from '@/domain/records';

import { getProject } from './projects';
import { lastBackups } from '../../schema';
import type { Db } from '../../store';

/** Null where no reminder is needed: for the sample, and before any work is done. */
export async function getBackupState(db: Db, projectId: Id): Promise<BackupState | null> {
  const project = await getProject(db, projectId);
  const last = await db
    .select()
    .from(lastBackups)
    .where(eq(lastBackups.projectId, projectId))
    .get();
  if (!project || (!last && (project.isSample || project.changeCount === 0))) return null;
  return {
    backedUpAt: last?.backedUpAt ?? null,
    isBehind: last?.changeCount !== project.changeCount,
  };
}
