import { read, utils } from '@e965/xlsx';

import { rejectRate } from '@/domain/sampling/counts';
import { openSampledJob } from '@tests/support/records/sampled-job';
import { exportFile } from '@tests/support/weld-log/export-round-trip';
import { importFile } from '@tests/support/weld-log/weld-logs';

import { listFirstRejects } from './first-rejects';
import { listCountedIds, listShortfalls } from './sampling';
import { assignReject } from '../../commands/sampling/assign-reject';
import { pickWelds } from '../../commands/sampling/picks';
import { cutOutWeld } from '../../commands/welds/cut-out';
import { saveOwnField } from '../../commands/welds/own-fields';

type Job = Awaited<ReturnType<typeof openSampledJob>>;

const lotsOf = async (job: Job) =>
  (await job.summary()).lots.map(({ name, counts }) => [name, counts.welds, counts.target]);

async function weldersSheet({ store, projectId }: Job, filter = {}) {
  const { Sheets } = read(await exportFile(store, projectId, 'xlsx', filter));
  return utils.sheet_to_csv(Sheets.Welders).split('\n');
}

test('targets round up for each welder and the lot, and a shared joint counts once for each', async () => {
  const job = await openSampledJob();
  for (const [stamp, count] of Object.entries({ A: 21, B: 20, C: 1 })) await job.weld(count, stamp);
  expect(await job.counts()).toMatchObject({
    A: { target: 2 },
    B: { target: 1 },
    C: { target: 1 },
    lot: { target: 3 },
  });
  await job.weld(1, 'A B');
  expect(await job.counts()).toMatchObject({
    A: { target: 2 },
    B: { target: 2 },
    C: { target: 1 },
    lot: { welds: 43 },
  });
  expect(await job.store.read((db) => listShortfalls(db, job.projectId))).toEqual([
    { method: 'RT', welders: ['A', 'B', 'C'], lotCount: 1, toPick: 5 },
  ]);
});

test('7% of 100 joints is 7', async () => {
  const job = await openSampledJob({ percent: '7' });
  await job.weld(100, 'A');
  expect((await job.counts()).A).toMatchObject({ target: 7, toPick: 7 });
});

test('tracers and re-shots stay out of the percentage, and repairs erase no reject', async () => {
  const job = await openSampledJob();
  const [w1, w2, w3, w4, w5, w6] = await job.weld(40, 'A');
  const trace = (rejectedId: string, ids: string[]) =>
    pickWelds(job.store, job.projectId, { rejectedId, method: 'RT' }, ids);
  await job.shoot(w1, 'accept');
  await job.shoot(w2, 'reject');
  expect((await job.counts()).A.untraced).toBe(1);
  await trace(w2, [w3, w4]);
  expect((await job.counts()).A.untraced).toBe(0);
  expect((await job.counts()).A).toMatchObject({
    examined: 2,
    requested: 0,
    tracers: 2,
    examinedWithTracers: 2,
  });
  await job.shoot(w3, 'accept');
  await job.shoot(w4, 'reject');
  await trace(w4, [w5, w6]);
  for (const id of [w5, w6]) await job.shoot(id, 'accept');
  for (const result of ['reject', 'reject', 'accept']) await job.shoot(w2, result);
  await job.shoot(w4, 'accept');

  const { A } = await job.counts();
  expect(A).toMatchObject({
    welds: 40,
    examined: 2,
    toPick: 0,
    tracers: 4,
    reshots: 4,
    rejects: 2,
    examinedWithTracers: 6,
  });
  expect(rejectRate(A)).toBe('33.3%');
  for (const row of [await job.rowOf('A'), { lot: 'RT', welder: null }])
    expect(await job.store.read((db) => listCountedIds(db, job.projectId, row, 'reshots'))).toEqual(
      [w2, w4],
    );
  expect(await weldersSheet(job)).toEqual([
    'Welder,Method,Lot,Welds,Examined,First-time rejects,Tracers,Re-examinations',
    'A,VT,All welds,40,0,0,0,0',
    'A,RT,All welds,40,2,2,4,4',
  ]);
});

