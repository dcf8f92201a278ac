import { readFile } from 'node:fs/promises';

import { PDFDocument, StandardFonts, type PDFFont, type PDFPage } from '@cantoo/pdf-lib';

import { usesSamples } from './settings';
import { drawFrame, onSheet, OUTLINE, SHEET } from './sheet-frame';
import { samplePath } from '../../support/files/samples';
import { asPdfFile } from '../support/drawings';

/** From its third page on. The second is a list of parts. */
const SAMPLE_NUMBERS = [1100, 1210, 1220, 1230, 1240, 1250, 1260, 1310, 1320, 1400, 1500];

/** The pages that the inspector imports, and the numbers printed on them. */
export const SHEETS = usesSamples
  ? [
      { page: 1, number: 'BP-V1 0000.00' },
      ...SAMPLE_NUMBERS.map((part, n) => ({ page: n + 3, number: `BP-V1 ${part}.00` })),
    ]
  : Array.from({ length: 12 }, (_, n) => ({ page: n + 1, number: `S-${101 + n}` }));

const GRID = { x: [160, 360, 560, 760, 960], y: [680, 550, 420, 290, 160] };
const COLUMNS = GRID.y.flatMap((y) => GRID.x.map((x) => ({ x, y })));

/** 25 to a sheet. The last three are the top flange, web and bottom flange of one connection. */
export const JOINTS = [...COLUMNS.slice(0, 22), ...Array(3).fill(COLUMNS[22])].map(onSheet);

function drawPlan(page: PDFPage, font: PDFFont, level: number, revision = 'A') {
  drawFrame(page, font, `LEVEL ${level} FRAMING PLAN`, `S-${100 + level}`, revision);
  for (const { x, y } of COLUMNS) {
    page.drawRectangle({ x: x - 6, y: y - 6, width: 12, height: 12, ...OUTLINE });
    if (y !== GRID.y[0]) page.drawLine({ start: { x, y: y + 9 }, end: { x, y: y + 121 } });
    if (x === GRID.x.at(-1)) continue;
    page.drawLine({ start: { x: x + 9, y }, end: { x: x + 191, y }, thickness: 2 });
    page.drawText('W18x35', { x: x + 82, y: y + 5, size: 9, font });
  }
  GRID.x.forEach((x, n) => page.drawText('ABCDE'[n]!, { x: x - 5, y: 725, size: 16, font }));
  GRID.y.forEach((y, n) => page.drawText(`${n + 1}`, { x: 90, y: y - 5, size: 16, font }));
}

/** The contractor's set, as one PDF. */
export async function steelSet() {
  const name = 'Riverside Depot steel.pdf';
  if (usesSamples)
    return asPdfFile(await readFile(samplePath('drawings/open-biopress-16p.pdf')), name);
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (const { page } of SHEETS) drawPlan(pdf.addPage(SHEET), font, page);
  return asPdfFile(await pdf.save(), name);
}

/** One sheet of the set again, with a brace added. */
export async function revisionB(pageNumber: number) {
  const pdf = await PDFDocument.create();
  const set = usesSamples && (await PDFDocument.load((await steelSet()).buffer));
  const page = pdf.addPage(set ? (await pdf.copyPages(set, [pageNumber - 1]))[0] : SHEET);
  if (!set) drawPlan(page, await pdf.embedFont(StandardFonts.Helvetica), pageNumber, 'B');
  page.drawLine({ start: { x: 570, y: 428 }, end: { x: 750, y: 542 }, thickness: 4 });
  page.drawText('REV B: BRACE ADDED', { x: 640, y: 450, size: 11 });
  return asPdfFile(await pdf.save(), 'S-103 rev B.pdf');
}
