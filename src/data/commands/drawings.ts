import { eq, max } from 'drizzle-orm';

import { drawingInput, type DrawingInput } from '@/domain/inputs/drawing-input';
import { validate } from '@/domain/inputs/fields';
import type { Id, Sheet } from '@/domain/records';

import { existing } from '../existing';
import { requireRoomFor } from '../free-limits';
import { getDrawing } from '../queries/drawings';
import { getProject } from '../queries/projects';
import { drawings } from '../schema';
import type { Store } from '../store';
import { touchProject } from './touch-project';

/** The sheet's files are staged already. */
export async function addDrawing(
  store: Store,
  projectId: Id,
  sheet: Sheet,
  input: DrawingInput,
): Promise<Id> {
  const fields = validate(drawingInput, input);
  return store.write(async (db) => {
    existing(await getProject(db, projectId), 'project');
    await requireRoomFor(db, { limit: 'drawings', projectId });
    const last = await db
      .select({ sortOrder: max(drawings.sortOrder) })
      .from(drawings)
      .where(eq(drawings.projectId, projectId))
      .get();
    const [id, sortOrder] = [store.newId(), (last?.sortOrder ?? 0) + 1];
    await db.insert(drawings).values({ ...sheet, ...fields, id, projectId, sortOrder });
    await touchProject(db, projectId, store.now());
    return id;
  });
}

export async function updateDrawing(store: Store, id: Id, input: DrawingInput): Promise<void> {
  const fields = validate(drawingInput, input);
  await store.write(async (db) => {
    const { projectId } = existing(await getDrawing(db, id), 'drawing');
    await db.update(drawings).set(fields).where(eq(drawings.id, id));
    await touchProject(db, projectId, store.now());
  });
}

/** Takes its welds, their entries and their photos with it. */
export function deleteDrawing(store: Store, id: Id): Promise<void> {
  return store.write(async (db) => {
    const { projectId } = existing(await getDrawing(db, id), 'drawing');
    await db.delete(drawings).where(eq(drawings.id, id));
    await touchProject(db, projectId, store.now());
  });
}
