import { readFileSync } from 'node:fs';

import { hasSamples, samplePath } from '@tests/support/files/samples';
import {
  openLog,
  proposalFor,
  worksheetOf,
  TODAY,
  workbookOf,
} from '@tests/support/weld-log/weld-logs';
import {
  corrected,
  worksheetXml,
  struck,
  textCell,
  xlsxOf,
} from '@tests/support/weld-log/xlsx-xml';

import { headingsKey, rankLayouts, withRole } from './find-layout';
import { readLog } from './read-log';

const HEADINGS = ['Weld No', 'Drawing', 'Welder', 'RT Result'];

const logOf = (rows: string[][], hidden = {}) => xlsxOf(worksheetXml([HEADINGS, ...rows], hidden));
const layoutOf = async (file: Uint8Array, saved = new Map()) =>
  (await rankLayouts(await openLog(file), saved))[0]!;

test('struck-out rows, cells and words are left out, and listed', async () => {
  const file = logOf([
    ['W1', 'ISO-1', 'K1', 'ACC'].map(struck),
    ['W2', corrected('ISO-1', 'ISO-2'), 'K1', corrected('ACC', 'REJ')],
    ['W3', 'ISO-1', '<c s="1"><v>7</v></c>', struck('ACC')],
  ]);
  expect(await proposalFor(file)).toMatchObject({
    welds: [
      { weldId: 'W2', drawing: 'ISO-2', results: [{ word: 'REJ' }] },
      { weldId: 'W3', welders: [], results: [] },
    ],
    skipped: [{ row: 2, reason: '“W1” in A2 is struck out' }],
    warnings: ['“ISO-1” in B3', '“ACC” in D3', '“7” in C4', '“ACC” in D4'].map((part) => ({
      reason: `${part} is struck out`,
    })),
    notices: ['What is struck out is not imported: row 2, B3, D3, C4, D4.'],
  });
});

// Written with xlwt. Its first worksheet has two long texts, which run over several records.
test('an .xls too is read as it shows: struck out, hidden, and ticked in Wingdings', async () => {
  expect(
    await proposalFor(readFileSync('tests/support/files/struck-and-hidden.xls')),
  ).toMatchObject({
    welds: [
      { weldId: 'W1', welders: ['K1'], size: '6', thickness: '8', results: [{ word: 'ACC' }] },
      { weldId: 'W3', welders: ['K7'], size: '6', thickness: null, results: [] },
      { weldId: 'W5', results: [{ word: '✓ under RT Result' }] },
    ],
    skipped: [
      { reason: '“W2” in A3 is struck out' },
      { row: 5, reason: 'hidden in the spreadsheet' },
    ],
  });
});

test('where striking out cannot be seen, the preview says so', async () => {
  const rows = [HEADINGS, ['W1', 'ISO-1', 'K1', 'ACC']];
  const rule = '<conditionalFormatting sqref="A2:D9"><cfRule dxfId="0"/></conditionalFormatting>';
  expect((await proposalFor(xlsxOf(worksheetXml(rows) + rule))).notices).toEqual([
    expect.stringContaining('conditional formatting'),
  ]);
  expect(await proposalFor(workbookOf({ Log: worksheetOf(rows) }, 'ods'))).toMatchObject({
    welds: [{ weldId: 'W1' }],
    notices: [expect.stringContaining('save it as .xlsx')],
  });
});

test('a cross in a symbol font is asked about as a cross', async () => {
  const { questions } = await proposalFor(logOf([['W1', 'ISO-1', 'K1', textCell('û', 3)]]));
  expect(questions).toEqual(['What do these results mean: “✗ under RT Result”?']);
});

