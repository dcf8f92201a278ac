// `npm run pictures`: the README's pictures, from the sample project in the running app.
import { execFileSync } from 'node:child_process';

import { button, press, tab } from '../../tests/browser/support/controls';
import { pin } from '../../tests/browser/support/map';
import { thumbnails } from '../../tests/browser/support/photos';
import { generateReport } from '../../tests/browser/support/report';
import { test } from '../../tests/browser/support/test';
import { openWeld } from '../../tests/browser/support/welds';
import { readPdf } from '../../tests/support/pdf/read-pdf';

test.use({ viewport: { width: 390, height: 800 }, deviceScaleFactor: 1.5 });

test('the map, a weld and the report', async ({ page }) => {
  async function take(name: string) {
    await page.waitForFunction(() => [...document.images].every((image) => image.complete));
    await page.screenshot({ path: `docs/pictures/${name}.png`, animations: 'disabled' });
  }
  await press(page, 'Open sample project');
  await press(page, /^Pipe rack bent/);
  await pin(page, /^Weld W-014/).waitFor();
  await page.getByTestId('sheet').locator('img').first().waitFor();
  await openWeld(page, 'W-008');
  await page
    .getByRole('region', { name: 'Weld detail' })
    .getByText('Awaiting VT')
    .first()
    .waitFor();
  await take('map');

  await openWeld(page, 'W-011');
  await press(page, 'Show history');
  await thumbnails(page).last().locator('img').waitFor();
  await button(page, 'Entry options')
    .first()
    .evaluate((entry) => entry.scrollIntoView());
  await take('weld');
  await press(page, 'Back');
  await press(page, 'Back');

  await tab(page, 'Report').waitFor();
  const input = await generateReport(page);
  const record = readPdf(input).pages.find(({ text }) => text.includes('as found'))!.number;
  // Needs Poppler.
  const range = ['-f', `${record}`, '-l', `${record}`, '-singlefile'];
  execFileSync('pdftoppm', [...range, '-png', '-scale-to', '1200', '-', 'docs/pictures/report'], {
    input,
  });
});
