import { mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { sql } from 'drizzle-orm';
import { strFromU8, unzipSync } from 'fflate';

import { FORMATS } from '@tests/formats/kept-formats';
import { openTestStore } from '@tests/support/records/small-job';
import { restore } from '@tests/support/store/backups';

import { amendments } from '../schema';

const kept = (name: string) =>
  new Uint8Array(gunzipSync(readFileSync(join(FORMATS, 'database-2-backup-1', `${name}.gz`))));

function fromDatabase() {
  const folder = mkdtempSync(join(tmpdir(), 'weld-store-'));
  writeFileSync(join(folder, 'records.sqlite'), kept('records.sqlite'));
  return openTestStore(folder);
}

async function fromBackup() {
  const store = await openTestStore();
  await restore(store, kept('backup.zip'));
  return store;
}

test.each([
  ['database', fromDatabase],
  ['backup', fromBackup],
])('what its %s had printed is amended only by a real change', async (_, open) => {
  const store = await open();
  const before = JSON.parse(strFromU8(unzipSync(kept('backup.zip'))['records/amendments.json']));
  async function after(...statements: string[]) {
    for (const each of statements) await store.write(async (db) => db.run(sql.raw(each)));
    return store.read(async (db) => db.select().from(amendments));
  }
  expect(
    await after('UPDATE welds SET code = code', 'UPDATE entries SET notes = notes'),
  ).toMatchObject(before);

  const made = (await after("UPDATE welds SET weldDate = '2020-02-02'")).slice(before.length);
  const fields = made.flatMap(({ changes }) => changes.map(({ field }) => field));
  expect(new Set(fields)).toEqual(new Set(['Date welded']));
});
