import type { DB } from '@op-engineering/op-sqlite';

import type { DatabaseFile, SqlConnection } from './types';

export const DATABASE_NAME = 'records.sqlite';

export function connectionTo(
  database: DB,
  files: () => Promise<DatabaseFile[]>,
  explain = (error: unknown): unknown => error,
): SqlConnection {
  const fail = (error: unknown): Promise<never> => Promise.reject(explain(error));
  return {
    rows: async (sql, params) => (await database.executeRaw(sql, params).catch(fail)).rawRows,
    run: async (sql, params) => {
      await database.execute(sql, params).catch(fail);
    },
    files,
  };
}
