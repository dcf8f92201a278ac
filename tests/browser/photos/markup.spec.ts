import type { Locator, Page } from '@playwright/test';

import { answer, button, fill, press, radio } from '../support/controls';
import { download } from '../support/files';
import { drag, fingers, pinch } from '../support/fingers';
import { boxOf } from '../support/map';
import { addAndRead, lookAt, metadataMarkers, paint, thumbnails, upload } from '../support/photos';
import { createProject } from '../support/projects';
import { redSpot } from '../support/sheets';
import { readStored, storedPaths } from '../support/stored-files';
import { expect, test } from '../support/test';
import { addWeld, openWeld, saveEntry, startEntry } from '../support/welds';

const photo = (page: Page) => page.getByTestId('photo');
/** Each mark is a casing and a line. */
const lines = (within: Locator) => within.getByTestId('markup').locator('path:nth-child(even)');

async function on(page: Page, x: number, y: number) {
  const box = await boxOf(photo(page));
  return { x: box.x + x * box.width, y: box.y + y * box.height };
}

const draw = async (page: Page, from: [number, number], to: [number, number]) =>
  drag(page, await on(page, ...from), await on(page, ...to));

const expectRedAt = (page: Page, picture: Locator, x: number, y: number) =>
  expect
    .poll(async () => redSpot(page, await picture.screenshot()))
    .toEqual({ x: expect.closeTo(x, 1.5), y: expect.closeTo(y, 1.5) });

let original: Buffer;

test.beforeEach(async ({ page }) => {
  await createProject(page);
  await addWeld(page);
  await openWeld(page, 'W-001');
  await startEntry(page);
  const steel = await paint(page, 800, 600, { colours: Array(4).fill('grey') });
  original = (await addAndRead(page, upload('weld.jpg', steel))).large;
  await thumbnails(page).click();
  await press(page, 'Mark up');
});

test('each tool draws under a finger, and Undo takes back a mark or a Clear', async ({ page }) => {
  const marks = lines(photo(page));
  await expect(button(page, 'Undo')).toBeDisabled();
  await photo(page).tap();
  await draw(page, [0.1, 0.1], [0.4, 0.4]);
  await radio(page, 'Circle').tap();
  await radio(page, 'Yellow').tap();
  await draw(page, [0.6, 0.3], [0.8, 0.3]);
  await radio(page, 'Freehand').tap();
  const hand = await fingers(page);
  await hand.down(await on(page, 0.2, 0.9));
  await hand.slide(await on(page, 0.5, 0.6));
  await hand.slide(await on(page, 0.8, 0.9));
  await hand.up();
  await expect(marks).toHaveCount(3);
  await expect(marks.nth(1)).toHaveAttribute('stroke', '#FFE600');
  const boxes = await marks.evaluateAll((paths) =>
    (paths as SVGPathElement[]).map((path) => {
      const { x, y, width, height } = path.getBBox();
      return [x, y, width, height].map((length) => Math.round(length / 25) * 25);
    }),
  );
  expect(boxes).toEqual([
    [100, 75, 300, 225],
    [600, 125, 200, 200],
    [200, 450, 600, 225],
  ]);

  await press(page, 'Clear');
  await expect(marks).toHaveCount(0);
  await press(page, 'Undo');
  await expect(marks).toHaveCount(3);
  await press(page, 'Undo');
  await expect(marks).toHaveCount(2);
});

test('a tap straight after a quick stroke is not lost', async ({ page }) => {
  for (const tool of ['Circle', 'Freehand', 'Arrow', 'Circle', 'Freehand']) {
    await draw(page, [0.02, 0.98], [0.98, 0.02]);
    await radio(page, tool).tap();
    await expect(radio(page, tool)).toBeChecked();
  }
});

test('a mark made while zoomed stays on its spot through saving and editing, on an untouched file', async ({
  page,
}) => {
  const fitted = await boxOf(photo(page));
  await pinch(page, await on(page, 0.7, 0.3), 60, 150);
  await expect.poll(async () => (await boxOf(photo(page))).width).toBeGreaterThan(2 * fitted.width);
  await expect(lines(photo(page))).toHaveCount(0);
  await radio(page, 'Circle').tap();
  await draw(page, [0.62, 0.3], [0.78, 0.3]);
  await press(page, 'Done');
  await press(page, 'Fit photo');
  await expectRedAt(page, photo(page), 0.7, 0.3);
  await page.keyboard.press('Escape');
  await saveEntry(page);

  await press(page, 'Entry options');
  await answer(page, 'Edit entry');
  await fill(page, { 'Caption 1': 'Crater' });
  await saveEntry(page);
  await page.reload();
  await expectRedAt(page, button(page, 'Photo 1, Crater'), 0.7, 0.3);
  await thumbnails(page).click();
  await expect(button(page, 'Mark up')).toBeHidden();
  await press(page, 'Hide markup');
  await expect.poll(async () => redSpot(page, await photo(page).screenshot())).toBeNull();
  await press(page, 'Show markup');
  await expectRedAt(page, photo(page), 0.7, 0.3);

  const files = await Promise.all((await storedPaths(page)).map((path) => readStored(page, path)));
  expect(files).toHaveLength(2);
  expect(files.some((file) => file.equals(original))).toBe(true);
});

test('a photo is shared as it is shown, under its weld’s name and with no metadata', async ({
  page,
}) => {
  await radio(page, 'Circle').tap();
  await draw(page, [0.62, 0.3], [0.78, 0.3]);
  await press(page, 'Done');
  await page.keyboard.press('Escape');
  await saveEntry(page);
  await thumbnails(page).click();

  const { name, bytes } = await download(page, 'Share');
  expect(name).toBe('Bay-3-Columns_W-001_Photo-1.jpg');
  expect((await lookAt(page, bytes, 1)).size).toEqual([800, 600]);
  expect(await redSpot(page, bytes)).toEqual({
    x: expect.closeTo(0.7, 1.5),
    y: expect.closeTo(0.3, 1.5),
  });
  expect(metadataMarkers(bytes)).toEqual([]);

  await press(page, 'Hide markup');
  expect((await download(page, 'Share')).bytes.equals(original)).toBe(true);
});
