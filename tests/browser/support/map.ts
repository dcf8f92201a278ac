import { expect, type Locator, type Page } from '@playwright/test';

import { button, field, fill, press, toggle } from './controls';
import { drawingPicture, importDrawing } from './drawings';
import { fingers, type Spot } from './fingers';
import { createProject } from './projects';

export const sheet = (page: Page) => page.getByTestId('sheet').filter({ visible: true });

/** `name` is like `Weld W-001, Pending`. */
export const pin = (page: Page, name: string | RegExp) => button(page, name);

/** Asks again if the element was replaced meanwhile, as a map is when its sheet changes. */
export async function boxOf(locator: Locator) {
  for (;;) {
    await locator.waitFor();
    const box = await locator.boundingBox();
    if (box) return box;
  }
}

export async function middleOf(locator: Locator): Promise<Spot> {
  const { x, y, width, height } = await boxOf(locator);
  return { x: x + width / 2, y: y + height / 2 };
}

/** Where a fraction of the sheet is on the screen. */
export async function spotOnSheet(page: Page, x: number, y: number): Promise<Spot> {
  const box = await boxOf(sheet(page));
  return { x: box.x + x * box.width, y: box.y + y * box.height };
}

/** The fraction of the sheet at which a weld's dot is drawn. */
export async function dotPlace(page: Page, id: string): Promise<Spot> {
  const dot = await middleOf(page.getByTestId(`dot ${id}`).filter({ visible: true }));
  const box = await boxOf(sheet(page));
  return { x: (dot.x - box.x) / box.width, y: (dot.y - box.y) / box.height };
}

export async function tapSheet(page: Page, x: number, y: number) {
  const spot = await spotOnSheet(page, x, y);
  await page.touchscreen.tap(spot.x, spot.y);
}

/** From the map back to it, with a weld at each place. */
export async function quickPin(page: Page, ...places: [x: number, y: number][]) {
  await toggle(page, 'Quick pin').click();
  for (const [x, y] of places) await tapSheet(page, x, y);
  await toggle(page, 'Quick pin').click();
}

export const legend = (page: Page) => page.getByRole('group', { name: 'Legend' });

/** Holds a finger on a fraction of the sheet until the map answers with another screen. */
export async function longPress(page: Page, x: number, y: number) {
  const [hand, address] = [await fingers(page), page.url()];
  await hand.down(await spotOnSheet(page, x, y));
  await page.waitForFunction(
    (before) => location.href !== before || document.querySelector('[role=dialog]'),
    address,
  );
  await hand.up();
}

/** From the map back to the map, with one more weld. Returns the weld's ID. */
export async function pinWeld(page: Page, x: number, y: number, id?: string) {
  await longPress(page, x, y);
  if (id) await fill(page, { 'Weld ID': id });
  const saved = await field(page, 'Weld ID').inputValue();
  await press(page, 'Save');
  await page.getByTestId(`dot ${saved}`).filter({ visible: true }).waitFor();
  return saved;
}

/** Within a pixel or so of where it should be, however far the sheet is zoomed. */
export async function expectDotAt(page: Page, id: string, x: number, y: number) {
  const pixelsOff = async () => {
    const [place, box] = [await dotPlace(page, id), await boxOf(sheet(page))];
    return Math.hypot((place.x - x) * box.width, (place.y - y) * box.height);
  };
  await expect.poll(pixelsOff).toBeLessThan(1.5);
}

export const sheetWidth = async (page: Page) => (await boxOf(sheet(page))).width;

/** From the empty state to the map of a new drawing. */
export async function openNewMap(page: Page) {
  await createProject(page);
  await importDrawing(page, drawingPicture());
  await sheet(page).waitFor();
}
