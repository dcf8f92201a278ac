import { contains, pointOn, type Box } from '@/lib/plane';
import { layoutFaults, readPdf, type PdfContents } from '@tests/support/pdf/read-pdf';
import {
  aDrawing,
  anEntry,
  aSnapshot,
  aWeld,
  reportOf,
  weldWithStatus,
} from '@tests/support/reports/report-job';

const KNOT = ['W-1', 'W-2', 'W-3', 'W-4'];

const welds = () => [
  ...KNOT.map((code, at) => aWeld(code, { pinX: 0.3 + at / 500, pinY: 0.6, statusId: 'hold' })),
  weldWithStatus('W-5', {
    pinX: 0.8,
    pinY: 0.2,
    entries: [anEntry({ method: 'RT', statusId: 'rejected' }), anEntry()],
  }),
  aWeld('W-6', { pinX: 0.6, pinY: 0.8, statusId: 'cut-out' }),
  aWeld('W-7😀😀', { pinX: 0.1, pinY: 0.1, entries: [anEntry({ notes: 'Spatter' })] }),
  aWeld('W-8', { pinX: null, pinY: null }),
];

const middleOf = (box: Box) => pointOn(box, { x: 0.5, y: 0.5 });

/** The page that a tap on those words leads to, and the first words there. */
function follow(pdf: PdfContents, page: number, words: RegExp) {
  const { texts, links } = pdf.pages[page - 1];
  const at = middleOf(texts.find(({ text }) => words.test(text))!);
  const { to } = links.findLast((link) => contains(link, at))!;
  const there = pdf.pages[to.page - 1].texts.find(({ y }) => y > to.y && y < to.y + 14);
  return { page: to.page, text: there?.text };
}

describe('a map with a cluster of welds', () => {
  let bytes: Buffer;
  let pdf: PdfContents;
  beforeAll(async () => {
    bytes = await reportOf(aSnapshot({ welds: welds() }));
    pdf = readPdf(bytes);
  });

  test('prints nothing under 7 pt, and nothing over anything else', () => {
    const heights = pdf.pages.slice(1, 3).flatMap(({ texts }) => texts.map(({ height }) => height));
    expect(Math.min(...heights) / 0.7).toBeGreaterThan(6.99);
    expect(layoutFaults(pdf)).toEqual([]);
  });

  test('leads from its key to the detail, on to the record, and back', () => {
    expect(follow(pdf, 2, /^A$/)).toEqual({ page: 3, text: 'A' });
    expect(follow(pdf, 3, /^Map, page 2$/).page).toBe(2);
    const record = follow(pdf, 3, /^1$/);
    expect(record.text).toBe('W-1');
    expect(follow(pdf, record.page, /^Detail A, page 3$/)).toEqual({ page: 3, text: 'A' });
  });

  test('gives each pinned weld’s record a close-up that names its view', () => {
    const records = pdf.pages
      .slice(3)
      .map(({ text }) => text)
      .join(' ');
    expect(records.match(/Detail A, page 3/g)).toHaveLength(KNOT.length);
    expect(records.match(/Map, page 2/g)).toHaveLength(3);
  });

  test('counts each weld once, with cut-outs on a line of their own', () => {
    expect(pdf.pages[1].text).toMatch(/Accepted 2 Rejected 1 .*Hold 4 Cut out 1/);
    expect(pdf.pages[1].text).toContain('8 welds · 1 with no pin');
  });

  test('colours a balloon by its RT Reject, though a VT Accept followed', () => {
    const { texts, links } = pdf.pages[1];
    const number = middleOf(texts.find(({ text }) => text === '5')!);
    const { x, y, height } = links.find((link) => contains(link, number))!;
    const fill = { page: 2, x: x + 1.5, y: y + height / 2 - 0.5 };
    expect(readPdf(bytes, [{ ...fill, width: 0.3, height: 0.3 }]).colors).toEqual([[139, 0, 0]]);
  });
});

test('where a weld has no record, its balloon leads to its row of the index', async () => {
  const pdf = readPdf(
    await reportOf(aSnapshot({ welds: welds(), choices: { layout: 'compact' } })),
  );
  const index = pdf.bookmarks.find(({ title }) => title === 'Weld index')!;
  expect(follow(pdf, 3, /^1$/)).toEqual({ page: index.page, text: 'W-1' });
  expect(pdf.text).not.toContain('Detail A, page');
});

test.each([
  [{ mapPaper: 'tabloid' }, ['612×792', '1224×792', '792×1224', '612×792']],
  [{ paper: 'a4', mapPaper: 'a3' }, ['595×842', '1191×842', '842×1191', '595×842']],
] as const)(
  'with %j, only the maps take the larger paper, turned as each sheet is',
  async (choices, sizes) => {
    const drawings = [aDrawing(), aDrawing({ id: 'tall', heightPx: 600 })];
    const { pages } = readPdf(
      await reportOf(aSnapshot({ drawings, choices: { ...choices, hasEmptyMaps: true } })),
    );
    const found = pages.map(({ width, height }) => `${Math.round(width)}×${Math.round(height)}`);
    expect(found.slice(0, 4)).toEqual(sizes);
  },
);
