import { Placeholder, sql, type Column, type SQL } from 'drizzle-orm';

/** `IN` with one parameter, so that a list of any length stays under SQLite's limit on them. */
export function isOneOf(column: Column | SQL, values: readonly string[] | Placeholder): SQL {
  const list = values instanceof Placeholder ? values : JSON.stringify(values);
  return sql`(${column} IN (SELECT value FROM json_each(${list})))`;
}

/** For a column that holds a JSON list. */
export function holdsAny(column: Column, values: readonly string[]): SQL {
  return sql`EXISTS (SELECT 1 FROM json_each(${column}) WHERE value IN ${values})`;
}
