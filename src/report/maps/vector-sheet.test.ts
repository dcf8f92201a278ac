import { readdirSync, readFileSync } from 'node:fs';

import { decodePDFRawStream, PDFDocument, PDFRawStream } from '@cantoo/pdf-lib';

import { pointOn } from '@/lib/plane';
import { hasSamples, samplePath } from '@tests/support/files/samples';
import { awkwardPdf, PLACES, SECRET, SHEET_COUNT } from '@tests/support/pdf/awkward-pdf';
import { checkWithQpdf, hasQpdf, readPdf } from '@tests/support/pdf/read-pdf';
import { storedPages } from '@tests/support/pdf/stored-page';
import { SAMPLE_WITH_A_NOTE, withoutNotes } from '@tests/support/pdf/without-notes';
import { compareMaps, drawnBy, otherReaders, sheetsIn } from '@tests/support/reports/map-pixels';
import { aSnapshot, aWeld, jpeg, reportOf } from '@tests/support/reports/report-job';

const choices = { hasEmptyMaps: true };

type Stored = Awaited<ReturnType<typeof storedPages>>;

const mapPagesOf = (report: Uint8Array) =>
  sheetsIn(report).flatMap((sheet, index) => (sheet ? { ...sheet, page: index + 1 } : []));

/** Returns the report, in which each map differs from its source in under 1 of 200 inked pixels. */
async function expectLikeSource(source: Uint8Array, { numbers, drawings, files }: Stored) {
  const report = await reportOf(aSnapshot({ drawings, choices }), files);
  const maps = mapPagesOf(report);
  expect(maps.map(({ isVector }) => isVector)).toEqual(numbers.map(() => true));
  const pairs = maps.map(({ page }, index): [number, number] => [numbers[index], page]);
  const results = compareMaps(source, report, pairs);
  expect(results.filter(({ inked, differing }) => differing >= inked / 200)).toEqual([]);
  if (hasQpdf) expect(checkWithQpdf(report)).toContain('No syntax or stream encoding errors');
  return report;
}

describe('a sheet with layers, transparency, a stamp and redlines', () => {
  let source: Uint8Array;
  let stored: Stored;
  beforeAll(async () => {
    source = await awkwardPdf();
    stored = await storedPages(source, (index) => index < SHEET_COUNT);
  });

  test('prints as its source does, however it is turned, cropped or scaled', async () => {
    await expectLikeSource(source, stored);
  });

  (otherReaders.length > 0 ? test : test.skip)('does so in Poppler and MuPDF too', async () => {
    const report = await reportOf(aSnapshot({ drawings: stored.drawings, choices }), stored.files);
    const [sheet] = mapPagesOf(report);
    for (const reader of otherReaders) {
      const { colorAt, complaints } = drawnBy(reader, report, sheet.page);
      expect(complaints).toEqual([]);
      expect(Object.values(PLACES).map((place) => colorAt(pointOn(sheet, place)))).toEqual([
        [0, 0, 255],
        [255, 255, 255],
        [255, 0, 255],
      ]);
    }
  });

  test('is stored once for its map, details and close-ups, with nothing else of its file', async () => {
    const welds = [...'ABCDE'].map((code) => aWeld(code, { drawingId: '0' }));
    const report = await reportOf(
      aSnapshot({ drawings: [stored.drawings[0]], welds }),
      stored.files,
    );
    expect(readPdf(report).text).toContain('Detail A, page');
    const objects = (await PDFDocument.load(report)).context.enumerateIndirectObjects();
    const everything = objects
      .map(([, object]) =>
        object instanceof PDFRawStream
          ? `${object.dict} ${Buffer.from(decodePDFRawStream(object).decode()).toString('latin1')}`
          : `${object}`,
      )
      .join('\n');
    expect(everything.match(/\(FRAME\)Tj/g)).toHaveLength(1);
    expect(everything).not.toMatch(new RegExp(`${SECRET}|/JavaScript|/EmbeddedFile|/AA\\b`));
  });

  test('gives way to its picture when its file is lost, damaged or another’s', async () => {
    const whole = stored.files['0.pdf'];
    const content = Buffer.from(whole).lastIndexOf('endstream');
    const damaged = {
      whole,
      cut: whole.slice(0, -40),
      zeroed: whole.slice().fill(0, content - 30, content - 10),
      empty: new Uint8Array(),
      junk: new TextEncoder().encode('%PDF-1.7 nothing %%EOF'),
      turned: stored.files['1.pdf'],
    };
    const drawings = [...Object.keys(damaged), 'lost'].map((id) => {
      return { ...stored.drawings[0], id, pdfPath: id, imagePath: 'picture' };
    });
    const report = await reportOf(aSnapshot({ drawings, choices }), {
      ...damaged,
      picture: jpeg(80, 60),
    });
    expect(mapPagesOf(report).map(({ isVector }) => isVector)).toEqual(
      drawings.map(({ id }) => id === 'whole'),
    );
  });
});

test('the sample project’s drawing prints as its source does', async () => {
  const source = new Uint8Array(readFileSync('assets/sample/drawing-vector.pdf'));
  await expectLikeSource(source, { ...(await storedPages(source)), files: { '0.pdf': source } });
});

const samples = ['drawings', 'pdf-forms']
  .flatMap((folder) =>
    (hasSamples ? readdirSync(samplePath(folder)) : []).map((n) => `${folder}/${n}`),
  )
  .filter((name) => name.endsWith('.pdf') && !name.includes('user-password'));

/** A few pages of a long file; `ALL_PAGES=1` takes them all. */
const isTried = (index: number) => !!process.env.ALL_PAGES || index < 4 || index === 8;

for (const name of samples) {
  test(`${name} prints as its source does`, async () => {
    const file = new Uint8Array(readFileSync(samplePath(name)));
    const source = name === SAMPLE_WITH_A_NOTE ? await withoutNotes(file) : file;
    const report = await expectLikeSource(source, await storedPages(source, isTried));
    for (const reader of otherReaders) {
      const inSource = drawnBy(reader, source, 1).complaints;
      expect(inSource).toEqual(expect.arrayContaining(drawnBy(reader, report, 2).complaints));
    }
  });
}
