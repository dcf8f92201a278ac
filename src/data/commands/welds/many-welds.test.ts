import { FreeLimitReached } from '@/domain/subscription/free-limits';
import {
  addSmallDrawing,
  entryValues,
  openSmallJob,
  projectValues,
  weldValues,
} from '@tests/support/records/small-job';
import { listWelds } from '@tests/support/store/list-welds';

import { cutOutWeld } from './cut-out';
import { createWeld, updateWelds } from './welds';
import { tallyByWelder } from '../../queries/overview/overview';
import { getProject } from '../../queries/projects/projects';
import { countMatches } from '../../queries/welds/filtered-welds';
import { firstExistingWeld, suggestWeldId } from '../../queries/welds/welds';
import { addEntry, addEntryToEach } from '../entries/entries';
import { makeIdsUniquePerDrawing, updateProject } from '../projects/projects';
import { setStatusByHand } from '../statuses/hand-status';

async function openJobOf(count: number) {
  const job = await openSmallJob();
  const ids = [job.weldId];
  while (ids.length < count) {
    ids.push(
      await createWeld(job.store, job.projectId, weldValues({ code: `W-${ids.length + 1}` })),
    );
  }
  const all = (filter = {}) => job.store.read((db) => listWelds(db, job.projectId, filter));
  return { ...job, ids, all };
}

test('a bulk entry is all or nothing', async () => {
  const { store, ids, all } = await openJobOf(3);
  const before = await all();
  const accept = entryValues({
    dispositionId: 'accept',
    dimensions: [{ label: 'Leg', value: '1/4', required: '', unit: '' }],
  });
  await expect(addEntryToEach(store, [...ids, 'deleted'], accept)).rejects.toThrow(
    'no longer exist',
  );
  store.sqlite.exec(
    `CREATE TEMP TRIGGER fail AFTER UPDATE ON welds WHEN new.code = 'W-3' BEGIN SELECT RAISE(FAIL, 'disk'); END`,
  );
  await expect(addEntryToEach(store, ids, accept)).rejects.toThrow();
  await expect(updateWelds(store, ids, { wps: '12' })).rejects.toThrow();
  expect(await all()).toEqual(before);
  expect(store.sqlite.prepare('SELECT * FROM entries').all()).toEqual([]);
});

test('undoing a bulk entry brings back a status that was set by hand', async () => {
  const { store, ids, all } = await openJobOf(2);
  await setStatusByHand(store, ids[0]!, 'hold');
  await addEntry(store, ids[1]!, entryValues({ dispositionId: 'reject' }));
  const before = await all();
  const closesIds = store.sqlite
    .prepare('SELECT id FROM entries UNION SELECT id FROM hand_statuses')
    .pluck()
    .all() as string[];
  const undo = await addEntryToEach(
    store,
    ids,
    entryValues({ dispositionId: 'accept', closesIds }),
  );
  expect(
    store.sqlite
      .prepare(`SELECT kind FROM entries WHERE statusId = 'accepted' ORDER BY 1`)
      .pluck()
      .all(),
  ).toEqual(['initial', 'reinspection']);
  await undo();
  expect(await all()).toEqual(before);
});

test('the replacements of a cut-out are checked against the free limit whole', async () => {
  const { store, weldId, all } = await openJobOf(24);
  const before = await all();
  const replacements = [{ code: 'A' }, { code: 'B' }];
  await expect(cutOutWeld(store, weldId, { cutOutOn: '2027-01-06', replacements })).rejects.toThrow(
    FreeLimitReached,
  );
  expect(await all()).toEqual(before);
});

test('a replacement whose ID is taken is refused beside its own field', async () => {
  const { store, weldId } = await openSmallJob();
  const cutOut = (...codes: string[]) =>
    cutOutWeld(store, weldId, {
      cutOutOn: '2027-01-06',
      replacements: codes.map((code) => ({ code })),
    });
  await expect(cutOut('W-002', 'w-001', 'W-003')).rejects.toMatchObject({
    message: expect.stringContaining('W-001 already exists'),
    field: 'replacements.1.code',
  });
  await expect(cutOut('W-002', 'W-002')).rejects.toMatchObject({ field: 'replacements.1.code' });
});

test('Save and next steps over a cut-out weld', async () => {
  const { store, ids } = await openJobOf(2);
  await cutOutWeld(store, ids[0]!, { cutOutOn: '2027-01-06', replacements: [] });
  expect(await store.read((db) => firstExistingWeld(db, ids))).toMatchObject({ code: 'W-2' });
});

test('weld 1 can be on two isometrics once IDs are unique per drawing', async () => {
  const { store, projectId, drawingId, all } = await openJobOf(1);
  const second = await addSmallDrawing(store, projectId);
  const weldOne = (on: string) =>
    createWeld(store, projectId, weldValues({ code: '1', drawingId: on }));
  await weldOne(drawingId);
  await expect(weldOne(second)).rejects.toMatchObject({ isOnAnotherDrawing: true });

  await makeIdsUniquePerDrawing(store, projectId);
  expect(await store.read((db) => suggestWeldId(db, projectId, second))).toBe('1');
  await weldOne(second);
  await expect(weldOne(second)).rejects.toThrow('already exists on this drawing');
  expect((await all()).map(({ code }) => code)).toEqual(['1', 'W-001', '1']);

  const { inspectorId } = (await store.read((db) => getProject(db, projectId)))!;
  await expect(
    updateProject(store, projectId, projectValues({ inspectorId, newInspector: null })),
  ).rejects.toThrow('Weld 1 is on more than one drawing');
});

test('a welder’s welds include those they only repaired', async () => {
  const { store, projectId, ids, all } = await openJobOf(3);
  await addEntry(
    store,
    ids[1]!,
    entryValues({ dispositionId: 'reject', repair: { number: '1', welder: '07', date: '' } }),
  );
  expect((await all({ welder: '07' })).map(({ code }) => code)).toEqual(['W-001', 'W-2']);
  expect(await store.read((db) => tallyByWelder(db, projectId))).toEqual([
    { welder: '07', tally: { pending: 1, rejected: 1 } },
  ]);
  expect(
    await store.read((db) => countMatches(db, projectId, { welder: '07', statusIds: ['hold'] })),
  ).toEqual({ pending: 1, rejected: 1 });
});

test('a search is text, not a pattern, and a match on the ID comes first', async () => {
  const { store, ids, all } = await openJobOf(3);
  await updateWelds(store, [ids[0]!], { spool: `SP-3 "100%" o'clock` });
  const found = async (search: string) => (await all({ search })).map(({ code }) => code);
  expect(await found('3')).toEqual(['W-3', 'W-001']);
  expect(await found('%')).toEqual(['W-001']);
  expect(await found("o'c")).toEqual(['W-001']);
  expect(await found('_')).toEqual([]);
});

test('a search may name the drawing too, and other words stay a phrase', async () => {
  const { store, projectId, drawingId, all } = await openJobOf(1);
  const add = (values) => createWeld(store, projectId, weldValues(values));
  await add({ code: '2', drawingId, location: 'Bay 12' });
  await add({ code: '12', drawingId, location: 'Bay 2' });
  await add({ code: '112' });
  const found = async (search: string) => (await all({ search })).map(({ code }) => code);
  expect(await found('s-101')).toEqual(['2', '12', 'W-001']);
  expect(await found('S-101 12')).toEqual(['12', '2']);
  expect(await found('12 s–101')).toEqual(['12', '2']);
  expect(await found('S-102 12')).toEqual([]);
  expect(await found('bay 12')).toEqual(['2']);
});
