import { strToU8, zipSync } from 'fflate';

import {
  correctSheet,
  discardSheets,
  retrySheets,
  saveSet,
  tickSheets,
} from '@/data/commands/drawing-sets/review';
import { addDrawing, deleteDrawing } from '@/data/commands/drawings/drawings';
import { addRevision } from '@/data/commands/drawings/revisions';
import { deleteProject } from '@/data/commands/projects/projects';
import { createWeld } from '@/data/commands/welds/welds';
import { listDrawings } from '@/data/queries/drawings/drawings';
import { getDrawingSet } from '@/data/queries/drawings/incoming-sheets';
import { FreeLimitReached } from '@/domain/subscription/free-limits';
import { LOW_STORAGE } from '@/lib/failures';
import type { PickedFile } from '@/platform/files/types';
import { readSampleFile } from '@tests/support/records/sample-project';
import { openSmallJob, openTestStore, weldValues } from '@tests/support/records/small-job';
import { openCopyingTurner } from '@tests/support/records/turn-drawing';
import type { NodeStore } from '@tests/support/store/node-store';

import { receiveSet } from './receive-set';
import { importIncoming, type ImportServices } from './set-importer';

const picked = (name: string, bytes: Uint8Array): PickedFile => ({
  name,
  uri: name,
  size: bytes.length,
  readRange: async (start, end) => bytes.slice(start, end),
  release: async () => undefined,
});

let png: Uint8Array;
beforeAll(async () => void (png = await readSampleFile('drawing-small.png')));

/** No two are the same file. PDFs need the engine, and are left to the browser tests. */
const picture = (name: string) => picked(name, Buffer.concat([png, Buffer.from(name)]));

/** `whenMade` runs once a picture's files are staged, before its record is written. */
function run(store: NodeStore, whenMade: (name: string) => unknown = () => {}) {
  let latest = '';
  return importIncoming(store, {
    pictures: {
      async shrink(file, facts, sizes) {
        latest = file.name;
        return sizes.map(() => ({ ...facts, bytes: png }));
      },
    },
    openSheetTurner: openCopyingTurner,
    isInUse: (_) => false,
    untilFree: async () => void (await whenMade(latest)),
  } as ImportServices);
}

/** The job has S-101 at Rev A, with a pin. */
async function openJob({ isPro = true } = {}) {
  const job = await openSmallJob();
  const { store, projectId } = job;
  if (isPro) store.sqlite.exec('REPLACE INTO entitlement (id, isPro) VALUES (1, 1)');
  const drawings = (from = store) => from.read((db) => listDrawings(db, projectId));
  return {
    ...job,
    drawings,
    set: (from = store) => from.read((db) => getDrawingSet(db, projectId)),
    register: async (from = store) =>
      (await drawings(from)).map((each) => `${each.number} ${each.revision}`),
    copies: () => store.storedPaths().filter((path) => path.startsWith('imports/')),
    async save(...names: string[]) {
      await receiveSet(store, projectId, names.map(picture));
      await run(store);
      await saveSet(store, projectId);
    },
  };
}

test('a zip gives its drawings in natural order, names each bad file, and skips system files', async () => {
  const { store, projectId, set, register, copies } = await openJob();
  const zip = zipSync({
    'Süd/': new Uint8Array(),
    'Süd\\B10_R0.png': png,
    'Süd/B9_R1.PNG': png,
    'Süd/.DS_Store': png,
    'Süd/Thumbs.db': png,
    '__MACOSX/Süd/._B9_R1.PNG': png,
    'model.dwg': png,
    'old.zip': png,
    'text.png': strToU8('No picture'),
    'torn.png': [strToU8('0123456789'), { level: 0 }],
  });
  zip[Buffer.from(zip).indexOf('0123456789')] = 0;
  await receiveSet(store, projectId, [picked('Set', zip), picked('cut.zip', zip.slice(0, 999))]);
  await run(store);
  expect((await set()).sheets.map(({ fileName, failure }) => [fileName, failure])).toEqual([
    ['cut.zip', expect.stringContaining('cut short')],
    ['model.dwg', 'This is not a PDF or a picture.'],
    ['old.zip', expect.stringContaining('Unpack this archive')],
    ['Süd/B9_R1.PNG', null],
    ['Süd/B10_R0.png', null],
    ['text.png', expect.stringContaining('is not a picture')],
    ['torn.png', expect.stringContaining('could not be unpacked')],
  ]);
  await saveSet(store, projectId);
  await run(store);
  expect(await register()).toEqual(['S-101 A', 'B9 1', 'B10 0']);
  expect([(await set()).sheets, copies()]).toEqual([[], []]);
});

