// The drafts, held in memory as well so that a form can open on its own without waiting.
import { discardFormDraft, listFormDrafts, saveFormDraft } from '@/data/commands/form-drafts';
import type { Store } from '@/data/store';
import { placeKey, type FormDraft, type Place } from '@/domain/form-draft';

interface Route {
  name: string;
  params?: object;
}

let drafts = new Map<string, FormDraft>();
let stack: Place[] = [];

export function placeOf({ name, params = {} }: Route): Place {
  // The router keeps notes of its own among the parameters.
  const own = Object.entries(params).filter(([key]) => !key.startsWith('__'));
  return { name, params: Object.fromEntries(own.map(([key, value]) => [key, String(value)])) };
}

export async function loadDrafts(store: Store): Promise<void> {
  drafts = new Map((await store.read(listFormDrafts)).map(({ key, draft }) => [key, draft]));
}

export const draftAt = (key: string): FormDraft | undefined => drafts.get(key);

export const latestDraft = (): FormDraft | undefined => [...drafts.values()].at(-1);

/** Never rejects: on a full disk the form carries on, and its Save says what is wrong. */
export async function keepDraft(
  store: Store,
  key: string,
  contents: Omit<FormDraft, 'stack'>,
): Promise<void> {
  const depth = stack.map(placeKey).lastIndexOf(key);
  if (depth < 0) return;
  const draft = { ...contents, stack: stack.slice(0, depth + 1) };
  drafts.set(key, draft);
  await saveFormDraft(store, key, draft).catch(() => undefined);
}

export function dropDraft(store: Store, key: string): void {
  if (drafts.delete(key)) discardFormDraft(store, key).catch(() => undefined);
}

/** A form that leaves the stack was saved or given up, whichever way it went. */
export function followStack(store: Store, routes: readonly Route[]): void {
  const before = stack;
  stack = routes.map(placeOf);
  const open = new Set(stack.map(placeKey));
  for (const key of before.map(placeKey)) if (!open.has(key)) dropDraft(store, key);
}
