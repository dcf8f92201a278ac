import { answer, button, fill, press, text } from '../support/controls';
import { createProject } from '../support/projects';
import { drawSignature } from '../support/signature';
import { readStored, storedPaths } from '../support/stored-files';
import { expect, test } from '../support/test';

test.describe('a new profile', () => {
  test.beforeEach(async ({ page }) => {
    await press(page, 'Inspector profiles');
    await press(page, 'New inspector');
    await fill(page, { 'Inspector name': 'Dana Ortiz' });
  });

  test('an empty pad cannot be saved, nor one that was cleared', async ({ page }) => {
    await press(page, 'Add signature');
    await drawSignature(page);
    await press(page, 'Clear');
    await press(page, 'Save');
    await expect(text(page, 'The pad is empty.')).toBeVisible();
    expect(await storedPaths(page)).toEqual([]);
  });

  test('a signature survives turning the phone', async ({ page }) => {
    await page.setViewportSize({ width: 844, height: 390 });
    await press(page, 'Add signature');
    await drawSignature(page);
    await page.setViewportSize({ width: 390, height: 844 });
    const ink = page.getByTestId('signature-pad').locator('path');
    await expect(ink).toBeInViewport({ ratio: 1 });
    await press(page, 'Save');
    await button(page, 'Sign again').waitFor();
    await press(page, 'Save');
    await button(page, 'Dana Ortiz').waitFor();
    await page.reload();
    await button(page, 'Dana Ortiz').waitFor();
    const [path] = await storedPaths(page, 'signatures');
    expect(String(await readStored(page, path!)).split('Q').length).toBeGreaterThan(30);
  });

  test('a signature on a discarded form leaves no file', async ({ page }) => {
    await press(page, 'Add signature');
    await drawSignature(page);
    await press(page, 'Save');
    await button(page, 'Sign again').waitFor();
    await press(page, 'Back');
    await answer(page, 'Discard');
    await expect.poll(() => storedPaths(page)).toEqual([]);
  });

  test('an expired certificate warns and blocks nothing', async ({ page }) => {
    await page.getByLabel('Certification expiry').fill('2020-06-30');
    await expect(text(page, 'Certification expired on 30 Jun 2020.')).toBeVisible();
    await press(page, 'Save');
    await expect(button(page, 'Dana Ortiz')).toContainText('expired');
  });
});

test('a profile in use is archived, and can be used again', async ({ page }) => {
  await createProject(page);
  await press(page, 'Back');
  await press(page, 'Inspector profiles');
  await press(page, 'Dana Ortiz');
  await press(page, 'Archive profile');
  await answer(page, 'Archive');
  await expect(button(page, 'Dana Ortiz')).toContainText('Archived');
  await press(page, 'Dana Ortiz');
  await press(page, 'Use profile again');
  await expect(button(page, 'Archive profile')).toBeVisible();
});
