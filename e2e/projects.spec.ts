import { button, press } from './support/controls';
import { createProject } from './support/projects';
import { expect, test } from './support/test';

test('a project is still there after a reload', async ({ page }) => {
  await createProject(page);
  await page.reload();
  await press(page, 'Back');
  await expect(button(page, /Bay 3 Columns/)).toBeVisible();
});
