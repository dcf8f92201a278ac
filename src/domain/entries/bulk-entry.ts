import type { Entry, HandStatus, Id, StatusSummary } from '../records';
import { openItemsClosedBy } from '../statuses/closing';
import { isCutOut } from '../statuses/fixed-statuses';
import type { DraftEntry, WeldSoFar } from '../statuses/forecast';
import type { StatusRules } from '../statuses/weld-status';

/** Leaves out cut-out welds, which lie under their replacements and get selected with them. */
export function toInspectTogether<W extends Pick<StatusSummary, 'statusId'>>(
  selected: readonly W[],
): readonly W[] {
  return selected.every(isCutOut) ? selected : selected.filter((weld) => !isCutOut(weld));
}

export interface BulkPlan<W> {
  /** The welds on which the entry would close an open item. */
  closing: { weld: W; items: (Entry | HandStatus)[] }[];
  /** The welds that get it: the others, and those whose items the user agreed to close. */
  included: W[];
}

export function planBulkEntry<W extends WeldSoFar>(
  draft: DraftEntry,
  welds: readonly W[],
  rules: StatusRules,
  agreedIds: readonly Id[] = [],
): BulkPlan<W> {
  const agreed = new Set(agreedIds);
  const all = welds.map((weld) => ({ weld, items: openItemsClosedBy(draft, weld, rules) }));
  return {
    closing: all.filter(({ items }) => items.length > 0),
    included: all
      .filter(({ items }) => items.every(({ id }) => agreed.has(id)))
      .map(({ weld }) => weld),
  };
}
