import type { Page } from '@playwright/test';

import {
  answer,
  button,
  checkbox,
  heading,
  press,
  radio,
  tab,
  text,
  toggle,
} from '../support/controls';
import { openNewMap, pin, quickPin } from '../support/map';
import { createProject } from '../support/projects';
import { alterDatabase } from '../support/stored-database';
import { expect, test } from '../support/test';
import { addWeld, expectWelds, openWeld, saveEntry, startEntry } from '../support/welds';

const change = (page: Page, name: string) => page.getByRole('dialog').getByRole('group', { name });

const stageChip = (page: Page, group: string, stage: string) =>
  page.getByRole('group', { name: group }).getByRole('checkbox', { name: stage, exact: true });

/** From the Welds tab and back to it. */
async function inspect(page: Page, weldId: string, stage: string, disposition: string) {
  await openWeld(page, weldId);
  await startEntry(page);
  await radio(page, stage).click();
  await radio(page, disposition).click();
  await saveEntry(page);
  await press(page, 'Back');
}

test('a rule shows the statuses that it changes, and what is then awaited is a chip and a list', async ({
  page,
}) => {
  await createProject(page);
  await addWeld(page, { 'Weld type': 'CJP' });
  await addWeld(page, { 'Weld type': 'Fillet' });
  await inspect(page, 'W-001', 'VT', 'Accept');
  await press(page, 'Project options');
  await answer(page, 'Required stages');
  await press(page, 'Add a rule');
  await answer(page, 'Weld type');
  await press(page, 'Save');
  await expect(text(page, 'Choose or enter a value.')).toBeVisible();
  await checkbox(page, 'CJP').click();
  await stageChip(page, 'Also required of these', 'UT').click();
  await press(page, 'Save');
  await expect(change(page, 'Accepted to Pending')).toContainText(/1 weld: W-.?001$/);
  await answer(page, 'Cancel');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await press(page, 'Save');
  await answer(page, 'Change 1 status');
  await expectWelds(page, 'W-001, Pending', 'W-002, Pending');

  await checkbox(page, 'Awaiting VT').click();
  await expectWelds(page, 'W-002, Pending');
  await tab(page, 'Drawings').click();
  await expect(button(page, 'What is left to do')).toContainText('Awaiting VT 1 · Awaiting UT 1');
  await press(page, 'What is left to do');
  await press(page, 'Awaiting UT, 1');
  await expectWelds(page, 'W-001, Pending');
  await inspect(page, 'W-001', 'UT', 'Accept');
  await expect(text(page, 'None left')).toBeVisible();

  await press(page, 'Back');
  await press(page, 'Required stages');
  await press(page, 'Weld type is CJP');
  await press(page, 'Remove rule');
  await stageChip(page, 'Required of every weld', 'VT').click();
  await press(page, 'Save');
  await expect(button(page, 'Accepted, 1')).toBeVisible();
  await expect(button(page, /^Awaiting/)).toHaveCount(0);
});

test('a stage required of pins asks nothing where no status changes, and filters the map', async ({
  page,
}) => {
  await openNewMap(page);
  await quickPin(page, [0.2, 0.3], [0.5, 0.3], [0.8, 0.7]);
  await press(page, 'Select');
  await pin(page, 'Weld W-002, Pending').tap();
  await press(page, 'Edit selected');
  await press(page, 'Required stages');
  await checkbox(page, 'RT').click();
  await press(page, 'Save');
  await button(page, 'Undo').waitFor();
  await press(page, 'Back');
  await press(page, 'What is left to do');
  await press(page, 'Map of welds awaiting RT');
  await expect(button(page, 'Filter')).toHaveText('Awaiting RT1 of 3');
  await expectWelds(page, 'W-002, Pending');

  await openWeld(page, 'W-002');
  await press(page, 'Edit weld');
  await expect(button(page, 'Required stages')).toContainText('VT, RT');
  await press(page, 'Required stages');
  await checkbox(page, 'RT').click();
  await press(page, 'Save');
  await expect(button(page, 'Filter')).toHaveText('Awaiting RT0 of 3');
});

test('a stage that only some selected welds require stays so, until it is tapped', async ({
  page,
}) => {
  async function requireOfAll(chip: string) {
    await press(page, 'Select');
    await press(page, 'Select all');
    await press(page, 'Edit selected');
    await press(page, 'Required stages');
    await checkbox(page, chip).click();
    await press(page, 'Save');
    await button(page, 'Undo').waitFor();
  }
  await createProject(page);
  await addWeld(page);
  await requireOfAll('RT');
  await addWeld(page);
  await requireOfAll('MT');
  await expect(checkbox(page, /^Awaiting/)).toHaveText([/VT2/, /MT2/, /RT1/]);
  await requireOfAll('RT (some)');
  await expect(checkbox(page, 'Awaiting RT')).toHaveText(/RT2/);
});

test('the order of statuses and an Open item switch each show what they would change', async ({
  page,
}) => {
  await createProject(page);
  await addWeld(page);
  await inspect(page, 'W-001', 'RT', 'Repair');
  await inspect(page, 'W-001', 'VT', 'Hold');
  await press(page, 'Back');
  await press(page, 'Settings');
  await press(page, 'Status labels');
  await press(page, 'Move Hold up');
  await expect(change(page, 'Repair required to Hold')).toContainText('1 weld');
  await answer(page, 'Change 1 status');
  await expect(button(page, 'Move Hold down')).toBeEnabled();

  await press(page, 'Hold');
  await toggle(page, 'Open item').click();
  await press(page, 'Save');
  await expect(change(page, 'Hold to Repair required')).toContainText('1 weld');
  await answer(page, 'Change 1 status');
  await press(page, 'Pending');
  await heading(page, 'Edit status').waitFor();
  await expect(toggle(page, 'Open item')).toBeHidden();
});

for (const [choice, status] of [
  ['Require VT', 'Pending'],
  ['Do not require VT', 'Accepted'],
] as const) {
  test(`an upgraded project asks about VT once, and "${choice}" leaves its weld ${status}`, async ({
    page,
  }) => {
    await createProject(page);
    await addWeld(page);
    await inspect(page, 'W-001', 'RT', 'Accept');
    await alterDatabase(page, 'UPDATE projects SET asksRequiredStages = 1');
    await page.goto('/');
    await press(page, /Bay 3/);
    await expect(change(page, 'Pending to Accepted')).toContainText('1 weld');
    await answer(page, choice);
    await addWeld(page);
    await page.goto('/');
    await press(page, /Bay 3/);
    await tab(page, 'Welds').click();
    await expectWelds(page, `W-001, ${status}`, 'W-002, Pending');
    await expect(page.getByRole('dialog')).toBeHidden();
  });
}
