import type { Page } from '@playwright/test';

import { addEntryToEach } from '@/data/commands/entries/entries';
import { insertWelds } from '@/data/commands/welds/new-welds';
import { stageFile } from '@/data/files/staged-files';
import type { Store } from '@/data/store';
import { makeBackup } from '@/jobs/backup/make-backup';

import type { Receipt } from './job';
import { diceOf } from '../../support/generated/dice';
import { generatedWeld } from '../../support/generated/welds';
import { entryValues } from '../../support/records/entry-values';
import { button, field, press, tab } from '../support/controls';
import { chooseToMerge } from '../support/merge';

const WELDS = 20;

/** Welds named `name-1` and so on, each with an entry and its photo. */
async function addWork(store: Store, projectId: string, name: string) {
  const welds = Array.from({ length: WELDS }, (_, at) => ({
    ...generatedWeld(diceOf(at + 1), at, null, '2026-09-01'),
    code: `${name}-${at + 1}`,
  }));
  const ids = await store.write((db) => insertWelds(store, db, projectId, welds));
  const stage = () => stageFile(store, 'photos', 'jpg', Uint8Array.of(1, 2, 3));
  const files = { path: await stage(), smallPath: await stage(), widthPx: 4, heightPx: 3 };
  const photos = [{ ...files, takenAt: null, caption: name, markup: [] }];
  await addEntryToEach(store, ids, entryValues({ dispositionId: 'accept', photos }));
}

async function backUp(store: Store, projectId: string, name: string) {
  const path = `outgoing/${name}.zip`;
  await makeBackup(store, projectId, () => store.files.create(path));
  return store.files.read(path);
}

/** The other device is a store in Node, which no kill reaches. */
export const merging = (projectId: string, otherDevice: Store) => ({
  path: `/projects/${projectId}`,
  async prepare(page: Page, name: string) {
    await addWork(otherDevice, projectId, name);
    await tab(page, 'Welds').click();
    await field(page, 'Search').fill(`${name}-1`);
    await chooseToMerge(page, await backUp(otherDevice, projectId, name));
    await button(page, 'Merge').click({ trial: true });
  },
  async save(page: Page, name: string, acknowledge: (receipt: Receipt) => void) {
    const arrived = `(SELECT count(*) FROM welds WHERE code LIKE ? || '-%')
      + (SELECT count(*) FROM photos WHERE caption = ?)`;
    // Wherever the kill falls, it is all there or none of it.
    acknowledge([`SELECT 1 WHERE ${arrived} IN (0, ?)`, name, name, 2 * WELDS]);
    await press(page, 'Merge');
    await button(page, `Weld ${name}-1, Accepted`).waitFor();
    acknowledge([`SELECT 1 WHERE ${arrived} = ?`, name, name, 2 * WELDS]);
  },
});
