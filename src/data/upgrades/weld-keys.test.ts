// Version 1 told 6”-P-1 from 6"-P-1, so its records may hold both, on one drawing.
import { mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { crc32, gunzipSync } from 'node:zlib';

import Database from 'better-sqlite3';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { FORMATS } from '@tests/formats/kept-formats';
import {
  entryValues,
  openTestStore,
  projectValues,
  weldValues,
} from '@tests/support/records/small-job';
import { backUp, restore, rowsIn } from '@tests/support/store/backups';
import type { NodeStore } from '@tests/support/store/node-store';
import { damageIn } from '@tests/support/store/store-state';
import { expectExportChangesNothing } from '@tests/support/weld-log/export-round-trip';
import { planFor } from '@tests/support/weld-log/weld-logs';

import { addEntry } from '../commands/entries/entries';
import { updateProject } from '../commands/projects/projects';
import { updateWeld } from '../commands/welds/welds';
import { getWeld, listWeldsWithKeys } from '../queries/welds/welds';

const kept = (name: string) =>
  new Uint8Array(gunzipSync(readFileSync(join(FORMATS, 'database-2-backup-1', `${name}.gz`))));

const MEMBERS = unzipSync(kept('backup.zip'));
const keptRows = (table: string): Record<string, string>[] =>
  JSON.parse(strFromU8(MEMBERS[`records/${table}.json`]!));

const WELDS = keptRows('welds');
const { projectId, drawingId } = WELDS.find((weld) => weld.drawingId)!;
const [curly, straight, third] = WELDS.filter(
  (weld) => weld.drawingId === drawingId && !weld.cutOutOn,
);
const ALIKE = [
  Object.assign(curly!, { code: '6”-P-1' }),
  Object.assign(straight!, { code: '6"-P-1' }),
];

function openDatabase() {
  const folder = mkdtempSync(join(tmpdir(), 'weld-store-'));
  writeFileSync(join(folder, 'records.sqlite'), kept('records.sqlite'));
  const sqlite = new Database(join(folder, 'records.sqlite'));
  for (const { id, code } of ALIKE)
    sqlite.prepare('UPDATE welds SET code = ?, codeKey = ? WHERE id = ?').run(code, code, id);
  sqlite.close();
  return openTestStore(folder);
}

async function restored(backup: Uint8Array) {
  const store = await openTestStore();
  await restore(store, backup);
  return store;
}

function openBackup() {
  const welds = strToU8(`[\n${WELDS.map((weld) => JSON.stringify(weld)).join(',\n')}\n]\n`);
  const about = JSON.parse(strFromU8(MEMBERS['backup.json']!));
  about.members['records/welds.json'] = { size: welds.length, crc32: crc32(welds) };
  const changed = { 'records/welds.json': welds, 'backup.json': strToU8(JSON.stringify(about)) };
  return restored(zipSync({ ...MEMBERS, ...changed }, { level: 0 }));
}

async function expectBoth(store: NodeStore) {
  const found = await store.read((db) => listWeldsWithKeys(db, projectId, ['6"-P-1']));
  const names = (welds: typeof found) =>
    welds.map((weld) => `${weld.id} ${weld.code} ${weld.drawingId}`).sort();
  expect(names(found)).toEqual(names(ALIKE));
  for (const table of ['welds', 'entries', 'amendments'])
    expect(rowsIn(store, table)).toHaveLength(keptRows(table).length);
  expect(damageIn(store.sqlite)).toEqual([]);
}

describe.each([
  ['database', openDatabase],
  ['backup', openBackup],
])('two welds whose IDs differ only in their quotation marks, in a version 1 %s', (_, open) => {
  test('are both kept as typed with no amendment, also through the next backup', async () => {
    const store = await open();
    await expectBoth(store);
    await expectBoth(await restored(await backUp(store, projectId)));
  });

  test('can both be edited and inspected, and their project too can be edited', async () => {
    const store = await open();
    const inspectorId = keptRows('projects')[0]!.inspectorId;
    for (const { id, code } of ALIKE) {
      await updateWeld(store, id, weldValues({ code, drawingId, remarks: `About ${code}` }));
      await addEntry(store, id, entryValues({ dispositionId: 'reject' }));
      expect(await store.read((db) => getWeld(db, id))).toMatchObject({
        code,
        remarks: `About ${code}`,
        statusId: 'rejected',
      });
    }
    await updateProject(store, projectId, projectValues({ inspectorId, newInspector: null }));
  });

  test('each get their own row back from an exported log', async () => {
    await expectExportChangesNothing(await open(), projectId, 'csv');
  });

  test('never get each other’s row from a contractor’s log', async () => {
    const store = await open();
    const { number } = keptRows('drawings').find(({ id }) => id === drawingId)!;
    for (const { id, code } of ALIKE) {
      const log = `Drawing,Weld No,RT Result\n${number},"${code.replace('"', '""')}",REJ\n`;
      const { changed } = await planFor(store, projectId, log);
      expect(changed.map(({ current }) => current!.id)).toEqual([id]);
    }
  });

  test('let no weld take that ID, and can be told apart by renaming one', async () => {
    const store = await open();
    const rename = ({ id }: Record<string, string>, code: string) =>
      updateWeld(store, id, weldValues({ code, drawingId }));
    await expect(rename(third, '6″-P-1')).rejects.toThrow('already exists');
    await expect(rename(curly, straight.code)).rejects.toThrow('already exists');
    await rename(curly, '6”-P-1A');
    await expect(rename(curly, curly.code)).rejects.toThrow('already exists');
  });
});
