import type { Page } from '@playwright/test';

import { press, tab } from './controls';
import { download } from './files';

/** From the preview. */
export const shareReport = (page: Page) => download(page, 'Share');

/** From Project detail, with the builder as it stands. Returns the PDF, for `readPdf`. */
export async function generateReport(page: Page): Promise<Buffer> {
  await tab(page, 'Report').click();
  await press(page, 'Generate');
  return (await shareReport(page)).bytes;
}
