import fc from 'fast-check';
import { unzipSync } from 'fflate';

import { readBackupRecords } from '@/data/backup/read-records';
import { addEntry } from '@/data/commands/entries/entries';
import { createInspector } from '@/data/commands/projects/inspectors';
import { deleteProject } from '@/data/commands/projects/projects';
import { deleteWeld } from '@/data/commands/welds/welds';
import { getBackupState } from '@/data/queries/projects/backups';
import { listInspectors } from '@/data/queries/projects/inspectors';
import { listProjects } from '@/data/queries/projects/projects';
import { listWeldAmendments } from '@/data/queries/reports/amendments';
import type { Store } from '@/data/store';
import { clashWords } from '@/domain/backup/restore-words';
import { BLANK_INSPECTOR } from '@/domain/inspectors/inspector-input';
import { generateProject } from '@tests/support/generated/project';
import { addLivedInJob } from '@tests/support/records/lived-in-job';
import { addSampleProject } from '@tests/support/records/sample-project';
import {
  entryValues,
  openSmallJob,
  openTestStore,
  stagePhoto,
} from '@tests/support/records/small-job';
import { backUp, contentsOf, restore, rowsIn, stageBackup } from '@tests/support/store/backups';

async function openLivedIn() {
  const store = await openTestStore();
  const job = await addLivedInJob(store);
  return { store, ...job, bytes: await backUp(store, job.projectId) };
}

test('a backup restores on another device to equal records and byte-equal files', async () => {
  const shape = fc.record({
    welds: fc.integer({ min: 1, max: 40 }),
    photos: fc.nat(4),
    drawings: fc.integer({ min: 1, max: 3 }),
    seed: fc.nat(),
  });
  await fc.assert(
    fc.asyncProperty(shape, async (size) => {
      const [phone, tablet] = [await openTestStore(), await openTestStore()];
      const projectId = await generateProject(phone, size);
      expect(await restore(tablet, await backUp(phone, projectId))).toEqual([projectId]);
      expect(await contentsOf(tablet)).toEqual(await contentsOf(phone));
    }),
    { seed: 7, numRuns: 4 },
  );
});

test('it holds revisions, markup, amendments, labels and issued reports, and never the subscription', async () => {
  const { store, bytes } = await openLivedIn();
  const other = await openTestStore();
  await restore(other, bytes);
  expect(await contentsOf(other)).toEqual(await contentsOf(store));
  for (const table of ['revisions', 'amendments', 'reports', 'hand_statuses', 'logged_welds'])
    expect(rowsIn(other, table)).toHaveLength(1);
  expect(rowsIn(other, 'entitlement')).toMatchObject([{ isPro: 0 }]);
  expect(Object.keys(unzipSync(await backUp(store, null))).join()).not.toMatch(/entitlement|draft/);
});

test('a backup of everything brings the settings too, and is not held to the free limits', async () => {
  const { store } = await openLivedIn();
  const { store: other } = await openSmallJob();
  await restore(other, await backUp(store, null));
  expect(await other.read(listProjects)).toHaveLength(2);
  for (const table of ['branding', 'pick_lists', 'log_mappings'])
    expect(rowsIn(other, table)).toEqual(rowsIn(store, table));
});

describe('where the project is on the device already', () => {
  test('backing out changes nothing', async () => {
    const { store, bytes } = await openLivedIn();
    const before = await contentsOf(store);
    expect(await restore(store, bytes, null)).toBeNull();
    expect(await contentsOf(store)).toEqual(before);
  });

  test('keeping both gives a copy that shares nothing with it', async () => {
    const { store, projectId, bytes } = await openLivedIn();
    const original = await store.read((db) => readBackupRecords(db, projectId));
    const fileCount = store.storedPaths().length;
    const [copyId] = (await restore(store, bytes, 'keep both'))!;
    expect(await store.read((db) => readBackupRecords(db, projectId))).toEqual(original);

    await deleteProject(store, projectId);
    const copy = await store.read((db) => readBackupRecords(db, copyId!));
    expect(copy.projects).toMatchObject([{ name: 'Pipe Rack 3 (restored)' }]);
    expect(Object.values(copy).map((rows) => rows.length)).toEqual(
      Object.values(original).map((rows) => rows.length),
    );
    expect(store.storedPaths()).toHaveLength(fileCount);

    // The copy's issued report still gets amendments for the copy's own records.
    await deleteWeld(store, copy.welds![3]!.id as string);
    expect(rowsIn(store, 'amendments').length).toBeGreaterThan(1);
  });

  test('keeping both leaves the backup’s other projects as they are, so they are known next time', async () => {
    const { store, projectId } = await openLivedIn();
    const otherId = await generateProject(store, { welds: 3, photos: 1, drawings: 1, seed: 1 });
    const other = await store.read((db) => readBackupRecords(db, otherId));
    const bytes = await backUp(store, null);
    await deleteProject(store, otherId);

    const restored = await restore(store, bytes, 'keep both');
    expect(restored).toContain(otherId);
    expect(restored).not.toContain(projectId);
    expect(await store.read((db) => readBackupRecords(db, otherId))).toEqual(other);
    await restore(store, bytes, 'replace');
    expect(await store.read(listProjects)).toHaveLength(3);
  });

  test('a copy’s amendment of a deleted weld never shows on the weld that the device still has', async () => {
    const { store, projectId, weldIds, bytes } = await openLivedIn();
    const weldId = weldIds[3]!;
    const amendments = () => store.read((db) => listWeldAmendments(db, weldId));
    const tablet = await openTestStore();
    await restore(tablet, bytes);
    await deleteWeld(tablet, weldId);
    expect(await tablet.read((db) => listWeldAmendments(db, weldId))).not.toEqual([]);

    const before = await amendments();
    await restore(store, await backUp(tablet, projectId), 'keep both');
    expect(await amendments()).toEqual(before);
  });

  test('replacing goes back to the backup, with no file left over and no amendment made up', async () => {
    const { store, weldIds, bytes } = await openLivedIn();
    const before = await contentsOf(store);
    await deleteWeld(store, weldIds[13]!);
    await restore(store, bytes, 'replace');
    const after = await contentsOf(store);
    for (const table of ['welds', 'entries', 'amendments'])
      expect(after[table]).toEqual(before[table]);
    expect(after.files.map(([, sum]) => sum).sort()).toEqual(
      before.files.map(([, sum]) => sum).sort(),
    );
  });
});

