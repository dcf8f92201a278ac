import { readdirSync, readFileSync } from 'node:fs';
import { deflateRawSync } from 'node:zlib';

import { strFromU8, strToU8, unzipSync, Zip, zipSync, type ZipInputFile } from 'fflate';

import { hasSamples, samplePath } from '@tests/support/files/samples';
import { proposalFor, worksheetOf, workbookOf } from '@tests/support/weld-log/weld-logs';

import { openLogFile } from './files/open-log-file';

const ROWS = [
  ['Weld No', 'Welder', 'Size'],
  ['007', 'Muñoz', '1,5'],
];
const joined = (separator: string, end = '\r\n') =>
  ROWS.map((row) => row.join(separator)).join(end);

test.each([
  ['UTF-8', joined(';')],
  ['UTF-8 with a mark', `\uFEFF${joined('|', '\r')}`],
  ['Windows-1252', Buffer.from(joined(';'), 'latin1')],
  ['UTF-16 with tabs', Buffer.from(`\uFEFF${joined('\t')}`, 'utf16le')],
  ['a separator line', `sep=;\n${joined(';')}`],
  ['quoted text', 'Weld No,Welder,Size\n"=""007""",Muñoz,"1,5"'],
  ['spaces before quotes', 'Weld No, Welder, Size\n007, "Muñoz", "1,5"'],
  [
    'a web page named .xls',
    `<html><table><tr><td>${joined('</td><td>', '</td></tr><tr><td>')}</td></tr></table></html>`,
  ],
])('a log saved as %s reads the same', async (_, file) => {
  expect((await proposalFor(file)).welds).toMatchObject([
    { weldId: '007', welders: ['Muñoz'], size: '1,5' },
  ]);
});

test('a worksheet that declares a million rows, many formatted and empty, gives its few welds', async () => {
  const parts = unzipSync(workbookOf({ Log: worksheetOf(ROWS) }));
  const blanks = Array.from(
    { length: 150_000 },
    (_, n) => `<row r="${n + 3}"><c r="A${n + 3}" s="0"/></row>`,
  );
  const path = 'xl/worksheets/sheet1.xml';
  const xml = strFromU8(parts[path]!).replace('A1:C2', 'A1:XFD1048576');
  parts[path] = strToU8(xml.replace('</sheetData>', `${blanks.join('')}</sheetData>`));
  expect((await proposalFor(zipSync(parts, { level: 1 }))).welds).toHaveLength(1);
});

/** It declares a size of one byte. */
function zipOfZeros(megabytes: number) {
  const pieces: Uint8Array[] = [];
  const archive = new Zip((_, piece) => pieces.push(piece));
  const part: ZipInputFile = {
    filename: 'xl/worksheets/sheet1.xml',
    size: 1,
    crc: 0,
    compression: 8,
  };
  archive.add(part);
  part.ondata?.(null, deflateRawSync(Buffer.alloc(megabytes * 2 ** 20), { level: 1 }), true);
  archive.end();
  return Buffer.concat(pieces);
}

test.each([
  ['an empty file', () => ' \n', /empty/],
  ['a PDF', () => '%PDF-1.7\n', /not a spreadsheet/],
  ['another kind of archive', () => zipSync({ 'a.txt': strToU8('a') }), /not a spreadsheet/],
  ['half a workbook', () => workbookOf({ Log: worksheetOf(ROWS) }).slice(0, 9000), /damaged/],
  [
    'prose about welds',
    () => 'Open the map | Map, Weld\nthen add one, Save',
    /No column of weld IDs/,
  ],
  ['another table', () => 'No,Name,Date,Price\n1,Bolt,2026-01-01,4', /No column of weld IDs/],
  [
    'an unclosed quotation mark',
    () => 'Weld No,Remarks\n1,"ground\n2,good\n',
    /Row 2 has a quotation/,
  ],
  ['a workbook that unpacks past the limit', () => zipOfZeros(252), /unpacks to over 250 MB/],
  [
    'too many welds',
    () => `Weld No\n${Array.from({ length: 50_001 }, (_, n) => n + 1).join('\n')}`,
    /50,000 welds/,
  ],
])('%s is refused with its cause', async (_, make, cause) => {
  await expect(proposalFor(make())).rejects.toThrow(cause);
});

