import { button, checkbox, fill, press, radio, text, toggle } from '../support/controls';
import {
  boxOf,
  expectDotAt,
  legend,
  middleOf,
  openNewMap,
  pin,
  pinWeld,
  sheet,
  tapSheet,
} from '../support/map';
import { paywall, purchase } from '../support/paywall';
import { expect, test } from '../support/test';
import { openWeld } from '../support/welds';

test.beforeEach(({ page }) => openNewMap(page));

/** Five to a row, across the sheet. */
const joint = (n: number) => [0.1 + (n % 5) * 0.2, 0.1 + Math.floor(n / 5) * 0.16] as const;

test('twenty welds are pinned and accepted in 26 taps, on a sheet that never moves', async ({
  page,
}) => {
  let taps = 0;
  await page.exposeFunction('countTap', () => taps++);
  await page.evaluate("addEventListener('pointerdown', () => countTap(), true)");
  const box = await boxOf(sheet(page));

  await toggle(page, 'Quick pin').tap();
  for (let n = 0; n < 20; n++) {
    const [x, y] = joint(n);
    await page.touchscreen.tap(box.x + x * box.width, box.y + y * box.height);
  }
  expect(await boxOf(sheet(page))).toEqual(box);
  await button(page, 'Select').tap();
  await button(page, 'Select all').tap();
  await button(page, 'Inspect selected').tap();
  await expect(page.getByRole('group', { name: 'Present statuses' })).toContainText('20 Pending');
  await radio(page, 'Accept').tap();
  await button(page, 'Save').tap();

  await expect(legend(page)).toContainText('20 Accepted');
  expect(taps).toBe(26);
  for (const n of [0, 7, 19])
    await expectDotAt(page, `W-${String(n + 1).padStart(3, '0')}`, ...joint(n));
  await press(page, 'Undo');
  await expect(legend(page)).toContainText('20 Pending');
});

test('a tap on a balloon, a double tap and the crosshair each add, and Undo goes back one by one', async ({
  page,
}) => {
  await toggle(page, 'Quick pin').click();
  await tapSheet(page, 0.3, 0.4);
  const balloon = await middleOf(pin(page, 'Weld W-001, Pending'));
  await page.touchscreen.tap(balloon.x, balloon.y);
  await page.touchscreen.tap(balloon.x, balloon.y);
  await press(page, 'Pin here');
  await expectDotAt(page, 'W-004', 0.5, 0.5);

  for (let n = 0; n < 3; n++) await press(page, 'Undo');
  await expect(text(page, 'Next W-002')).toBeVisible();
  await tapSheet(page, 0.8, 0.8);
  await expectDotAt(page, 'W-002', 0.8, 0.8);
  await toggle(page, 'Quick pin').click();
  await openWeld(page, 'W-002');
  await press(page, 'Back');
  await expect(pin(page, /^Weld W/)).toHaveCount(2);

  // The register, which reads nothing during a run, catches up even if the run is never ended.
  await toggle(page, 'Quick pin').click();
  await tapSheet(page, 0.6, 0.2);
  await press(page, 'Back');
  await expect(button(page, 'Frame, 3 welds')).toBeVisible();
});

test('facts carry over in view, and welders only once that is switched on', async ({ page }) => {
  await pinWeld(page, 0.2, 0.2);
  await openWeld(page, 'W-001');
  await press(page, 'Edit weld');
  await fill(page, { Process: 'SMAW', 'Welder ID': 'K7' });
  await press(page, 'Save');
  await button(page, 'Add inspection').waitFor();
  await press(page, 'Back');

  const next = button(page, 'Change next weld');
  await toggle(page, 'Quick pin').click();
  await expect(next).toHaveText('Next W-002SMAW');
  await next.click();
  await toggle(page, /^Carry over welders/).click();
  await expect(checkbox(page, 'K7')).toBeChecked();
  await fill(page, { 'Weld ID': 'w-001', Process: 'GTAW' });
  await press(page, 'Save');
  await expect(text(page, 'Weld W-001 already exists')).toBeVisible();
  await fill(page, { 'Weld ID': 'FW-7' });
  await press(page, 'Save');

  await expect(next).toHaveText('Next FW-7 · welder K7GTAW');
  await tapSheet(page, 0.5, 0.8);
  await tapSheet(page, 0.8, 0.5);
  await toggle(page, 'Quick pin').click();
  await openWeld(page, 'FW-8');
  await expect(text(page, /^K7$/)).toBeVisible();
  await expect(text(page, /^GTAW$/)).toBeVisible();
});

test('at the free limit Quick pin opens the Paywall, and goes on after a purchase', async ({
  page,
}) => {
  await toggle(page, 'Quick pin').click();
  for (let n = 0; n < 26; n++) await tapSheet(page, ...joint(n));
  await paywall(page).waitFor();
  await page.goBack();
  await expect(text(page, 'Next W-026')).toBeVisible();
  await expect(page.getByTestId('dot W-026')).toBeHidden();

  await tapSheet(page, 0.5, 0.9);
  await purchase(page);
  await expectDotAt(page, 'W-026', 0.5, 0.9);
  await tapSheet(page, 0.7, 0.9);
  await toggle(page, 'Quick pin').click();
  await openWeld(page, 'W-027');
  await press(page, 'Back');
  await expect(legend(page)).toContainText('27 Pending');
});
