import type { Page } from '@playwright/test';

import { answer, button, press } from './controls';

/** From Project detail. */
export async function openWelders(page: Page) {
  await press(page, 'Project options');
  await answer(page, 'Welders');
  await button(page, 'Add welder').waitFor();
}

/** From the register to that welder's form. */
export async function editWelder(page: Page, name: string | RegExp) {
  await press(page, name);
  await press(page, 'Edit welder');
}

/** In a welder's form. */
export async function addQualification(
  page: Page,
  process: string,
  range: string,
  expiresOn: string,
) {
  await press(page, 'Add qualification');
  const row = page.getByRole('group', { name: /^Qualification/ }).last();
  await row.getByRole('checkbox', { name: process, exact: true }).click();
  await row.getByLabel('Code, positions and range').fill(range);
  await row.getByLabel('Expires on').fill(expiresOn);
}
