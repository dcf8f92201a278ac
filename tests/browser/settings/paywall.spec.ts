import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { button, field, fill, heading, press, radio, tab, text } from '../support/controls';
import { endSubscription, paywall, purchase, setStoreAnswer, subscribe } from '../support/paywall';
import { createProject } from '../support/projects';
import { expect, test } from '../support/test';

const UNAVAILABLE = 'Store unavailable, try again later';

async function atTheLimit(page: Page) {
  await createProject(page);
  await press(page, 'Back');
}

test('the Paywall gives plans and terms, and a purchase carries the action on', async ({
  page,
}) => {
  await atTheLimit(page);
  await press(page, 'New project');
  await expect(text(page, 'Nothing is charged')).toBeVisible();
  await expect(text(page, 'Free trial for 7 days, then $79.99 a year.')).toBeVisible();
  await radio(page, 'Monthly').click();
  await expect(text(page, 'Free trial for 7 days, then $9.99 a month.')).toBeVisible();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await page.getByRole('link', { name: 'Privacy policy' }).click();
  await expect(heading(page, 'Privacy policy')).toBeVisible();
  await press(page, 'Back');

  await purchase(page);
  await fill(page, { 'Project name': 'Tank 7' });
  await press(page, 'Save');
  await tab(page, 'Drawings').waitFor();
  await press(page, 'Back');
  await expect(button(page, /, 0 welds, Modified/)).toHaveCount(2);
  await page.reload();
  await press(page, 'Settings');
  await expect(text(page, 'Pro · Monthly')).toBeVisible();
});

test('a form keeps what was typed while the Paywall is open', async ({ page }) => {
  await createProject(page);
  await page.goto('/projects/new');
  await fill(page, { 'Project name': 'Tank 7' });
  await press(page, 'Save');
  await paywall(page).waitFor();
  await page.goBack();
  await expect(field(page, 'Project name')).toHaveValue('Tank 7');
  // The first Save is busy until it has heard that nothing was bought, and ignores taps till then.
  await expect(button(page, 'Save')).not.toHaveAttribute('aria-busy', 'true');
  await press(page, 'Save');
  await purchase(page);
  await expect(heading(page, 'Tank 7')).toBeVisible();
});

test('a second inspector profile opens the Paywall', async ({ page }) => {
  await atTheLimit(page);
  await press(page, 'Settings');
  await press(page, 'Inspector profiles');
  await press(page, 'New inspector');
  await expect(text(page, 'The free version holds 1 inspector profile.')).toBeVisible();
  await purchase(page);
  await expect(field(page, 'Inspector name')).toBeVisible();
});

test('a purchase that is cancelled, refused or pending closes the Paywall with no change', async ({
  page,
}) => {
  await atTheLimit(page);
  for (const [answer, words] of [
    ['Cancelled', 'Cancelled. Nothing has changed.'],
    ['Refused', 'The store refused the purchase.'],
    ['Pending', 'waiting for approval'],
  ] as const) {
    await setStoreAnswer(page, answer);
    await press(page, 'New project');
    await purchase(page);
    await expect(page.getByRole('status')).toContainText(words);
    await expect(heading(page, 'Projects')).toBeVisible();
  }
  await press(page, 'Settings');
  await expect(button(page, 'Upgrade')).toBeVisible();
});

test('offline the store is unavailable, and a subscriber stays one', async ({ page, context }) => {
  await atTheLimit(page);
  await context.setOffline(true);
  await press(page, 'New project');
  await expect(text(page, UNAVAILABLE)).toBeVisible();
  await expect(button(page, 'Purchase')).toBeHidden();

  await context.setOffline(false);
  await press(page, 'Try again');
  await radio(page, 'Yearly').waitFor();
  await context.setOffline(true);
  await press(page, 'Purchase');
  await expect(text(page, UNAVAILABLE)).toBeVisible();
  await context.setOffline(false);
  await purchase(page);
  await field(page, 'Project name').waitFor();
  await press(page, 'Back');

  await context.setOffline(true);
  await press(page, 'Settings');
  await press(page, 'Restore purchases');
  await expect(page.getByRole('status')).toHaveText(UNAVAILABLE);
  await expect(text(page, 'Pro · Yearly')).toBeVisible();
  await press(page, 'Back');
  await press(page, 'New project');
  await expect(field(page, 'Project name')).toBeVisible();
});

test('Restore says when there is nothing, and otherwise carries the action on', async ({
  page,
  context,
}) => {
  await atTheLimit(page);
  await press(page, 'New project');
  await press(page, 'Restore');
  await expect(text(page, 'The store has no subscription for this account.')).toBeVisible();
  await press(page, 'Back');

  // Bought while this device could not hear of it.
  await context.setOffline(true);
  await press(page, 'Settings');
  await press(page, 'Simulated store');
  await radio(page, 'Monthly').click();
  await expect(radio(page, 'Monthly')).toBeChecked();
  await press(page, 'Back');
  await press(page, 'Back');
  await context.setOffline(false);
  await press(page, 'New project');
  await press(page, 'Restore');
  await expect(field(page, 'Project name')).toBeVisible();
});

test('after a lapse every project still opens, but no more can be made', async ({ page }) => {
  await atTheLimit(page);
  await subscribe(page);
  await press(page, 'New project');
  await fill(page, { 'Project name': 'Tank 7' });
  await press(page, 'Save');
  await tab(page, 'Drawings').waitFor();
  await press(page, 'Back');
  await endSubscription(page);

  await press(page, /^Tank 7,/);
  await press(page, 'Project options');
  await press(page, 'Edit project');
  await fill(page, { 'Project name': 'Tank 8' });
  await press(page, 'Save');
  await expect(heading(page, 'Tank 8')).toBeVisible();
  await press(page, 'Back');
  await press(page, 'New project');
  await expect(text(page, /^\$79\.99 a year\. Renews/)).toBeVisible();
});
