import type { DB } from '@op-engineering/op-sqlite';

import type { SqlConnection } from './types';

export const DATABASE_NAME = 'records.sqlite';

export function connectionTo(database: DB): SqlConnection {
  return {
    rows: async (sql, params) => (await database.executeRaw(sql, params)).rawRows,
    run: async (sql, params) => {
      await database.execute(sql, params);
    },
  };
}
