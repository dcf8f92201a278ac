import type { Page } from '@playwright/test';

import { button, heading, press } from './controls';
import { asPdfFile, chooseDrawingFile, importDrawing } from './drawings';
import { anIsometric, type IsometricOptions } from '../../support/isometrics/isometric';
import { isometricsPdf } from '../../support/isometrics/isometric-pdf';

/** From the Drawings tab to the map of an isometric numbered `P-seed`. Gives its welds. */
export async function importIsometric(page: Page, options: IsometricOptions) {
  const sheet = anIsometric(options);
  const file = asPdfFile(await isometricsPdf([sheet]));
  await importDrawing(page, file, { title: 'Isometric', number: `P-${options.seed}` });
  return sheet.welds;
}

/** From the Drawings tab back to it. */
export async function importIsometrics(page: Page, ...sheets: IsometricOptions[]) {
  await chooseDrawingFile(page, asPdfFile(await isometricsPdf(sheets.map(anIsometric), 0.5)));
  await press(page, 'Several pages');
  await press(page, 'Select all');
  await press(page, 'Continue');
  await heading(page, 'New drawings').waitFor();
  await press(page, 'Save');
  await button(page, 'Find welds').waitFor();
}
