import { eq } from 'drizzle-orm';

import { Refusal } from '@/domain/failures';
import { validate } from '@/domain/inputs/fields';
import { weldFactsInput, type WeldFactsInput } from '@/domain/inputs/weld-facts-input';
import {
  arrangementInput,
  pinInput,
  weldInput,
  type PinInput,
  type WeldInput,
} from '@/domain/inputs/weld-input';
import { pinColumns, type Arrangement } from '@/domain/pin-arrangement';
import type { Id, WeldFacts } from '@/domain/records';
import { pickFacts } from '@/domain/weld-facts';
import { weldIdKey } from '@/domain/weld-ids';

import { updateRows } from '../bulk';
import { existing } from '../existing';
import { getWeld, requireWelds } from '../queries/welds';
import { welds } from '../schema';
import type { Db, Store, Undo } from '../store';
import { checkIdentities, insertWelds, NO_PIN } from './new-welds';
import { recomputeStatuses } from '../statuses/recompute-statuses';
import { touchProject } from './touch-project';

export async function createWeld(
  store: Store,
  projectId: Id,
  input: WeldInput,
  pin?: PinInput,
): Promise<Id> {
  const fields = validate(weldInput, input);
  const place =
    pin && fields.drawingId ? pinColumns({ pin: validate(pinInput, pin), balloon: null }) : NO_PIN;
  const [id] = await store.write((db) =>
    insertWelds(store, db, projectId, [{ ...fields, ...place }]),
  );
  return existing(id, 'weld');
}

/** A weld moved to another drawing loses its pin, which meant nothing there. */
export async function updateWeld(store: Store, id: Id, input: WeldInput): Promise<void> {
  const fields = validate(weldInput, input);
  await store.write(async (db) => {
    const { projectId, drawingId, loggedDrawing } = existing(await getWeld(db, id), 'weld');
    await checkIdentities(db, projectId, [{ ...fields, id, loggedDrawing }]);
    const place = fields.drawingId === drawingId ? {} : NO_PIN;
    // The key goes with the drawing, or the unique index would see the old ID on the new sheet.
    await updateRows(db, welds, [{ id, ...fields, ...place, codeKey: weldIdKey(fields.code) }]);
    await recomputeStatuses(store, db, [id]);
  });
}

/** Sets the given facts on every weld, and leaves their others as they are. */
export async function updateWelds(
  store: Store,
  ids: readonly Id[],
  input: Partial<WeldFactsInput>,
): Promise<Undo> {
  const changes = validate(weldFactsInput.partial(), input);
  const keys = Object.keys(changes) as (keyof WeldFacts)[];
  const set =
    (rows: (Partial<WeldFacts> & { id: Id })[]) =>
    async (db: Db): Promise<void> => {
      await updateRows(db, welds, rows);
      await recomputeStatuses(store, db, ids);
    };
  return store.write(async (db) => {
    const before = (await requireWelds(db, ids)).map((weld) => ({
      id: weld.id,
      ...pickFacts(weld, keys),
    }));
    await set(ids.map((id) => ({ id, ...changes })))(db);
    return () => store.write(set(before));
  });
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
