// Files and sheets that are on their way while a backup is restored or merged.
import { holdSheet } from '@/data/commands/drawing-sets/finish-sheet';
import { addDrawing, deleteDrawing } from '@/data/commands/drawings/drawings';
import { addRevision } from '@/data/commands/drawings/revisions';
import { addEntry } from '@/data/commands/entries/entries';
import { stageFile } from '@/data/files/staged-files';
import { getDrawing } from '@/data/queries/drawings/drawings';
import { getDrawingSet } from '@/data/queries/drawings/incoming-sheets';
import type { Store } from '@/data/store';
import { sheetOf } from '@/domain/revisions/revisions';
import { queueSheet } from '@tests/support/records/drawing-set';
import {
  entryValues,
  openSmallJob,
  openTestStore,
  stagePhoto,
} from '@tests/support/records/small-job';
import { openTwoDevices, valuesOn } from '@tests/support/records/two-devices';
import { backUp, merge, restore } from '@tests/support/store/backups';

const addPhoto = async (store: Store, weldId: string) =>
  addEntry(store, weldId, entryValues({ photos: [await stagePhoto(store)] }));

test('a merge writes over no photo that a copy of the project has brought meanwhile', async () => {
  const { store: phone, projectId, weldId } = await openSmallJob();
  await addPhoto(phone, weldId);
  const [laptop, full] = [await openTestStore(), await backUp(phone, projectId)];
  await restore(laptop, await backUp(phone, projectId, 'photos'));
  await restore(laptop, full, 'keep both');
  const before = laptop.storedPaths();

  // A phone refuses to move a file onto another.
  const { create } = laptop.files;
  laptop.files.create = async (path) => ({
    ...(await create(path)),
    ...(before.includes(path) && { commit: () => Promise.reject(new Error('It exists.')) }),
  });
  const preview = await merge(laptop, full).catch(() => null);
  expect(laptop.storedPaths()).toEqual(before);
  expect(preview?.missingFiles).toEqual([]);
  expect(valuesOn(laptop, 'path FROM exchanged_files WHERE isMissing')).toEqual([]);
});

test('merging a full backup brings back a photo whose file the device has lost', async () => {
  const { store, projectId, weldId } = await openSmallJob();
  await addPhoto(store, weldId);
  const [before, full] = [store.storedPaths(), await backUp(store, projectId)];
  const lost = valuesOn(store, 'path FROM photos');
  await store.files.remove(lost[0]!);
  const { foundFiles } = await merge(store, full);
  expect([store.storedPaths(), foundFiles]).toEqual([before, lost]);
});

test.each([undefined, 'photos'] as const)(
  'Send changes still holds an unsent photo after Replace with the device’s own backup (left out: %s)',
  async (leftOut) => {
    const { phone, laptop, projectId, weldId, send } = await openTwoDevices();
    await addPhoto(phone, weldId);
    await restore(phone, await backUp(phone, projectId, leftOut), 'replace');
    expect((await send(phone, laptop)).missingFiles).toEqual([]);
  },
);

describe('a set that is still coming in', () => {
  async function openJob() {
    const job = await openTwoDevices();
    const { phone, laptop, projectId, drawingId } = job;
    phone.sqlite.exec('REPLACE INTO entitlement (id, isPro) VALUES (1, 1)');
    const source = await stageFile(phone, 'imports', 'pdf', Uint8Array.of(1));
    return {
      ...job,
      sheet: sheetOf((await laptop.read((db) => getDrawing(db, drawingId)))!),
      queue: (number: string, revision: string) =>
        queueSheet(phone, projectId, source, { number, revision, title: 'Plan' }),
      set: () => phone.read((db) => getDrawingSet(db, projectId)),
    };
  }

  test('drops a waiting revision that the other device has passed, or whose drawing it deleted', async () => {
    const { phone, laptop, drawingId, send, sheet, queue, set } = await openJob();
    for (const revision of 'BD') await holdSheet(phone, await queue('S-101', revision));
    await addRevision(laptop, drawingId, sheet, { revision: 'C' }, null);
    await send(laptop, phone);
    expect((await set()).sheets.map(({ plan }) => plan?.revision)).toEqual(['D']);
    await deleteDrawing(laptop, drawingId);
    await send(laptop, phone);
    expect((await set()).sheets).toEqual([]);
  });

  test('reviews a sheet again whose drawing the other device has brought', async () => {
    const { phone, laptop, projectId, send, sheet, queue, set } = await openJob();
    for (const number of ['B1', 'B2']) await queue(number, 'A');
    await addDrawing(laptop, projectId, sheet, { number: 'B1', revision: 'A', title: 'Plan' });
    await send(laptop, phone);
    const { sheets, reviewed } = await set();
    expect(sheets.map(({ state }) => state)).toEqual(['read', 'queued']);
    expect(reviewed).toMatchObject([{ mark: 'same', isTicked: false }]);
  });
});
