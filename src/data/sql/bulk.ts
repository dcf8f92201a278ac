// Many rows in one statement with one parameter. Building a statement for each row takes longer
// than running it, most of all without a JIT.
import { getTableColumns, sql, type Column, type InferInsertModel, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Db } from '../store';

function valueFor(column: Column, row: Record<string, unknown>): unknown {
  const value = row[column.name] === undefined ? column.default : row[column.name];
  return value == null ? null : column.mapToDriverValue(value);
}

/** The rows as a table whose columns are named like the given ones. */
function asTable(columns: readonly Column[], rows: readonly object[]): SQL {
  const values = rows.map((row) =>
    columns.map((column) => valueFor(column, row as Record<string, unknown>)),
  );
  const cells = columns.map(({ name }, index) => `value->>${index} AS "${name}"`).join(', ');
  return sql`SELECT ${sql.raw(cells)} FROM json_each(${JSON.stringify(values)})`;
}

function insertion(table: SQLiteTable, rows: readonly object[]): SQL {
  const columns: Column[] = Object.values(getTableColumns(table));
  const names = sql.raw(columns.map(({ name }) => `"${name}"`).join(', '));
  return sql`INSERT INTO ${table} (${names}) ${asTable(columns, rows)}`;
}

export async function insertRows<Table extends SQLiteTable>(
  db: Db,
  table: Table,
  rows: readonly InferInsertModel<Table>[],
): Promise<void> {
  if (rows.length > 0) await db.run(insertion(table, rows));
}

/** A row that is there already is overwritten in place, so nothing that refers to it is deleted. */
export async function upsertRows<Table extends SQLiteTable>(
  db: Db,
  table: Table,
  rows: readonly InferInsertModel<Table>[],
): Promise<void> {
  if (rows.length === 0) return;
  const changes = Object.values<Column>(getTableColumns(table)).flatMap(({ name, primary }) =>
    primary ? [] : `"${name}" = excluded."${name}"`,
  );
  await db.run(
    sql`${insertion(table, rows)} WHERE true ON CONFLICT DO UPDATE SET ${sql.raw(changes.join(', '))}`,
  );
}

/** Deletes the rows that match one of these in the given columns. */
export async function deleteRows(
  db: Db,
  table: SQLiteTable,
  columnNames: readonly string[],
  rows: readonly object[],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.values<Column>(getTableColumns(table)).filter(({ name }) =>
    columnNames.includes(name),
  );
  await db.delete(table).where(sql`(${sql.join(columns, sql`, `)}) IN (${asTable(columns, rows)})`);
}

/** Sets the columns that the first row names, on each row by its `id`. */
export async function updateRows<Table extends SQLiteTable>(
  db: Db,
  table: Table,
  rows: readonly (Partial<InferInsertModel<Table>> & { id: string })[],
): Promise<void> {
  const [first] = rows;
  if (!first) return;
  const columns = Object.values<Column>(getTableColumns(table)).filter(({ name }) => name in first);
  const changes = columns
    .filter(({ name }) => name !== 'id')
    .map(({ name }) => `"${name}" = given."${name}"`);
  if (changes.length === 0) return;
  await db.run(
    sql`UPDATE ${table} SET ${sql.raw(changes.join(', '))}
        FROM (${asTable(columns, rows)}) AS given WHERE ${table}.id = given.id`,
  );
}
