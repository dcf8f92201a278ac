import { button, press, text } from '../support/controls';
import { paywall } from '../support/paywall';
import { createProject } from '../support/projects';
import { expect, test } from '../support/test';

test('acceptance check 2: a free user’s second project opens the Paywall', async ({ page }) => {
  await createProject(page);
  await press(page, 'Back');
  await press(page, 'New project');
  await expect(paywall(page)).toBeVisible();
  await expect(text(page, 'The free version holds 1 project.')).toBeVisible();
  await press(page, 'Back');
  await expect(button(page, /, 0 welds, Modified/)).toHaveCount(1);
});
