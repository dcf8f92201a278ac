import { saveDay } from '@/data/commands/days/days';
import { addEntry, addEntryToEach } from '@/data/commands/entries/entries';
import { saveBranding } from '@/data/commands/reports/branding';
import { issueReport } from '@/data/commands/reports/issue-report';
import { createWeld } from '@/data/commands/welds/welds';
import { stageFile } from '@/data/files/staged-files';
import { getProject } from '@/data/queries/projects/projects';
import { sampleSignature } from '@/data/sample/sample-signature';
import { layoutFaults, readPdf } from '@tests/support/pdf/read-pdf';
import { dailyOf, dayValues, WORDS_150 } from '@tests/support/records/day-values';
import { addSampleProject } from '@tests/support/records/sample-project';
import {
  entryValues,
  openSmallJob,
  openTestStore,
  stagePhoto,
  weldValues,
} from '@tests/support/records/small-job';
import { addIssuedReport } from '@tests/support/reports/issued-report';
import { jpeg } from '@tests/support/reports/report-job';
import { generateStored } from '@tests/support/reports/stored-report';

const NOW = '2027-01-08T16:00:00+00:00';
const atNow = (own) => ({ ...own, now: () => NOW });
const date = (day: number) => `2027-01-0${day}`;

async function openJob(weldCount: number) {
  const { store, projectId, drawingId, weldId } = await openSmallJob(undefined, atNow);
  store.sqlite
    .exec(`UPDATE entitlement SET isPro = 1; UPDATE projects SET client = 'Harbor Transit',
    site = '400 Dock Road, Tacoma', jobNumber = 'J-2207', permitNumber = 'BLD-26-0412',
    examination = '{"contractor":"Northwest Erectors","standard":"Project spec 05 12 00"}'`);
  const ids = [weldId];
  for (let n = 2; n <= weldCount; n++) {
    const code = `W-${String(n).padStart(3, '0')}`;
    const weld = weldValues({ code, drawingId, welders: [{ id: n % 2 ? '07' : '11', pass: '' }] });
    const pin = { x: (1 + (n % 10)) / 12, y: (1 + (Math.floor(n / 10) % 8)) / 10 };
    ids.push(await createWeld(store, projectId, weld, pin));
  }
  const { inspectorId } = await store.read((db) => getProject(db, projectId));
  const path = await stageFile(store, 'signatures', 'svg', sampleSignature());
  const values = (day: number, method: string, dispositionId: string, more = {}) =>
    entryValues({ performedAt: `${date(day)}T09:00:00+00:00`, method, dispositionId, ...more });
  return {
    store,
    projectId,
    record: (n: number, ...entry: Parameters<typeof values>) =>
      addEntry(store, ids[n - 1], values(...entry)),
    recordFirst: (count: number, ...entry: Parameters<typeof values>) =>
      addEntryToEach(store, ids.slice(0, count), values(...entry)),
    write: (day: number, typed) => saveDay(store, { projectId, day: date(day) }, dayValues(typed)),
    async daily(from: number, to?: number, choices = {}) {
      const report = await generateStored(store, projectId, {
        ...dailyOf(date(from), to ? date(to) : null),
        signature: { path, inspectorId },
        ...choices,
      });
      const bytes = await report.read();
      const pdf = readPdf(bytes);
      expect(layoutFaults(pdf)).toEqual([]);
      return { id: report.id, pdf, first: pdf.pages[0].text };
    },
  };
}

