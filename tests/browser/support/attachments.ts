import type { Page } from '@playwright/test';

import { answer, button, heading, press, tab } from './controls';
import { asPdfFile, pickSheetFile, type TestFile } from './drawings';
import { labReport } from '../../support/pdf/lab-report';

export const labReportFile = async (...[number, options]: Parameters<typeof labReport>) =>
  asPdfFile(await labReport(number, options), `${number}.pdf`);

/** In a form or on the Attachments screen, as far as picking the file. */
export async function chooseAttachment(page: Page, file: TestFile) {
  await press(page, 'Attach file');
  await pickSheetFile(page, file);
}

/** From Project detail. */
export async function openAttachments(page: Page) {
  await press(page, 'Project options');
  await answer(page, 'Attachments');
  await heading(page, 'Attachments').waitFor();
}

/** From Project detail. */
export async function openPackageBuilder(page: Page) {
  await tab(page, 'Report').click();
  await press(page, 'Turnover package');
  await button(page, 'Weld log').waitFor();
}
