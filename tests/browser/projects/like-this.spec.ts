import { answer, button, field, fill, heading, press, radio, tab, text } from '../support/controls';
import { mapOption } from '../support/drawings';
import { lengthenRegister } from '../support/long-register';
import { expectDotAt, openNewMap, pin, pinWeld } from '../support/map';
import { purchase } from '../support/paywall';
import { createProject } from '../support/projects';
import { expect, test } from '../support/test';

test('a drawing is found among 2,000, paged from, and given another’s pins', async ({ page }) => {
  await openNewMap(page);
  await pinWeld(page, 0.4, 0.3);
  await lengthenRegister(page, 1999);
  await press(page, /^Bay 3 Columns/);
  await fill(page, { Search: 'b 1998' });
  await press(page, /^Beam 1998,/);
  await press(page, 'Next sheet');
  await expect(heading(page, '24-1187-B1999')).toBeVisible();
  await expect(button(page, 'Next sheet')).toBeDisabled();
  await expect(page).toHaveURL(/\/drawings\/beam-1999$/);
  await press(page, 'Back');
  await expect(field(page, 'Search')).toHaveValue('b 1998');

  await fill(page, { Search: 'frame' });
  await press(page, /^Frame,/);
  await mapOption(page, 'Copy pins');
  await radio(page, 'Another drawing').click();
  await radio(page, 'Beam 1, 24-1187-B1 · Rev 0').click();
  await press(page, 'Save');
  await expect(heading(page, '24-1187-B1')).toBeVisible();
  await expectDotAt(page, 'W-002', 0.4, 0.3);
  await expect(button(page, 'Undo')).toContainText('copy');
  await press(page, 'Previous sheet');
  await expect(pin(page, /^Weld W-/)).toHaveAccessibleName('Weld W-001, Pending');
  await press(page, 'Back');
  await expect(tab(page, 'Drawings')).toBeVisible();
});

test('the next piece gets the sheet and new welds, and Undo takes both away', async ({ page }) => {
  await openNewMap(page);
  await pinWeld(page, 0.4, 0.3);
  await press(page, 'Back');
  await press(page, 'Options for Frame');
  await answer(page, 'Copy pins');
  await fill(page, { 'Piece mark': 'B2' });
  await press(page, 'Save');
  await expect(heading(page, /\(B2\)$/)).toBeVisible();
  await expectDotAt(page, 'W-002', 0.4, 0.3);
  await press(page, 'Undo');
  await expectDotAt(page, 'W-001', 0.4, 0.3);
  await press(page, 'Back');
  await expect(button(page, /^Options for/)).toHaveCount(1);
});

test('an archived project still counts, is found by a search, and sets up new jobs', async ({
  page,
}) => {
  const choose = async (option: string) => {
    await press(page, 'Project options');
    await answer(page, option);
  };
  await createProject(page);
  await choose('Archive project');
  await expect(button(page, 'Archived')).toBeVisible();
  await expect(button(page, /^Bay 3/).or(field(page, 'Search'))).toHaveCount(0);
  await press(page, 'Archived');
  for (const name of ['Bay 4', 'Bay 5', 'Bay 6']) {
    await press(page, /^Bay 3/);
    await choose('New job like this one');
    if (name === 'Bay 4') {
      await expect(text(page, 'An archived project still counts.')).toBeVisible();
      await purchase(page);
    }
    await fill(page, { 'Project name': name });
    await press(page, 'Save');
    await heading(page, name).waitFor();
    await press(page, 'Back');
  }
  await fill(page, { Search: 'columns' });
  await expect(button(page, /^Bay \d/)).toHaveCount(1);
  await press(page, /^Bay 3/);
  await choose('Unarchive project');
  await press(page, 'Back');
  await press(page, 'Clear');
  await expect(button(page, /^Bay \d/)).toHaveCount(4);
  await expect(button(page, 'Archived')).toHaveCount(0);
});
