import { copyPath } from '@/domain/records/stored-path';
import { amendmentTitle } from '@/domain/reports/amendment';
import { WELD_FACT_KEYS } from '@/domain/welds/weld-facts';
import {
  addSmallDrawing,
  entryValues,
  openSmallJob,
  openTestStore,
  stagePhoto,
  weldValues,
} from '@tests/support/records/small-job';
import { addDraft, addIssuedReport, snapshotOf } from '@tests/support/reports/issued-report';
import { importFile } from '@tests/support/weld-log/weld-logs';

import { deleteDrawing, updateDrawing } from './commands/drawings/drawings';
import { addEntry, addEntryToEach, deleteEntry, updateEntry } from './commands/entries/entries';
import { deleteProject } from './commands/projects/projects';
import { setStatusByHand } from './commands/statuses/hand-status';
import { cutOutWeld, withdrawCutOut } from './commands/welds/cut-out';
import {
  arrangePin,
  createWeld,
  deleteWeld,
  updateWeld,
  updateWelds,
} from './commands/welds/welds';
import { getEntry } from './queries/entries';
import { listAmendments } from './queries/reports/amendments';
import { dimensions, photos, welds } from './schema';

const NOW = '2027-01-06T10:00:00+00:00';
const LEG = { label: 'Leg', value: '1/4', required: '5/16', unit: 'in' };

async function openJob() {
  const job = await openSmallJob(undefined, (services) => ({ ...services, now: () => NOW }));
  const { store, projectId, drawingId, weldId } = job;
  const entry = entryValues({
    dispositionId: 'reject',
    observation: 'Undersize',
    dimensions: [LEG],
    photos: [{ ...(await stagePhoto(store)), caption: 'East end' }],
  });
  const all = () => store.read((db) => listAmendments(db, projectId));
  return {
    ...job,
    weld: weldValues({ drawingId, welders: [{ id: '07', pass: '' }] }),
    entry,
    entryId: await addEntry(store, weldId, entry),
    all,
    /** Each change as `Weld edited, Pin: was > now`. */
    changes: async () =>
      (await all()).flatMap((amendment) =>
        amendment.changes.map(
          (c) => `${amendmentTitle(amendment)}, ${c.field}: ${c.was} > ${c.now}`,
        ),
      ),
  };
}
type Job = Awaited<ReturnType<typeof openJob>>;

async function openIssuedJob() {
  const job = await openJob();
  await addIssuedReport(job.store, job.projectId);
  return job;
}

test('an edited entry leaves a dated amendment with the earlier values', async () => {
  const { store, projectId, weldId, entryId, entry, all } = await openIssuedJob();
  await addIssuedReport(store, projectId);
  const edited = { dispositionId: 'accept', dimensions: [{ ...LEG, value: '5/16' }], photos: [] };
  await updateEntry(store, entryId, { ...entry, ...edited });
  expect(await all()).toMatchObject([
    {
      weldId,
      weldCode: 'W-001',
      entryName: 'Initial inspection · VT · 5 Jan 2027, 10:00',
      madeAt: NOW,
      reportNumbers: ['001', '002'],
      changes: [
        { field: 'Disposition', was: 'Reject', now: 'Accept' },
        { field: 'Status', was: 'Rejected', now: 'Accepted' },
        { was: 'Leg 1/4 in (required 5/16 in)', now: 'Leg 5/16 in (required 5/16 in)' },
        { field: 'Photo', was: 'Photo 1 · East end', now: '' },
      ],
    },
  ]);
});

test.each<[string, (job: Job) => Promise<unknown>, string[]]>([
  [
    'renaming a weld',
    ({ store, weldId, weld }) => updateWeld(store, weldId, { ...weld, code: 'W-9' }),
    ['Weld edited, Weld ID: W-001 > W-9'],
  ],
  [
    'a bulk edit and its Undo',
    ({ store, weldId }) => updateWelds(store, [weldId], { wps: 'P1' }).then((undo) => undo()),
    ['Weld edited, WPS:  > P1', 'Weld edited, WPS: P1 > '],
  ],
  [
    'moving a pin',
    ({ store, weldId }) => arrangePin(store, weldId, { pin: { x: 0.3, y: 0.5 }, balloon: null }),
    ['Weld edited, Pin: 25.00% across, 50.00% down > 30.00% across, 50.00% down'],
  ],
  [
    'a cut-out and its withdrawal',
    async ({ store, weldId }) => {
      await cutOutWeld(store, weldId, { cutOutOn: '2027-01-06', replacements: [{ code: 'W-2' }] });
      await withdrawCutOut(store, weldId);
    },
    ['Weld edited, Cut out:  > 6 Jan 2027', 'Weld edited, Cut out: 6 Jan 2027 > '],
  ],
  [
    'a write that no command makes today',
    ({ store }) => store.write((db) => db.delete(dimensions).run()),
    ['Entry edited, Dimensions: Leg 1/4 in (required 5/16 in) > '],
  ],
])('%s is recorded', async (_, change, expected) => {
  const job = await openIssuedJob();
  await change(job);
  expect(await job.changes()).toEqual(expected);
});

