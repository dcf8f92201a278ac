import type { Id } from '@/domain/records';
import { countOf, fullDrawingName } from '@/domain/records/wording';
import { followUpDay, periodText, type ReportSnapshot } from '@/domain/reports/report';
import { hasRecord, isInPeriod } from '@/domain/reports/report-lines';
import { withCutOut } from '@/domain/statuses/fixed-statuses';
import { fieldLabel } from '@/domain/welds/project-fields';
import { filteredValues } from '@/domain/welds/weld-filter';
import { formatDate } from '@/lib/dates';

const either = (words: readonly string[]): string =>
  [words.slice(0, -1).join(', '), words.at(-1)].filter(Boolean).join(' or ');

function statusNames({ statuses }: ReportSnapshot, ids: readonly Id[]): string[] {
  return withCutOut(statuses).flatMap(({ id, name }) => (ids.includes(id) ? name : []));
}

/** Describes how the welds were selected. Empty if the report has them all. */
export function selection(snapshot: ReportSnapshot): string {
  const { preset, statusIds, welder } = snapshot.choices;
  const listed = (ids: readonly Id[]): string[] =>
    ids.length > 0 ? [`with status ${either(statusNames(snapshot, ids))}`] : [];
  const tests = [
    preset.kind === 'daily' &&
      `with an entry or a cut-out ${preset.to && preset.to !== preset.from ? 'from' : 'on'} ${periodText(preset.from, preset.to)}`,
    preset.kind === 'open' &&
      [
        ...listed(preset.statusIds),
        ...(preset.hasFollowUpsDue
          ? [`with a follow-up due by ${formatDate(followUpDay(snapshot))}`]
          : []),
      ].join(', or '),
    ...listed(statusIds),
    welder && `welded or repaired by ${welder}`,
    ...filteredValues(snapshot.choices.values).map(
      ([key, value]) => `whose ${fieldLabel(snapshot.project, key)} is ${value || 'not given'}`,
    ),
  ].filter(Boolean);
  if (tests.length === 0) return '';
  return `Only welds ${tests.join('; and ')}.${snapshot.welds.length > 0 ? '' : ' There are none.'}`;
}

/** Says what was left out, so that a part of the job is never taken for the whole. */
export function omissions(snapshot: ReportSnapshot): string {
  const { choices, omitted, welds } = snapshot;
  const names = omitted.drawings.map(fullDrawingName).join('; ');
  const drawings = countOf(omitted.drawings.length, 'drawing');
  const bare = omitted.bareDrawings.length;
  const earlier = welds.reduce(
    (sum, { entries }) => sum + entries.filter((e) => !isInPeriod(e.performedAt, choices)).length,
    0,
  );
  const indexed = welds.filter((weld) => !hasRecord(weld, snapshot)).length;
  const chosen = either(statusNames(snapshot, choices.recordStatusIds));
  const recorded = chosen ? `photos, notes or status ${chosen}` : 'photos or notes';
  return [
    names && `${drawings} with ${countOf(omitted.weldCount, 'weld')}: ${names}.`,
    omitted.unmatchedCount > 0 && `${countOf(omitted.unmatchedCount, 'other weld')}.`,
    bare > 0 && `${countOf(bare, 'drawing')} with none of this report’s welds.`,
    earlier > 0 &&
      `${countOf(earlier, 'entry', 'entries')} of earlier days, which the statuses take into account.`,
    omitted.laterEntryCount > 0 &&
      `${countOf(omitted.laterEntryCount, 'entry', 'entries')} of later days, by which a status may have changed since.`,
    omitted.amendmentCount > 0 && `${countOf(omitted.amendmentCount, 'amendment')} to other welds.`,
    indexed > 0 &&
      `Full records of ${countOf(indexed, 'weld')} without ${recorded}. The weld index lists them.`,
    !choices.hasPhotos && 'Photos.',
    !choices.hasHistory &&
      'Inspection history: each weld shows the result of each stage, and the notes since.',
  ]
    .filter(Boolean)
    .join(' ');
}
