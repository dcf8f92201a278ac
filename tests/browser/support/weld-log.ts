import type { Page } from '@playwright/test';

import { answer, heading, press, tab } from './controls';
import type { TestFile } from './drawings';
import { download, pickFiles } from './files';

export const csvFile = (lines: string[], name = 'log.csv') => ({
  name,
  mimeType: 'text/csv',
  buffer: Buffer.from(lines.join('\r\n')),
});

/** From Project detail to the import's preview. */
export async function chooseLog(page: Page, file: TestFile) {
  await press(page, 'Project options');
  await pickFiles(page, 'Import weld log', file, answer);
  await heading(page, 'Import weld log').waitFor();
}

export const answerLogQuestion = (page: Page, question: RegExp, name: string) =>
  page
    .getByRole('radiogroup', { name: question })
    .getByRole('radio', { name, exact: true })
    .click();

/** From the preview to the Welds tab. */
export async function finishImport(page: Page) {
  await press(page, 'Import');
  await tab(page, 'Welds').waitFor();
}

/** On the Welds tab. */
export async function downloadLog(page: Page, control: string | RegExp = 'Export weld log') {
  await press(page, 'Project options');
  const { name, bytes } = await download(page, control);
  return { name, buffer: bytes };
}
