import {
  button,
  checkbox,
  field,
  fill,
  heading,
  press,
  radio,
  tab,
  text,
} from '../support/controls';
import { doubleTap } from '../support/fingers';
import { middleOf } from '../support/map';
import { takePhoto } from '../support/photos';
import { createProject } from '../support/projects';
import { storedPaths } from '../support/stored-files';
import { expect, test } from '../support/test';
import {
  addWeld,
  expectWelds,
  openWeld,
  recordEntry,
  startEntry,
  timeline,
} from '../support/welds';

test.beforeEach(async ({ page }) => {
  await createProject(page);
  await addWeld(page, { 'Welder ID': '07', 'Size / length': '5/16' });
  await addWeld(page, { 'Welder ID': '12' });
  await addWeld(page);
});

test('one entry with a photo goes on every selected weld, and Undo takes it all back', async ({
  page,
}) => {
  await openWeld(page, 'W-002');
  await recordEntry(page, 'Reject');
  await press(page, 'Back');
  await press(page, 'Select');
  await checkbox(page, 'Weld W-001, Pending').click();
  await checkbox(page, 'Weld W-002, Rejected').click();
  await press(page, 'Inspect selected');
  await expect(page.getByRole('group', { name: 'Present statuses' })).toContainText(
    '1 Pending1 Rejected',
  );
  await expect(page.getByRole('radio', { checked: true })).toHaveText(['VT']);
  await radio(page, 'Accept').click();
  await checkbox(page, 'Close these open items too').click();
  await takePhoto(page);
  await press(page, 'Save');
  await expect(button(page, /, Accepted$/)).toHaveCount(2);
  expect(await storedPaths(page, 'photos')).toHaveLength(2);

  await press(page, 'Undo');
  await expect(button(page, 'Weld W-002, Rejected')).toBeVisible();
  await expect(button(page, /, Pending$/)).toHaveCount(2);
  await expect.poll(() => storedPaths(page, 'photos')).toEqual([]);
});

test('a bulk edit sets what was changed and leaves each weld the rest', async ({ page }) => {
  await press(page, 'Select');
  await press(page, 'Select all');
  await expect(text(page, '3 selected')).toBeVisible();
  await press(page, 'Edit selected');
  await expect(checkbox(page, '5/16')).toBeChecked();
  for (const welder of ['07', '12']) await expect(checkbox(page, welder)).not.toBeChecked();
  await fill(page, { 'Size / length': '3/8' });
  await press(page, 'Save');
  await expect(button(page, /^Weld W-001/)).toContainText('3/8 · No pin yet · Welder 07');
  await expect(button(page, /^Weld W-002/)).toContainText('3/8 · No pin yet · Welder 12');
  await press(page, 'Undo');
  await expect(button(page, /^Weld W-002/)).toContainText('5/16 · No pin yet · Welder 12');
});

test('Save and next steps through the filtered welds, each with a clean form', async ({ page }) => {
  await openWeld(page, 'W-002');
  await recordEntry(page, 'Hold');
  await press(page, 'Back');
  await checkbox(page, 'Pending').click();
  await expect(button(page, /^Weld .*,/)).toHaveCount(2);
  await openWeld(page, 'W-001');
  await startEntry(page);
  await radio(page, 'Accept').click();
  await fill(page, { Observation: 'Sound' });
  await press(page, 'Save and next');
  await expect(text(page, /^Weld W-003$/)).toBeVisible();
  await expect(field(page, 'Observation')).toHaveValue('');
  await expect(button(page, 'Save and next')).toBeHidden();
  await radio(page, 'Reject').click();
  await press(page, 'Save');
  await expect(heading(page, 'Weld W-003')).toBeVisible();
  await expect(timeline(page)).toHaveText([/^Reject/]);
});

test('the second of two taps on Save and next saves nothing on the next weld', async ({ page }) => {
  await openWeld(page, 'W-001');
  await startEntry(page);
  await radio(page, 'Accept').click();
  await doubleTap(page, await middleOf(button(page, 'Save and next')), {
    async between() {
      await expect(text(page, 'Now weld W-002')).toBeVisible();
      await expect(radio(page, 'Accept')).not.toBeChecked();
    },
  });

  // A later tap counts, even on an empty form.
  await press(page, 'Save');
  await expect(heading(page, 'Weld W-002')).toBeVisible();
  await expect(timeline(page)).toHaveText([/^No disposition/]);
});

test('each count of what is left to do opens its list', async ({ page }) => {
  await openWeld(page, 'W-002');
  await startEntry(page);
  await page.getByLabel('Follow-up date').fill('2020-01-01');
  await press(page, 'Save');
  await expect(text(page, 'Follow-up overdue since 1 Jan 2020.')).toBeVisible();
  await press(page, 'Back');
  await tab(page, 'Drawings').click();
  await press(page, 'What is left to do');
  await press(page, 'Follow-ups overdue, 1');
  await expectWelds(page, 'W-002, Pending');
  await press(page, 'Back');
  await press(page, 'Welder 07, 1');
  await expectWelds(page, 'W-001, Pending');
});
