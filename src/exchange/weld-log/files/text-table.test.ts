import fc from 'fast-check';
import Papa from 'papaparse';

import { noProgress } from '@/lib/progress';

import { readTextTable } from './text-table';

const HEADINGS = ['Weld No', 'Welder', 'Remarks'];

test('a long file gives every row under its number, wherever a stretch of it ends', async () => {
  const cell = fc
    .tuple(fc.constantFrom('', '7', 'a,b', '"', 'x\ny'), fc.constantFrom(1, 1, 900, 7001, 31_000))
    .map(([text, times]) => text.repeat(times));
  const body = fc.array(fc.array(cell, { minLength: 1, maxLength: 3 }), { maxLength: 9 });
  const property = fc.asyncProperty(body, fc.boolean(), async (rows, isQuoteless) => {
    const all = [HEADINGS, ...rows].map((cells) =>
      cells.map((text) => (isQuoteless ? text.replace(/[",\n]/g, '-') : text)),
    );
    expect((await readTextTable(Papa.unparse(all), noProgress)).rows).toEqual(
      all.map((cells, at) => ({ number: at + 1, cells })).filter(({ cells }) => cells.join('')),
    );
  });
  await fc.assert(property, { seed: 5, numRuns: 40 });
});

test('an unclosed quotation mark far down is named by its row', async () => {
  const rows = Array.from({ length: 9000 }, (_, n) => `W${n},K7,${n === 4000 ? '"' : ''}ground`);
  await expect(readTextTable([HEADINGS, ...rows].join('\n'), noProgress)).rejects.toThrow(
    'Row 4002',
  );
});

test('blank lines of any kind keep the rows’ numbers, and those inside a cell stay there', async () => {
  const blanks = fc.tuple(
    fc.constantFrom('', ',,', '"",""', ' '),
    fc.constantFrom(0, 1, 20, 40_000),
  );
  const remark = fc.constantFrom('ground', `a${'\n'.repeat(40)}b`, '"');
  const welds = fc.array(fc.tuple(blanks, remark), { maxLength: 4 });
  const property = fc.asyncProperty(
    welds,
    fc.constantFrom('\n', '\r\n', '\r'),
    async (rows, end) => {
      const expected = [{ number: 1, cells: HEADINGS }];
      let text = HEADINGS.join() + end;
      for (const [[blank, count], said] of rows) {
        const cells = ['W1', 'K7', said];
        text += (blank + end).repeat(count) + Papa.unparse([cells]) + end;
        expected.push({ number: expected.at(-1)!.number + count + 1, cells });
      }
      expect((await readTextTable(text, noProgress)).rows).toEqual(expected);
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 25 });
});

test('millions of blank lines are counted, not parsed', async () => {
  const parse = jest.spyOn(Papa, 'parse');
  const { rows } = await readTextTable(
    `${HEADINGS}${`${'\n'.repeat(5000)}W1,K7,`.repeat(400)}`,
    noProgress,
  );
  expect(rows.at(-1)?.number).toBe(2_000_001);
  expect(parse.mock.calls.reduce((sum, [text]) => sum + String(text).length, 0)).toBeLessThan(
    200_000,
  );
  parse.mockRestore();
});

test.each(
  [
    ['W1,K7' + ','.repeat(3e6), 'Row 2 has over 1,000,000 characters'],
    ['W1,K7,"' + 'ground\n'.repeat(5e5), 'Row 2 has a quotation mark'],
  ].map(([row, cause]) => [cause, row]),
)('a row without end is refused: %s', async (cause, row) => {
  await expect(readTextTable(`${HEADINGS}\n${row}`, noProgress)).rejects.toThrow(cause);
});
