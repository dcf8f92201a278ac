import { eq, max } from 'drizzle-orm';

import { Refusal } from '@/domain/failures';
import { drawingInput, type DrawingInput } from '@/domain/inputs/drawing-input';
import { validate } from '@/domain/inputs/fields';
import { moved, type Step } from '@/domain/labels';
import type { Id, Sheet } from '@/domain/records';
import { takenLabelError } from '@/domain/revisions';

import { insertRows, updateRows } from '../bulk';
import { existing } from '../existing';
import { requireRoomFor } from '../free-limits';
import { getDrawing } from '../queries/drawings';
import { getProject } from '../queries/projects';
import { listPastRevisions } from '../queries/revisions';
import { drawings } from '../schema';
import type { Store } from '../store';
import { attachLoggedWelds } from './attach-welds';
import { touchProject } from './touch-project';

export interface NewDrawing {
  /** Its files are staged already. */
  sheet: Sheet;
  input: DrawingInput;
}

/** At the end of the register, in the order given: all of them, or none. */
export async function addDrawings(
  store: Store,
  projectId: Id,
  added: readonly NewDrawing[],
): Promise<Id[]> {
  const valid = added.map(({ sheet, input }) => ({ ...sheet, ...validate(drawingInput, input) }));
  return store.write(async (db) => {
    existing(await getProject(db, projectId), 'project');
    await requireRoomFor(db, { limit: 'drawings', projectId, count: valid.length });
    const last = await db
      .select({ sortOrder: max(drawings.sortOrder) })
      .from(drawings)
      .where(eq(drawings.projectId, projectId))
      .get();
    const rows = valid.map((fields, index) => {
      const sortOrder = (last?.sortOrder ?? 0) + 1 + index;
      return { ...fields, id: store.newId(), projectId, sortOrder };
    });
    await insertRows(db, drawings, rows);
    await attachLoggedWelds(db, projectId);
    await touchProject(db, projectId, store.now());
    return rows.map(({ id }) => id);
  });
}

export async function addDrawing(
  store: Store,
  projectId: Id,
  sheet: Sheet,
  input: DrawingInput,
): Promise<Id> {
  const [id] = await addDrawings(store, projectId, [{ sheet, input }]);
  return existing(id, 'drawing');
}

/** The register's order is also the report's. */
export function moveDrawing(store: Store, id: Id, step: Step): Promise<void> {
  return store.write(async (db) => {
    const { projectId } = existing(await getDrawing(db, id), 'drawing');
    const register = await db
      .select({ id: drawings.id })
      .from(drawings)
      .where(eq(drawings.projectId, projectId))
      .orderBy(drawings.sortOrder);
    const order = moved(
      register.map((drawing) => drawing.id),
      id,
      step,
    );
    await updateRows(
      db,
      drawings,
      order.map((each, index) => ({ id: each, sortOrder: index + 1 })),
    );
    await touchProject(db, projectId, store.now());
  });
}

export async function updateDrawing(store: Store, id: Id, input: DrawingInput): Promise<void> {
  const fields = validate(drawingInput, input);
  await store.write(async (db) => {
    const former = existing(await getDrawing(db, id), 'drawing');
    const { projectId } = former;
    if (fields.revision !== former.revision) {
      const past = await listPastRevisions(db, id);
      const error = fields.revision && takenLabelError(fields.revision, { revision: null }, past);
      if (error) throw new Refusal(error, 'revision');
    }
    await db.update(drawings).set(fields).where(eq(drawings.id, id));
    await attachLoggedWelds(db, projectId, former);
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
