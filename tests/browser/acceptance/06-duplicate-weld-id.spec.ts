import { answer, field, fill, press, text } from '../support/controls';
import { legend, longPress, openNewMap, pinWeld } from '../support/map';
import { expect, test } from '../support/test';

test('acceptance check 6: a second W-001 gets an inline error and is not saved', async ({
  page,
}) => {
  await openNewMap(page);
  const map = page.url();
  await pinWeld(page, 0.3, 0.3, 'W-001');
  await longPress(page, 0.7, 0.7);
  await fill(page, { 'Weld ID': 'W-001' });
  await press(page, 'Save');
  await expect(text(page, 'Weld W-001 already exists in this project.')).toBeVisible();
  await expect(field(page, 'Weld ID')).toHaveAttribute('aria-invalid', 'true');

  await press(page, 'Back');
  await answer(page, /^Discard/);
  await page.goto(map);
  await expect(legend(page)).toContainText('1 Pending');
});
