import { readSheetOf, readTitleBlock } from './title-block';

/** A text, with its left edge, baseline and size. */
type Run = [string, number, number, number];

const printed = (runs: Run[]) =>
  runs.map(([text, x, baseline, height]) => {
    return { text, x, y: baseline - height, width: text.length * height * 0.5, height };
  });

const read = (...runs: Run[]) => readTitleBlock(printed(runs));

test('the sheet is read beside the number, unless it is the only one', () => {
  const sheetOf = (...runs: Run[]) =>
    readSheetOf(printed([['DWG NO: P-1201', 900, 760, 10], ...runs])).sheet;
  expect(sheetOf(['SHEET 03 OF 05', 1050, 760, 8])).toBe('3');
  expect(sheetOf(['SHT.', 1050, 745, 6], ['2/4', 1050, 760, 10])).toBe('2');
  expect(sheetOf(['SHEET', 1050, 745, 6], ['1 OF 1', 1050, 760, 10])).toBeUndefined();
  expect(sheetOf(['SHEET 4', 520, 420, 8])).toBeUndefined();
});

test('values under their labels are read, and not those of the cells around them', () => {
  expect(
    read(
      ['Description', 869, 697, 12],
      ['Main frame', 869, 721, 20],
      ['Release date', 870, 739, 12],
      ['07/11/20', 878, 758, 14],
      ['Drawing no.', 966, 739, 12],
      ['FR 3000.01', 968, 758, 14],
      ['Rev.', 1114, 739, 12],
      ['C', 1128, 758, 14],
      ['Sheet', 1125, 780, 8],
      ['2', 1116, 804, 20],
    ),
  ).toEqual({ number: 'FR 3000.01', title: 'Main frame', revision: 'C' });
});

test('a value may follow its label, in the same run or the next', () => {
  expect(
    read(['DWG NO: 6"-P-1201-01', 900, 760, 10], ['REV', 1080, 760, 8], ['0', 1100, 760, 10]),
  ).toEqual({ number: '6"-P-1201-01', revision: '0' });
});

test('a building drawing goes by its sheet number, but a count of sheets is no number', () => {
  expect(read(['SHEET NO.', 1100, 730, 6], ['S2.01', 1120, 765, 24]).number).toBe('S2.01');
  expect(read(['SHEET', 1100, 730, 6], ['1 OF 3', 1100, 745, 10])).toEqual({});
});

test('a list of reference drawings and a table of revisions are passed over', () => {
  expect(
    read(
      ['DWG NO.', 620, 600, 8],
      ['P-1100-07', 620, 614, 8],
      ['REV', 960, 640, 8],
      ['A', 960, 654, 8],
      ['B', 960, 668, 8],
      ['DWG NO.', 960, 750, 6],
      ['P-1201-01', 960, 768, 12],
    ),
  ).toEqual({ number: 'P-1201-01' });
});

test('an empty cell gives nothing, and nor does a sheet with no words', () => {
  expect(read(['DWG NO.', 960, 750, 6], ['SCALE 1:10', 960, 768, 6])).toEqual({});
  expect(read()).toEqual({});
});

test('the head of an empty table of revisions gives no revision', () => {
  expect(
    read(
      ['REV', 800, 760, 8],
      ['BY', 830, 760, 8],
      ['DWG NO.', 960, 750, 6],
      ['P-1201-01', 960, 768, 12],
    ),
  ).toEqual({ number: 'P-1201-01' });
});

const NUMBER_CELL: [string, number, number, number][] = [
  ['DWG NO.', 960, 750, 6],
  ['P-1201-01', 960, 768, 12],
];

