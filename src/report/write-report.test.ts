import { DISCLAIMER } from '@/domain/statuses/fixed-statuses';
import { checkWithQpdf, hasQpdf, layoutFaults, readPdf } from '@tests/support/pdf/read-pdf';
import {
  aDrawing,
  anEntry,
  aPhoto,
  aSnapshot,
  aWeld,
  jpeg,
  reportOf,
} from '@tests/support/reports/report-job';

import { CREDIT, SAMPLE_MARK } from './parts/page-frame';

const REJECT = { dispositionName: 'Reject', statusId: 'rejected', statusName: 'Rejected' };
const SIGNED = { signature: { path: 'signature.svg', inspectorId: 'dana' } };

const repaired = () =>
  aWeld('W-001', {
    specRef: 'AWS D1.1',
    welders: [{ id: 'W07', pass: '' }],
    entries: [
      anEntry({ ...REJECT, observation: 'Undersize', photos: [aPhoto({ caption: 'East end' })] }),
      anEntry({
        kind: 'reinspection',
        performedAt: '2027-01-05T23:30:00+13:00',
        observation: 'Built up',
      }),
    ].map((entry, at) => (at ? entry : { ...entry, performedAt: '2027-01-04T09:15:00-08:00' })),
  });

const read = async (...args: Parameters<typeof reportOf>) => readPdf(await reportOf(...args));
const timesIn = (text: string, part: string) => text.split(part).length - 1;

describe('a signed report of a repaired weld', () => {
  let bytes: Buffer;
  let pdf: ReturnType<typeof readPdf>;
  beforeAll(async () => {
    bytes = await reportOf(aSnapshot({ welds: [repaired()], choices: SIGNED }));
    pdf = readPdf(bytes);
  });

  test('has every section in order, and each bookmark leads to its heading', () => {
    expect(pdf.bookmarks.map(({ title }) => title)).toEqual([
      ...['Cover', 'Drawing register', 'Weld maps', 'Weld index', 'Weld records'],
      ...['Inspection history', 'References', 'Signatures'],
    ]);
    const places = pdf.bookmarks.map(({ page, y }) => page * 1000 + y);
    expect(places).toEqual([...places].sort((a, b) => a - b));
    for (const { title, page, y } of pdf.bookmarks.slice(3)) {
      expect(pdf.pages[page - 1].texts.find((item) => item.y > y)?.text).toBe(title);
      expect(pdf.pages[0].text).toContain(`${title} ${page}`);
    }
  });

  test('is US Letter, turned for the wide sheet', () => {
    const sizes = pdf.pages.map(({ width, height }) => `${width}×${height}`);
    expect(sizes.slice(0, 3)).toEqual(['612×792', '792×612', '612×792']);
  });

  test('numbers every page, under the disclaimer and the credit', () => {
    for (const { text, number } of pdf.pages) {
      expect(text).toContain(`Page ${number} of ${pdf.pages.length}`);
      expect(text).toContain(DISCLAIMER);
      expect(text).toContain(CREDIT);
      expect(text).not.toContain(SAMPLE_MARK);
    }
  });

  test('prints each time in the offset where it was recorded', () => {
    expect(pdf.text).toContain('4 Jan 2027, 09:15 UTC−08:00');
    expect(pdf.text).toContain('5 Jan 2027, 23:30 UTC+13:00');
  });

  test('names its title and author, and is small', () => {
    expect(pdf.info).toMatchObject({
      Title: 'Weld inspection report 001 · Bay 3 Columns',
      Author: 'Dana Ortiz',
    });
    expect(bytes.length).toBeLessThan(60_000);
  });

  test('has ink on the inspector’s line and none on the client’s', () => {
    const page = pdf.pages.at(-1)!;
    const above = page.texts
      .filter(({ text }) => text === 'Signature')
      .map(({ x, y }) => ({ page: page.number, x, y: y - 45, width: 150, height: 35 }));
    const { colors } = readPdf(bytes, above);
    expect(colors.map(([red]) => red < 60)).toEqual([true, false]);
  });

  (hasQpdf ? test : test.skip)('passes qpdf --check', () => {
    expect(checkWithQpdf(bytes)).toContain('No syntax or stream encoding errors');
  });
});

test('a pin’s dot is at its fraction of the sheet, in its status’s colour', async () => {
  const weld = aWeld('W-7', { pinX: 0.2, pinY: 0.9, statusId: 'rejected' });
  const bytes = await reportOf(aSnapshot({ welds: [weld] }));
  const [sheet] = readPdf(bytes).pages[1].pictures;
  const [x, y] = [sheet.x + 0.2 * sheet.width - 0.5, sheet.y + 0.9 * sheet.height - 0.5];
  expect(readPdf(bytes, [{ page: 2, x, y, width: 1, height: 1 }]).colors).toEqual([[139, 0, 0]]);
});

test('a subscriber’s report has the logo, the company and the footer text, and no credit', async () => {
  const branding = {
    logoPath: 'logo.jpg',
    companyName: 'Ortiz Testing',
    footerText: '14 Dock Road',
  };
  const pdf = await read(aSnapshot({ branding }), { 'logo.jpg': jpeg(301, 100) });
  expect(pdf.pages[0].pictures).toMatchObject([{ widthPx: 301 }]);
  for (const { text } of pdf.pages) expect(text).toMatch(/Ortiz Testing.*14 Dock Road/);
  expect(pdf.text).not.toContain(CREDIT);
});

