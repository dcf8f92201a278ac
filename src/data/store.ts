import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { Id } from '@/domain/records';
import type { Instant } from '@/lib/dates';
import type { SqlConnection } from '@/platform/database/types';
import type { FileStore } from '@/platform/files/types';

export type Db = SqliteRemoteDatabase;

/** Reverses the command that returned it, in a transaction of its own. */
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
 * A query is `(db, …) => rows` and runs through `read`. A command is `(store, input) => result` and
 * calls `write` once. Neither may call the store while it holds the lock, which would deadlock.
 * Reads may be sent together; send writes one by one, so that none follows a rollback.
 */
export interface Store extends Omit<StoreServices, 'connection'> {
  read<Result>(query: (db: Db) => Promise<Result>): Promise<Result>;
  /** One transaction, amendments included. Files that it leaves without a record are then deleted. */
  write<Result>(change: (db: Db) => Promise<Result>, options?: WriteOptions): Promise<Result>;
  /** A `write` after which no query refetches. Use it for changes that no screen shows. */
  writeWithoutRefresh: Store['write'];
  /** Clears what an earlier run left behind. The first write calls it if nothing has yet. */
  clearUp(): Promise<void>;
}
