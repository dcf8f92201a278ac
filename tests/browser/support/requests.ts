import type { Page } from '@playwright/test';

import { answer, button, fill, press } from './controls';
import { shareReport } from './report';

/** From Project detail. */
export async function openRequests(page: Page) {
  await press(page, 'Project options');
  await answer(page, 'NDE requests');
  await button(page, 'New request').waitFor();
}

/** From the list of requests to the new request's screen, with every weld that is on no other. */
export async function createRequest(page: Page, fields: Record<string, string> = {}) {
  await press(page, 'New request');
  await fill(page, fields);
  await press(page, 'Save');
  await button(page, 'Generate').waitFor();
}

/** From a request's screen and back to it. Returns the PDF, for `readPdf`. */
export async function issueRequest(page: Page) {
  await press(page, /^Generate/);
  const { bytes } = await shareReport(page);
  await press(page, 'Done');
  return bytes;
}

/** A weld is named with its drawing, if it has one: `2 · ISO-101`. */
export const resultRow = (page: Page, weld: string) =>
  page.getByRole('group', { name: `Weld ${weld}`, exact: true });

export const resultChoice = (page: Page, weld: string, disposition: string) =>
  resultRow(page, weld).getByRole('radio', { name: disposition, exact: true });

/** From a request's screen. It leaves the form open. */
export async function fillResults(
  page: Page,
  reportNumber: string,
  results: Record<string, string>,
) {
  await press(page, 'Enter results');
  await fill(page, { 'Report number': reportNumber, Technician: 'Mei Reyes' });
  for (const [weld, disposition] of Object.entries(results))
    await resultChoice(page, weld, disposition).click();
}

/** From a request's screen and back to it. */
export async function enterResults(...args: Parameters<typeof fillResults>) {
  const [page] = args;
  await fillResults(...args);
  await press(page, 'Save');
  await button(page, 'Edit request').waitFor();
}
