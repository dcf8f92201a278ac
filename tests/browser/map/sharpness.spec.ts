import { degrees, PDFDocument, rgb } from '@cantoo/pdf-lib';
import type { Page } from '@playwright/test';
import { decode } from 'fast-png';

import { press } from '../support/controls';
import { asPdfFile, importDrawing } from '../support/drawings';
import { fingers, type Spot } from '../support/fingers';
import { boxOf, sheet, spotOnSheet } from '../support/map';
import { createProject } from '../support/projects';
import { expect, test } from '../support/test';

const DENSITY = 2;
/** Off the stored picture's pixel grid, and off the middle of the view. */
const CORNER = { x: 0.5113, y: 0.4871 };

/** Turned and cropped, with a black block whose top left corner the user sees at `CORNER`. */
async function blockPdf() {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([700, 900]);
  page.setCropBox(40, 60, 600, 800);
  page.setRotation(degrees(90));
  const [x, y] = [40 + CORNER.y * 600, 60 + CORNER.x * 800];
  page.drawRectangle({ x, y, width: 100, height: 100, color: rgb(0, 0, 0) });
  return asPdfFile(await pdf.save());
}

/** Across one edge of the block, in device pixels: how wide its blur is, and how far off it lies. */
async function edge(page: Page, corner: Spot, axis: 'x' | 'y') {
  const { data, width, channels } = decode(await page.screenshot());
  const [at, beside] = [corner[axis], corner[axis === 'x' ? 'y' : 'x'] + 20];
  const [first, line] = [Math.round(at * DENSITY) - 24, Math.round(beside * DENSITY)];
  const whiteness = Array.from({ length: 48 }, (_, step) => {
    const [x, y] = axis === 'x' ? [first + step, line] : [line, first + step];
    return data[(y * width + x) * channels]! / 255;
  });
  return {
    blur: whiteness.filter((level) => level > 0.1 && level < 0.9).length,
    offset: Math.abs(first + whiteness.reduce((sum, level) => sum + level) - at * DENSITY),
  };
}

async function worstEdge(page: Page) {
  const corner = await spotOnSheet(page, CORNER.x, CORNER.y);
  const [x, y] = [await edge(page, corner, 'x'), await edge(page, corner, 'y')];
  return { blur: Math.max(x.blur, y.blur), offset: Math.max(x.offset, y.offset) };
}

test('a PDF drawing is sharp at high zoom, and lies exactly over its picture', async ({ page }) => {
  const tiles = page.getByTestId('sheet-detail');
  await createProject(page);
  await importDrawing(page, await blockPdf());
  await sheet(page).locator('img').waitFor();
  await expect(tiles).toHaveCount(0);
  for (let step = 0; step < 4; step++) await press(page, 'Zoom in');
  expect((await boxOf(sheet(page))).width).toBeGreaterThan(4000);

  await expect.poll(async () => (await worstEdge(page)).blur).toBeLessThanOrEqual(1);
  const sharp = await worstEdge(page);
  expect(sharp.offset).toBeLessThan(1);

  const hiding = await page.addStyleTag({ content: '[data-testid=sheet-detail] { opacity: 0 }' });
  const stored = await worstEdge(page);
  expect(stored.blur).toBeGreaterThanOrEqual(5);
  expect(stored.offset).toBeLessThan(2);
  await hiding.evaluate((style) => (style as Element).remove());

  const hand = await fingers(page);
  await hand.down({ x: 200, y: 400 });
  await hand.slide({ x: 130, y: 333 });
  const moving = await worstEdge(page);
  expect(moving.blur).toBeLessThanOrEqual(2);
  expect(moving.offset).toBeLessThan(1);
  await hand.up();

  await press(page, /^Fit/);
  await expect(tiles).toHaveCount(0);
});
