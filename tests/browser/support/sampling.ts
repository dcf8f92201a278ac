import type { Page } from '@playwright/test';

import { answer, button, checkbox, fill, heading, press } from './controls';
import { createProject } from './projects';
import { chooseLog, csvFile, finishImport } from './weld-log';

/** From the empty state to the Welds tab: welds 1 to 12 on two lines. Weld 2 has two welders, and 12 none. */
export async function openTwoLines(page: Page) {
  const stamps = ['07', '07/12', '07', '07', '07', '07', '12', '12', '07', 'K4', 'K4', ''];
  const rows = stamps.map((stamp, at) => `${at + 1},${at < 8 ? '6-P-101' : '4-CW-20%'},${stamp}`);
  await createProject(page, 'Unit 4 piping');
  await chooseLog(page, csvFile(['Weld No,Line,Welder', ...rows]));
  await finishImport(page);
}

/** From Project detail: two taps. */
export async function openSampling(page: Page) {
  await press(page, 'Project options');
  await answer(page, 'Sampling');
  await heading(page, 'Sampling').waitFor();
}

export async function chooseRuleField(page: Page, label: string, field: string) {
  await press(page, new RegExp(`^${label}: `));
  await answer(page, field);
}

/** From the empty Sampling screen to its tally. `percentFrom` and `lotsBy` are fields' labels. */
export async function setUpSampling(
  page: Page,
  { method = 'RT', percent = '', percentFrom = '', lotsBy = '' },
) {
  await press(page, 'Set up sampling');
  await checkbox(page, method).click();
  if (percentFrom) await chooseRuleField(page, 'Percentage from', percentFrom);
  if (percent) await fill(page, { Percentage: percent });
  if (lotsBy) await chooseRuleField(page, 'Lots by', lotsBy);
  await press(page, 'Save');
  await button(page, 'Sampling rules').waitFor();
}

/** A number of the tally, such as (`Welder 07, RT, Line 6-P-101`, `Still to pick`). Its name ends `, 2`. */
export const tallyCell = (page: Page, row: string, count: string) =>
  page.getByRole('button', { name: `${row}: ${count},` });

/** From the tally and back: three taps. Returns the names of the welds drawn. */
export async function drawAllAtRandom(page: Page) {
  await press(page, 'Draw all at random');
  await answer(page, 'Draw at random');
  const drawn = page.getByRole('dialog').filter({ hasText: 'drawn at random' });
  const [, names = ''] = (await drawn.innerText()).split('\n');
  await answer(page, 'Close');
  return names.replaceAll('\u2060', '').split(', ');
}

async function tickAndPick(page: Page, weldIds: string[]) {
  for (const id of weldIds) await checkbox(page, new RegExp(`^Weld ${id},`)).click();
  const pick = button(page, /^Pick \d+ /);
  await pick.click();
  await pick.waitFor({ state: 'hidden' });
}

/** From the tally and back: two taps, and one for each weld. */
export async function chooseWelds(page: Page, row: string, ...weldIds: string[]) {
  await tallyCell(page, row, 'Still to pick').click();
  await tickAndPick(page, weldIds);
}

/** From the rejected weld and back: two taps, and one for each tracer. */
export async function pickTracers(page: Page, ...weldIds: string[]) {
  await press(page, 'Pick tracers');
  await tickAndPick(page, weldIds);
}
