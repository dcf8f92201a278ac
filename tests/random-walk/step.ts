import { stageFile, type FileFolder } from '@/data/files/staged-files';
import type { Undo } from '@/data/store';

import type { PrintedModel } from './printed-model';
import type { Dice } from '../support/generated/dice';
import type { NodeStore } from '../support/store/node-store';

export interface KeptBackup {
  bytes: Uint8Array;
  /** Each project's `idsIn`, by which a copy's records are known again. */
  ids: string[][];
  openWeldIds: string[];
}

export interface Walk {
  store: NodeStore;
  dice: Dice;
  /** The project that this step works on. */
  projectId: string;
  printed: PrintedModel;
  backups: KeptBackup[];
  staged: string[];
  exported?: Uint8Array;
  /** The last one offered. */
  undo?: Undo;
  relaunch(): Promise<void>;
}

/** How often a step is chosen, and what it does. A `Refusal` is a valid outcome. */
export type Steps = Record<string, [weight: number, take: (walk: Walk) => Promise<unknown>]>;

/** Thrown before a step has changed anything, so that another is chosen. */
export class NothingToDo extends Error {}

export const STAGES = ['Fit-up', 'VT', 'VT', 'RT', 'UT'];
export const DAYS = ['2026-12-01', '2026-12-02', '2026-12-03', '2026-12-04'];

export const column = (store: NodeStore, sql: string, ...params: string[]) =>
  store.sqlite.prepare(sql).pluck().all(params) as string[];

export function oneOf<Item>({ dice }: Walk, items: readonly Item[]) {
  if (items.length === 0) throw new NothingToDo();
  return dice.pick(items);
}

export const someOf = <Item>({ dice }: Walk, items: readonly Item[], odds = 0.4) =>
  [...new Set(items)].filter(() => dice.chance(odds));

export const idsOf = ({ store, projectId }: Walk, table: string, condition = '1') =>
  column(
    store,
    `SELECT id FROM ${table} WHERE projectId = ? AND ${condition} ORDER BY rowid`,
    projectId,
  );

export const anyOf = (walk: Walk, table: string, condition?: string) =>
  oneOf(walk, idsOf(walk, table, condition));

export const anyLabel = (walk: Walk, table: 'status_labels' | 'dispositions') =>
  oneOf(walk, column(walk.store, `SELECT id FROM ${table} ORDER BY sortOrder`));

/** Keeps the job small. */
export function unlessAtLeast(most: number, present: readonly unknown[]) {
  if (present.length >= most) throw new NothingToDo();
}

export const IS_OPEN = 'statusId IN (SELECT id FROM status_labels WHERE isOpenItem)';

/** As a form does: the file is discarded after the step, unless a record has come to name it. */
export async function stage(walk: Walk, folder: FileFolder) {
  const path = await stageFile(walk.store, folder, 'jpg', Uint8Array.of(1, 2, 3));
  walk.staged.push(path);
  return path;
}

/** As the screens offer that of a bulk action or an import: until anything else in the project changes. */
export function offerUndo(walk: Walk, undo: Undo) {
  const changeCount = () =>
    column(walk.store, 'SELECT changeCount FROM projects WHERE id = ?', walk.projectId)[0];
  const offeredAt = changeCount();
  walk.undo = () => (changeCount() === offeredAt ? undo() : Promise.reject(new NothingToDo()));
}
