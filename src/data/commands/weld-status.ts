import { toMinute } from '@/domain/dates';
import { Refusal } from '@/domain/failures';
import type { Id } from '@/domain/records';
import { canSetStatusByHand, nextSequence } from '@/domain/status';

import { existing } from '../existing';
import { listHistories } from '../queries/entries';
import { getStatusLabel } from '../queries/labels';
import { requireWelds } from '../queries/welds';
import { handStatuses } from '../schema';
import type { Store } from '../store';
import { settleWelds } from './settle-welds';

export function setStatusByHand(store: Store, weldId: Id, statusId: Id): Promise<void> {
  return store.write(async (db) => {
    await requireWelds(db, [weldId]);
    const label = existing(await getStatusLabel(db, statusId), 'status');
    const { entries, byHand } = (await listHistories(db, [weldId]))(weldId);
    if (!canSetStatusByHand(entries)) {
      throw new Refusal('The latest entry decides this status. Add a reinspection to change it.');
    }
    await db.insert(handStatuses).values({
      id: store.newId(),
      weldId,
      sequence: nextSequence(entries, byHand),
      statusId,
      statusName: label.name,
      setAt: toMinute(store.now()),
    });
    await settleWelds(store, db, [weldId]);
  });
}