test('the project knows whether a backup holds all of its work', async () => {
  const { store, projectId, weldId } = await openSmallJob();
  const state = () => store.read((db) => getBackupState(db, projectId));
  expect(await state()).toEqual({ backedUpAt: null, isBehind: true });
  await backUp(store, projectId);
  expect(await state()).toEqual({ backedUpAt: expect.any(String), isBehind: false });
  await addEntry(store, weldId, entryValues());
  expect(await state()).toMatchObject({ isBehind: true });
});

test('a photo that the device has lost stops neither the backup nor the restore', async () => {
  const { store, projectId, weldId } = await openSmallJob();
  const photo = await stagePhoto(store);
  await addEntry(store, weldId, entryValues({ photos: [photo] }));
  await store.files.remove(photo.path);
  expect((await stageBackup(store, projectId)).missingFiles).toEqual([photo.path]);
  const other = await openTestStore();
  await restore(other, await backUp(store, projectId));
  expect(rowsIn(other, 'photos')).toEqual(rowsIn(store, 'photos'));
});

describe('a restore leaves no two of anything that look alike', () => {
  const cardsOn = async (store: Store) =>
    (await store.read(listProjects)).map(({ name, isSample }) => [name, isSample]).sort();

  test('a profile typed on both devices stays one, and gains what it lacked', async () => {
    const { store, bytes } = await openLivedIn();
    const [{ name, certNumber, company, signaturePath }] = await store.read(listInspectors);
    const tablet = await openTestStore();
    const typed = { ...BLANK_INSPECTOR, name: name.toUpperCase(), certNumber: certNumber! };
    const id = await createInspector(tablet, typed);
    await restore(tablet, bytes);
    expect(await tablet.read(listInspectors)).toMatchObject([
      { id, name: typed.name, company, signaturePath },
    ]);
    expect(await tablet.read(listProjects)).toMatchObject([{ inspectorId: id }]);
    expect(rowsIn(tablet, 'entries')[0]).toMatchObject({ inspectorId: id, inspectorName: name });
  });

  test('a namesake with another certificate is another person, and gets no signature', async () => {
    const { bytes } = await openLivedIn();
    const tablet = await openTestStore();
    await createInspector(tablet, { ...BLANK_INSPECTOR, name: 'Alex Sample', certNumber: 'CWI 2' });
    await restore(tablet, bytes);
    expect(rowsIn(tablet, 'inspectors')).toMatchObject([
      { certNumber: 'CWI 2', signaturePath: null },
      { certNumber: 'SAMPLE-0001' },
    ]);
  });

  test('each copy has a name of its own, a copy’s copy and one that comes back too', async () => {
    const { store, projectId } = await openSmallJob();
    const bytes = await backUp(store, projectId);
    const [first] = (await restore(store, bytes, 'keep both'))!;
    const ofFirst = await backUp(store, first!);
    await deleteProject(store, first!);
    for (const backup of [bytes, bytes, ofFirst, ofFirst])
      await restore(store, backup, 'keep both');
    expect(rowsIn(store, 'projects')).toMatchObject(
      ['', ' (restored)', ' (restored 2)', ' (restored 3)', ' (restored 4)'].map((ending) => ({
        name: `Bay 3 Columns${ending}`,
      })),
    );
  });

  test('a second sample is a plain project, which a backup of everything can bring back', async () => {
    const [phone, tablet, laptop] = await Promise.all([1, 2, 3].map(() => openTestStore()));
    const bytes = await backUp(phone, await addSampleProject(phone));
    await addSampleProject(tablet);
    for (const device of [phone, tablet]) {
      await restore(device, bytes, 'keep both');
      expect(await cardsOn(device)).toEqual([
        ['Pipe Rack 3 (restored)', false],
        ['Pipe Rack 3', true],
      ]);
      expect(rowsIn(device, 'inspectors')).toHaveLength(1);
    }
    await restore(laptop, await backUp(tablet, null));
    expect(await cardsOn(laptop)).toEqual([['Pipe Rack 3 (restored)', false]]);
  });
});

test('Replace names the zones of the times that it shows, unless all are the present one', () => {
  const here = [{ name: 'Bay 3', updatedAt: '2027-01-05T09:00:00-08:00' }];
  const now = '2027-01-06T09:00:00-08:00';
  expect(clashWords(here, '2027-01-05T16:00:00+01:00', now)).toMatch(
    /modified 5 Jan 2027, 09:00 UTC−08:00\. The backup was made 5 Jan 2027, 16:00 UTC\+01:00\./,
  );
  expect(clashWords(here, '2027-01-05T08:00:00-08:00', now)).not.toContain('UTC');
});
