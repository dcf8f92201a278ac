// Handing a cell from SQLite to JavaScript costs far more than reading it. So where whole tables are
// read, each row comes as one JSON text.
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

type Row = Record<string, unknown>;

/** SQL for these columns of `row` as a JSON object. Its booleans are 0 or 1. */
export function jsonRowSql(columns: readonly SQLiteColumn[], row: string): string {
  const pairs = columns.map(({ name, dataType }) => {
    return `'${name}', ${dataType === 'json' ? 'json' : ''}(${row}."${name}")`;
  });
  return `json_object(${pairs.join(', ')})`;
}

interface PackedRows {
  /** What to select. */
  cellsSql: string;
  rowOf(cells: unknown[]): Row;
}

export function packedRows(columns: readonly SQLiteColumn[], tableName: string): PackedRows {
  const booleans = columns.filter(({ dataType }) => dataType === 'boolean');
  // SQLite's JSON keeps fewer digits than a number has, so these come as cells too.
  const reals = columns.filter((column) => column.getSQLType() === 'real');
  return {
    cellsSql: [jsonRowSql(columns, tableName), ...reals.map(({ name }) => `"${name}"`)].join(', '),
    rowOf(cells) {
      const row = JSON.parse(cells[0] as string) as Row;
      for (const { name } of booleans) if (row[name] !== null) row[name] = row[name] === 1;
      reals.forEach(({ name }, at) => (row[name] = cells[at + 1]));
      return row;
    },
  };
}
