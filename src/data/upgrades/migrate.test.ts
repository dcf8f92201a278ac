import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { getTableColumns, getTableName, is, Table } from 'drizzle-orm';

import { openSmallJob, openTestStore } from '@tests/support/records/small-job';

import { UPGRADE_COPY } from '../files/upgrade-copy';
import MIGRATIONS from '../migrations.json';
import * as schema from '../schema';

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
    .filter((table) => table !== schema.pendingFiles)
    .flatMap((table) => Object.values(getTableColumns(table)))
    .filter(({ name }) => /path$/i.test(name));
  const named = (columns: typeof pathColumns) =>
    columns.map(({ table, name }) => `${getTableName(table)}.${name}`).sort();
  // The list of exchanged files keeps none of them.
  expect(named([...schema.FILE_COLUMNS, schema.exchangedFiles.path])).toEqual(named(pathColumns));
});

const bytesIn = (folder: string) => readFileSync(join(folder, 'records.sqlite'));

test.each([
  ['from a newer version', 'newer version', (bytes: Buffer) => bytes.writeUInt32BE(999, 60)],
  ['that are no database', 'not a database', (bytes: Buffer) => bytes.fill('junk')],
  ['whose list of tables is damaged', 'malformed', (bytes: Buffer) => bytes.fill(255, 100, 4096)],
])('records %s are left untouched, and so are their files', async (_, words, alter) => {
  const { store } = await openSmallJob();
  const [bytes, paths] = [bytesIn(store.folder), store.storedPaths()];
  store.sqlite.close();
  alter(bytes);
  writeFileSync(join(store.folder, 'records.sqlite'), bytes);
  await expect(openTestStore(store.folder)).rejects.toMatchObject({
    message: expect.stringContaining(words),
  });
  expect(bytesIn(store.folder).equals(bytes)).toBe(true);
  expect(readdirSync(store.folder).sort()).toEqual(['files', 'records.sqlite']);
  expect(store.storedPaths()).toEqual(paths);
});

test('records are copied before an upgrade, and the copy goes once they have opened again', async () => {
  const { store } = await openSmallJob();
  const before = bytesIn(store.folder);
  MIGRATIONS.push(['CREATE TABLE later (id text)']);
  try {
    await openTestStore(store.folder);
    expect(before.equals(await store.files.read(UPGRADE_COPY))).toBe(true);
    expect(bytesIn(store.folder).equals(before)).toBe(false);
    await openTestStore(store.folder);
    expect(store.storedPaths()).not.toContain(UPGRADE_COPY);
  } finally {
    MIGRATIONS.pop();
  }
});
