import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { heading, press, tab } from './controls';
import type { TestFile } from './drawings';

export const csvFile = (lines: string[], name = 'log.csv') => ({
  name,
  mimeType: 'text/csv',
  buffer: Buffer.from(lines.join('\r\n')),
});

/** From Project detail to the import's preview. */
export async function chooseLog(page: Page, file: TestFile) {
  await tab(page, 'Welds').click();
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Import weld log');
  await (await chooser).setFiles(file);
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
  const started = page.waitForEvent('download');
  await press(page, control);
  const download = await started;
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}
