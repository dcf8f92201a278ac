import fc from 'fast-check';

import { readBackupRecords } from '@/data/backup/read-records';
import { addEntry } from '@/data/commands/entries/entries';
import { createDisposition, updateDisposition } from '@/data/commands/labels/dispositions';
import { savePickList } from '@/data/commands/labels/pick-lists';
import {
  createStatusLabel,
  moveStatusLabel,
  updateStatusLabel,
} from '@/data/commands/labels/status-labels';
import { recomputeEveryProject } from '@/data/commands/statuses/recompute-statuses';
import { saveMapping } from '@/data/commands/weld-log/import-log';
import { getLabels, getStatusLabel } from '@/data/queries/labels/labels';
import { getWeld } from '@/data/queries/welds/welds';
import { logMappings } from '@/data/schema';
import type { Store } from '@/data/store';
import type { StatusDifferences } from '@/domain/backup/backup';
import { differenceWords } from '@/domain/backup/restore-words';
import type { StatusLabel } from '@/domain/records';
import { entryValues, openSmallJob, openTestStore } from '@tests/support/records/small-job';
import { backUp, contentsOf, restore } from '@tests/support/store/backups';

import type { Switches } from './restore-backup';

async function editStatus(store: Store, id: string, changes: Partial<StatusLabel>) {
  const label = await store.read((db) => getStatusLabel(db, id));
  await updateStatusLabel(store, id, { ...label!, ...changes });
}

const statusOf = (store: Store, weldId: string) =>
  store.read(async (db) => (await getStatusLabel(db, (await getWeld(db, weldId))!.statusId))!);

/** A job whose one weld has those dispositions, by stage. */
async function openInspected(results: Record<string, string>) {
  const job = await openSmallJob();
  for (const [method, dispositionId] of Object.entries(results))
    await addEntry(job.store, job.weldId, entryValues({ method, dispositionId }));
  return job;
}

const answering = (switches: Switches | null) => ({
  onStatusDifferences: jest.fn(async (_: StatusDifferences) => switches),
});

test('a label that was renamed or relinked since the backup is still the same label', async () => {
  const { store, projectId, weldId } = await openInspected({ 'Fit-up': 'accept', VT: 'accept' });
  const backups = [await backUp(store, projectId), await backUp(store, null)];
  await editStatus(store, 'accepted', { name: 'OK' });
  await updateDisposition(store, 'accept', { name: 'Pass', statusId: 'accepted', isHidden: false });
  await updateDisposition(store, 'repair', { name: 'Repair', statusId: 'hold', isHidden: false });
  const labels = await store.read(getLabels);
  for (const bytes of backups) await restore(store, bytes, 'replace');
  expect(await store.read(getLabels)).toEqual(labels);
  expect(await statusOf(store, weldId)).toMatchObject({ name: 'OK' });
});

test('an entry keeps its own status where its disposition now sets another, and a log’s word is asked again', async () => {
  const { store, weldId } = await openInspected({ VT: 'reject' });
  await saveMapping(store, 'headings', { meanings: { REJ: 'reject', ACC: 'accept' } });
  const other = await openTestStore();
  await updateDisposition(other, 'reject', {
    name: 'Reject',
    statusId: 'accepted',
    isHidden: false,
  });
  const labels = await other.read(getLabels);
  await restore(other, await backUp(store, null));
  expect(await other.read(getLabels)).toEqual(labels);
  expect(await statusOf(other, weldId)).toMatchObject({ name: 'Rejected' });
  const [saved] = await other.read(async (db) => db.select().from(logMappings));
  expect(saved!.mapping.meanings).toEqual({ ACC: 'accept' });
});

test('a new device takes the backup’s names, switches and order', async () => {
  const { store, projectId } = await openInspected({ VT: 'hold' });
  await editStatus(store, 'hold', { name: 'Concession', isOpenItem: false });
  await moveStatusLabel(store, 'repair-required', -1);
  const tablet = await openTestStore();
  await restore(tablet, await backUp(store, projectId));
  expect(await tablet.read(getLabels)).toEqual(await store.read(getLabels));
});

