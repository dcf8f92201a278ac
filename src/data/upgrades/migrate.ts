import { Refusal } from '@/lib/failures';
import type { SqlConnection } from '@/platform/database/types';
import type { FileStore } from '@/platform/files/types';

import { copyDatabase } from '../files/upgrade-copy';
import MIGRATIONS from '../migrations.json';
import { projects } from '../schema';
import { inTransaction } from '../sql/transaction';
import type { Db } from '../store';
import { upgradeProjects, upgradesFor } from './upgrades';

export class NewerRecords extends Refusal {
  constructor() {
    super('Your records were saved by a newer version, and are unchanged. Update to open them.');
  }
}

/**
 * Runs after all the SQL, since it knows only the current tables. No trigger exists yet, so it
 * makes no amendment.
 */
async function upgradeRecords(db: Db, version: number): Promise<void> {
  const upgrades = upgradesFor('database', version);
  for (const upgrade of upgrades) await upgrade.settings(db);
  const all = await db.select({ id: projects.id }).from(projects);
  await upgradeProjects(
    db,
    upgrades,
    all.map(({ id }) => id),
  );
}

/**
 * Writes nothing until it has read the version and kept a copy. Returns whether it changed
 * anything.
 */
export async function migrate(
  connection: SqlConnection,
  db: Db,
  files: FileStore,
): Promise<boolean> {
  const version = Number((await connection.rows('PRAGMA user_version'))[0]?.[0]);
  if (version > MIGRATIONS.length) throw new NewerRecords();
  if (version < MIGRATIONS.length) {
    if (version > 0) await copyDatabase(connection, files);
    // With foreign keys on, rebuilding a table would delete its children.
    await connection.run('PRAGMA foreign_keys = OFF');
    await inTransaction(connection, async () => {
      for (const statement of MIGRATIONS.slice(version).flat()) await connection.run(statement);
      await upgradeRecords(db, version);
      const orphans = await connection.rows('PRAGMA foreign_key_check');
      if (orphans.length > 0) throw new Error('The upgrade would have orphaned records.');
      await connection.run(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  }
  // Off by default on phones and in browsers.
  await connection.run('PRAGMA foreign_keys = ON');
  return version < MIGRATIONS.length;
}
