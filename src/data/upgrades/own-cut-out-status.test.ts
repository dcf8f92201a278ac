import { mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import Database from 'better-sqlite3';

import { FORMATS } from '@tests/formats/kept-formats';
import { openTestStore } from '@tests/support/records/small-job';

import { fromVersion1 } from './from-version-1';
import { getStatusLabel } from '../queries/labels/labels';

test('a status that 0.1.0 let the user call Cut out is renamed, and keeps its welds', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'weld-store-'));
  const file = join(folder, 'records.sqlite');
  writeFileSync(file, gunzipSync(readFileSync(`${FORMATS}/database-2-backup-1/records.sqlite.gz`)));
  const old = new Database(file).exec(
    `UPDATE status_labels SET name = 'Cut out' WHERE id = 'hold'`,
  );
  const counts = `SELECT count(cutOutOn), (SELECT count(*) FROM amendments) FROM welds`;
  const before = old.prepare(counts).get();
  old.close();

  const store = await openTestStore(folder);
  expect(await store.read((db) => getStatusLabel(db, 'hold'))).toMatchObject({
    name: 'Cut out (own status)',
  });
  expect(store.sqlite.prepare(`SELECT id FROM welds WHERE statusId = 'hold'`).all()).not.toEqual(
    [],
  );
  expect(store.sqlite.prepare(counts).get()).toEqual(before);
});

test('an older backup’s is renamed too, to a name that is free', () => {
  const labels = [
    { id: 'a', name: 'Cutout' },
    { id: 'b', name: 'Cutout (own status)' },
  ];
  fromVersion1.backupSettings({ status_labels: labels });
  expect(labels.map(({ name }) => name)).toEqual(['Cutout (own status 2)', 'Cutout (own status)']);
});
