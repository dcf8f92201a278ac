import { entryValues, openSmallJob } from '@tests/support/records/small-job';

import {
  createDisposition,
  deleteDisposition,
  moveDisposition,
  updateDisposition,
} from './dispositions';
import {
  createStatusLabel,
  deleteStatusLabel,
  moveStatusLabel,
  updateStatusLabel,
} from './status-labels';
import { getEntry } from '../../queries/entries';
import { getStatusLabel, listDispositions, listStatusLabels } from '../../queries/labels/labels';
import { getWeld } from '../../queries/welds/welds';
import { addEntry, updateEntry } from '../entries/entries';
import { setStatusByHand } from '../statuses/hand-status';

const status = (values = {}) => ({
  name: 'Reworked',
  colorHex: '#5B2C91',
  mark: 'dash',
  isHidden: false,
  ...values,
});
const disposition = (values = {}) => ({ name: 'Cut', statusId: '', isHidden: false, ...values });
const names = async (store, list) => (await store.read(list)).map(({ name }) => name);

test('a new status goes last, with its colour in one spelling', async () => {
  const { store } = await openSmallJob();
  await createStatusLabel(store, status({ colorHex: ' ab12cd ' }));
  expect((await store.read(listStatusLabels)).at(-1)).toMatchObject({
    name: 'Reworked',
    colorHex: '#AB12CD',
  });
});

test.each([
  [{ name: ' ' }, 'name'],
  [{ name: 'x'.repeat(41) }, 'name'],
  [{ name: 'REPAIR  required' }, 'name'],
  [{ colorHex: 'green' }, 'colorHex'],
  [{ mark: 'star' }, 'mark'],
])('the status %j is refused beside its %s', async (values, field) => {
  const { store } = await openSmallJob();
  await expect(createStatusLabel(store, status(values))).rejects.toMatchObject({ field });
});

test('names are unique, hidden ones included, but a label may keep its own', async () => {
  const { store } = await openSmallJob();
  await updateDisposition(store, 'hold', disposition({ name: 'HOLD', isHidden: true }));
  await expect(createDisposition(store, disposition({ name: 'hold' }))).rejects.toThrow('hidden');
  await expect(updateDisposition(store, 'repair', disposition({ name: 'Accept' }))).rejects.toThrow(
    'already',
  );
  await expect(updateStatusLabel(store, 'hold', status({ name: 'Accepted' }))).rejects.toThrow(
    'already',
  );
});

test('Pending can be renamed and recoloured, and nothing else', async () => {
  const { store } = await openSmallJob();
  const open = status({ name: 'Open', mark: 'dots', isOpenItem: false });
  await updateStatusLabel(store, 'pending', open);
  for (const change of [{ isHidden: true }, { mark: 'tick' }]) {
    await expect(updateStatusLabel(store, 'pending', { ...open, ...change })).rejects.toThrow(
      'only be renamed',
    );
  }
  await expect(deleteStatusLabel(store, 'pending')).rejects.toThrow('Every weld starts');
  await moveStatusLabel(store, 'pending', 1);
  await moveStatusLabel(store, 'accepted', -1);
  expect((await store.read(listStatusLabels))[0]).toMatchObject({ id: 'pending', ...open });
});

test('labels move one place at a time, and stop at the ends', async () => {
  const { store } = await openSmallJob();
  await moveStatusLabel(store, 'hold', -1);
  expect((await names(store, listStatusLabels)).slice(3)).toEqual(['Hold', 'Repair required']);
  await moveDisposition(store, 'accept', -1);
  await moveDisposition(store, 'hold', 1);
  await moveDisposition(store, 'accept', 1);
  expect(await names(store, listDispositions)).toEqual(['Reject', 'Accept', 'Repair', 'Hold']);
});

test('a status cannot be deleted while a disposition links to it', async () => {
  const { store } = await openSmallJob();
  await expect(deleteStatusLabel(store, 'hold')).rejects.toThrow('“Hold” sets this status');
  await deleteDisposition(store, 'hold');
  await deleteStatusLabel(store, 'hold');
  expect(await store.read((db) => getStatusLabel(db, 'hold'))).toBeNull();
  await expect(createDisposition(store, disposition({ statusId: 'hold' }))).rejects.toThrow(
    'no longer exists',
  );
});

test('labels that only the history uses cannot be deleted', async () => {
  const { store, weldId } = await openSmallJob();
  const byHand = await createStatusLabel(store, status());
  await setStatusByHand(store, weldId, byHand);
  await addEntry(store, weldId, entryValues({ dispositionId: 'reject' }));
  await addEntry(store, weldId, entryValues({ dispositionId: 'accept' }));
  await updateDisposition(store, 'reject', disposition({ name: 'Reject' }));
  await expect(deleteStatusLabel(store, byHand)).rejects.toThrow('In use');
  await expect(deleteStatusLabel(store, 'rejected')).rejects.toThrow('In use');
  await expect(deleteDisposition(store, 'reject')).rejects.toThrow('In use');
});

test('renaming, relinking and hiding rewrite no entry and change no weld', async () => {
  const { store, weldId } = await openSmallJob();
  const entry = entryValues({ dispositionId: 'reject' });
  const entryId = await addEntry(store, weldId, entry);
  await updateDisposition(store, 'reject', { name: 'Fine', statusId: 'accepted', isHidden: true });
  await updateStatusLabel(store, 'rejected', status({ name: 'Failed', isHidden: true }));
  await updateEntry(store, entryId, { ...entry, notes: 'Corrected a note' });
  expect(await store.read((db) => getEntry(db, entryId))).toMatchObject({
    dispositionName: 'Reject',
    statusId: 'rejected',
    statusName: 'Rejected',
  });
  expect((await store.read((db) => getWeld(db, weldId))).statusId).toBe('rejected');
});
