import { answer, button, heading, press } from '../support/controls';
import { thumbnails } from '../support/photos';
import { storedPaths } from '../support/stored-files';
import { expect, test } from '../support/test';
import { openWeld, timeline } from '../support/welds';

test.use({ serviceWorkers: 'allow' });

test('the sample opens offline, shows its repair story, and is deleted without trace', async ({
  page,
  goOffline,
}) => {
  await goOffline();
  await press(page, 'Open sample project');
  await button(page, /^Pipe rack bent PB-3/).click();
  await expect(button(page, /^Weld W-0\d\d, /)).toHaveCount(20);
  await openWeld(page, 'W-014');
  await expect(timeline(page)).toContainText([/^Accept/, /^Repair/, /^Reject/]);
  await expect(thumbnails(page).locator('img')).toHaveCount(4);
  for (const picture of await thumbnails(page).locator('img').all()) {
    await picture.scrollIntoViewIfNeeded();
    await expect(picture).toHaveJSProperty('naturalWidth', 640);
  }

  await page.goto('/');
  await expect(button(page, /^Pipe Rack 3/)).toContainText('Sample');
  await expect(button(page, 'Open sample project')).toBeHidden();
  await press(page, /^Pipe Rack 3/);
  await press(page, 'Project options');
  await answer(page, 'Delete project');
  await answer(page, 'Delete');
  await expect(heading(page, 'No projects yet')).toBeVisible();
  await expect(button(page, 'Open sample project')).toBeVisible();
  expect(await storedPaths(page)).toEqual([]);
});
