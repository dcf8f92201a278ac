import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { press, tab } from './controls';

/** From the preview: what Share hands over, which in this browser is a download. */
export async function shareReport(page: Page) {
  const starting = page.waitForEvent('download');
  await press(page, 'Share');
  const download = await starting;
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** From Project detail, with the builder as it stands. Gives the PDF, for `readPdf`. */
export async function generateReport(page: Page): Promise<Buffer> {
  await tab(page, 'Report').click();
  await press(page, 'Generate');
  return (await shareReport(page)).bytes;
}
