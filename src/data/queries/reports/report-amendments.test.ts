import type { ReportChoices } from '@/domain/reports/report';
import {
  addSmallDrawing,
  entryValues,
  openSmallJob,
  weldValues,
} from '@tests/support/records/small-job';
import { addIssuedReport, snapshotOf } from '@tests/support/reports/issued-report';

import { addEntry, deleteEntry, updateEntry } from '../../commands/entries/entries';
import { createWeld, deleteWeld, updateWeld, updateWelds } from '../../commands/welds/welds';
import { upgradePrintedRecords } from '../../upgrades/printed-records-of-version-1';

type Scope = Partial<ReportChoices>;

const OPEN: Scope = { preset: { kind: 'open', statusIds: ['rejected'], hasFollowUpsDue: true } };
const daily = (day: number): Scope => ({
  preset: { kind: 'daily', from: `2027-01-0${day}`, to: null },
});
const by = (id: string) => ({ welders: [{ id, pass: 'root' }] });
const REJECT = entryValues({ dispositionId: 'reject' });
const ACCEPT = entryValues({ dispositionId: 'accept' });

/** It is the 6th. W-001, by 07, was rejected on the 5th; W-002, by 12, was accepted on the 4th. */
async function openJob() {
  const now = () => '2027-01-06T10:00:00+00:00';
  const job = await openSmallJob(undefined, (services) => ({ ...services, now }));
  const { store, projectId, weldId } = job;
  const otherId = await createWeld(store, projectId, weldValues({ code: 'W-002', ...by('12') }));
  await addEntry(store, otherId, { ...ACCEPT, performedAt: '2027-01-04T10:00:00+00:00' });
  return {
    ...job,
    otherId,
    entryId: await addEntry(store, weldId, REJECT),
    issue: (scope?: Scope) => addIssuedReport(store, projectId, scope),
    async amended(scope: Scope) {
      const { amendments } = await snapshotOf(store, projectId, scope);
      return [...new Set(amendments.map(({ weldCode }) => weldCode))].sort().join(' ');
    },
  };
}
type Job = Awaited<ReturnType<typeof openJob>>;

describe.each<[string, Scope]>([
  ['Open items', OPEN],
  ['that day’s Daily', daily(5)],
  ['a report of rejects', { statusIds: ['rejected'] }],
])('%s, issued again, names the weld', (_, scope) => {
  test.each<[string, (job: Job) => Promise<unknown>]>([
    ['whose reject was edited to Accept', (job) => updateEntry(job.store, job.entryId, ACCEPT)],
    ['whose reject was deleted', (job) => deleteEntry(job.store, job.entryId)],
    ['that was deleted', (job) => deleteWeld(job.store, job.weldId)],
    [
      'whose entry became an Accept of another day',
      ({ store, entryId }) =>
        updateEntry(store, entryId, { ...ACCEPT, performedAt: '2027-01-03T10:00:00+00:00' }),
    ],
  ])('%s, and no other', async (__, change) => {
    const job = await openJob();
    await job.issue(scope);
    await job.issue({ welder: '12' });
    await change(job);
    await deleteWeld(job.store, job.otherId);
    expect(await job.amended(scope)).toBe('W-001');
  });
});

test('a welder’s report has no other welder’s deleted reject, in a Daily of that day either', async () => {
  const { store, weldId, issue, amended } = await openJob();
  await issue();
  await deleteWeld(store, weldId);
  expect(await amended({ welder: '12' })).toBe('');
  expect(await amended({ ...daily(6), welder: '12' })).toBe('');
  expect(await amended({ welder: '07' })).toBe('W-001');
});

test('a weld that moved to another welder or drawing is named in the reports of both', async () => {
  const { store, projectId, drawingId, weldId, issue, amended } = await openJob();
  const second = await addSmallDrawing(store, projectId, 'B');
  await issue();
  await updateWeld(store, weldId, weldValues({ drawingId: second, ...by('k9') }));
  for (const welder of ['07', 'K9']) expect(await amended({ welder })).toBe('W-001');
  expect(await amended({ welder: '12' })).toBe('');
  expect(await amended({ omittedDrawingIds: [second] })).toBe('W-001');
  expect(await amended({ omittedDrawingIds: [drawingId, second] })).toBe('');
});

test('a Daily also has the amendments made on its day, and a Full report has all', async () => {
  const { store, weldId, otherId, issue, amended } = await openJob();
  await issue();
  await updateWelds(store, [weldId], { wps: 'P1' });
  await deleteWeld(store, otherId);
  expect(await amended(daily(3))).toBe('');
  expect(await amended(daily(4))).toBe('W-002');
  expect(await amended(daily(6))).toBe('W-001 W-002');
  expect(await amended({})).toBe('W-001 W-002');
});

test('a past day’s rejects name a deleted weld that had been accepted before they were issued', async () => {
  const { store, weldId, issue, amended } = await openJob();
  const scope = { ...daily(5), statusIds: ['rejected'] };
  await addEntry(store, weldId, { ...ACCEPT, performedAt: store.now() });
  await issue(daily(5));
  await deleteWeld(store, weldId);
  expect(await amended(scope)).toBe('W-001');
});

test('amendments from version 1 find their reports by what they quote', async () => {
  const { store, projectId, weldId, otherId, issue, amended } = await openJob();
  await issue();
  await deleteWeld(store, weldId);
  await updateWelds(store, [otherId], by('15'));
  store.sqlite.exec(
    "UPDATE amendments SET filterValues = '{}'; UPDATE printed_records SET filterValues = '{}'",
  );
  await store.write((db) => upgradePrintedRecords(db, projectId));
  for (const scope of [OPEN, daily(5), { welder: '07' }])
    expect(await amended(scope)).toBe('W-001');
  expect(await amended({ welder: '12' })).toBe('W-002');
});
