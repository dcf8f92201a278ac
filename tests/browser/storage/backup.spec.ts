import type { Page } from '@playwright/test';

import { answer, button, heading, press, tab, text, toggle } from '../support/controls';
import { download, pickFiles } from '../support/files';
import { openOtherDevice } from '../support/other-device';
import { tapAtHumanPace } from '../support/pace';
import { takePhoto, thumbnails } from '../support/photos';
import { createProject } from '../support/projects';
import { storedPaths } from '../support/stored-files';
import { expect, test } from '../support/test';
import { addWeld, openWeld, saveEntry, startEntry } from '../support/welds';

async function restore(page: Page, name: string, buffer: Buffer) {
  await pickFiles(page, 'Restore backup', { name, mimeType: 'application/zip', buffer });
}

test('one file moves a job to another device', async ({ page, browser, baseURL }) => {
  await createProject(page);
  await addWeld(page);
  await openWeld(page, 'W-001');
  await startEntry(page);
  await takePhoto(page);
  await saveEntry(page);
  await press(page, 'Back');
  await tab(page, 'Drawings').click();
  await expect(text(page, 'Not backed up yet.')).toBeVisible();
  const { name, bytes: zip } = await download(page, 'Back up project');
  expect(name).toMatch(/^Bay-3-Columns_Weld-backup_\d{4}-\d\d-\d\d_\d{4}\.zip$/);
  await expect(text(page, /^Backed up /)).toBeVisible();

  const other = await openOtherDevice(browser, { baseURL });
  await restore(other, 'half.zip', zip.subarray(0, zip.length / 2));
  await expect(text(other, '“half.zip” is cut short or damaged.')).toBeVisible();
  await answer(other, 'Close');
  await restore(other, 'job.zip', zip);
  await expect(heading(other, 'Bay 3 Columns')).toBeVisible();
  await tab(other, 'Welds').click();
  await openWeld(other, 'W-001');
  await expect(thumbnails(other)).toHaveCount(1);
  expect(await storedPaths(other)).toEqual(await storedPaths(page, 'photos'));

  await tapAtHumanPace(other);
  await other.goto('/');
  await restore(other, 'job.zip', zip);
  await answer(other, 'Keep both');
  await expect(heading(other, 'Bay 3 Columns (restored)')).toBeVisible();
  await press(other, 'Back');
  await expect(button(other, /^Bay 3 Columns.*1 weld/)).toHaveCount(2);
  await other.close();
});

test('a backup that went to a share sheet counts only once the user says it was saved', async ({
  page,
}) => {
  await createProject(page);
  await addWeld(page);
  await tab(page, 'Drawings').click();
  await page.evaluate(() => {
    navigator.canShare = () => true;
    navigator.share = async () => {
      const isFirst = !sessionStorage.wasShared;
      sessionStorage.wasShared = 'yes';
      if (isFirst) throw new DOMException('Share canceled', 'AbortError');
    };
  });
  await press(page, 'Back up project');
  await page.waitForFunction(() => sessionStorage.wasShared);
  await press(page, 'Make a backup');
  await answer(page, 'Not saved');
  await expect(text(page, 'Not backed up yet.')).toBeVisible();
  await press(page, 'Back up project');
  await answer(page, 'Yes, it was saved');
  await expect(text(page, /^Backed up /)).toBeVisible();
});

test('a restore asks before this device’s switches take an open item away', async ({ page }) => {
  await press(page, 'Open sample project');
  const { bytes } = await download(page, 'Back up project');
  await page.goto('/settings/statuses/hold');
  await toggle(page, 'Open item').click();
  await press(page, 'Save');
  await expect(toggle(page, 'Open item')).toBeHidden();

  await page.goto('/');
  await restore(page, 'job.zip', bytes);
  await answer(page, 'Keep both');
  await expect(text(page, '“Hold” is an open item in the backup')).toBeVisible();
  await answer(page, 'Keep them open');
  await expect(heading(page, 'Pipe Rack 3 (restored)')).toBeVisible();
  await tab(page, 'Welds').click();
  await expect(text(page, 'Hold (2)').first()).toBeVisible();
});
