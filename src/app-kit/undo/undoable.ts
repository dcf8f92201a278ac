import { getProject } from '@/data/queries/projects/projects';
import type { Store, Undo } from '@/data/store';
import type { Id } from '@/domain/records';

export interface Done {
  message: string;
  /** Follows the word Undo where the message has no room, as in "Undo 20 entries". */
  what: string;
  undo: Undo;
}

/** With the project's `changeCount` just after the work. */
export type Undoable = Done & { changeCount: number };

export async function asUndoable(store: Store, projectId: Id, done: Done): Promise<Undoable> {
  const project = await store.read((db) => getProject(db, projectId));
  return { ...done, changeCount: project?.changeCount ?? 0 };
}

const unclaimed = new Map<Id, Promise<Undoable>>();
const listeners = new Set<() => void>();

/**
 * Has the screen in front offer the Undo, or else the next one that can. With a weld's ID, only that
 * weld's record does.
 */
export function passUndo(store: Store, projectId: Id, done: Done, weldId?: Id): void {
  unclaimed.set(weldId ?? projectId, asUndoable(store, projectId, done));
  for (const listener of listeners) listener();
}

/** Returns a function that stops listening. */
export function onPassedUndo(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Has the next screen offer the Undo, since a screen resumed after a restart has no caller. */
export function keepResumedUndo(store: Store, projectId: Id, done: Done): void {
  unclaimed.set(projectId, asUndoable(store, projectId, done));
}

export async function takeUndo(ownerId: Id): Promise<Undoable | undefined> {
  const undoable = unclaimed.get(ownerId);
  unclaimed.delete(ownerId);
  return undoable;
}
