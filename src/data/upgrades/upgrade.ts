import type { BackupRecords } from '@/domain/backup/backup';
import type { Id } from '@/domain/records';

import type { Db } from '../store';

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
