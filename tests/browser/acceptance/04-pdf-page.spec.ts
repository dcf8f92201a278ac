import { button, field, fill, press } from '../support/controls';
import { chooseDrawingFile, dotOnPage, drawingPdf } from '../support/drawings';
import { createProject } from '../support/projects';
import { redSpot } from '../support/sheets';
import { expect, test } from '../support/test';

test('check 4: page 3 of a 5-page PDF becomes the drawing, listed with title and revision', async ({
  page,
}) => {
  await createProject(page);
  await chooseDrawingFile(page, await drawingPdf({ pages: 5, name: 'Bay_3_frames.pdf' }));
  await expect(button(page, /^Page \d$/)).toHaveCount(5);
  await button(page, 'Page 3').tap();
  await expect(field(page, 'Title')).toHaveValue('Bay 3 frames, page 3');
  await fill(page, { Title: 'Portal frame', 'Drawing number': 'S-103', Revision: 'B' });
  await press(page, 'Save');

  const dot = dotOnPage(3);
  await expect
    .poll(async () => redSpot(page, await page.getByTestId('sheet').screenshot()))
    .toEqual({ x: expect.closeTo(dot.x / 792, 1.7), y: expect.closeTo(1 - dot.y / 612, 1.7) });

  await press(page, 'Back');
  await expect(button(page, /^Portal frame/)).toContainText('S-103 · Rev B');
});
