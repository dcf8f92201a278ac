import { formatDate } from '@/domain/dates';
import { dayPerformed } from '@/domain/imported-entries';
import type { ReportWeld } from '@/domain/report';
import { latestEntry } from '@/domain/statuses/entry-order';
import { hasRecord, printedEntries } from '@/domain/report-lines';
import { weldersText } from '@/domain/weld-facts';

import { recordTarget, type Composition, type Section } from '../composition';
import { pageReference } from '../parts/page-reference';
import { KEY_WIDTH } from '../parts/status-key';
import { weldStatusKey, statusText } from '../parts/weld-status-key';
import { writeTable, type Column } from '../parts/table';

const TITLE = 'Weld index';

function columnsOf(composition: Composition): Column<ReportWeld>[] {
  const { snapshot, type, names } = composition;
  const { choices, welds } = snapshot;
  // Otherwise every weld's record has its passes and its WPS.
  const isCompact = choices.layout === 'compact';
  return [
    { head: 'Weld', text: ({ code }) => code, style: type.strong },
    { head: 'Drawing', text: (weld) => names.drawing(weld.drawingId) ?? weld.loggedDrawing },
    { head: 'Joint', text: ({ jointType }) => jointType },
    {
      head: 'Welder',
      text({ welders, entries }) {
        const made = isCompact ? [weldersText(welders)] : welders.map(({ id }) => id);
        const repaired = printedEntries(entries, choices).map(
          ({ repair }) => repair?.welder && `${repair.welder} (repair)`,
        );
        return [...new Set([...made, ...repaired])].filter(Boolean).join(', ');
      },
    },
    { head: 'WPS', text: ({ wps }) => (isCompact ? wps : null) },
    {
      head: 'Last entry',
      text({ entries }) {
        const latest = latestEntry(entries);
        const day = latest && dayPerformed(latest);
        return day && formatDate(day);
      },
    },
    {
      head: 'Current status',
      text: (weld) => statusText(composition, weld),
      cell: (weld, width) => weldStatusKey(composition, weld, width),
      extraWidth: KEY_WIDTH,
    },
    { head: 'Follow-up', text: ({ followUpDue }) => followUpDue && formatDate(followUpDue) },
    {
      head: 'Page',
      text: (weld) => (hasRecord(weld, choices) ? '0000' : null),
      align: 'right',
      cell: (weld, width) =>
        hasRecord(weld, choices) ? [pageReference(composition, recordTarget(weld.id), width)] : [],
    },
  ];
}

export const weldIndex: Section = {
  title: TITLE,
  work: ({ welds }) => welds.length,
  write(composition) {
    const { welds, choices } = composition.snapshot;
    return writeTable(composition, {
      title: TITLE,
      whenEmpty: 'This report has no welds.',
      items: welds,
      link: (weld) => (hasRecord(weld, choices) ? recordTarget(weld.id) : undefined),
      target: (weld) => (hasRecord(weld, choices) ? undefined : recordTarget(weld.id)),
      columns: columnsOf(composition),
    });
  },
};
