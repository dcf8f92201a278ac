import type { Page } from '@playwright/test';

import { readPdf } from '../../support/pdf/read-pdf';
import {
  answer,
  browserBack,
  button,
  checkbox,
  fill,
  press,
  radio,
  tab,
  text,
  toggle,
} from '../support/controls';
import { faultyDisk } from '../support/disk';
import { drawingPdf, importDrawing } from '../support/drawings';
import { subscribe } from '../support/paywall';
import { createProject } from '../support/projects';
import { generateReport, shareReport } from '../support/report';
import { drawSignature } from '../support/signature';
import { storedPaths } from '../support/stored-files';
import { expect, test } from '../support/test';
import { addWeld } from '../support/welds';

test.beforeEach(({ page }) => createProject(page));

async function sign(page: Page, name = 'Dana Ortiz') {
  await radio(page, 'Sign this report').click();
  await drawSignature(page);
  await press(page, 'Save');
  await expect(text(page, `Signed by ${name}`)).toBeVisible();
}

function isSigned(bytes: Buffer) {
  const last = readPdf(bytes).pages.at(-1)!;
  const { x, y } = last.texts.find((item) => item.text === 'Signature')!;
  const { colors } = readPdf(bytes, [{ page: last.number, x, y: y - 45, width: 150, height: 35 }]);
  return colors[0]![0] < 100;
}

test('a draft outlasts a restart, is withdrawn by a change, and is then replaced', async ({
  page,
}) => {
  await tab(page, 'Report').click();
  await press(page, 'Generate');
  await button(page, 'Share').waitFor();
  await page.reload();
  await press(page, 'Open last report');
  await expect(text(page, /^Draft · 2 pages/)).toBeVisible();

  await addWeld(page, { 'Weld ID': 'FW-12' });
  await tab(page, 'Report').click();
  await expect(text(page, 'The records have changed')).toBeVisible();
  await expect(button(page, 'Open last report')).toBeHidden();
  await press(page, 'Generate');
  const { name, bytes } = await shareReport(page);
  expect(name).toMatch(/^Bay-3-Columns_Weld-report-001_\d{4}-\d\d-\d\d\.pdf$/);
  expect(readPdf(bytes).text).toContain('FW-12');
  expect(await storedPaths(page, 'reports')).toHaveLength(1);
});

test('the builder’s choices and a signature made there reach the PDF', async ({ page }) => {
  await importDrawing(page, await drawingPdf(), { title: 'Portal frame' });
  await press(page, 'Back');
  await tab(page, 'Report').click();
  await checkbox(page, 'Portal frame').click();
  await toggle(page, 'Photos').click();
  await sign(page);
  // They outlast a look at another tab.
  await tab(page, 'Welds').click();
  const signed = await generateReport(page);
  expect(readPdf(signed).text).toContain('leaves out photos and 1 drawing (Portal frame).');
  expect(isSigned(signed)).toBe(true);

  await press(page, 'New report');
  await radio(page, 'No signature').click();
  expect(isSigned(await generateReport(page))).toBe(false);
});

test('a draft is not offered once it has been signed for or other choices are made', async ({
  page,
}) => {
  await tab(page, 'Report').click();
  await press(page, 'Generate');
  await expect(text(page, 'Full · Not signed')).toBeVisible();
  await press(page, 'Options');
  await radio(page, 'Daily').click();
  await expect(button(page, 'Open last report')).toBeHidden();
  await radio(page, 'Full').first().click();
  await expect(button(page, 'Open last report')).toBeVisible();

  await sign(page);
  await expect(text(page, 'The last draft has other choices or another signature')).toBeVisible();
  await expect(button(page, 'Open last report')).toBeHidden();
  await press(page, 'Keep for later reports');
  await expect(radio(page, 'Saved signature')).toBeChecked();
  await page.reload();
  await expect(text(page, 'Signed by Dana Ortiz')).toBeVisible();
  await expect(button(page, 'Open last report')).toBeHidden();
  expect(isSigned(await generateReport(page))).toBe(true);
});

test('Back from the preview keeps the choices and the signature, and deleting the project still leaves', async ({
  page,
}) => {
  await tab(page, 'Report').click();
  await radio(page, 'Daily').click();
  await sign(page);
  await press(page, 'Generate');
  await button(page, 'Share').waitFor();
  await press(page, 'Back');
  await expect(radio(page, 'Daily')).toBeChecked();
  await expect(text(page, 'Signed by Dana Ortiz')).toBeVisible();

  await press(page, 'Open last report');
  await button(page, 'Share').waitFor();
  await browserBack(page);
  await press(page, 'Open last report');
  await press(page, 'Project options');
  await press(page, 'Delete project');
  await answer(page, /^Delete/);
  await expect(button(page, 'Create project')).toBeVisible();
});

