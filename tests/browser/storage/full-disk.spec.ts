import { execFileSync } from 'node:child_process';

import { unzipSync } from 'fflate';

import { answer, button, press, tab, text } from '../support/controls';
import { download, pickFiles } from '../support/files';
import { IDLE_ADDRESS } from '../support/page-keeper';
import { createProject } from '../support/projects';
import { readPool } from '../support/stored-database';
import { storedPaths } from '../support/stored-files';
import { expect, test } from '../support/test';

test('with no room left, a large project is backed up and deleted, and its space comes back', async ({
  page,
}, info) => {
  const file = info.outputPath('job.zip');
  const shape = '--welds 2600 --photos 2 --drawings 1 --seed 1'.split(' ');
  execFileSync(process.execPath, ['scripts/make-project.mjs', ...shape, file]);
  await pickFiles(page, 'Restore backup', file);
  await tab(page, 'Drawings').waitFor({ timeout: 60_000 });
  const paths = await storedPaths(page);

  const browser = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  const used = async () => (await browser.send('Storage.getUsageAndQuota', { origin })).usage;
  // An open database has claimed some room ahead, which a launch gives back.
  await page.reload();
  await tab(page, 'Drawings').waitFor();
  const quotaSize = await used();
  await browser.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });
  const writeOneByte = page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const file = await root.getFileHandle('one-byte', { create: true });
    await new Blob(['x']).stream().pipeTo(await file.createWritable());
  });
  await expect(writeOneByte).rejects.toThrow(/quota/i);

  const members = Object.keys(unzipSync((await download(page, 'Back up project')).bytes));
  expect(members).toEqual(expect.arrayContaining(paths.map((path) => `files/${path}`)));

  await press(page, 'Project options');
  await answer(page, 'Edit project');
  await press(page, 'Delete project');
  await answer(page, 'Delete');
  await expect(button(page, 'Create project')).toBeVisible();
  expect(await storedPaths(page)).toEqual([expect.stringMatching(/^signatures/)]);
  await page.goto(IDLE_ADDRESS);
  await expect.poll(used).toBeLessThan(quotaSize / 3);
});

test('records that will not open over the quota do after Try again, which gives up the reserve', async ({
  page,
}) => {
  await createProject(page);
  const browser = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  await page.goto(IDLE_ADDRESS);
  // Room for the database, but not for the reserve beside it.
  const quotaSize = (await readPool(page))['records.sqlite']!.length + 300_000;
  await browser.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });
  await page.goto('/');
  await expect(text(page, 'Not enough storage')).toBeVisible();
  await press(page, 'Try again');
  await expect(button(page, /Bay 3/)).toBeVisible();
});
