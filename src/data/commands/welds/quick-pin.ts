import { validate } from '@/domain/forms/fields';
import { pinColumns } from '@/domain/pins/pin-arrangement';
import type { Drawing, Id } from '@/domain/records';
import { weldFactsInput, type WeldFactsInput } from '@/domain/welds/weld-facts-input';
import { pinInput, weldIdInput, type PinInput } from '@/domain/welds/weld-input';
import { Refusal } from '@/lib/failures';

import { insertWelds } from './new-welds';
import { deleteWeld } from './welds';
import { getFullHistory } from '../../queries/entries';
import { suggestWeldId } from '../../queries/welds/welds';
import type { Store } from '../../store';

export interface QuickPinInput {
  /** From the caller, which shows the pin before it is saved. */
  id: Id;
  pin: PinInput;
  facts: WeldFactsInput;
  /** Null takes the next free ID. */
  code: string | null;
}

/** Saves all of the pins or none. Returns the ID that the next would get. */
export async function quickPin(
  store: Store,
  { id: drawingId, projectId }: Pick<Drawing, 'id' | 'projectId'>,
  ...inputs: QuickPinInput[]
): Promise<string> {
  const pins = inputs.map(({ id, pin, facts, code }) => ({
    ...validate(weldFactsInput, facts),
    ...pinColumns({ pin: validate(pinInput, pin), balloon: null }),
    id,
    drawingId,
    code: code === null ? null : validate(weldIdInput, code),
  }));
  return store.write(async (db) => {
    for (const pin of pins) {
      const code = pin.code ?? (await suggestWeldId(db, projectId, drawingId));
      await insertWelds(store, db, projectId, [{ ...pin, code }]);
    }
    return suggestWeldId(db, projectId, drawingId);
  });
}

/** Undo has no confirmation, so it never deletes a weld that has been inspected. */
export async function undoQuickPin(store: Store, id: Id): Promise<void> {
  const { entries, byHand } = await store.read((db) => getFullHistory(db, id));
  if (entries.length + byHand.length > 0) {
    throw new Refusal('That weld has a history now. To delete it, open the weld.');
  }
  await deleteWeld(store, id, { isUndo: true });
}
