// The stage in hand is the one that the inspector is working through. It is stored, since a restart
// in a round of fit-ups must not turn the next tap into a VT Accept.

import type { Id } from '@/domain/records';

import { stagesInHand } from '../../schema';
import type { Db, Store } from '../../store';

/** Inside the caller's transaction. */
export async function keepStageInHand(db: Db, projectId: Id, stage: string): Promise<void> {
  await db
    .insert(stagesInHand)
    .values({ projectId, stage })
    .onConflictDoUpdate({ target: stagesInHand.projectId, set: { stage } });
}

export const setStageInHand = (store: Store, projectId: Id, stage: string): Promise<void> =>
  store.write((db) => keepStageInHand(db, projectId, stage));
