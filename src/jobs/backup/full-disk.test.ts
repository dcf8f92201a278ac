import { mkdtempSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { deleteDrawing } from '@/data/commands/drawings/drawings';
import { addEntryToEach } from '@/data/commands/entries/entries';
import { deleteProject } from '@/data/commands/projects/projects';
import { removeReportFile } from '@/data/commands/reports/issue-report';
import { createWeld } from '@/data/commands/welds/welds';
import { listDrawings } from '@/data/queries/drawings/drawings';
import { getBackupState } from '@/data/queries/projects/backups';
import { listProjects } from '@/data/queries/projects/projects';
import { describeFailure, LOW_STORAGE } from '@/lib/failures';
import { generateProject } from '@tests/support/generated/project';
import {
  entryValues,
  openSmallJob,
  openTestStore,
  stagePhoto,
  weldValues,
} from '@tests/support/records/small-job';
import { addIssuedReport } from '@tests/support/reports/issued-report';
import { backUp, contentsOf, restore, rowsIn, sendChanges } from '@tests/support/store/backups';
import { bytesIn, onSmallDisk } from '@tests/support/store/faulty-services';
import { damageIn, namedPaths } from '@tests/support/store/store-state';

/** A small job and a large one, on a disk with not a byte to spare. */
async function openFull() {
  const [folder, disk] = [mkdtempSync(join(tmpdir(), 'weld-store-')), { size: Infinity }];
  const job = await openSmallJob(folder, (services) => onSmallDisk(services, folder, disk));
  const { store, projectId } = job;
  const largeId = await generateProject(store, { welds: 600, photos: 0, drawings: 1, seed: 1 });
  const reportId = await addIssuedReport(store, projectId);
  disk.size = bytesIn(folder);
  const addWeld = () => createWeld(store, projectId, weldValues({ code: 'W-002' }));
  expect(await addWeld().catch(describeFailure)).toBe(LOW_STORAGE);
  return { ...job, largeId, reportId, disk, addWeld };
}

test('on a full disk a project can be backed up and deleted, which shrinks the database', async () => {
  const { store, largeId, addWeld } = await openFull();
  const [before, [weld]] = [statSync(store.sqlite.name).size, rowsIn(store, 'welds')];
  await backUp(store, largeId);
  expect(await store.read((db) => getBackupState(db, largeId))).toMatchObject({ isBehind: false });

  await deleteProject(store, largeId);
  const empty = statSync((await openTestStore()).sqlite.name).size;
  expect(statSync(store.sqlite.name).size - empty).toBeLessThan((before - empty) / 10);
  expect(rowsIn(store, 'welds')).toEqual([weld]);
  expect([damageIn(store.sqlite), store.storedPaths()]).toEqual([[], namedPaths(store.sqlite)]);
  await addWeld();
});

test('on a full disk a report’s file and a drawing can be deleted, one after the other', async () => {
  const { store, largeId, reportId, disk } = await openFull();
  await removeReportFile(store, reportId);
  disk.size = bytesIn(store.folder);
  const [drawing] = await store.read((db) => listDrawings(db, largeId));
  await deleteDrawing(store, drawing!.id);
  expect(rowsIn(store, 'welds')).toHaveLength(1);
  expect(store.storedPaths().filter((path) => path.startsWith('reports/'))).toEqual([]);
});

test('records never take the room that deleting them will need', async () => {
  const { store, largeId, disk } = await openFull();
  const bytes = await backUp(store, largeId);
  await deleteProject(store, largeId);
  // The smallest disk, to within 200 KB, that takes the project back.
  disk.size = bytesIn(store.folder);
  while ((await restore(store, bytes).catch(describeFailure)) === LOW_STORAGE) {
    expect(store.storedPaths()).toEqual(namedPaths(store.sqlite));
    disk.size += 200_000;
  }
  expect(await store.read(listProjects)).toHaveLength(2);
  disk.size = bytesIn(store.folder);
  await deleteProject(store, largeId);
  expect(await store.read(listProjects)).toHaveLength(1);
});

test('a merge with no room changes nothing, and the same file merges once there is some', async () => {
  const { store, largeId, disk } = await openFull();
  const laptop = await openTestStore();
  await restore(laptop, await backUp(store, largeId));
  const weldIds = rowsIn(laptop, 'welds').map(({ id }) => id);
  const photos = [await stagePhoto(laptop)];
  await addEntryToEach(laptop, weldIds, entryValues({ kind: 'note', notes: 'Painted.', photos }));
  const [changes, before] = [await sendChanges(laptop, largeId), await contentsOf(store)];

  const failures = new Set();
  for (disk.size = bytesIn(store.folder); ; disk.size += 500_000) {
    const outcome = await restore(store, changes).catch(describeFailure);
    if (typeof outcome !== 'string') break;
    expect([LOW_STORAGE, expect.stringMatching(/^“job.zip” needs/)]).toContainEqual(outcome);
    failures.add(outcome);
    expect(await contentsOf(store)).toEqual(before);
  }
  expect(failures).toContain(LOW_STORAGE);
  expect(rowsIn(store, 'photos')).toHaveLength(600);
});
