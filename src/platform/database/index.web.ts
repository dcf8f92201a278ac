/// <reference lib="dom.asynciterable" />
import { openAsync } from '@op-engineering/op-sqlite';

import { withClassicWorker } from './browser-classic-worker';
import { connectionTo, DATABASE_NAME } from './connection';
import type { DatabaseFile, SqlConnection } from './types';

/** A reload frees the lock a moment after the new page asks for it. */
const RELOAD_GRACE_MS = 600;

/** SQLite keeps its files in a pool, each behind a header that starts with its name. */
const POOL = ['.opsqlite-opfs-sahpool', '.opaque'];
const HEADER_BYTES = 4096;

export async function databaseFiles(): Promise<DatabaseFile[]> {
  let folder = await navigator.storage.getDirectory();
  for (const step of POOL) folder = await folder.getDirectoryHandle(step);
  const found: DatabaseFile[] = [];
  for await (const handle of folder.values()) {
    if (handle.kind !== 'file') continue;
    const file = await (handle as FileSystemFileHandle).getFile();
    const [name = ''] = (await file.slice(1, HEADER_BYTES).text()).split('\0');
    if (!name.startsWith(DATABASE_NAME)) continue;
    const body = file.slice(HEADER_BYTES);
    found.push({
      name,
      size: body.size,
      readRange: async (start, end) => new Uint8Array(await body.slice(start, end).arrayBuffer()),
    });
  }
  return found;
}

/** The pool keeps its files open, so an I/O error means the quota ran out. SQLite hides that cause. */
function explain(error: unknown): Error {
  // op-sqlite starts every message with the same advice for developers.
  const words = String(error).replace(/^.*Original error: /, '');
  return words.includes('SQLITE_IOERR')
    ? new DOMException(words, 'QuotaExceededError')
    : new Error(words);
}

/** Chromium claims quota ahead for an open file, all or nothing: it doubles, then goes in steps of 128 MB. */
function spaceFor(bytes: number): number {
  const step = Math.min(2 ** Math.ceil(Math.log2(bytes)), 128 * 1024 * 1024);
  return Math.ceil(bytes / step) * step;
}

/** Only one tab can hold the database. Another waits, and takes over when that one closes. */
export async function openDatabase(onBusy: () => void): Promise<SqlConnection> {
  let isWaiting = true;
  // On a slow device even a free lock can take this long, so ask the browser whether it is held.
  setTimeout(async () => {
    const { pending = [] } = await navigator.locks.query();
    if (isWaiting && pending.length > 0) onBusy();
  }, RELOAD_GRACE_MS);
  await new Promise<void>((granted, refused) => {
    const holdUntilClosed = (): Promise<never> => new Promise(() => granted());
    navigator.locks.request(DATABASE_NAME, holdUntilClosed).catch(refused);
  });
  isWaiting = false;
  const database = await withClassicWorker(() => openAsync({ name: DATABASE_NAME }));
  const connection = connectionTo(database, databaseFiles, explain);
  return { ...connection, spaceFor };
}
