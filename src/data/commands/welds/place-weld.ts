import { eq } from 'drizzle-orm';

import { validate } from '@/domain/forms/fields';
import { pinColumns } from '@/domain/pins/pin-arrangement';
import type { Id } from '@/domain/records';
import { pinInput, type PinInput } from '@/domain/welds/weld-input';

import { checkIdentities } from './new-welds';
import { getWeld } from '../../queries/welds/welds';
import { welds } from '../../schema';
import { existing } from '../../sql/existing';
import type { Store } from '../../store';
import { recomputeStatuses } from '../statuses/recompute-statuses';

/** With no pin, the weld is back in the queue: that of its drawing, or of the whole project. */
export type Placing = { drawingId: Id; pin: PinInput } | { drawingId: Id | null; pin: null };

export async function placeWeld(store: Store, id: Id, { drawingId, pin }: Placing): Promise<void> {
  const place = pinColumns({ pin: pin && validate(pinInput, pin), balloon: null });
  await store.write(async (db) => {
    const { projectId, code, loggedDrawing } = existing(await getWeld(db, id), 'weld');
    await checkIdentities(db, projectId, [{ id, code, drawingId, loggedDrawing }]);
    await db
      .update(welds)
      .set({ ...place, drawingId })
      .where(eq(welds.id, id));
    await recomputeStatuses(store, db, [id]);
  });
}
