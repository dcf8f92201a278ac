import { eq } from 'drizzle-orm';

import { toMinute } from '@/domain/dates';
import { Refusal } from '@/domain/failures';
import type { Id } from '@/domain/records';
import { canSetStatusByHand, handStatusHasEnded, nextSequence, weldStatus } from '@/domain/status';

import { isOneOf } from '../conditions';
import { existing } from '../existing';
import { getStatusHistory } from '../queries/entries';
import { getStatusLabel } from '../queries/labels';
import { getWeld } from '../queries/welds';
import { handStatuses, welds } from '../schema';
import type { Db, Store } from '../store';
import { touchProject } from './touch-project';

/** Called by every command that changes a weld's history. */
export async function refreshStatus(db: Db, weldId: Id): Promise<void> {
  const { entries, byHand } = await getStatusHistory(db, weldId);
  // Stored, so that deleting the entry later does not bring the hand-set status back.
  const ended = byHand.filter((hand) => !hand.hasEnded && handStatusHasEnded(hand, entries));
  if (ended.length > 0) {
    const ids = ended.map((hand) => hand.id);
    await db.update(handStatuses).set({ hasEnded: true }).where(isOneOf(handStatuses.id, ids));
  }
  await db
    .update(welds)
    .set({ statusId: weldStatus(entries, byHand) })
    .where(eq(welds.id, weldId));
}

export function setStatusByHand(store: Store, weldId: Id, statusId: Id): Promise<void> {
  return store.write(async (db) => {
    const { projectId } = existing(await getWeld(db, weldId), 'weld');
    const label = existing(await getStatusLabel(db, statusId), 'status');
    const { entries, byHand } = await getStatusHistory(db, weldId);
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
    await refreshStatus(db, weldId);
    await touchProject(db, projectId, store.now());
  });
}
