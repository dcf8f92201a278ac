import { answer, button, checkbox, field, fill, press, tab, text } from '../support/controls';
import { createProject } from '../support/projects';
import { expect, test } from '../support/test';
import { addWeld, openWeld, recordEntry, timeline } from '../support/welds';

test.beforeEach(({ page }) => createProject(page));

test('a field with chips shows no empty box, and still takes any text', async ({ page }) => {
  await addWeld(page, { Process: 'Stud', 'Welder ID': '07' });
  await press(page, 'New weld');
  await expect(checkbox(page, 'Stud')).toBeChecked();
  await expect(checkbox(page, 'Stud')).toBeInViewport();
  for (const name of ['Joint type', 'Process', 'Welder ID'])
    await expect(field(page, name)).toBeHidden();
  await expect(field(page, 'Size / length')).toBeVisible();

  await press(page, 'Joint type: Other');
  // On the way, the text is that of the chip T.
  await page.keyboard.type('Tube to plate');
  await press(page, 'Save');
  await openWeld(page, 'W-002');
  await expect(text(page, 'Tube to plate')).toBeVisible();
});

test('a new welder ID on an inspected weld asks whether it is a correction, also in bulk', async ({
  page,
}) => {
  await addWeld(page, { 'Welder ID': 'K77' });
  await openWeld(page, 'W-001');
  await recordEntry(page, 'Accept');
  await press(page, 'Edit weld');
  await fill(page, { 'Welder ID': 'K7' });
  await press(page, 'Save');
  await expect(text(page, '1 saved entry names welder K77.')).toBeVisible();
  await answer(page, 'Yes, it was a mistake');
  await expect(text(page, /^K7$/)).toBeVisible();
  await expect(timeline(page)).not.toContainText('K77');

  await press(page, 'Back');
  await press(page, 'Select');
  await press(page, 'Select all');
  await press(page, 'Edit selected');
  await fill(page, { 'Welder ID': '07, 12' });
  await press(page, 'Save');
  await answer(page, 'No, the welder changed');
  await expect(button(page, /^Weld W-001/)).toContainText('Welders 07, 12');
  await openWeld(page, 'W-001');
  await expect(timeline(page)).toContainText(/Welder at the time\s*K7/);
});

test('a cut-out is not to place, and gets its date and its replacement later', async ({ page }) => {
  await addWeld(page);
  await addWeld(page, { 'Weld ID': 'W-001C' });
  await openWeld(page, 'W-001');
  await press(page, 'Cut out and replace');
  await press(page, 'Remove last');
  await press(page, 'Save');
  await press(page, 'Edit cut-out');
  await page.getByLabel('Cut out on', { exact: true }).fill('2026-12-30');
  await press(page, 'Link an existing weld');
  await answer(page, 'Weld W-001C, Pending');
  await button(page, 'Unlink weld W-001C').waitFor();
  await press(page, 'Save');
  await expect(text(page, 'Cut out on 30 Dec 2026 and replaced by:')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Weld W-001C' })).toBeVisible();
  await press(page, 'Back');
  await tab(page, 'Drawings').click();
  await expect(button(page, 'What is left to do')).toContainText('1 to place');
});
