// Which amendments a report prints. An edit or a deletion can take a weld out of a report's scope, and
// it must not then vanish unnamed from that report's next issue.
import { dayOf, type CalendarDate } from '@/lib/dates';

import type { Amendment, FilterValues } from './amendment';
import type { Id } from '../records';
import { statusDay, type ReportChoices, type ReportSnapshot, type ReportWeld } from './report';
import { recordIdOf } from './report-kinds';
import { isInPeriod } from './report-lines';
import { valuesByField } from '../welds/project-fields';
import { weldersOf } from '../welds/weld-facts';
import { filteredValues } from '../welds/weld-filter';
import { weldIdKey } from '../welds/weld-ids';

export function mergeFilterValues(...all: (FilterValues | undefined)[]): FilterValues {
  const merged: Record<string, string[]> = {};
  for (const [key, values = []] of all.flatMap((each) => Object.entries(each ?? {})))
    if (values.length > 0) merged[key] = [...new Set([...(merged[key] ?? []), ...values])];
  return merged;
}

export const filterValuesOf = (weld: ReportWeld): FilterValues => ({
  ...valuesByField(weld),
  statusId: [weld.statusId],
  drawingId: [weld.drawingId ?? ''],
  welder: weldersOf(weld, weld.entries),
  day: [
    ...weld.entries.map(({ performedAt }) => dayOf(performedAt)),
    ...weld.byHand.map(({ setAt }) => dayOf(setAt)),
    ...(weld.cutOutOn ? [weld.cutOutOn] : []),
  ],
  followUpDue: weld.followUpDue ? [weld.followUpDue] : [],
});

/** A Daily also prints welds that are only still open, and its day then counts as one of theirs. */
export function filterValuesAsPrinted(weld: ReportWeld, choices: ReportChoices): FilterValues {
  const [values, day] = [filterValuesOf(weld), statusDay(choices)];
  const isCarried = day && !values.day?.some((own) => isInPeriod(own, choices));
  return isCarried ? mergeFilterValues(values, { day: [day] }) : values;
}

const hadStatus = ({ statusId = [] }: FilterValues, chosen: readonly Id[]): boolean =>
  statusId.some((id) => chosen.includes(id));

/** Blanks are not kept, so any weld may once have had none. */
const hadValue = (held: readonly string[] = [], value: string): boolean =>
  value === '' || held.map(weldIdKey).includes(weldIdKey(value));

function passedFilters(values: FilterValues, choices: ReportChoices): boolean {
  const { drawingId = [''], welder: welders = [] } = values;
  const { statusIds, welder, omittedDrawingIds } = choices;
  return (
    drawingId.some((id) => !omittedDrawingIds.includes(id)) &&
    (statusIds.length === 0 || hadStatus(values, statusIds)) &&
    filteredValues(choices.values).every(([key, value]) => hadValue(values[key], value)) &&
    (welder === null || welders.map(weldIdKey).includes(weldIdKey(welder)))
  );
}

function passedPreset(values: FilterValues, choices: ReportChoices, today: CalendarDate): boolean {
  const { day: days = [], followUpDue = [] } = values;
  const { preset } = choices;
  if (preset.kind === 'full' || preset.kind === 'package') return true;
  if (preset.kind === 'daily') return days.some((day) => isInPeriod(day, choices));
  if (preset.kind !== 'open') return false;
  return (
    hadStatus(values, preset.statusIds) ||
    (preset.hasFollowUpsDue && followUpDue.some((due) => due <= today))
  );
}

/**
 * The amendments of its welds and subjects, and of those that were in its scope when printed. A Daily adds those
 * made on its days. A record's own paper has the changes to its earlier issues.
 */
export function amendmentsInScope(
  all: readonly Amendment[],
  {
    number,
    welds,
    subjects,
    choices,
  }: Pick<ReportSnapshot, 'number' | 'welds' | 'subjects' | 'choices'>,
  today: CalendarDate,
): Amendment[] {
  if (recordIdOf(choices.preset))
    return all.filter(({ reportNumbers }) => reportNumbers.includes(number));
  const ownerOf = ({ weldId, recordId }: Amendment): Id | null => weldId || recordId;
  const ownerIds = new Set<Id | null>([...welds, ...subjects].map(({ id }) => id));
  for (const amendment of all) {
    const { filterValues } = amendment;
    if (passedFilters(filterValues, choices) && passedPreset(filterValues, choices, today))
      ownerIds.add(ownerOf(amendment));
  }
  const isOfItsDays = ({ madeAt, filterValues }: Amendment): boolean =>
    choices.preset.kind === 'daily' &&
    isInPeriod(madeAt, choices) &&
    passedFilters(filterValues, choices);
  return all.filter((amendment) => ownerIds.has(ownerOf(amendment)) || isOfItsDays(amendment));
}
