import type { Page } from '@playwright/test';

import { readPdf } from '../../support/pdf/read-pdf';
import { button, field, heading, radio, tab, text } from '../support/controls';
import { drawingPdf } from '../support/drawings';
import { download } from '../support/files';
import { enter, keyIn, keys, tabTo, type } from '../support/keyboard';
import { boxOf, expectDotAt, pin, sheet } from '../support/map';
import { thumbnails } from '../support/photos';
import { expect, test } from '../support/test';

test.use({
  viewport: { width: 1280, height: 800 },
  deviceScaleFactor: 1,
  hasTouch: false,
  isMobile: false,
});

async function drawByKeys(page: Page) {
  await tabTo(page.getByRole('application', { name: /^Pen/ }));
  await keys(page, 'Space', 'ArrowRight', 'ArrowRight', 'ArrowDown', 'ArrowRight', 'Space');
}

const expectFocusAtTop = (page: Page, title: string) =>
  expect(page.locator('[data-screen]', { has: heading(page, title) })).toBeFocused();

test('the whole job can be done by keyboard alone', async ({ page }) => {
  test.slow();
  await enter(page, 'Create project');
  await type(page, { 'Project name': 'Bay 3 Columns' });
  await enter(page, 'New inspector');
  await type(page, { 'Inspector name': 'Dana Ortiz', 'Certification number': 'CWI 21071234' });
  await enter(page, 'Save');

  await enter(page, 'Import drawing');
  const chooser = page.waitForEvent('filechooser');
  await enter(page, 'PDF file');
  await (await chooser).setFiles(await drawingPdf());
  await type(page, { 'Drawing number': 'S-101' });
  await enter(page, 'Save');

  await enter(page, 'Add weld');
  await expect(button(page, 'Add weld here')).toBeFocused();
  const { width, height } = await boxOf(sheet(page));
  await keys(page, 'ArrowRight', 'ArrowRight', 'ArrowUp', 'Shift+ArrowUp', 'Enter');
  await field(page, 'Weld ID').waitFor();
  await enter(page, 'Save');
  await expectDotAt(page, 'W-001', 0.5 + 32 / width, 0.5 - 18 / height);

  await keyIn(pin(page, 'Weld W-001, Pending'), 'Enter');
  await enter(page, 'Add inspection');
  await keyIn(radio(page, 'Reject'), 'Space');
  await type(page, { Observation: 'Undercut at the toe' });
  await enter(page, 'Take photo');
  await enter(page, 'Capture');
  await keyIn(thumbnails(page), 'Enter');
  await enter(page, 'Mark up');
  await drawByKeys(page);
  await enter(page, 'Done');
  await keys(page, 'Escape');
  await expect(thumbnails(page)).toBeFocused();
  await expect(thumbnails(page).getByTestId('markup')).toBeVisible();
  await enter(page, 'Save');
  await expect(pin(page, 'Weld W-001, Rejected')).toBeVisible();
  await keys(page, 'Escape');
  await expect(button(page, 'Close weld')).toBeHidden();
  await keys(page, 'Escape');

  await keyIn(tab(page, 'Report'), 'Space');
  await keyIn(radio(page, 'Sign this report'), 'Space');
  await drawByKeys(page);
  await enter(page, 'Save');
  await enter(page, 'Generate');
  const report = readPdf((await download(page, 'Share', enter)).bytes);
  expect(report.text).toMatch(/S-101.*W-001.*Undercut at the toe/s);
  const backup = await download(page, 'Back up project', enter);
  expect(backup.bytes.includes('signatures/')).toBe(true);
});

test('the focus goes into each screen and dialog, and Escape brings it back', async ({ page }) => {
  await enter(page, 'Open sample project');
  await expectFocusAtTop(page, 'Pipe Rack 3');
  for (const next of [
    'Back',
    'Drawings',
    'Welds',
    'Report',
    'Back up project',
    'Project options',
  ]) {
    await keys(page, 'Tab');
    await expect(button(page, next).or(page.getByRole('tab', { name: next }))).toBeFocused();
  }
  await keys(page, 'Enter');
  await expect(button(page, 'Edit project')).toBeFocused();
  await keys(page, 'Shift+Tab');
  await expect(button(page, 'Cancel')).toBeFocused();
  await keys(page, 'Escape');
  await expect(button(page, 'Project options')).toBeFocused();

  await keys(page, 'Enter');
  await enter(page, 'Edit project');
  await expectFocusAtTop(page, 'Edit project');
  await type(page, { Client: 'Northside' });
  await keys(page, 'Escape');
  await expect(text(page, 'Discard your changes?')).toBeVisible();
  await expect(button(page, 'Discard')).toBeFocused();
  await keys(page, 'Escape');
  await expect(field(page, 'Client')).toBeFocused();
  await keys(page, 'Escape');
  await enter(page, 'Discard');
  await expect(button(page, 'Project options')).toBeFocused();

  await enter(page, /^Pipe rack bent/);
  await enter(page, 'Select');
  await keyIn(pin(page, /^Weld W-017/), 'Enter');
  await expect(text(page, '1 selected')).toBeVisible();
  await keys(page, 'Escape');
  await enter(page, 'Move');
  await button(page, 'Done').waitFor();
  await keys(page, 'Escape');
  await button(page, 'Add weld').waitFor();
  await keys(page, 'Escape');
  await expect(button(page, /^Pipe rack bent/)).toBeFocused();
});
