import type { Page } from '@playwright/test';

import { button, checkbox, fill, heading, press, radio, text, toggle } from '../support/controls';
import { drag } from '../support/fingers';
import { boxOf, legend, openNewMap, pin, quickPin, sheet, spotOnSheet } from '../support/map';
import { expect, test } from '../support/test';
import { openWeld, recordEntry, saveEntry, startEntry } from '../support/welds';

test.beforeEach(async ({ page }) => {
  await openNewMap(page);
  await quickPin(page, [0.2, 0.3], [0.4, 0.3], [0.2, 0.7], [0.8, 0.7]);
});

async function inspectSelected(page: Page, disposition: string) {
  await press(page, 'Inspect selected');
  await radio(page, disposition).click();
  await press(page, 'Save');
}

async function filterBy(page: Page, status: string) {
  await press(page, 'Filter');
  await checkbox(page, status).click();
  await press(page, /^Show \d+ welds?$/);
}

test('a box and taps select welds, and with the box off a drag pans', async ({ page }) => {
  await press(page, 'Select');
  await expect(text(page, '0 selected')).toBeVisible();
  await pin(page, 'Weld W-004, Pending').tap();
  await expect(text(page, '1 selected')).toBeVisible();
  const before = await boxOf(sheet(page));
  await drag(page, await spotOnSheet(page, 0.5, 0.8), await spotOnSheet(page, 0.1, 0.1));
  await expect(text(page, '4 selected')).toBeVisible();
  expect(await boxOf(sheet(page))).toEqual(before);
  await pin(page, 'Weld W-002, Pending').tap();
  await expect(pin(page, 'Weld W-002, Pending')).toHaveAttribute('aria-pressed', 'false');

  await toggle(page, 'Drag a box').click();
  await drag(page, await spotOnSheet(page, 0.5, 0.5), await spotOnSheet(page, 0.55, 0.6));
  await expect.poll(() => boxOf(sheet(page))).not.toEqual(before);
  await inspectSelected(page, 'Hold');
  await expect(legend(page)).toContainText('3 Hold');
  await expect(pin(page, 'Weld W-002, Pending')).toBeVisible();
});

test('a filter hides pins and says so, and Select all takes only what it shows', async ({
  page,
}) => {
  await openWeld(page, 'W-002');
  await recordEntry(page, 'Reject');
  await press(page, 'Back');
  await filterBy(page, 'Pending');
  await expect(button(page, 'Filter')).toHaveText('3 of 4');
  await expect(pin(page, /^Weld W-002/)).toBeHidden();

  await press(page, 'Select');
  await press(page, 'Select all');
  await inspectSelected(page, 'Accept');
  await expect(button(page, 'Filter')).toHaveText('0 of 4');
  await press(page, 'Clear filter');
  await expect(legend(page)).toContainText('3 Accepted1 Rejected');

  await press(page, 'Filter');
  await fill(page, { Search: '003' });
  await press(page, 'Show 1 weld');
  await toggle(page, 'Quick pin').click();
  await expect(pin(page, /^Weld W/)).toHaveCount(4);
});

test('a visual Accept does not hide an RT Reject on the map', async ({ page }) => {
  await openWeld(page, 'W-001');
  await startEntry(page);
  await radio(page, 'RT').click();
  await radio(page, 'Reject').click();
  await saveEntry(page);
  await startEntry(page);
  await radio(page, 'VT').click();
  await radio(page, 'Accept').click();
  await saveEntry(page);
  await press(page, 'Back');

  await expect(legend(page)).toContainText('1 Rejected');
  await expect(legend(page)).not.toContainText('Accepted');
  await filterBy(page, 'Rejected');
  await expect(pin(page, 'Weld W-001, Rejected')).toBeVisible();
});

test('beside the map, Save and next steps through the filtered welds', async ({ page }) => {
  await page.setViewportSize({ width: 1200, height: 800 });
  await expect.poll(async () => (await boxOf(sheet(page))).width).toBeGreaterThan(600);
  await openWeld(page, 'W-002');
  await recordEntry(page, 'Reject');
  await filterBy(page, 'Pending');
  await openWeld(page, 'W-001');
  await startEntry(page);
  await radio(page, 'Accept').click();
  await press(page, 'Save and next');
  await expect(text(page, 'Now weld W-003')).toBeVisible();
  await radio(page, 'Hold').click();
  await saveEntry(page);
  await expect(heading(page, 'Weld W-003')).toBeVisible();
  await expect(pin(page, 'Weld W-003, Hold')).toHaveAttribute('aria-current', 'true');
});
