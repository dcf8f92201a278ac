import {
  answer,
  browserBack,
  button,
  field,
  fill,
  heading,
  press,
  tab,
  text,
} from '../support/controls';
import { createProject } from '../support/projects';
import { expect, test } from '../support/test';

test('a project needs a name of at most 120 characters, and an inspector', async ({ page }) => {
  await press(page, 'Create project');
  await press(page, 'Save');
  await expect(text(page, 'Enter a project name.')).toBeVisible();
  await expect(text(page, 'Choose an inspector, or add a new one.')).toBeVisible();
  await fill(page, { 'Project name': 'x'.repeat(121) });
  await expect(text(page, 'Use at most 120 characters.')).toBeVisible();
});

test('a double tap on Save makes one project', async ({ page }) => {
  await press(page, 'Create project');
  await press(page, 'New inspector');
  await fill(page, { 'Project name': 'Bay 3', 'Inspector name': 'Dana Ortiz' });
  await button(page, 'Save').evaluate((save: HTMLElement) => [save.click(), save.click()]);
  await tab(page, 'Drawings').waitFor();
  await press(page, 'Back');
  await expect(button(page, /Bay 3/)).toHaveCount(1);
});

test('leaving a changed form asks first', async ({ page }) => {
  await press(page, 'Create project');
  await fill(page, { 'Project name': 'Half typed' });
  await press(page, 'Back');
  await answer(page, 'Keep editing');
  await expect(field(page, 'Project name')).toHaveValue('Half typed');
  await press(page, 'Back');
  await answer(page, 'Discard');
  await expect(heading(page, 'No projects yet')).toBeVisible();
});

test('the browser’s own Back asks first too', async ({ page }) => {
  await press(page, 'Create project');
  await fill(page, { 'Project name': 'Half typed' });
  await browserBack(page);
  await answer(page, 'Keep editing');
  await expect(field(page, 'Project name')).toHaveValue('Half typed');
});

test('a project can be renamed, and deleted', async ({ page }) => {
  await createProject(page);
  await press(page, 'Project options');
  await answer(page, 'Edit project');
  await fill(page, { 'Project name': 'Bay 4', Client: 'Acme' });
  await press(page, 'Save');
  await expect(heading(page, 'Bay 4')).toBeVisible();
  await press(page, 'Project options');
  await answer(page, 'Delete project');
  await answer(page, 'Delete');
  await expect(heading(page, 'No projects yet')).toBeVisible();
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test('a chosen date stays that date', async ({ page }) => {
      await createProject(page);
      await page.goto(`${page.url()}/edit`);
      await page.getByLabel('Start date').fill('2027-01-01');
      await press(page, 'Save');
      await press(page, /Bay 3/);
      await page.goto(`${page.url()}/edit`);
      await expect(page.getByLabel('Start date')).toHaveValue('2027-01-01');
    });
  });
}
