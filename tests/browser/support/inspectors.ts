import { expect, type Page } from '@playwright/test';

import { answer, fill, heading, press } from './controls';

export const whoIsInspecting = (page: Page) => heading(page, 'Who is inspecting here?');

/** On the Project detail of a job that has just been restored. */
export async function inspectAs(page: Page, name: string) {
  await press(page, `I am ${name}`);
  await expect(whoIsInspecting(page)).toBeHidden();
}

/** As `inspectAs`, with a new profile. */
export async function inspectAsNew(page: Page, name: string) {
  await press(page, 'New inspector');
  await fill(page, { 'Inspector name': name });
  await answer(page, 'Save');
  await expect(page.getByText(`${name} is inspecting here.`)).toBeVisible();
}
