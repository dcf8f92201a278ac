import type { Locator, Page } from '@playwright/test';

import { answer, button, field, press, radio, text, toggle } from './support/controls';
import { doubleTap, drag, fingers, type Spot } from './support/fingers';
import {
  boxOf,
  expectDotAt,
  middleOf,
  openNewMap,
  pin,
  quickPin,
  sheet,
  sheetWidth,
  spotOnSheet,
  tapSheet,
} from './support/map';
import { expect, test } from './support/test';
import { expectWelds } from './support/welds';

const beside = ({ x, y }: Spot, by: number) => ({ x: x + by, y });

test.describe('on the map', () => {
  test.beforeEach(({ page }) => openNewMap(page));

  test('Quick pin takes a second tap only if it is over 500 ms later or over 24 dp away', async ({
    page,
  }) => {
    await toggle(page, 'Quick pin').click();
    for (const [y, gapMs, apart, next] of [
      [0.1, 100, 0, 'W-002'],
      [0.3, 490, 23, 'W-003'],
      [0.6, 510, 0, 'W-005'],
      [0.9, 100, 26, 'W-007'],
    ] as const) {
      const joint = await spotOnSheet(page, 0.3, y);
      await doubleTap(page, joint, { gapMs, second: beside(joint, apart) });
      await expect(button(page, 'Change next weld')).toContainText(`Next ${next}`);
    }
    await tapSheet(page, 0.8, 0.5);
    await expectDotAt(page, 'W-007', 0.8, 0.5);
  });

  test('a second tap that came in time is ignored, however long the first keeps the app busy', async ({
    page,
  }) => {
    await toggle(page, 'Quick pin').click();
    await page.evaluate(() => {
      const block = () => {
        for (const end = performance.now() + 700; performance.now() < end;);
      };
      addEventListener('click', block, { once: true, capture: true });
    });
    await doubleTap(page, await middleOf(button(page, 'Pin here')));
    await tapSheet(page, 0.8, 0.8);
    await expectDotAt(page, 'W-002', 0.8, 0.8);
  });

  test('a mouse is held to one click, and a keyboard or a screen reader never is', async ({
    page,
  }) => {
    await toggle(page, 'Quick pin').click();
    const pinHere = button(page, 'Pin here');
    await page.evaluate('window.isDoubleTapping = true');
    await pinHere.dblclick();
    await pinHere.press('Enter');
    await pinHere.press('Space');
    await pinHere.evaluate((control: HTMLElement) => {
      control.click();
      control.dispatchEvent(new MouseEvent('click', { bubbles: true, detail: 1, buttons: 1 }));
    });
    await tapSheet(page, 0.8, 0.8);
    await expectDotAt(page, 'W-006', 0.8, 0.8);
  });

  test('zoom and Undo take both taps', async ({ page }) => {
    await toggle(page, 'Quick pin').click();
    for (const x of [0.5, 0.2, 0.8]) await tapSheet(page, x, 0.5);
    await doubleTap(page, await middleOf(button(page, 'Undo')));
    await expectWelds(page, 'W-001, Pending');
    const fitted = await sheetWidth(page);
    await doubleTap(page, await middleOf(button(page, 'Zoom in')));
    await expect.poll(() => sheetWidth(page)).toBeCloseTo(4 * fitted, 0);
  });

  test('a tap that drifts up to 20 px counts where it landed, and a longer stroke does not', async ({
    page,
  }) => {
    await toggle(page, 'Quick pin').click();
    for (const [y, drift] of [
      [0.2, 11],
      [0.5, 30],
      [0.8, 20],
    ] as const) {
      const joint = await spotOnSheet(page, 0.3, y);
      await drag(page, joint, beside(joint, drift));
    }
    await expectDotAt(page, 'W-001', 0.3, 0.2);
    await expectDotAt(page, 'W-002', 0.3, 0.8);
  });

  test('a long press on a pin opens that weld', async ({ page }) => {
    await quickPin(page, [0.3, 0.4]);
    const hand = await fingers(page);
    await hand.down(await middleOf(pin(page, 'Weld W-001, Pending')));
    await expect(button(page, 'Add inspection')).toBeVisible();
    await hand.up();
    await expect(field(page, 'Weld ID')).toBeHidden();
  });
});
