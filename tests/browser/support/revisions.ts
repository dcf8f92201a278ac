import { concatTransformationMatrix, PDFDocument, rgb, StandardFonts } from '@cantoo/pdf-lib';
import { expect, type Page } from '@playwright/test';

import { button, press } from './controls';
import { asPdfFile, pickSheetFile, type TestFile, mapOption } from './drawings';
import type { Spot } from './fingers';
import { spotOnSheet } from './map';

/** Features of the frame, in its own points from the bottom left. */
export const FEATURES = {
  leftKnee: { x: 190, y: 360 },
  rightKnee: { x: 600, y: 360 },
  leftFoot: { x: 160, y: 130 },
  rightTop: { x: 630, y: 390 },
  detail: { x: 60, y: 560 },
  /** Only on the first issue. */
  brace: { x: 250, y: 300 },
  /** Only on later ones. */
  post: { x: 400, y: 200 },
};

interface Issue {
  size?: [width: number, height: number];
  degrees?: number;
  scale?: number;
  shift?: Spot;
  isRevised?: boolean;
  titleBlock?: { number: string; revision: string };
}

/** A frame drawn on a sheet at any angle, scale and place, and where each of its points then is. */
export async function issueOfFrame({
  size = [792, 612],
  degrees = 0,
  scale = 1,
  shift = { x: 0, y: 0 },
  isRevised = false,
  titleBlock,
}: Issue = {}) {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage(size);
  const angle = (degrees * Math.PI) / 180;
  const [cos, sin] = [scale * Math.cos(angle), scale * Math.sin(angle)];
  page.pushOperators(concatTransformationMatrix(cos, sin, -sin, cos, shift.x, shift.y));
  const outline = { borderColor: rgb(0, 0, 0), borderWidth: 1.5 };
  page.drawRectangle({ x: 160, y: 360, width: 470, height: 30, ...outline });
  for (const x of [160, 600]) page.drawRectangle({ x, y: 130, width: 30, height: 230, ...outline });
  page.drawRectangle({ ...FEATURES.detail, width: 40, height: 25, ...outline });
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  page.drawText(isRevised ? 'BEAM W12x30' : 'BEAM W12x26', { x: 340, y: 400, size: 14, font });
  if (isRevised)
    page.drawLine({ start: { x: 400, y: 130 }, end: { x: 400, y: 360 }, thickness: 6 });
  else page.drawLine({ start: { x: 190, y: 240 }, end: { x: 310, y: 360 }, thickness: 6 });
  if (titleBlock) {
    page.drawText(`DWG NO: ${titleBlock.number}`, { x: 650, y: 45, size: 10, font });
    page.drawText(`REV: ${titleBlock.revision}`, { x: 650, y: 30, size: 10, font });
  }
  return {
    file: asPdfFile(await pdf.save()),
    shape: size[1] / size[0],
    placeOf: ({ x, y }: Spot): Spot => ({
      x: (cos * x - sin * y + shift.x) / size[0],
      y: 1 - (sin * x + cos * y + shift.y) / size[1],
    }),
  };
}

/** From the map to the form that asks for the revision's letter. */
export async function chooseRevisionFile(page: Page, file: TestFile) {
  await mapOption(page, 'Revisions');
  await press(page, 'Add revision');
  await pickSheetFile(page, file);
}

/** As a finger does it: a rough tap that zooms in, then a closer one on a whole pixel. */
export async function setPoint(page: Page, { x, y }: Spot) {
  await expect(button(page, 'Zoom to aim')).toBeVisible();
  const fitted = await spotAtRest(page, x, y);
  await page.touchscreen.tap(fitted.x + 7, fitted.y - 5);
  await expect(button(page, 'Set point')).toBeVisible();
  const near = await spotAtRest(page, x, y);
  await page.touchscreen.tap(Math.round(near.x), Math.round(near.y));
  await expect.poll(async () => (await spotOnSheet(page, x, y)).x).not.toBe(near.x);
  await press(page, 'Set point');
}

/** The sheet moves a frame after the buttons change. */
async function spotAtRest(page: Page, x: number, y: number) {
  for (let frame = 0; frame < 3; frame++)
    await page.evaluate(() => new Promise(requestAnimationFrame));
  return spotOnSheet(page, x, y);
}

/** The colour of the picture that the map shows, at a fraction of the sheet. */
export function colorAt(page: Page, { x, y }: Spot) {
  return page
    .getByRole('img', { name: /^Drawing:/ })
    .last()
    .evaluate(
      async (image: HTMLImageElement, [across, down]) => {
        await image.decode();
        const context = new OffscreenCanvas(1, 1).getContext('2d')!;
        context.drawImage(
          image,
          -Math.round(across * image.naturalWidth),
          -Math.round(down * image.naturalHeight),
        );
        const [red, green, blue] = context.getImageData(0, 0, 1, 1).data;
        return `#${((1 << 24) | (red! << 16) | (green! << 8) | blue!).toString(16).slice(1).toUpperCase()}`;
      },
      [x, y] as const,
    );
}
