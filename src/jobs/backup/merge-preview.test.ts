import { deleteDrawing } from '@/data/commands/drawings/drawings';
import { addEntry, deleteEntry, updateEntry } from '@/data/commands/entries/entries';
import { createWeld, deleteWeld, updateWelds } from '@/data/commands/welds/welds';
import { getBackupState } from '@/data/queries/projects/backups';
import type { Store } from '@/data/store';
import { cautionText, hasNothingNew, mergedText } from '@/domain/merge/preview-words';
import {
  entryValues,
  openTestStore,
  stagePhoto,
  weldValues,
} from '@tests/support/records/small-job';
import { openTwoDevices } from '@tests/support/records/two-devices';
import { snapshotOf } from '@tests/support/reports/issued-report';
import { backUp, contentsOf, merge, restore, sendChanges } from '@tests/support/store/backups';

import { lacksPictures } from '../reports/lacks-pictures';

const result = (dispositionId: string, day: number, more = {}) =>
  entryValues({ dispositionId, performedAt: `2027-01-0${day}T10:00:00+00:00`, ...more });

const withPhoto = async (store: Store, weldId: string) =>
  addEntry(store, weldId, result('reject', 4, { photos: [await stagePhoto(store)] }));

type Ids = Record<'weldId' | 'entryId' | 'drawingId', string>;

test.each<[string, string, (store: Store, ids: Ids) => Promise<unknown>]>([
  [
    'closed by the VT Accept of 5 Jan 2027',
    '1 weld becomes Accepted · 1 open item ends',
    (store, { weldId }) => addEntry(store, weldId, result('accept', 5)),
  ],
  [
    'edited to VT Accept',
    '1 weld becomes Accepted · 1 open item ends',
    (store, { entryId }) => updateEntry(store, entryId, result('accept', 4)),
  ],
  ['deleted', '1 open item ends · 1 deletion', (store, { entryId }) => deleteEntry(store, entryId)],
  [
    'its weld is deleted',
    '1 open item ends · 1 deletion',
    (store, { weldId }) => deleteWeld(store, weldId),
  ],
])('the preview names a Reject that ends: %s', async (cause, caution, work) => {
  let entryId = '';
  const { phone, laptop, send, ...ids } = await openTwoDevices(
    async ({ store, weldId }) => (entryId = await addEntry(store, weldId, result('reject', 4))),
  );
  await work(laptop, { ...ids, entryId });
  const preview = await send(laptop, phone);
  expect(preview.endedItems).toEqual([
    { subject: 'Weld W-001', detail: expect.stringContaining(`VT Reject of 4 Jan 2027: ${cause}`) },
  ]);
  expect(cautionText(preview)).toBe(caution);
});

test('it names an open item that ends even where another keeps the status', async () => {
  const { phone, laptop, weldId, send } = await openTwoDevices(async ({ store, weldId }) => {
    for (const method of ['VT', 'RT'])
      await addEntry(store, weldId, result('reject', 4, { method }));
  });
  await addEntry(laptop, weldId, result('accept', 5, { method: 'RT' }));
  expect(await send(laptop, phone)).toMatchObject({
    statusChanges: [],
    endedItems: [{ detail: expect.stringMatching(/^RT Reject/) }],
  });
});

test('a deleted drawing is listed as going for good', async () => {
  const { phone, laptop, drawingId, send } = await openTwoDevices();
  await deleteDrawing(laptop, drawingId);
  expect((await send(laptop, phone)).deletions).toEqual([
    { subject: 'Drawing S-101', detail: 'Deleted for good' },
  ]);
});

