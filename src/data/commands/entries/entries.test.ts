import { BLANK_INSPECTOR } from '@/domain/inspectors/inspector-input';
import { entryValues, openSmallJob, weldValues } from '@tests/support/records/small-job';

import { addEntry, deleteEntry, updateEntry } from './entries';
import { getFullHistory } from '../../queries/entries';
import { getProjectInspector } from '../../queries/projects/inspectors';
import { getWeld } from '../../queries/welds/welds';
import type { Store } from '../../store';
import { updateDrawing } from '../drawings/drawings';
import { updateInspector } from '../projects/inspectors';
import { setStatusByHand } from '../statuses/hand-status';
import { updateWeld } from '../welds/welds';

const statusOf = async (store: Store, id: string) =>
  (await store.read((db) => getWeld(db, id)))?.statusId;
const entriesOf = async (store: Store, id: string) =>
  (await store.read((db) => getFullHistory(db, id))).entries;

test('a reinspection is a new row, and the status follows whatever is latest', async () => {
  const { store, weldId } = await openSmallJob();
  await addEntry(store, weldId, entryValues({ dispositionId: 'reject' }));
  const second = await addEntry(store, weldId, entryValues({ dispositionId: 'accept' }));
  expect(await entriesOf(store, weldId)).toHaveLength(2);
  expect(await statusOf(store, weldId)).toBe('accepted');

  await updateEntry(store, second, entryValues({ dispositionId: 'hold' }));
  expect(await statusOf(store, weldId)).toBe('hold');
  expect((await entriesOf(store, weldId)).map((entry) => entry.dispositionName)).toEqual([
    'Reject',
    'Hold',
  ]);

  await deleteEntry(store, second);
  expect(await statusOf(store, weldId)).toBe('rejected');
});

test('history keeps its words, even through a correction', async () => {
  const { store, projectId, drawingId, weldId } = await openSmallJob();
  const id = await addEntry(store, weldId, entryValues({ dispositionId: 'reject' }));
  const inspector = await store.read((db) => getProjectInspector(db, projectId));

  await updateInspector(store, inspector!.id, { ...BLANK_INSPECTOR, name: 'D. Other' });
  await updateDrawing(store, drawingId, { title: 'Plan', number: '', revision: 'B' });
  await updateWeld(store, weldId, weldValues({ drawingId, welders: [{ id: '12', pass: '' }] }));
  store.sqlite.exec(
    `UPDATE dispositions SET name = 'Fine', statusId = 'accepted' WHERE id = 'reject'`,
  );
  await updateEntry(store, id, entryValues({ dispositionId: 'reject', notes: 'Typo mended' }));

  expect(await entriesOf(store, weldId)).toMatchObject([
    {
      notes: 'Typo mended',
      dispositionName: 'Reject',
      statusName: 'Rejected',
      inspectorName: 'Dana Ortiz',
      inspectorCert: 'CWI 1',
      welders: [{ id: '07', pass: '' }],
      drawingRevision: 'A',
    },
  ]);
  expect(await statusOf(store, weldId)).toBe('rejected');
});

test('dimensions are stored exactly as typed, and blank rows are dropped', async () => {
  const { store, weldId } = await openSmallJob();
  const typed = ['5/16', '1-1/4"', '6,5', '<1/32', '.280', '007', '1¼'].map((value) => ({
    label: 'Leg',
    value,
    required: '',
    unit: 'in',
  }));
  await addEntry(
    store,
    weldId,
    entryValues({ dimensions: [...typed, { label: '', value: '', required: '', unit: 'in' }] }),
  );
  expect((await entriesOf(store, weldId))[0]?.dimensions).toEqual(typed);
});

test('text past the limit is refused with its field, and nothing is saved', async () => {
  const { store, weldId } = await openSmallJob();
  await expect(
    addEntry(store, weldId, entryValues({ notes: 'x'.repeat(20_001) })),
  ).rejects.toMatchObject({
    field: 'notes',
    message: 'Too long. Use at most 20,000 characters.',
  });
  expect(await entriesOf(store, weldId)).toEqual([]);
});

test('a hand-set status does not come back when the entry that ended it is deleted', async () => {
  const { store, weldId } = await openSmallJob();
  await setStatusByHand(store, weldId, 'hold');
  expect(await statusOf(store, weldId)).toBe('hold');

  const id = await addEntry(store, weldId, entryValues({ dispositionId: 'accept' }));
  await expect(setStatusByHand(store, weldId, 'hold')).rejects.toThrow('Add a reinspection');

  await deleteEntry(store, id);
  expect(await statusOf(store, weldId)).toBe('pending');
});
