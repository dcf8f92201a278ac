import type { Entry, Id, Weld } from '@/domain/records';
import { currentResults, type WeldHistory } from '@/domain/statuses/stage-results';
import { groupStatusChanges, type StatusChange } from '@/domain/statuses/status-changes';
import { openItemName } from '@/domain/statuses/status-words';

import { listWeldsById } from '../queries/welds/welds';
import type { Db } from '../store';

export async function statusChangesSince(db: Db, before: readonly Weld[]): Promise<StatusChange[]> {
  const earlier = new Map(before.map(({ id, statusId }) => [id, statusId]));
  const now = await listWeldsById(db, [...earlier.keys()]);
  return groupStatusChanges(
    now.map(({ id, code, statusId }) => ({ name: code, from: earlier.get(id)!, to: statusId })),
  );
}

/** The names of the items that are open in one history and not in the other. */
export function openOnlyIn(
  one: WeldHistory<Entry>,
  other: WeldHistory<Entry>,
  openStatusIds: readonly Id[],
): string[] {
  const inOther = currentResults(other, openStatusIds).openItems.map(({ id }) => id);
  return currentResults(one, openStatusIds).openItems.flatMap((item) =>
    inOther.includes(item.id) ? [] : openItemName(item),
  );
}
