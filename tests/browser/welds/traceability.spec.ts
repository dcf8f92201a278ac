import {
  button,
  checkbox,
  field,
  fill,
  heading,
  press,
  radio,
  text,
  toggle,
} from '../support/controls';
import { createProject } from '../support/projects';
import { expect, test } from '../support/test';
import { addWeld, expectWelds, openWeld, saveEntry, startEntry, timeline } from '../support/welds';

test.beforeEach(({ page }) => createProject(page));

test('an RT Reject followed by a VT Accept is still Rejected', async ({ page }) => {
  await addWeld(page);
  await addWeld(page);
  await openWeld(page, 'W-001');
  await startEntry(page);
  await radio(page, 'RT').click();
  await fill(page, { 'Report number': 'RT-0412' });
  await radio(page, 'Reject').click();
  await checkbox(page, 'Porosity').click();
  await saveEntry(page);

  await startEntry(page);
  await expect(radio(page, 'RT')).toBeChecked();
  await radio(page, 'VT').click();
  await radio(page, 'Accept').click();
  await expect(text(page, 'Status will be Rejected: RT decides it.')).toBeVisible();
  await saveEntry(page);
  await expect(timeline(page)).toHaveText([
    /^Accept · VTInitial/,
    /^Reject · RT.*Porosity.*RT-0412/,
  ]);

  await press(page, 'Back');
  await checkbox(page, 'Rejected').click();
  await expectWelds(page, 'W-001, Rejected');
  await press(page, 'Back');
  await expect(button(page, /Bay 3/)).toContainText('1 Pending1 Rejected');
});

test('a repair, a second reject and a cut-out lose nothing', async ({ page }) => {
  await addWeld(page, { 'Weld ID': '12', 'Welder ID': '07' });
  await openWeld(page, '12');
  await startEntry(page);
  await radio(page, 'Reject').click();
  await saveEntry(page);
  await startEntry(page);
  await radio(page, 'Reject').click();
  await toggle(page, 'After a repair').click();
  await fill(page, { 'Repair welder': '31' });
  await page.getByLabel('Date repaired').fill('2027-01-04');
  await saveEntry(page);
  await press(page, 'Cut out and replace');
  await press(page, 'Add a new weld');
  await fill(page, { 'New weld 2': '12' });
  await press(page, 'Save');
  await expect(text(page, 'Weld 12 already exists')).toBeVisible();
  await fill(page, { 'New weld 2': '14' });
  await press(page, 'Save');

  await expect(text(page, /^Cut out$/)).toBeVisible();
  await expect(timeline(page)).toHaveText([/Repair 1 · welder 31 · 4 Jan 2027/, /^Reject/]);
  await expect(text(page, /^07$/)).toBeVisible();
  await page.getByRole('link', { name: 'Weld 14' }).click();
  await expect(heading(page, 'Weld 14')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Weld 12' })).toBeVisible();

  await press(page, 'Back');
  await press(page, 'Back');
  await expect(button(page, /^Weld .*,/)).toHaveCount(3);
  await press(page, 'Select');
  await press(page, 'Select all');
  await press(page, 'Inspect selected');
  await expect(text(page, 'Left out: 1 cut-out weld.')).toBeVisible();
  await radio(page, 'Accept').click();
  await press(page, 'Save');
  await expectWelds(page, '12, Cut out', '13, Accepted', '14, Accepted');
  await fill(page, { Search: '31' });
  await expectWelds(page, '12, Cut out');
});

test('Search finds a weld by its cap welder or a heat number', async ({ page }) => {
  await addWeld(page);
  await press(page, 'New weld');
  await fill(page, { 'Welder ID': 'K7' });
  await press(page, 'Add welder');
  await fill(page, { Pass: 'root', 'Welder ID 2': 'M2', 'Pass 2': 'cap' });
  await press(page, 'Traceability');
  await fill(page, { 'Heat numbers': '12E45, 88A' });
  await press(page, 'Save');
  await expect(button(page, /^Weld W-002/)).toContainText('K7 (root), M2 (cap)');
  for (const sought of ['m2', '12e45']) {
    await fill(page, { Search: sought });
    await expectWelds(page, 'W-002, Pending');
    await press(page, 'Clear');
    await expectWelds(page, 'W-001, Pending', 'W-002, Pending');
  }
});

test('fraction keys fill the required and the measured size', async ({ page }) => {
  await addWeld(page);
  await openWeld(page, 'W-001');
  await startEntry(page);
  await press(page, 'Leg');
  await press(page, '1/4');
  await field(page, 'Required').click();
  await press(page, '5/16');
  await saveEntry(page);
  await expect(timeline(page)).toContainText('1/4 (required 5/16)');
});

test('an edited pick-list is what the forms offer', async ({ page }) => {
  await press(page, 'Back');
  await press(page, 'Settings');
  await press(page, 'Pick-lists');
  await press(page, 'Processes');
  await fill(page, { 'Words, one to a line': '111\n\n141\n' });
  await press(page, 'Save');
  await expect(button(page, 'Processes')).toContainText('111, 141');
  await page.goto('/');
  await press(page, /Bay 3/);
  await addWeld(page);
  await press(page, 'New weld');
  await checkbox(page, '141').click();
  await checkbox(page, '111').click();
  await press(page, 'Process: Other');
  await expect(field(page, 'Process')).toHaveValue('141, 111');
});
