import { getTableColumns, getTableName, is, Table } from 'drizzle-orm';

import { openTestStore } from '../../test-support/small-job';
import * as schema from './schema';

const tables = Object.values(schema).filter((value) => is(value, Table));

test('the migrations build the tables that the schema describes, with foreign keys on', async () => {
  const { sqlite } = await openTestStore();
  for (const table of tables) {
    const built = sqlite
      .prepare('SELECT name FROM pragma_table_info(?)')
      .pluck()
      .all(getTableName(table));
    expect(built.sort()).toEqual(Object.keys(getTableColumns(table)).sort());
  }
  expect(sqlite.pragma('foreign_keys', { simple: true })).toBe(1);
});

test('every column that holds a path is watched', () => {
  const pathColumns = tables
    .filter((table) => table !== schema.looseFiles)
    .flatMap((table) => Object.values(getTableColumns(table)))
    .filter(({ name }) => /path$/i.test(name));
  const named = (columns: typeof pathColumns) =>
    columns.map(({ table, name }) => `${getTableName(table)}.${name}`).sort();
  expect(named(schema.FILE_COLUMNS)).toEqual(named(pathColumns));
});

test('records from a newer version are left untouched', async () => {
  const { sqlite, folder } = await openTestStore();
  sqlite.pragma('user_version = 999');
  await expect(openTestStore(folder)).rejects.toThrow('newer version');
  expect(sqlite.pragma('user_version', { simple: true })).toBe(999);
});
