import { isReadyToClose, stateText } from '@/domain/notices/notice';
import { amendmentTitle } from '@/domain/reports/amendment';
import { startingWelds, startingWords } from '@/domain/reports/notice-findings';
import { paperName } from '@/domain/reports/report-series';
import {
  closingValues,
  noticeValues,
  paperOf,
  responseValues,
} from '@tests/support/records/notices';
import { entryValues, openSmallJob, weldValues } from '@tests/support/records/small-job';
import { addDraft, addIssuedReport, snapshotOf } from '@tests/support/reports/issued-report';
import { backUp, restore, rowsIn } from '@tests/support/store/backups';

import { closeNotice, reopenNotice } from './closing';
import { createNotice, deleteDraftNotice, recordResponse, updateNotice } from './notices';
import { discardStaged, stageFile } from '../../files/staged-files';
import { getNoticeOffers } from '../../queries/notices/notice-form';
import { getNotice, listNotices, listWeldNotices } from '../../queries/notices/notices';
import { listAmendments } from '../../queries/reports/amendments';
import { listIssuedReports } from '../../queries/reports/reports';
import { addEntry, deleteEntry } from '../entries/entries';
import { deleteProject } from '../projects/projects';
import { issueReport } from '../reports/issue-report';
import { cutOutWeld } from '../welds/cut-out';
import { createWeld, deleteWeld, updateWeld } from '../welds/welds';

/** W-001 is rejected and has a draft notice, on 5 January. */
async function openJob() {
  const clock = { day: '2027-01-05' };
  const now = () => `${clock.day}T12:00:00+00:00`;
  const job = await openSmallJob(undefined, (own) => ({ ...own, now }));
  const { store, projectId, weldId } = job;
  const record = (id: string, dispositionId: string, more = {}) =>
    addEntry(store, id, entryValues({ dispositionId, performedAt: now(), ...more }));
  await record(weldId, 'reject', { observation: 'Undersize.' });
  const id = await createNotice(store, projectId, noticeValues([weldId]));
  return {
    ...job,
    id,
    clock,
    record,
    issue: (noticeId = id) => addIssuedReport(store, projectId, paperOf(noticeId)),
    read: async () => (await store.read((db) => getNotice(db, id)))!,
    amended: async (of = projectId) =>
      (await store.read((db) => listAmendments(db, of))).map((each) => [
        amendmentTitle(each),
        ...each.changes.map(({ field, now: value }) => `${field}: ${value}`),
      ]),
  };
}

test('a notice takes its number at its first issue, keeps it, and leaves the reports’ alone', async () => {
  const { store, projectId, weldId, id, issue } = await openJob();
  const abandoned = await createNotice(store, projectId, noticeValues([weldId]));
  await addDraft(store, projectId, paperOf(abandoned));
  expect((await snapshotOf(store, projectId)).notices).toEqual([]);
  await expect(closeNotice(store, abandoned, closingValues())).rejects.toThrow('is a draft');

  await issue();
  await addIssuedReport(store, projectId);
  await issue(abandoned);
  await issue();
  expect((await store.read((db) => listIssuedReports(db, projectId))).map(paperName)).toEqual([
    'Report 001',
    'Notice NCN-002',
    'Notice NCN-001, issue 2',
    'Notice NCN-001',
  ]);
  await expect(deleteDraftNotice(store, id)).rejects.toThrow('has been issued');
});

test('the paper of a draft that was since edited or deleted cannot be issued', async () => {
  const { store, projectId, weldId, id } = await openJob();
  const first = await addDraft(store, projectId, paperOf(id));
  await updateNotice(store, id, noticeValues([weldId], { addressee: 'Other' }));
  await expect(issueReport(store, first)).rejects.toThrow('records have changed');
  const second = await addDraft(store, projectId, paperOf(id));
  await deleteDraftNotice(store, id);
  await expect(issueReport(store, second)).rejects.toThrow('records have changed');
});

