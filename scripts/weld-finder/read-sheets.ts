// What the PDF engine hands to the finder, made in Node: the same pdf.js, on Skia's canvas.
import { dirname } from 'node:path';

import { PDFDocument } from '@cantoo/pdf-lib';
import { createCanvas, loadImage } from '@napi-rs/canvas';
import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { inkOfCanvas, inkOfPicture } from './canvas-ink';
import type { Ink } from '../../src/domain/weld-finder/ink';
import type { SheetText } from '../../src/domain/weld-finder/sheet-text';
import { sizeForPage } from '../../src/domain/weld-finder/working-size';
import { sheetTextsOf } from '../../src/platform/pdf-pages/engine/sheet-texts';
import { singlePagePdf } from '../../src/platform/pdf-pages/engine/single-page';

interface Sheet {
  ink: Ink;
  texts: SheetText[];
}

const PDFJS = dirname(require.resolve('pdfjs-dist/package.json'));
const UNREADABLE = 'This file is damaged, or is not a PDF or a picture.';

async function openPdf(bytes: Uint8Array): Promise<PDFDocumentProxy> {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  return getDocument({
    data: new Uint8Array(bytes),
    verbosity: 0,
    isEvalSupported: false,
    standardFontDataUrl: `${PDFJS}/standard_fonts/`,
    cMapUrl: `${PDFJS}/cmaps/`,
    wasmUrl: `${PDFJS}/wasm/`,
  }).promise.catch((error: Error) => {
    throw new Error(error.name === 'PasswordException' ? 'This PDF needs a password.' : UNREADABLE);
  });
}

async function readPage(pdf: PDFDocumentProxy, pageNumber: number): Promise<Sheet> {
  const page = await pdf.getPage(pageNumber);
  const viewport = page.getViewport({ scale: 1 });
  const size = sizeForPage(viewport);
  const canvas = createCanvas(size.width, size.height);
  const transform = [size.width / viewport.width, 0, 0, size.height / viewport.height, 0, 0];
  await page.render({ canvas: canvas as unknown as HTMLCanvasElement, viewport, transform })
    .promise;
  const sheet = { ink: await inkOfCanvas(canvas), texts: await sheetTextsOf(page, pdf, size) };
  page.cleanup();
  return sheet;
}

/** The app searches its own copy of a page, in which the markups have become lines and text. */
async function readCopy(source: PDFDocument | null, page: PDFPageProxy): Promise<Sheet> {
  const { ref, view, rotate, userUnit } = page;
  if (!source || !ref) throw new Error('The page cannot be copied.');
  const copy = await openPdf(await singlePagePdf(source, { ref, view, rotate, userUnit }));
  return readPage(copy, 1).finally(() => copy.destroy());
}

export async function* sheetsIn(file: Buffer): AsyncGenerator<Sheet & { page: number }> {
  if (!file.subarray(0, 1024).includes('%PDF-')) {
    const picture = file.length > 0 && (await loadImage(file).catch(() => null));
    if (!picture) throw new Error(UNREADABLE);
    yield { page: 1, ink: await inkOfPicture(picture), texts: [] };
    return;
  }
  const pdf = await openPdf(file);
  const options = { password: '', updateMetadata: false, parseSpeed: Infinity };
  const source = await PDFDocument.load(file, options).catch(() => null);
  for (let page = 1; page <= pdf.numPages; page++) {
    const sheet = await readCopy(source, await pdf.getPage(page)).catch(() => readPage(pdf, page));
    yield { page, ...sheet };
  }
  await pdf.destroy();
}
