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
