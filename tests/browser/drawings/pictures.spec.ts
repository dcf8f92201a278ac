import { press } from '../support/controls';
import { importDrawing } from '../support/drawings';
import { subscribe } from '../support/paywall';
import { difference, lookAt, paint, paintTurned, upload } from '../support/photos';
import { createProject } from '../support/projects';
import { readStored, storedPaths } from '../support/stored-files';
import { expect, test } from '../support/test';

test('a picture in each of the eight orientations is an upright drawing', async ({ page }) => {
  await subscribe(page);
  await createProject(page);
  const upright = await paint(page, 400, 300);
  for (let orientation = 1; orientation <= 8; orientation++) {
    const before = await storedPaths(page);
    await importDrawing(page, upload('print.jpg', await paintTurned(page, 800, 600, orientation)));
    const sizes = [];
    for (const path of (await storedPaths(page)).filter((each) => !before.includes(each))) {
      const copy = await readStored(page, path);
      sizes.push((await lookAt(page, copy, 1)).size.join('×'));
      expect(await difference(page, copy, upright), `orientation ${orientation}`).toBeLessThan(4);
    }
    expect(sizes.sort()).toEqual(['320×240', '800×600']);
    await press(page, 'Back');
  }
});
