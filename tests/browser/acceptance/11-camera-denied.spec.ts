import { answer, heading, press } from '../support/controls';
import { choosePhotos, paint, thumbnails, upload } from '../support/photos';
import { createProject } from '../support/projects';
import { expect, test } from '../support/test';
import { addWeld, openWeld, saveEntry, startEntry } from '../support/welds';

// With a list given, the browser denies whatever is not on it.
test.use({ permissions: [] });

test('acceptance check 11: with the camera denied, Take photo explains how to allow it, and the library still works', async ({
  page,
}) => {
  await createProject(page);
  await addWeld(page);
  await openWeld(page, 'W-001');
  await startEntry(page);

  await press(page, 'Take photo');
  await expect(heading(page, 'The camera is not allowed')).toBeVisible();
  await expect(page.getByRole('dialog')).toContainText('set Camera to Allow');
  await answer(page, 'Close');

  await choosePhotos(page, [upload('weld.jpg', await paint(page, 800, 600))]);
  await saveEntry(page);
  await expect(thumbnails(page)).toHaveCount(1);
});
