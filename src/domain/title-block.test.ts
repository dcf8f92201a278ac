import { readTitleBlock } from './title-block';

/** Each is its text, left edge, baseline and size. */
const read = (...runs: [string, number, number, number][]) =>
  readTitleBlock(
    runs.map(([text, x, baseline, height]) => {
      return { text, x, y: baseline - height, width: text.length * height * 0.5, height };
    }),
  );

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
