import { sql } from 'drizzle-orm';

import type { Db } from '../store';

type Query<Result> = (db: Db, key: string) => Promise<Result>;

/**
 * Keeps a slow query's last result until any row changes, so that several screens share it. Callers must
 * not alter the result. A command must ask before its first write, since a rollback counts as no change.
 */
export function untilChanged<Result>(query: Query<Result>): Query<Result> {
  const kept = new WeakMap<Db, { version: string; result: Promise<Result> }>();
  return async (db, key) => {
    const [row] = await db.values<[number]>(sql`SELECT total_changes()`);
    const version = `${row?.[0]} ${key}`;
    const last = kept.get(db);
    if (last?.version === version) return last.result;
    const result = query(db, key);
    kept.set(db, { version, result });
    result.catch(() => kept.delete(db));
    return result;
  };
}
