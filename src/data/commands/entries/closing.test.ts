import {
  entryValues,
  openSmallJob,
  stagePhoto,
  weldValues,
} from '@tests/support/records/small-job';
import { backUp, restore } from '@tests/support/store/backups';

import { addEntry, addEntryToEach, deleteEntry, updateEntry } from './entries';
import { recordResult } from './record-result';
import { getFullHistory } from '../../queries/entries';
import { getStageInHand } from '../../queries/statuses/stage-in-hand';
import { getWeld } from '../../queries/welds/welds';
import { savePickList } from '../labels/pick-lists';
import { setStatusByHand } from '../statuses/hand-status';
import { createWeld } from '../welds/welds';

async function openWeld() {
  const job = await openSmallJob();
  const { store, weldId } = job;
  return {
    ...job,
    add: (method: string, dispositionId: string, more = {}) =>
      addEntry(store, weldId, entryValues({ method, dispositionId, ...more })),
    weld: async (id = weldId) => (await store.read((db) => getWeld(db, id)))!,
    entries: async () => (await store.read((db) => getFullHistory(db, weldId))).entries,
  };
}

test('a note keeps its photo, and changes neither the status nor the follow-up', async () => {
  const { store, add, weld, entries } = await openWeld();
  await add('VT', 'reject', { followUpDate: '2027-01-09' });
  await add('VT', 'accept', { kind: 'note', photos: [await stagePhoto(store)] });
  expect(await weld()).toMatchObject({ statusId: 'rejected', followUpDue: '2027-01-09' });
  expect((await entries())[1]).toMatchObject({ kind: 'note', dispositionId: null, photos: [{}] });
});

test('a tick is stored in words, and the item is open again once its entry is gone', async () => {
  const { store, add, weld, entries } = await openWeld();
  const reject = await add('RT', 'reject');
  const accept = await add('VT', 'accept', { closesIds: [reject] });
  expect((await entries())[1]!.closes).toEqual([{ id: reject, name: 'RT Reject of 5 Jan 2027' }]);
  expect((await weld()).statusId).toBe('accepted');
  await deleteEntry(store, accept);
  expect((await weld()).statusId).toBe('rejected');
});

test.each([
  ['an open item', { dispositionId: 'hold' }],
  ['the earlier of the two', { performedAt: '2027-01-04T10:00:00+00:00' }],
])('a tick goes when its entry is corrected to be %s', async (_, change) => {
  const { store, add, weld, entries } = await openWeld();
  const values = { method: 'UT', dispositionId: 'accept', closesIds: [await add('RT', 'reject')] };
  await updateEntry(
    store,
    await add('UT', 'accept', values),
    entryValues({ ...values, ...change }),
  );
  expect((await entries())[1]!.closes).toEqual([]);
  expect((await weld()).statusId).toBe('rejected');
});

test('one tap closes neither a Reject nor a Hold set by hand', async () => {
  const { store, weldId, add, entries } = await openWeld();
  await setStatusByHand(store, weldId, 'hold');
  await expect(recordResult(store, weldId, 'Fit-up', 'accept')).rejects.toThrow('Hold set by hand');
  await add('VT', 'reject');
  await expect(recordResult(store, weldId, 'VT', 'accept')).rejects.toThrow('VT Reject of 5 Jan');
  expect(await entries()).toHaveLength(1);
});

test('Undo takes one tap back, unless the weld has changed since', async () => {
  const { store, weldId, add, weld } = await openWeld();
  const first = await recordResult(store, weldId, 'VT', 'accept');
  expect(first.summary.statusId).toBe('accepted');
  await first.undo();
  expect((await weld()).statusId).toBe('pending');
  const second = await recordResult(store, weldId, 'VT', 'accept');
  await add('RT', 'accept');
  await expect(second.undo()).rejects.toThrow('changed since');
});

test('a bulk entry closes only the open items that it names', async () => {
  const { store, projectId, weldId, add, weld } = await openWeld();
  const otherId = await createWeld(store, projectId, weldValues({ code: 'W-002' }));
  const reject = await add('VT', 'reject');
  const accept = entryValues({ dispositionId: 'accept' });
  await expect(addEntryToEach(store, [weldId, otherId], accept)).rejects.toThrow('on weld W-001');
  expect((await weld(otherId)).statusId).toBe('pending');
  await addEntryToEach(store, [weldId, otherId], { ...accept, closesIds: [reject] });
  expect((await weld()).statusId).toBe('accepted');
});

test('the stage in hand follows the round, and not a note or a one-off entry', async () => {
  const { store, projectId, weldId, add } = await openWeld();
  const inHand = () => store.read((db) => getStageInHand(db, projectId));
  expect(await inHand()).toBe('VT');
  await addEntry(store, weldId, entryValues({ method: 'Fit-up' }), { isInRound: true });
  await add('RT', 'accept');
  await addEntry(store, weldId, entryValues({ kind: 'note' }), { isInRound: true });
  expect(await inHand()).toBe('Fit-up');
  await addEntryToEach(store, [weldId], entryValues({ method: 'MT' }));
  expect(await inHand()).toBe('MT');
  await restore(store, await backUp(store, projectId), 'replace');
  expect(await inHand()).toBe('MT');
});

test('a stage that can be listed can be saved', async () => {
  const { store, add, entries } = await openWeld();
  const stage = 'S'.repeat(60);
  await savePickList(store, 'method', { words: stage });
  await add(stage, 'accept');
  expect((await entries())[0]!.method).toBe(stage);
  await expect(savePickList(store, 'method', { words: `${stage}S` })).rejects.toThrow('at most 60');
});
