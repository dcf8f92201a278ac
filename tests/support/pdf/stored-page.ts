// A PDF's page as the app stores it at import, made by the import's own code with no browser.
import { PDFDocument } from '@cantoo/pdf-lib';

import { singlePagePdf, type PageFrame } from '@/platform/pdf-pages/engine/single-page';

import { askPdfjs } from './ask-pdfjs';
import { aDrawing } from '../reports/report-job';

/** How pdf.js reads each page. */
const pageFrames = (pdf: Uint8Array): PageFrame[] => askPdfjs(pdf, 'frames');

function shownSize(frame: PageFrame) {
  const [left = 0, bottom = 0, right = 0, top = 0] = frame.view;
  const sides = [right - left, top - bottom].map((side) => side * frame.userUnit);
  const [width = 0, height = 0] = frame.rotate % 180 ? sides.reverse() : sides;
  return { width, height };
}

/** Of each page, cropped and turned, in points. */
export const shownSizes = (pdf: Uint8Array) => pageFrames(pdf).map(shownSize);

const parsed = new WeakMap<Uint8Array, Promise<PDFDocument>>();

/** The drawing and its one file. It has no picture, so a report can only show it as vectors. */
async function storedPage(pdf: Uint8Array, frame: PageFrame, id = 'sheet') {
  const { width, height } = shownSize(frame);
  const scale = Math.min(2, 4096 / Math.max(width, height));
  const drawing = aDrawing({
    id,
    imagePath: `${id}.png`,
    pdfPath: `${id}.pdf`,
    widthPx: Math.round(width * scale),
    heightPx: Math.round(height * scale),
    sourceType: 'pdfPage',
  });
  const options = { password: '', updateMetadata: false, parseSpeed: Infinity };
  if (!parsed.has(pdf)) parsed.set(pdf, PDFDocument.load(pdf, options));
  return { drawing, files: { [`${id}.pdf`]: await singlePagePdf(await parsed.get(pdf)!, frame) } };
}

/** Those pages of the PDF, each as a drawing, with all their files. */
export async function storedPages(pdf: Uint8Array, isWanted = (_index: number) => true) {
  const pages = [];
  for (const [index, frame] of pageFrames(pdf).entries()) {
    if (isWanted(index))
      pages.push({ number: index + 1, ...(await storedPage(pdf, frame, `${index}`)) });
  }
  return {
    numbers: pages.map(({ number }) => number),
    drawings: pages.map(({ drawing }) => drawing),
    files: Object.assign({}, ...pages.map(({ files }) => files)) as Record<string, Uint8Array>,
  };
}
