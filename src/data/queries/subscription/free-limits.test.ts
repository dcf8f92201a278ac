import { BLANK_INSPECTOR } from '@/domain/inspectors/inspector-input';
import { addSampleProject } from '@tests/support/records/sample-project';
import {
  addSmallDrawing,
  entryValues,
  openSmallJob,
  projectValues,
  stagePhoto,
  weldValues,
} from '@tests/support/records/small-job';

import { hasRoomFor } from './free-limits';
import { entitlementRow } from '../../commands/entitlement';
import { addEntry } from '../../commands/entries/entries';
import { createInspector } from '../../commands/projects/inspectors';
import { createProject, updateProject } from '../../commands/projects/projects';
import { saveBranding } from '../../commands/reports/branding';
import { createWeld, deleteWeld, updateWeld } from '../../commands/welds/welds';
import { stageFile } from '../../files/staged-files';
import { getProject } from '../projects/projects';
import { getBranding } from '../reports/branding';

const setPro = (store, isPro) =>
  entitlementRow(store).save({
    isPro,
    plan: isPro ? 'yearly' : null,
    checkedAt: null,
    missingSince: null,
  });
const rows = (store, table) => store.sqlite.prepare(`SELECT count(*) FROM ${table}`).pluck().get();

async function sameInspector({ store, projectId }) {
  const { inspectorId } = await store.read((db) => getProject(db, projectId));
  return projectValues({ inspectorId, newInspector: null });
}

const ADD = {
  projects: async (job) => createProject(job.store, await sameInspector(job)),
  drawings: ({ store, projectId }) => addSmallDrawing(store, projectId),
  welds: ({ store, projectId }) =>
    createWeld(store, projectId, weldValues({ code: store.newId() })),
  inspectors: ({ store }) => createInspector(store, { ...BLANK_INSPECTOR, name: 'Lee Park' }),
};

test.each([
  ['projects', 1],
  ['drawings', 2],
  ['welds', 25],
  ['inspectors', 1],
])('free %s stop at %d, go on with Pro, and stop again when it lapses', async (limit, most) => {
  const job = await openSmallJob();
  for (let held = 1; held < most; held++) await ADD[limit](job);
  await expect(ADD[limit](job)).rejects.toMatchObject({ limit });
  expect(rows(job.store, limit)).toBe(most);

  await setPro(job.store, true);
  await ADD[limit](job);
  await setPro(job.store, false);
  await expect(ADD[limit](job)).rejects.toMatchObject({ limit });
  expect(rows(job.store, limit)).toBe(most + 1);
});

test('creations that race each other cannot pass a limit, and a bulk one is checked whole', async () => {
  const job = await openSmallJob();
  const room = (count) =>
    job.store.read((db) => hasRoomFor(db, { limit: 'welds', projectId: job.projectId, count }));
  expect([await room(24), await room(25)]).toEqual([true, false]);
  await Promise.allSettled(Array.from({ length: 30 }, () => ADD.welds(job)));
  expect(rows(job.store, 'welds')).toBe(25);

  await deleteWeld(job.store, job.weldId);
  expect(await room(1)).toBe(true);
});

test.each([
  ['drawings', 2],
  ['welds', 25],
])('the sample has room for as many more %s as an empty project', async (limit, most) => {
  const { store } = await openSmallJob();
  const projectId = await addSampleProject(store);
  const room = (count) => store.read((db) => hasRoomFor(db, { limit, projectId, count }));
  expect([await room(most), await room(most + 1)]).toEqual([true, false]);
});

test('after a lapse, records beyond the limits can still be edited and inspected', async () => {
  const job = await openSmallJob();
  const { store } = job;
  await setPro(store, true);
  const second = { store, projectId: await ADD.projects(job) };
  let weldId;
  for (let count = 0; count < 26; count++) weldId = await ADD.welds(second);
  await setPro(store, false);

  await updateProject(store, second.projectId, { ...(await sameInspector(job)), name: 'Renamed' });
  await updateWeld(store, weldId, weldValues({ code: 'W-26' }));
  await addEntry(
    store,
    weldId,
    entryValues({ dispositionId: 'accept', photos: [await stagePhoto(store)] }),
  );
  const weld = store.sqlite.prepare('SELECT code, statusId FROM welds WHERE id = ?').get(weldId);
  expect(weld).toEqual({ code: 'W-26', statusId: 'accepted' });
  expect((await store.read((db) => getProject(db, second.projectId))).name).toBe('Renamed');
});

test('branding needs Pro, reverts at a lapse, and comes back with the next subscription', async () => {
  const { store } = await openSmallJob();
  const logoPath = await stageFile(store, 'branding', 'jpg', Uint8Array.of(1));
  const values = { logoPath, companyName: ' Ortiz\nInspection ', footerText: '' };
  await expect(saveBranding(store, values)).rejects.toThrow('needs a subscription');

  await setPro(store, true);
  await saveBranding(store, values);
  await setPro(store, false);
  expect(await store.read(getBranding)).toBeNull();
  await setPro(store, true);
  expect(await store.read(getBranding)).toEqual({
    logoPath,
    companyName: 'Ortiz Inspection',
    footerText: null,
  });

  await saveBranding(store, { ...values, logoPath: null });
  expect(store.storedPaths()).not.toContain(logoPath);
});
