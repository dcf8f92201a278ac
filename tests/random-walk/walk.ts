import type { Statement } from 'better-sqlite3';

import { createProject, deleteProject } from '@/data/commands/projects/projects';
import { discardStaged } from '@/data/files/staged-files';
import type { StoreServices } from '@/data/store';
import { Refusal } from '@/lib/failures';

import { ATTACHMENT_STEPS } from './attachment-steps';
import { checkFiles, checkStatuses, checkTotals } from './checks';
import { DAY_STEPS } from './day-steps';
import { DELETED_STEPS } from './deleted-steps';
import { DRAWING_STEPS } from './drawing-steps';
import { ENTRY_STEPS } from './entry-steps';
import { NOTICE_STEPS } from './notice-steps';
import { PAPERWORK_STEPS } from './paperwork-steps';
import { PrintedModel } from './printed-model';
import { SAMPLING_STEPS } from './sampling-steps';
import { SETTINGS_STEPS } from './settings-steps';
import { column, idsOf, NothingToDo, type Steps, type Walk } from './step';
import { WELD_STEPS } from './weld-steps';
import { WELDER_STEPS } from './welder-steps';
import { diceOf, type Dice } from '../support/generated/dice';
import { projectValues } from '../support/records/project-values';
import { openNodeStore } from '../support/store/node-store';
import { expectExportChangesNothing } from '../support/weld-log/export-round-trip';

const STEPS: Steps = {
  ...WELD_STEPS,
  ...WELDER_STEPS,
  ...ENTRY_STEPS,
  ...ATTACHMENT_STEPS,
  ...DRAWING_STEPS,
  ...DELETED_STEPS,
  ...DAY_STEPS,
  ...SETTINGS_STEPS,
  ...NOTICE_STEPS,
  ...SAMPLING_STEPS,
  ...PAPERWORK_STEPS,
};
export const BY_WEIGHT = Object.entries(STEPS).flatMap(([name, [weight]]) =>
  Array<string>(weight * 10).fill(name),
);
const GOING_BACK = ['undo', 'restore with Replace', 'restore with Keep both'];

// Checking takes longer as these grow.
const [MOST_PROJECTS, MOST_AMENDMENTS] = [2, 60];

/** For each kind of step, how often the app did it and how often it refused. */
export type Counts = Record<string, { done: number; refused: number }>;

/** IDs and a clock that repeat for a seed. */
export function seededServices(dice: Dice, minutes: () => number) {
  const hex = (length: number) =>
    Array.from({ length }, () => dice.below(16).toString(16)).join('');
  return (services: StoreServices): StoreServices => ({
    ...services,
    newId: () => `${hex(8)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${hex(12)}`,
    now: () =>
      new Date(Date.UTC(2026, 11, 5, 0, minutes())).toISOString().replace('.000Z', '+00:00'),
  });
}

/** Without this, half of the time goes on SQLite's file locks and on parsing the same statements. */
export async function openQuickStore(...args: Parameters<typeof openNodeStore>) {
  const store = await openNodeStore(...args);
  const { sqlite } = store;
  sqlite.pragma('locking_mode = EXCLUSIVE');
  sqlite.pragma('journal_mode = MEMORY');
  const [prepare, statements] = [sqlite.prepare.bind(sqlite), new Map<string, Statement>()];
  sqlite.prepare = ((sql: string) => {
    const statement = statements.get(sql) ?? prepare(sql);
    statements.set(sql, statement);
    return statement.reader ? statement.raw(false).pluck(false) : statement;
  }) as typeof prepare;
  return store;
}

async function chooseProject(walk: Walk) {
  const { store, dice } = walk;
  const all = column(store, 'SELECT id FROM projects ORDER BY rowid');
  const kept = all
    .filter((projectId) => idsOf({ ...walk, projectId }, 'amendments').length <= MOST_AMENDMENTS)
    .slice(-MOST_PROJECTS);
  for (const id of all.filter((each) => !kept.includes(each))) await deleteProject(store, id);
  if (kept.includes(walk.projectId) && dice.chance(0.97)) return;
  const [inspectorId] = column(store, 'SELECT id FROM inspectors');
  const values = projectValues(inspectorId ? { inspectorId, newInspector: null } : {});
  walk.projectId = kept.length > 0 ? dice.pick(kept) : await createProject(store, values);
  walk.undo = undefined;
}

/** `taken` gets the step's name first, so that a failure can be put down to it. */
export async function takeStep(
  walk: Walk,
  choices: string[],
  taken: string[],
): Promise<'done' | 'refused'> {
  const name = walk.undo && walk.dice.chance(0.2) ? 'undo' : walk.dice.pick(choices);
  taken.push(name);
  try {
    await STEPS[name][1](walk);
    return 'done';
  } catch (error) {
    if (error instanceof Refusal) return 'refused';
    if (!(error instanceof NothingToDo)) throw error;
  } finally {
    await discardStaged(walk.store, walk.staged.splice(0));
  }
  taken.pop();
  return takeStep(walk, choices, taken);
}

async function check(walk: Walk, stepName: string) {
  const { store, dice, projectId, printed } = walk;
  for (const id of column(store, 'SELECT id FROM projects')) await checkStatuses(store, id);
  checkFiles(store);
  printed.check(store, GOING_BACK.includes(stepName));
  if (idsOf(walk, 'welds').length === 0) return;
  await checkTotals(store, projectId);
  await expectExportChangesNothing(store, projectId, dice.chance(0.05) ? 'xlsx' : 'csv');
}

/**
 * Takes that many random steps on one store, and checks it after each. A short walk meets the rare
 * kinds of step only if it `favoursUntried` ones.
 */
export async function randomWalk(
  seed: number,
  steps: number,
  { favoursUntried = false } = {},
): Promise<Counts> {
  const taken: string[] = [];
  const services = seededServices(diceOf(~seed), () => taken.length);
  const walk: Walk = {
    store: await openQuickStore(undefined, services),
    dice: diceOf(seed),
    projectId: '',
    printed: new PrintedModel(),
    backups: [],
    staged: [],
    async relaunch() {
      walk.store.sqlite.close();
      walk.store = await openQuickStore(walk.store.folder, services);
      walk.undo = undefined;
    },
  };
  walk.store.sqlite.exec('UPDATE entitlement SET isPro = 1');
  const counts: Counts = Object.fromEntries(
    Object.keys(STEPS).map((name) => [name, { done: 0, refused: 0 }]),
  );
  try {
    while (taken.length < steps) {
      await chooseProject(walk);
      const untried = favoursUntried ? Object.keys(STEPS).filter((name) => !counts[name].done) : [];
      const choices = [...BY_WEIGHT, ...untried.flatMap((name) => Array<string>(60).fill(name))];
      const outcome = await takeStep(walk, choices, taken);
      counts[taken.at(-1)!][outcome]++;
      await check(walk, taken.at(-1)!);
    }
  } catch (cause) {
    const where = `Seed ${seed} fails at step ${taken.length}. The last steps: ${taken.slice(-6).join('; ')}.`;
    throw new Error(
      `${where}\nIts store is left in ${walk.store.folder}.\n${(cause as Error).stack}`,
      { cause },
    );
  }
  walk.store.destroy();
  return counts;
}
