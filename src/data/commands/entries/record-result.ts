import { entryInput } from '@/domain/entries/entry-input';
import { newEntryValues } from '@/domain/entries/entry-values';
import { validate } from '@/domain/forms/fields';
import type { Id, StatusSummary } from '@/domain/records';
import { nextSequence } from '@/domain/statuses/entry-order';
import { Refusal } from '@/lib/failures';

import { insertEntries, takeBackEntries, type AddedEntries } from './entries';
import { listHistories } from '../../queries/entries';
import { getWeld } from '../../queries/welds/welds';
import { existing } from '../../sql/existing';
import type { Store, Undo } from '../../store';
import { recomputeStatuses } from '../statuses/recompute-statuses';

export interface RecordedResult {
  entryId: Id;
  summary: StatusSummary;
  undo: Undo;
}

/** Undo has no confirmation, so it refuses once the entry was edited or the weld has a later line. */
function undoOf(store: Store, weldId: Id, added: AddedEntries): Undo {
  return () =>
    store.write(async (db) => {
      const { entries, byHand } = (await listHistories(db, [weldId]))(weldId);
      const entry = existing(
        entries.find(({ id }) => added.entryIds.includes(id)),
        'entry',
      );
      if (entry.editedAt || nextSequence(entries, byHand) > entry.sequence + 1)
        throw new Refusal('The weld has changed since. To remove the entry, use its options.');
      await takeBackEntries(db, added);
      await recomputeStatuses(store, db, [weldId]);
    });
}

/**
 * What the entry form saves when only a disposition is chosen. It refuses to close an open item.
 * It resolves at the commit, and leaves refreshing the screens to its caller.
 */
export function recordResult(
  store: Store,
  weldId: Id,
  stage: string,
  dispositionId: Id,
): Promise<RecordedResult> {
  const now = store.now();
  return store.writeWithoutRefresh(async (db) => {
    const [weld, historyOf] = await Promise.all([getWeld(db, weldId), listHistories(db, [weldId])]);
    const values = newEntryValues(
      now,
      stage,
      existing(weld, 'weld').specRef,
      historyOf(weldId).entries,
    );
    const entry = validate(entryInput, { ...values, dispositionId });
    const added = await insertEntries(store, db, [weldId], { ...entry, mayCloseIds: [] });
    const { statusId, stages, followUpDue } = existing(await getWeld(db, weldId), 'weld');
    return {
      entryId: existing(added.entryIds[0], 'entry'),
      summary: { statusId, stages, followUpDue },
      undo: undoOf(store, weldId, added),
    };
  });
}