test('a title of three lines is read whole, and a revision in large letters', () => {
  expect(
    read(
      ['Drawing Title', 900, 612, 8],
      ['Pipe rack', 900, 632, 14],
      ['Bents 4 to 9', 900, 650, 14],
      ['Base details', 900, 668, 14],
      ['Drawing Number', 900, 722, 8],
      ['ST-40020', 900, 739, 13],
      ['Revision', 1100, 722, 8],
      ['T0', 1099, 743, 23],
    ),
  ).toEqual({ number: 'ST-40020', title: 'Pipe rack Bents 4 to 9 Base details', revision: 'T0' });
});

test('an isometric goes by its line number, unless it has a drawing number', () => {
  const line: typeof NUMBER_CELL = [
    ['LINE NUMBER', 960, 672, 9],
    ['80 PW 2204 B2', 900, 692, 14],
    ['REV', 1160, 722, 7],
    ['1', 1163, 742, 12],
  ];
  expect(read(...line)).toEqual({ number: '80 PW 2204 B2', revision: '1' });
  expect(read(...line, ...NUMBER_CELL).number).toBe('P-1201-01');
});

test('a value may stand in the middle of a wide cell, and be printed in pieces', () => {
  expect(
    read(
      ['DRAWING NO.:', 797, 715, 7],
      ['FR', 894, 736, 10],
      ['-003', 904, 736, 10],
      ['rev.nr.:', 1042, 715, 7],
      ['A', 1104, 736, 10],
    ),
  ).toEqual({ number: 'FR-003', revision: 'A' });
});

test('a table of revisions gives its latest dated row, either way up, but not among mixed series', () => {
  const table = (step: number, ...rows: [label: string, date?: string][]) =>
    read(
      ...NUMBER_CELL,
      ['REV', 700, 700, 8],
      ['DESCRIPTION', 740, 700, 8],
      ['DATE', 860, 700, 8],
      ...rows.flatMap(([label, date], at): typeof NUMBER_CELL => {
        const y = 700 + step * (at + 1);
        return date
          ? [
              [label, 702, y, 8],
              [date, 860, y, 8],
            ]
          : [[label, 702, y, 8]];
      }),
    ).revision;
  expect(table(14, ['A', '03/02/26'], ['B', '11/05/26'])).toBe('B');
  expect(table(-14, ['0', '3 Feb 2026'], ['1', '2026-05-11'], ['2'])).toBe('1');
  expect(table(14, ['A', '03/02/26'], ['0', '11/05/26'])).toBeUndefined();
});

test.each<[string, typeof NUMBER_CELL]>([
  [
    'a letter of the border, by an empty cell',
    [
      ['Rev.', 1114, 739, 12],
      ['A', 1167, 780, 23],
      ['B', 1169, 639, 23],
    ],
  ],
  [
    'one letter printed over another',
    [
      ['REV', 1100, 750, 6],
      ['A', 1100, 768, 12],
      ['B', 1100, 768, 12],
    ],
  ],
  [
    'two cells that disagree',
    [
      ['REV: A', 1100, 768, 8],
      ['REV: C', 1000, 700, 8],
    ],
  ],
  [
    'the paper size in the next cell',
    [
      ['REV', 1100, 750, 6],
      ['SIZE', 1130, 750, 6],
      ['A3', 1130, 768, 12],
    ],
  ],
])('no revision is read from %s', (_, runs) => {
  expect(read(...NUMBER_CELL, ...runs)).toEqual({ number: 'P-1201-01' });
});

test.each<[string, typeof NUMBER_CELL]>([
  ['a reference drawing', [['REFERENCE DRAWINGS', 960, 740, 6], ...NUMBER_CELL]],
  ['the first of a list', [...NUMBER_CELL, ['P-1201-02', 960, 784, 12]]],
  [
    'a date',
    [
      ['DWG NO.', 960, 750, 6],
      ['07/11/20', 960, 768, 12],
    ],
  ],
  [
    'a count of sheets',
    [
      ['DWG NO.', 960, 750, 6],
      ['1 OF 3', 990, 768, 12],
    ],
  ],
])('%s is not taken for the number', (_, runs) => expect(read(...runs)).toEqual({}));
