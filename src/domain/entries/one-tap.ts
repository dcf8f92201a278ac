import type { Id, StatusSummary } from '../records';
import { openItemsClosedBy } from '../statuses/closing';
import type { DraftEntry, WeldSoFar } from '../statuses/forecast';
import { isOpenAmong } from '../statuses/open-items';
import type { StatusRules } from '../statuses/weld-status';
import { takesReportNumber } from '../welds/stages';

/**
 * A disposition saves at once if it is no open item, closes none, and its stage takes no report
 * number. Until a weld's history is read, any open item on it may be one that the entry would close.
 */
export function savesInOneTap(
  draft: DraftEntry,
  weld: Pick<StatusSummary, 'statusId'>,
  openStatusIds: readonly Id[],
  read?: { weld: WeldSoFar; rules: StatusRules },
): boolean {
  const isOpen = isOpenAmong(openStatusIds);
  if (isOpen(draft) || takesReportNumber(draft.method)) return false;
  if (!isOpen(weld)) return true;
  return read !== undefined && openItemsClosedBy(draft, read.weld, read.rules).length === 0;
}
