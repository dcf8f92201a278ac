// What a Daily covers, so that a part of the day is never taken for the whole.
import { countOf, fullDrawingName } from '@/domain/records/wording';
import { isFiltered, isOfSeveralDays, type ReportSnapshot } from '@/domain/reports/report';
import { hasRecord } from '@/domain/reports/report-lines';

import { selection } from '../parts/scope-sentence';
import { statusTime } from '../parts/status-basis';

export function noResults({ choices }: ReportSnapshot): string {
  const when = isOfSeveralDays(choices) ? 'on these days' : 'on this day';
  return `No weld entries were recorded ${when}${isFiltered(choices) ? ' within this report’s scope' : ''}.`;
}

/** Empty unless the user narrowed the report. */
export function filterText(snapshot: ReportSnapshot): string {
  const selected = selection(snapshot);
  const names = snapshot.omitted.drawings.map(fullDrawingName).join('; ');
  return [selected && `Only welds ${selected}.`, names && `Leaves out the welds on ${names}.`]
    .filter(Boolean)
    .join(' ');
}

/** As of when the statuses stand, and what is not printed. */
export function smallPrint(snapshot: ReportSnapshot): string {
  const { choices, omitted, welds, amendments, daily } = snapshot;
  return [
    `${statusTime(snapshot)}.`,
    omitted.laterEntryCount > 0 &&
      `Left out: ${countOf(omitted.laterEntryCount, 'entry', 'entries')} of later days, by which a status may have changed since.`,
    welds.some((weld) => !hasRecord(weld, snapshot)) &&
      'Only welds with an open item, a photo or a note have a full record.',
    daily?.earlierOpen.length && 'A weld that is only still open from before has no map or record.',
    !choices.hasPhotos && 'Photos are left out.',
    amendments.length > 0 &&
      `This report ends with ${countOf(amendments.length, 'amendment')} to earlier ones.`,
  ]
    .filter(Boolean)
    .join(' ');
}
