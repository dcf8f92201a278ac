import { button, press, tab, text } from '../support/controls';
import { drawingPdf, importDrawing } from '../support/drawings';
import { createProject } from '../support/projects';
import { expect, test } from '../support/test';

test('the preview turns pages, and zooming draws the same page anew and sharper', async ({
  page,
}) => {
  await createProject(page);
  await importDrawing(page, await drawingPdf());
  await press(page, 'Back');
  await tab(page, 'Report').click();
  await press(page, 'Generate');
  await expect(text(page, /^Page 1 of \d+$/)).toBeVisible();
  await expect(button(page, 'Previous page')).toBeDisabled();

  await press(page, 'Next page');
  await expect(text(page, /^Page 2 of/)).toBeVisible();
  const second = page.getByAltText('Page 2', { exact: true }).last();
  const pixelsAcross = () => second.evaluate((image: HTMLImageElement) => image.naturalWidth);
  await expect.poll(pixelsAcross).toBeGreaterThan(700);

  await press(page, 'Zoom in');
  await expect.poll(pixelsAcross).toBeGreaterThan(1400);
  await expect(second).toBeInViewport();
  await expect(text(page, /^Page 2 of/)).toBeVisible();
});
