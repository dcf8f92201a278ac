import type { Page } from '@playwright/test';

import { readPdf } from '../../support/pdf/read-pdf';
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
import { mapOption } from '../support/drawings';
import { openNewMap, pin, pinWeld } from '../support/map';
import { takePhoto, thumbnails } from '../support/photos';
import { createProject } from '../support/projects';
import { shareReport } from '../support/report';
import { drawSignature } from '../support/signature';
import { alterDatabase } from '../support/stored-database';
import { untilStored } from '../support/stored-files';
import { expect, test } from '../support/test';

const day = (page: Page) => page.getByLabel('Day', { exact: true });

async function openDaily(page: Page, date?: string) {
  await tab(page, 'Report').click();
  await radio(page, 'Daily').click();
  if (date) await day(page).fill(date);
  await field(page, 'Weather').waitFor();
}

async function send(page: Page) {
  await press(page, 'Generate');
  return readPdf((await shareReport(page)).bytes);
}

/** A reload runs no closing code, so the words must have reached the disk by themselves. */
async function killAfter(page: Page, lastWords: string) {
  await untilStored(page, lastWords);
  await page.reload();
}

test('from the map, a signed Daily goes out in six taps, with the last keystroke', async ({
  page,
}) => {
  await openNewMap(page);
  await pinWeld(page, 0.5, 0.5);
  await pin(page, /^Weld W-001/).click();
  await press(page, 'Record Accept');
  await page.evaluate('window.taps = 0; addEventListener("pointerdown", () => taps++, true)');

  await mapOption(page, 'Daily report');
  await radio(page, 'Sign this report').click();
  await drawSignature(page);
  await press(page, 'Save');
  await field(page, 'Work observed').click();
  await page.keyboard.type('Checked the north braces.');
  const { pages } = await send(page);

  const STROKES = 1;
  expect(await page.evaluate('taps')).toBe(6 + STROKES);
  expect(pages[0]!.text).toMatch(/north braces\. .*W-001 VT Accept.*Signature \d+ \w+ \d{4}/);
  await press(page, 'Back');
  await press(page, 'Back');
  await expect(button(page, 'Record Reject')).toBeVisible();
});

test('the record survives a kill, and only questions and distribution reach the next day', async ({
  page,
}) => {
  await createProject(page);
  await openDaily(page, '2027-01-04');
  await page.getByLabel('Arrival', { exact: true }).fill('07:30');
  await fill(page, { Weather: 'Sleet', Distribution: 'Engineer' });
  await takePhoto(page);
  await fill(page, { 'Caption 1': 'East bay' });
  await press(page, 'Checklist');
  await press(page, 'Add question');
  await fill(page, { 'Question 1': 'Preheat checked?\nWind screens up?' });
  await press(page, 'Done');
  await radio(page, 'No').last().click();
  await press(page, 'Add remark 2');
  await page.keyboard.type('Torn');
  await press(page, 'Closing statements');
  await fill(page, { Statement: 'Seen by me.' });
  await field(page, 'Work observed').pressSequentially('Level 2');

  await killAfter(page, 'Level 2');
  await expect(radio(page, 'Full').first()).toBeChecked();
  await openDaily(page, '2027-01-05');
  await expect(field(page, 'Distribution')).toHaveValue('Engineer');
  await expect(text(page, '2. Wind screens up?')).toBeVisible();
  await expect(radio(page, 'No').last()).not.toBeChecked();
  await expect(thumbnails(page)).toHaveCount(0);
  const next = (await send(page)).text;
  expect(next).toContain('Distribution: Engineer');
  expect(next).not.toMatch(/Sleet|07:30|Level 2|Torn|Seen by me|East bay/);

  await press(page, 'New report');
  await day(page).fill('2027-01-04');
  await page.getByLabel('Last day').fill('2027-01-05');
  await radio(page, '4 Jan 2027').click();
  await expect(field(page, 'Work observed')).toHaveValue('Level 2');
  expect((await send(page)).text).toMatch(
    /07:30.*Sleet.*Level 2.*Seen by me\..*Wind screens up\? No Torn.*General photos.*East bay/,
  );
});