test('a hidden column is read only if it was chosen while hidden', async () => {
  const rows = [['W1', 'ISO-1', 'OLD', 'ACC']];
  const file = logOf(rows, { column: 3 });
  expect(await proposalFor(file)).toMatchObject({
    welds: [{ welders: [] }],
    notices: [expect.stringContaining('Welder (C)')],
  });

  async function weldersAfterChoosingIn(earlier: Uint8Array) {
    const { header, columns } = withRole(await layoutOf(earlier), 2, { field: 'welders' });
    const layout = await layoutOf(
      file,
      new Map([[headingsKey(header), { columns, meanings: {} }]]),
    );
    return (await readLog(layout, { today: TODAY })).welds[0]?.facts.welders;
  }
  expect(await weldersAfterChoosingIn(file)).toMatchObject([{ id: 'OLD' }]);
  expect(await weldersAfterChoosingIn(logOf(rows))).toEqual([]);
});

test('hidden rows are counted and asked about, and a ditto mark still points to one', async () => {
  const file = logOf([['W1', 'ISO-1'], ['W2', 'ISO-1'], ['W3', 'ISO-2'], ['W4', '"'], ['W5']], {
    rows: [3, 4, 6],
  });
  expect(await proposalFor(file)).toMatchObject({
    welds: [{ weldId: 'W1' }, { weldId: 'W4', drawing: 'ISO-2' }],
    questions: [expect.stringContaining('2 rows are hidden')],
  });
  const all = await readLog(await layoutOf(file), { today: TODAY, takesHiddenRows: true });
  expect([all.welds.length, all.hiddenCount]).toEqual([4, 2]);
});

test('a formula with no saved value and an error are named by their cells', async () => {
  const file = logOf([
    ['<c><f>A1+1</f></c>', 'ISO-1', 'K1', 'ACC'],
    ['W2', '<c><f>B2</f><v/></c>', 'K1', 'ACC'],
    ['W3', 'ISO-1', '<c t="e"><v>#REF!</v></c>', '<c><f>D2</f></c>'],
    ['W4', 'ISO-1', '<c t="str"><f>""</f><v></v></c>', '<c><f>Z1</f><v>0</v></c>'],
  ]);
  expect(await proposalFor(file)).toMatchObject({
    welds: [
      { weldId: 'W3', results: [] },
      { weldId: 'W4', results: [] },
    ],
    skipped: ['A2', 'B3'].map((cell) => ({
      reason: `${cell} holds a formula with no saved value`,
    })),
    warnings: [
      { reason: 'C4 shows the error #REF!' },
      { reason: 'D4 holds a formula with no saved value' },
    ],
    notices: [
      expect.stringContaining(': A2, B3, D4. Open the file'),
      expect.stringContaining(': C4.'),
    ],
  });
});

test('a formula’s 0 is no value in a workbook that was never calculated', async () => {
  const sheet = worksheetXml([HEADINGS, ['W1', 'ISO-1', 'K1', '<c><f>Z1</f><v>0</v></c>']]);
  const { warnings } = await proposalFor(xlsxOf(sheet, '<calcPr fullCalcOnLoad="1"/>'));
  expect(warnings).toEqual([{ row: 2, reason: 'D2 holds a formula with no saved value' }]);
});

const withDates = (date: string) => [
  ['Weld No', 'Size', 'Welder'],
  [date, '6', 'K1'],
  ['MAR-1', date, 'K1'],
];

test.each([
  ['a workbook', xlsxOf(worksheetXml(withDates('<c s="2"><v>46024</v></c>')))],
  ['a CSV', withDates('2-Jan').join('\n')],
])('an ID or a size that became a date in %s is left out, and named', async (_, file) => {
  expect(await proposalFor(file)).toMatchObject({
    welds: [{ weldId: 'MAR-1', size: null }],
    skipped: [{ reason: 'the spreadsheet has turned A2 into the date “2-Jan”' }],
    warnings: [{ reason: 'the spreadsheet has turned B3 into the date “2-Jan”' }],
  });
});

