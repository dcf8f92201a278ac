import { button, heading, press } from '../support/controls';
import { createProject } from '../support/projects';
import { expect, test } from '../support/test';

test('acceptance check 1: a fresh install creates its first project', async ({ page }) => {
  await expect(heading(page, 'No projects yet')).toBeVisible();
  await createProject(page, 'Bay 3 Columns');
  await press(page, 'Back');
  await expect(button(page, /Bay 3 Columns, 0 welds, Modified/)).toBeVisible();
  await expect(heading(page, 'No projects yet')).toBeHidden();
});
