import { UNMOVED } from '@/domain/revisions/alignment';
import { layoutFaults, readPdf } from '@tests/support/pdf/read-pdf';
import { aDrawing, anEntry, aSnapshot, aWeld, reportOf } from '@tests/support/reports/report-job';

test('the register lists every revision, and each entry gives the one it was made on', async () => {
  const past = {
    ...aDrawing(),
    drawingId: 'sheet',
    sequence: 1,
    toNext: UNMOVED,
    fromCurrent: null,
  };
  const pastRevisions = [
    { ...past, revision: null, endedAt: '2026-12-01T09:00:00-08:00' },
    { ...past, revision: 'A', endedAt: '2027-01-04T23:00:00-08:00' },
    { ...past, revision: 'C', endedAt: '2027-01-05T11:00:00-08:00', toNext: null },
  ];
  const entries = [null, 'A', 'C'].map((drawingRevision) => anEntry({ drawingRevision }));
  const bytes = await reportOf(aSnapshot({ pastRevisions, welds: [aWeld('W-001', { entries })] }));
  const pdf = readPdf(bytes);
  const text = pdf.pages.map((page) => page.text).join(' ');
  for (const words of [
    'Unmarked, superseded 1 Dec 2026',
    'Rev A, superseded 4 Jan 2027',
    'Rev C, reverted 5 Jan 2027',
    'Drawing revision Not recorded',
    'Drawing revision A',
    'Drawing revision C',
  ]) {
    expect(text).toContain(words);
  }
  expect(layoutFaults(pdf)).toEqual([]);
});
