// The stage that the inspector is working through. It is stored, since a restart in a round of
// fit-ups must not turn the next tap into a VT Accept.
import { eq } from 'drizzle-orm';

import type { Id } from '@/domain/records';
import { DEFAULT_STAGE } from '@/domain/statuses/stages';

import { rowBy } from '../prepared';
import { stagesInHand } from '../schema';
import type { Db, Store } from '../store';

const getRow = rowBy((db, projectId) =>
  db.select().from(stagesInHand).where(eq(stagesInHand.projectId, projectId)),
);

export async function getStageInHand(db: Db, projectId: Id): Promise<string> {
  return (await getRow(db, projectId))?.stage ?? DEFAULT_STAGE;
}

/** Inside the caller's transaction. */
export async function keepStageInHand(db: Db, projectId: Id, stage: string): Promise<void> {
  await db
    .insert(stagesInHand)
    .values({ projectId, stage })
    .onConflictDoUpdate({ target: stagesInHand.projectId, set: { stage } });
}

export const setStageInHand = (store: Store, projectId: Id, stage: string): Promise<void> =>
  store.write((db) => keepStageInHand(db, projectId, stage));
