import { field, press } from '../support/controls';
import { pinch } from '../support/fingers';
import {
  boxOf,
  dotPlace,
  expectDotAt,
  longPress,
  openNewMap,
  pin,
  sheetWidth,
  spotOnSheet,
} from '../support/map';
import { expect, test } from '../support/test';

test('acceptance check 5: a long-press pins W-001, which stays there after zoom and reopening', async ({
  page,
}) => {
  await openNewMap(page);
  await longPress(page, 0.4, 0.3);
  await expect(field(page, 'Weld ID')).toHaveValue('W-001');
  await press(page, 'Save');
  const pinned = pin(page, 'Weld W-001, Pending');
  await expect(pinned.getByText('001')).toBeVisible();
  await expectDotAt(page, 'W-001', 0.4, 0.3);
  const [place, size, fitted] = [
    await dotPlace(page, 'W-001'),
    await boxOf(pinned),
    await sheetWidth(page),
  ];

  await pinch(page, await spotOnSheet(page, 0.45, 0.35), 60, 240);
  await expect.poll(() => sheetWidth(page)).toBeGreaterThan(2 * fitted);
  await expectDotAt(page, 'W-001', place.x, place.y);
  expect((await boxOf(pinned)).width).toBeCloseTo(size.width, 1);

  await page.reload();
  await expect(pinned).toBeVisible();
  await expectDotAt(page, 'W-001', 0.4, 0.3);
});
