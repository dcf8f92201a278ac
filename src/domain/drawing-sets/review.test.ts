import fc from 'fast-check';

import type { IncomingSheet, SheetDetails } from './incoming-sheet';
import type { KnownDrawing } from './register-match';
import { planOf, reviewSet } from './review';

type Given = Partial<SheetDetails> & { file?: Partial<IncomingSheet> };

const incoming = ({ file, ...printed }: Given, at: number): IncomingSheet => ({
  id: `sheet ${at}`,
  projectId: 'job',
  sortOrder: at,
  fileName: `scan ${at}.pdf`,
  sourcePath: `imports/${at}.pdf`,
  fingerprint: `${at}`,
  pageNumber: 1,
  pageCount: 1,
  state: 'read',
  printed: { number: 'S-1', title: 'Plan', ...printed },
  typed: null,
  turns: 0,
  isTicked: null,
  plan: null,
  failure: null,
  ...file,
});

const known = (values: Partial<KnownDrawing>, sortOrder: number): KnownDrawing => ({
  id: `drawing ${sortOrder}`,
  number: 'S-1',
  title: 'Plan',
  revision: null,
  sortOrder,
  supersededRevisions: [],
  hasPins: false,
  ...values,
});

const review = (sheets: Given[], register: Partial<KnownDrawing>[] = []) =>
  reviewSet(sheets.map(incoming), register.map(known));

/** `+` is ticked, and `?` unsure. */
const marks = (...given: Parameters<typeof review>) =>
  review(...given).map(
    (row) => `${row.isTicked ? '+' : ''}${row.mark ?? 'new'}${row.doubt ? '?' : ''}`,
  );

test.each([
  ['B', 'B', 'same'],
  ['01', '1', 'same'],
  ['C', 'B', '+newer'],
  ['AA', 'Z', '+newer'],
  ['10', '9', '+newer'],
  ['A', 'B', 'older'],
  ['0', 'B', '+newer?'],
  ['B', '0', 'older?'],
  ['C1', 'P3', '+newer?'],
  [undefined, 'B', 'same?'],
  ['A', null, '+newer?'],
])('Rev %s against Rev %s in the register is %s', (revision, present, mark) => {
  expect(marks([revision ? { revision } : {}], [{ revision: present }])).toEqual([mark]);
});

test('a revision that the drawing has left behind is older, whatever its label', () => {
  const register = [{ revision: 'A', supersededRevisions: ['0'] }];
  expect(marks([{ revision: '0' }], register)).toEqual(['older']);
});

test('of two revisions in a set the later comes in, unless the user clears it', () => {
  const register = [{ revision: 'A' }];
  expect(marks([{ revision: 'C' }, { revision: 'B' }])).toEqual(['+new', 'older']);
  expect(marks([{ revision: 'B' }, { revision: 'C' }], register)).toEqual(['older', '+newer']);
  const cleared = [{ revision: 'B' }, { revision: 'C', file: { isTicked: false } }];
  expect(marks(cleared, register)).toEqual(['+newer', 'newer']);
  expect(marks([{ revision: 'B' }, { revision: '0' }])).toEqual(['older?', '+new?']);
});

test('a second copy of a file stays out, but another file with its number is only doubted', () => {
  expect(marks([{}, { file: { fingerprint: '0' } }])).toEqual(['+new', 'copy']);
  expect(marks([{}, {}])).toEqual(['+new?', '+new?']);
});

test('sheets of one number are separate drawings, and each revises its own', () => {
  const register = ['S-1 / 1', 'S-1 / 2'].map((number) => ({ number, revision: 'A' }));
  const sheets = ['2', '3'].map((sheet) => ({ sheet, revision: 'B' }));
  expect(review(sheets, register).map(planOf)).toMatchObject([
    { number: 'S-1 / 2', revisesId: 'drawing 1', isUnsure: false },
    { number: 'S-1 / 3', revisesId: null, isUnsure: false },
  ]);
  expect(marks([{ sheet: '2' }], [{}])).toEqual(['same?']);
});

test('pages of one file with one number count as its sheets', () => {
  const file = { sourcePath: 'imports/set.pdf', fingerprint: 'set', pageCount: 2 };
  const pages = review([1, 2].map((pageNumber) => ({ file: { ...file, pageNumber } })));
  expect(pages.map((page) => planOf(page).number)).toEqual(['S-1 / 1', 'S-1 / 2']);
});

test('the file name fills in for the title block, and is doubted where it is all or disagrees', () => {
  const rows = review([
    { file: { fileName: 'S-1_RevC.pdf' } },
    { number: 'S-2', revision: 'A', file: { fileName: 'S-2_RevB.pdf' } },
    { number: 'S-3', file: { fileName: 'S-4.pdf' } },
    { file: { fileName: 'S-5 Roof.png', printed: {} } },
    { file: { fileName: 'IMG_1.jpg', printed: {} } },
  ]);
  expect(rows).toMatchObject([
    { details: { revision: 'C' }, doubt: null },
    { details: { revision: 'A' }, doubt: 'The file name says Rev B.' },
    { details: { number: 'S-3' }, doubt: 'The file name says S-4.' },
    { details: { number: 'S-5', title: 'Roof' }, doubt: 'The number is from the file name.' },
    { details: { title: 'Drawing 5' }, doubt: 'No number was found.' },
  ]);
});

test('whatever is ticked, every sheet is listed once and no drawing is revised twice', () => {
  const sheet = fc.record({
    number: fc.constantFrom('S-1', 's–1', 'S-2', ''),
    sheet: fc.constantFrom('', '1', '2'),
    revision: fc.constantFrom('', 'A', 'B', 'C', '0'),
    file: fc.record({ isTicked: fc.constantFrom(null, true, false) }),
  });
  const property = fc.property(fc.array(sheet), (sheets) => {
    const rows = review(sheets, [{ revision: 'A' }, { number: 'S-2 / 2' }]);
    const revised = rows.flatMap(({ isTicked, revises }) => (isTicked && revises?.id) || []);
    expect(rows.map((row) => row.sheet.sortOrder)).toEqual(sheets.map((_, at) => at));
    expect(new Set(revised).size).toBe(revised.length);
  });
  fc.assert(property, { seed: 18, numRuns: 300 });
});
