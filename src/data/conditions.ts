import { sql, type Column, type SQL } from 'drizzle-orm';

/** `IN` with one parameter, so that a list of any length stays under SQLite's limit on them. */
export function isOneOf(column: Column, values: readonly string[]): SQL {
  return sql`(${column} IN (SELECT value FROM json_each(${JSON.stringify(values)})))`;
}
