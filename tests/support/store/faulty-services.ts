import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { databaseSize } from '@/data/sql/database-size';
import type { StoreServices } from '@/data/store';

/** Calls `beforeWrite`, which may throw, ahead of every write to the database or to a file. */
export function watchingWrites(
  { connection, files, ...services }: StoreServices,
  beforeWrite: (what: string) => void,
): StoreServices {
  const watched =
    <Args extends unknown[], Result>(name: string, write: (...args: Args) => Promise<Result>) =>
    async (...args: Args) => {
      beforeWrite(`${name} ${typeof args[0] === 'string' ? args[0].slice(0, 60) : ''}`);
      return write(...args);
    };
  const rows = watched('rows', connection.rows);
  const run = watched('run', connection.run);
  return {
    ...services,
    connection: {
      ...connection,
      // A temporary trigger is kept in memory.
      run: (sql, params) => (/^CREATE TEMP/.test(sql) ? connection.run : run)(sql, params),
      rows: (sql, params) =>
        (/^\s*(select|pragma)/i.test(sql) ? connection.rows : rows)(sql, params),
    },
    files: {
      ...files,
      remove: watched('remove', files.remove),
      async create(path) {
        const writer = await watched('create', files.create)(path);
        return {
          abandon: writer.abandon,
          write: watched('write', writer.write),
          commit: watched('commit', writer.commit),
        };
      },
    },
  };
}

export const bytesIn = (folder: string) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => statSync(join(entry.parentPath, entry.name), { throwIfNoEntry: false }))
    .reduce((sum, file) => sum + (file?.size ?? 0), 0);

/** A disk on which `folder` may hold `disk.size` bytes: its files, the database and SQLite's journal. */
export function onSmallDisk(
  { connection, files, ...services }: StoreServices,
  folder: string,
  disk: { size: number },
): StoreServices {
  function requireRoom(more: number) {
    if (bytesIn(folder) + more > disk.size) throw new Error('ENOSPC: no space left on device');
  }
  const databaseBytes = () => statSync(join(folder, 'records.sqlite')).size;
  return {
    ...services,
    connection: {
      ...connection,
      async run(sql, params) {
        // By its commit a transaction has written its journal, but not yet its new pages.
        if (sql === 'COMMIT') requireRoom((await databaseSize(connection)).bytes - databaseBytes());
        if (sql === 'VACUUM') requireRoom(databaseBytes());
        return connection.run(sql, params);
      },
    },
    files: {
      ...files,
      async create(path) {
        const writer = await files.create(path);
        return {
          ...writer,
          async write(chunk) {
            requireRoom(chunk.length);
            return writer.write(chunk);
          },
        };
      },
    },
  };
}
