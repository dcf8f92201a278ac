import { entryValues, openSmallJob } from '@tests/support/records/small-job';
import { addDraft, addIssuedReport, snapshotOf } from '@tests/support/reports/issued-report';

import { issueReport, removeReportFile } from './issue-report';
import { getLastReport, listIssuedReports } from '../../queries/reports/reports';
import { addEntry } from '../entries/entries';

async function openJob() {
  const job = await openSmallJob();
  const { store, projectId } = job;
  return {
    ...job,
    issued: () => store.read((db) => listIssuedReports(db, projectId)),
    files: () => store.storedPaths().filter((path) => path.startsWith('reports/')),
  };
}

test('an issued report outlasts later drafts and changes, and sharing it again changes nothing', async () => {
  const { store, projectId, weldId, issued, files } = await openJob();
  const id = await addIssuedReport(store, projectId);
  const before = await issued();
  await addEntry(store, weldId, entryValues());
  await addDraft(store, projectId);
  await addDraft(store, projectId);
  await issueReport(store, id);
  expect(await issued()).toEqual(before);
  expect(files()).toHaveLength(2);
  expect(files()).toContain(before[0].pdfPath);
});

test('a draft uses up no number, and numbers count on from the last issued', async () => {
  const { store, projectId, issued } = await openJob();
  await addDraft(store, projectId);
  for (const number of ['', '', ' VT-9 ', '']) await addIssuedReport(store, projectId, { number });
  expect((await issued()).map(({ number }) => number)).toEqual(['VT-10', 'VT-9', '002', '001']);
  await expect(snapshotOf(store, projectId, { number: 'vt-9' })).rejects.toThrow(
    'Report VT-9 has been issued.',
  );
});

test('a draft whose records have changed cannot be issued', async () => {
  const { store, projectId, weldId, issued } = await openJob();
  const id = await addDraft(store, projectId);
  await addEntry(store, weldId, entryValues());
  await expect(issueReport(store, id)).rejects.toThrow('The records have changed');
  expect(await issued()).toEqual([]);
});

test('removing its file leaves a report’s line, and its number stays taken', async () => {
  const { store, projectId, issued, files } = await openJob();
  await removeReportFile(store, await addIssuedReport(store, projectId));
  expect(files()).toEqual([]);
  expect(await issued()).toMatchObject([{ number: '001', pdfPath: null, pageCount: 1 }]);
  expect((await snapshotOf(store, projectId)).number).toBe('002');
});

test('a report keeps its paper for the next to start from', async () => {
  const { store, projectId } = await openJob();
  await addDraft(store, projectId, { paper: 'a4', mapPaper: 'a3' });
  expect(await store.read((db) => getLastReport(db, projectId))).toMatchObject({
    format: { paper: 'a4', mapPaper: 'a3' },
  });
});