test.each([
  ['2027-01-06', 'Valid through 6 Jan 2027'],
  ['2027-01-05', 'Expired 5 Jan 2027'],
])('a certificate that ends on %s reads “%s”', async (certExpiry, words) => {
  expect((await read(aSnapshot({ inspector: { certExpiry } }))).pages[0].text).toContain(words);
});

test('a sample is marked on every page', async () => {
  const { pages } = await read(aSnapshot({ project: { isSample: true }, welds: [repaired()] }));
  expect(pages.filter(({ text }) => !text.includes(SAMPLE_MARK))).toEqual([]);
});

test('what is left out is absent, and the cover says so', async () => {
  const weld = repaired();
  weld.entries.push(
    anEntry({
      ...REJECT,
      method: 'RT',
      performedAt: '2027-01-01T08:00:00+00:00',
      observation: 'Slag line',
    }),
  );
  const pdf = await read(
    aSnapshot({
      welds: [weld],
      choices: { hasPhotos: false, hasHistory: false },
      omitted: { drawings: [aDrawing({ number: 'S-900' })], weldCount: 4 },
    }),
  );
  expect(pdf.pages[0].text).toMatch(
    /leaves out photos, the history .* and 1 drawing \(S-900\) with 4 welds\./,
  );
  expect(pdf.text).toMatch(/Slag line.*Built up/);
  expect(pdf.text).not.toMatch(/Undersize|East end/);
  expect(pdf.pages.flatMap((page) => page.pictures)).toHaveLength(1);
});

test('history keeps its own words, and has the statuses set by hand', async () => {
  const entry = anEntry({
    dispositionName: 'Pass',
    inspectorId: 'lee',
    inspectorName: 'Lee Park',
    welders: [{ id: 'W11', pass: '' }],
    drawingRevision: 'A',
  });
  const handStatus = {
    statusId: 'hold',
    statusName: 'Waiting',
    setAt: '2027-01-02T10:00:00+00:00',
  };
  const weld = aWeld('W-1', {
    welders: [{ id: 'W07', pass: '' }],
    entries: [entry],
    byHand: [{ ...handStatus, id: 'h', weldId: '', sequence: 0, hasEnded: true }],
  });
  const { text } = await read(aSnapshot({ welds: [weld] }));
  expect(text).toContain('Welder at the time W11 Drawing revision A');
  expect(text).toContain('2 Jan 2027, 10:00 UTC W-1 Status set by hand Waiting');
  expect(text).toContain('W-1 Initial inspection · VT Lee Park Pass');
  expect(text).toMatch(/Signatures .*Dana Ortiz.*Lee Park/s);
});

test('a lost, cut or foreign picture prints as such and stops nothing', async () => {
  const photos = ['gone.jpg', 'cut.jpg', 'junk.jpg', 'empty.jpg', 'photo.jpg'].map((path) =>
    aPhoto({ path }),
  );
  const files = {
    'cut.jpg': jpeg(400, 300).slice(0, -100),
    'junk.jpg': Uint8Array.of(0xff, 0xd8, 0xff, 0xd9),
    'empty.jpg': new Uint8Array(),
  };
  const welds = [aWeld('W-1', { entries: [anEntry({ photos })] })];
  const pdf = await read(
    aSnapshot({ welds, drawings: [aDrawing({ imagePath: 'gone.png' })] }),
    files,
  );
  expect(timesIn(pdf.text, 'Photo missing or damaged')).toBe(4);
  expect(pdf.pages[1].text).toContain('Drawing missing or damaged');
  expect(pdf.pages.flatMap((page) => page.pictures)).toHaveLength(1);
});

test('a signature that cannot be read stops the report', async () => {
  const report = reportOf(aSnapshot({ choices: SIGNED }), { 'signature.svg': Uint8Array.of(1) });
  await expect(report).rejects.toThrow('The signature could not be read.');
});

test('a photo shared by entries is shown for each and stored once', async () => {
  const welds = ['A', 'B', 'C'].map((code) =>
    aWeld(code, { drawingId: null, entries: [anEntry({ photos: [aPhoto()] })] }),
  );
  const bytes = await reportOf(aSnapshot({ welds, drawings: [] }));
  expect(readPdf(bytes).pages.flatMap((page) => page.pictures)).toHaveLength(3);
  expect(timesIn(bytes.toString('latin1'), '/DCTDecode')).toBe(1);
});

test('the longest text in every field at once is printed whole', async () => {
  // Characters that the report's own words lack, so that each field's can be counted.
  const long = (mark: string) => mark.repeat(9000) + ` ${mark.repeat(10)}`.repeat(1000);
  const entry = anEntry({
    notes: long('ä'),
    observation: long('ë'),
    dimensions: [{ label: long('ï'), value: long('ö'), unit: '' }],
    photos: [aPhoto({ caption: long('ü') })],
  });
  const weld = aWeld('W'.repeat(60), { size: long('â'), jointType: long('ê'), entries: [entry] });
  const project = { name: 'M'.repeat(120), scopeNotes: long('î'), site: long('ô') };
  const pdf = await read(aSnapshot({ project, welds: [weld] }));
  for (const mark of 'äëïöüâîô') expect(timesIn(pdf.text, mark)).toBe(19_000);
  expect(timesIn(pdf.text, 'ê')).toBe(2 * 19_000);
  expect(layoutFaults(pdf)).toEqual([]);
});
