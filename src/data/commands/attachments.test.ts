import { pathsOfAttachment, THE_PROJECT } from '@/domain/attachments/attachment';
import { citedByText } from '@/domain/attachments/citations';
import { stageSmallAttachment } from '@tests/support/records/attachments';
import { entryValues, openSmallJob, weldValues } from '@tests/support/records/small-job';
import { backUp, restore } from '@tests/support/store/backups';

import {
  attach,
  deleteAttachment,
  detach,
  moveWelderAttachments,
  renameAttachment,
} from './attachments';
import { addEntry, addEntryToEach, deleteEntry, updateEntry } from './entries/entries';
import { deleteProject } from './projects/projects';
import { createWeld, deleteWeld } from './welds/welds';
import { discardStaged } from '../files/staged-files';
import { listCitedAttachments, listEntriesLacking } from '../queries/attachments/citations';
import { listProjectFiles } from '../queries/projects/project-files';
import { getWeldDetail } from '../queries/weld-detail';
import { welderProfiles } from '../schema';
import { emptyRecentlyDeleted } from './deleted/empty-deleted';

async function openJob() {
  const job = await openSmallJob();
  const { store, projectId, drawingId } = job;
  const second = weldValues({ code: 'W-002', drawingId });
  const otherId = await createWeld(store, projectId, second, { x: 0.5, y: 0.5 });
  const file = await stageSmallAttachment(store);
  const list = (id = projectId) => store.read((db) => listCitedAttachments(db, id));
  return {
    ...job,
    otherId,
    file,
    list,
    radiograph: entryValues({ method: 'RT', reportNumber: 'RT-014', attachments: [file] }),
    cited: async (id?: string) =>
      (await list(id)).map(({ citations }) => citedByText(citations, 9)),
    /** Once the form that staged it has closed. */
    async fileCount() {
      await discardStaged(store, pathsOfAttachment(file));
      return store.storedPaths().filter((path) => path.startsWith('attachments/')).length;
    },
  };
}

test('a file is stored once however often it is cited, and goes with the last citation', async () => {
  const { store, projectId, weldId, otherId, file, radiograph, ...job } = await openJob();
  const entryId = await addEntry(store, weldId, radiograph);
  await addEntry(store, otherId, radiograph);
  await attach(store, projectId, file, [THE_PROJECT, { entryId }]);
  await attach(store, projectId, file, [THE_PROJECT]);
  const [{ id, citations }] = await job.list();
  expect([await job.cited(), citations.length]).toEqual([['Project · Welds W-001, W-002'], 3]);
  expect(await store.read((db) => listProjectFiles(db, projectId))).toEqual(
    expect.arrayContaining(pathsOfAttachment(file)),
  );

  await deleteEntry(store, entryId);
  await detach(store, id, THE_PROJECT);
  expect([await job.cited(), await job.fileCount()]).toEqual([['Weld W-002'], 3]);
  await deleteWeld(store, otherId);
  expect([await job.cited(), await job.fileCount()]).toEqual([[], 3]);
  await emptyRecentlyDeleted(store, projectId);
  expect([await job.cited(), await job.fileCount()]).toEqual([[], 0]);
});

test('an edit keeps an entry’s attachments unless its form lists others', async () => {
  const { store, weldId, radiograph, list, fileCount } = await openJob();
  const entryId = await addEntry(store, weldId, radiograph);
  const names = async () =>
    (await store.read((db) => getWeldDetail(db, weldId)))?.attachments.map(({ name }) => name);
  await renameAttachment(store, (await list())[0].id, { name: ' Reader sheet ' });
  await updateEntry(store, entryId, radiograph);
  await updateEntry(store, entryId, { ...radiograph, attachments: undefined });
  expect(await names()).toEqual(['Reader sheet']);
  await updateEntry(store, entryId, { ...radiograph, attachments: [] });
  expect([await names(), await fileCount()]).toEqual([[], 0]);
});

test('undoing a bulk entry takes its attachment back', async () => {
  const { store, weldId, otherId, radiograph, cited, fileCount } = await openJob();
  const undo = await addEntryToEach(store, [weldId, otherId], radiograph);
  expect(await cited()).toEqual(['Welds W-001, W-002']);
  await undo();
  expect([await cited(), await fileCount()]).toEqual([[], 0]);
});

test('the other entries of a report are found however its number was typed', async () => {
  const { store, projectId, weldId, otherId, file, radiograph } = await openJob();
  await addEntry(store, weldId, radiograph);
  const entryId = await addEntry(
    store,
    otherId,
    entryValues({ method: 'rt', reportNumber: 'rt 014' }),
  );
  await addEntry(store, otherId, entryValues({ method: 'UT', reportNumber: 'RT-014' }));
  await addEntry(store, otherId, entryValues({ method: 'RT', reportNumber: 'RT-015' }));
  const report = { method: 'RT', reportNumber: 'RT-014' };
  expect(
    await store.read((db) => listEntriesLacking(db, projectId, file.path, report)),
  ).toMatchObject([{ entryId }]);
});

test('two welders that become one keep each card once', async () => {
  const { store, projectId, file, list, cited } = await openJob();
  const profiles = ['07', '7'].map((stamp) => ({ id: stamp, projectId, stamp }));
  await store.write((db) => db.insert(welderProfiles).values(profiles));
  await attach(store, projectId, file, [{ welderId: '07' }, { welderId: '7' }]);
  await attach(store, projectId, await stageSmallAttachment(store, 'Card'), [{ welderId: '7' }]);
  await store.write((db) => moveWelderAttachments(db, '7', '07'));
  expect(await cited()).toEqual(['Welder 07', 'Welder 07']);
  expect((await list()).map(({ citations }) => citations.length)).toEqual([1, 1]);
});

test('a restored copy has attachments of its own, and Replace brings back a deleted one', async () => {
  const { store, projectId, weldId, radiograph, list, cited, fileCount } = await openJob();
  await addEntry(store, weldId, radiograph);
  const backup = await backUp(store, projectId);
  await deleteAttachment(store, (await list())[0].id);
  expect(await fileCount()).toBe(0);
  await restore(store, backup, 'replace');
  await restore(store, backup, 'replace');
  expect([await cited(), await fileCount()]).toEqual([['Weld W-001'], 3]);

  await restore(store, backup, 'keep both');
  await deleteProject(store, projectId);
  const copyId = store.sqlite.prepare('SELECT id FROM projects').pluck().get() as string;
  expect([await cited(copyId), await fileCount()]).toEqual([['Weld W-001'], 3]);
  await deleteProject(store, copyId);
  expect(await fileCount()).toBe(0);
});
