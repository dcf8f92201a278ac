import { readFile } from 'node:fs/promises';

import type { FileChooser, Page } from '@playwright/test';

import { press } from './controls';

/** Presses a button that opens the file picker, and picks. */
export async function pickFiles(
  page: Page,
  name: string,
  files: Parameters<FileChooser['setFiles']>[0],
  act = press,
) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), act(page, name)]);
  await chooser.setFiles(files);
}

/** Presses a button that shares a file, which in this browser is a download. */
export async function download(page: Page, name: string | RegExp, act = press) {
  const [file] = await Promise.all([page.waitForEvent('download'), act(page, name)]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}
