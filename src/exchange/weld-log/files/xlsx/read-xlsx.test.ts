import { readdirSync, readFileSync } from 'node:fs';

import { utils, write } from '@e965/xlsx';
import fc from 'fast-check';

import { noProgress } from '@/lib/progress';
import { hasSamples, samplePath } from '@tests/support/files/samples';
import { openLog, worksheetOf, workbookOf } from '@tests/support/weld-log/weld-logs';
import { xlsxOf } from '@tests/support/weld-log/xlsx-xml';

import { textOf, type Table } from '../../table';
import { openLogFile } from '../open-log-file';
import { readOtherWorkbook } from '../other-workbooks';
import { openArchive } from './archive';
import { readXlsx } from './read-xlsx';

const rowsOf = (tables: Table[]) =>
  tables.flatMap(({ name, rows }) => (rows.length > 0 ? { name, rows } : []));

const expectAsWhole = async (bytes: Uint8Array) =>
  expect(rowsOf((await readXlsx(await openArchive(bytes, noProgress)))!)).toEqual(
    rowsOf(await readOtherWorkbook(bytes, noProgress)),
  );

const firstRowOf = async (cells: string) =>
  (await openLog(xlsxOf(`<sheetData><row>${cells}</row></sheetData>`)))[0]!.rows[0]!.cells;

test('any cells read as SheetJS reads the whole workbook', async () => {
  const text = fc.array(fc.constantFrom(...'W7 &<>"\n×溶', '_x000D_', '</c>', '😀'), {
    maxLength: 5,
  });
  const cell = fc.oneof(
    text.map((parts) => parts.join('')),
    fc.constantFrom(null, true, 7, 0.25, { t: 'n', v: 0, f: 'A9' }, { t: 'e', v: 7 }),
    fc.record({
      t: fc.constant('n'),
      v: fc.oneof(
        fc.integer({ min: -9, max: 47_000 }),
        fc.double({ noNaN: true, min: -1e16, max: 1e16 }),
      ),
      z: fc.constantFrom('General', '000', 'd/m/yy', 'h:mm', '0%', '# ?/16'),
    }),
  );
  const rows = fc.array(fc.array(cell, { maxLength: 5 }), { maxLength: 5 });
  const property = fc.asyncProperty(rows, rows, fc.boolean(), async (first, second, bookSST) => {
    const book = utils.book_new(worksheetOf(structuredClone(first), ['A1:B2']), 'One');
    utils.book_append_sheet(book, worksheetOf(structuredClone(second)), 'Two');
    await expectAsWhole(new Uint8Array(write(book, { type: 'array', bookSST })));
  });
  await fc.assert(property, { seed: 1, numRuns: 60 });
});

test.each([
  ['no rows', '<sheetData/>'],
  [
    'no places',
    '<sheetData><row><c><v>1</v></c><c/><c><v>3</v></c></row><row><c><v>4</v></c></row></sheetData>',
  ],
  [
    'a prefix',
    '<x:sheetData><x:row r="2"><x:c r="B2" t="inlineStr"><x:is><x:t>W1</x:t></x:is></x:c><x:c r="D2"><x:v>5</x:v></x:c></x:row></x:sheetData>',
  ],
  [
    'rich text and a formula’s text',
    '<sheetData><row r="1"><c r="A1" t="inlineStr"><is><r><t>W</t></r><r><rPr><b/></rPr><t>1</t></r></is></c><c r="B1" t="str"><f>A1</f><v>W1</v></c></row></sheetData>',
  ],
])('a worksheet with %s reads as SheetJS reads it', (_, rows) => expectAsWhole(xlsxOf(rows)));

test('a long worksheet can be cancelled part of the way through its rows', async () => {
  const long = workbookOf({ Log: worksheetOf(Array.from({ length: 500 }, (_, n) => [`W${n}`])) });
  const progress = async (fraction: number) => {
    if (fraction > 0.5 && fraction < 0.9) throw new Error('Cancelled.');
  };
  await expect(
    openLogFile({ size: long.length, readRange: async () => long }, progress),
  ).rejects.toMatchObject({ cause: { message: 'Cancelled.' } });
});

(hasSamples ? test : test.skip)('every sample workbook reads as SheetJS reads it', async () => {
  const names = readdirSync(samplePath('logs')).filter((name) => name.endsWith('.xlsx'));
  expect(names).not.toHaveLength(0);
  for (const name of names) await expectAsWhole(readFileSync(samplePath(`logs/${name}`)));
});

test('entities, escapes and CDATA are decoded, and a phonetic guide is not read', async () => {
  const texts = [
    '<t>&#128512; &amp;lt; &#x4E2D;</t>',
    '<t>a_x000A_b _x005F_x000A_</t>',
    '<t><![CDATA[<1/32]]></t>',
    '<t>佐藤</t><rPh><t>サトウ</t></rPh>',
  ];
  const cells = await firstRowOf(
    texts.map((text) => `<c t="inlineStr"><is>${text}</is></c>`).join(''),
  );
  expect(cells).toEqual(['😀 &lt; 中', 'a\nb _x000A_', '<1/32', '佐藤']);
});

test('a character is whole wherever a piece of the file ends', async () => {
  const rows = Array.from({ length: 400 }, (_, n) => [`${n}${'焊😀'.repeat(90)}`]);
  const [table] = await openLog(workbookOf({ Log: worksheetOf(rows) }));
  expect(table?.rows.map(({ cells }) => cells.map(textOf))).toEqual(rows);
});

test('a date is known in a regional format, and when counted from 1904', async () => {
  const row = (serial: number) => `<sheetData><row><c s="4"><v>${serial}</v></c></row></sheetData>`;
  for (const file of [xlsxOf(row(46370)), xlsxOf(row(44908), '<workbookPr date1904="true"/>')]) {
    expect((await openLog(file))[0]?.rows[0]?.cells).toMatchObject([{ day: '2026-12-14' }]);
  }
});

test('a worksheet that breaks off is refused, not read in part', async () => {
  await expect(openLog(xlsxOf('<sheetData><row><c><v>1</v></c></row><row><c>'))).rejects.toThrow(
    'damaged',
  );
});
