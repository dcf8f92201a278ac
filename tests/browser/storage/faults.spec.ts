import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';

import { button, field, fill, heading, press, radio, tab, text } from '../support/controls';
import { download } from '../support/files';
import { tapAtHumanPace } from '../support/pace';
import { capture, takePhoto, thumbnails } from '../support/photos';
import { createProject } from '../support/projects';
import { alterDatabase, leaveApp, readPool, writeDatabase } from '../support/stored-database';
import { readStored, storedPaths, untilStored } from '../support/stored-files';
import { expect, test } from '../support/test';
import { addWeld, openWeld, saveEntry, startEntry, timeline } from '../support/welds';

test.beforeEach(({ page }) => createProject(page));

async function expectLeftAloneAndExported(page: Page, title: string, bytes: Buffer) {
  await page.goto('/');
  await expect(heading(page, title)).toBeVisible();
  const zip = unzipSync((await download(page, 'Export records')).bytes);
  expect(bytes.equals(zip['records.sqlite']!)).toBe(true);
  await leaveApp(page);
  const pool = await readPool(page);
  expect(Object.keys(pool)).toEqual(['records.sqlite']);
  expect(bytes.equals(pool['records.sqlite']!)).toBe(true);
}

async function startFirstEntry(page: Page) {
  await addWeld(page);
  await openWeld(page, 'W-001');
  await startEntry(page);
}

test('records that are newer, or damaged, are left untouched and can be exported', async ({
  page,
}) => {
  const sound = await alterDatabase(page, '');
  const newer = await alterDatabase(page, 'PRAGMA user_version = 999');
  await expectLeftAloneAndExported(page, 'Update the app', newer);
  const damaged = Buffer.from(sound).fill('junk', 0, 200);
  await writeDatabase(page, damaged);
  await expectLeftAloneAndExported(page, 'Your records did not open', damaged);

  await writeDatabase(page, sound);
  await page.goto('/');
  await expect(button(page, /Bay 3/)).toBeVisible();
  expect(await storedPaths(page)).toEqual([]);
});

test('records are copied before an upgrade, and one that fails changes nothing', async ({
  page,
}) => {
  // The second migration adds the first labels, which are there already.
  const older = await alterDatabase(page, 'PRAGMA user_version = 1');
  await expectLeftAloneAndExported(page, 'Your records did not open', older);
  expect(older.equals(await readStored(page, 'rescue/before-upgrade.sqlite'))).toBe(true);
});

test('a launch that cannot take hold of the database’s files erases nothing', async ({ page }) => {
  await leaveApp(page);
  await page.route(/opsqlite-web.*\.js/, async (route) => {
    const refuse = `FileSystemFileHandle.prototype.createSyncAccessHandle = () =>
      Promise.reject(new DOMException('In use', 'NoModificationAllowedError'));`;
    const body = refuse + (await (await route.fetch()).text());
    await route.fulfill({ contentType: 'text/javascript', body });
  });
  await page.goto('/');
  await expect(heading(page, 'Your records did not open')).toBeVisible();
  await page.unrouteAll();
  await press(page, 'Try again');
  await expect(button(page, /Bay 3/)).toBeVisible();
});

test('the recovery screen leads out', async ({ page }) => {
  await startFirstEntry(page);
  await saveEntry(page);
  const weld = page.url();

  await test.step('of a resumed draft that throws, which goes only when the user says so', async () => {
    await startEntry(page);
    await fill(page, { Observation: 'Half typed' });
    const form = page.url();
    await untilStored(page, 'Half typed');
    await alterDatabase(
      page,
      "UPDATE form_drafts SET draft = json_set(draft, '$.values.discontinuities', 5)",
    );
    await page.goto('/');
    await press(page, 'Go to Projects');
    await expect(button(page, /Bay 3/)).toBeVisible();

    await page.goto(form);
    await press(page, 'Discard unsaved form');
    await expect(button(page, /Bay 3/)).toBeVisible();
    await page.goto(form);
    await expect(field(page, 'Observation')).toHaveValue('');
  });

  await test.step('of a route that throws', async () => {
    await alterDatabase(page, "UPDATE entries SET discontinuities = '{'");
    await page.goto(weld);
    await expect(heading(page, 'Something went wrong')).toBeVisible();
    await expect(button(page, 'Discard unsaved form')).toBeHidden();
    await press(page, 'Go to Projects');
    await expect(button(page, /Bay 3/)).toBeVisible();
  });
});

// On disk the browser reserves room for the database ahead, and one entry would still fit.
const testInPrivate = test.extend({
  context: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await tapAtHumanPace(context);
    await context.newPage();
    await provide(context);
    await context.close();
  },
});

testInPrivate(
  'when the browser’s quota runs out, work says so and is kept until there is room',
  async ({ page }) => {
    const browser = await page.context().newCDPSession(page);
    const { origin } = new URL(page.url());
    async function withoutRoom(work: () => Promise<void>) {
      const lowStorage = page.getByRole('alert').getByText('Not enough storage');
      await expect(lowStorage).toBeHidden();
      await browser.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
      await work();
      await expect(lowStorage).toBeVisible();
      await browser.send('Storage.overrideQuotaForOrigin', { origin });
    }

    await test.step('an entry keeps its form', async () => {
      await startFirstEntry(page);
      await withoutRoom(async () => {
        await radio(page, 'Reject').click();
        await fill(page, { Observation: 'Undercut at the toe' });
        await press(page, 'Save');
      });
      await expect(field(page, 'Observation')).toHaveValue('Undercut at the toe');
      await saveEntry(page);
      await expect(timeline(page)).toHaveText([/Undercut at the toe/]);
    });

    await test.step('a photo can be tried again', async () => {
      await startEntry(page);
      await withoutRoom(async () => {
        await press(page, 'Take photo');
        await capture(page);
      });
      await press(page, 'Try again');
      await radio(page, 'Reject').click();
      await saveEntry(page);
      await expect(thumbnails(page)).toHaveCount(1);
    });

    await test.step('a report leaves no file behind', async () => {
      await press(page, 'Back');
      await tab(page, 'Report').click();
      await withoutRoom(() => press(page, 'Generate'));
      await press(page, 'Generate');
      await expect(button(page, 'Share')).toBeVisible();
      expect(await storedPaths(page, 'reports')).toHaveLength(1);
    });
  },
);

test('Storage gives each project’s size, and a sent backup leaves no file', async ({ page }) => {
  await startFirstEntry(page);
  await takePhoto(page);
  await saveEntry(page);
  await press(page, 'Back');
  await download(page, 'Back up project');
  const paths = await storedPaths(page);
  expect(paths).toEqual([expect.stringMatching(/^photos/), expect.stringMatching(/^photos/)]);

  await page.goto('/settings');
  await press(page, 'Storage');
  const { length } = Buffer.concat(await Promise.all(paths.map((path) => readStored(page, path))));
  await expect(button(page, `Bay 3 Columns, ${Math.ceil(length / 1000)} KB`)).toBeVisible();
  await expect(text(page, /^[\d.]+ [MG]B$/)).toBeVisible();
});

test('a browser that will not promise to keep the records is named', async ({ page }) => {
  const warning = text(page, /^This browser has not agreed/);
  await page.addInitScript(() => {
    navigator.storage.persisted = async () => 'isGranted' in sessionStorage;
  });
  await page.goto('/');
  await expect(warning).toBeVisible();
  await page.evaluate(() => (sessionStorage.isGranted = 'yes'));
  await page.reload();
  await button(page, /Bay 3/).waitFor();
  await expect(warning).toBeHidden();
});
