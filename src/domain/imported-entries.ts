// An entry from a weld log has at most a day, and is nobody's own.
import { dayOf, formatDate, formatInstant, UNDATED, type CalendarDate } from './dates';
import type { Entry } from './records';

/** Stands where an inspector's name would, so that wherever a name shows, this does. */
export const IMPORTED = 'Imported from a weld log';

type Timed = Pick<Entry, 'performedAt' | 'importedFrom'>;

export const dayPerformed = ({ performedAt }: Pick<Entry, 'performedAt'>): CalendarDate | null =>
  performedAt === UNDATED ? null : dayOf(performedAt);

/** When an entry was made, with no time or date that its log did not give. */
export function whenPerformed(entry: Timed, format = formatInstant): string {
  if (entry.importedFrom === null) return format(entry.performedAt);
  const day = dayPerformed(entry);
  return day ? formatDate(day) : 'No date';
}
