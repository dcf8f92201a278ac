import { and, eq, ne } from 'drizzle-orm';

import { Refusal } from '@/domain/failures';
import { validate } from '@/domain/inputs/fields';
import {
  arrangementInput,
  pinInput,
  weldInput,
  type PinInput,
  type WeldInput,
} from '@/domain/inputs/weld-input';
import { pinColumns, type Arrangement } from '@/domain/pin-arrangement';
import type { Id, Weld } from '@/domain/records';
import { PENDING } from '@/domain/status';
import { weldIdKey, weldIdSortKey } from '@/domain/weld-ids';

import { existing } from '../existing';
import { requireRoomFor } from '../free-limits';
import { getDrawing } from '../queries/drawings';
import { getProject } from '../queries/projects';
import { getWeld } from '../queries/welds';
import { welds } from '../schema';
import type { Db, Store } from '../store';
import { touchProject } from './touch-project';

const NO_PIN = { pinX: null, pinY: null, balloonX: null, balloonY: null };

export function keysOf(code: string): { codeKey: string; sortKey: string } {
  return { codeKey: weldIdKey(code), sortKey: weldIdSortKey(code) };
}

async function checkPlaceInProject(
  db: Db,
  { id, projectId, drawingId, code }: Pick<Weld, 'id' | 'projectId' | 'drawingId' | 'code'>,
): Promise<void> {
  if (drawingId && (await getDrawing(db, drawingId))?.projectId !== projectId) {
    throw new Refusal('That drawing is not in this project.', 'drawingId');
  }
  const twin = await db
    .select({ code: welds.code })
    .from(welds)
    .where(
      and(eq(welds.projectId, projectId), eq(welds.codeKey, weldIdKey(code)), ne(welds.id, id)),
    )
    .get();
  if (twin) {
    throw new Refusal(`Weld ${twin.code} already exists in this project. Use another ID.`, 'code');
  }
}

export async function createWeld(
  store: Store,
  projectId: Id,
  input: WeldInput,
  pin?: PinInput,
): Promise<Id> {
  const fields = validate(weldInput, input);
  const place =
    pin && fields.drawingId ? pinColumns({ pin: validate(pinInput, pin), balloon: null }) : NO_PIN;
  return store.write(async (db) => {
    existing(await getProject(db, projectId), 'project');
    await requireRoomFor(db, { limit: 'welds', projectId });
    const weld = { ...fields, ...place, id: store.newId(), projectId, createdAt: store.now() };
    await checkPlaceInProject(db, weld);
    await db.insert(welds).values({ ...weld, ...keysOf(weld.code), statusId: PENDING });
    await touchProject(db, projectId, weld.createdAt);
    return weld.id;
  });
}

/** A weld moved to another drawing loses its pin, which meant nothing there. */
export async function updateWeld(store: Store, id: Id, input: WeldInput): Promise<void> {
  const fields = validate(weldInput, input);
  await store.write(async (db) => {
    const { projectId, drawingId } = existing(await getWeld(db, id), 'weld');
    await checkPlaceInProject(db, { ...fields, id, projectId });
    const place = fields.drawingId === drawingId ? {} : NO_PIN;
    await db
      .update(welds)
      .set({ ...fields, ...keysOf(fields.code), ...place })
      .where(eq(welds.id, id));
    await touchProject(db, projectId, store.now());
  });
}

/** Moves a weld's pin, or gives it its first. Its balloon finds room beside the new place. */
export function placePin(store: Store, id: Id, pin: PinInput): Promise<void> {
  return arrangePin(store, id, { pin, balloon: null });
}

/** Sets a weld's dot and balloon together, so that it can also undo either's move. */
export async function arrangePin(store: Store, id: Id, arrangement: Arrangement): Promise<void> {
  const place = pinColumns(validate(arrangementInput, arrangement));
  await store.write(async (db) => {
    const { projectId, drawingId } = existing(await getWeld(db, id), 'weld');
    if (!drawingId) throw new Refusal('Choose a drawing for this weld first.');
    await db.update(welds).set(place).where(eq(welds.id, id));
    await touchProject(db, projectId, store.now());
  });
}

export function deleteWeld(store: Store, id: Id): Promise<void> {
  return store.write(async (db) => {
    const { projectId } = existing(await getWeld(db, id), 'weld');
    await db.delete(welds).where(eq(welds.id, id));
    await touchProject(db, projectId, store.now());
  });
}
