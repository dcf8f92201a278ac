import { mkdtempSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { strFromU8, unzipSync } from 'fflate';

import { readBackupRecords } from '@/data/backup/read-records';
import MIGRATIONS from '@/data/migrations.json';
import { listProjects } from '@/data/queries/projects/projects';
import { getReportSnapshot } from '@/data/queries/reports/report-snapshot';
import { BACKUP_VERSION } from '@/domain/backup/backup';
import { FULL_REPORT } from '@/domain/reports/report';
import { backedUpColumns, FORMATS } from '@tests/formats/kept-formats';
import { openTestStore } from '@tests/support/records/small-job';
import { restore } from '@tests/support/store/backups';
import type { NodeStore } from '@tests/support/store/node-store';
import { damageIn, namedPaths } from '@tests/support/store/store-state';

const KEPT = readdirSync(FORMATS).filter((name) => name.startsWith('database-'));

const unpacked = (kept: string, name: string) =>
  new Uint8Array(gunzipSync(readFileSync(join(FORMATS, kept, `${name}.gz`))));

/** Columns derived from a weld's history, which the current rule recomputes. */
const WORKED_OUT = ['statusId', 'statusMethod', 'otherResults', 'stages', 'followUpDue'];

/** Every value that the kept backup holds is in the store, which can also report on it. */
async function expectWhole(store: NodeStore, kept: string) {
  const members = unzipSync(unpacked(kept, 'backup.zip'));
  const json = (name: string) => JSON.parse(strFromU8(members[name]!));
  const { tables }: { tables: string[] } = json('backup.json');
  const records = Object.fromEntries(tables.map((name) => [name, json(`records/${name}.json`)]));
  for (const weld of records.welds) for (const column of WORKED_OUT) delete weld[column];
  expect(await store.read((db) => readBackupRecords(db, null))).toMatchObject(records);
  expect(damageIn(store.sqlite)).toEqual([]);

  const [project] = await store.read(listProjects);
  const { welds } = await store.read((db) =>
    getReportSnapshot(db, project!.id, FULL_REPORT, store.now()),
  );
  expect(welds).toHaveLength(records.welds.length);
  expect(welds.length).toBeGreaterThan(20);
}

describe.each(KEPT)('%s', (kept) => {
  test('its database opens whole', async () => {
    const folder = mkdtempSync(join(tmpdir(), 'weld-store-'));
    writeFileSync(join(folder, 'records.sqlite'), unpacked(kept, 'records.sqlite'));
    const [store, fresh] = [await openTestStore(folder), await openTestStore()];
    await expectWhole(store, kept);
    const built = ({ sqlite }: NodeStore) =>
      sqlite.prepare('SELECT sql FROM sqlite_master ORDER BY name').pluck().all();
    expect(built(store)).toEqual(built(fresh));
  });

  test('its backup restores whole', async () => {
    const store = await openTestStore();
    await restore(store, unpacked(kept, 'backup.zip'));
    await expectWhole(store, kept);
    expect(store.storedPaths()).toEqual(namedPaths(store.sqlite));
    for (const path of store.storedPaths())
      expect(strFromU8(await store.files.read(path))).toBe(path);
  });
});

test('this version’s formats are kept; after a new migration, run `npm run keep-format`', () => {
  expect(KEPT).toContain(`database-${MIGRATIONS.length}-backup-${BACKUP_VERSION}`);
});

test('this version’s kept backup has rows in every table', () => {
  const kept = `database-${MIGRATIONS.length}-backup-${BACKUP_VERSION}`;
  const members = unzipSync(unpacked(kept, 'backup.zip'));
  const rowsOf = (table: string) => JSON.parse(strFromU8(members[`records/${table}.json`]!));
  expect(Object.keys(backedUpColumns()).filter((table) => rowsOf(table).length === 0)).toEqual([]);
});

test('the backed-up tables and columns change only when BACKUP_VERSION goes up', () => {
  const sameVersion = KEPT.filter((name) => name.endsWith(`-backup-${BACKUP_VERSION}`));
  expect(sameVersion).not.toEqual([]);
  for (const kept of sameVersion) {
    const columns = JSON.parse(readFileSync(join(FORMATS, kept, 'columns.json'), 'utf8'));
    expect(backedUpColumns()).toEqual(columns);
  }
});
