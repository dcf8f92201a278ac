import { ANDROID_DATABASE_PATH, IOS_LIBRARY_PATH, open } from '@op-engineering/op-sqlite';
import { File } from 'expo-file-system';

import { connectionTo, DATABASE_NAME } from './connection';
import type { DatabaseFile, SqlConnection } from './types';
import { readRangeOf } from '../files/read-range';

/** A folder of its own, which plugins/ios-no-backup.js keeps out of iCloud. */
const FOLDER = 'records';

export async function databaseFiles(): Promise<DatabaseFile[]> {
  // Where op-sqlite starts from. Each platform defines only its own.
  const base = `file://${encodeURI(IOS_LIBRARY_PATH ?? ANDROID_DATABASE_PATH)}`;
  return [DATABASE_NAME, `${DATABASE_NAME}-journal`].flatMap((name) => {
    const file = new File(base, FOLDER, name);
    if (!file.exists) return [];
    return { name, size: file.size, readRange: (start, end) => readRangeOf(file, start, end) };
  });
}

/** `onBusy` is for browsers, where another tab can hold the database. */
export async function openDatabase(_onBusy: () => void): Promise<SqlConnection> {
  const connection = connectionTo(open({ name: DATABASE_NAME, location: FOLDER }), databaseFiles);
  // By default a power cut can undo the last commit, and on iOS a sync stops at the disk's cache.
  await connection.run('PRAGMA synchronous = EXTRA');
  await connection.run('PRAGMA fullfsync = ON');
  return connection;
}
