import type { Page } from '@playwright/test';

import { answer, button, press } from './controls';

export async function deleteOpenWeld(page: Page) {
  await press(page, 'Delete weld');
  await answer(page, 'Delete');
}

export async function deleteNewestEntry(page: Page) {
  await button(page, 'Entry options').first().click();
  await answer(page, 'Delete entry');
  await answer(page, 'Delete');
}

/** From Project detail. */
export async function openDeleted(page: Page) {
  await press(page, 'Project options');
  await answer(page, 'Recently deleted');
}
