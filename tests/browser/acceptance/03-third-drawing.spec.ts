import { button, press, text } from '../support/controls';
import { drawingPicture, importDrawing } from '../support/drawings';
import { paywall, purchase } from '../support/paywall';
import { createProject } from '../support/projects';
import { expect, test } from '../support/test';

test('acceptance check 3: a free project’s third drawing opens the Paywall', async ({ page }) => {
  await createProject(page);
  for (const title of ['North frame', 'South frame']) {
    await importDrawing(page, drawingPicture(), { title });
    await press(page, 'Back');
  }
  await press(page, 'Import drawing');
  await expect(paywall(page)).toBeVisible();
  await expect(text(page, 'The free version holds 2 drawings in a project.')).toBeVisible();

  await purchase(page);
  await expect(button(page, 'PDF file')).toBeVisible();
});
