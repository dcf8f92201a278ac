// Form drafts, cached in memory so that a form can open with its draft without waiting.
import {
  deleteFormDraft,
  discardFormDraft,
  listFormDrafts,
  saveFormDraft,
} from '@/data/commands/form-drafts';
import type { Store } from '@/data/store';
import { draftKeyOf, type FormDraft, type DraftRoute } from '@/domain/forms/form-draft';

interface Route {
  name: string;
  params?: object;
}

let drafts = new Map<string, FormDraft>();
let stack: DraftRoute[] = [];
/** The drafts that a form has asked for. One that throws as it opens never reaches the stack. */
const opened = new Set<string>();

export function draftRouteOf({ name, params = {} }: Route): DraftRoute {
  // Parameters that start with two underscores are the router's own.
  const own = Object.entries(params).filter(([key]) => !key.startsWith('__'));
  return { name, params: Object.fromEntries(own.map(([key, value]) => [key, String(value)])) };
}

export async function loadDrafts(store: Store): Promise<void> {
  drafts = new Map((await store.read(listFormDrafts)).map(({ key, draft }) => [key, draft]));
}

export function draftAt(key: string): FormDraft | undefined {
  if (drafts.has(key)) opened.add(key);
  return drafts.get(key);
}

export const latestDraft = (): FormDraft | undefined =>
  [...drafts.values()].filter((draft) => draft.stack.length > 0).at(-1);

/** Never rejects: on a full disk the form carries on, and its Save says what is wrong. */
export async function writeDraft(
  store: Store,
  key: string,
  contents: Omit<FormDraft, 'stack'>,
): Promise<void> {
  const depth = stack.map(draftKeyOf).lastIndexOf(key);
  if (depth < 0) return;
  const draft = { ...contents, stack: stack.slice(0, depth + 1) };
  drafts.set(key, draft);
  opened.add(key);
  await saveFormDraft(store, key, draft).catch(() => undefined);
}

export function dropDraft(store: Store, key: string): void {
  if (drafts.delete(key)) discardFormDraft(store, key).catch(() => undefined);
}

/**
 * Saves the record and deletes the draft in one transaction. `save` gets a wrapped store, so that
 * an unrelated write at the same time leaves the draft alone.
 */
export async function saveAndDeleteDraft<Result>(
  store: Store,
  key: string,
  save: (store: Store) => Promise<Result>,
): Promise<Result> {
  let isDeleted = false;
  const result = await save({
    ...store,
    write: (change, options) =>
      store.write(async (db) => {
        const changed = await change(db);
        await deleteFormDraft(db, key);
        isDeleted = true;
        return changed;
      }, options),
  });
  // Some forms only return their values, and write nothing.
  if (isDeleted) drafts.delete(key);
  else dropDraft(store, key);
  return result;
}

/** Drops the draft of each form that has left the stack, since it was saved or abandoned. */
export function followStack(store: Store, routes: readonly Route[]): void {
  const before = stack;
  stack = routes.map(draftRouteOf);
  const open = new Set(stack.map(draftKeyOf));
  for (const key of before.map(draftKeyOf)) if (!open.has(key)) dropDraft(store, key);
}

/** Whether a screen of that record is open, in front or behind. */
export const isOnStack = (id: string): boolean =>
  stack.some(({ params }) => Object.values(params).includes(id));

const openKeys = (): string[] => [...opened].filter((key) => drafts.has(key));

export const hasOpenDraft = (): boolean => openKeys().length > 0;

/** Keeps each draft for when its form is next opened, but stops launch from reopening any. */
export async function stopResumingDrafts(store: Store): Promise<void> {
  for (const [key, draft] of [...drafts]) await saveFormDraft(store, key, { ...draft, stack: [] });
}

export async function discardOpenDrafts(store: Store): Promise<void> {
  for (const key of openKeys()) {
    drafts.delete(key);
    await discardFormDraft(store, key);
  }
  await stopResumingDrafts(store);
}
