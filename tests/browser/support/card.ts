import type { Page } from '@playwright/test';

import { button, press, radio, text } from './controls';
import { openNewMap, quickPin } from './map';
import { openWeld } from './welds';

export const card = (page: Page) => page.getByRole('region', { name: 'Weld detail' });

/** From the empty state to a map with that many welds, five to a row. Returns their IDs. */
export async function openMapOf(page: Page, count: number) {
  const indexes = Array.from({ length: count }, (_, at) => at);
  const ids = indexes.map((at) => `W-${String(at + 1).padStart(3, '0')}`);
  await openNewMap(page);
  await quickPin(
    page,
    ...indexes.map((at): [number, number] => [
      0.1 + 0.2 * (at % 5),
      0.14 + 0.24 * Math.floor(at / 5),
    ]),
  );
  await button(page, `Weld ${ids.at(-1)}, Pending`).waitFor();
  return ids;
}

export async function takeStageInHand(page: Page, stage: string) {
  await press(page, /^Stage: /);
  await radio(page, stage).click();
  await button(page, `Stage: ${stage}`).waitFor();
}

/** Two taps. */
export async function accept(page: Page, weldId: string) {
  await openWeld(page, weldId);
  await press(page, 'Record Accept');
  await text(page, /^Saved · /).waitFor();
}

/** From the open card, through the form and back. */
export async function recordInForm(page: Page, disposition: string) {
  await press(page, `Record ${disposition}`);
  await press(page, 'Save');
  await button(page, 'Add reinspection').waitFor();
}

/** From a map with its card open to Project detail. */
export async function leaveCardAndMap(page: Page) {
  await press(page, 'Close weld');
  await card(page).waitFor({ state: 'hidden' });
  await press(page, 'Back');
}