test('an ID that reads like a whole date is kept, and pointed out', async () => {
  expect(await proposalFor('Weld No,Welder\n2026-01-02,K1')).toMatchObject({
    welds: [{ weldId: '2026-01-02' }],
    warnings: [{ reason: expect.stringContaining('took for a date') }],
  });
});

test('weld 1.10, saved as 1.1, does not pass for a re-shot of 1.1', async () => {
  expect(await proposalFor('Weld No,RT Result\n1.1,REJ\n1.9,ACC\n1.1,ACC')).toMatchObject({
    welds: [{ results: [{ word: 'REJ' }] }, { weldId: '1.9' }],
    skipped: [{ reason: expect.stringContaining('A4 repeats 1.1, which may be the ID 1.10') }],
  });
});

test('a column of codes that a script wrote as 1.0 loses the point, and sizes keep it', async () => {
  expect((await proposalFor('Weld No,Welder,Size\n1.0,7.0,6.0\n2.0,,8.0')).welds[0]).toMatchObject({
    weldId: '1',
    welders: ['7'],
    size: '6.0',
  });
  expect((await proposalFor('Weld No,Welder\n1.0,K1\n1.1,K1')).welds[0]?.weldId).toBe('1.0');
});

test('control characters and other invisible differences are not imported', async () => {
  const row = 'W\x011\x02,Mun\u0303oz\x03\x04,\x05\x06a\u00A0b\vc\x07\x08\0\u200B';
  expect((await proposalFor(`Weld No,Welder,Remarks\n${row}\n\x1a`)).welds).toMatchObject([
    { weldId: 'W1', welders: ['Muñoz'], remarks: 'a b\nc' },
  ]);
});

test('the app’s own CSV keeps its control characters', async () => {
  const remarks = 'a\0\x01\x02\x03\x04\x05\x06\x07\x08\x1a\uFEFFb';
  const file = `\uFEFFWeld ID,Drawing,Revision,Status,Remarks\r\nW1,,,Pending,"${remarks}"\r\n`;
  expect((await proposalFor(file)).welds).toMatchObject([{ remarks }]);
});

test('a link, a merge or hidden columns that reach over the whole worksheet make no cells', async () => {
  const ranges = [
    '<cols><col min="5" max="16384" hidden="1"/></cols>',
    worksheetXml([HEADINGS, ['W1', 'ISO-1', 'K1'], ['W2', '', 'K2']]),
    `<mergeCells>${'<mergeCell ref="B2:B1048576"/>'.repeat(1000)}</mergeCells>`,
    '<hyperlinks><hyperlink ref="D1:Z1048576" location="A1"/></hyperlinks>',
  ];
  const [table] = await openLog(xlsxOf(ranges.join('')));
  expect(table?.rows.slice(2)).toEqual([
    { number: 3, cells: ['W2', 'ISO-1', 'K2'], continued: [1] },
  ]);
});

(hasSamples ? test : test.skip).each([
  ['utf8-one-symbol.csv', { welds: [{}, { remarks: expect.stringContaining(' 150°C ') }] }],
  ['windows-1252-one-symbol.csv', { welds: [{}, { size: 'Ø114' }] }],
  ['struck-out.xlsx', { welds: [{}, { drawing: 'ISO-2', welders: ['K7'] }, { results: [] }] }],
  ['hidden-col.xlsx', { welds: [{ welders: ['K1'] }, { welders: ['K2'] }] }],
  ['hidden-rows.xlsx', { questions: [expect.stringContaining('2 rows'), expect.anything()] }],
  ['formula-no-value.xlsx', { notices: [expect.stringContaining('A3, C4, E4')] }],
  [
    'id-became-date.xlsx',
    { notices: [expect.stringContaining('A2, C2, C4')], skipped: [{ row: 2 }, { row: 5 }] },
  ],
])('the sample %s is read as it shows', async (name, expected) => {
  expect(await proposalFor(readFileSync(samplePath(`cases/${name}`)))).toMatchObject(expected);
});
