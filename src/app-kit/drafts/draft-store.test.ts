import { addEntry } from '@/data/commands/entries/entries';
import { listFormDrafts } from '@/data/commands/form-drafts';
import { savePickList } from '@/data/commands/labels/pick-lists';
import { draftKeyOf } from '@/domain/forms/form-draft';
import { entryValues, openSmallJob } from '@tests/support/records/small-job';

import {
  saveAndDeleteDraft,
  followStack,
  writeDraft,
  loadDrafts,
  draftRouteOf,
} from './draft-store';

const ROUTE = { name: 'welds/[weldId]/entry' };
const KEY = draftKeyOf(draftRouteOf(ROUTE));

async function openWithDraft() {
  const job = await openSmallJob();
  await loadDrafts(job.store);
  followStack(job.store, [ROUTE]);
  await writeDraft(job.store, KEY, { values: { observation: 'Undercut' }, handed: undefined });
  return { ...job, storedDrafts: () => job.store.read(listFormDrafts) };
}

test('a save that fails keeps its draft, though another write succeeded meanwhile', async () => {
  const { store, storedDrafts } = await openWithDraft();
  let fail = (_: Error): void => undefined;
  const saving = saveAndDeleteDraft(store, KEY, () => new Promise((_, reject) => (fail = reject)));
  await savePickList(store, 'process', { words: 'GTAW' });
  fail(new Error('No space left'));
  await expect(saving).rejects.toThrow('No space left');
  expect(await storedDrafts()).toMatchObject([{ draft: { values: { observation: 'Undercut' } } }]);
});

test('a draft goes in the transaction that saves its record', async () => {
  const { store, weldId, storedDrafts } = await openWithDraft();
  await saveAndDeleteDraft(store, KEY, async (given) => {
    expect(await storedDrafts()).toHaveLength(1);
    await addEntry(given, weldId, entryValues());
    expect(await storedDrafts()).toEqual([]);
  });
});