test('a member that unpacks to more than it declares is refused', async () => {
  const { store, projectId, set, copies } = await openJob();
  const zip = Buffer.from(zipSync({ 'B1.pdf': new Uint8Array(2 ** 22) }));
  zip.writeUInt32LE(100, 22);
  zip.writeUInt32LE(100, zip.indexOf('PK\x01\x02') + 24);
  await receiveSet(store, projectId, [picked('set.zip', new Uint8Array(zip))]);
  expect((await set()).sheets[0]?.failure).toContain('could not be unpacked');
  expect(copies()).toEqual([]);
});

test('a zip of too many files, or Cancel, leaves nothing', async () => {
  const { store, projectId, set, copies } = await openJob();
  const names = Array.from({ length: 2001 }, (_, at) => `B${at}.png`);
  const zip = zipSync(Object.fromEntries(names.map((name) => [name, new Uint8Array()])), {
    level: 0,
  });
  await expect(receiveSet(store, projectId, [picked('set.zip', zip)])).rejects.toThrow('2,000');

  const job = new AbortController();
  const files = names.slice(0, 30).map(picture);
  files[29]!.readRange = async (_, end) => (job.abort(), new Uint8Array(end));
  await expect(receiveSet(store, projectId, files, job)).rejects.toThrow('Cancelled');
  expect([(await set()).sheets, copies()]).toEqual([[], []]);
});

test('the free limit is checked for the whole set, and revisions do not count', async () => {
  const { store, projectId, set, save, register } = await openJob({ isPro: false });
  await expect(save('B1_A.png', 'B2_A.png', 'S-101_B.png')).rejects.toThrow(FreeLimitReached);
  await run(store);
  expect(await register()).toEqual(['S-101 A']);
  await tickSheets(store, [(await set()).sheets[0]!.id], false);
  await saveSet(store, projectId);
  await run(store);
  expect(await register()).toEqual(['S-101 A', 'B2 A']);
});

test('after a restart the rest come in, each once', async () => {
  const { store, save, register, copies } = await openJob();
  await save('B1_A.png', 'B2_A.png', 'B3_A.png');
  await new Promise(
    (killed) => void run(store, (name) => name === 'B2_A.png' && new Promise(killed)),
  );
  expect(await register()).toEqual(['S-101 A', 'B1 A']);
  const again = await openTestStore(store.folder);
  await run(again);
  expect(await register(again)).toEqual(['S-101 A', 'B1 A', 'B2 A', 'B3 A']);
  expect(copies()).toEqual([]);
});

test('a sheet that was rotated in the review comes in rotated, and its unrotated files go', async () => {
  const { store, projectId, set, drawings } = await openJob();
  const before = store.storedPaths();
  await receiveSet(store, projectId, [picture('B1_A.png')]);
  await run(store);
  const { sheet, details } = (await set()).reviewed[0]!;
  await correctSheet(store, sheet.id, { ...details, turns: 3 });
  await saveSet(store, projectId);
  await run(store);
  const { quarterTurns, imagePath, thumbnailPath } = (await drawings())[1]!;
  expect(quarterTurns).toBe(3);
  expect(store.storedPaths().sort()).toEqual([...before, imagePath, thumbnailPath].sort());
});

