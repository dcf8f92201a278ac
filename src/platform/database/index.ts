import { open } from '@op-engineering/op-sqlite';

import { connectionTo, DATABASE_NAME } from './connection';
import type { SqlConnection } from './types';

/** A folder of its own, which plugins/ios-no-backup.js keeps out of iCloud. */
const FOLDER = 'records';

/** `onBusy` is for browsers, where another tab can hold the database. */
export async function openDatabase(_onBusy: () => void): Promise<SqlConnection> {
  const connection = connectionTo(open({ name: DATABASE_NAME, location: FOLDER }));
  // By default a power cut can undo the last commit, and on iOS a sync stops at the disk's cache.
  await connection.run('PRAGMA synchronous = EXTRA');
  await connection.run('PRAGMA fullfsync = ON');
  return connection;
}
