import { eq } from 'drizzle-orm';

import { drawingInput, type DrawingInput } from '@/domain/drawings/drawing-input';
import { validate } from '@/domain/forms/fields';
import { moved, type Step } from '@/domain/labels/labels';
import type { Drawing, Id, Sheet } from '@/domain/records';
import { takenLabelError } from '@/domain/revisions/revisions';
import { Refusal } from '@/lib/failures';

import { attachLoggedWelds } from './attach-welds';
import { dropWaitingRevisions } from './drop-waiting-revisions';
import { keepWeldsOf } from './keep-welds';
import { reviewAgain } from './review-again';
import { turnDrawing, type SheetTurn } from './turn-drawing';
import { getDrawing } from '../../queries/drawings/drawings';
import { listPastRevisions } from '../../queries/drawings/revisions';
import { getProject } from '../../queries/projects/projects';
import { requireRoomFor } from '../../queries/subscription/free-limits';
import { drawings } from '../../schema';
import { insertRows, updateRows } from '../../sql/bulk';
import { existing } from '../../sql/existing';
import type { Db, Store } from '../../store';
import { placeAfter } from '../sort-order';
import { touchProject } from '../touch-project';

export interface NewDrawing {
  id?: Id;
  /** Its files are staged already. */
  sheet: Sheet;
  input: DrawingInput;
}

const listRegister = async (db: Db, projectId: Id): Promise<Pick<Drawing, 'id' | 'sortOrder'>[]> =>
  db
    .select({ id: drawings.id, sortOrder: drawings.sortOrder })
    .from(drawings)
    .where(eq(drawings.projectId, projectId))
    .orderBy(drawings.sortOrder);

/** At the end of the register, in the order given. */
export async function insertDrawings(
  store: Store,
  db: Db,
  projectId: Id,
  added: readonly NewDrawing[],
): Promise<Id[]> {
  existing(await getProject(db, projectId), 'project');
  const first = placeAfter(await listRegister(db, projectId));
  const rows = added.map(({ id = store.newId(), sheet, input }, index) => ({
    ...sheet,
    ...validate(drawingInput, input),
    id,
    projectId,
    sortOrder: first + index,
  }));
  await requireRoomFor(db, { limit: 'drawings', projectId, count: rows.length });
  await insertRows(db, drawings, rows);
  await attachLoggedWelds(db, projectId);
  await touchProject(db, projectId, store.now());
  return rows.map(({ id }) => id);
}

/** All of them, or none. */
export const addDrawings = (
  store: Store,
  projectId: Id,
  added: readonly NewDrawing[],
): Promise<Id[]> =>
  store.write(async (db) => {
    const ids = await insertDrawings(store, db, projectId, added);
    await reviewAgain(
      db,
      projectId,
      added.map(({ input }) => input),
    );
    return ids;
  });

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
    const places = new Map(
      (await listRegister(db, projectId)).map((each) => [each.id, each.sortOrder]),
    );
    const rows = moved([...places.keys()], id, step).map((each, at) => ({
      id: each,
      sortOrder: at + 1,
    }));
    await updateRows(
      db,
      drawings,
      rows.filter((row) => row.sortOrder !== places.get(row.id)),
    );
    await touchProject(db, projectId, store.now());
  });
}

export async function updateDrawing(
  store: Store,
  id: Id,
  input: DrawingInput,
  turn?: SheetTurn,
): Promise<void> {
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
    if (turn) await turnDrawing(db, former, turn);
    await attachLoggedWelds(db, projectId, former);
    await touchProject(db, projectId, store.now());
  });
}

/** Final. It takes its welds in Recently deleted with it, and its other welds unless they are kept. */
export function deleteDrawing(store: Store, id: Id, { keepsWelds = false } = {}): Promise<void> {
  return store.write(
    async (db) => {
      const drawing = existing(await getDrawing(db, id), 'drawing');
      if (keepsWelds) await keepWeldsOf(db, drawing);
      await db.delete(drawings).where(eq(drawings.id, id));
      await dropWaitingRevisions(db, id);
      await touchProject(db, drawing.projectId, store.now());
    },
    { usesReserve: true, shrinksDatabase: true },
  );
}
