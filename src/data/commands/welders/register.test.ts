import { welderWarnings } from '@/domain/welders/welder-warnings';
import { addMonths } from '@/lib/dates';
import { stageSmallAttachment } from '@tests/support/records/attachments';
import { qualificationValues, welderValues } from '@tests/support/records/welder-values';
import { backUp, restore } from '@tests/support/store/backups';
import { openLoggedJob } from '@tests/support/weld-log/logged-job';

import { deleteWelderProfile, saveWelder, saveWelderInterval } from './welder-profiles';
import { discardStaged } from '../../files/staged-files';
import { getWelderRegister } from '../../queries/welders/welder-register';

const HEAD = 'Weld No,Root Welder,Cap Welder,Process,Date Welded';

async function openJob(...rows: string[]) {
  const job = await openLoggedJob();
  await job.load([HEAD, ...rows]);
  const read = (today = '2027-01-06', projectId = job.projectId) =>
    job.store.read((db) => getWelderRegister(db, projectId, today));
  async function warnings(today: string) {
    const { welders, intervalMonths } = await read(today);
    return welderWarnings(welders[0], { today, intervalMonths });
  }
  return { ...job, read, warnings };
}

test('the register fills itself from welds and repairs, each stamp once, in natural order', async () => {
  const job = await openJob('1,k10,K10,,', '2,K9,K 10,,');
  await job.record('1', { repair: { number: '1', welder: 'K9 & R2', date: '2027-01-04' } });
  const { welders, intervalMonths } = await job.read();
  expect(welders.map(({ weldCount }) => weldCount)).toEqual([2, 2, 1]);
  expect([welders[0].stamp, welders[2].stamp]).toEqual(['K9', 'R2']);
  expect(welders[2].lastWelds).toMatchObject([
    { process: null, own: { code: '1', on: '2027-01-04' } },
  ]);
  expect(intervalMonths).toBeNull();
});

test.each([
  ['2026-08-31', 6, '2027-02-28'],
  ['2027-08-31', 6, '2028-02-29'],
  ['2026-12-15', 1, '2027-01-15'],
  ['2027-02-28', 6, '2027-08-28'],
])('%s and %d months is %s', (day, months, end) => expect(addMonths(day, months)).toBe(end));

test('six months from a last SMAW weld on 31 August run through 28 February', async () => {
  const job = await openJob(
    '1,07,07,SMAW,2026-08-31',
    '2,07,07,smaw,2026-08-01',
    '3,07,07,GTAW,2027-01-04',
  );
  expect(await job.warnings('2030-01-01')).toEqual([]);

  await saveWelderInterval(job.store, job.projectId, { months: ' 6 months' });
  const since = 'No SMAW weld is dated after 31 Aug 2026. The interval of 6 months';
  expect(await job.warnings('2027-01-06')).toEqual([]);
  expect(await job.warnings('2027-02-28')).toEqual([`${since} ends on 28 Feb 2027.`]);
  expect(await job.warnings('2027-03-01')).toEqual([`${since} ended on 28 Feb 2027.`]);
});

test.each(['0', '1.5', '90 days', '-6', '121'])(
  'an interval of “%s” is refused',
  async (months) => {
    const { store, projectId } = await openLoggedJob();
    await expect(saveWelderInterval(store, projectId, { months })).rejects.toThrow(
      'whole number of months',
    );
  },
);

test('neither a shared joint of two processes nor a date still to come hides a gap', async () => {
  const job = await openJob(
    '1,07,07,GTAW/SMAW,2026-03-01',
    '2,07,12,GTAW/SMAW,2026-10-01',
    '3,07,12,GTAW,2026-10-02',
    '4,07,07,SMAW,2026-12-24',
  );
  await saveWelderInterval(job.store, job.projectId, { months: '6' });
  expect((await job.read('2026-11-01')).welders[0].lastWelds).toMatchObject([
    { process: 'GTAW', own: { code: '3' }, shared: null },
    { process: 'SMAW', own: { code: '1' }, shared: { code: '2' } },
  ]);
  expect(await job.warnings('2026-11-01')).toEqual([
    expect.stringContaining('No SMAW weld of their own is dated after 1 Mar 2026'),
  ]);
});

test('a qualification holds through its day, then warns until it is renewed, and blocks nothing', async () => {
  const job = await openJob('1,07,07,SMAW,2026-12-02');
  const old = qualificationValues('SMAW', '2026-11-30', '6G');
  const save = (...qualifications) =>
    saveWelder(job.store, job.projectId, welderValues('07', { qualifications }));
  await save(old, qualificationValues(''));
  expect(await job.warnings('2026-11-30')).toEqual(['SMAW, 6G expires on 30 Nov 2026.']);
  expect(await job.warnings('2027-01-06')).toEqual([
    'SMAW, 6G expired on 30 Nov 2026. Weld 1 is dated 2 Dec 2026.',
  ]);
  await job.record('1', { dispositionId: 'accept' });
  expect(await job.status('1')).toBe('accepted');

  await save(old, { ...old, expiresOn: '2027-11-30' });
  expect(await job.warnings('2027-01-06')).toEqual([]);
});

test('Add welder never overwrites one who has details', async () => {
  const { store, projectId } = await openLoggedJob();
  await saveWelder(store, projectId, welderValues('K7', { name: 'Luis Peña' }), { isNew: true });
  await expect(saveWelder(store, projectId, welderValues('k 7'), { isNew: true })).rejects.toThrow(
    'Welder K7 is in the register',
  );
});

test('a copy has its own details and card, and deleting them leaves the stamp on its welds', async () => {
  const { store, projectId, read } = await openJob('1,07,07,SMAW,2026-12-02');
  const details = {
    name: 'Luis Peña',
    qualifications: [qualificationValues('SMAW')],
    attachments: [await stageSmallAttachment(store)],
  };
  await saveWelder(store, projectId, welderValues('07', details));
  await discardStaged(store, store.storedPaths());
  const [copyId] = await restore(store, await backUp(store, projectId), 'keep both');

  await deleteWelderProfile(store, (await read()).welders[0].profileId);
  expect((await read()).welders).toMatchObject([{ stamp: '07', name: null, weldCount: 1 }]);
  const [copied] = (await read(undefined, copyId)).welders;
  expect(copied).toMatchObject({ name: 'Luis Peña', qualifications: [{ process: 'SMAW' }] });
  expect(store.storedPaths()).toHaveLength(3);
  await deleteWelderProfile(store, copied.profileId);
  expect(store.storedPaths()).toEqual([]);
});
