import type { Page } from '@playwright/test';

import { readPdf } from '../../support/pdf/read-pdf';
import { answer, button, field, fill, heading, press, radio, tab, text } from '../support/controls';
import { createProject } from '../support/projects';
import { generateReport, shareReport } from '../support/report';
import { storedPaths } from '../support/stored-files';
import { expect, test } from '../support/test';
import { addWeld, openWeld, recordEntry } from '../support/welds';

test('sharing issues a report, which never changes, and whose line outlasts its file', async ({
  page,
}) => {
  await createProject(page);
  await tab(page, 'Report').click();
  await press(page, 'Number and details');
  await fill(page, { 'Report number': 'VT-014' });
  await press(page, 'Examination details');
  await fill(page, { Lighting: '1,000 lux' });
  await press(page, 'Save');
  const first = await generateReport(page);
  expect(readPdf(first).pages[0]!.text).toMatch(/Report number VT-014.*Lighting 1,000 lux/);
  await expect(text(page, /^Issued /)).toBeVisible();

  await press(page, 'New report');
  await press(page, 'Number and details');
  await expect(field(page, 'Report number')).toHaveValue('');
  await fill(page, { 'Report number': 'vt-014' });
  await expect(text(page, 'Report VT-014 has been issued.')).toBeVisible();
  await fill(page, { 'Report number': '' });
  await addWeld(page, { 'Weld ID': 'FW-12' });
  expect(readPdf(await generateReport(page)).text).toMatch(/VT-015.*1,000 lux.*FW-12/s);

  await press(page, 'New report');
  await press(page, 'Issued reports');
  await press(page, 'Report VT-014');
  expect((await shareReport(page)).bytes.equals(first)).toBe(true);
  await press(page, 'Back');
  await press(page, 'Remove the file of report VT-014');
  await answer(page, 'Remove file');
  await expect(button(page, 'Report VT-014')).toContainText('file removed');
  expect(await storedPaths(page, 'reports')).toEqual([expect.stringContaining('VT-015')]);
});

test('a change to what was issued shows on the weld, on the project and in the next report', async ({
  page,
}) => {
  await createProject(page);
  await addWeld(page, { 'Weld ID': 'FW-12' });
  await openWeld(page, 'FW-12');
  await recordEntry(page, 'Reject', 'Undercut at the toe');
  await press(page, 'Back');
  await generateReport(page);

  await tab(page, 'Welds').click();
  await openWeld(page, 'FW-12');
  await press(page, 'Edit weld');
  await press(page, 'Save');
  await button(page, 'Add reinspection').waitFor();
  await expect(heading(page, 'Amendments')).toBeHidden();
  await press(page, 'Edit weld');
  await fill(page, { 'Weld ID': 'FW-21' });
  await press(page, 'Save');
  await expect(text(page, /Was: FW-12\s+Now: FW-21/)).toBeVisible();
  await press(page, 'Delete weld');
  await answer(page, 'Delete');

  await tab(page, 'Report').click();
  await press(page, 'Amendments');
  await expect(text(page, 'FW-21 · Entry deleted')).toBeVisible();
  await expect(text(page, 'Undercut at the toe')).toBeVisible();
  await press(page, 'Back');
  expect(readPdf(await generateReport(page)).text).toMatch(
    /Weld ID FW-12 FW-21.*Printed in report 001.*Undercut at the toe/s,
  );
});

for (const [timezoneId, offset] of [
  ['America/Los_Angeles', '-08:00'],
  ['Pacific/Auckland', '+13:00'],
]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });
    test('an entry at 23:30 is in that day’s report, and one after midnight is not', async ({
      page,
    }) => {
      await createProject(page);
      for (const [code, time] of [
        ['LATE', '2027-01-05T23:30'],
        ['NEXT', '2027-01-06T00:30'],
      ]) {
        await page.clock.setSystemTime(`${time}:00${offset}`);
        await addWeld(page, { 'Weld ID': code! });
        await openWeld(page, code!);
        await recordEntry(page, 'Accept');
        await press(page, 'Back');
      }
      await tab(page, 'Report').click();
      await radio(page, 'Daily').click();
      await expect(page.getByLabel('Day', { exact: true })).toHaveValue('2027-01-06');
      await page.getByLabel('Day', { exact: true }).fill('2027-01-05');
      const pdf = readPdf(await generateReport(page));
      expect(pdf.text).toMatch(/5 Jan 2027.*1 weld: 1 Accepted.*LATE VT Accept/s);
      expect(pdf.text).not.toContain('NEXT');
    });
  });
}

/** As heavy as a job with many photos: each file gets a second copy of its end, 4 MB further on. */
const padPhotos = async (page: Page) =>
  page.evaluate(async () => {
    const root = await (await navigator.storage.getDirectory()).getDirectoryHandle('files');
    for await (const handle of (await root.getDirectoryHandle('photos')).values()) {
      if (handle.kind !== 'file') continue;
      const file = await handle.getFile();
      if ((await createImageBitmap(file)).width <= 640) continue;
      const writer = await handle.createWritable();
      await writer.write(new Blob([file, new Uint8Array(4e6), file.slice(-2)]));
      await writer.close();
    }
  });

test('past 20 MB the builder offers the small photos, and its estimate holds', async ({ page }) => {
  await press(page, 'Open sample project');
  await tab(page, 'Report').click();
  const summary = text(page, /^20 welds · about \d+ KB/);
  await expect(summary).toBeVisible();
  await expect(button(page, 'Use 640 px photos')).toBeHidden();

  await padPhotos(page);
  await page.reload();
  await expect(text(page, /About 28\.\d MB is too large for most email/)).toBeVisible();
  await press(page, 'Use 640 px photos');
  const kilobytes = Number(/about (\d+)/.exec(await summary.innerText())![1]);
  const bytes = await generateReport(page);
  expect(Math.abs((kilobytes * 1000) / bytes.length - 1)).toBeLessThan(0.15);
  const widths = readPdf(bytes).pages.flatMap(({ pictures }) => pictures.map((p) => p.widthPx));
  expect(widths).toEqual(Array(7).fill(640));
});
