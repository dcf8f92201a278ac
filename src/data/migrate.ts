import { Refusal } from '@/domain/failures';
import type { SqlConnection } from '@/platform/database/types';

import MIGRATIONS from './migrations.json';
import { inTransaction } from './transaction';

export async function migrate(connection: SqlConnection): Promise<void> {
  const version = Number((await connection.rows('PRAGMA user_version'))[0]?.[0]);
  if (version > MIGRATIONS.length) {
    throw new Refusal('These records were saved by a newer version. Update the app to open them.');
  }
  if (version < MIGRATIONS.length) {
    // With foreign keys on, rebuilding a table would delete its children.
    await connection.run('PRAGMA foreign_keys = OFF');
    await inTransaction(connection, async () => {
      for (const statement of MIGRATIONS.slice(version).flat()) await connection.run(statement);
      const orphans = await connection.rows('PRAGMA foreign_key_check');
      if (orphans.length > 0) throw new Error('The upgrade would have orphaned records.');
      await connection.run(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  }
  // Off by default on phones and in browsers.
  await connection.run('PRAGMA foreign_keys = ON');
}