test.each(['letter', 'a4'])(
  '%s: 60 accepted welds, a reject, 150 words and the signature are all on the first page',
  async (paper) => {
    const job = await openJob(61);
    const logoPath = await stageFile(job.store, 'branding', 'jpg', jpeg(300, 100));
    await saveBranding(job.store, { logoPath, companyName: 'Ortiz Inspection', footerText: '' });
    await job.recordFirst(60, 8, 'VT', 'accept');
    await job.record(61, 8, 'VT', 'reject', { observation: 'Undersize over 3 in' });
    expect(WORDS_150.split(/\s/).length).toBeGreaterThanOrEqual(150);
    await job.write(8, {
      arrival: '07:30',
      departure: '15:45',
      weather: 'Clear, 41 °F',
      people: 'R. Vance, foreman',
      workObserved: WORDS_150,
      statement: 'Except as listed, the work conforms to the approved drawings.',
      distribution: 'Building official; engineer',
    });

    const { pdf, first } = await job.daily(8, undefined, { paper });
    expect(first).toContain(WORDS_150.replace('\n', ' '));
    expect(first).toMatch(/BLD-26-0412.*07:30.*15:45.*Clear, 41 °F.*R\. Vance/);
    expect(first).toMatch(
      /61 welds: 60 Accepted, 1 Rejected.*W-001 to W-060 VT Accept Accepted 60.*W-061 VT Reject Rejected 1.*Open items.*W-061.*Undersize over 3 in New.*the work conforms.*Dana Ortiz.*Signature 8 Jan 2027.*Building official/,
    );
    expect(pdf.bookmarks.map(({ title, children }) => [title, ...children])).toEqual([
      ['Daily report'],
      ['Weld maps', 'S-101 · Rev A · Plan'],
      ['Weld records', 'W-061'],
    ]);
  },
);

test('a day with nothing at all is one signed page, and what is added later is an amendment', async () => {
  const job = await openJob(1);
  const { id, pdf, first } = await job.daily(8);
  expect(pdf.pages).toHaveLength(1);
  expect(first).toMatch(/No weld entries were recorded on this day\. Open items None\..*Signature/);
  expect(first).not.toMatch(/Work observed|Checklist|Statement|Distribution/);

  await issueReport(job.store, id);
  await job.write(8, { workObserved: 'Rained off.' });
  expect((await job.daily(8)).pdf.text).toMatch(
    /Record of 8 Jan 2027 by \w+ \w+ edited.*Work observed \(none\) Rained off\./,
  );
});

test('an Accept reads as an accepted weld only where the weld is one', async () => {
  const job = await openJob(12);
  await job.recordFirst(8, 5, 'Fit-up', 'accept');
  for (const n of [9, 10, 11, 12]) await job.record(n, 5, 'VT', 'accept');
  await job.record(9, 5, 'VT', 'reject');
  await job.record(10, 5, 'UT', 'reject');
  await job.record(11, 6, 'UT', 'reject');

  const { first } = await job.daily(5);
  expect(first).toContain('12 welds: 8 Pending, 2 Accepted, 2 Rejected');
  expect(first).toContain('W-001 to W-008 Fit-up Accept Pending Awaiting VT');
  expect(first).toContain('W-009 VT Accept, superseded Rejected');
  expect(first).toContain('W-010 VT Accept Rejected');
  expect(first).toMatch(
    /W-011 VT Accept Accepted Since then: Rejected 1 .*W-012 VT Accept Accepted 1/,
  );
});

test('open items, old and new, stand as at that day’s end', async () => {
  const job = await openJob(5);
  await job.recordFirst(3, 2, 'VT', 'reject', { observation: 'Porosity' });
  await job.record(1, 3, 'VT', 'accept');
  await job.record(2, 4, 'VT', 'accept');
  await job.record(3, 5, 'VT', 'accept');
  await job.record(4, 4, 'VT', 'hold');
  await job.record(5, 5, 'VT', 'reject');

  const { pdf, first } = await job.daily(4);
  expect(first).toMatch(/W-002 VT Accept Accepted.*Follows the VT Reject of 2 Jan 2027/);
  expect(first).toMatch(
    /1 new, 1 from an earlier day.*W-004.*VT Hold New W-003.*VT Reject Porosity 2 Jan 2027/,
  );
  expect(pdf.text).not.toMatch(/W-001|W-005/);
  expect((await job.daily(2)).first).toMatch(/3 new.*W-001 to W-003 S-101/);

  const ofWelder = (await job.daily(3, undefined, { welder: '11' })).first;
  expect(ofWelder).toMatch(/Only welds welded or repaired by 11\..*Open items.*W-002/);
  expect(ofWelder).not.toContain('W-003');
});

