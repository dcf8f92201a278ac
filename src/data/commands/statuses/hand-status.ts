import type { Id } from '@/domain/records';
import { nextSequence } from '@/domain/statuses/entry-order';
import { PENDING } from '@/domain/statuses/fixed-statuses';
import { statusesToSetByHand } from '@/domain/statuses/weld-status';
import { toMinute } from '@/lib/dates';
import { Refusal } from '@/lib/failures';

import { recomputeStatuses } from './recompute-statuses';
import { listHistories } from '../../queries/entries';
import { getStatusLabel } from '../../queries/labels/labels';
import { getStatusRules } from '../../queries/statuses/status-rules';
import { getWeld } from '../../queries/welds/welds';
import { handStatuses } from '../../schema';
import { existing } from '../../sql/existing';
import type { Store } from '../../store';

export function setStatusByHand(store: Store, weldId: Id, statusId: Id): Promise<void> {
  return store.write(async (db) => {
    const weld = existing(await getWeld(db, weldId), 'weld');
    const label = existing(await getStatusLabel(db, statusId), 'status');
    const history = (await listHistories(db, [weldId]))(weldId);
    const allowed = statusesToSetByHand(weld, history, await getStatusRules(db, weld.projectId));
    if (allowed === 'none' || (allowed === 'pending only' && statusId !== PENDING)) {
      throw new Refusal('The entries decide this status. Add a reinspection to change it.');
    }
    await db.insert(handStatuses).values({
      id: store.newId(),
      weldId,
      sequence: nextSequence(history.entries, history.byHand),
      statusId,
      statusName: label.name,
      setAt: toMinute(store.now()),
    });
    await recomputeStatuses(store, db, [weldId]);
  });
}