test('an added status keeps its place ahead of those that it outranked', async () => {
  const { store, projectId, weldId } = await openInspected({ VT: 'hold' });
  const look = { colorHex: '#5B2C91', mark: 'plus', isHidden: false } as const;
  const statusId = await createStatusLabel(store, { ...look, name: 'Cracked', isOpenItem: true });
  await moveStatusLabel(store, statusId, -1);
  const dispositionId = await createDisposition(store, {
    name: 'Crack',
    statusId,
    isHidden: false,
  });
  await addEntry(store, weldId, entryValues({ method: 'MT', dispositionId }));
  const { store: tablet } = await openSmallJob();
  await restore(tablet, await backUp(store, projectId));
  expect(await statusOf(tablet, weldId)).toMatchObject({ name: 'Cracked' });
});

describe('where Hold is no open item on the device', () => {
  async function setUp(name = 'Hold') {
    const { store, projectId, weldId } = await openInspected({ RT: 'hold', VT: 'accept' });
    const { store: tablet } = await openSmallJob();
    await editStatus(tablet, 'hold', { name, isOpenItem: false });
    return { tablet, weldId, bytes: await backUp(store, projectId) };
  }

  test('the restore shows what would change, and backing out changes nothing', async () => {
    const { tablet, bytes } = await setUp();
    const [before, watch] = [await contentsOf(tablet), answering(null)];
    expect(await restore(tablet, bytes, null, watch)).toBeNull();
    expect(differenceWords(watch.onStatusDifferences.mock.calls[0]![0])).toMatch(
      /^“Hold” is an open item in the backup.*Hold → Accepted, 1 weld: W-001/s,
    );
    expect(await contentsOf(tablet)).toEqual(before);
  });

  test('its welds can be kept open, under one more status however often they are restored', async () => {
    const { tablet, weldId, bytes } = await setUp();
    for (let time = 0; time < 2; time++)
      await restore(tablet, bytes, 'replace', answering('backup'));
    expect(await statusOf(tablet, weldId)).toMatchObject({ name: 'Hold (2)', isOpenItem: true });
    expect((await tablet.read(getLabels)).statuses).toHaveLength(6);
  });

  test('its welds take the device’s settings if the user says so', async () => {
    const { tablet, weldId, bytes } = await setUp();
    await restore(tablet, bytes, null, answering('device'));
    expect(await statusOf(tablet, weldId)).toMatchObject({ name: 'Accepted' });
  });

  test('under another name too it is another status, so Hold is added', async () => {
    const { tablet, weldId, bytes } = await setUp('Accepted as is');
    await restore(tablet, bytes);
    expect(await statusOf(tablet, weldId)).toMatchObject({ name: 'Hold', isOpenItem: true });
  });
});

test('whatever the two devices’ labels, no status changes unasked, and the other project not at all', async () => {
  const id = fc.constantFrom('accepted', 'rejected', 'repair-required', 'hold');
  const edits = fc.array(fc.tuple(id, fc.constantFrom('switch', 'rename', 'move')), {
    maxLength: 4,
  });
  const result = fc.constantFrom('accept', 'reject', 'repair', 'hold');
  const device = fc.record({ edits, results: fc.record({ RT: result, UT: result, VT: result }) });
  await fc.assert(
    fc.asyncProperty(device, device, async (...devices) => {
      const [phone, tablet] = await Promise.all(
        devices.map(async ({ edits, results }, at) => {
          const job = await openInspected(results);
          for (const [id, edit] of edits) {
            if (edit === 'move') await moveStatusLabel(job.store, id, -1);
            else if (edit === 'rename') await editStatus(job.store, id, { name: `${id} ${at}` });
            else await editStatus(job.store, id, { isOpenItem: id === 'accepted' });
          }
          return job;
        }),
      );
      await savePickList(phone.store, 'method', { words: 'RT\nUT\nVT' });
      const ownWork = async () => {
        const words = (await tablet.store.read(getLabels)).pickLists.method.join('\n');
        const { welds } = await tablet.store.read((db) => readBackupRecords(db, tablet.projectId));
        return { words, welds, status: (await statusOf(tablet.store, tablet.weldId)).name };
      };
      const [before, watch] = [await ownWork(), answering('backup')];
      await restore(tablet.store, await backUp(phone.store, null), null, watch);
      await tablet.store.write(recomputeEveryProject);
      expect(await ownWork()).toEqual(before);

      const was = await statusOf(phone.store, phone.weldId);
      const now = await statusOf(tablet.store, phone.weldId);
      expect(now.isOpenItem || !was.isOpenItem).toBe(true);
      if (watch.onStatusDifferences.mock.calls.length === 0) expect(now.mark).toBe(was.mark);
    }),
    { seed: 14, numRuns: 25 },
  );
});
