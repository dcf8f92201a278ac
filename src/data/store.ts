import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { Instant } from '@/lib/dates';
import type { Id } from '@/domain/records';
import type { SqlConnection } from '@/platform/database/types';
import type { FileStore } from '@/platform/files/types';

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
  writeWithoutRefresh: Store['write'];
  /** Clears what an earlier run left behind. The first write does, if nothing has asked before. */
  clearUp(): Promise<void>;
}
