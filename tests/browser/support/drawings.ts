import { degrees, PDFDocument, rgb, StandardFonts } from '@cantoo/pdf-lib';
import type { Page } from '@playwright/test';
import { encode } from 'fast-png';

import { answer, button, field, fill, press } from './controls';
import { pickFiles } from './files';

/** A path, or a file made in the test. */
export type TestFile = string | { name: string; mimeType: string; buffer: Buffer };

export const asPdfFile = (bytes: Uint8Array, name = 'frame.pdf') => ({
  name,
  mimeType: 'application/pdf',
  buffer: Buffer.from(bytes),
});

/** Where `drawingPdf` puts its red dot on page `n`, in points from the bottom left. */
export const dotOnPage = (n: number) => ({ x: 100 + 100 * ((n - 1) % 6), y: 450 });

interface DrawingPdf {
  pages?: number;
  rotate?: 0 | 90 | 180 | 270;
  crop?: [x: number, y: number, width: number, height: number];
  name?: string;
}

/** Sheets of 792 × 612 pt: a portal frame, "SHEET n", and a red dot whose place tells the page. */
export async function drawingPdf({ pages = 1, rotate = 0, crop, name }: DrawingPdf = {}) {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const outline = { borderColor: rgb(0, 0, 0), borderWidth: 1.5 };
  for (let n = 1; n <= pages; n++) {
    const page = pdf.addPage([792, 612]);
    page.drawRectangle({ x: 20, y: 20, width: 752, height: 572, ...outline });
    page.drawRectangle({ x: 160, y: 360, width: 470, height: 30, ...outline });
    for (const x of [160, 600])
      page.drawRectangle({ x, y: 130, width: 30, height: 230, ...outline });
    page.drawRectangle({ x: 552, y: 20, width: 220, height: 70, ...outline });
    page.drawText(`SHEET ${n}`, { x: 566, y: 44, size: 30, font });
    page.drawCircle({ ...dotOnPage(n), size: 10, color: rgb(1, 0, 0) });
    page.setRotation(degrees(rotate));
    if (crop) page.setCropBox(...crop);
  }
  return asPdfFile(await pdf.save(), name);
}

/** A ruled sheet of the same shape, for tests that any drawing serves. It spares them the PDF engine. */
export function drawingPicture() {
  const [width, height] = [792, 612];
  const isRuled = (at: number) => (at % width) % 66 === 0 || Math.floor(at / width) % 68 === 0;
  const data = new Uint8Array(width * height).map((_, at) => (isRuled(at) ? 0 : 255));
  const buffer = Buffer.from(encode({ width, height, data, channels: 1 }));
  return { name: 'frame.png', mimeType: 'image/png', buffer };
}

/** Answers the open question of where a sheet comes from. */
export function pickSheetFile(page: Page, file: TestFile) {
  const isPdf = /\.pdf$/i.test(typeof file === 'string' ? file : file.name);
  return pickFiles(page, isPdf ? 'PDF file' : 'Photo library', file);
}

/** From the Drawings tab, as far as picking the file. */
export async function chooseDrawingFile(page: Page, file: TestFile) {
  await press(page, 'Import drawing');
  await pickSheetFile(page, file);
}

interface Details {
  title?: string;
  number?: string;
  revision?: string;
  pageNumber?: number;
}

/** From the Drawings tab to the new drawing's map. Takes a PDF or a picture; gives the drawing's ID. */
export async function importDrawing(
  page: Page,
  file: TestFile,
  { title = 'Frame', number = '', revision = '', pageNumber = 1 }: Details = {},
) {
  await chooseDrawingFile(page, file);
  await button(page, 'Page 1').or(field(page, 'Title')).waitFor();
  if (await field(page, 'Go to page').isVisible())
    await fill(page, { 'Go to page': `${pageNumber}` });
  if (!(await field(page, 'Title').isVisible())) await press(page, `Page ${pageNumber}`);
  await fill(page, { Title: title, 'Drawing number': number, Revision: revision });
  await press(page, 'Save');
  await page.waitForURL(/\/drawings\/[^/]+$/);
  return page.url().split('/').pop()!;
}

/** A button of the map's header. An upright phone has it in a menu once there are several drawings. */
export async function mapOption(page: Page, name: string) {
  const menu = button(page, 'Drawing options');
  await menu.or(button(page, name)).waitFor();
  if (!(await menu.isVisible())) return press(page, name);
  await menu.click();
  await answer(page, name);
}

/** The header of the map, while it shows that drawing and revision. */
export const mapHeader = (page: Page, number: string, revision: string) =>
  page.getByRole('banner').filter({ hasText: `${number}Rev ${revision} ·` });
