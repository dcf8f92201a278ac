import { press, radio } from '../support/controls';
import { DISK_WORKER, faultyDisk } from '../support/disk';
import { capture, thumbnails } from '../support/photos';
import { createProject } from '../support/projects';
import { leaveApp } from '../support/stored-database';
import { storedPaths } from '../support/stored-files';
import { expect, test } from '../support/test';
import { addWeld, openWeld, saveEntry, startEntry } from '../support/welds';

const PHOTO = expect.stringMatching(/^photos\/.*\.jpg$/);

test.beforeEach(async ({ page }) => {
  await createProject(page);
  await addWeld(page);
  await openWeld(page, 'W-001');
});

test('a write that falls short counts as a full disk, and leaves no file', async ({ page }) => {
  await startEntry(page);
  await (await faultyDisk(page)).cutShort({ after: 1 });
  await press(page, 'Take photo');
  await capture(page);
  await expect(page.getByRole('alert')).toContainText('Not enough storage');
  expect(await storedPaths(page)).toEqual([]);
});

test('a file that the app died writing never has its name, and goes at launch', async ({
  page,
}) => {
  await startEntry(page);
  const disk = await faultyDisk(page);
  await disk.hold();
  await press(page, 'Take photo');
  await capture(page);
  await disk.untilHeld();
  page.once('dialog', (question) => question.accept());
  await leaveApp(page);
  const endings = (await storedPaths(page)).map((path) => path.split('.').at(-1));
  expect(new Set(endings)).toEqual(new Set(['part']));
  await page.goto('/');
  await expect.poll(() => storedPaths(page)).toEqual([]);
});

test('a worker that will not load is an error, not a wait, and is tried again', async ({
  page,
}) => {
  await page.route(DISK_WORKER, (route) => route.abort());
  await page.reload();
  await startEntry(page);
  await press(page, 'Take photo');
  await capture(page);
  await expect(page.getByRole('alert')).toContainText('The file store did not start');

  await page.unrouteAll();
  await press(page, 'Try again');
  await radio(page, 'Reject').click();
  await saveEntry(page);
  await expect(thumbnails(page)).toHaveCount(1);
  expect(await storedPaths(page)).toEqual([PHOTO, PHOTO]);
});
