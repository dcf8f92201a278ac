import type { Page } from '@playwright/test';

import { heading, press, radio } from './controls';

export const paywall = (page: Page) => heading(page, 'Upgrade to Pro');

/** On the Paywall: buys a plan and waits until the Paywall has gone. */
export async function purchase(page: Page, plan?: 'Monthly' | 'Yearly') {
  if (plan) await radio(page, plan).click();
  await press(page, 'Purchase');
  await paywall(page).waitFor({ state: 'hidden' });
}

/** From the Projects list and back to it. */
export async function subscribe(page: Page) {
  await press(page, 'Settings');
  await press(page, 'Upgrade');
  await purchase(page);
  await press(page, 'Back');
}

/** From the Projects list and back to it. */
export async function endSubscription(page: Page) {
  await press(page, 'Settings');
  await press(page, 'End subscription');
  await page.getByRole('button', { name: 'Upgrade', exact: true }).waitFor();
  await press(page, 'Back');
}
