import { read, utils } from '@e965/xlsx';

import { savedEntryValues } from '@/domain/entries/entry-values';
import { requestChoices } from '@/domain/reports/report';
import { stageSmallAttachment } from '@tests/support/records/attachments';
import { requestValues, resultsValues } from '@tests/support/records/requests';
import { openSampledJob } from '@tests/support/records/sampled-job';
import { addIssuedReport, snapshotOf } from '@tests/support/reports/issued-report';
import { backUp, restore, rowsIn } from '@tests/support/store/backups';
import { exportFile } from '@tests/support/weld-log/export-round-trip';
import { openLoggedJob } from '@tests/support/weld-log/logged-job';

import { recordResults } from './record-results';
import { createRequest, deleteRequest, updateRequest } from './requests';
import { listAmendments } from '../../queries/reports/amendments';
import { listDueWelds } from '../../queries/requests/due-welds';
import { getRequestDetail } from '../../queries/requests/request-detail';
import { listRequests } from '../../queries/requests/requests';
import { listTechnicians } from '../../queries/requests/technicians';
import { deleteEntry, updateEntry } from '../entries/entries';
import { pickWelds } from '../sampling/picks';
import { saveProjectStages } from '../statuses/required-stages';
import { deleteWeld } from '../welds/welds';

const [ACCEPT, REJECT] = [{ dispositionId: 'accept' }, { dispositionId: 'reject' }];
const MONDAY = '2027-01-04T10:00:00+00:00';

/** Three welds that await RT. */
async function openJob() {
  const job = await openLoggedJob();
  const { store, projectId } = job;
  await job.load(['Weld No,Welder', '1,07', '2,07', '3,12']);
  await saveProjectStages(store, projectId, { requiredStages: ['RT'], stageRules: [] });
  return {
    ...job,
    ids: (await job.all()).map(({ id }) => id),
    request: (weldIds: string[]) => createRequest(store, projectId, requestValues(weldIds)),
    states: async (id: string) =>
      (await store.read((db) => getRequestDetail(db, id))).lines.map(
        ({ state, result }) => result?.dispositionName ?? state,
      ),
    listed: (id = projectId) => store.read((db) => listRequests(db, id)),
    changes: async () =>
      (await store.read((db) => listAmendments(db, projectId))).flatMap(({ changes }) => changes),
  };
}

test('what is due names re-shots and earlier requests, and leaves out visual stages', async () => {
  const { store, projectId, ids, ...job } = await openJob();
  await saveProjectStages(store, projectId, { requiredStages: ['VT', 'RT'], stageRules: [] });
  await job.record('1', { method: 'RT', ...ACCEPT });
  await job.record('2', { method: 'rt', ...REJECT, performedAt: MONDAY });
  await addIssuedReport(store, projectId, requestChoices(await job.request([ids[2]])));
  expect(await store.read((db) => listDueWelds(db, projectId))).toMatchObject([
    {
      method: 'RT',
      welds: [
        { name: '2', reason: 'Re-shot after the rt Reject of 4 Jan 2027', request: null },
        { name: '3', reason: 'Required', request: { name: 'NDE-001' } },
      ],
    },
  ]);
  await expect(job.request(ids)).rejects.toThrow('Weld 1 no longer awaits RT.');
});

test('partial results go in under one report and one file, and leave the rest awaited', async () => {
  const { store, projectId, ids, ...job } = await openJob();
  const id = await job.request(ids);
  store.sqlite.exec('UPDATE entitlement SET isPro = 0');
  const values = resultsValues(
    { [ids[0]]: ACCEPT, [ids[1]]: { ...REJECT, discontinuities: ['Slag'] }, [ids[2]]: {} },
    { attachments: [await stageSmallAttachment(store)] },
  );
  const { count, undo } = await recordResults(store, id, values);

  expect([count, await job.states(id)]).toEqual([2, ['Accept', 'Reject', 'awaited']]);
  expect((await job.all()).map(({ statusId }) => statusId)).toEqual([
    'accepted',
    'rejected',
    'pending',
  ]);
  expect(await job.listed()).toMatchObject([{ weldCount: 3, awaitedIds: [ids[2]] }]);
  expect((await job.weld('2')).entries).toMatchObject([
    {
      reportNumber: 'RT-014',
      technicianName: 'Mei Reyes',
      inspectorName: 'Dana Ortiz',
      discontinuities: ['Slag'],
    },
  ]);
  const counts = () =>
    ['attachments', 'attachment_links', 'inspectors'].map((table) => rowsIn(store, table).length);
  expect(counts()).toEqual([1, 2, 1]);
  expect(await store.read((db) => listTechnicians(db, projectId))).toEqual([
    { technicianName: 'Mei Reyes', technicianCert: 'RT Level II' },
  ]);

  await undo();
  expect([await job.states(id), counts()]).toEqual([
    ['awaited', 'awaited', 'awaited'],
    [0, 0, 1],
  ]);
});

test('a double Save saves once', async () => {
  const { store, ids, ...job } = await openJob();
  const id = await job.request(ids);
  const save = () => recordResults(store, id, resultsValues({ [ids[0]]: REJECT }));
  const outcomes = await Promise.allSettled([save(), save()]);
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  expect(await job.entries('1')).toHaveLength(1);
});

test('nothing is saved with no result, or with findings that have none', async () => {
  const { store, ids, ...job } = await openJob();
  const id = await job.request(ids);
  const save = (results) => recordResults(store, id, resultsValues(results));
  await expect(save({ [ids[0]]: {} })).rejects.toThrow('at least one weld');
  await expect(save({ [ids[0]]: ACCEPT, [ids[1]]: { observation: 'Slag' } })).rejects.toThrow(
    'Choose a result',
  );
  expect(rowsIn(store, 'entries')).toEqual([]);
});

