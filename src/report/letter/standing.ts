import { isOpen } from '@/domain/notices/notice';
import { countOf, firstFew, joinParts } from '@/domain/records/wording';
import { awaitedOf, type Awaited } from '@/domain/reports/final-letter';
import type { ReportSnapshot } from '@/domain/reports/report';
import { printedEntries } from '@/domain/reports/report-lines';
import { openItemsOf } from '@/domain/reports/report-open-items';
import { samplingLeftWords } from '@/domain/sampling/sampling-words';
import { isImported } from '@/domain/statuses/entry-order';
import { dayOf, formatDate } from '@/lib/dates';

import type { Composition } from '../composition';
import { plainRow, type Row } from '../layout/rows';
import { gap, paragraph } from '../layout/strips';
import { technicianEntries } from '../parts/cover-notes';
import { factRows, type Fact } from '../parts/facts';
import { heading } from '../parts/headings';
import { othersShare } from '../parts/signers';
import { countingRule, requiredText } from '../parts/status-basis';
import { talliesOf } from '../parts/totals';

const MOST_NAMED = 4;

function openItemsText({ snapshot, names }: Composition): string {
  const items = openItemsOf(snapshot);
  const welds = [...new Set(items.map(({ weld }) => weld))].map(names.weld);
  return items.length > 0
    ? `${countOf(items.length, 'item')}, on ${firstFew(welds, MOST_NAMED)}`
    : 'None';
}

function awaitedText(snapshot: ReportSnapshot): string {
  const { stages, followUps, replacements } = awaitedOf(snapshot);
  const counted = (words: string, lists: readonly Awaited[], noun = 'weld'): string | false =>
    lists.length > 0 && `${words} ${countOf(lists.flatMap(({ welds }) => welds).length, noun)}`;
  return (
    joinParts(
      ...stages.map((stage) => counted(`${stage.what} on`, [stage])),
      counted('Follow-up on', followUps),
      counted('Replacement of', replacements, 'cut-out'),
      ...samplingLeftWords(snapshot.letter?.sampling?.lots ?? []),
    ) || 'Nothing'
  );
}

function noticesText({ notices = [] }: ReportSnapshot): string {
  if (notices.length === 0) return 'None issued';
  const open = notices.filter(isOpen).flatMap(({ issued }) => issued?.number ?? []);
  const closed = notices.length - open.length;
  return joinParts(
    open.length > 0 ? `${open.length} open (${firstFew(open, MOST_NAMED)})` : 'None open',
    closed > 0 && `${closed} closed`,
  );
}

function importedText(snapshot: ReportSnapshot): string {
  const { length } = snapshot.welds.filter((weld) =>
    printedEntries(weld, snapshot).some(isImported),
  );
  if (length === 0) return '';
  return ` Results on ${countOf(length, 'weld')} repeat a weld log, and are not the inspector’s own.`;
}

function technicianText(snapshot: ReportSnapshot): string {
  const share = technicianEntries(snapshot);
  return share && ` From a technician: ${share}`;
}

/** The totals, and in short whatever is still open or awaited. */
export function standingRows(composition: Composition): Row[] {
  const { snapshot, type, width } = composition;
  const title = `The records on ${formatDate(dayOf(snapshot.generatedAt))}`;
  const facts: Fact[] = [
    ['Open items', openItemsText(composition)],
    ['Awaited', awaitedText(snapshot)],
    ['Nonconformance notices', noticesText(snapshot)],
  ];
  const outstanding = factRows(composition, facts, {
    columns: 3,
    style: type.strong,
    isBoxed: true,
  });
  if (snapshot.welds.length === 0)
    return [heading(composition, title, 'The project has no welds.'), ...outstanding];
  const rule = `${countingRule(composition)} Required stages: ${requiredText(snapshot)}.${importedText(snapshot)}${technicianText(snapshot)}${othersShare(snapshot)}`;
  const totals = talliesOf(snapshot.statuses, snapshot.welds).flatMap(({ status, count }) =>
    count > 0 ? countOf(count, status.name, status.name) : [],
  );
  const counted = `${countOf(snapshot.welds.length, 'weld')}: ${totals.join(', ')}`;
  return [
    heading(composition, title, paragraph(counted, type.lead, width)),
    ...outstanding,
    plainRow([gap(3), ...paragraph(rule, type.small, width)]),
  ];
}
