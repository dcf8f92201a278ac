import { drizzle } from 'drizzle-orm/sqlite-proxy';

import { createReadWriteLock } from '@/lib/read-write-lock';
import type { SqlConnection } from '@/platform/database/types';

import {
  AMENDMENT_TRIGGERS,
  hasTouchedRecords,
  recordAmendments,
  TOUCHED_TABLE,
} from './amendments';
import { FILE_TRIGGERS, releaseAllFiles, sweepFiles } from './files/pending-files';
import { createReserve } from './files/reserve';
import { removeRescueFiles } from './files/upgrade-copy';
import { UNCITED_ATTACHMENT_TRIGGER } from './schema';
import { shrinkDatabase } from './sql/database-size';
import { inTransaction } from './sql/transaction';
import { CHANGED_TABLE, changeTriggers, listChangedRows } from './stamps/changed-rows';
import { stampChanges } from './stamps/stamp-changes';
import type { Db, Store, StoreServices } from './store';
import { migrate } from './upgrades/migrate';

function databaseOver(connection: SqlConnection): Db {
  return drizzle(async (sql, params, method) => {
    if (method === 'run') return connection.run(sql, params).then(() => ({ rows: [] }));
    const rows = await connection.rows(sql, params);
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
}

async function watchRecords(connection: SqlConnection): Promise<void> {
  // Android gives SQLite no folder for temporary files.
  await connection.run('PRAGMA temp_store = MEMORY');
  await connection.run(TOUCHED_TABLE);
  await connection.run(CHANGED_TABLE);
  await Promise.all(
    [...FILE_TRIGGERS, ...AMENDMENT_TRIGGERS, ...changeTriggers()].map((sql) =>
      connection.run(sql),
    ),
  );
  await connection.run(UNCITED_ATTACHMENT_TRIGGER);
}

export async function openStore({ connection, ...services }: StoreServices): Promise<Store> {
  const db = databaseOver(connection);
  const wasMigrated = await migrate(connection, db, services.files);
  if (!wasMigrated) await removeRescueFiles(services.files);
  // There is one connection, and a statement sent during another's transaction would join it.
  const lock = createReadWriteLock();
  const reserve = createReserve(connection, services.files);

  const transact: Store['write'] = async (change) => {
    const result = await inTransaction(connection, async () => {
      const changed = await change(db);
      // Asked together, since most saves need neither and a tap waits for the answers.
      const [rows, isAmended] = await Promise.all([listChangedRows(db), hasTouchedRecords(db)]);
      if (isAmended) await recordAmendments(db, services);
      await stampChanges(db, rows, services.newId);
      await reserve.grow();
      return changed;
    });
    // The change is saved whatever happens here; the next sweep finishes the job.
    await sweepFiles(db, services.files).catch(() => undefined);
    return result;
  };

  // Reading needs none of this, so the first screen does not wait for it.
  let isReadyToWrite = false;
  async function getReadyToWrite(): Promise<void> {
    if (isReadyToWrite) return;
    await watchRecords(connection);
    isReadyToWrite = true;
    await reserve.refill();
    // A failure here must not keep the user from deleting something.
    await reserve.useIfFull(() => transact(releaseAllFiles)).catch(() => undefined);
  }

  const writeWithoutRefresh: Store['write'] = (change, { usesReserve, shrinksDatabase } = {}) =>
    lock.write(async () => {
      await getReadyToWrite();
      const attempt = (): ReturnType<typeof change> => transact(change);
      const result = await (usesReserve ? reserve.useIfFull(attempt) : attempt());
      if (shrinksDatabase) {
        // The deletion stands even if this fails.
        await reserve.useIfFull(() => shrinkDatabase(connection)).catch(() => undefined);
        await reserve.refill();
      }
      return result;
    });

  return {
    ...services,
    read: (query) => lock.read(() => query(db)),
    clearUp: () => lock.write(getReadyToWrite),
    writeWithoutRefresh,
    write: writeWithoutRefresh,
  };
}
