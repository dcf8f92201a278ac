import type { Page } from '@playwright/test';

import { answer, button, field, fill, heading, press, radio, tab, text } from '../support/controls';
import { chooseDrawingFile, drawingPdf, importDrawing, mapHeader } from '../support/drawings';
import { dotPlace, pinWeld } from '../support/map';
import { takePhoto, thumbnails } from '../support/photos';
import { createProject } from '../support/projects';
import { chooseRevisionFile, FEATURES, issueOfFrame, setPoint } from '../support/revisions';
import { storedPaths, untilStored } from '../support/stored-files';
import { expect, test } from '../support/test';
import { addWeld, expectWelds, openWeld, saveEntry, startEntry, timeline } from '../support/welds';

/** Ends the page with no chance to tidy up, and launches the app again from its home address. */
const relaunch = (page: Page) => page.goto('/');

test.beforeEach(({ page }) => createProject(page));

test.describe('an entry', () => {
  test.beforeEach(async ({ page }) => {
    await addWeld(page);
    await addWeld(page);
    await openWeld(page, 'W-001');
    await startEntry(page);
  });

  test('killed while the camera is open, it reopens with its typing and its photo', async ({
    page,
  }) => {
    await takePhoto(page);
    await radio(page, 'Reject').click();
    await fill(page, { Observation: 'Undercut at the north toe' });
    await press(page, 'Take photo');
    await button(page, 'Capture').waitFor();
    await relaunch(page);

    await expect(field(page, 'Observation')).toHaveValue('Undercut at the north toe');
    await expect(radio(page, 'Reject')).toBeChecked();
    await saveEntry(page);
    await expect(timeline(page)).toHaveText([/Undercut at the north toe/]);
    await expect(thumbnails(page).locator('img')).toHaveJSProperty('complete', true);
    await press(page, 'Back');
    await expectWelds(page, 'W-001, Rejected', 'W-002, Pending');

    await relaunch(page);
    await expect(heading(page, 'Projects')).toBeVisible();
    expect(await storedPaths(page, 'photos')).toHaveLength(2);
  });

  test('its draft never appears on another weld, and goes with its photo when discarded', async ({
    page,
  }) => {
    await takePhoto(page);
    await fill(page, { Observation: 'For the first weld only' });
    await press(page, 'Take photo');
    await press(page, 'Cancel');
    const form = page.url();
    await page.goto(form.replace(/\/welds\/.*/, '/inspectors'));
    await press(page, 'Back');
    await press(page, /Bay 3/);
    await tab(page, 'Welds').click();
    await openWeld(page, 'W-002');
    await startEntry(page);
    await expect(field(page, 'Observation')).toHaveValue('');
    await expect(thumbnails(page)).toHaveCount(0);

    await page.goto(form);
    await expect(field(page, 'Observation')).toHaveValue('For the first weld only');
    await press(page, 'Back');
    await answer(page, 'Discard');
    await expect.poll(() => storedPaths(page)).toEqual([]);
  });
});

test('a bulk entry comes back for the same welds', async ({ page }) => {
  await addWeld(page);
  await addWeld(page);
  await press(page, 'Select');
  await press(page, 'Select all');
  await expect(text(page, '2 selected')).toBeVisible();
  await press(page, 'Inspect selected');
  await radio(page, 'Accept').click();
  await fill(page, { Observation: 'Both sound' });
  await untilStored(page, 'Both sound');
  await relaunch(page);
  await expect(heading(page, 'Inspect 2 welds')).toBeVisible();
  await press(page, 'Save');
  await expectWelds(page, 'W-001, Accepted', 'W-002, Accepted');
});

test('a drawing that was being named comes back with its sheet', async ({ page }) => {
  await chooseDrawingFile(page, await drawingPdf());
  await fill(page, { Title: 'Column line C' });
  await untilStored(page, '"thumbnailPath":');
  await untilStored(page, 'Column line C');
  await relaunch(page);
  await expect(field(page, 'Title')).toHaveValue('Column line C');
  await press(page, 'Save');
  await expect(page.getByTestId('sheet')).toBeVisible();
  expect(await storedPaths(page, 'drawings')).toHaveLength(3);
});

test('several pages that were being named come back, and their file goes once they are saved', async ({
  page,
}) => {
  await chooseDrawingFile(page, await drawingPdf({ pages: 3 }));
  await press(page, 'Several pages');
  await press(page, 'Select all');
  await page.getByRole('checkbox', { name: 'Page 2' }).click();
  await press(page, 'Continue');
  await fill(page, { 'Drawing number, page 1': 'S-109', 'Title, page 3': 'Gable' });
  await untilStored(page, 'Gable');
  await relaunch(page);
  await expect(field(page, 'Title, page 3')).toHaveValue('Gable');
  await press(page, 'Save');
  await expect(button(page, /, 0 welds$/)).toContainText([/S-109/, /S-111Gable/]);
  await expect.poll(() => storedPaths(page, 'imports')).toEqual([]);
  await relaunch(page);
  await expect(heading(page, 'Projects')).toBeVisible();
});

test('a revision comes back with its sheet, its label and its matched points', async ({ page }) => {
  const [a, b] = [await issueOfFrame(), await issueOfFrame({ shift: { x: 60, y: -40 } })];
  await importDrawing(page, a.file, { number: 'S-101', revision: 'A' });
  const joint = a.placeOf(FEATURES.leftKnee);
  await pinWeld(page, joint.x, joint.y, 'W-1');
  await chooseRevisionFile(page, b.file);
  await fill(page, { Revision: 'IFC' });
  await press(page, 'Continue');
  await press(page, 'Match points');
  for (const feature of [FEATURES.leftFoot, FEATURES.rightTop])
    for (const issue of [a, b]) await setPoint(page, issue.placeOf(feature));
  await untilStored(page, '"match":[');
  await relaunch(page);
  await expect(field(page, 'Revision')).toHaveValue('IFC');
  await press(page, 'Continue');
  await press(page, 'Save');
  await expect(mapHeader(page, 'S-101', 'IFC')).toBeVisible();
  await expect
    .poll(async () => (await dotPlace(page, 'W-1')).x)
    .toBeCloseTo(b.placeOf(FEATURES.leftKnee).x, 2);
});
