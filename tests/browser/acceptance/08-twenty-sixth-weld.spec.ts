import { field, press, tab, text } from '../support/controls';
import { drawingPicture, importDrawing } from '../support/drawings';
import { dotPlace, longPress } from '../support/map';
import { paywall, purchase } from '../support/paywall';
import { createProject } from '../support/projects';
import { expect, test } from '../support/test';
import { addWeld } from '../support/welds';

test('acceptance check 8: a free project’s 26th weld opens the Paywall', async ({ page }) => {
  test.slow();
  await createProject(page);
  for (let count = 0; count < 25; count++) await addWeld(page);
  await tab(page, 'Drawings').click();
  await importDrawing(page, drawingPicture());
  await longPress(page, 0.3, 0.6);
  await expect(paywall(page)).toBeVisible();
  await expect(text(page, 'The free version holds 25 welds in a project.')).toBeVisible();

  // After a purchase the weld goes where the finger was.
  await purchase(page);
  await expect(field(page, 'Weld ID')).toHaveValue('W-026');
  await press(page, 'Save');
  const { x, y } = await dotPlace(page, 'W-026');
  expect(x).toBeCloseTo(0.3, 1);
  expect(y).toBeCloseTo(0.6, 1);
});
