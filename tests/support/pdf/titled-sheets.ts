import { PDFDocument, StandardFonts } from '@cantoo/pdf-lib';

import { drawFrame, OUTLINE, SHEET } from '../../browser/days/sheet-frame';

export type Printed = [number: string, revision: string, title: string, sheet?: string];

/** A PDF with a page for each title block. */
export async function titledSheets(...pages: Printed[]) {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (const [number, revision, title, sheet] of pages) {
    const page = pdf.addPage(SHEET);
    drawFrame(page, font, title, number, revision);
    page.drawRectangle({ x: 200, y: 400, width: 700, height: 60, ...OUTLINE });
    if (sheet) page.drawText(`SHEET ${sheet}`, { x: 910, y: 100, size: 9, font });
  }
  return pdf.save();
}
