import { addEntry } from '@/data/commands/entries/entries';
import { issueReport } from '@/data/commands/reports/issue-report';
import { saveWelder, saveWelderInterval } from '@/data/commands/welders/welder-profiles';
import { updateWelds } from '@/data/commands/welds/welds';
import { listAmendments } from '@/data/queries/reports/amendments';
import { getLastPaper } from '@/data/queries/reports/reports';
import { WHOLE_PACKAGE } from '@/domain/package/package';
import { FULL_REPORT } from '@/domain/reports/report';
import { makeReport } from '@/jobs/reports/make-report';
import { layoutFaults, readPdf } from '@tests/support/pdf/read-pdf';
import { addPipingJob, resultOn } from '@tests/support/records/piping-job';
import { openTestStore } from '@tests/support/records/small-job';
import { qualificationValues, welderValues } from '@tests/support/records/welder-values';
import { loadFont } from '@tests/support/reports/report-fonts';

test('a package prints its own welders and its technicians, and a later change is amended', async () => {
  const store = await openTestStore(undefined, (own) => ({
    ...own,
    now: () => '2027-01-06T09:00:00+00:00',
  }));
  const { projectId, weldIds } = await addPipingJob(store);
  await updateWelds(store, weldIds, { process: 'GTAW/SMAW' });
  await saveWelderInterval(store, projectId, { months: '6' });
  await addEntry(
    store,
    weldIds[4],
    resultOn(22, 'RT', { reportNumber: 'RT-12', technicianName: 'Mei Reyes' }),
  );
  const details = welderValues('11', {
    name: 'Luis Peña',
    company: 'Northgate Piping',
    qualifications: [
      qualificationValues('GTAW', '2026-11-30', 'ASME IX, 6G'),
      qualificationValues('SMAW', '2027-09-01', 'ASME IX, 6G'),
    ],
  });
  await saveWelder(store, projectId, details);
  await saveWelder(store, projectId, welderValues('23', { name: 'Other Line' }));

  const choices = { ...FULL_REPORT, preset: WHOLE_PACKAGE, values: { line: 'P-1201' } };
  await makeReport(store, projectId, choices, { loadFont, confirmUnprintable: async () => true });
  const draft = await store.read((db) => getLastPaper(db, projectId));
  const pdf = readPdf(await store.files.read(draft.pdfPath));
  const page = pdf.pages[pdf.bookmarks.find(({ title }) => title === 'Welders').page - 1];
  for (const words of [
    'Luis Peña',
    'Expired 30 Nov 2026',
    'SMAW: 14 Dec 2026',
    'Interval ends 14 Jun 2027',
    'GTAW: shared 14 Dec 2026',
  ])
    expect(page.text).toContain(words);
  expect(layoutFaults({ pages: [page] })).toEqual([]);
  expect(pdf.text).not.toContain('Other Line');
  expect(pdf.text).toContain('Mei Reyes‡');

  await issueReport(store, draft.id);
  await saveWelder(store, projectId, details);
  await saveWelder(store, projectId, { ...details, name: 'Luis Pena' });
  expect(await store.read((db) => listAmendments(db, projectId))).toMatchObject([
    { reportNumbers: ['TP-001'], changes: [{ field: 'Name', was: 'Luis Peña', now: 'Luis Pena' }] },
  ]);
});
