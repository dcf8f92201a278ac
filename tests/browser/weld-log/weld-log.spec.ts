import { read, utils } from '@e965/xlsx';

import { worksheetOf, workbookOf } from '../../support/weld-log/weld-logs';
import { answer, button, fill, press, tab, text, toggle } from '../support/controls';
import { drawingPdf, importDrawing } from '../support/drawings';
import { expectDotAt, spotOnSheet } from '../support/map';
import { createProject } from '../support/projects';
import { expect, test } from '../support/test';
import {
  answerLogQuestion,
  chooseLog,
  csvFile,
  downloadLog,
  finishImport,
} from '../support/weld-log';
import { expectWelds, openWeld, recordEntry, timeline } from '../support/welds';

const LOG = csvFile([
  'Unit 4 tie-ins;;;;;',
  'ISO No.;Joint No;Welder;Size;Weld Date;RT Result',
  'ISO-1;1;007;5/16;03/04/2026;REJ',
  'ISO-1;2;012;1/4;05/04/2026;NA',
  'ISO-2;1;007;3/8;06/04/2026;',
  'Total;3;;;;',
]);

test.beforeEach(({ page }) => createProject(page));

test('a log is imported, and its welds are placed, inspected and exported', async ({ page }) => {
  await chooseLog(page, LOG);
  await expect(button(page, 'Import')).toBeDisabled();
  await answerLogQuestion(page, /03\/04\/2026/, '3 Apr 2026');
  await answerLogQuestion(page, /different welds/, 'Different welds');
  await answerLogQuestion(page, /REJ/, 'Reject');
  await answerLogQuestion(page, /NA/, 'Not a result');
  await expect(text(page, 'A total or a note')).toBeVisible();
  await finishImport(page);
  await expect(text(page, '3 welds added')).toBeVisible();

  await tab(page, 'Drawings').click();
  await importDrawing(page, await drawingPdf(), { number: 'iso-1' });
  await press(page, 'Place 2 welds');
  for (const [id, x] of [
    ['1', 0.25],
    ['2', 0.7],
  ] as const) {
    await expect(text(page, `Weld ${id} · `)).toBeVisible();
    const spot = await spotOnSheet(page, x, 0.4);
    await page.touchscreen.tap(spot.x, spot.y);
    await expectDotAt(page, id, x, 0.4);
  }
  await press(page, 'Done');

  await openWeld(page, '1');
  await expect(timeline(page)).toContainText('No date');
  await expect(timeline(page)).toContainText('Imported from a weld log');
  await expect(timeline(page)).not.toContainText('Dana Ortiz');
  await recordEntry(page, 'Accept', 'Ground and checked');
  await press(page, 'Back');
  await press(page, 'Back');

  await tab(page, 'Welds').click();
  const file = await downloadLog(page);
  expect(file.name).toMatch(/^Bay-3-Columns_Weld-log_[\d-]+\.xlsx$/);
  const { SheetNames, Sheets } = read(file.buffer);
  expect(SheetNames).toEqual(['Welds', 'History', 'Welders']);
  expect(utils.sheet_to_json(Sheets.Welds!, { raw: false })).toMatchObject([
    {
      'Weld ID': '1',
      Status: 'Rejected',
      Stages: 'VT Accepted, RT Rejected',
      'Welder 1': '007',
      'Date welded': '3 Apr 2026',
    },
    { 'Weld ID': '2', Status: 'Pending', 'Size / length': '1/4' },
    { 'Weld ID': '1', Drawing: 'ISO-2' },
  ]);

  await fill(page, { Search: '012' });
  await expect(button(page, /^Weld \d/)).toHaveCount(1);
  const csv = (await downloadLog(page, 'Export as CSV')).buffer.toString();
  expect(csv.trim().split('\r\n')).toHaveLength(2);

  await chooseLog(page, { ...file, mimeType: 'application/octet-stream' });
  await expect(text(page, 'Nothing to import')).toBeVisible();
});

