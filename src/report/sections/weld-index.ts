import { weldersText } from '@/domain/weld-facts';
import { dayOf, formatDate } from '@/domain/dates';
import { openFollowUps } from '@/domain/history';
import { latestEntry } from '@/domain/status';

import { recordTarget, type Section } from '../composition';
import { pageReference } from '../parts/page-reference';
import { KEY_WIDTH, statusKey } from '../parts/status-key';
import { writeTable } from '../parts/table';
import { shortDrawingName } from '../parts/wording';

const TITLE = 'Weld index';

export const weldIndex: Section = {
  title: TITLE,
  work: ({ welds }) => welds.length,
  write(composition) {
    const { snapshot, type } = composition;
    const items = snapshot.welds.map((weld) => {
      const drawing = composition.drawing(weld.drawingId);
      const latest = latestEntry(weld.entries);
      const [followUp] = openFollowUps(weld.entries);
      return {
        weld,
        status: composition.status(weld.statusId),
        drawing: drawing && shortDrawingName(drawing),
        inspected: latest && formatDate(dayOf(latest.performedAt)),
        followUp: followUp && formatDate(followUp),
      };
    });
    return writeTable(composition, {
      title: TITLE,
      whenEmpty: 'This report has no welds.',
      items,
      link: ({ weld }) => recordTarget(weld.id),
      columns: [
        { head: 'Weld', text: ({ weld }) => weld.code, style: type.strong },
        { head: 'Drawing', text: ({ drawing }) => drawing },
        { head: 'Joint', text: ({ weld }) => weld.jointType },
        { head: 'Welder', text: ({ weld }) => weldersText(weld.welders) },
        { head: 'Last entry', text: ({ inspected }) => inspected },
        {
          head: 'Status',
          text: ({ status }) => status.name,
          cell: ({ status }, width) => statusKey(composition, status, width),
          extraWidth: KEY_WIDTH,
        },
        { head: 'Follow-up', text: ({ followUp }) => followUp },
        {
          head: 'Page',
          text: () => '0000',
          align: 'right',
          cell: ({ weld }, width) => [pageReference(composition, recordTarget(weld.id), width)],
        },
      ],
    });
  },
};
