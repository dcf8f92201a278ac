// What follows the signature. No choice leaves any of it out.
import { countOf, joinParts } from '@/domain/records/wording';
import { awaitedOf, type Awaited } from '@/domain/reports/final-letter';
import type { ReportSnapshot } from '@/domain/reports/report';
import { openItemsOf } from '@/domain/reports/report-open-items';
import { numberAndIssue } from '@/domain/reports/report-series';
import { weldRuns } from '@/domain/welds/weld-runs';
import { dayOf, formatDate } from '@/lib/dates';
import { groupBy } from '@/lib/group-by';

import type { Section } from '../composition';
import { openItemColumns } from '../parts/open-items';
import { writeTable } from '../parts/table';

const TITLES = { open: 'Open items', awaited: 'Awaited', reports: 'Issued reports' };

export const openItemList: Section = {
  title: TITLES.open,
  isWanted: (snapshot) => openItemsOf(snapshot).length > 0,
  work: (snapshot) => openItemsOf(snapshot).length,
  write: (composition) =>
    writeTable(composition, {
      title: TITLES.open,
      whenEmpty: 'None.',
      items: openItemsOf(composition.snapshot),
      columns: openItemColumns(composition),
    }),
};

/** A line for each drawing, since weld IDs may restart on each. */
const awaitedLines = (snapshot: ReportSnapshot): Awaited[] =>
  Object.values(awaitedOf(snapshot))
    .flat()
    .flatMap(({ what, welds }) =>
      [...groupBy(welds, (weld) => weld.drawingId ?? weld.loggedDrawing).values()].map((some) => ({
        what,
        welds: some,
      })),
    );

export const awaitedList: Section = {
  title: TITLES.awaited,
  isWanted: (snapshot) => awaitedLines(snapshot).length > 0,
  work: (snapshot) => awaitedLines(snapshot).length,
  write(composition) {
    const { snapshot, type, names } = composition;
    const places = new Map(snapshot.welds.map(({ id }, place) => [id, place]));
    return writeTable(composition, {
      title: TITLES.awaited,
      whenEmpty: 'Nothing.',
      items: awaitedLines(snapshot),
      columns: [
        { head: 'Awaiting', text: ({ what }) => what, style: type.strong },
        {
          head: 'Drawing',
          text: ({ welds: [first] }) =>
            first && (names.drawing(first.drawingId) ?? first.loggedDrawing),
        },
        {
          head: 'Welds',
          text: ({ welds }) =>
            weldRuns(welds.map(({ id, code }) => ({ code, place: places.get(id) }))),
        },
        { head: 'Count', text: ({ welds }) => String(welds.length), align: 'right' },
      ],
    });
  },
};

/** An edit or a deletion can take away a reject that a listed report printed. */
function amendmentsNote({ letter }: ReportSnapshot): string {
  if (!letter?.amendmentCount) return '';
  const { amendmentCount, deletionCount } = letter;
  const deletions = deletionCount > 0 ? ` (${countOf(deletionCount, 'deletion')})` : '';
  return `${countOf(amendmentCount, 'amendment')} to what was issued${deletions}, which a Full report lists`;
}

export const reportList: Section = {
  title: TITLES.reports,
  work: ({ letter }) => letter?.reports.length ?? 0,
  write(composition) {
    const { snapshot, type } = composition;
    const items = snapshot.letter?.reports ?? [];
    return writeTable(composition, {
      title: TITLES.reports,
      note: joinParts(countOf(items.length, 'report'), amendmentsNote(snapshot)),
      whenEmpty: `${joinParts('No report has been issued', amendmentsNote(snapshot))}.`,
      items,
      columns: [
        { head: 'Number', text: (report) => numberAndIssue(report), style: type.strong },
        { head: 'Report', text: ({ title }) => title },
        { head: 'Issued', text: ({ issuedAt }) => issuedAt && formatDate(dayOf(issuedAt)) },
        {
          head: 'Signed',
          text: ({ signaturePath }) => (signaturePath ? 'Yes' : 'Not in the file'),
        },
        { head: 'Pages', text: ({ pageCount }) => String(pageCount), align: 'right' },
      ],
    });
  },
};
