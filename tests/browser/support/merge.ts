import { expect, type Page } from '@playwright/test';

import { answer, heading, press, text } from './controls';
import { download, pickFiles } from './files';

const zipFile = (bytes: Uint8Array) => ({
  name: 'job.zip',
  mimeType: 'application/zip',
  buffer: Buffer.from(bytes),
});

export const mergePreview = (page: Page) => heading(page, 'Before you merge');

/** The line above the Merge button. */
export const caution = (page: Page) => page.getByRole('status', { name: 'What to check' });

export const question = (page: Page, subject: string) =>
  page.getByRole('group', { name: subject, exact: true });

/** From the Projects list. */
export const chooseBackup = (page: Page, bytes: Uint8Array) =>
  pickFiles(page, 'Restore backup', zipFile(bytes));

/** From Project detail. */
export async function sendChanges(page: Page) {
  await press(page, 'Project options');
  return (await download(page, 'Send changes', answer)).bytes;
}

/** From Project detail. */
export async function chooseToMerge(page: Page, bytes: Uint8Array) {
  await press(page, 'Project options');
  await pickFiles(page, 'Merge a file', zipFile(bytes), answer);
}

/** From the preview to Project detail. */
export async function finishMerge(page: Page) {
  await mergePreview(page).waitFor();
  await press(page, 'Merge');
  await expect(mergePreview(page)).toBeHidden();
  await text(page, /^Merged[.,]/).waitFor();
  await expect(page.getByRole('progressbar')).toBeHidden();
}
