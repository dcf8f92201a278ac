import { openLog, worksheetOf, TODAY, workbookOf } from '@tests/support/weld-log/weld-logs';

import { rankLayouts } from './find-layout';
import { joinWorksheets } from './join-worksheets';
import { readLog } from './read-log';
import { rowPlace } from './table';

const HEADINGS = ['Weld No', 'Welder', 'WPS'];

async function together(worksheets: Record<string, unknown[][]>) {
  const named = Object.entries(worksheets).map(([name, rows]) => [name, worksheetOf(rows)]);
  const tables = await openLog(workbookOf(Object.fromEntries(named)));
  const layout = joinWorksheets(tables, await rankLayouts(tables));
  if (!layout) return null;
  const { welds, skipped } = await readLog(layout, { today: TODAY });
  return {
    welds: welds.map(({ drawing, code }) => [drawing, code]),
    skipped: skipped.map(({ row, reason }) => `${rowPlace(row, layout.table)}: ${reason}`),
  };
}

test('a worksheet for each isometric gives its name as the drawing, in the workbook’s order', async () => {
  expect(
    await together({
      'P-2': [['Weld log'], HEADINGS, [1, '07', 'A'], [2]],
      'P-1': [HEADINGS, [1, '11', 'A'], [2, '11', 'A']],
    }),
  ).toEqual({
    welds: [
      ['P-2', '1'],
      ['P-1', '1'],
      ['P-1', '2'],
    ],
    skipped: ['4 of P-2: only a number'],
  });
});

test('a worksheet for each month names no drawing, and a weld that two disagree on is named', async () => {
  expect(
    await together({
      May: [HEADINGS, ['W1', '07', 'A']],
      June: [HEADINGS, ['W2', '07', 'A'], ['W1', '11', 'A']],
    }),
  ).toEqual({
    welds: [
      [null, 'W1'],
      [null, 'W2'],
    ],
    skipped: ['3 of June: weld W1 is in row 2 of May too, where Welder ID differs'],
  });
});

test('an example, and a worksheet with other headings, are no part of the log', async () => {
  expect(
    await together({
      Log: [HEADINGS, [1, '07', 'A'], [2, '07', 'A']],
      Example: [HEADINGS, [9, '99', 'X']],
      Repairs: [
        ['Weld No', 'Remarks'],
        [1, 'Ground out'],
      ],
    }),
  ).toBeNull();
});
