import { Refusal } from '@/domain/failures';
import { validate } from '@/domain/inputs/fields';
import { weldFactsInput, type WeldFactsInput } from '@/domain/inputs/weld-facts-input';
import { pinInput, weldIdInput, type PinInput } from '@/domain/inputs/weld-input';
import { pinColumns } from '@/domain/pin-arrangement';
import type { Drawing, Id } from '@/domain/records';

import { getFullHistory } from '../queries/entries';
import { suggestWeldId } from '../queries/welds';
import type { Store } from '../store';
import { insertWelds } from './new-welds';
import { deleteWeld } from './welds';

export interface QuickPinInput {
  /** From the caller, which shows the pin before it is saved. */
  id: Id;
  pin: PinInput;
  facts: WeldFactsInput;
  /** Null takes the next free ID. */
  code: string | null;
}

/** Gives the ID that the weld got, and the one that the next would get. */
export async function quickPin(
  store: Store,
  { id: drawingId, projectId }: Pick<Drawing, 'id' | 'projectId'>,
  input: QuickPinInput,
): Promise<{ code: string; nextCode: string }> {
  const facts = validate(weldFactsInput, input.facts);
  const place = pinColumns({ pin: validate(pinInput, input.pin), balloon: null });
  const chosen = input.code === null ? null : validate(weldIdInput, input.code);
  return store.write(async (db) => {
    const code = chosen ?? (await suggestWeldId(db, projectId, drawingId));
    await insertWelds(store, db, projectId, [
      { id: input.id, code, drawingId, ...facts, ...place },
    ]);
    return { code, nextCode: await suggestWeldId(db, projectId, drawingId) };
  });
}

/** Undo asks no question, so it must never take an inspection with it. */
export async function undoQuickPin(store: Store, id: Id): Promise<void> {
  const { entries, byHand } = await store.read((db) => getFullHistory(db, id));
  if (entries.length + byHand.length > 0) {
    throw new Refusal('That weld has a history now. To delete it, open the weld.');
  }
  await deleteWeld(store, id);
}
