import { button, heading, press, radio, text } from '../support/controls';
import { createProject } from '../support/projects';
import { expect, test } from '../support/test';
import { addWeld, expectWelds, openWeld, startEntry } from '../support/welds';

test.use({ viewport: { width: 1180, height: 820 } });

test('a weld opens beside the list, and Save and next replaces it with the next', async ({
  page,
}) => {
  await createProject(page);
  await addWeld(page);
  await addWeld(page);
  await openWeld(page, 'W-001');
  await startEntry(page);
  await radio(page, 'Reject').click();
  await press(page, 'Save and next');
  await text(page, 'Now weld W-002').waitFor();
  await press(page, 'Back');
  await expect(heading(page, 'Weld W-002')).toBeVisible();
  await expectWelds(page, 'W-001, Rejected', 'W-002, Pending');
  await expect(button(page, 'Weld W-002, Pending')).toHaveAttribute('aria-current', 'true');
  await press(page, 'Close weld');
  await expect(heading(page, 'Weld W-002')).toBeHidden();
});
