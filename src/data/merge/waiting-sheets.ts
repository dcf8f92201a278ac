import type { Drawing, Id } from '@/domain/records';

import { isPresent } from './project-copy';
import type { RecordChange } from './what-changes';
import { dropWaitingRevisions } from '../commands/drawings/drop-waiting-revisions';
import { reviewAgain } from '../commands/drawings/review-again';
import { drawings } from '../schema';
import type { Db } from '../store';

/** A set's sheets were reviewed against the register as it was before the merge. */
export async function recheckWaitingSheets(
  db: Db,
  projectId: Id,
  changes: readonly RecordChange[],
): Promise<void> {
  const arrived: Drawing[] = [];
  for (const { before, after } of changes) {
    if (after.table.table !== drawings) continue;
    const [was, now] = [before, after].map((side) =>
      isPresent(side) ? (side.row as unknown as Drawing) : null,
    );
    if (now && !was) arrived.push(now);
    if (was && was.revision !== now?.revision)
      await dropWaitingRevisions(db, was.id, now ? (now.revision ?? '') : undefined);
  }
  await reviewAgain(db, projectId, arrived);
}
