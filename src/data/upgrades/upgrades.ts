// The part of an upgrade that takes code. One list serves an older database and an older backup.
import type { BackupRecords } from '@/domain/backup';
import type { Id } from '@/domain/records';

import { recomputeProject } from '../statuses/recompute-statuses';
import type { Db } from '../store';
import { fromVersion1 } from './from-version-1';

export interface Upgrade {
  /** The released format that it starts from: its number of migrations, and its backups' version. */
  from: { database: number; backup: number };
  /** For the tables that belong to no project, in a database that has had every SQL migration. */
  settings(db: Db): Promise<void>;
  /** The same for a backup's rows, before they are merged with the device's. */
  backupSettings(records: BackupRecords): void;
  /**
   * For a project that is now in today's tables, with new columns at their defaults. A restore can
   * mix in rows of today's format, which it must leave as they are.
   */
  project(db: Db, projectId: Id): Promise<void>;
}

/** Oldest first. */
const UPGRADES: Upgrade[] = [fromVersion1];

export const upgradesFor = (kind: keyof Upgrade['from'], version: number): Upgrade[] =>
  UPGRADES.filter(({ from }) => version <= from[kind]);

/** Ends by working out every weld's status and keys by today's rules. */
export async function upgradeProjects(
  db: Db,
  upgrades: readonly Upgrade[],
  projectIds: readonly Id[],
): Promise<void> {
  if (upgrades.length === 0) return;
  for (const projectId of projectIds) {
    for (const upgrade of upgrades) await upgrade.project(db, projectId);
    await recomputeProject(db, projectId);
  }
}
