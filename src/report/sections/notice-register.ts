import { isOpen, stateText, weldNames, type Notice } from '@/domain/notices/notice';
import { joinParts } from '@/domain/records/wording';
import { followUpDay } from '@/domain/reports/report';
import { dayOf, formatDate } from '@/lib/dates';

import type { Composition, Section } from '../composition';
import { twoLines } from '../parts/open-items';
import { writeTable, type Table } from '../parts/table';

const TITLE = 'Nonconformance notices';

/** Of `snapshot.notices`, the open ones first. */
export function noticeTable({ snapshot, type }: Composition): Table<Notice> {
  const { notices = [] } = snapshot;
  const [open, closed] = [notices.filter(isOpen), notices.filter(({ closing }) => closing)];
  const day = followUpDay(snapshot);
  return {
    title: TITLE,
    note: joinParts(`${open.length} open`, closed.length > 0 && `${closed.length} closed`),
    whenEmpty: 'None has been issued.',
    items: [...open, ...closed],
    columns: [
      { head: 'Notice', text: ({ issued }) => issued?.number, style: type.strong },
      { head: 'Issued', text: ({ issued }) => issued && formatDate(dayOf(issued.issuedAt)) },
      {
        head: 'Welds',
        text: ({ welds }) =>
          weldNames(
            welds.filter(({ sortOrder }) => sortOrder !== null),
            4,
          ),
      },
      {
        head: 'Nonconformance',
        text: ({ description }) => description,
        cell: ({ description }, width) => twoLines(description, type.body, width),
      },
      { head: 'State', text: (notice) => stateText(notice, day) },
    ],
  };
}

export const noticeRegister: Section = {
  title: TITLE,
  fillsCoverPage: true,
  isWanted: ({ notices = [] }) => notices.length > 0,
  work: ({ notices = [] }) => notices.length,
  write: (composition) => writeTable(composition, noticeTable(composition)),
};
