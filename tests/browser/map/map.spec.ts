import type { Page } from '@playwright/test';

import { answer, button, heading, press, text } from '../support/controls';
import { drag, fingers, pinch } from '../support/fingers';
import {
  boxOf,
  dotPlace,
  expectDotAt,
  legend,
  middleOf,
  openNewMap,
  pin,
  pinWeld,
  quickPin,
  sheet,
  sheetWidth,
  spotOnSheet,
} from '../support/map';
import { expect, test } from '../support/test';
import { openWeld, recordEntry } from '../support/welds';

test.beforeEach(({ page }) => openNewMap(page));

async function expectUnder(page: Page, spot: { x: number; y: number }, x: number, y: number) {
  const pixelsOff = async () => {
    const now = await spotOnSheet(page, x, y);
    return Math.hypot(now.x - spot.x, now.y - spot.y);
  };
  await expect.poll(pixelsOff).toBeLessThan(4);
}

test('pinch and wheel zoom about the point they are on, and the buttons do as much', async ({
  page,
}) => {
  const fitted = await sheetWidth(page);
  const spot = await spotOnSheet(page, 0.4, 0.7);
  await pinch(page, spot, 80, 240);
  await expect.poll(() => sheetWidth(page)).toBeCloseTo(3 * fitted, -1);
  await expectUnder(page, spot, 0.4, 0.7);

  await press(page, 'Fit drawing');
  await expect.poll(() => sheetWidth(page)).toBeCloseTo(fitted, 1);
  await page.mouse.move(spot.x, spot.y);
  await page.mouse.wheel(0, -600);
  await expect.poll(() => sheetWidth(page)).toBeGreaterThan(1.5 * fitted);
  await expectUnder(page, spot, 0.4, 0.7);

  await press(page, 'Fit drawing');
  await press(page, 'Zoom in');
  await expect.poll(() => sheetWidth(page)).toBeCloseTo(2 * fitted, 1);
  await press(page, 'Zoom out');
  await press(page, 'Zoom out');
  await expect.poll(() => sheetWidth(page)).toBeCloseTo(fitted, 1);
});

test('a pin keeps its size and its joint while the fingers are still pinching', async ({
  page,
}) => {
  await pinWeld(page, 0.45, 0.55);
  const balloon = pin(page, 'Weld W-001, Pending');
  const [before, fitted] = [await boxOf(balloon), await sheetWidth(page)];
  const { x, y } = await spotOnSheet(page, 0.5, 0.5);
  const apart = (half: number) => [-half, half].map((by) => ({ x: x + by, y }));
  const hand = await fingers(page);
  await hand.down(...apart(60));
  await hand.slide(...apart(120));
  await expect.poll(() => sheetWidth(page)).toBeCloseTo(2 * fitted, -1);
  await expectDotAt(page, 'W-001', 0.45, 0.55);
  expect((await boxOf(balloon)).width).toBeCloseTo(before.width, 1);
  await hand.up();
});

test('on a small phone the fitted sheet is clear of the zoom buttons, and under the crosshair', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 540 });
  const gap = async () =>
    (await boxOf(button(page, 'Zoom in'))).y - (await spotOnSheet(page, 1, 1)).y;
  await expect.poll(() => sheetWidth(page)).toBeLessThan(336);
  expect(await gap()).toBeGreaterThan(0);
  await press(page, 'Add weld');
  await expectUnder(page, await middleOf(page.getByTestId('crosshair')), 0.5, 0.5);
});

test('a pan from a pin moves the sheet, not the pin, and cannot lose the sheet', async ({
  page,
}) => {
  await pinWeld(page, 0.5, 0.5);
  const [before, middle] = [await boxOf(sheet(page)), await middleOf(sheet(page))];
  const from = await middleOf(pin(page, 'Weld W-001, Pending'));
  await drag(page, from, { x: from.x - 120, y: from.y });
  await expect.poll(async () => before.x - (await boxOf(sheet(page))).x).toBeCloseTo(120, 0);
  await expectDotAt(page, 'W-001', 0.5, 0.5);

  await drag(page, { x: 370, y: 620 }, { x: 10, y: 200 });
  await expectUnder(page, middle, 1, 1);
});

