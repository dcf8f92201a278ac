import { expect, type Page } from '@playwright/test';

import { button, fill, heading, press, radio, tab } from './controls';

/** From Project detail: a weld with no pin, which needs no drawing. Ends on the Welds tab. */
export async function addWeld(page: Page, fields: Record<string, string> = {}) {
  await tab(page, 'Welds').click();
  await press(page, 'New weld');
  await fill(page, fields);
  await press(page, 'Save');
  await tab(page, 'Welds').waitFor();
}

/** From the map or the Welds tab. */
export async function openWeld(page: Page, weldId: string) {
  await button(page, new RegExp(`^Weld ${weldId},`)).click();
  await heading(page, `Weld ${weldId}`).waitFor();
}

export const startEntry = (page: Page) => press(page, /^Add (re)?inspection$/);

export async function saveEntry(page: Page) {
  await press(page, 'Save');
  await button(page, 'Add reinspection').waitFor();
}

/** From Weld detail and back to it. */
export async function recordEntry(page: Page, disposition: string, observation = '') {
  await startEntry(page);
  await radio(page, disposition).click();
  await fill(page, { Observation: observation });
  await saveEntry(page);
}

export const timeline = (page: Page) => page.getByRole('listitem');

/** Waits until the list or the map shows exactly these welds, each like `W-001, Pending`. */
export async function expectWelds(page: Page, ...names: string[]) {
  const shown = () =>
    button(page, /^Weld .*,/).evaluateAll((welds) => welds.map((weld) => weld.ariaLabel).sort());
  await expect.poll(shown).toEqual(names.map((name) => `Weld ${name}`).sort());
}
