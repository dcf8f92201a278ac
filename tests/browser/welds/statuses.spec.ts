// What the app and its report say of a weld that has more than one stage.
import type { Page } from '@playwright/test';

import { readPdf } from '../../support/pdf/read-pdf';
import { accept, card, openMapOf, recordInForm, takeStageInHand } from '../support/card';
import {
  answer,
  checkbox,
  field,
  fill,
  heading,
  press,
  radio,
  tab,
  text,
} from '../support/controls';
import { legend } from '../support/map';
import { generateReport } from '../support/report';
import { expect, test } from '../support/test';
import { expectWelds, openWeld, saveEntry, startEntry, timeline } from '../support/welds';

async function openProject(page: Page) {
  await page.goto('/');
  await press(page, /Bay 3/);
}

/** From the map back to it. */
async function coverOfReport(page: Page) {
  const map = page.url();
  await openProject(page);
  const [cover] = readPdf(await generateReport(page)).pages;
  await page.goto(map);
  return cover!.text;
}

test('eight joints that pass fit-up are Pending, and two rejected later count once, as Rejected', async ({
  page,
}) => {
  const ids = await openMapOf(page, 8);
  await openWeld(page, 'W-001');
  await takeStageInHand(page, 'Fit-up');
  for (const id of ids) await accept(page, id);
  await expect(legend(page)).toHaveText(/^8 Pending/);
  await expect(card(page).getByRole('img', { name: 'Fit-up Accepted, VT awaited' })).toBeVisible();
  expect(await coverOfReport(page)).toContain('8 Welds 8 Pending 0 Accepted 0 Rejected');

  await openWeld(page, 'W-001');
  await takeStageInHand(page, 'VT');
  await recordInForm(page, 'Reject');
  await openWeld(page, 'W-002');
  await recordInForm(page, 'Reject');
  for (const id of ids.slice(2)) await accept(page, id);
  expect(await coverOfReport(page)).toContain('8 Welds 0 Pending 6 Accepted 2 Rejected');

  await openProject(page);
  await tab(page, 'Welds').click();
  await expect(checkbox(page, 'Accepted')).toHaveText('Accepted6');
  await expect(checkbox(page, 'Rejected')).toHaveText('Rejected2');
});

test('a round of VT stays VT on a weld that RT rejected, and leaves it Rejected', async ({
  page,
}) => {
  await openMapOf(page, 3);
  await openWeld(page, 'W-002');
  await takeStageInHand(page, 'RT');
  await recordInForm(page, 'Reject');
  await openWeld(page, 'W-001');
  await press(page, 'Record Accept');
  await radio(page, 'VT').click();
  await press(page, 'Save and next');

  await text(page, /^Weld W-002 · /).waitFor();
  await expect(radio(page, 'VT')).toBeChecked();
  await expect(radio(page, 'Accept')).not.toBeChecked();
  await radio(page, 'Accept').click();
  await saveEntry(page);
  await expect(heading(page, 'Weld W-002')).toBeVisible();
  await expectWelds(page, 'W-001, Accepted', 'W-002, Rejected', 'W-003, Pending');
  expect(await coverOfReport(page)).toContain('3 Welds 1 Pending 1 Accepted 1 Rejected');
});

test('a note leaves a weld Rejected with its follow-up, and an inspection with no disposition asks first', async ({
  page,
}) => {
  await openMapOf(page, 1);
  await openWeld(page, 'W-001');
  await press(page, 'Record Reject');
  await page.getByLabel('Follow-up date').fill('2031-01-20');
  await saveEntry(page);

  await press(page, 'Add note');
  await press(page, 'Save');
  await expect(text(page, 'Write the note, or add a photo.')).toBeVisible();
  await field(page, 'Note').fill('Told the foreman');
  await saveEntry(page);
  await startEntry(page);
  await fill(page, { Observation: 'Being ground out' });
  await press(page, 'Save');
  await answer(page, 'Save as note');
  await expect(timeline(page)).toHaveText([/^Note.*ground out/, /^Note.*foreman/, /^Reject/]);
  await expect(text(page, 'Follow-up due 20 Jan 2031.')).toBeVisible();
  const cover = await coverOfReport(page);
  expect(cover).toContain('0 Pending 0 Accepted 1 Rejected');
  expect(cover).toContain('20 Jan 2031');

  await openWeld(page, 'W-001');
  await startEntry(page);
  await press(page, 'Save');
  await answer(page, 'Save as inspection');
  await expectWelds(page, 'W-001, Pending');
});
