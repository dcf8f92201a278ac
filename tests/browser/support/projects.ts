import type { Page } from '@playwright/test';

import { fill, press, tab } from './controls';

/** From the empty state to Project detail. */
export async function createProject(page: Page, name = 'Bay 3 Columns') {
  await press(page, 'Create project');
  await fill(page, { 'Project name': name });
  await press(page, 'New inspector');
  await fill(page, { 'Inspector name': 'Dana Ortiz', 'Certification number': 'CWI 21071234' });
  await press(page, 'Save');
  await tab(page, 'Drawings').waitFor();
}
