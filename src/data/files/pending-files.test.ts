import { renameSync } from 'node:fs';

import { describeFailure, LOW_STORAGE } from '@/lib/failures';
import {
  entryValues,
  openSmallJob,
  openTestStore,
  stagePhoto,
  weldValues,
} from '@tests/support/records/small-job';
import { nodeConnection } from '@tests/support/store/node-connection';

import { discardStaged, stageStream } from './staged-files';
import { emptyRecentlyDeleted } from '../commands/deleted/empty-deleted';
import { deleteDrawing } from '../commands/drawings/drawings';
import { addEntry, addEntryToEach, deleteEntry, updateEntry } from '../commands/entries/entries';
import { deleteProject } from '../commands/projects/projects';
import { createWeld, deleteWeld } from '../commands/welds/welds';
import { openStore } from '../open-store';
import { getFullHistory } from '../queries/entries';

const photosIn = (paths: string[]) => paths.filter((path) => path.startsWith('photos/'));

test.each(['drawing', 'project'])('deleting a %s removes all that belongs to it', async (what) => {
  const { store, projectId, drawingId, weldId } = await openSmallJob();
  await addEntry(store, weldId, entryValues({ photos: [await stagePhoto(store)] }));
  await (what === 'drawing' ? deleteDrawing(store, drawingId) : deleteProject(store, projectId));
  expect(store.storedPaths()).toEqual([]);
  for (const table of ['welds', 'entries', 'photos', 'loose_files']) {
    expect(store.sqlite.prepare(`SELECT * FROM ${table}`).all()).toEqual([]);
  }
});

test('a photo on three welds goes with the last of them', async () => {
  const { store, projectId, weldId } = await openSmallJob();
  const photo = await stagePhoto(store);
  const other = (code: string) => createWeld(store, projectId, weldValues({ code }));
  const weldIds = [weldId, await other('W-002'), await other('W-003')];
  await addEntryToEach(store, weldIds, entryValues({ photos: [photo] }));
  await discardStaged(store, [photo.path, photo.smallPath]);
  const entryOn = async (id: string) =>
    (await store.read((db) => getFullHistory(db, id))).entries[0];

  await deleteWeld(store, weldIds[1]);
  await deleteEntry(store, (await entryOn(weldIds[2])).id);
  expect((await entryOn(weldId)).photos).toMatchObject([{ path: photo.path }]);
  expect(photosIn(store.storedPaths())).toHaveLength(2);
  await deleteEntry(store, (await entryOn(weldId)).id);
  expect(photosIn(store.storedPaths())).toHaveLength(2);
  await emptyRecentlyDeleted(store, projectId);
  expect(photosIn(store.storedPaths())).toEqual([]);
});

test('a correction keeps the photos left on the entry and removes the rest', async () => {
  const { store, weldId } = await openSmallJob();
  const [kept, dropped] = [await stagePhoto(store), await stagePhoto(store)];
  const id = await addEntry(store, weldId, entryValues({ photos: [kept, dropped] }));
  await updateEntry(store, id, entryValues({ photos: [kept] }));
  expect(photosIn(store.storedPaths())).toEqual([kept.path, kept.smallPath].sort());
});

test('a form that closes discards only what it did not save', async () => {
  const { store, weldId } = await openSmallJob();
  const [saved, unsaved] = [await stagePhoto(store), await stagePhoto(store)];
  await addEntry(store, weldId, entryValues({ photos: [saved] }));
  await discardStaged(
    store,
    [saved, unsaved].flatMap(({ path, smallPath }) => [path, smallPath]),
  );
  expect(photosIn(store.storedPaths())).toEqual([saved.path, saved.smallPath].sort());
});

test('the next launch clears what a crash left, also from a data folder that has moved', async () => {
  const { store, weldId } = await openSmallJob();
  const saved = await stagePhoto(store);
  await addEntry(store, weldId, entryValues({ photos: [saved] }));
  await stagePhoto(store);
  store.sqlite.close();
  renameSync(store.folder, `${store.folder}-moved`);

  const relaunched = await openTestStore(`${store.folder}-moved`);
  expect(photosIn(relaunched.storedPaths())).toEqual([saved.path, saved.smallPath].sort());
  expect(await relaunched.files.read(saved.path)).toEqual(Uint8Array.of(1, 2, 3));
});

test('a file staged before the launch has cleared up is kept, and the crash’s are not', async () => {
  const crashed = await openTestStore();
  await stagePhoto(crashed);
  const store = await openStore({ ...crashed, connection: nodeConnection(crashed.sqlite) });
  const staged = await stagePhoto(store);
  await store.clearUp();
  expect(crashed.storedPaths()).toEqual([staged.path, staged.smallPath].sort());
});

test('a write that fails half way leaves no file', async () => {
  const store = await openTestStore();
  const writing = stageStream(store, 'reports', 'pdf', async (write) => {
    await write(Uint8Array.of(1));
    throw new Error('ENOSPC: no space left on device');
  });
  expect(await writing.catch(describeFailure)).toBe(LOW_STORAGE);
  expect(store.storedPaths()).toEqual([]);
});

test('on a full database a save says so, changes nothing, and works once there is room', async () => {
  const { store, weldId } = await openSmallJob();
  const values = entryValues({ notes: 'x'.repeat(20_000), photos: [await stagePhoto(store)] });
  store.sqlite.pragma('max_page_count = 1');
  expect(await addEntry(store, weldId, values).catch(describeFailure)).toBe(LOW_STORAGE);
  expect((await store.read((db) => getFullHistory(db, weldId))).entries).toEqual([]);

  store.sqlite.pragma('max_page_count = 100000');
  await addEntry(store, weldId, values);
  expect(photosIn(store.storedPaths())).toHaveLength(2);
});
