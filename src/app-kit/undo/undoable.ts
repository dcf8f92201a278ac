import { getProject } from '@/data/queries/projects/projects';
import type { Store, Undo } from '@/data/store';
import type { Id } from '@/domain/records';

export interface Done {
  message: string;
  undo: Undo;
}

/** With the project's `changeCount` just after the work. */
export type Undoable = Done & { changeCount: number };

export async function asUndoable(store: Store, projectId: Id, done: Done): Promise<Undoable> {
  const project = await store.read((db) => getProject(db, projectId));
  return { ...done, changeCount: project?.changeCount ?? 0 };
}

const unclaimed = new Map<Id, Promise<Undoable>>();

/** Has the next screen offer the Undo, since a screen resumed after a restart has no caller. */
export function keepResumedUndo(store: Store, projectId: Id, done: Done): void {
  unclaimed.set(projectId, asUndoable(store, projectId, done));
}

export async function takeResumedUndo(projectId: Id): Promise<Undoable | undefined> {
  const undoable = unclaimed.get(projectId);
  unclaimed.delete(projectId);
  return undoable;
}
