// An entry from a weld log has no time of day, perhaps no date, and no inspector.
import { dayOf, formatDate, formatInstant, UNDATED, type CalendarDate } from '@/lib/dates';

import type { EarlierValues, Entry } from '../records';
import { joinParts } from '../records/wording';
import { stageKey } from '../welds/stages';
import { repairText } from '../welds/weld-facts';

/** Stored as the inspector's name, so that it shows wherever a name would. */
export const IMPORTED = 'Imported from a weld log';

/** The stages of results whose log names no method. */
export const UNNAMED_STAGES = ['log', 'NDE'];

type Timed = Pick<Entry, 'performedAt' | 'importedFrom'>;

export const dayPerformed = ({ performedAt }: Pick<Entry, 'performedAt'>): CalendarDate | null =>
  performedAt === UNDATED ? null : dayOf(performedAt);

/** When an entry was made, with no time or date that its log did not give. */
export function whenPerformed(entry: Timed, format = formatInstant): string {
  if (entry.importedFrom === null) return format(entry.performedAt);
  const day = dayPerformed(entry);
  return day ? formatDate(day) : 'No date';
}

/** `RT Reject · 17 Dec 2026 · report RT-003` */
export function resultText(entry: Omit<EarlierValues, 'correctedAt'>): string {
  const day = dayPerformed(entry);
  return joinParts(
    `${entry.method} ${entry.dispositionName ?? ''}`.trim(),
    day ? formatDate(day) : 'no date',
    entry.reportNumber && `report ${entry.reportNumber}`,
    entry.repair && repairText(entry.repair),
    entry.followUpDate && `follow-up ${formatDate(entry.followUpDate)}`,
  );
}

/** The same for two entries that are one result of a log. Null for an inspector's own. */
export function importedIdentity(entry: Entry): unknown[] | null {
  if (entry.importedFrom === null) return null;
  const { weldId, method, performedAt, reportNumber, dispositionName, repair } = entry;
  return [weldId, stageKey(method), performedAt, reportNumber, dispositionName, repair];
}