test('a change to what was issued leaves an amendment; a response or closing is none until printed', async () => {
  const { store, projectId, weldId, id, issue, amended } = await openJob();
  await updateNotice(store, id, noticeValues([weldId], { requirement: '5/16' }));
  await issue();
  await recordResponse(store, id, responseValues({ response: 'Typo' }));
  await recordResponse(store, id, responseValues());
  await closeNotice(store, id, closingValues());
  expect(await amended()).toEqual([]);
  await expect(updateNotice(store, id, noticeValues([weldId]))).rejects.toThrow('Reopen it first');

  await issue();
  await reopenNotice(store, id);
  await recordResponse(store, id, responseValues({ response: 'Disputed.' }));
  const otherId = await createWeld(store, projectId, weldValues({ code: 'W-002' }), null);
  await updateNotice(store, id, noticeValues([weldId, otherId], { requirement: '3/8' }));
  expect(await amended()).toEqual([
    ['Notice NCN-001 edited', 'Closed: '],
    ['Notice NCN-001 edited', 'Response: Disputed.'],
    ['Notice NCN-001 edited', 'Requirement: 3/8', 'Weld: W-002'],
  ]);
  for (const choices of [paperOf(id), {}])
    expect((await snapshotOf(store, projectId, choices)).amendments).toHaveLength(3);
});

test('closing is offered once no weld or replacement has an open item, and never happens unasked', async () => {
  const { store, weldId, id, issue, read, record } = await openJob();
  await issue();
  expect(isReadyToClose(await read())).toBe(false);
  const cutOut = { cutOutOn: '2027-01-05', replacements: [{ code: 'W-001R' }], linkedIds: [] };
  const [newId] = await cutOutWeld(store, weldId, cutOut);
  await record(newId, 'reject');
  expect(isReadyToClose(await read())).toBe(false);
  expect(await store.read((db) => listWeldNotices(db, newId))).toMatchObject([{ id }]);
  await record(newId, 'accept');
  expect(isReadyToClose(await read())).toBe(true);
  expect((await read()).closing).toBeNull();
});

test('a renamed weld follows, and a deleted one stays named without an offer to close', async () => {
  const { store, projectId, drawingId, weldId, id, issue, read } = await openJob();
  await issue();
  const welders = [{ id: '07', pass: '' }];
  await updateWeld(store, weldId, weldValues({ code: 'W-100', drawingId, welders }));
  expect((await read()).welds).toMatchObject([{ name: 'W-100' }]);
  await deleteWeld(store, weldId);
  expect((await read()).welds).toMatchObject([{ name: 'W-100', statusName: null }]);
  expect(isReadyToClose(await read())).toBe(false);
  const { amendments } = await snapshotOf(store, projectId, paperOf(id));
  expect(amendments.map(amendmentTitle)).toEqual(['Weld edited', 'Weld deleted', 'Entry deleted']);
});

test('closing over an open item needs a reason, changes no weld, and says so for good', async () => {
  const { store, weldId, id, issue, read, record } = await openJob();
  await issue();
  await expect(closeNotice(store, id, closingValues({ remarks: ' ' }))).rejects.toThrow('Say why');
  const before = rowsIn(store, 'welds');
  await closeNotice(store, id, closingValues());
  expect(rowsIn(store, 'welds')).toEqual(before);
  await record(weldId, 'accept');
  expect(stateText(await read(), '2027-01-09')).toBe(
    'Closed 5 Jan 2027, with W-001 (Rejected) still open',
  );
});

test('a closed notice does not read as mended once its weld is open again', async () => {
  const { store, projectId, weldId, id, issue, read, record, clock } = await openJob();
  await issue();
  const acceptId = await record(weldId, 'accept');
  await closeNotice(store, id, closingValues());
  expect(stateText(await read(), clock.day)).toBe('Closed 5 Jan 2027');
  await deleteEntry(store, acceptId);
  const [listed] = (await snapshotOf(store, projectId)).notices!;
  expect(stateText(listed, clock.day)).toBe('Closed 5 Jan 2027; open since then: W-001 (Rejected)');
});

test('another inspector’s signature cannot close a notice', async () => {
  const { store, id, issue } = await openJob();
  await issue();
  const signaturePath = await stageFile(store, 'signatures', 'svg', Uint8Array.of(1));
  const closing = closingValues({ signaturePath, inspectorId: 'someone else' });
  await expect(closeNotice(store, id, closing)).rejects.toThrow('not Dana Ortiz’s');
});

