import fc from 'fast-check';
import Papa from 'papaparse';

import { noPause } from '@/domain/slices';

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
    expect((await readTextTable(Papa.unparse(all), noPause)).rows).toEqual(
      all.map((cells, at) => ({ number: at + 1, cells })).filter(({ cells }) => cells.join('')),
    );
  });
  await fc.assert(property, { seed: 5, numRuns: 40 });
});

test('an unclosed quotation mark far down is named by its row', async () => {
  const rows = Array.from({ length: 9000 }, (_, n) => `W${n},K7,${n === 4000 ? '"' : ''}ground`);
  await expect(readTextTable([HEADINGS, ...rows].join('\n'), noPause)).rejects.toThrow('Row 4002');
});
