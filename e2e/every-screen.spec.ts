import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { answer, button, checkbox, press, radio, tab, toggle } from './support/controls';
import { sheet } from './support/map';
import { expect, test } from './support/test';
import { chooseLog, csvFile } from './support/weld-log';
import { openWeld, startEntry } from './support/welds';

test.use({ viewport: { width: 360, height: 640 } });

/** With `SCREENS` set to a folder, it also saves a picture of each screen there. */
async function expectSound(page: Page, screen: string) {
  if (process.env.SCREENS) await page.screenshot({ path: `${process.env.SCREENS}/${screen}.png` });
  const { violations } = await new AxeBuilder({ page }).analyze();
  const found = violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`);
  expect.soft(found, screen).toEqual([]);
  expect.soft(await page.evaluate(() => document.documentElement.scrollWidth), screen).toBe(360);
}

test('the screens around a project pass axe and fit a small phone', async ({ page }) => {
  await button(page, 'Create project').waitFor();
  await expectSound(page, 'projects-empty');
  await press(page, 'Create project');
  await press(page, 'Save');
  await expectSound(page, 'project-form');
  await press(page, 'Back');
  await press(page, 'Inspector profiles');
  await press(page, 'New inspector');
  await expectSound(page, 'inspector-form');
  await press(page, 'Add signature');
  await expectSound(page, 'signature');
});

test.describe('in the sample project', () => {
  test.beforeEach(async ({ page }) => {
    await press(page, 'Open sample project');
    await button(page, 'What is left to do').waitFor();
  });

  test('the map and the weld pass axe and fit a small phone', async ({ page }) => {
    await expectSound(page, 'drawings');
    await press(page, /^Pipe rack bent/);
    await sheet(page).waitFor();
    await toggle(page, 'Quick pin').click();
    await expectSound(page, 'quick-pin');
    await press(page, 'Select');
    await press(page, 'Select all');
    await expectSound(page, 'map-select');
    await press(page, 'End selection');
    await expectSound(page, 'map');
    await press(page, 'Back');
    await tab(page, 'Welds').click();
    await checkbox(page, 'Rejected').click();
    await expectSound(page, 'welds');
    await openWeld(page, 'W-017');
    await button(page, 'Add reinspection').waitFor();
    await expectSound(page, 'weld');
    await startEntry(page);
    await radio(page, 'Repair').click();
    await expectSound(page, 'entry-form');
    await press(page, 'Back');
    await expectSound(page, 'question');
    await answer(page, 'Discard');
    await press(page, 'Edit weld');
    await expectSound(page, 'weld-form');
  });

  test('the counts, the log and the report pass axe and fit a small phone', async ({ page }) => {
    await press(page, 'What is left to do');
    await button(page, /^Follow-ups due/).waitFor();
    await expectSound(page, 'overview');
    await press(page, 'Back');
    await tab(page, 'Welds').click();
    await chooseLog(page, csvFile(['Weld No,Welder,RT Result', 'X-1,07,ACC', 'X-2,12,REJ']));
    await page.getByRole('radiogroup').first().waitFor();
    await expectSound(page, 'log-import');
    await press(page, 'Back');
    await tab(page, 'Report').click();
    await button(page, 'Generate').waitFor();
    await expectSound(page, 'report-builder');
    await press(page, 'Generate');
    await button(page, 'Share').waitFor();
    await expectSound(page, 'report-preview');
  });
});
