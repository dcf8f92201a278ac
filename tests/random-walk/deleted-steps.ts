import { ok } from 'node:assert';

import { emptyRecentlyDeleted } from '@/data/commands/deleted/empty-deleted';
import { saveReason } from '@/data/commands/reports/amendment-reasons';
import { getDeletedPage } from '@/data/queries/deleted/deleted-items';
import { restoreDeleted } from '@/data/restoring/restore-deleted';
import { restoreLostValue } from '@/data/restoring/restore-lost-value';
import { RestoreNeedsAgreement } from '@/domain/deleted/restoration';
import { changedCount } from '@/domain/statuses/status-changes';

import { anyOf, column, oneOf, type Steps, type Walk } from './step';

const statusesOn = ({ store }: Walk) =>
  new Map(
    column(store, `SELECT json_array(id, statusId) FROM welds`).map((pair) => JSON.parse(pair)),
  );

/** As the screen does. No status may change but those that it was told of first. */
async function restoreAny(walk: Walk, isValue: boolean) {
  const { store, projectId } = walk;
  const { items } = await store.read((db) => getDeletedPage(db, projectId, '', 20));
  const { key } = oneOf(
    walk,
    items.filter(({ kind }) => (kind === 'value') === isValue),
  );
  const [restore, before] = [isValue ? restoreLostValue : restoreDeleted, statusesOn(walk)];
  let shown = 0;
  await restore(store, key).catch((error) => {
    if (!(error instanceof RestoreNeedsAgreement)) throw error;
    shown = changedCount(error.effects.statusChanges);
    return restore(store, key, { isAgreed: true });
  });
  const after = statusesOn(walk);
  const changed = [...before].filter(([id, status]) => after.get(id) !== status);
  ok(changed.length <= shown, 'A status changed that was not shown first.');
}

export const DELETED_STEPS: Steps = {
  'restore a deleted record': [5, (walk) => restoreAny(walk, false)],
  'restore a lost value': [3, (walk) => restoreAny(walk, true)],
  'empty Recently deleted': [0.5, async (walk) => emptyRecentlyDeleted(walk.store, walk.projectId)],
  'give an amendment a reason': [
    1.5,
    async (walk) =>
      saveReason(walk.store, anyOf(walk, 'amendments'), {
        reason: walk.dice.pick(['Wrong weld', 'Typing error', '']),
        isForAll: walk.dice.chance(0.5),
      }),
  ],
};