test('every fact of a weld is watched', async () => {
  const { store, all } = await openIssuedJob();
  const values = { welders: [{ id: '9', pass: '' }], heatNumbers: ['H'], weldDate: '2027-01-01' };
  for (const key of WELD_FACT_KEYS) {
    await store.write((db) =>
      db
        .update(welds)
        .set({ [key]: values[key] ?? 'x' })
        .run(),
    );
  }
  expect(await all()).toHaveLength(WELD_FACT_KEYS.length);
});

test.each<[string, (job: Job) => Promise<unknown>, boolean]>([
  ['an entry', ({ store, entryId }) => deleteEntry(store, entryId), false],
  ['a weld', ({ store, weldId }) => deleteWeld(store, weldId), true],
  ['a drawing', ({ store, drawingId }) => deleteDrawing(store, drawingId), true],
])('deleting %s keeps what was printed, for later reports', async (_, remove, takesWeld) => {
  const job = await openIssuedJob();
  await remove(job);
  const changes = await job.changes();
  expect(changes).toContain('Entry deleted, Disposition: Reject > ');
  expect(changes.includes('Weld deleted, Welder ID: 07 > ')).toBe(takesWeld);
  expect((await snapshotOf(job.store, job.projectId)).amendments).toEqual(await job.all());
});

test('an Undo of entries that have been issued since is recorded', async () => {
  const { store, projectId, weldId, changes } = await openJob();
  const undo = await addEntryToEach(
    store,
    [weldId],
    entryValues({ method: 'MT', dispositionId: 'accept' }),
  );
  await addIssuedReport(store, projectId);
  await undo();
  expect(await changes()).toContain('Entry deleted, Disposition: Accept > ');
});

test('saves that change nothing, new history and things that were not printed leave none', async () => {
  const { store, projectId, drawingId, weldId, weld, entryId, entry, all } = await openIssuedJob();
  await updateEntry(store, entryId, entry);
  expect(await store.read((db) => getEntry(db, entryId))).toMatchObject({ editedAt: null });
  await updateDrawing(store, drawingId, { title: 'Renamed', number: 'S-2', revision: 'A' });
  await updateWeld(store, weldId, weld);
  await arrangePin(store, weldId, { pin: { x: 0.25, y: 0.5 }, balloon: { x: 0.1, y: 0.1 } });
  const later = await addEntry(store, weldId, entryValues());
  await setStatusByHand(store, weldId, 'hold');
  await deleteEntry(store, later);
  const drafted = await createWeld(store, projectId, weldValues({ code: 'W-2' }));
  await addDraft(store, projectId);
  await deleteWeld(store, drafted);
  expect(await all()).toEqual([]);
});

test('a release that formats dates another way makes no amendment', async () => {
  const { store, projectId, weldId, entryId, entry, changes } = await openJob();
  const dated = {
    ...entry,
    followUpDate: '2027-01-09',
    repair: { number: '1', welder: '12', date: '2027-01-04' },
    photos: [{ ...entry.photos[0], takenAt: NOW }],
  };
  await updateEntry(store, entryId, dated);
  await updateWelds(store, [weldId], { weldDate: '2027-01-02' });
  await cutOutWeld(store, weldId, { cutOutOn: '2027-01-06', replacements: [{ code: 'W-2' }] });
  await addIssuedReport(store, projectId);

  const format = (date: string) => `<${date}>`;
  jest.doMock('@/lib/dates', () => ({
    ...jest.requireActual('@/lib/dates'),
    ...{ formatDate: format, formatInstant: format, instantInFull: format },
  }));
  jest.resetModules();
  const { openNodeStore } = jest.requireActual('@tests/support/store/node-store');
  const updated = await openNodeStore(store.folder);
  await updateEntry(updated, entryId, dated);
  await updateWelds(updated, [weldId], { weldDate: '2027-01-02' });
  expect(await changes()).toEqual([]);

  await updateEntry(updated, entryId, { ...dated, followUpDate: '2027-01-10' });
  expect(await changes()).toEqual(['Entry edited, Follow-up: <2027-01-09> > <2027-01-10>']);
  updated.sqlite.close();
});

