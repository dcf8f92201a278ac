import type { Page } from '@playwright/test';
import { zipSync } from 'fflate';

import { button, press } from './controls';
import { asPdfFile } from './drawings';
import { pickFiles } from './files';
import { titledSheets, type Printed } from '../../support/pdf/titled-sheets';

export const titledPdf = async (name: string, ...pages: Printed[]) =>
  asPdfFile(await titledSheets(...pages), name);

export const zipOf = (files: { name: string; buffer: Buffer }[]) => ({
  name: 'Transmittal 7.zip',
  mimeType: 'application/zip',
  buffer: Buffer.from(zipSync(Object.fromEntries(files.map(({ name, buffer }) => [name, buffer])))),
});

/** From the Drawings tab to the review list. */
export async function chooseSet(page: Page, files: Parameters<typeof pickFiles>[2]) {
  await press(page, 'Import drawing');
  await pickFiles(page, 'PDF file', files);
}

export const stillToCome = (page: Page) => button(page, / to come/);
