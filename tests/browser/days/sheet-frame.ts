import { rgb, type PDFFont, type PDFPage } from '@cantoo/pdf-lib';

import type { Spot } from '../support/fingers';

/** 17 × 11 in. */
export const SHEET: [width: number, height: number] = [1224, 792];

export const OUTLINE = { borderColor: rgb(0, 0, 0), borderWidth: 1 };

/** From points above the bottom left to a fraction of the sheet as it is seen. */
export const onSheet = ({ x, y }: Spot): Spot => ({ x: x / SHEET[0], y: 1 - y / SHEET[1] });

/** A border, and a title block at the bottom right. */
export function drawFrame(
  page: PDFPage,
  font: PDFFont,
  title: string,
  number: string,
  rev: string,
) {
  page.drawRectangle({ x: 20, y: 20, width: SHEET[0] - 40, height: SHEET[1] - 40, ...OUTLINE });
  const cell = (x: number, y: number, width: number, label: string, value: string) => {
    page.drawRectangle({ x, y, width, height: 36, ...OUTLINE });
    page.drawText(label, { x: x + 5, y: y + 26, size: 6, font });
    page.drawText(value, { x: x + 5, y: y + 8, size: 14, font });
  };
  cell(904, 56, 300, 'TITLE', title);
  cell(904, 20, 240, 'DRAWING NO.', number);
  cell(1144, 20, 60, 'REV', rev);
}