test('a re-shot closes its reject only if the screen named it, and only if it is the later', async () => {
  const { store, ids, ...job } = await openJob();
  const first = await job.request([ids[1]]);
  await recordResults(store, first, resultsValues({ [ids[1]]: REJECT }));
  const [reject] = (await job.weld('2')).entries;
  const second = await job.request(ids);
  const results = { [ids[0]]: { ...ACCEPT, observation: 'Clean' }, [ids[1]]: ACCEPT };

  await expect(recordResults(store, second, resultsValues(results))).rejects.toThrow(
    'This would close the RT Reject of 5 Jan 2027 on weld 2',
  );
  await expect(
    recordResults(store, second, resultsValues(results, { performedAt: MONDAY }), [reject.id]),
  ).rejects.toThrow('Enter a later time');
  expect(await job.states(second)).toEqual(['awaited', 'awaited', 'awaited']);

  await recordResults(store, second, resultsValues(results), [reject.id]);
  expect([await job.states(first), await job.states(second)]).toEqual([
    ['Reject'],
    ['Accept', 'Accept', 'awaited'],
  ]);
  expect(await job.status('2')).toBe('accepted');
});

test('a request follows results from elsewhere, their deletion, and welds that no longer need it', async () => {
  const { store, projectId, ids, ...job } = await openJob();
  const id = await job.request(ids);
  await job.load(['Weld No,RT Result', '1,ACC']);
  const entryId = await job.record('2', { method: 'RT', ...ACCEPT });
  await job.record('3', { method: 'RT' });
  expect(await job.states(id)).toEqual(['Accept', 'Accept', 'awaited']);
  await deleteEntry(store, entryId);
  await deleteWeld(store, ids[2]);
  expect(await job.states(id)).toEqual(['Accept', 'awaited']);
  await saveProjectStages(store, projectId, { requiredStages: [], stageRules: [] });
  expect(await job.states(id)).toEqual(['Accept', 'notRequired']);
  await expect(snapshotOf(store, projectId, requestChoices(id))).rejects.toThrow(
    'No weld of this request',
  );
});

test('requests have their own numbers, never used twice, and a change to an issued one is amended', async () => {
  const { store, projectId, ids, ...job } = await openJob();
  const id = await job.request(ids.slice(0, 2));
  await addIssuedReport(store, projectId, requestChoices(id));
  await recordResults(store, id, resultsValues({ [ids[0]]: ACCEPT }));
  expect(await job.changes()).toEqual([]);

  await updateRequest(store, id, requestValues([ids[0], ids[2]]));
  expect(await job.changes()).toEqual([{ field: 'Welds', was: '1, 2', now: '1, 3' }]);
  expect(await snapshotOf(store, projectId, requestChoices(id))).toMatchObject({
    number: 'NDE-001',
    issue: 2,
    welds: [{ code: '3' }],
  });

  await deleteRequest(store, id);
  expect(await job.status('1')).toBe('accepted');
  const next = requestChoices(await job.request([ids[1]]));
  expect((await snapshotOf(store, projectId, next)).number).toBe('NDE-002');
  expect((await snapshotOf(store, projectId)).number).toBe('001');
});

test('a restored copy still awaits its re-shot', async () => {
  const { store, projectId, ids, ...job } = await openJob();
  await job.record('1', { method: 'RT', ...REJECT });
  const id = await job.request([ids[0]]);
  const [copyId] = await restore(store, await backUp(store, projectId), 'keep both');
  const [copy] = await job.listed(copyId);
  expect([copy.id === id, await job.states(copy.id)]).toEqual([false, ['awaited']]);
});

test('the export and amendments name the technician, and the inspector who recorded the result', async () => {
  const { store, projectId, ids, ...job } = await openJob();
  await recordResults(store, await job.request(ids), resultsValues({ [ids[0]]: ACCEPT }));
  const { Sheets } = read(await exportFile(store, projectId, 'xlsx'));
  expect(utils.sheet_to_json(Sheets.History)).toMatchObject([
    {
      Inspector: 'Mei Reyes',
      'Certification number': 'RT Level II',
      'Recorded by': expect.stringContaining('Dana Ortiz'),
    },
  ]);

  await addIssuedReport(store, projectId);
  const [entry] = (await job.weld('1')).entries;
  await updateEntry(store, entry.id, savedEntryValues(entry));
  await updateEntry(store, entry.id, { ...savedEntryValues(entry), technicianName: 'Mai Reyes' });
  expect(await job.changes()).toEqual([
    { field: 'Technician', was: 'Mei Reyes · RT Level II', now: 'Mai Reyes · RT Level II' },
  ]);
});

test('picks and tracers are requested as such, and their results reach the tally', async () => {
  const job = await openSampledJob();
  const { store, projectId } = job;
  const [first, second] = await job.weld(3, 'A');
  const reasons = async () =>
    (await store.read((db) => listDueWelds(db, projectId)))[0].welds.map(({ reason }) => reason);
  await pickWelds(store, projectId, await job.rowOf('A'), [first]);
  expect(await reasons()).toEqual(['Chosen pick']);

  const id = await createRequest(store, projectId, requestValues([first]));
  await recordResults(store, id, resultsValues({ [first]: REJECT }));
  await pickWelds(store, projectId, { rejectedId: first, method: 'RT' }, [second]);
  expect(await reasons()).toEqual(['Re-shot after the RT Reject of 5 Jan 2027', 'Tracer of W1']);
  expect((await job.counts()).A).toMatchObject({ examined: 1, rejects: 1 });
});