test('a shared joint’s reject counts for each welder, until it is assigned to one', async () => {
  const job = await openSampledJob();
  const [id] = await job.weld(1, 'A B');
  const entryId = await job.shoot(id, 'reject');
  const rejects = async () =>
    Object.values(await job.counts()).map((each) => `${each.rejects}/${each.examined}`);
  expect(await rejects()).toEqual(['1/1', '1/1', '1/1']);
  await assignReject(job.store, entryId, 'b');
  expect(await rejects()).toEqual(['0/1', '1/1', '1/1']);
  await expect(assignReject(job.store, entryId, 'C')).rejects.toThrow(
    'Welder C did not make weld W1.',
  );
  await assignReject(job.store, entryId, null);
  expect(await rejects()).toEqual(['1/1', '1/1', '1/1']);
});

test('a cut-out weld counts only if it was examined', async () => {
  const job = await openSampledJob();
  const [examined, unexamined] = await job.weld(3, 'A');
  await job.shoot(examined, 'reject');
  for (const id of [examined, unexamined])
    await cutOutWeld(job.store, id, { cutOutOn: '2027-01-05', replacements: [] });
  expect((await job.counts()).A).toMatchObject({
    welds: 2,
    examined: 1,
    rejects: 1,
    unexamined: 1,
  });
});

test('a Hold is no reject and hides none, and an entry with no result is only requested', async () => {
  const job = await openSampledJob();
  const [cleared, rejected, unread] = await job.weld(3, 'A');
  for (const result of ['hold', 'accept']) await job.shoot(cleared, result);
  for (const result of ['hold', 'repair']) await job.shoot(rejected, result);
  await job.shoot(unread, '');
  expect((await job.counts()).A).toMatchObject({ examined: 2, requested: 1, rejects: 1 });
});

test('welds with no welder or no lot value have a row and a lot of their own', async () => {
  const job = await openSampledJob({ lotBy: 'line' });
  await job.weld(2, '');
  await job.weld(1, 'A', { line: 'P-10' });
  await job.weld(1, 'A', { line: 'P-9' });
  await job.weld(1, '', { line: 'p–9' });
  expect(await lotsOf(job)).toEqual([
    ['Line P-9', 2, 1],
    ['Line P-10', 1, 1],
    ['Line not given', 2, 1],
  ]);
  expect((await job.summary()).lots[0].rows.map(({ welder }) => welder)).toEqual(['A', null]);
});

test('a weld follows one rule of a method, and those under none are still counted', async () => {
  const field = { onlyField: 'shopOrField', onlyValue: 'field', percent: '100' } as const;
  const job = await openSampledJob(field);
  await job.weld(2, 'A', { shopOrField: 'Field' });
  await job.weld(3, 'A', { weldDate: '2026-12-31' });
  expect(await lotsOf(job)).toEqual([
    ['Shop or field field', 2, 2],
    ['Under no rule', 3, null],
  ]);
  await job.setRules({ lotBy: 'month' }, field);
  expect(await lotsOf(job)).toEqual([
    ['Dec 2026', 3, 1],
    ['Shop or field field', 2, 2],
  ]);
  await expect(job.setRules({}, { method: 'rt' })).rejects.toThrow('Another rule has this method');
  await expect(job.setRules({ percent: '120' })).rejects.toThrow('from 0 to 100');
});

test('a percentage field is read as typed, and what cannot be read names its welds', async () => {
  const job = await openSampledJob();
  const key = await saveOwnField(job.store, job.projectId, { label: 'X-ray %', carriesOver: true });
  for (const typed of ['5', '5%', '5,0 %', '0.05', 'RT 10%', '', 'NA', 'spot'])
    await job.weld(1, 'A', { ownValues: typed ? { [key]: typed } : {} });
  await job.setRules({ percentField: key, percent: '' });
  expect(await lotsOf(job)).toEqual([
    ['All welds (10%)', 1, 1],
    ['All welds (5%)', 4, 1],
    ['All welds (no percentage)', 3, null],
  ]);
  expect((await job.summary()).warnings.map(({ message }) => message)).toEqual([
    'X-ray % is blank or NA on 2 welds: W6, W7. Counted with no target for RT.',
    'X-ray % “spot” is no clear RT percentage on 1 weld: W8. Counted with no target for RT.',
  ]);
  await job.setRules({ percentField: key, percent: '5' });
  expect((await lotsOf(job))[1]).toEqual(['All welds (5%)', 6, 1]);
});

