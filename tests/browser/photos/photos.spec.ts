import type { Page } from '@playwright/test';

import { withExif } from '../../support/files/exif';
import { answer, button, field, fill, heading, press, text } from '../support/controls';
import { faultyDisk } from '../support/disk';
import { pinch } from '../support/fingers';
import { boxOf, middleOf } from '../support/map';
import {
  capture,
  choosePhotos,
  paint,
  placeholders,
  takePhoto,
  thumbnails,
  upload,
} from '../support/photos';
import { createProject } from '../support/projects';
import { storedPaths } from '../support/stored-files';
import { expect, test } from '../support/test';
import { addWeld, openWeld, saveEntry, startEntry, timeline } from '../support/welds';

test.beforeEach(async ({ page }) => {
  await createProject(page);
  await addWeld(page);
  await openWeld(page, 'W-001');
  await startEntry(page);
});

const photoFiles = (page: Page) => expect.poll(() => storedPaths(page, 'photos/'));

const picture = async (page: Page) => upload('weld.jpg', await paint(page, 800, 600));

/** Keeps every picture in progress until the returned function is called. */
async function holdDecoding(page: Page) {
  const gate = await page.evaluateHandle(() => {
    const decode = window.createImageBitmap as (...args: unknown[]) => Promise<ImageBitmap>;
    const { promise, resolve } = Promise.withResolvers<void>();
    window.createImageBitmap = (...args: unknown[]) => promise.then(() => decode(...args));
    return { resolve };
  });
  return () => gate.evaluate(({ resolve }) => resolve());
}

test('photos keep their order, captions and times, and open in the viewer', async ({ page }) => {
  await takePhoto(page);
  await choosePhotos(page, [upload('old.jpg', withExif(await paint(page, 800, 600)))]);
  await fill(page, { 'Caption 1': 'Near side', 'Caption 2': 'Far side' });
  await saveEntry(page);
  await page.reload();

  await press(page, 'Photo 1, Near side');
  await expect(text(page, /^Taken \d+ \w+ \d{4}/)).toBeVisible();
  await expect(button(page, 'Previous photo')).toBeDisabled();
  const photo = page.getByTestId('photo');
  const width = async () => (await boxOf(photo)).width;
  const fitted = await width();
  await pinch(page, await middleOf(photo), 60, 240);
  await expect.poll(width).toBeGreaterThan(1.5 * fitted);

  await press(page, 'Next photo');
  await expect(heading(page, 'Photo 2 of 2')).toBeVisible();
  await expect(text(page, 'Taken 5 Nov 2026, 23:30')).toBeVisible();
  await expect(photo.getByRole('img', { name: 'Far side' })).toBeVisible();
  await expect.poll(width).toBeCloseTo(fitted, 0);
  await press(page, 'Zoom in');
  await expect.poll(width).toBeCloseTo(2 * fitted, 0);
  await answer(page, 'Back');
  await expect(timeline(page)).toHaveCount(1);
});

test('Save waits for a photo in progress, and stops if that photo fails', async ({ page }) => {
  const resume = await holdDecoding(page);
  await choosePhotos(page, [await picture(page), upload('notes.jpg', Buffer.from('notes'))]);
  await expect(placeholders(page)).toHaveCount(2);
  await press(page, 'Save');
  await expect(button(page, 'Save')).toHaveAttribute('aria-busy', 'true');
  await resume();
  await expect(text(page, /^Not saved yet. “notes.jpg” is not a picture/)).toBeVisible();
  await saveEntry(page);
  await expect(thumbnails(page)).toHaveCount(1);
});

test('a photo still in progress does not land on the next record', async ({ page }) => {
  await takePhoto(page);
  const resume = await holdDecoding(page);
  await saveEntry(page);
  await startEntry(page);
  await expect(thumbnails(page)).toHaveCount(0);
  await choosePhotos(page, [await picture(page)]);
  await expect(placeholders(page)).toHaveCount(1);
  await press(page, 'Back');
  await answer(page, 'Discard');
  await button(page, 'Add reinspection').waitFor();
  await press(page, 'Back');

  await addWeld(page);
  await openWeld(page, 'W-002');
  await startEntry(page);
  await resume();
  // Pictures are queued, so the abandoned one finishes before this one.
  await takePhoto(page);
  await saveEntry(page);
  await expect(thumbnails(page)).toHaveCount(1);
  await photoFiles(page).toHaveLength(4);
});

test('a discarded form leaves no file, and a cancelled camera is no error', async ({ page }) => {
  await press(page, 'Take photo');
  const stream = await page
    .getByLabel('Viewfinder')
    .evaluateHandle((video: HTMLVideoElement) => video.srcObject as MediaStream);
  await answer(page, 'Cancel');
  await expect.poll(() => stream.evaluate(({ active }) => active)).toBe(false);
  await expect(page.getByRole('alert')).toHaveCount(0);

  await takePhoto(page);
  await photoFiles(page).toHaveLength(2);
  await press(page, 'Back');
  await answer(page, 'Discard');
  await photoFiles(page).toEqual([]);
});

test('a removed photo goes when the edit is saved, and not before', async ({ page }) => {
  await choosePhotos(page, [await picture(page), await picture(page)]);
  await fill(page, { 'Caption 1': 'Blurred', 'Caption 2': 'Sharp' });
  await saveEntry(page);
  await press(page, 'Entry options');
  await answer(page, 'Edit entry');
  await press(page, 'Remove photo 1');
  await answer(page, 'Remove photo');
  await expect(field(page, 'Caption 1')).toHaveValue('Sharp');
  await photoFiles(page).toHaveLength(4);
  await saveEntry(page);
  await expect(thumbnails(page)).toHaveAccessibleName('Photo 1, Sharp');
  await photoFiles(page).toHaveLength(2);
});

test('low storage shows the error, and loses neither the form nor the photo', async ({ page }) => {
  await fill(page, { Observation: 'Undercut at the toe' });
  const disk = await faultyDisk(page);
  await disk.fill({ after: 1 });
  await press(page, 'Take photo');
  await capture(page);
  await expect(page.getByRole('alert')).toContainText('Not enough storage');
  await photoFiles(page).toEqual([]);
  await press(page, 'Save');
  await expect(text(page, /^Not saved yet/)).toBeVisible();

  await disk.mend();
  await press(page, 'Try again');
  await saveEntry(page);
  await expect(timeline(page)).toContainText('Undercut at the toe');
  await expect(thumbnails(page)).toHaveCount(1);
});

test('leaving asks first while a photo waits for room', async ({ page }) => {
  await (await faultyDisk(page)).fill({ after: 1 });
  await press(page, 'Take photo');
  await capture(page);
  await expect(page.getByRole('alert')).toContainText('Not enough storage');
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await expect(page.getByRole('alert')).toContainText('Not enough storage');
});
