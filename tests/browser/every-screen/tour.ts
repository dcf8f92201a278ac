import type { Locator, Page } from '@playwright/test';

import { button, press } from '../support/controls';

/** Checks the screen in front, once `landmark` is on it. */
type See = (screen: string, landmark: Locator) => Promise<void>;

export interface Tour {
  name: string;
  /** The routes that it must show. */
  covers?: RegExp;
  run(page: Page, see: See): Promise<void>;
}

export const dialog = (page: Page) => page.getByRole('dialog');

export async function openSample(page: Page) {
  await press(page, 'Open sample project');
  await button(page, 'What is left to do').waitFor();
}

/** Opens every folded part of the screen. */
export async function unfold(page: Page) {
  const folded = page.getByRole('button', { expanded: false });
  // A screen's lower part is drawn after its first frame.
  await folded.first().waitFor();
  while ((await folded.count()) > 0) await folded.first().click();
}
