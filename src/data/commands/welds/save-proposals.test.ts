import { pinsToSave } from '@/domain/proposals/proposal';
import { proposalsOf } from '@/domain/proposals/proposals';
import { FREE_LIMITS, FreeLimitReached } from '@/domain/subscription/free-limits';
import {
  addSmallDrawing,
  entryValues,
  openTestStore,
  projectValues,
  weldValues,
} from '@tests/support/records/small-job';

import { placeWeld } from './place-weld';
import { saveProposals } from './save-proposals';
import { createWeld } from './welds';
import { getDrawing } from '../../queries/drawings/drawings';
import { getSheetRecords } from '../../queries/drawings/sheet-records';
import { addEntry } from '../entries/entries';
import { createProject, makeIdsUniquePerDrawing } from '../projects/projects';

async function openJob() {
  const store = await openTestStore();
  const projectId = await createProject(store, projectValues());
  const drawingId = await addSmallDrawing(store, projectId);
  const drawing = (await store.read((db) => getDrawing(db, drawingId)))!;
  async function propose(...codes: (string | null)[]) {
    const found = codes.map((code, n) => ({ x: n / 32, y: 0.5, code, isDoubtful: false }));
    return pinsToSave(
      proposalsOf(found, (await store.read((db) => getSheetRecords(db, drawingId)))!),
    );
  }
  return {
    ...{ store, projectId, drawing, propose },
    add: (code: string, on = drawingId) =>
      createWeld(store, projectId, weldValues({ code, drawingId: on })),
    rows: () =>
      store.sqlite.prepare('SELECT * FROM welds ORDER BY sortKey').all() as { id: string }[],
  };
}

test('printed numbers place logged welds, the rest are added, and Undo takes back both', async () => {
  const { store, drawing, add, propose, rows } = await openJob();
  const [own, loose] = [await add('W-1'), await add('W-2', '')];
  await add('W-3');
  const before = rows();
  const undo = await saveProposals(store, drawing, await propose('w-2', 'W – 1', null));
  expect(rows()).toMatchObject([
    { id: own, code: 'W-1', pinX: 1 / 32 },
    { id: loose, code: 'W-2', pinX: 0, drawingId: drawing.id },
    { code: 'W-3', pinX: null },
    { code: 'W-4', pinX: 2 / 32, drawingId: drawing.id, statusId: 'pending' },
  ]);
  expect(await propose('w-2', 'W – 1', null)).toEqual([]);
  await undo();
  expect(rows()).toEqual(before);
});

test('another drawing’s weld is never placed here, and its number is free once IDs restart', async () => {
  const { store, projectId, add, propose } = await openJob();
  await add('1', await addSmallDrawing(store, projectId));
  expect(await propose('1')).toEqual([]);
  await makeIdsUniquePerDrawing(store, projectId);
  expect(await propose('1')).toMatchObject([{ code: '1', weldId: null }]);
});

test('where IDs restart, a number is no proof that a weld of no drawing is on this one', async () => {
  const { store, projectId, drawing, add } = await openJob();
  await add('1', '');
  await add('2');
  await addSmallDrawing(store, projectId);
  const found = ['1', '2'].map((code, n) => ({ x: n / 2, y: 0.5, code, isDoubtful: false }));
  const doubts = async () =>
    proposalsOf(found, (await store.read((db) => getSheetRecords(db, drawing.id)))!).map(
      ({ doubt }) => doubt,
    );
  expect(await doubts()).toEqual([null, null]);
  await makeIdsUniquePerDrawing(store, projectId);
  expect(await doubts()).toEqual(['mayBeElsewhere', null]);
});

test('one weld over the free limit saves nothing, and placing does not count', async () => {
  const { store, drawing, add, propose, rows } = await openJob();
  await add('1');
  const pins = await propose('1', ...Array<null>(FREE_LIMITS.welds).fill(null));
  await expect(saveProposals(store, drawing, pins)).rejects.toThrow(FreeLimitReached);
  expect(rows()).toMatchObject([{ pinX: null }]);
  await saveProposals(store, drawing, pins.slice(0, -1));
  expect(rows()).toHaveLength(FREE_LIMITS.welds);
});

test('proposals are refused once the sheet was replaced, or one of their welds was placed', async () => {
  const { store, drawing, add, propose, rows } = await openJob();
  const id = await add('1');
  const pins = await propose('1', '2');
  const older = { ...drawing, imagePath: 'drawings/older.png' };
  await expect(saveProposals(store, older, pins)).rejects.toThrow('changed since the search');
  await placeWeld(store, id, { drawingId: drawing.id, pin: { x: 0.9, y: 0.9 } });
  await expect(saveProposals(store, drawing, pins)).rejects.toThrow('changed since the search');
  expect(rows()).toMatchObject([{ pinX: 0.9 }]);
});

test('Undo keeps every weld once one has been inspected', async () => {
  const { store, drawing, propose, rows } = await openJob();
  const undo = await saveProposals(store, drawing, await propose('1', '2'));
  await addEntry(store, rows()[1]!.id, entryValues());
  await expect(undo()).rejects.toThrow('Weld 2 has a history');
  expect(rows()).toHaveLength(2);
});
