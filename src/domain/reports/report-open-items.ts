import { dayOf, formatDate, type CalendarDate } from '@/lib/dates';

import { dayPerformed, IMPORTED } from '../entries/imported-entries';
import type { FullEntry, Id } from '../records';
import type { ReportSnapshot, ReportWeld } from './report';
import { joinParts, measurement } from '../records/wording';
import { isImported } from '../statuses/entry-order';
import { openStatusIds } from '../statuses/fixed-statuses';
import { isOpenAmong } from '../statuses/open-items';
import { currentResults, isHandStatus, unansweredNotes } from '../statuses/stage-results';
import { isSameStage } from '../welds/stages';

/** A stage's result, or a status set by hand, that keeps its weld open. */
export interface OpenItem {
  weld: ReportWeld;
  statusId: Id;
  /** `RT Reject`, or the name of a status set by hand. */
  result: string;
  finding: string;
  /** Null for an imported result with no date. */
  since: CalendarDate | null;
  followUpDate: CalendarDate | null;
}

export function findingOf(entry: FullEntry): string {
  const said = entry.observation?.toLowerCase() ?? '';
  const unsaid = entry.discontinuities.filter((name) => !said.startsWith(name.toLowerCase()));
  const found =
    joinParts(unsaid.join(', '), entry.observation) ||
    entry.dimensions.map((each) => `${each.label} ${measurement(each)}`).join(', ') ||
    entry.notes;
  return joinParts(isImported(entry) && joinParts(IMPORTED, entry.reportNumber), found);
}

function openItemsOn(weld: ReportWeld, openIds: readonly Id[]): OpenItem[] {
  const { openItems, results } = currentResults(weld, openIds);
  const notes = unansweredNotes(weld.entries, results);
  const earliest = (entries: FullEntry[]): CalendarDate | null =>
    entries.flatMap(({ followUpDate }) => followUpDate ?? []).sort()[0] ?? null;
  return openItems.map((item) => {
    const own = { weld, statusId: item.statusId ?? weld.statusId };
    if (isHandStatus(item)) {
      const since = dayOf(item.setAt);
      const finding = `Set by hand on ${formatDate(since)}`;
      return { ...own, result: item.statusName, finding, since, followUpDate: earliest(notes) };
    }
    const ofStage = notes.filter(({ method }) => !method || isSameStage(method, item.method));
    return {
      ...own,
      result: `${item.method} ${item.dispositionName}`,
      finding: findingOf(item),
      since: dayPerformed(item),
      followUpDate: earliest([item, ...ofStage]),
    };
  });
}

/** In the order of the welds, and then those that a Daily carries from earlier days. A weld that was cut out has none. */
export function openItemsOf({ welds, daily, statuses }: ReportSnapshot): OpenItem[] {
  const openIds = openStatusIds(statuses);
  return [...welds, ...(daily?.earlierOpen ?? [])]
    .filter(isOpenAmong(openIds))
    .flatMap((weld) => openItemsOn(weld, openIds));
}
