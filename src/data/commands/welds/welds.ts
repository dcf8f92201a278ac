import { eq } from 'drizzle-orm';

import { validate } from '@/domain/forms/fields';
import { pinColumns, type Arrangement } from '@/domain/pins/pin-arrangement';
import type { Id, Weld } from '@/domain/records';
import { ownKeysOf, type OwnFieldKey } from '@/domain/records/own-fields';
import { storedOwnValues } from '@/domain/welds/own-values';
import {
  editedFields,
  weldEditInput,
  type EditedFields,
  type WeldEditInput,
} from '@/domain/welds/weld-edit-input';
import { weldIdKey } from '@/domain/welds/weld-ids';
import {
  arrangementInput,
  pinInput,
  weldInput,
  type PinInput,
  type WeldInput,
} from '@/domain/welds/weld-input';
import { Refusal } from '@/lib/failures';

import { checkIdentities, insertWelds, NO_PIN } from './new-welds';
import { getOwnFields } from '../../queries/projects/projects';
import {
  listWelderCorrections,
  type WelderCorrection,
} from '../../queries/welds/welder-corrections';
import { getWeld, listWeldsById, requireWelds } from '../../queries/welds/welds';
import { entries, welds } from '../../schema';
import { updateRows } from '../../sql/bulk';
import { existing } from '../../sql/existing';
import { keyById } from '../../stamps/record-tables';
import type { Db, Store, Undo } from '../../store';
import { keepDeleted } from '../deleted/keep-deleted';
import { recomputeStatuses } from '../statuses/recompute-statuses';
import { touchProject } from '../touch-project';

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

export interface EditOptions {
  /** The welders were typed wrongly, so the entries that copied them are mended too. */
  correctsWelders?: boolean;
}

function setEntryWelders(
  db: Db,
  corrections: readonly WelderCorrection[],
  side: 'copied' | 'corrected',
): Promise<void> {
  const rows = corrections.map((each) => ({ id: each.entryId, welders: each[side] }));
  return updateRows(db, entries, rows);
}

/** A weld moved to another drawing loses its pin, which meant nothing there. */
export async function updateWeld(
  store: Store,
  id: Id,
  input: WeldInput,
  { correctsWelders }: EditOptions = {},
): Promise<void> {
  const fields = validate(weldInput, input);
  await store.write(async (db) => {
    const {
      projectId,
      drawingId,
      loggedDrawing,
      ownValues: held,
    } = existing(await getWeld(db, id), 'weld');
    await checkIdentities(db, projectId, [{ ...fields, id, loggedDrawing }]);
    if (correctsWelders)
      await setEntryWelders(db, await listWelderCorrections(db, [id], input), 'corrected');
    const place = fields.drawingId === drawingId ? {} : NO_PIN;
    const ownValues = storedOwnValues(await getOwnFields(db, projectId), held, fields.ownValues);
    // Sets the key along with the drawing, or the unique index would see the old ID on the new
    // sheet.
    await updateRows(db, welds, [
      { id, ...fields, ...place, ownValues, codeKey: weldIdKey(fields.code) },
    ]);
    await recomputeStatuses(store, db, [id]);
  });
}

/** Only those fields, since the others may have been edited meanwhile. */
async function putBackOwnValues(db: Db, earlier: Weld[], keys: OwnFieldKey[]): Promise<void> {
  if (!earlier[0] || keys.length === 0) return;
  const fields = await getOwnFields(db, earlier[0].projectId);
  const valuesOf = new Map(
    earlier.map(({ id, ownValues }) => [
      id,
      Object.fromEntries(keys.map((key) => [key, ownValues[key]])),
    ]),
  );
  const rows = (await listWeldsById(db, [...valuesOf.keys()])).map(({ id, ownValues }) => ({
    id,
    ownValues: storedOwnValues(fields, ownValues, valuesOf.get(id)),
  }));
  await updateRows(db, welds, rows);
}

/** Sets the given facts and required stages on every weld, and leaves their others as they are. */
export async function updateWelds(
  store: Store,
  ids: readonly Id[],
  input: WeldEditInput,
  { correctsWelders }: EditOptions = {},
): Promise<Undo> {
  const edit = validate(weldEditInput, input);
  return store.write(async (db) => {
    const found = await requireWelds(db, ids);
    const corrections = correctsWelders ? await listWelderCorrections(db, ids, input) : [];
    const projectId = found[0]?.projectId ?? '';
    const ownFields = await getOwnFields(db, projectId);
    const after = found.map((weld) => ({ id: weld.id, ...editedFields(weld, edit, ownFields) }));
    const keys = Object.keys(after[0] ?? {}).filter(
      (key) => key !== 'ownValues',
    ) as (keyof EditedFields)[];
    const before = found.map((weld) => ({
      ...Object.fromEntries(keys.map((key) => [key, weld[key]])),
      id: weld.id,
    }));
    await updateRows(db, welds, after);
    await setEntryWelders(db, corrections, 'corrected');
    await recomputeStatuses(store, db, ids);
    return () =>
      store.write(async (later) => {
        await updateRows(later, welds, before);
        await putBackOwnValues(later, found, ownKeysOf(edit.ownValues ?? {}));
        await setEntryWelders(later, corrections, 'copied');
        await recomputeStatuses(store, later, ids);
      });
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

/** It goes to Recently deleted, unless its making is being undone. */
export function deleteWeld(store: Store, id: Id, { isUndo = false } = {}): Promise<void> {
  return store.write(
    async (db) => {
      const { projectId } = existing(await getWeld(db, id), 'weld');
      await db.delete(welds).where(eq(welds.id, id));
      if (!isUndo) await keepDeleted(store, db, keyById(welds, id));
      await touchProject(db, projectId, store.now());
    },
    { usesReserve: true },
  );
}
