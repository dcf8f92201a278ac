import { button, press, text, toggle } from '../support/controls';
import { drag, fingers } from '../support/fingers';
import {
  dotPlace,
  expectDotAt,
  middleOf,
  openNewMap,
  pin,
  pinWeld,
  sheetWidth,
  spotOnSheet,
} from '../support/map';
import { alterDatabase } from '../support/stored-database';
import { expect, test } from '../support/test';

const FIRST = 'Weld W-001, Pending';

test.beforeEach(async ({ page }) => {
  await openNewMap(page);
  await pinWeld(page, 0.5, 0.5);
});

test('at 6× zoom and panned, a dragged pin keeps to the finger, is stored there, and can be put back', async ({
  page,
}) => {
  const [fitted, start] = [await sheetWidth(page), await dotPlace(page, 'W-001')];
  const middle = await spotOnSheet(page, start.x, start.y);
  await page.mouse.move(middle.x, middle.y);
  await expect(async () => {
    await page.mouse.wheel(0, -100);
    expect(await sheetWidth(page)).toBeGreaterThan(6 * fitted);
  }).toPass({ intervals: [20] });
  await drag(
    page,
    { x: middle.x - 80, y: middle.y + 150 },
    { x: middle.x - 30, y: middle.y + 100 },
  );
  await expect
    .poll(async () => (await spotOnSheet(page, start.x, start.y)).x)
    .toBeGreaterThan(middle.x + 20);
  await press(page, 'Move');
  const dot = await middleOf(page.getByTestId('dot W-001'));
  const from = await middleOf(pin(page, FIRST));
  const hand = await fingers(page);
  await hand.down(from);
  await hand.slide({ x: from.x - 130, y: from.y + 170 });
  const held = () => middleOf(page.getByTestId('dot in hand'));
  await expect
    .poll(held)
    .toEqual({ x: expect.closeTo(dot.x - 130, 0), y: expect.closeTo(dot.y + 170, 0) });
  const end = await dotPlace(page, 'in hand');
  await hand.up();
  await expectDotAt(page, 'W-001', end.x, end.y);

  await press(page, 'Undo');
  await expectDotAt(page, 'W-001', start.x, start.y);
  await expect(button(page, 'Undo')).toBeDisabled();

  await drag(page, from, { x: from.x - 130, y: from.y + 170 });
  await expect(button(page, 'Undo')).toBeEnabled();
  await page.reload();
  await expectDotAt(page, 'W-001', end.x, end.y);
});

test('a pin dragged off the sheet stops at its edge', async ({ page }) => {
  await press(page, 'Move');
  const from = await middleOf(page.getByTestId('dot W-001'));
  await drag(page, from, { x: from.x, y: 20 });
  await expectDotAt(page, 'W-001', 0.5, 0);
});

test('a second finger turns a drag into a pinch, and the pin stays where it was', async ({
  page,
}) => {
  await press(page, 'Move');
  const [from, fitted] = [await middleOf(pin(page, FIRST)), await sheetWidth(page)];
  const hand = await fingers(page);
  await hand.down(from);
  await hand.slide({ ...from, x: from.x + 20 });
  await hand.down({ ...from, x: from.x + 20 }, { ...from, x: from.x - 60 });
  await hand.slide({ ...from, x: from.x + 100 }, { ...from, x: from.x - 140 });
  await hand.up();
  await expect.poll(() => sheetWidth(page)).toBeGreaterThan(1.5 * fitted);
  await press(page, 'Fit drawing');
  await expectDotAt(page, 'W-001', 0.5, 0.5);
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('a pin can be moved by crosshair, with no drag', async ({ page }) => {
  await press(page, 'Move');
  await pin(page, FIRST).tap();
  await expect(text(page, 'Pin of W-001')).toBeVisible();
  const joint = await spotOnSheet(page, 0.25, 0.75);
  await page.touchscreen.tap(joint.x, joint.y);
  await press(page, 'Move here');
  await expectDotAt(page, 'W-001', 0.25, 0.75);
});

test('a balloon can be dragged while its dot stays, and can go back to finding its own place', async ({
  page,
}) => {
  const near = ({ x, y }: { x: number; y: number }) => ({
    x: expect.closeTo(x, 0),
    y: expect.closeTo(y, 0),
  });
  const balloon = () => middleOf(pin(page, FIRST));
  const [own, clear] = [await balloon(), await spotOnSheet(page, 0.15, 0.8)];
  await press(page, 'Move');
  await toggle(page, 'Balloon only').click();
  await drag(page, own, clear);
  await expect(button(page, 'Undo')).toBeEnabled();
  await page.reload();
  await expect.poll(balloon).toEqual(near(clear));
  await expectDotAt(page, 'W-001', 0.5, 0.5);

  await press(page, 'Move');
  await toggle(page, 'Balloon only').click();
  await pin(page, FIRST).tap();
  await press(page, 'Automatic');
  await press(page, 'Fit drawing');
  await expect.poll(balloon).toEqual(near(own));
});

test('on a sheet too full for balloons, a weld is dragged by its dot', async ({ page }) => {
  const map = page.url();
  await alterDatabase(
    page,
    `CREATE TEMP TABLE more AS WITH RECURSIVE n(i) AS (SELECT 1 UNION SELECT i + 1 FROM n WHERE i < 100)
       SELECT welds.* FROM welds, n;
     UPDATE more SET id = 'x' || rowid, code = 'X-' || rowid, codeKey = 'X-' || rowid, pinX = 0.1, pinY = 0.1;
     INSERT INTO welds SELECT * FROM more`,
  );
  await page.goto(map);
  await press(page, 'Move');
  await expect(pin(page, FIRST)).toBeHidden();

  await drag(page, await spotOnSheet(page, 0.5, 0.5), await spotOnSheet(page, 0.8, 0.7));
  await expect(button(page, 'Undo')).toBeEnabled();
  await alterDatabase(page, "DELETE FROM welds WHERE code LIKE 'X-%'");
  await page.goto(map);
  await expectDotAt(page, 'W-001', 0.8, 0.7);
});