test('a Daily moves on to the new day, unless its day was chosen', async ({ page }) => {
  const day = page.getByLabel('Day', { exact: true });
  async function wakeUpOn(date: string) {
    await page.clock.setSystemTime(`${date}T12:00:00Z`);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }
  await tab(page, 'Report').click();
  await radio(page, 'Daily').click();
  await wakeUpOn('2031-03-04');
  await expect(day).toHaveValue('2031-03-04');
  await day.fill('2031-03-03');
  await wakeUpOn('2031-03-05');
  await press(page, 'Generate');
  expect((await shareReport(page)).name).toBe('Bay-3-Columns_Daily-report-001_2031-03-03.pdf');
});

test('what was chosen and signed passes to no other inspector or project', async ({ page }) => {
  async function chooseAndSign(name?: string) {
    await tab(page, 'Report').click();
    await radio(page, 'Daily').click();
    await sign(page, name);
    await tab(page, 'Drawings').click();
  }
  async function expectForgotten() {
    await tab(page, 'Report').click();
    await expect(text(page, 'Unsigned')).toBeVisible();
    await expect(radio(page, 'Full').first()).toBeChecked();
    await expect.poll(() => storedPaths(page, 'signatures')).toEqual([]);
  }

  await press(page, 'Back');
  await subscribe(page);
  await press(page, /^Bay 3 Columns/);
  await chooseAndSign();
  await press(page, 'Project options');
  await press(page, 'Edit project');
  await press(page, 'New inspector');
  await fill(page, { 'Inspector name': 'Lee Park', 'Certification number': 'CWI 19050001' });
  await press(page, 'Save');
  await expectForgotten();

  await chooseAndSign('Lee Park');
  await press(page, 'Back');
  await press(page, 'New project');
  await fill(page, { 'Project name': 'Bay 4 Columns' });
  await radio(page, /^Lee Park/).click();
  await press(page, 'Save');
  await expectForgotten();
});

test('a character that cannot be printed is named before anything is generated', async ({
  page,
}) => {
  await addWeld(page, { 'Weld ID': 'W-🔥' });
  await tab(page, 'Report').click();
  await press(page, 'Generate');
  await expect(text(page, 'Weld W-🔥: 🔥 (U+1F525)')).toBeVisible();
  expect(await storedPaths(page, 'reports')).toEqual([]);
  await answer(page, 'Generate anyway');
  expect(readPdf((await shareReport(page)).bytes).text).toContain('W-[U+1F525]');
});

for (const way of ['Cancel', 'Back']) {
  test(`${way} leaves no file, even during the last write`, async ({ page }) => {
    const disk = await faultyDisk(page);
    await disk.hold({ ending: '.pdf' });
    await tab(page, 'Report').click();
    await press(page, 'Generate');
    await disk.untilHeld();
    await expect(page.getByRole('progressbar')).toBeVisible();
    await press(page, way);
    await disk.mend();
    await button(page, 'Generate').waitFor();
    expect(await storedPaths(page, 'reports')).toEqual([]);
  });
}

test('a signature that was drawn before the phone turned is ink in the PDF', async ({ page }) => {
  await tab(page, 'Report').click();
  await page.setViewportSize({ width: 844, height: 390 });
  await radio(page, 'Sign this report').click();
  await drawSignature(page);
  await page.setViewportSize({ width: 390, height: 844 });
  await press(page, 'Save');
  await text(page, 'Signed by Dana Ortiz').waitFor();
  expect(isSigned(await generateReport(page))).toBe(true);
});

test('low storage is named, the choices are kept, and no file is left', async ({ page }) => {
  await (await faultyDisk(page)).fill({ ending: '.pdf' });
  await tab(page, 'Report').click();
  await toggle(page, 'Inspection history').click();
  await press(page, 'Generate');
  await expect(page.getByRole('alert')).toContainText('Not enough storage');
  await expect(toggle(page, 'Inspection history')).not.toBeChecked();
  expect(await storedPaths(page, 'reports')).toEqual([]);
});

test('a browser that can share files is given the PDF itself', async ({ page }) => {
  await page.evaluate(() => {
    const share = async ({ files: [file] }: { files: File[] }) =>
      Object.assign(window, { shared: [file!.type, await file!.slice(0, 5).text()] });
    Object.assign(navigator, { canShare: () => true, share });
  });
  await tab(page, 'Report').click();
  await press(page, 'Generate');
  await press(page, 'Share');
  await expect.poll(() => page.evaluate('window.shared')).toEqual(['application/pdf', '%PDF-']);
});

test('an expired certificate is warned of, and blocks nothing', async ({ page }) => {
  await press(page, 'Back');
  await press(page, 'Inspector profiles');
  await press(page, 'Dana Ortiz');
  await page.getByLabel('Certification expiry', { exact: true }).fill('2020-03-01');
  await press(page, 'Save');
  await button(page, 'New inspector').waitFor();
  await press(page, 'Back');
  await press(page, /Bay 3 Columns/);
  await tab(page, 'Report').click();
  await expect(text(page, 'Certification expired on 1 Mar 2020.')).toBeVisible();
  expect(readPdf(await generateReport(page)).text).toContain('Expired 1 Mar 2020');
});
