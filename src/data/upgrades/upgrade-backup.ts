import { getTableName } from 'drizzle-orm';

import type { BackupContents } from '@/domain/backup/backup';

import { upgradesFor } from './upgrades';
import { BACKED_UP_TABLES, columnsOf, PROJECT_TABLES, rowsOf } from '../schema/backup-tables';

/** Gives an older backup's rows today's tables and columns, in place, as the SQL migrations would. */
export function upgradeBackup({ records, version }: BackupContents): void {
  const upgrades = upgradesFor('backup', version);
  if (upgrades.length === 0) return;
  for (const table of PROJECT_TABLES) records[getTableName(table)] ??= [];
  for (const table of BACKED_UP_TABLES) {
    for (const { name, default: initial = null } of columnsOf(table)) {
      for (const row of rowsOf(records, table)) if (!(name in row)) row[name] = initial;
    }
  }
  for (const upgrade of upgrades) upgrade.backupSettings(records);
}
