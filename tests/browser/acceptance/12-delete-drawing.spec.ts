import { answer, button, press, tab, text } from '../support/controls';
import { mapOption } from '../support/drawings';
import { openNewMap, quickPin } from '../support/map';
import { choosePhotos, paint, upload } from '../support/photos';
import { storedPaths } from '../support/stored-files';
import { expect, test } from '../support/test';
import { openWeld, saveEntry, startEntry } from '../support/welds';

test('acceptance check 12: deleting a drawing takes its four welds and their photo files', async ({
  page,
}) => {
  await openNewMap(page);
  await quickPin(page, [0.2, 0.3], [0.7, 0.3], [0.2, 0.7], [0.7, 0.7]);
  const photo = upload('weld.jpg', await paint(page, 80, 60));
  for (const id of ['W-001', 'W-002', 'W-003', 'W-004']) {
    await openWeld(page, id);
    await startEntry(page);
    await choosePhotos(page, [photo]);
    await saveEntry(page);
    await press(page, 'Back');
  }
  // Each photo has a small copy.
  expect(await storedPaths(page, 'photos')).toHaveLength(8);

  await mapOption(page, 'Edit drawing');
  await press(page, 'Delete drawing');
  await expect(text(page, 'This also deletes its 4 welds')).toBeVisible();
  await answer(page, 'Delete');
  await tab(page, 'Welds').click();
  await expect(text(page, 'No welds yet')).toBeVisible();
  await expect(button(page, /^Weld W/)).toHaveCount(0);
  await expect.poll(() => storedPaths(page)).toEqual([]);
});