test('only a weld with an open item, a photo or a note has a record', async () => {
  const job = await openJob(5);
  await job.record(1, 5, 'VT', 'accept', { observation: 'Even profile' });
  await job.record(2, 5, 'VT', 'accept', { photos: [await stagePhoto(job.store)] });
  await job.record(3, 5, 'VT', 'accept', { notes: 'Do not paint' });
  await job.record(4, 5, 'VT', 'hold');
  await job.record(5, 5, 'VT', 'reject', { observation: 'Arc strike' });
  await job.record(5, 5, 'VT', 'accept');
  const { pdf, first } = await job.daily(5);
  expect(pdf.bookmarks.at(-1).children).toEqual(['W-002', 'W-003', 'W-004']);
  expect(first).toMatch(/W-005 VT Reject, superseded Accepted.*Arc strike/);
});

test('a range gives each day’s own record and results', async () => {
  const job = await openJob(4);
  await job.recordFirst(3, 4, 'VT', 'accept');
  await job.record(4, 6, 'VT', 'accept');
  const checks = [
    { id: 'a', question: 'Preheat checked?', answer: 'na', remark: '' },
    { id: 'b', question: 'Wind screens up?', answer: null, remark: '' },
  ];
  await job.write(3, { workObserved: 'Sunday' });
  await job.write(4, {
    arrival: '07:00',
    workObserved: 'Monday',
    statement: 'It conforms.',
    checks,
  });
  await job.write(6, { weather: 'Sleet', workObserved: 'Wednesday', distribution: 'Engineer' });
  const { first } = await job.daily(4, 7);
  expect(first).toMatch(
    /4 Jan 2027 to 7 Jan 2027.*Monday Statement It conforms\..*N\/A Wind screens up\? Not answered 6 Jan 2027 Weather Sleet.*Wednesday Welds inspected/,
  );
  expect(first).toMatch(
    /4 Jan 2027 W-001 to W-003 VT.*6 Jan 2027 W-004 VT.*Distribution: Engineer S/,
  );
  expect(first).not.toContain('Sunday');
});

test('an overfull day loses nothing, and its signature never stands alone', async () => {
  const job = await openJob(30);
  for (let n = 1; n <= 30; n++)
    await job.record(n, 5, 'UT', n % 3 ? 'accept' : 'reject', {
      reportNumber: `UT-${n}`,
      observation: `Indication at ${n} in`,
    });
  const photos = [];
  for (let n = 0; n < 7; n++) {
    const path = await stageFile(job.store, 'photos', 'jpg', jpeg(64, n % 2 ? 48 : 80));
    photos.push({ ...(await stagePhoto(job.store)), path, caption: `View ${n}.` });
  }
  for (const length of [10, 14, 18, 22]) {
    const checks = Array.from({ length }, (_, n) => {
      return { id: `${n}`, question: `Question ${n}?`, answer: 'yes', remark: '' };
    });
    await job.write(5, { workObserved: `${WORDS_150}\n`.repeat(8) + 'The end.', checks, photos });
    const { pdf } = await job.daily(5);
    for (const words of ['The end.', 'UT-30', `Question ${length - 1}?`, 'View 6.'])
      expect(pdf.text).toContain(words);
    expect(pdf.pages.find(({ text }) => text.includes('Signature')).text).toContain('Question');
  }
});

test('the sample project has a Daily for today and for yesterday', async () => {
  const store = await openTestStore(undefined, atNow);
  const projectId = await addSampleProject(store);
  for (const day of [7, 8]) {
    const report = await generateStored(store, projectId, dailyOf(date(day)));
    expect(readPdf(await report.read()).pages[0].text).toMatch(
      /Work observed.*Open items.*W-017.*Checklist.*Statement.*Signature/,
    );
  }
});

test('an open notice is on the first page, above the signature', async () => {
  const store = await openTestStore(undefined, atNow);
  const projectId = await addSampleProject(store);
  const recordId = store.sqlite.prepare('SELECT id FROM notices').pluck().get();
  await addIssuedReport(store, projectId, { preset: { kind: 'notice', recordId } });
  const report = await generateStored(store, projectId, dailyOf(date(8)));
  expect(readPdf(await report.read()).pages[0].text).toMatch(
    /Open items.*Nonconformance notices 1 open.*NCN-001.*Signature/,
  );
});
