import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { Reading } from './reading';

/** Kept with its warnings, which pdf.js gives only when it first parses the page. */
const kept = new WeakMap<Reading, { page: PDFPageProxy; warnings: string[] }>();

/**
 * Keeps the last page parsed, since a sheet is rendered several times running: whole, small, to
 * check its copy, and at each zoom. Other pages are released, so memory stays flat in a long file.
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
