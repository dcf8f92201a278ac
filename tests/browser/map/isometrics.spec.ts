import { button, fill, press, tab, text, toggle } from '../support/controls';
import { drawingPicture, importDrawing } from '../support/drawings';
import { expectDotAt, longPress, openNewMap, pinWeld, sheet, tapSheet } from '../support/map';
import { expect, test } from '../support/test';

test('weld 1 can be on two isometrics once the duplicate error’s offer is taken', async ({
  page,
}) => {
  await openNewMap(page);
  await pinWeld(page, 0.3, 0.3, '1');
  await pinWeld(page, 0.6, 0.3, '2');
  await press(page, 'Back');
  await importDrawing(page, drawingPicture(), { title: 'Second isometric' });
  await sheet(page).waitFor();

  await longPress(page, 0.5, 0.6);
  await fill(page, { 'Weld ID': '1' });
  await press(page, 'Save');
  await expect(text(page, 'Weld 1 already exists in this project.')).toBeVisible();
  await press(page, 'Make IDs unique per drawing');
  await expect(text(page, 'already exists')).toBeHidden();
  await press(page, 'Save');
  await expectDotAt(page, '1', 0.5, 0.6);
  await toggle(page, 'Quick pin').click();
  await tapSheet(page, 0.8, 0.6);
  await expectDotAt(page, '2', 0.8, 0.6);

  await press(page, 'Back');
  await tab(page, 'Welds').click();
  await expect(button(page, 'Weld 1, Pending')).toHaveText([/Frame/, /Second isometric/]);
  await expect(button(page, 'Weld 2, Pending')).toHaveCount(2);
});
