// Building a statement takes longer than running it, most of all without a JIT. Those that a tap
// waits for are built once.
import { getTableColumns, sql, type Column, type Placeholder, type Table } from 'drizzle-orm';

import type { Db } from '../store';

/** The first call builds the statement for its database; later calls give the same one. */
export function prepared<Statement>(
  build: (db: Db) => { prepare(): Statement },
): (db: Db) => Statement {
  const built = new WeakMap<Db, Statement>();
  return (db) => {
    const statement = built.get(db) ?? build(db).prepare();
    built.set(db, statement);
    return statement;
  };
}

type Select<Row> = (
  db: Db,
  key: Placeholder,
) => { prepare(): { all(values: { key?: string }): Promise<Row[]> } };

/** A query with no parameter. */
export function allRows<Row>(select: Select<Row>): (db: Db) => Promise<Row[]> {
  const read = rowsBy(select);
  return (db) => read(db, '');
}

export function rowsBy<Row>(select: Select<Row>): (db: Db, key: string) => Promise<Row[]> {
  const statement = prepared((db) => select(db, sql.placeholder('key')));
  return (db, key) => statement(db).all({ key });
}

export function rowBy<Row>(select: Select<Row>): (db: Db, key: string) => Promise<Row | null> {
  const read = rowsBy(select);
  return async (db, key) => (await read(db, key))[0] ?? null;
}

/** For a query that passes its parameter to `isOneOf`. */
export function rowsAmong<Row>(
  select: Select<Row>,
): (db: Db, keys: readonly string[]) => Promise<Row[]> {
  const read = rowsBy(select);
  return (db, keys) => read(db, JSON.stringify(keys));
}

/**
 * Makes a row of those columns' cells. Drizzle works out each cell's kind anew, which without a JIT
 * takes several times as long as the query.
 */
function rowMaker(columns: readonly Column[]): (cells: unknown[]) => Record<string, unknown> {
  return (cells) => {
    const row: Record<string, unknown> = {};
    columns.forEach((column, at) => {
      row[column.name] = cells[at] === null ? null : column.mapFromDriverValue(cells[at]);
    });
    return row;
  };
}

/** As `rowsAmong`, for a query of all of one table's columns that may give thousands of rows. */
export function tableRowsAmong<Of extends Table>(
  table: Of,
  select: (
    db: Db,
    key: Placeholder,
  ) => { prepare(): { values(values: { key: string }): Promise<unknown> } },
): (db: Db, keys: readonly string[]) => Promise<Of['$inferSelect'][]> {
  const statement = prepared((db) => select(db, sql.placeholder('key')));
  const rowOf = rowMaker(Object.values<Column>(getTableColumns(table)));
  return async (db, keys) =>
    ((await statement(db).values({ key: JSON.stringify(keys) })) as unknown[][]).map(rowOf);
}