test('an accent far down a long file still decides its encoding', async () => {
  const plain = Array.from({ length: 300 }, (_, n) => `W${n},K7,${'x'.repeat(300)}`);
  const text = ['Weld No,Welder,Remarks', ...plain, 'Last,Muñoz,'].join('\n');
  for (const encoding of ['utf8', 'latin1'] as const) {
    expect((await proposalFor(Buffer.from(text, encoding))).welds.at(-1)?.welders).toEqual([
      'Muñoz',
    ]);
  }
});

test('a file over 25 MB is refused unread', async () => {
  const readRange = jest.fn();
  await expect(openLogFile({ size: 26 * 2 ** 20, readRange })).rejects.toThrow('over 25 MB');
  expect(readRange).not.toHaveBeenCalled();
});

(hasSamples ? test : test.skip)('every sample log reads as its expected file says', async () => {
  const logs = readdirSync(samplePath('logs')).filter((name) => /\.(csv|tsv|xlsx?)$/.test(name));
  expect(logs).not.toEqual([]);
  for (const name of logs) {
    const expected = readFileSync(
      samplePath(`logs/${name.replace(/\w+$/, 'expected.json')}`),
      'utf8',
    );
    const { welds, questions } = await proposalFor(readFileSync(samplePath(`logs/${name}`)));
    expect({ name, welds, questions: questions.length }).toMatchObject({
      name,
      ...JSON.parse(expected),
    });
  }
});

test.each([
  ['UTF-8', 'Preheat the joint to 150°C and then hold it there for the test', null],
  ['Windows-1252', 'Ø114', 'd8313134'],
  ['Windows-1251', 'Иванов', 'c8e2e0edeee2'],
  ['Windows-1254', 'Ayşe Yılmaz', '4179fe652059fd6c6d617a'],
  ['Shift JIS', 'さとう', '82b382c682a4'],
])('the one cell that is not plain English is read right in %s', async (_, remarks, hex) => {
  const start = Buffer.from('Weld ID,Welder,Remarks\nW-1,07,ok\nW-2,07,');
  const file = Buffer.concat([
    start,
    hex ? Buffer.from(hex, 'hex') : Buffer.from(remarks),
    Buffer.from('\n'),
  ]);
  expect((await proposalFor(file)).welds[1]).toMatchObject({ remarks });
});

test.each(['Ø114', '½', 'Muñoz', 'Søren', 'São João', 'Ibáñez', 'Þór'])(
  'a lone %s does not make a Windows-1252 log pass for another code page, short or long',
  async (remarks) => {
    for (const length of [1, 60]) {
      const rows = Array.from({ length }, (_, at) => `W-${at},07,Visual check good\n`).join('');
      const file = Buffer.from(`Weld ID,Welder,Remarks\n${rows}W-99,07,${remarks}\n`, 'latin1');
      expect((await proposalFor(file)).welds.at(-1)).toMatchObject({ remarks });
    }
  },
);

test('a picture is refused', async () => {
  await expect(proposalFor(readFileSync('assets/icons/adaptive.png'))).rejects.toThrow(
    'not a spreadsheet',
  );
});

test('only a guessed code page comes with samples, and the right letters are among them', async () => {
  const samplesOf = async (encoding: 'utf8' | 'latin1') => {
    const bytes = Buffer.from('Weld ID,Remarks\nW-1,Défaut à la racine\n', encoding);
    const [table] = await openLogFile({ size: bytes.length, readRange: async () => bytes });
    return table!.codePages!.map(({ words }) => words);
  };
  expect(await samplesOf('utf8')).toEqual([]);
  expect(await samplesOf('latin1')).toContain('Défaut, à');
});