test('two welds with one ID come with their pins and results, and joined they are no deletion', async () => {
  const { phone, laptop, projectId, drawingId } = await openTwoDevices();
  const values = weldValues({ code: 'W-002', drawingId });
  await createWeld(phone, projectId, values, { x: 0.5, y: 0.5 });
  await addEntry(
    laptop,
    await createWeld(laptop, projectId, values, { x: 0.505, y: 0.5 }),
    result('reject', 4),
  );
  const files = [await sendChanges(laptop, projectId), await sendChanges(phone, projectId)];
  const previews = [
    await merge(phone, files[0], () => 'same'),
    await merge(laptop, files[1], () => 'same'),
  ];
  expect(previews[0].questions[0].twins).toMatchObject({
    isSameSpot: true,
    welds: [
      { device: 'This device', results: [], place: { pin: { x: 0.5 } } },
      { results: [expect.stringMatching(/^VT Reject/)], place: { pin: { x: 0.505 } } },
    ],
  });
  for (const { deletions, newWelds, incoming } of previews) {
    expect([deletions, newWelds]).toEqual([[], []]);
    expect(incoming.filter(({ name, changed }) => name === 'Entries' && changed)).toEqual([]);
    expect(
      incoming.filter(({ name, added, deleted }) => name === 'Welds' && added + deleted > 0),
    ).toEqual([]);
  }
});

test('the reminder comes back only if a merge brought something, and it says when to send back', async () => {
  const { phone, laptop, projectId, weldId, send } = await openTwoDevices();
  const isBehind = async () => (await phone.read((db) => getBackupState(db, projectId))).isBehind;
  await updateWelds(phone, [weldId], { wps: 'A' });
  await backUp(phone, projectId);
  expect(mergedText(await send(laptop, phone))).toMatch(/nothing new. Send changes back/);
  expect(await isBehind()).toBe(false);
  await send(phone, laptop);
  await updateWelds(laptop, [weldId], { size: '1/4' });
  expect(mergedText(await send(laptop, phone))).toBe('Merged.');
  await sendChanges(phone, projectId);
  expect(await isBehind()).toBe(true);
});

test('photos that a restore went without are asked about, and are news when they come', async () => {
  const { phone, projectId, send } = await openTwoDevices(({ store, weldId }) =>
    withPhoto(store, weldId),
  );
  const tablet = await openTestStore();
  const state = () => tablet.read((db) => getBackupState(db, projectId));
  const lacks = async (hasPhotos: boolean) =>
    lacksPictures(tablet, await snapshotOf(tablet, projectId, { hasPhotos }));
  await restore(tablet, await backUp(phone, projectId, 'photos'));
  expect(await state()).toEqual({ backedUpAt: null, isBehind: true });
  expect([await lacks(true), await lacks(false)]).toEqual([true, false]);

  expect((await merge(phone, await backUp(tablet, projectId))).lackedThere).toHaveLength(2);
  expect(hasNothingNew(await send(phone, tablet))).toBe(false);
  expect([await lacks(true), (await state()).isBehind]).toEqual([false, true]);
});

test('a merge that is cancelled at any moment changes nothing', async () => {
  const { phone, laptop, projectId, weldId } = await openTwoDevices();
  await withPhoto(laptop, weldId);
  const [file, before] = [await sendChanges(laptop, projectId), await contentsOf(phone)];
  let cancelledWhileSaving = 0;
  for (let moment = 0; ; moment++) {
    let looks = 0;
    const signal = {
      get aborted() {
        if (looks === moment && phone.sqlite.inTransaction) cancelledWhileSaving++;
        return looks++ >= moment;
      },
    } as AbortSignal;
    // Until the preview nothing is written, so the count starts there.
    looks = -Infinity;
    const onPreview = async () => ((looks = 0), {});
    const outcome = await restore(phone, file, 'merge', { signal, onPreview }).catch(String);
    if (outcome !== 'Error: Cancelled.') break;
    expect(await contentsOf(phone)).toEqual(before);
  }
  expect(cancelledWhileSaving).toBeGreaterThan(1);
  expect(phone.storedPaths()).toEqual(laptop.storedPaths());
});

test('a preview that the records have outrun is not merged', async () => {
  const { phone, laptop, projectId, weldId } = await openTwoDevices();
  await addEntry(laptop, weldId, result('accept', 5));
  const onPreview = () => addEntry(phone, weldId, result('reject', 4)).then(() => ({}));
  await expect(
    restore(phone, await sendChanges(laptop, projectId), 'merge', { onPreview }),
  ).rejects.toThrow('has changed since the preview');
});