test('a sheet that ends the app at every launch is set aside', async () => {
  const { store, save, set, register } = await openJob();
  await save('B1_A.png', 'B2_A.png');
  for (let launch = 0; launch < 3; launch++)
    await new Promise((killed) => void run(store, () => new Promise(killed)));
  await run(store);
  expect(await register()).toEqual(['S-101 A', 'B2 A']);
  expect((await set()).sheets[0]?.failure).toContain('The app closed each time');
});

test('a full disk stops the set at once, and Try again goes on with it', async () => {
  const { store, save, set, register } = await openJob();
  await save('B1_A.png', 'B2_A.png');
  const write = jest.fn(() => Promise.reject(new Error('ENOSPC')));
  await run(store, write);
  const { sheets } = await set();
  expect(sheets.map(({ failure }) => failure)).toEqual([LOW_STORAGE, LOW_STORAGE]);
  expect(write).toHaveBeenCalledTimes(1);
  await retrySheets(
    store,
    sheets.map(({ id }) => id),
  );
  await run(store);
  expect(await register()).toEqual(['S-101 A', 'B1 A', 'B2 A']);
});

test('a sheet that is picked again while it is queued is already there', async () => {
  const { store, projectId, save, set } = await openJob();
  await save('B1_A.png');
  await receiveSet(store, projectId, [picture('B1_A.png')]);
  const marks: unknown[] = [];
  await run(store, async () => marks.push((await set()).reviewed[0]?.mark));
  expect(marks).toEqual(['same']);
});

test('a queued sheet that is imported alone meanwhile does not come in twice', async () => {
  const { store, projectId, save, set, register, drawings } = await openJob();
  await save('B1_A.png', 'B2_A.png');
  const alone = { number: 'B2', title: 'B2', revision: 'A' };
  await addDrawing(store, projectId, (await drawings())[0]!, alone);
  await run(store);
  expect(await register()).toEqual(['S-101 A', 'B2 A', 'B1 A']);
  expect((await set()).reviewed).toMatchObject([{ mark: 'same' }]);
});

test.each([
  ['replaces a sheet that has no pins', false, 'B1 B', []],
  ['is held if a pin is placed while it is being made', true, 'B1 A', ['held']],
])('a sure revision %s', async (_, isPinned, result, states) => {
  const { store, projectId, save, set, register, drawings } = await openJob();
  await save('B1_A.png');
  await run(store);
  await receiveSet(store, projectId, [picture('B1_B.png')]);
  await run(store);
  const { sheet, details } = (await set()).reviewed[0]!;
  await correctSheet(store, sheet.id, details);
  await saveSet(store, projectId);
  const weld = weldValues({ code: 'W-2', drawingId: (await drawings())[1]!.id });
  await run(store, () => isPinned && createWeld(store, projectId, weld, { x: 0.5, y: 0.5 }));
  expect((await register())[1]).toBe(result);
  expect((await set()).sheets.map(({ state }) => state)).toEqual(states);
});

test('a held revision goes once a later one is added, or its drawing is deleted', async () => {
  const { store, drawingId, save, set, drawings, copies } = await openJob();
  await save('S-101_B.png');
  await save('S-101_D.png');
  await run(store);
  await addRevision(store, drawingId, (await drawings())[0]!, { revision: 'C' }, null);
  expect((await set()).sheets).toMatchObject([{ state: 'held', plan: { revision: 'D' } }]);
  await deleteDrawing(store, drawingId);
  expect([(await set()).sheets, copies()]).toEqual([[], []]);
});

test('a sheet that is discarded while it is being made leaves nothing, nor does a deleted project', async () => {
  const { store, projectId, save, set, register } = await openJob();
  const before = store.storedPaths();
  await save('B1_A.png');
  await run(store, async () => discardSheets(store, [(await set()).sheets[0]!.id]));
  expect([await register(), store.storedPaths()]).toEqual([['S-101 A'], before]);
  await save('B1_A.png', 'B2_A.png');
  await run(store, () => deleteProject(store, projectId));
  expect(store.storedPaths()).toEqual([]);
});