test('only what the report held counts as printed', async () => {
  const { store, projectId, weldId, entryId, changes } = await openJob();
  const other = await addSmallDrawing(store, projectId);
  await createWeld(store, projectId, weldValues({ code: 'W-2', drawingId: other }));
  await addEntry(store, weldId, entryValues({ performedAt: NOW, dispositionId: 'accept' }));
  await addIssuedReport(store, projectId, { hasHistory: false, omittedDrawingIds: [other] });
  await deleteEntry(store, entryId);
  await deleteDrawing(store, other);
  expect(await changes()).toEqual([]);
});

test('an entry of another day counts as printed where it decided the printed status', async () => {
  const { store, projectId, weldId, entryId, changes } = await openJob();
  await addEntry(
    store,
    weldId,
    entryValues({ performedAt: NOW, method: 'MT', dispositionId: 'accept' }),
  );
  await addIssuedReport(store, projectId, {
    preset: { kind: 'daily', from: '2027-01-06', to: null },
  });
  await deleteEntry(store, entryId);
  expect(await changes()).toContain('Entry deleted, Disposition: Reject > ');
});

test('a Daily counts as printed the entries behind that day’s status, and no later one', async () => {
  const { store, projectId, weldId, entryId, all } = await openJob();
  const add = (day: number, values: Parameters<typeof entryValues>[0]) =>
    addEntry(
      store,
      weldId,
      entryValues({ performedAt: `2027-01-0${day}T12:00:00+00:00`, ...values }),
    );
  const ut = { method: 'UT', dispositionId: 'accept' };
  const superseded = await add(4, { dispositionId: 'hold' });
  const closer = await add(5, { ...ut, closesIds: [entryId] });
  await add(6, ut);
  const later = await add(7, { dispositionId: 'accept' });
  await addIssuedReport(store, projectId, {
    preset: { kind: 'daily', from: '2027-01-06', to: null },
  });
  for (const id of [superseded, later, closer, entryId]) await deleteEntry(store, id);
  expect((await all()).map(({ entryName }) => entryName)).toEqual([
    expect.stringContaining('UT · 5 Jan 2027'),
    expect.stringContaining('VT · 5 Jan 2027'),
  ]);
});

test('a failed write leaves none, and a relaunch keeps watching', async () => {
  const { store, weldId, changes } = await openIssuedJob();
  const failing = store.write(async (db) => {
    await db.delete(welds);
    throw new Error('Stopped');
  });
  await expect(failing).rejects.toThrow('Stopped');
  await updateWelds(await openTestStore(store.folder), [weldId], { size: '6' });
  expect(await changes()).toEqual(['Weld edited, Size / length:  > 6']);
});

test('the new paths that a restore gives to photos are no change', async () => {
  const { store, entry, all } = await openIssuedJob();
  const path = copyPath(entry.photos[0].path, store.newId());
  await store.write(async (db) => void (await db.update(photos).set({ path })));
  expect(await all()).toEqual([]);
});

test('deleting the project leaves nothing of it', async () => {
  const { store, projectId, weldId } = await openIssuedJob();
  await updateWelds(store, [weldId], { size: '6' });
  await deleteProject(store, projectId);
  const left = 'SELECT id FROM amendments UNION ALL SELECT id FROM printed_records';
  expect(store.sqlite.prepare(left).all()).toEqual([]);
});

test('a log that only swaps two printed results of one day, and so the status, leaves an amendment', async () => {
  const { store, projectId } = await openSmallJob();
  const rows = ['S-101,W-001,REJ,2026-12-20,RT-1', 'S-101,W-001,ACC,2026-12-20,RT-2'];
  const load = () =>
    importFile(
      store,
      projectId,
      ['Drawing,Weld No,RT Result,RT Date,RT Report No', ...rows].join('\n'),
    );
  await load();
  await addIssuedReport(store, projectId);
  rows.reverse();
  await load();
  expect(await snapshotOf(store, projectId)).toMatchObject({
    welds: [{ statusId: 'rejected', entries: [{}, {}] }],
    amendments: [{ changes: [{ field: 'Order in the history' }], reportNumbers: ['001'] }],
  });
});
