import type { Page } from '@playwright/test';

import { heading, press, radio } from './controls';
import { pickFiles } from './files';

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

/** From the Projects list and back to it. */
export async function setStoreAnswer(
  page: Page,
  answer: 'Approved' | 'Cancelled' | 'Refused' | 'Pending' | 'Unreachable',
) {
  await press(page, 'Settings');
  await press(page, 'Simulated store');
  await radio(page, answer).click();
  await radio(page, answer).and(page.locator('[aria-checked=true]')).waitFor();
  await press(page, 'Back');
  await press(page, 'Back');
}

/** On the Branding form: a red block on a transparent ground, 300 × 100. */
export async function chooseLogo(page: Page) {
  const address = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 300, height: 100 });
    const pen = canvas.getContext('2d')!;
    pen.fillStyle = '#e00000';
    pen.fillRect(50, 20, 200, 60);
    return canvas.toDataURL();
  });
  const buffer = Buffer.from(address.split(',')[1]!, 'base64');
  await pickFiles(page, 'Choose logo', { name: 'logo.png', mimeType: 'image/png', buffer });
}
