import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  attach,
  deleteAttachment,
  detach,
  replaceAttachmentFile,
} from '@/data/commands/attachments';
import { addEntry, addEntryToEach } from '@/data/commands/entries/entries';
import { createNotice } from '@/data/commands/notices/notices';
import { issueReport } from '@/data/commands/reports/issue-report';
import { saveSamplingPlan } from '@/data/commands/sampling/sampling-plan';
import { cutOutWeld } from '@/data/commands/welds/cut-out';
import { saveOwnField } from '@/data/commands/welds/own-fields';
import { updateWelds } from '@/data/commands/welds/welds';
import { listCitedAttachments } from '@/data/queries/attachments/citations';
import { listAmendments } from '@/data/queries/reports/amendments';
import { getPackageExtent, isPackageLikely } from '@/data/queries/reports/package-extent';
import { getLastPaper } from '@/data/queries/reports/reports';
import { THE_PROJECT } from '@/domain/attachments/attachment';
import { WHOLE_PACKAGE } from '@/domain/package/package';
import { packageWarnings } from '@/domain/package/package-extent';
import { amendmentTitle } from '@/domain/reports/amendment';
import { FULL_REPORT, type ReportChoices } from '@/domain/reports/report';
import { BLANK_RULE } from '@/domain/sampling/sampling-input';
import { makeReport } from '@/jobs/reports/make-report';
import { labReport } from '@tests/support/pdf/lab-report';
import {
  checkWithQpdf,
  hasQpdf,
  layoutFaults,
  readPdf,
  type PdfContents,
} from '@tests/support/pdf/read-pdf';
import { stagePdfAttachment } from '@tests/support/records/attachments';
import { noticeValues, paperOf } from '@tests/support/records/notices';
import { addPipingJob, resultOn } from '@tests/support/records/piping-job';
import { readSampleFile } from '@tests/support/records/sample-project';
import { openSmallJob, openTestStore } from '@tests/support/records/small-job';
import { addIssuedReport } from '@tests/support/reports/issued-report';
import { loadFont } from '@tests/support/reports/report-fonts';
import { backUp, restore } from '@tests/support/store/backups';
import { importFile } from '@tests/support/weld-log/weld-logs';

const OF_LINE: ReportChoices = {
  ...FULL_REPORT,
  preset: WHOLE_PACKAGE,
  hasPhotos: false,
  values: { line: 'P-1201' },
};

async function openJob() {
  const store = await openTestStore();
  const { projectId, weldIds } = await addPipingJob(store);
  const confirmUnreadable = jest.fn(async (_: string[]) => true);
  const make = (choices: Partial<ReportChoices> = {}) =>
    makeReport(
      store,
      projectId,
      { ...OF_LINE, ...choices },
      { loadFont, confirmUnprintable: async (found) => found.length === 0, confirmUnreadable },
    );
  async function generate(choices?: Partial<ReportChoices>) {
    await make(choices);
    const draft = (await store.read((db) => getLastPaper(db, projectId)))!;
    const bytes = await store.files.read(draft.pdfPath!);
    return { draft, bytes, pdf: readPdf(bytes) };
  }
  const named = async (name: string) =>
    (await store.read((db) => listCitedAttachments(db, projectId))).find(
      (each) => each.name === name,
    )!;
  return { store, projectId, weldIds, confirmUnreadable, make, generate, named };
}

const logPages = ({ pages }: PdfContents) =>
  pages.filter(({ text }) => text.startsWith('Weld log'));

/** The words in a weld's row of the log. */
function rowOf(pdf: PdfContents, code: string) {
  const isFirstCell = ({ x, text }: { x: number; text: string }) => x < 60 && /^W-\d/.test(text);
  const texts = logPages(pdf).flatMap((page) => page.texts);
  const rest = texts.slice(texts.findIndex((each) => isFirstCell(each) && each.text === code) + 1);
  return rest
    .slice(0, rest.findIndex(isFirstCell))
    .map(({ text }) => text)
    .join(' ')
    .replace(/\s+/g, ' ');
}

test('a line’s package has its log, its map and only its own papers, each once and linked', async () => {
  const { draft, bytes, pdf } = await (await openJob()).generate();
  expect(draft.pdfPath).toMatch(/_Turnover-package-TP-001_P-1201_/);
  if (hasQpdf) checkWithQpdf(bytes);
  expect(
    layoutFaults({ ...pdf, pages: pdf.pages.filter(({ text }) => !text.startsWith('Weld map')) }),
  ).toEqual([]);
  expect(pdf.bookmarks.slice(0, 3).map(({ title }) => title)).toEqual([
    'Cover',
    'Weld log',
    'Weld maps',
  ]);
  expect(pdf.bookmarks.at(-1)).toMatchObject({
    title: 'Attachments',
    page: pdf.pages.length - 4,
    children: ['A1 · RT-9', 'A2 · RT-10', 'A3 · Card of 07', 'A4 · Technique'],
  });
  expect(pdf.text.match(/Radiographic report [\w-]+, sheet \d|REVIEWED/g)).toHaveLength(4 + 3);
  expect(pdf.text).not.toMatch(/W-13|RT-11|Card of 23/);

  const [log] = logPages(pdf);
  expect([log.width, log.height]).toEqual([792, 612]);
  expect(log.text).toMatch(/On every weld:.*Line\s+P-1201.*Material\s+A106 Gr B/s);
  const linked = log.links.map(
    ({ to }) => /report [\w-]+, sheet \d/.exec(pdf.pages[to.page - 1].text)?.[0],
  );
  expect([...new Set(linked.filter(Boolean))]).toEqual([
    'report RT-9, sheet 1',
    'report RT-10, sheet 1',
  ]);

  expect(rowOf(pdf, 'W-2')).toMatch(
    /Accept RT-10 ?\[A2\] 21 Dec 2026 After repair 1 by 07 Earlier: Reject RT-9 ?\[A1\] 18 Dec 2026 Accepted/,
  );
  expect(rowOf(pdf, 'W-3')).toMatch(/Reject RT-9.*Cut out.*Replaced by W-15/);
});