test('zoom and position survive opening a weld and turning the phone', async ({ page }) => {
  await expect(text(page, 'Press and hold a joint')).toBeVisible();
  await pinWeld(page, 0.45, 0.4);
  await expect(text(page, 'Press and hold a joint')).toBeHidden();
  await expect(legend(page)).toContainText('1 Pending');
  const fitted = await sheetWidth(page);
  await press(page, 'Zoom in');
  await press(page, 'Zoom in');
  await expect.poll(() => sheetWidth(page)).toBeCloseTo(4 * fitted, 1);
  const zoomed = await boxOf(sheet(page));

  await pin(page, 'Weld W-001, Pending').tap();
  await recordEntry(page, 'Accept');
  await press(page, 'Back');
  await expect(pin(page, 'Weld W-001, Accepted')).toBeVisible();
  await expect(legend(page)).toContainText('1 Accepted');
  expect(await boxOf(sheet(page))).toEqual(zoomed);

  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(() => boxOf(sheet(page))).not.toEqual(zoomed);
  await expectDotAt(page, 'W-001', 0.45, 0.4);
  await page.setViewportSize({ width: 390, height: 844 });
  await expect.poll(() => boxOf(sheet(page))).toEqual(zoomed);
});

test('Add weld pins under the crosshair, and a keyboard opens the pin', async ({ page }) => {
  await press(page, 'Add weld');
  const joint = await spotOnSheet(page, 0.2, 0.8);
  await page.touchscreen.tap(joint.x, joint.y);
  await expectUnder(page, await middleOf(page.getByTestId('crosshair')), 0.2, 0.8);
  await press(page, 'Add weld here');
  await press(page, 'Save');
  await expectDotAt(page, 'W-001', 0.2, 0.8);

  await pin(page, 'Weld W-001, Pending').press('Enter');
  await expect(heading(page, 'Weld W-001')).toBeVisible();
});

test('a tap just beside a balloon opens its weld', async ({ page }) => {
  await pinWeld(page, 0.5, 0.5);
  const { x, y } = await middleOf(pin(page, 'Weld W-001, Pending'));
  const hand = await fingers(page);
  await hand.down({ x: x + 30, y });
  await hand.up();
  await expect(heading(page, 'Weld W-001')).toBeVisible();
});

test('eight welds on one spot are all readable, and each can be opened', async ({ page }) => {
  const ids = Array.from({ length: 8 }, (_, n) => `W-00${n + 1}`);
  await quickPin(
    page,
    ...ids.map((_, n): [number, number] => [0.5 + (n % 3) / 250, 0.5 + (n % 2) / 250]),
  );
  const middles = await Promise.all(ids.map((id) => middleOf(pin(page, `Weld ${id}, Pending`))));
  for (const [n, one] of middles.entries()) {
    for (const other of middles.slice(n + 1)) {
      expect(Math.hypot(one.x - other.x, one.y - other.y)).toBeGreaterThan(36);
    }
  }
  for (const id of ids) {
    await openWeld(page, id);
    await press(page, 'Back');
  }

  const spot = await spotOnSheet(page, 0.504, 0.502);
  await page.touchscreen.tap(spot.x, spot.y);
  await expect(heading(page, '8 welds here')).toBeVisible();
  await answer(page, 'Weld W-006, Pending');
  await expect(heading(page, 'Weld W-006')).toBeVisible();
});

test('a link to a weld centres the map on it, and one asks for its place', async ({ page }) => {
  const [map, middle] = [page.url(), await middleOf(sheet(page))];
  await pinWeld(page, 0.8, 0.2);
  await openWeld(page, 'W-001');
  await press(page, 'Edit weld');
  await page.waitForURL(/edit$/);
  const weldId = page.url().split('/').at(-2);

  await page.goto(`${map}?show=${weldId}`);
  await expect(pin(page, 'Weld W-001, Pending')).toHaveAttribute('aria-current', 'true');
  const place = await dotPlace(page, 'W-001');
  await expectUnder(page, middle, place.x, place.y);

  await page.goto(`${map}?place=${weldId}`);
  const joint = await spotOnSheet(page, 0.3, 0.6);
  await page.touchscreen.tap(joint.x, joint.y);
  await expect(button(page, 'New project')).toBeVisible();
  await page.goto(map);
  await expectDotAt(page, 'W-001', 0.3, 0.6);
});

test('in a wide window a tapped weld opens beside the map', async ({ page }) => {
  await pinWeld(page, 0.9, 0.5);
  await page.setViewportSize({ width: 1200, height: 800 });
  await expect.poll(() => sheetWidth(page)).toBeGreaterThan(600);
  await openWeld(page, 'W-001');
  await expect(pin(page, 'Weld W-001, Pending')).toBeInViewport();
  await expectDotAt(page, 'W-001', 0.9, 0.5);
  await press(page, /^Close/);
  await expect(heading(page, 'Weld W-001')).toBeHidden();
});