test('with no sampling, a repaired reject stays in its welder’s counts', async () => {
  const job = await openSampledJob(null);
  const [id] = await job.weld(2, 'A');
  await job.weld(1, '');
  await job.shoot(id, 'reject');
  await job.shoot(id, 'accept', { repair: { number: '1', welder: 'B', date: '' } });
  await importFile(job.store, job.projectId, 'Weld No,RT Result,RT Date\nW1,ACC,2027-01-02');
  expect((await weldersSheet(job)).filter((line) => line.includes('RT'))).toEqual([
    'A,RT,All welds,2,1,1,0,2',
    'No welder given,RT,All welds,1,0,0,0,0',
  ]);
  expect(await job.store.read((db) => listFirstRejects(db, job.projectId))).toEqual([
    { welderKey: 'A', method: 'RT', count: 1 },
  ]);
  expect(await job.store.read((db) => listShortfalls(db, job.projectId))).toBeNull();
});

test('a filtered export counts a sampled lot whole', async () => {
  const job = await openSampledJob({ lotBy: 'line' });
  await job.weld(1, 'A', { line: 'P-1', spool: 'S1' });
  await job.shoot((await job.weld(1, 'A', { line: 'P-1' }))[0], 'reject');
  await job.weld(1, 'A', { line: 'P-2' });
  expect((await weldersSheet(job, { values: { spool: 'S1' } })).slice(1)).toEqual([
    'A,VT,Listed welds,1,0,0,0,0',
    'A,RT,Line P-1,2,1,1,0,0',
  ]);
});

test('a log that repeats the inspector’s results under the day of the shot adds no re-shot', async () => {
  const job = await openSampledJob();
  const [numbered, bare, repaired, shotTwice] = await job.weld(4, 'A');
  await job.shoot(numbered, 'accept', { reportNumber: 'RT-1' });
  await job.shoot(bare, 'accept');
  await job.shoot(repaired, 'reject', { reportNumber: 'RT-1' });
  await job.shoot(repaired, 'accept', { reportNumber: 'RT-2' });
  await job.shoot(shotTwice, 'accept', { reportNumber: 'RT-2' });
  const rows = ['W1,ACC', 'W2,ACC', 'W3,REJ', 'W4,ACC'].map((row) => `${row},2027-01-02,rt-1`);
  const log = ['Weld No,RT Result,RT Date,RT Report', ...rows].join('\n');
  await importFile(job.store, job.projectId, log);
  expect((await job.counts()).A).toMatchObject({ examined: 4, rejects: 1, reshots: 2 });
});

test('a shot does not stay with a welder whom a later log takes off the weld', async () => {
  const { store, projectId, ...job } = await openSampledJob();
  const load = (...rows: string[]) =>
    importFile(store, projectId, ['Weld No,Welder,RT Result', ...rows].join('\n'));
  const shots = async () =>
    (await job.summary()).lots[0].rows.map(
      ({ key, counts }) => `${key} ${counts.examined}/${counts.welds} -${counts.rejects}`,
    );
  await load('1,A,ACC', '2,A,', '3,A,', '4,D,REJ');
  const [, own] = await store.read(async (db) =>
    listCountedIds(db, projectId, { lot: 'RT', welder: 'A' }, 'welds'),
  );
  await job.shoot(own, 'accept');
  const before = await shots();
  expect(before).toEqual(['A 2/3 -0', 'D 1/1 -1']);

  // The log's own result follows it. The inspector's names another welder, so it counts for neither.
  const { undo } = await load('1,B,ACC', '2,C,', '4,E,REJ');
  expect(await shots()).toEqual(['A 0/1 -0', 'B 1/1 -0', 'C 0/1 -0', 'D 1/1 -1', 'E 0/1 -0']);
  expect(await job.counts()).toMatchObject({ A: { toPick: 1 }, lot: { examined: 3 } });
  await undo();
  expect(await shots()).toEqual(before);
});

test('an older log, imported again, erases no first-time reject', async () => {
  const { store, projectId, counts } = await openSampledJob();
  for (const result of ['REJ,RT-1', 'ACC,RT-2', 'REJ,RT-1', 'ACC,RT-2']) {
    await importFile(store, projectId, `Weld No,Welder,RT Result,RT Report\n1,A,${result}`);
    expect((await counts()).A.rejects).toBe(1);
  }
});
