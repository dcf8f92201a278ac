import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as wait } from 'node:timers/promises';

import type { Page } from '@playwright/test';

import { checkRemains, chooseTask, type Job, type Receipt, type Task } from './job';
import { startBrowser } from './killable-browser';
import { copyStoreToBrowser } from '../../../bench/browser-store';
import { diceOf, type Dice } from '../../support/generated/dice';
import { generateProject } from '../../support/generated/project';
import { openNodeStore, type NodeStore } from '../../support/store/node-store';
import { button } from '../support/controls';
import { leaveApp } from '../support/stored-database';

const LAUNCH_MS = 1000;

async function setUp(page: Page, store: NodeStore, seed: number): Promise<Job> {
  const projectId = await generateProject(store, { welds: 20, photos: 0, drawings: 1, seed });
  await copyStoreToBrowser(page, store.folder);
  const ids = store.sqlite.prepare('SELECT id FROM welds WHERE cutOutOn IS NULL ORDER BY code');
  return { projectId, weldIds: ids.pluck().all() as string[], otherDevice: store };
}

/** Starts work, and returns at the moment chosen for the kill while it is still running. */
async function workUntilKill(
  page: Page,
  dice: Dice,
  { path, prepare, save }: Task,
  name: string,
  kept: Receipt[],
) {
  const [isAtLaunch, moment] = [dice.chance(0.1), dice.roll()];
  await page.goto(path, { waitUntil: 'commit' });
  if (isAtLaunch) return wait(moment * LAUNCH_MS);

  // The first save sets the pace, so that on any machine the kill can fall anywhere in the next.
  let saves = 0;
  async function nextSave() {
    const saveName = `${name}-${++saves}`;
    await prepare?.(page, saveName);
    return () => save(page, saveName, (receipt) => kept.push(receipt));
  }
  await button(page, 'Back').waitFor();
  const first = await nextSave();
  const start = performance.now();
  await first();
  const pace = performance.now() - start;
  const keepSaving = (one: typeof first): Promise<never> => one().then(nextSave).then(keepSaving);
  await Promise.race([keepSaving(await nextSave()), wait(moment * pace)]);
}

/** Kills one browser so many times over one job, and throws at the first loss or damage. */
export async function killRepeatedly(
  address: string,
  seed: number,
  rounds: number,
  choose = chooseTask,
) {
  const store = await openNodeStore();
  const profile = mkdtempSync(join(tmpdir(), 'weld-kill-'));
  const [dice, receipts] = [diceOf(seed), [] as Receipt[]];
  let job: Job | undefined;
  let inTransaction = 0;
  try {
    for (let round = 0; round <= rounds; round++) {
      const { page, kill } = await startBrowser(profile, address);
      try {
        job ??= await setUp(page, store, seed);
        await leaveApp(page);
        inTransaction += Number(await checkRemains(page, receipts));
        if (round < rounds)
          await workUntilKill(page, dice, choose(dice, job), `K${round}`, receipts);
      } catch (error) {
        throw new Error(`Seed ${seed}, after ${round} kills: ${error}`, { cause: error });
      } finally {
        await kill();
      }
    }
  } finally {
    store.destroy();
    rmSync(profile, { recursive: true, force: true, maxRetries: 5 });
  }
  return { saves: receipts.length, inTransaction };
}
