import { readdirSync, readFileSync } from 'node:fs';

import { utils, write } from '@e965/xlsx';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { noPause } from '@/domain/slices';

import { hasSamples, samplePath } from '../../../../test-support/samples';
import { sheetOf, workbookOf } from '../../../../test-support/weld-logs';
import { slimWorkbook } from './unpack';
import { readWorkbook } from './workbook';

const sifted = async (bytes: Uint8Array, pause = noPause) =>
  readWorkbook(await slimWorkbook(bytes, pause), pause);

const whole = (bytes: Uint8Array) => readWorkbook({ data: bytes }, noPause);

/** An empty cell may be a hole or an empty text. */
const tidy = (tables: Awaited<ReturnType<typeof whole>>) =>
  tables.map((table) => ({
    ...table,
    rows: table.rows.map((row) => ({
      ...row,
      cells: Object.entries(row.cells).filter(([, cell]) => cell),
    })),
  }));

const expectAsWhole = async (bytes: Uint8Array) =>
  expect(tidy(await sifted(bytes))).toEqual(tidy(await whole(bytes)));

function withRows(rows: string) {
  const parts = unzipSync(workbookOf({ Log: sheetOf([['a']]) }));
  const path = 'xl/worksheets/sheet1.xml';
  parts[path] = strToU8(strFromU8(parts[path]!).replace(/<sheetData>.*<\/sheetData>/s, rows));
  return zipSync(parts);
}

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
    const book = utils.book_new(sheetOf(structuredClone(first), ['A1:B2']), 'One');
    utils.book_append_sheet(book, sheetOf(structuredClone(second)), 'Two');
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
])('a sheet with %s reads as SheetJS reads it', (_, rows) => expectAsWhole(withRows(rows)));

test('a long sheet can be cancelled part of the way through its rows', async () => {
  const long = workbookOf({ Log: sheetOf(Array.from({ length: 500 }, (_, n) => [`W${n}`])) });
  const pause = async (fraction: number) => {
    if (fraction > 0.5 && fraction < 0.9) throw new Error('Cancelled.');
  };
  await expect(slimWorkbook(long, pause)).rejects.toThrow('Cancelled.');
});

(hasSamples ? test : test.skip)('every sample workbook reads as SheetJS reads it', async () => {
  const names = readdirSync(samplePath('logs')).filter((name) => name.endsWith('.xlsx'));
  expect(names).not.toHaveLength(0);
  for (const name of names) await expectAsWhole(readFileSync(samplePath(`logs/${name}`)));
});
