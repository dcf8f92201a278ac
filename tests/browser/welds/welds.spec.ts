import {
  answer,
  button,
  checkbox,
  field,
  fill,
  press,
  radio,
  tab,
  text,
} from '../support/controls';
import { createProject } from '../support/projects';
import { expect, test } from '../support/test';
import {
  addWeld,
  expectWelds,
  openWeld,
  recordEntry,
  saveEntry,
  startEntry,
  timeline,
} from '../support/welds';

test.beforeEach(({ page }) => createProject(page));

test('a form saved untouched keeps what it showed, and never assumes the welder', async ({
  page,
}) => {
  await addWeld(page, { 'Weld ID': 'FW-09', Process: 'FCAW', 'Welder ID': '007' });
  await addWeld(page);
  await openWeld(page, 'FW-10');
  await expect(text(page, 'FCAW')).toBeVisible();
  await expect(text(page, '007')).toBeHidden();
});

test('the list is searched by weld ID and filtered by status', async ({ page }) => {
  for (const id of ['W-10', 'W-9', 'S-1']) await addWeld(page, { 'Weld ID': id });
  await openWeld(page, 'W-9');
  await recordEntry(page, 'Reject');
  await press(page, 'Back');
  const rows = button(page, /^Weld .*,/);
  await expect(rows).toHaveCount(3);

  await fill(page, { Search: 'w –' });
  await expect(rows).toHaveCount(2);
  await checkbox(page, 'Rejected').click();
  await expectWelds(page, 'W-9, Rejected');

  await fill(page, { Search: '%' });
  await press(page, 'Show all welds');
  await expect(rows).toHaveCount(3);
});

test.describe('on one weld', () => {
  test.use({ locale: 'de-DE', timezoneId: 'Europe/Berlin' });
  test.beforeEach(async ({ page }) => {
    await addWeld(page);
    await openWeld(page, 'W-001');
  });

  test('the form says what status saving will give, also for a backdated entry', async ({
    page,
  }) => {
    await startEntry(page);
    await expect(text(page, 'Status will be Pending: no disposition is chosen.')).toBeVisible();
    await radio(page, 'Accept').click();
    await expect(text(page, 'Status will be Accepted.')).toBeVisible();
    await saveEntry(page);

    await startEntry(page);
    await radio(page, 'Reject').click();
    await field(page, 'Date').fill('2020-03-01');
    await field(page, 'Time').fill('23:30');
    await expect(text(page, 'Status will be Accepted: a later entry decides it.')).toBeVisible();
    await saveEntry(page);
    await expect(timeline(page)).toHaveText([/^Accept/, /^Reject.*1 Mar 2020, 23:30/]);
  });

  test('dimensions show exactly as typed', async ({ page }) => {
    await startEntry(page);
    await press(page, 'Leg');
    await fill(page, { Value: '5/16', Unit: 'in' });
    await press(page, 'Add dimension');
    const second = page.getByRole('group', { name: 'Dimension 2' });
    // A number pad has no slash, and only one of comma and point.
    await expect(second.getByLabel('Value')).not.toHaveAttribute('inputmode', /numeric|decimal/);
    await second.getByLabel('Value').pressSequentially('6,5');
    await press(page, 'Save');
    await expect(text(page, 'Say what was measured.')).toBeVisible();
    await second.getByLabel('Label').fill('Throat');
    await saveEntry(page);
    await expect(timeline(page)).toContainText('Leg5/16 inThroat6,5 in');
  });

  test('a double tap on Save makes one entry', async ({ page }) => {
    await startEntry(page);
    await button(page, 'Save').evaluate((save: HTMLElement) => [save.click(), save.click()]);
    await button(page, 'Add reinspection').waitFor();
    await page.reload();
    await expect(timeline(page)).toHaveCount(1);
  });

  test('editing or deleting an entry touches that entry only', async ({ page }) => {
    await recordEntry(page, 'Reject', 'Undercut');
    await recordEntry(page, 'Accept', 'Repaird');
    await button(page, 'Entry options').first().click();
    await answer(page, 'Edit entry');
    await fill(page, { Observation: 'Repaired' });
    await saveEntry(page);
    await expect(timeline(page)).toHaveText([/Repaired.*edited/, /Undercut/]);

    await button(page, 'Entry options').first().click();
    await answer(page, 'Delete entry');
    await expect(text(page, /\(VT · Accept · .* the weld becomes Rejected\./)).toBeVisible();
    await answer(page, 'Delete');
    await expect(timeline(page)).toHaveText([/Undercut/]);
    await press(page, 'Back');
    await expect(button(page, 'Weld W-001, Rejected')).toBeVisible();
  });

  test('a reject whose disposition is cleared does not bring back the Accept before it', async ({
    page,
  }) => {
    await recordEntry(page, 'Accept');
    await recordEntry(page, 'Reject');
    await expect(timeline(page)).toHaveCount(2);
    await button(page, 'Entry options').first().click();
    await answer(page, 'Edit entry');
    await press(page, 'Clear choice');
    await press(page, 'Save');
    await answer(page, 'Withdraw');
    await expect(text(page, /^Awaiting VT/)).toBeVisible();
  });

  test('a status is set by hand until an entry decides it', async ({ page }) => {
    await press(page, 'Set status');
    await answer(page, 'Hold');
    await expect(timeline(page)).toHaveText([/Set by hand to Hold/]);
    await recordEntry(page, 'Accept');
    await press(page, 'Set status');
    await answer(page, 'Add reinspection');
    await expect(radio(page, 'Reinspection')).toBeChecked();
  });

  test('a weld is deleted after a question', async ({ page }) => {
    await press(page, 'Delete weld');
    await answer(page, 'Delete');
    await expect(text(page, 'No welds yet')).toBeVisible();
  });
});

test.describe('with a keyboard', () => {
  test.use({ isMobile: false, locale: 'en-US' });

  test('a half-typed or impossible date is not taken for none', async ({ page }) => {
    await addWeld(page);
    await openWeld(page, 'W-001');
    await startEntry(page);
    const date = page.getByLabel('Follow-up date');
    for (const typed of ['0120', '02312031']) {
      await date.click({ position: { x: 24, y: 28 } });
      await page.keyboard.type(typed);
      await press(page, 'Save');
      await expect(text(page, 'Enter a whole date, or clear it.')).toBeVisible();
      await press(page, 'Clear date');
      await expect(text(page, 'Enter a whole date, or clear it.')).toBeHidden();
    }
    await date.click({ position: { x: 24, y: 28 } });
    await page.keyboard.type('01202031');
    await saveEntry(page);
    await expect(text(page, /20 Jan 2031/).first()).toBeVisible();

    await press(page, 'Back');
    await tab(page, 'Report').click();
    await page.getByLabel('Daily').click();
    await page.getByLabel('Last day').click({ position: { x: 24, y: 28 } });
    await page.keyboard.type('0120');
    await expect(text(page, 'Enter the whole last day, or clear it.')).toBeVisible();
  });
});
