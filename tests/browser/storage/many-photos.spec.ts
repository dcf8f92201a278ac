// Enough files that the worker takes them in batches, and members that lie across its blocks.
import { crc32 } from 'node:zlib';

import type { Page } from '@playwright/test';
import { unzipSync, zipSync } from 'fflate';

import { writeWhole } from '@/lib/write-whole';

import { generateProject } from '../../support/generated/project';
import { backUp } from '../../support/store/backups';
import { openNodeStore } from '../../support/store/node-store';
import { answer, button, tab, text } from '../support/controls';
import { faultyDisk } from '../support/disk';
import { download, pickFiles } from '../support/files';
import { storedPaths } from '../support/stored-files';
import { expect, test } from '../support/test';

let zip: Buffer;

test.beforeAll(async () => {
  const store = await openNodeStore();
  const projectId = await generateProject(store, { welds: 10, photos: 30, drawings: 1, seed: 1 });
  // Too large for the worker to unpack alone, as an issued report is.
  const path = store.sqlite.prepare('SELECT path FROM photos').pluck().get() as string;
  await writeWhole(store.files.create(path), (write) => write(Buffer.alloc(9_000_001, 'seven b')));
  zip = Buffer.from(await backUp(store, projectId));
  store.destroy();
});

const restore = (page: Page, bytes: Uint8Array) =>
  pickFiles(page, 'Restore backup', {
    name: 'job.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from(bytes),
  });

/** Each file's own checksum, and the one that the backup declares. */
function sumsIn(bytes: Uint8Array) {
  const all = unzipSync(bytes);
  const { members } = JSON.parse(Buffer.from(all['backup.json']!).toString());
  const names = Object.keys(all).filter((name) => name.startsWith('files/'));
  return names.sort().map((name) => [name, crc32(all[name]!), members[name].crc32]);
}

async function expectSameFiles(page: Page) {
  await tab(page, 'Drawings').waitFor();
  expect(sumsIn((await download(page, 'Back up project')).bytes)).toEqual(sumsIn(zip));
}

async function expectRefusal(page: Page, words: RegExp) {
  await expect(text(page, words)).toBeVisible();
  await answer(page, 'Close');
  await expect(button(page, 'Create project')).toBeVisible();
  expect(await storedPaths(page)).toEqual([]);
}

test('a flipped bit or a full disk is named and leaves nothing; then every byte comes back', async ({
  page,
}) => {
  const photo = Object.keys(unzipSync(zip)).filter((name) => name.startsWith('files/photos/'))[40]!;
  const damaged = Buffer.from(zip);
  damaged[damaged.indexOf(photo) + 1000] ^= 1;
  await restore(page, damaged);
  await expectRefusal(page, new RegExp(`${photo} is not what it declares`));

  const disk = await faultyDisk(page);
  await disk.fill({ after: 20 });
  await restore(page, zip);
  await expectRefusal(page, /Not enough storage/);

  await disk.mend();
  await restore(page, zip);
  await expectSameFiles(page);
});

test('a backup that was compressed again restores the same files', async ({ page }) => {
  await restore(page, zipSync({ 'My backup': unzipSync(zip) }, { level: 1 }));
  await expectSameFiles(page);
});