test('a log’s Accept that does not overrule the inspector is not shown as the result', async () => {
  const { store, projectId, weldIds, generate } = await openJob();
  await addEntry(store, weldIds[4], resultOn(18, 'RT', { dispositionId: 'reject' }));
  await importFile(store, projectId, 'Weld No,RT Result,RT Date\nW-5,ACC,2026-12-23');
  expect(rowOf((await generate()).pdf, 'W-5')).toMatch(
    /Reject 18 Dec 2026 Not counted: Accept 23 Dec 2026† Rejected/,
  );
});

test('twelve stages and many fields all print, with none over another', async () => {
  const { store, projectId, weldIds, generate } = await openJob();
  const stages = [
    'Root',
    'MT',
    'PT',
    'UT',
    'PMI',
    'Hardness',
    'PWHT',
    'Ferrite',
    'Hydrostatic test',
  ];
  for (const stage of stages)
    await addEntryToEach(
      store,
      weldIds.slice(3, 6),
      resultOn(23, stage, { reportNumber: `${stage.slice(0, 4)}-2026-0412` }),
    );
  const labels = ['X-ray %', 'Filler lot', 'Preheat temperature', 'Purge gas', 'Pipe class'];
  for (const label of labels) {
    const key = await saveOwnField(store, projectId, { label, carriesOver: false });
    await updateWelds(store, [weldIds[3]], { ownValues: { [key]: `of ${label.toLowerCase()}` } });
  }
  await updateWelds(store, [weldIds[3]], {
    remarks: 'Tie-in, witnessed by the client. '.repeat(8),
  });
  const { pdf } = await generate({ preset: { ...WHOLE_PACKAGE, omittedFields: ['spool'] } });
  const pages = logPages(pdf);
  const text = pages
    .map((page) => page.text)
    .join(' ')
    .replace(/\s+/g, ' ');
  expect(layoutFaults({ ...pdf, pages })).toEqual([]);
  for (const stage of stages)
    expect(text.split(`${stage.slice(0, 4)}-2026-0412`)).toHaveLength(3 + 1);
  for (const label of labels) expect(text).toContain(`of ${label.toLowerCase()}`);
  expect(text).toContain('Weld log, further stages');
  expect(text).not.toContain('SP-01');
});

test('attachments that cannot be copied are named before anything is written, and then listed', async () => {
  const { store, confirmUnreadable, make, generate, named } = await openJob();
  const { path } = (await named('RT-9')).pages[1];
  const damaged = await store.files.read(path);
  damaged[200] ^= 1;
  writeFileSync(join(store.folder, 'files', path), damaged);
  await store.files.remove((await named('Card of 07')).path);

  confirmUnreadable.mockResolvedValueOnce(false);
  expect(await make()).toBeNull();
  expect(confirmUnreadable.mock.calls).toEqual([[['RT-9', 'Card of 07']]]);
  expect(store.storedPaths().filter((each) => each.startsWith('reports/'))).toEqual([]);

  const { pdf } = await generate({
    preset: { ...WHOLE_PACKAGE, omittedAttachmentIds: [(await named('Technique')).id] },
  });
  expect(pdf.bookmarks.at(-1)!.children).toEqual(['A2 · RT-10']);
  expect(pdf.pages[0].text).toContain('Not included: RT-9, Card of 07, Technique.');
  expect(pdf.text).toMatch(
    /A1\s+RT-9.*missing or damaged.*Card of 07.*missing or damaged.*Left out by choice/s,
  );
});

test('a picture on every page of an attachment is in the package once', async () => {
  const { store, projectId, generate } = await openJob();
  const before = (await generate()).bytes.length;
  const picture = await readSampleFile('bead.jpg');
  await attach(
    store,
    projectId,
    await stagePdfAttachment(store, 'Films', await labReport('F-1', { pages: 6, picture })),
    [THE_PROJECT],
  );
  const { bytes, pdf } = await generate();
  expect(bytes.length - before).toBeLessThan(1.2 * picture.length);
  expect(
    pdf.pages
      .filter(({ text }) => text.includes('report F-1'))
      .map(({ pictures }) => pictures.length),
  ).toEqual(Array(6).fill(1));
});

