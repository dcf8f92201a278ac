import { PDFDocument, StandardFonts } from '@cantoo/pdf-lib';
import type { Page } from '@playwright/test';
import { zipSync } from 'fflate';

import { button, press } from './controls';
import { asPdfFile } from './drawings';
import { pickFiles } from './files';
import { drawFrame, OUTLINE, SHEET } from '../days/sheet-frame';

type Printed = [number: string, revision: string, title: string, sheet?: string];

/** A page for each title block. */
export async function titledPdf(name: string, ...pages: Printed[]) {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (const [number, revision, title, sheet] of pages) {
    const page = pdf.addPage(SHEET);
    drawFrame(page, font, title, number, revision);
    page.drawRectangle({ x: 200, y: 400, width: 700, height: 60, ...OUTLINE });
    if (sheet) page.drawText(`SHEET ${sheet}`, { x: 910, y: 100, size: 9, font });
  }
  return asPdfFile(await pdf.save(), name);
}

export const zipOf = (files: { name: string; buffer: Buffer }[]) => ({
  name: 'Transmittal 7.zip',
  mimeType: 'application/zip',
  buffer: Buffer.from(zipSync(Object.fromEntries(files.map(({ name, buffer }) => [name, buffer])))),
});

/** From the Drawings tab to the review list. */
export async function chooseSet(page: Page, files: Parameters<typeof pickFiles>[2]) {
  await press(page, 'Import drawing');
  await pickFiles(page, 'PDF file', files);
}

export const stillToCome = (page: Page) => button(page, / to come/);
