import { button, fill, heading, press, tab, text } from '../support/controls';
import { openNewMap, quickPin } from '../support/map';
import { createProject } from '../support/projects';
import { untilStored } from '../support/stored-files';
import { expect, test } from '../support/test';
import { addWeld, expectWelds } from '../support/welds';

test.describe('in a list', () => {
  test.beforeEach(async ({ page }) => {
    await createProject(page);
    await addWeld(page, { 'Welder ID': 'K7' });
    await addWeld(page);
  });

  test('a weld that a search hides is deselected', async ({ page }) => {
    await press(page, 'Select');
    await press(page, 'Select all');
    await expect(text(page, '2 selected')).toBeVisible();
    await fill(page, { Search: 'K7' });
    await expect(text(page, '1 selected')).toBeVisible();
    await press(page, 'Clear');
    await press(page, 'Inspect selected');
    await expect(heading(page, 'Inspect 1 weld')).toBeVisible();
  });

  test('of one welder, Show all welds shows only that welder’s', async ({ page }) => {
    await tab(page, 'Drawings').click();
    await press(page, 'What is left to do');
    await press(page, 'Welder K7, 1');
    await fill(page, { Search: 'W-002' });
    await press(page, 'Show all welds');
    await expectWelds(page, 'W-001, Pending');
  });

  test('a bulk edit that is resumed after a restart can be undone', async ({ page }) => {
    await press(page, 'Select');
    await press(page, 'Select all');
    await press(page, 'Edit selected');
    await fill(page, { 'Size / length': '13/32' });
    await untilStored(page, '13/32');
    await page.goto('/');
    await heading(page, 'Edit 2 welds').waitFor();
    await press(page, 'Save');
    await expect(button(page, /^Weld W-002/)).toContainText('13/32');
    await press(page, 'Undo');
    await expect(button(page, /^Weld W-002/)).not.toContainText('13/32');
  });
});

test('on the map, a pin that the filter hides is deselected', async ({ page }) => {
  await openNewMap(page);
  await quickPin(page, [0.2, 0.3], [0.6, 0.3]);
  await press(page, 'Select');
  await press(page, 'Select all');
  await expect(text(page, '2 selected')).toBeVisible();
  await press(page, 'Filter');
  await fill(page, { Search: 'W-002' });
  await press(page, 'Show 1 weld');
  await press(page, 'Inspect selected');
  await expect(heading(page, 'Inspect 1 weld')).toBeVisible();
});