test('next week’s log shows each status that it changes, and closes a reject only when ticked', async ({
  page,
}) => {
  const log = (name: string, ...rows: string[]) =>
    csvFile(['Weld No,Welder,VT Result,VT Date', ...rows], name);
  await chooseLog(
    page,
    log('week1.csv', 'W1,07,ACC,2025-12-18', 'W2,07,REJ,2025-12-15', 'W3,07,,'),
  );
  await answerLogQuestion(page, /ACC/, 'Accept');
  await answerLogQuestion(page, /REJ/, 'Reject');
  await expect(text(page, 'New welds: 1 Pending, 1 Accepted, 1 Rejected')).toBeVisible();
  await finishImport(page);
  await openWeld(page, 'W3');
  await recordEntry(page, 'Reject');
  await press(page, 'Back');

  const next = log('week2.csv', 'W1,07,REJ,2025-12-17', 'W2,07,ACC,2025-12-20', 'W3,07,ACC,');
  const change = (name: string) => page.getByRole('group', { name });
  await chooseLog(page, next);
  await expect(change('Accepted to Rejected')).toContainText('1 weld: W1');
  await expect(change('Rejected to Accepted')).toContainText('1 weld: W2');
  await expect(change('Accepted to Rejected')).toBeInViewport();
  await expect(text(page, '2 statuses will change')).toBeInViewport();
  await finishImport(page);
  await expectWelds(page, 'W1, Rejected', 'W2, Accepted', 'W3, Rejected');

  await chooseLog(page, next);
  await page.getByRole('checkbox', { name: 'Weld W3: close the VT Reject' }).click();
  await expect(change('Rejected to Accepted')).toContainText('1 weld: W3');
  await finishImport(page);
  await expectWelds(page, 'W1, Rejected', 'W2, Accepted', 'W3, Accepted');
  await press(page, 'Undo');
  await expectWelds(page, 'W1, Rejected', 'W2, Accepted', 'W3, Rejected');

  await openWeld(page, 'W1');
  await expect(timeline(page)).toContainText('week1.csv had VT Accept · 18 Dec 2025');
});

test('a corrected mapping is remembered, and an import can be undone', async ({ page }) => {
  const log = (id: string) => csvFile(['Pos,Made by', `${id},K7`]);
  await chooseLog(page, log('A1'));
  await expect(page.getByRole('alert')).toContainText('No column of weld IDs');
  await press(page, 'Pos: Not imported');
  await answer(page, 'Weld ID');
  await press(page, 'Made by: Not imported');
  await answer(page, 'Welder ID');
  await finishImport(page);
  await expect(button(page, 'Weld A1, Pending')).toContainText('K7');

  await chooseLog(page, log('A2'));
  await finishImport(page);
  await expect(button(page, 'Weld A2, Pending')).toContainText('K7');
  await press(page, 'Undo');
  await expect(button(page, /^Weld A/)).toHaveCount(1);
});

test('a file that is no log, or a log past the free limit, changes nothing', async ({ page }) => {
  await chooseLog(page, await drawingPdf());
  await expect(text(page, 'not a spreadsheet')).toBeVisible();
  await press(page, 'Close');

  await chooseLog(page, csvFile(['Weld No', ...Array.from({ length: 26 }, (_, n) => `W${n}`)]));
  await press(page, 'Import');
  await page.waitForURL(/paywall/);
  await page.goBack();
  await press(page, 'Back');
  await expect(text(page, 'No welds yet')).toBeVisible();
});

test('a workbook with a worksheet for each isometric comes in at once', async ({ page }) => {
  const rows = (welder: string) =>
    worksheetOf([
      ['Weld No', 'Welder'],
      [1, welder],
      [2, welder],
    ]);
  const buffer = Buffer.from(workbookOf({ 'P-1': rows('07'), 'P-2': rows('11') }));
  await chooseLog(page, { name: 'log.xlsx', mimeType: 'application/zip', buffer });
  await toggle(page, 'Read all 2 sheets with these headings').click();
  await answerLogQuestion(page, /different welds/, 'Different welds');
  await finishImport(page);
  await expect(button(page, 'Weld 2, Pending')).toHaveText([/P-1.*07/, /P-2.*11/]);
});