test('each Daily has the notice from its issue to its closing, as it stood that day', async () => {
  const { store, projectId, id, issue, clock } = await openJob();
  clock.day = '2027-01-06';
  await issue();
  clock.day = '2027-01-08';
  await recordResponse(store, id, responseValues({ respondedOn: '2027-01-07' }));
  await closeNotice(store, id, closingValues());
  const states = [];
  for (const from of [5, 6, 7, 8, 9].map((day) => `2027-01-0${day}`)) {
    const { notices } = await snapshotOf(store, projectId, {
      preset: { kind: 'daily', from, to: null },
    });
    states.push(notices!.map((notice) => stateText(notice, from)).join());
  }
  expect(states).toEqual([
    '',
    'Open',
    'Open, response recorded',
    expect.stringMatching(/^Closed 8 Jan/),
    '',
  ]);
  expect((await snapshotOf(store, projectId, { welder: '11' })).notices).toEqual([]);
});

test('a notice starts from the findings of the selected welds that have an open item', async () => {
  const { store, projectId, weldId, record } = await openJob();
  const ids = [weldId];
  for (const code of ['W-002', 'W-003', 'W-004'])
    ids.push(await createWeld(store, projectId, weldValues({ code }), null));
  await record(ids[1], 'reject', { observation: 'Undersize.', specRef: 'Note 4' });
  await record(ids[2], 'accept', { observation: 'Good.', specRef: 'Note 9' });
  const dimensions = [{ label: 'Leg size', value: '1/4', required: '5/16', unit: 'in' }];
  await record(ids[3], 'repair', { dimensions });
  const { given, usualAddressee } = (await store.read((db) =>
    getNoticeOffers(db, projectId, ids),
  ))!;
  expect(startingWords(startingWelds(given))).toEqual({
    description: 'W-001, W-002: Undersize.\nW-004: Leg size 1/4 in (required 5/16 in)',
    requirement: 'Note 4\nLeg size 5/16 in',
  });
  expect(usualAddressee).toBe('Acme Steel');
});

test('a restored copy has its own notice, signature and amendments, and shares the numbers', async () => {
  const { store, projectId, weldId, id, issue, amended } = await openJob();
  await issue();
  const signaturePath = await stageFile(store, 'signatures', 'svg', Uint8Array.of(1));
  const inspectorId = rowsIn(store, 'inspectors')[0].id;
  await closeNotice(store, id, closingValues({ signaturePath, inspectorId }));
  await issue();
  const [copyId] = (await restore(store, await backUp(store, projectId), 'keep both'))!;
  const [copy] = await store.read((db) => listNotices(db, copyId));
  expect(copy).toMatchObject({
    issued: { number: 'NCN-001' },
    welds: [{ statusName: 'Rejected' }],
  });
  expect(copy.welds[0].id).not.toBe(weldId);
  expect([...(await store.files.read(copy.closingSignaturePath!))]).toEqual([1]);

  await reopenNotice(store, copy.id);
  expect([await amended(), await amended(copyId)]).toEqual([
    [],
    [['Notice NCN-001 edited', 'Closed: ']],
  ]);
  const next = await createNotice(store, copyId, noticeValues([copy.welds[0].id]));
  expect((await snapshotOf(store, copyId, paperOf(next))).number).toBe('NCN-002');
  await issue();
  expect(paperName(await snapshotOf(store, copyId, paperOf(copy.id)))).toBe(
    'Notice NCN-001, issue 4',
  );

  await discardStaged(store, store.storedPaths());
  for (const each of [projectId, copyId]) await deleteProject(store, each);
  expect([rowsIn(store, 'notice_welds'), store.storedPaths()]).toEqual([[], []]);
});

test('Replace keeps what was issued, and amends a notice that it changes, removes or brings back', async () => {
  const { store, projectId, weldId, id, issue, read, amended } = await openJob();
  const early = await backUp(store, projectId);
  await updateNotice(store, id, noticeValues([weldId], { addressee: 'Other' }));
  await issue();
  await issue(await createNotice(store, projectId, noticeValues([weldId])));
  const late = await backUp(store, projectId);

  await restore(store, early, 'replace');
  expect((await read()).issued?.number).toBe('NCN-001');
  await addIssuedReport(store, projectId);
  await restore(store, late, 'replace');
  expect((await amended()).map(([title]) => title)).toEqual([
    'Notice NCN-001 edited',
    'Notice NCN-002 deleted',
    'Notice NCN-002 restored',
    'Notice NCN-001 edited',
  ]);
});
