import { checkbox, field, press, text } from './support/controls';
import { createProject } from './support/projects';
import { expect, test } from './support/test';
import { addWeld, openWeld } from './support/welds';

test.beforeEach(({ page }) => createProject(page));

test('a field with chips shows no empty box, and still takes any text', async ({ page }) => {
  await addWeld(page, { Process: 'Stud', 'Welder ID': '07' });
  await press(page, 'New weld');
  await expect(checkbox(page, 'Stud')).toBeChecked();
  await expect(checkbox(page, 'Stud')).toBeInViewport();
  for (const name of ['Joint type', 'Process', 'Welder ID'])
    await expect(field(page, name)).toBeHidden();
  await expect(field(page, 'Size / length')).toBeVisible();

  await press(page, 'Joint type: Other');
  // On the way, the text is that of the chip T.
  await page.keyboard.type('Tube to plate');
  await press(page, 'Save');
  await openWeld(page, 'W-002');
  await expect(text(page, 'Tube to plate')).toBeVisible();
});
