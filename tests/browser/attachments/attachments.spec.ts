import type { Page } from '@playwright/test';

import { readPdf } from '../../support/pdf/read-pdf';
import {
  chooseAttachment,
  labReportFile,
  openAttachments,
  openPackageBuilder,
} from '../support/attachments';
import { answer, button, fill, heading, press, radio, tab, text } from '../support/controls';
import { asPdfFile, drawingPicture, pickSheetFile } from '../support/drawings';
import { download } from '../support/files';
import { createProject } from '../support/projects';
import { shareReport } from '../support/report';
import { storedPaths, untilStored } from '../support/stored-files';
import { expect, test } from '../support/test';
import { addWeld, openWeld, saveEntry, startEntry } from '../support/welds';

const expectFiles = (page: Page, count: number) =>
  expect.poll(() => storedPaths(page, 'attachments/')).toHaveLength(count);

async function startRadiograph(page: Page, weldId: string) {
  await addWeld(page);
  await openWeld(page, weldId);
  await startEntry(page);
  await radio(page, 'RT').click();
  await radio(page, 'Accept').click();
  await fill(page, { 'Report number': 'RT-14' });
}

test.beforeEach(({ page }) => createProject(page));

test('a job with no piping meets no attachment in a visual entry, and no package', async ({
  page,
}) => {
  await tab(page, 'Report').click();
  await button(page, 'Filters').waitFor();
  await expect(button(page, 'Turnover package')).toHaveCount(0);
  await addWeld(page);
  await openWeld(page, 'W-001');
  await startEntry(page);
  await button(page, 'Take photo').waitFor();
  await expect(button(page, 'Attach file')).toHaveCount(0);
});

test('a lab’s report outlasts a restart in its form, and is stored once however it is cited', async ({
  page,
}) => {
  const report = await labReportFile('RT-14', { pages: 2 });
  await startRadiograph(page, 'W-001');
  await chooseAttachment(page, report);
  await button(page, 'RT-14').waitFor();
  await untilStored(page, '"name":"RT-14"');
  await page.goto('/');
  await press(page, 'RT-14');
  await expect(page.getByRole('dialog').getByRole('img', { name: 'Page 1' })).toBeVisible();
  await page.keyboard.press('Escape');
  await saveEntry(page);
  await press(page, 'Back');

  await startRadiograph(page, 'W-002');
  await chooseAttachment(page, { ...report, name: 'RT-14 (1).pdf' });
  await button(page, 'RT-14').waitFor();
  await saveEntry(page);
  await press(page, 'Back');

  await startRadiograph(page, 'W-003');
  await press(page, 'Attach file');
  await answer(page, 'Already in this project');
  await press(page, 'RT-14');
  await saveEntry(page);
  await press(page, 'Remove RT-14');
  await expect(text(page, 'It stays attached in 2 other places.')).toBeVisible();
  await answer(page, 'Remove');
  await expect(button(page, 'RT-14')).toHaveCount(0);
  await press(page, 'Back');
  await expectFiles(page, 1 + 2);

  await openAttachments(page);
  await expect(button(page, 'RT-14')).toContainText(/2 pages.*Welds W-001, W-002$/);
  await press(page, 'Edit RT-14');
  expect((await download(page, 'Share file')).bytes).toEqual(report.buffer);
  await press(page, 'Delete attachment');
  await answer(page, 'Delete');
  await heading(page, 'No attachments yet').waitFor();
  await expectFiles(page, 0);
});

test('a report that comes later goes on every entry of its number, and its reissue replaces it', async ({
  page,
}) => {
  await startRadiograph(page, 'W-001');
  await saveEntry(page);
  await press(page, 'Back');
  await startRadiograph(page, 'W-002');
  await saveEntry(page);
  await press(page, 'Entry options');
  await chooseAttachment(page, await labReportFile('RT-14', { pages: 2 }));
  await answer(page, 'Attach to 2 entries');
  await button(page, 'RT-14').waitFor();
  await press(page, 'Back');

  await openAttachments(page);
  await press(page, 'Edit RT-14');
  await press(page, 'Replace file');
  await pickSheetFile(page, await labReportFile('RT-14R1'));
  await answer(page, 'Replace');
  await text(page, /PDF · 1 page ·/).waitFor();
  await fill(page, { 'Attachment name': 'RT-14, reissued' });
  await press(page, 'Save');
  await expect(button(page, 'RT-14, reissued')).toContainText('Welds W-001, W-002');
  await expectFiles(page, 1 + 1);
  await press(page, 'Back');

  await openPackageBuilder(page);
  await press(page, 'Generate');
  const pdf = readPdf((await shareReport(page)).bytes);
  expect(pdf.pages.at(-1)!.text).toMatch(/report RT-14R1.*REVIEWED.*A1\s+RT-14, reissued/s);
});

test('a picture picked twice is stored once, and a form that is left keeps none', async ({
  page,
}) => {
  await startRadiograph(page, 'W-001');
  await chooseAttachment(page, drawingPicture());
  await button(page, 'frame').waitFor();
  await press(page, 'Back');
  await answer(page, /^Discard/);
  await expectFiles(page, 0);
  await press(page, 'Back');

  await openAttachments(page);
  await chooseAttachment(page, drawingPicture());
  await button(page, 'frame').waitFor();
  await chooseAttachment(page, { ...drawingPicture(), name: 'copy.png' });
  await text(page, 'That file is in this project already, as frame.').waitFor();
  await expectFiles(page, 1);
});

test('a file that is no PDF is refused in a drawing’s words', async ({ page }) => {
  await openAttachments(page);
  await chooseAttachment(page, asPdfFile(Buffer.from('Not a PDF'), 'letter.pdf'));
  await expect(text(page, /This PDF can't be opened/)).toBeVisible();
  await expectFiles(page, 0);
});

test('an attachment whose file is gone is named before the package is made', async ({ page }) => {
  await addWeld(page);
  await openAttachments(page);
  await chooseAttachment(page, drawingPicture());
  await button(page, 'frame').waitFor();
  await page.evaluate(async () => {
    const files = await (await navigator.storage.getDirectory()).getDirectoryHandle('files');
    await files.removeEntry('attachments', { recursive: true });
  });
  await press(page, 'Back');
  await openPackageBuilder(page);
  await press(page, 'Generate');
  await expect(page.getByRole('dialog')).toContainText(/1 attachment cannot be copied.*frame/);
  expect(await storedPaths(page, 'reports/')).toEqual([]);
  await answer(page, 'Generate without it');
  expect(readPdf((await shareReport(page)).bytes).text).toContain('Not included: frame.');
});
