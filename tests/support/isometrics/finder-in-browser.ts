import type { Page } from '@playwright/test';
import { buildSync } from 'esbuild';

import type { Find } from './engine-page';
import { packPdfjsResources } from '../../../scripts/pdfjs-resources.cjs';

declare const findWeldsIn: Find;

/** Loads the PDF engine into a page. Returns what runs Find welds there, on a PDF or a picture. */
export async function finderIn(page: Page) {
  const { outputFiles } = buildSync({
    entryPoints: ['tests/support/isometrics/engine-page.ts'],
    bundle: true,
    alias: { 'pdfjs-resources': packPdfjsResources() },
    define: { 'import.meta.url': 'location.href' },
    logLevel: 'error',
    write: false,
  });
  await page.addScriptTag({ content: outputFiles[0]!.text });
  return (file: Uint8Array, { cancelsMidway = false } = {}) =>
    page.evaluate((input) => findWeldsIn(...input), [
      Buffer.from(file).toString('base64'),
      cancelsMidway,
    ] as const);
}
