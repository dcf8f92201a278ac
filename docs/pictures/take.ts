// `npm run pictures`: the pictures of the README and the user guide, from the running app.
import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';

import {
  accept,
  card,
  leaveCardAndMap,
  openMapOf,
  recordInForm,
} from '../../tests/browser/support/card';
import { button, fill, press, radio, tab, text } from '../../tests/browser/support/controls';
import { download } from '../../tests/browser/support/files';
import { inspectAsNew } from '../../tests/browser/support/inspectors';
import { pin } from '../../tests/browser/support/map';
import {
  caution,
  chooseBackup,
  chooseToMerge,
  sendChanges,
} from '../../tests/browser/support/merge';
import { openOtherDevice } from '../../tests/browser/support/other-device';
import { thumbnails } from '../../tests/browser/support/photos';
import { generateReport } from '../../tests/browser/support/report';
import { openSampling, openTwoLines, setUpSampling } from '../../tests/browser/support/sampling';
import { test } from '../../tests/browser/support/test';
import { openWeld } from '../../tests/browser/support/welds';
import { readPdf } from '../../tests/support/pdf/read-pdf';

test.use({ viewport: { width: 390, height: 800 }, deviceScaleFactor: 1.5 });

async function take(page: Page, name: string) {
  await page.getByTestId('toast').waitFor({ state: 'hidden' });
  await page.waitForFunction(() => [...document.images].every((image) => image.complete));
  await page.screenshot({ path: `docs/pictures/${name}.png`, animations: 'disabled' });
}

/** Needs Poppler. */
function takePage(input: Buffer, number: number, name: string) {
  const range = ['-f', `${number}`, '-l', `${number}`, '-singlefile'];
  execFileSync('pdftoppm', [...range, '-png', '-scale-to', '1200', '-', `docs/pictures/${name}`], {
    input,
  });
}

test('the map, a weld and the report', async ({ page }) => {
  await press(page, 'Open sample project');
  await press(page, /Pipe rack bent.*welds/);
  await pin(page, /^Weld W-014/).waitFor();
  await page.getByTestId('sheet').locator('img').first().waitFor();
  await openWeld(page, 'W-008');
  await card(page).getByText('Awaiting VT').first().waitFor();
  await take(page, 'map');

  await openWeld(page, 'W-011');
  await press(page, 'Show history');
  await thumbnails(page).last().locator('img').waitFor();
  await button(page, 'Entry options')
    .first()
    .evaluate((entry) => entry.scrollIntoView());
  await take(page, 'weld');
  await press(page, 'Back');
  await press(page, 'Back');

  const full = await generateReport(page);
  takePage(
    full,
    readPdf(full).pages.find((page) => page.text.includes('as found'))!.number,
    'report',
  );
});

test('a Daily', async ({ page }) => {
  await press(page, 'Open sample project');
  await press(page, /Pipe rack bent.*welds/);
  for (const id of ['W-006', 'W-008', 'W-010']) await accept(page, id);
  await leaveCardAndMap(page);
  await tab(page, 'Report').click();
  await radio(page, 'Daily').click();
  await fill(page, { 'Work observed': 'Fillet welds on bent PB-3, after cleaning.' });
  await take(page, 'daily-form');
  takePage(await generateReport(page), 1, 'daily');
});

test('Find welds', async ({ page }) => {
  await press(page, 'Open sample project');
  await press(page, /P-1204.*welds/);
  await press(page, 'Find welds');
  await text(page, '14 proposed').waitFor();
  await take(page, 'find-welds');
});

test('the tally', async ({ page }) => {
  await openTwoLines(page);
  await openSampling(page);
  await setUpSampling(page, { percent: '20', lotsBy: 'Line' });
  await take(page, 'tally');
});

test('a merge', async ({ page, browser, baseURL }) => {
  const other = await openOtherDevice(browser, { baseURL });
  await openMapOf(page, 5);
  await press(page, 'Back');
  await chooseBackup(other, (await download(page, 'Back up project')).bytes);
  await button(other, 'I am Dana Ortiz').waitFor();
  await take(other, 'who');
  await inspectAsNew(other, 'Marco Reyes');
  await press(other, /5 welds/);
  for (const id of ['W-001', 'W-002']) await accept(other, id);
  await openWeld(other, 'W-003');
  await recordInForm(other, 'Reject');
  await leaveCardAndMap(other);
  await chooseToMerge(page, await sendChanges(other));
  await caution(page).waitFor();
  await take(page, 'merge');
});
