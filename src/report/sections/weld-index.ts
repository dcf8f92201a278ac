import { dayPerformed } from '@/domain/entries/imported-entries';
import type { ReportWeld } from '@/domain/reports/report';
import { hasRecord, printedEntries } from '@/domain/reports/report-lines';
import { stagesWords } from '@/domain/statuses/status-words';
import { weldersText } from '@/domain/welds/weld-facts';
import { formatDate } from '@/lib/dates';

import { recordTarget, type Composition, type Section } from '../composition';
import { pageReference } from '../parts/page-reference';
import { stageMarks, stageMarksKey, stagesWidth } from '../parts/stage-marks';
import { statusHead } from '../parts/status-basis';
import { KEY_WIDTH, statusKey } from '../parts/status-key';
import { writeTable, type Column } from '../parts/table';

const TITLE = 'Weld index';

function columnsOf(composition: Composition): Column<ReportWeld>[] {
  const { snapshot, type, names, status } = composition;
  // Otherwise every weld's record has its passes and its WPS.
  const isCompact = snapshot.choices.layout === 'compact';
  return [
    { head: 'Weld', text: ({ code }) => code, style: type.strong },
    { head: 'Drawing', text: (weld) => names.drawing(weld.drawingId) ?? weld.loggedDrawing },
    { head: 'Joint', text: ({ jointType }) => jointType },
    {
      head: 'Welder',
      text(weld) {
        const { welders } = weld;
        const made = isCompact ? [weldersText(welders)] : welders.map(({ id }) => id);
        const repaired = printedEntries(weld, snapshot).map(
          ({ repair }) => repair?.welder && `${repair.welder} (repair)`,
        );
        return [...new Set([...made, ...repaired])].filter(Boolean).join(', ');
      },
    },
    { head: 'WPS', text: ({ wps }) => (isCompact ? wps : null) },
    {
      head: 'Last entry',
      text(weld) {
        const latest = printedEntries(weld, snapshot).at(-1);
        const day = latest && dayPerformed(latest);
        return day && formatDate(day);
      },
    },
    {
      head: 'Stages',
      text: (weld) => stagesWords(weld, (id) => status(id).name),
      measure: ({ stages }) => stagesWidth(composition, stages),
      cell: ({ stages }, width) => stageMarks(composition, stages, width),
    },
    {
      head: statusHead(snapshot),
      text: ({ statusId }) => status(statusId).name,
      cell: ({ statusId }, width) => statusKey(composition, status(statusId), width),
      extraWidth: KEY_WIDTH,
    },
    { head: 'Follow-up', text: ({ followUpDue }) => followUpDue && formatDate(followUpDue) },
    {
      head: 'Page',
      text: (weld) => (hasRecord(weld, snapshot) ? '0000' : null),
      align: 'right',
      cell: (weld, width) =>
        hasRecord(weld, snapshot) ? [pageReference(composition, recordTarget(weld.id), width)] : [],
    },
  ];
}

export const weldIndex: Section = {
  title: TITLE,
  work: ({ welds }) => welds.length,
  write(composition) {
    const { snapshot } = composition;
    return writeTable(composition, {
      title: TITLE,
      whenEmpty: 'This report has no welds.',
      note: stageMarksKey(composition),
      items: snapshot.welds,
      link: (weld) => (hasRecord(weld, snapshot) ? recordTarget(weld.id) : undefined),
      target: (weld) => (hasRecord(weld, snapshot) ? undefined : recordTarget(weld.id)),
      columns: columnsOf(composition),
    });
  },
};