test('a sentence typed into an issued day is one amendment, also after a kill', async ({
  page,
}) => {
  await createProject(page);
  await openDaily(page);
  await fill(page, { 'Work observed': 'Morning.' });
  await press(page, 'Generate');
  await press(page, 'Options');
  await field(page, 'Weather').click();
  await press(page, 'Open last report');
  await press(page, 'Options');
  await fill(page, { Weather: 'Fog' });
  await press(page, 'Open last report');
  await expect(text(page, 'The records have changed since the last draft')).toBeVisible();
  await send(page);
  await press(page, 'New report');
  await expect(text(page, 'Printed in report 001')).toBeVisible();
  await field(page, 'Work observed').press('End');
  await page.keyboard.type(' Afternoon.', { delay: 100 });

  await killAfter(page, 'Morning. Afternoon.');
  await expect(text(page, '1 change to what was issued')).toBeVisible();
  await press(page, 'Amendments');
  await expect(text(page, /Was: Morning\.\s+Now: Morning\. Afternoon\./)).toBeVisible();
});

test('a checklist and a statement that were kept serve another job, unanswered and unticked', async ({
  page,
}) => {
  await createProject(page);
  await openDaily(page);
  await press(page, 'Checklist');
  await press(page, 'Add question');
  await fill(page, { 'Question 1': 'Ovens on?' });
  await press(page, 'Keep checklist for later');
  await expect(text(page, 'Name the checklist.')).toBeVisible();
  await fill(page, { 'Checklist name': 'Shop' });
  await press(page, 'Keep checklist for later');
  await press(page, 'Closing statements');
  await fill(page, { Statement: 'Seen by me.' });
  await press(page, 'Keep statement for later');
  await press(page, 'Project options');
  await press(page, 'Delete project');
  await answer(page, /^Delete/);

  await press(page, 'Create project');
  await fill(page, { 'Project name': 'Depot' });
  await press(page, 'Save');
  await openDaily(page);
  await expect(field(page, 'Statement')).toHaveValue('');
  await checkbox(page, 'Seen by me.').click();
  await press(page, 'Checklist');
  await press(page, 'Use Shop');
  await radio(page, 'Yes').click();
  expect((await send(page)).text).toMatch(/Ovens on\? Yes Statement Seen by me\./);
});

test('a save that fails says so, stops Generate, and keeps what was typed', async ({ page }) => {
  await createProject(page);
  const address = page.url();
  await alterDatabase(
    page,
    `CREATE TRIGGER full BEFORE INSERT ON days WHEN new.weather IS NULL
     BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`,
  );
  await page.goto(address);
  await openDaily(page);
  await fill(page, { 'Work observed': 'Level 2' });
  await expect(text(page, 'The day’s record is not saved.')).toBeVisible();
  await press(page, 'Generate');
  await answer(page, 'Close');
  await tab(page, 'Drawings').click();
  await tab(page, 'Report').click();
  await expect(field(page, 'Work observed')).toHaveValue('Level 2');

  await fill(page, { Weather: 'Fog' });
  await expect(text(page, 'The day’s record is not saved.')).toBeHidden();
  expect((await send(page)).text).toMatch(/Fog.*Level 2/);
});

test.describe('with a keyboard', () => {
  test.use({ hasTouch: false, isMobile: false });

  test('a half-typed time stops Generate, and not the saving of the rest', async ({ page }) => {
    await createProject(page);
    await openDaily(page);
    await page.getByLabel('Arrival', { exact: true }).click({ position: { x: 20, y: 28 } });
    await page.keyboard.type('07');
    await fill(page, { Weather: 'Fog' });
    await press(page, 'Generate');
    await answer(page, 'Close');
    await expect(text(page, 'Enter a whole time, or clear it.')).toBeVisible();
    await tab(page, 'Drawings').click();
    await tab(page, 'Report').click();
    await expect(field(page, 'Weather')).toHaveValue('Fog');
  });
});
