import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { Reading } from './reading';

/** With what pdf.js said while parsing it, which it does not say a second time. */
const kept = new WeakMap<Reading, { page: PDFPageProxy; warnings: string[] }>();

/**
 * A sheet is drawn several times running: whole, small, for proof, and a part for each zoom. So the
 * last page stays parsed. Any other lets go of its pictures, so that memory stays flat in a long file.
 */
export async function withPage<Result>(
  reading: Reading,
  pageNumber: number,
  act: (page: PDFPageProxy) => Promise<Result>,
): Promise<Result> {
  const page = await reading.page(pageNumber);
  const last = kept.get(reading);
  kept.delete(reading);
  if (last?.page === page) reading.warnings.push(...last.warnings);
  else last?.page.cleanup();
  try {
    const result = await act(page);
    kept.set(reading, { page, warnings: [...new Set(reading.warnings)] });
    return result;
  } catch (error) {
    page.cleanup();
    throw error;
  }
}
