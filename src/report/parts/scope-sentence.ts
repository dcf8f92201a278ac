import type { Id } from '@/domain/records';
import { countOf, inProse, numberOrTitle } from '@/domain/records/wording';
import { followUpDay, type ReportSnapshot } from '@/domain/reports/report';
import { hasRecord } from '@/domain/reports/report-lines';
import { withCutOut } from '@/domain/statuses/fixed-statuses';
import { fieldLabel } from '@/domain/welds/project-fields';
import { filteredValues } from '@/domain/welds/weld-filter';
import { formatDate } from '@/lib/dates';

/** More are counted. The register names those that are in. */
const MOST_DRAWINGS_NAMED = 6;

function withStatus({ statuses }: ReportSnapshot, ids: readonly Id[]): string {
  const names = withCutOut(statuses).flatMap(({ id, name }) => (ids.includes(id) ? name : []));
  return names.length > 0 ? `with status ${inProse(names, 'or')}` : '';
}

/** Empty if no kind or filter selects among the welds. */
export function selection(snapshot: ReportSnapshot): string {
  const { preset, statusIds, welder, values } = snapshot.choices;
  const isOpen = preset.kind === 'open';
  const either = [
    isOpen && withStatus(snapshot, preset.statusIds),
    isOpen &&
      preset.hasFollowUpsDue &&
      `with a follow-up due by ${formatDate(followUpDay(snapshot))}`,
  ];
  return [
    welder && `welded or repaired by ${welder}`,
    ...filteredValues(values).map(
      ([key, value]) => `whose ${fieldLabel(snapshot.project, key)} is ${value || 'not given'}`,
    ),
    withStatus(snapshot, statusIds),
    either.filter(Boolean).join(', or '),
  ]
    .filter(Boolean)
    .join(' and ');
}

function coverage(snapshot: ReportSnapshot): string {
  const { welds, omitted } = snapshot;
  const total = welds.length + omitted.weldCount + omitted.unmatchedCount;
  if (total === 0) return 'a project with no welds';
  const ofProject = `the project’s ${countOf(total, 'weld')}`;
  const selected = selection(snapshot);
  const some = `${welds.length > 0 ? countOf(welds.length, 'of', 'of') : 'none of'} ${ofProject}`;
  if (selected) return `${some} (those ${selected})`;
  if (welds.length < total) return some;
  return total === 1 ? ofProject : `all ${countOf(total, 'weld')} of the project`;
}

function omissions(snapshot: ReportSnapshot): string[] {
  const { choices, omitted, welds } = snapshot;
  const { drawings, weldCount, amendmentCount } = omitted;
  const indexed = welds.filter((weld) => !hasRecord(weld, snapshot)).length;
  const names =
    drawings.length > MOST_DRAWINGS_NAMED ? '' : ` (${drawings.map(numberOrTitle).join(', ')})`;
  const theirWelds = weldCount > 0 ? ` with ${countOf(weldCount, 'weld')}` : '';
  return [
    ...(choices.preset.kind === 'package' ? ['findings', 'notes'] : []),
    !choices.hasPhotos && 'photos',
    !choices.hasHistory && 'the history before each stage’s result',
    indexed > 0 && `the details of ${countOf(indexed, 'weld')} listed only in the index`,
    amendmentCount > 0 && `${countOf(amendmentCount, 'amendment')} to other records`,
    drawings.length > 0 && `${countOf(drawings.length, 'drawing')}${names}${theirWelds}`,
  ].filter((words) => words !== false);
}

/** What is in and what was left out, so that a part of the job is never taken for the whole. */
export function scopeSentence(snapshot: ReportSnapshot): string {
  const leftOut = inProse(omissions(snapshot));
  return `This report covers ${coverage(snapshot)}${leftOut && `, and leaves out ${leftOut}`}.`;
}
