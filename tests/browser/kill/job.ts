// The work that the browser is killed in the middle of, and what must be left of it.
import { expect, type Page } from '@playwright/test';

import type { Store } from '@/data/store';

import { merging } from './merging';
import type { Dice } from '../../support/generated/dice';
import { damageIn, namedPaths } from '../../support/store/store-state';
import { button, fill, press, radio, tab } from '../support/controls';
import { deleteOpenWeld, openDeleted } from '../support/deleted';
import { capture, thumbnails } from '../support/photos';
import { readPool, withCopy } from '../support/stored-database';
import { storedPaths } from '../support/stored-files';
import { addWeld, openWeld, recordEntry, saveEntry, startEntry } from '../support/welds';

export interface Job {
  projectId: string;
  weldIds: string[];
  otherDevice: Store;
}

/** A query that must return a row from the moment that the app shows the save as done. */
export type Receipt = [sql: string, ...values: (string | number)[]];

export interface Task {
  path: string;
  /** Leads up to the save. No kill is spent on it, since it writes nothing. */
  prepare?(page: Page, name: string): Promise<void>;
  /** Ends on the screen where it began. `name` is new each time. */
  save(page: Page, name: string, acknowledge: (receipt: Receipt) => void): Promise<void>;
}

const inspecting = (weldId: string, hasPhoto: boolean): Task => ({
  path: `/welds/${weldId}`,
  async save(page, name, acknowledge) {
    await startEntry(page);
    await fill(page, { Observation: name });
    await radio(page, 'Accept').click();
    // A draft from an earlier kill brings its photos along.
    const photos = (await thumbnails(page).count()) + Number(hasPhoto);
    if (hasPhoto) await press(page, 'Take photo').then(() => capture(page));
    await saveEntry(page);
    acknowledge([
      `SELECT 1 FROM entries WHERE observation = ? AND weldId = ?
       AND (SELECT count(*) FROM photos WHERE entryId = entries.id) = ?`,
      name,
      weldId,
      photos,
    ]);
  },
});

const addingWelds = (projectId: string): Task => ({
  path: `/projects/${projectId}`,
  async save(page, name, acknowledge) {
    await addWeld(page, { 'Weld ID': name });
    acknowledge(['SELECT 1 FROM welds WHERE code = ?', name]);
  },
});

export const restoring = (projectId: string): Task => ({
  path: `/projects/${projectId}`,
  async prepare(page, name) {
    await addWeld(page, { 'Weld ID': name });
    await fill(page, { Search: name });
    await openWeld(page, name);
    await recordEntry(page, 'Reject', name);
  },
  async save(page, name, acknowledge) {
    // From here on the weld and its entry are both in place, or both in Recently deleted.
    const inPlace = 'SELECT 1 FROM welds JOIN entries ON weldId = welds.id WHERE code = ?';
    const deleted = `SELECT count(*) FROM deleted_records WHERE ? IN ("row"->>'code', "row"->>'observation')`;
    acknowledge([`SELECT 1 WHERE (${deleted}) = iif(EXISTS (${inPlace}), 0, 2)`, name, name]);
    await deleteOpenWeld(page);
    await openDeleted(page);
    await press(page, `Restore Weld ${name}`);
    await button(page, `Restore Weld ${name}`).waitFor({ state: 'hidden' });
    acknowledge([inPlace, name]);
    await press(page, 'Back');
  },
});

const reporting = (projectId: string): Task => ({
  path: `/projects/${projectId}`,
  async save(page, _, acknowledge) {
    const began = Math.floor(Date.now() / 1000);
    await tab(page, 'Report').click();
    await press(page, 'Generate');
    await button(page, 'Share').waitFor();
    // The next draft replaces this one.
    acknowledge(['SELECT 1 FROM reports WHERE unixepoch(generatedAt) >= ?', began]);
    await press(page, 'Options');
    await press(page, 'Back');
  },
});

export function chooseTask(dice: Dice, { projectId, weldIds, otherDevice }: Job): Task {
  const roll = dice.roll();
  if (roll > 0.88) return merging(projectId, otherDevice);
  if (roll < 0.07) return reporting(projectId);
  if (roll > 0.76) return restoring(projectId);
  return roll < 0.3 ? addingWelds(projectId) : inspecting(dice.pick(weldIds), roll < 0.7);
}

/** With the app closed. Returns whether the kill had cut a transaction short. */
export async function checkRemains(page: Page, receipts: readonly Receipt[]) {
  const [pool, stored] = [await readPool(page), await storedPaths(page)];
  withCopy(pool, (sqlite) => {
    const named = namedPaths(sqlite);
    const listed = sqlite.prepare('SELECT path FROM loose_files').pluck().all();
    expect({
      damage: damageIn(sqlite),
      lostSaves: receipts.filter(([sql, ...values]) => !sqlite.prepare(sql).get(values)),
      missingFiles: named.filter((path) => !stored.includes(path)),
      // A listed file is cleared at launch, and with it its half-written copy.
      orphanedFiles: stored.filter(
        (path) => !named.includes(path) && !listed.includes(path.replace(/\.part$/, '')),
      ),
    }).toEqual({ damage: [], lostSaves: [], missingFiles: [], orphanedFiles: [] });
  });
  return 'records.sqlite-journal' in pool;
}
