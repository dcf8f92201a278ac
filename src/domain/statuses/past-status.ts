import { dayOf, UNDATED, type CalendarDate } from '@/lib/dates';

import type { Entry, HandStatus, StatusSummary } from '../records';
import { endsHandStatus } from './hand-status';
import type { WeldHistory } from './stage-results';
import { statusSummaryOf, type StatusRules, type StatusWeld } from './weld-status';

/** An undated result counts from the day of its import. */
export const countsFrom = ({ performedAt, createdAt }: Entry): CalendarDate =>
  dayOf(performedAt === UNDATED ? createdAt : performedAt);

/** The weld as it was at that day's end, under today's rules. Each line uses its own time zone. */
export function weldAtEndOf<W extends StatusWeld & WeldHistory<Entry>>(
  day: CalendarDate,
  weld: W,
  rules: StatusRules,
): W & StatusSummary {
  const entries = weld.entries.filter((entry) => countsFrom(entry) <= day);
  // Needed only where the entry that ended it has been deleted; otherwise the rule finds that
  // entry.
  const hadEnded = (handStatus: HandStatus): boolean =>
    handStatus.hasEnded &&
    (handStatus.endedOn ?? day) <= day &&
    !weld.entries.some((entry) => endsHandStatus(entry, handStatus, weld.entries));
  const asThen = (handStatus: HandStatus): HandStatus => ({
    ...handStatus,
    hasEnded: hadEnded(handStatus),
  });
  const then = {
    ...weld,
    entries,
    byHand: weld.byHand.filter(({ setAt }) => dayOf(setAt) <= day).map(asThen),
    cutOutOn: weld.cutOutOn && weld.cutOutOn <= day ? weld.cutOutOn : null,
  };
  return { ...then, ...statusSummaryOf(then, then, rules) };
}