test('taking away what an issued package held is an amendment in the line’s next one', async () => {
  const { store, projectId, generate, named } = await openJob();
  await issueReport(store, (await generate()).draft.id);
  const titles = async () =>
    (await store.read((db) => listAmendments(db, projectId))).map(amendmentTitle);
  await attach(store, projectId, await named('RT-9'), [THE_PROJECT]);
  await deleteAttachment(store, (await named('RT-11')).id);
  const backup = await backUp(store, projectId);
  await restore(store, backup, 'replace');
  await restore(store, backup, 'keep both');
  expect(store.sqlite.prepare('SELECT * FROM amendments').all()).toEqual([]);

  const { id, citations } = await named('RT-10');
  await detach(store, id, citations[0]);
  expect((await titles()).sort()).toEqual(['Attachment RT-10 deleted', 'Link to RT-10 deleted']);
  const { draft, pdf } = await generate();
  expect(draft.number).toBe('TP-002');
  expect(pdf.text).toMatch(/Link to RT-10 deleted.*TP-001.*Weld W-2/s);
});

test('a lab’s reissue of the very same size is an amendment too', async () => {
  const { store, projectId, named } = await openJob();
  await addIssuedReport(store, projectId, OF_LINE);
  const { id, byteCount } = await named('RT-10');
  const reissue = await stagePdfAttachment(store, 'RT-10', await labReport('RT-19'));
  await replaceAttachmentFile(store, id, { ...reissue, byteCount });
  expect((await store.read((db) => listAmendments(db, projectId))).map(amendmentTitle)).toEqual([
    'Attachment RT-10 edited',
  ]);
});

test('where every weld is accepted or cut out, the builder and the cover say what is not done', async () => {
  const { store, projectId, weldIds, generate } = await openJob();
  const rules = [{ ...BLANK_RULE, method: 'RT', percent: '50', lotBy: 'line' as const }];
  await saveSamplingPlan(store, projectId, { rules, notRejectIds: ['hold'] });
  for (const id of [weldIds[1], weldIds[12]]) {
    const noticeId = await createNotice(store, projectId, noticeValues([id]));
    await addIssuedReport(store, projectId, paperOf(noticeId));
  }
  await cutOutWeld(store, weldIds[4], { cutOutOn: '2026-12-20', replacements: [] });
  const { id } = store.sqlite.prepare("SELECT id FROM welds WHERE code = 'W-15'").get()!;
  await updateWelds(store, [id], { line: 'P-1202' });

  const left =
    'Notice NCN-001 is open · RT still to pick in 1 lot · 2 RT rejects with no tracers · ' +
    '1 cut-out with no replacement · 1 replacement outside this package';
  const [cover] = (await generate()).pdf.pages;
  expect(cover.text.replace(/\s+/g, ' ')).toContain(`Outstanding ${left}`);
  const extent = await store.read((db) => getPackageExtent(db, projectId, OF_LINE, '2027-01-06'));
  expect(packageWarnings(extent, [])).toEqual(left.split(' · ').map((each) => `${each}.`));
});

test('the registers fill the page on to which a long cover runs', async () => {
  const { store, generate } = await openJob();
  store.sqlite.prepare('UPDATE projects SET scopeNotes = ?').run('Unit 12.\n'.repeat(18));
  const { pdf } = await generate();
  expect(pdf.bookmarks.slice(0, 4).map(({ title, page }) => `${title} ${page}`)).toEqual([
    'Cover 1',
    'Drawing register 2',
    'List of attachments 2',
    'Weld log 3',
  ]);
  expect(pdf.pages[1].text).toMatch(/Contents\s+Drawing register/);
});

test('a package with no welds says so', async () => {
  const { pdf } = await (await openJob()).generate({ values: { line: 'None such' } });
  expect(pdf.text).toContain('This package has no welds.');
});

test('the builder counts a line’s welds and papers, and names reports with no file', async () => {
  const { store, projectId, weldIds } = await openJob();
  await addEntry(store, weldIds[4], resultOn(18, 'RT', { reportNumber: 'RT-12' }));
  await addEntry(store, weldIds[5], resultOn(18, 'RT', { reportNumber: 'RT-9' }));
  await addEntry(store, weldIds[13], resultOn(18, 'RT', { reportNumber: 'RT-13' }));
  expect(
    await store.read((db) => getPackageExtent(db, projectId, OF_LINE, '2027-01-06')),
  ).toMatchObject({
    tally: { accepted: 11, 'cut-out': 1, pending: 1 },
    attachments: { length: 4 },
    unattachedReports: ['RT-12'],
  });
});

test('a project is offered a package only once it has a line or an attachment', async () => {
  const { store, projectId, weldId } = await openSmallJob();
  const isOffered = () => store.read((db) => isPackageLikely(db, projectId));
  expect(await isOffered()).toBe(false);
  await updateWelds(store, [weldId], { line: 'P-1' });
  expect(await isOffered()).toBe(true);
});
