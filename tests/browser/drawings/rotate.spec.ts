import { createCanvas } from '@napi-rs/canvas';
import type { Page } from '@playwright/test';

import { readPdf } from '../../support/pdf/read-pdf';
import { redSpots, sheetsIn } from '../../support/reports/map-pixels';
import { button, press, text } from '../support/controls';
import {
  chooseDrawingFile,
  dotOnPage,
  drawingPdf,
  importDrawing,
  mapOption,
} from '../support/drawings';
import { importIsometric } from '../support/find-welds';
import { expectDotAt, pinWeld } from '../support/map';
import { createProject } from '../support/projects';
import { generateReport } from '../support/report';
import { chooseRevisionFile } from '../support/revisions';
import { hasProgram, popplerPage, redSpot } from '../support/sheets';
import { readStored, storedPaths } from '../support/stored-files';
import { expect, test } from '../support/test';

const DOT = { x: dotOnPage(1).x / 792, y: 1 - dotOnPage(1).y / 612 };

async function expectRedInFiles(page: Page, count: number, x: number, y: number) {
  await expect.poll(() => storedPaths(page, 'drawings/')).toHaveLength(count);
  for (const path of await storedPaths(page, 'drawings/')) {
    const [bytes, isPdf] = [await readStored(page, path), path.endsWith('.pdf')];
    if (isPdf && !hasProgram('pdftoppm')) continue;
    expect(await redSpot(page, isPdf ? popplerPage(bytes, 1, 800) : bytes), path).toEqual({
      x: expect.closeTo(x, 2),
      y: expect.closeTo(y, 2),
    });
  }
}

test('a rotated page keeps its pin on the same feature, on screen and in the report', async ({
  page,
}) => {
  await createProject(page);
  await importDrawing(page, await drawingPdf());
  const id = await pinWeld(page, DOT.x, DOT.y);
  await mapOption(page, 'Edit drawing');
  await press(page, 'Rotate');
  await press(page, 'Save');
  await button(page, 'Add weld').waitFor();
  await expectDotAt(page, id, 1 - DOT.y, DOT.x);
  await expectRedInFiles(page, 3, 1 - DOT.y, DOT.x);

  await press(page, 'Back');
  const report = await generateReport(page);
  const mapPage = readPdf(report).bookmarks.find(({ title }) => title === 'Weld maps')!.page;
  const map = { ...sheetsIn(report)[mapPage - 1]!, page: mapPage };
  expect([map.isVector, map.height > map.width]).toEqual([true, true]);
  const probe = { ...redSpots(report, [map])[0]!, page: mapPage, width: 0.25, height: 0.25 };
  // The fill of a pending weld's dot.
  expect(readPdf(report, [probe]).colors).toEqual([[229, 231, 235]]);
});

test('welds are found and numbered on a rotated isometric', async ({ page }) => {
  await createProject(page);
  const welds = await importIsometric(page, { seed: 1, welds: 8 });
  await mapOption(page, 'Edit drawing');
  await press(page, 'Rotate');
  await press(page, 'Save');
  await press(page, 'Find welds');
  await text(page, '8 proposed').waitFor();
  await press(page, 'Save');
  await button(page, 'Add weld').waitFor();
  for (const { code, x, y } of welds) await expectDotAt(page, code!, 1 - y, x);
});

test('a picture is rotated at import', async ({ page }) => {
  const canvas = createCanvas(1201, 800);
  const context = canvas.getContext('2d');
  context.fillStyle = 'red';
  context.fillRect(280, 220, 40, 40);
  await createProject(page);
  await chooseDrawingFile(page, {
    name: 'sketch.png',
    mimeType: 'image/png',
    buffer: canvas.encodeSync('png'),
  });
  for (let turn = 0; turn < 3; turn++) await press(page, 'Rotate');
  await press(page, 'Save');
  await button(page, 'Add weld').waitFor();
  await expectRedInFiles(page, 2, 0.3, 0.75);
});

test('a revision that comes sideways is rotated to take the pins', async ({ page }) => {
  await createProject(page);
  await importDrawing(page, await drawingPdf(), { revision: 'A' });
  const id = await pinWeld(page, DOT.x, DOT.y);
  await chooseRevisionFile(page, await drawingPdf({ rotate: 270 }));
  await press(page, 'Rotate');
  await press(page, 'Continue');
  await text(page, /1 pin follows/).waitFor();
  await text(page, 'Comparing the sheets…').waitFor({ state: 'hidden' });
  await press(page, 'Save');
  await button(page, 'Add weld').waitFor();
  await expectDotAt(page, id, DOT.x, DOT.y);
  await expectRedInFiles(page, 6, DOT.x, DOT.y);
});
