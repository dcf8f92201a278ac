import { answer, button, field, fill, heading, press, text } from '../support/controls';
import { faultyDisk } from '../support/disk';
import { chooseDrawingFile, drawingPdf, importDrawing } from '../support/drawings';
import { doubleTap } from '../support/fingers';
import { middleOf } from '../support/map';
import { createProject } from '../support/projects';
import { storedPaths } from '../support/stored-files';
import { expect, test } from '../support/test';

test.beforeEach(({ page }) => createProject(page));

test('a drawing is edited from the register, and deleted with its files', async ({ page }) => {
  await importDrawing(page, await drawingPdf(), { title: 'Frame', revision: 'A' });
  await press(page, 'Back');
  await press(page, 'Options for Frame');
  await answer(page, 'Edit drawing');
  await fill(page, { Title: ' ' });
  await press(page, 'Save');
  await expect(text(page, 'Enter a title for the drawing.')).toBeVisible();
  await fill(page, { Title: 'Gable', 'Drawing number': 'S-2', Revision: 'B' });
  await press(page, 'Save');
  await expect(button(page, 'Gable, S-2 · Rev B, 0 welds')).toBeVisible();

  await press(page, 'Options for Gable');
  await answer(page, 'Edit drawing');
  await press(page, 'Delete drawing');
  await answer(page, 'Delete');
  await expect(heading(page, 'No drawings yet')).toBeVisible();
  expect(await storedPaths(page)).toEqual([]);
});

test('choosing another page keeps what was typed, and leaving keeps no file', async ({ page }) => {
  await chooseDrawingFile(page, await drawingPdf({ pages: 3 }));
  await press(page, 'Page 1');
  await fill(page, { 'Drawing number': 'S-1' });
  await button(page, 'Enlarge the title block').waitFor();
  await press(page, 'Back');
  await press(page, 'Page 2');
  await expect(field(page, 'Title')).toHaveValue('frame, page 2');
  await expect(field(page, 'Drawing number')).toHaveValue('S-1');
  await press(page, 'Back');
  await heading(page, 'Choose a page').waitFor();
  await press(page, 'Back');
  await expect(heading(page, 'No drawings yet')).toBeVisible();
  await expect.poll(() => storedPaths(page)).toEqual([]);
});

test('a double tap on Save makes one drawing', async ({ page }) => {
  await chooseDrawingFile(page, await drawingPdf());
  await doubleTap(page, await middleOf(button(page, 'Save')));
  await page.waitForURL(/\/drawings\//);
  await page.goBack();
  await expect(button(page, /^frame, /)).toHaveCount(1);
  expect(await storedPaths(page)).toHaveLength(3);
});

test('a full disk keeps the form and no file, and Save works once there is room', async ({
  page,
}) => {
  const disk = await faultyDisk(page);
  await disk.fill({ ending: '.pdf' });
  await chooseDrawingFile(page, await drawingPdf());
  await fill(page, { Title: 'Gable' });
  await expect(page.getByRole('alert')).toContainText('Not enough storage');
  expect(await storedPaths(page)).toEqual([]);

  await disk.mend();
  await press(page, 'Save');
  await page.waitForURL(/\/drawings\//);
  await press(page, 'Back');
  await expect(button(page, /^Gable, /)).toBeVisible();
});

test('a photo of a paper print becomes a drawing', async ({ page }) => {
  await press(page, 'Import drawing');
  await answer(page, 'Camera');
  await answer(page, 'Capture');
  await expect(field(page, 'Title')).toHaveValue('Drawing 1');
  await press(page, 'Save');
  await page.waitForURL(/\/drawings\//);
  expect(await storedPaths(page)).toEqual([
    expect.stringMatching(/\.jpg$/),
    expect.stringMatching(/\.jpg$/),
  ]);
});

test('a cancelled picker is no error, and a reload during an import leads to the project', async ({
  page,
}) => {
  await press(page, 'Import drawing');
  const chooser = page.waitForEvent('filechooser');
  await answer(page, 'PDF file');
  await (await chooser).element().dispatchEvent('cancel');
  await expect(button(page, 'Import drawing')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);

  await chooseDrawingFile(page, await drawingPdf());
  await button(page, 'Enlarge the title block').waitFor();
  await page.reload();
  await expect(heading(page, 'No drawings yet')).toBeVisible();
  await expect.poll(() => storedPaths(page)).toEqual([]);
});

test('Cancel while Save waits for the picture leaves no drawing and no file', async ({ page }) => {
  const picture = { name: 'print.png', mimeType: 'image/png', buffer: await page.screenshot() };
  const disk = await faultyDisk(page);
  const decoder = await page.evaluateHandle(() => {
    const decode = createImageBitmap.bind(window);
    const state = { resume: () => {} };
    const resumed = new Promise<void>((resolve) => (state.resume = resolve));
    window.createImageBitmap = (blob: ImageBitmapSource) => resumed.then(() => decode(blob));
    return state;
  });
  await chooseDrawingFile(page, picture);
  await press(page, 'Save');
  await press(page, 'Cancel');
  await heading(page, 'No drawings yet').waitFor();
  await decoder.evaluate((state) => state.resume());
  await disk.untilBegun(2);
  await expect.poll(() => storedPaths(page)).toEqual([]);
  await page.reload();
  await expect(heading(page, 'No drawings yet')).toBeVisible();
});
