// An open item is closed by a later entry of its stage, or by a tick on an entry of another.
import { Refusal } from '@/lib/failures';

import type { ClosedItem, Entry, HandStatus, Id } from '../records';
import { compareEntries } from './entry-order';
import { forecast, type DraftEntry, type WeldSoFar } from './forecast';
import { hadNotSeen, isOpenAmong } from './open-items';
import { currentResults, isHandStatus, type WeldHistory } from './stage-results';
import { openItemName } from './status-words';
import type { StatusRules } from './weld-status';
import { isSameStage } from '../welds/stages';

/** The open items of other stages or devices that this entry could close. A saved tick keeps its words. */
export function itemsToTick(
  draft: Omit<DraftEntry, 'closes'>,
  { entries, byHand }: WeldHistory<Entry>,
  { openStatusIds }: StatusRules,
): ClosedItem[] {
  if (!draft.statusId || openStatusIds.includes(draft.statusId)) return [];
  const corrected = entries.find(({ id }) => id === draft.id);
  const others = entries.filter((entry) => entry !== corrected);
  const moment = { performedAt: draft.performedAt, sequence: corrected?.sequence ?? Infinity };
  const canClose = (item: Entry): boolean =>
    (!isSameStage(item.method, draft.method) || hadNotSeen(corrected ?? {}, item)) &&
    compareEntries(moment, item) > 0;
  const saved = (corrected?.closes ?? []).filter(({ id }) =>
    others.every((entry) => entry.id !== id || canClose(entry)),
  );
  const open = currentResults({ entries: others, byHand }, openStatusIds).openItems.filter(
    (item) => !isHandStatus(item) && canClose(item) && !saved.some(({ id }) => id === item.id),
  );
  return [...saved, ...open.map((item) => ({ id: item.id, name: openItemName(item) }))];
}

/** A tick made before the entry's stage, disposition or time was changed may no longer apply. */
export function tickedItems(
  draft: Omit<DraftEntry, 'closes'>,
  tickedIds: readonly Id[],
  history: WeldHistory<Entry>,
  rules: StatusRules,
): ClosedItem[] {
  if (tickedIds.length === 0) return [];
  return itemsToTick(draft, history, rules).filter(({ id }) => tickedIds.includes(id));
}

export function openItemsClosedBy(
  draft: DraftEntry,
  weld: WeldSoFar,
  rules: StatusRules,
): (Entry | HandStatus)[] {
  const isOpen = isOpenAmong(rules.openStatusIds);
  // A shortcut: most welds never had an open item, and a bulk entry checks a thousand.
  if (!weld.entries.some(isOpen) && !weld.byHand.some(isOpen)) return [];
  return forecast(draft, weld, rules).ends.filter(isOpen);
}

/** A one-tap button or a bulk entry never closes what it did not name. */
export class WouldCloseOpenItem extends Refusal {
  constructor(weldCode: string, item: Entry | HandStatus) {
    super(`This would close the ${openItemName(item)} on weld ${weldCode}. Nothing was saved.`);
  }
}
