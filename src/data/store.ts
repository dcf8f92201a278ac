import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { Instant } from '@/domain/dates';
import type { Id } from '@/domain/records';
import type { SqlConnection } from '@/platform/database/types';
import type { FileStore } from '@/platform/files/types';

import { AMENDMENT_TRIGGERS, recordAmendments, TOUCHED_TABLE } from './amendments';
import { shrinkDatabase } from './database-size';
import { FILE_TRIGGERS, releaseAllFiles, sweepFiles } from './loose-files';
import { migrate } from './migrate';
import { createReserve } from './reserve';
import { inTransaction } from './transaction';
import { takingTurns } from './turns';
import { removeRescueFiles } from './upgrade-copy';

export type Db = SqliteRemoteDatabase;

/** Takes back the command that gave it, as one more command. */
export type Undo = () => Promise<void>;

export interface WriteOptions {
  /** For a change that must work on a full disk: see `reserve.ts`. It may then be run a second time. */
  usesReserve?: boolean;
  /** For a large deletion: gives the space of its rows back to the device. */
  shrinksDatabase?: boolean;
}

export interface StoreServices {
  connection: SqlConnection;
  files: FileStore;
  newId(): Id;
  now(): Instant;
}

/**
 * A query is `(db, …) => rows` and runs through `read`. A command is `(store, input) => result`
 * and calls `write` once. Neither may call the store from inside its turn, which would hang.
 * Either may send its reads together; writes go one by one, so that none follows a rollback.
 */
export interface Store extends Omit<StoreServices, 'connection'> {
  read<Result>(query: (db: Db) => Promise<Result>): Promise<Result>;
  /** One transaction, amendments included. Files that it leaves without a record go afterwards. */
  write<Result>(change: (db: Db) => Promise<Result>, options?: WriteOptions): Promise<Result>;
  /** A `write` that changes nothing a screen shows, so none reads again. */
  writeUnseen: Store['write'];
  /** Clears what an earlier run left behind. The first write does, if nothing has asked before. */
  clearUp(): Promise<void>;
}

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
  await Promise.all([...FILE_TRIGGERS, ...AMENDMENT_TRIGGERS].map((sql) => connection.run(sql)));
}

export async function openStore({ connection, ...services }: StoreServices): Promise<Store> {
  const db = databaseOver(connection);
  const wasMigrated = await migrate(connection, db, services.files);
  if (!wasMigrated) await removeRescueFiles(services.files);
  const turns = takingTurns();
  const reserve = createReserve(connection, services.files);

  const transact: Store['write'] = async (change) => {
    const result = await inTransaction(connection, async () => {
      const changed = await change(db);
      await recordAmendments(db, services);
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

  const writeUnseen: Store['write'] = (change, { usesReserve, shrinksDatabase } = {}) =>
    turns.alone(async () => {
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
    read: (query) => turns.shared(() => query(db)),
    clearUp: () => turns.alone(getReadyToWrite),
    writeUnseen,
    write: writeUnseen,
  };
}
