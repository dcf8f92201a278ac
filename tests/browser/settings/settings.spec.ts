import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import {
  answer,
  button,
  field,
  fill,
  heading,
  press,
  radio,
  tab,
  text,
  toggle,
} from '../support/controls';
import { pickFiles } from '../support/files';
import { chooseLogo, purchase } from '../support/paywall';
import { createProject } from '../support/projects';
import { readStored, storedPaths } from '../support/stored-files';
import { expect, test } from '../support/test';
import { addWeld, openWeld, recordEntry, startEntry, timeline } from '../support/welds';

async function save(page: Page, list: string) {
  await press(page, 'Save');
  await heading(page, list).waitFor();
}

const violations = async (page: Page) => (await new AxeBuilder({ page }).analyze()).violations;

test('a new status and disposition can be ordered, and then set a weld', async ({ page }) => {
  await press(page, 'Settings');
  await press(page, 'Status labels');
  await press(page, 'Add status');
  await fill(page, { 'Status name': 'accepted' });
  await press(page, 'Save');
  await expect(text(page, '“Accepted” is already in the list.')).toBeVisible();
  await fill(page, { 'Status name': 'Reworked' });
  await radio(page, 'Red').click();
  await radio(page, 'Cross').click();
  await expect(text(page, '“Rejected” has this colour and mark.')).toBeVisible();
  await radio(page, 'Purple').click();
  expect(await violations(page)).toEqual([]);
  await save(page, 'Status labels');
  await press(page, 'Move Reworked up');
  await expect(button(page, 'Move Hold down')).toBeDisabled();
  await expect(button(page, 'Move Reworked down')).toBeEnabled();
  expect(await violations(page)).toEqual([]);
  await press(page, 'Back');

  await press(page, 'Dispositions');
  await press(page, 'Add disposition');
  await fill(page, { 'Disposition name': 'Cut' });
  await radio(page, 'Reworked').click();
  await save(page, 'Dispositions');
  await page.goto('/');
  await createProject(page);
  await addWeld(page);
  await openWeld(page, 'W-001');
  await recordEntry(page, 'Cut');
  await press(page, 'Back');
  await expect(button(page, 'Weld W-001, Reworked')).toBeVisible();
});

test('a disposition in use can be renamed and hidden, and history keeps its words', async ({
  page,
}) => {
  await createProject(page);
  await addWeld(page);
  await openWeld(page, 'W-001');
  await recordEntry(page, 'Reject');
  await page.goto('/settings/dispositions');
  await press(page, 'Reject');
  await expect(text(page, 'In use in your records')).toBeVisible();
  await expect(button(page, 'Delete disposition')).toBeHidden();
  await fill(page, { 'Disposition name': 'Waived' });
  await radio(page, 'Accepted').click();
  await toggle(page, 'Hidden').click();
  await save(page, 'Dispositions');
  await expect(button(page, 'Waived')).toContainText('Hidden');

  await page.goto('/');
  await press(page, /^Bay 3 Columns,/);
  await tab(page, 'Welds').click();
  await press(page, 'Weld W-001, Rejected');
  await expect(timeline(page)).toContainText(['Reject']);
  await expect(text(page, 'Waived')).toBeHidden();
  await startEntry(page);
  await expect(radio(page, 'Accept')).toBeVisible();
  await expect(radio(page, 'Waived')).toBeHidden();
});

test('unused labels can be deleted, and Pending only renamed and recoloured', async ({ page }) => {
  await press(page, 'Settings');
  for (const [list, noun] of [
    ['Dispositions', 'disposition'],
    ['Status labels', 'status'],
  ]) {
    await press(page, list!);
    await press(page, 'Hold');
    await press(page, `Delete ${noun}`);
    await answer(page, 'Delete');
    await heading(page, list!).waitFor();
    await expect(button(page, 'Hold')).toBeHidden();
    await press(page, 'Back');
  }
  await press(page, 'Status labels');
  await press(page, 'Pending');
  await fill(page, { 'Status name': 'Open' });
  for (const absent of [
    toggle(page, 'Hidden'),
    radio(page, 'Tick'),
    button(page, 'Delete status'),
  ]) {
    await expect(absent).toBeHidden();
  }
  await save(page, 'Status labels');
  await expect(button(page, 'Open')).toBeVisible();
});

test('branding is for subscribers, and keeps one logo, on white', async ({ page }) => {
  await press(page, 'Settings');
  await button(page, 'Upgrade').waitFor();
  await expect(button(page, 'Branding')).toBeHidden();
  expect(await violations(page)).toEqual([]);
  await press(page, 'Upgrade');
  await purchase(page);
  await press(page, 'Branding');

  await pickFiles(page, 'Choose logo', {
    name: 'notes.png',
    mimeType: 'image/png',
    buffer: Buffer.from('no'),
  });
  await expect(text(page, '“notes.png” is not a picture')).toBeVisible();
  await chooseLogo(page);
  await button(page, 'Remove logo').waitFor();
  await fill(page, { 'Company name': 'Ortiz Inspection' });
  await save(page, 'Settings');

  const [path, ...others] = await storedPaths(page, 'branding/');
  expect(others).toEqual([]);
  const corner = await page.evaluate(
    async (bytes) => {
      const pen = new OffscreenCanvas(1, 1).getContext('2d')!;
      pen.drawImage(await createImageBitmap(new Blob([Uint8Array.from(bytes)])), 0, 0);
      return [...pen.getImageData(0, 0, 1, 1).data];
    },
    [...(await readStored(page, path!))],
  );
  expect(corner).toEqual([255, 255, 255, 255]);

  await press(page, 'End subscription');
  await expect(button(page, 'Branding')).toBeHidden();
  await page.goto('/settings/branding');
  await press(page, 'Upgrade');
  await purchase(page);
  await expect(field(page, 'Company name')).toHaveValue('Ortiz Inspection');
  await press(page, 'Remove logo');
  await press(page, 'Save');
  await expect.poll(() => storedPaths(page, 'branding/')).toEqual([]);
});
