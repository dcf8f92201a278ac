import { citedByText } from '@/domain/attachments/citations';

import { attachmentTarget, listedTarget } from './targets';
import type { Section } from '../composition';
import { pageReference } from '../parts/page-reference';
import { writeTable } from '../parts/table';

const TITLE = 'List of attachments';
const NOTE = 'Each follows once, with its stamps and markups, fitted to the paper.';
const ABSENCES = { 'left out': 'Left out by choice', unreadable: 'File missing or damaged' };

export const attachmentList: Section = {
  title: TITLE,
  fillsCoverPage: true,
  isWanted: ({ attachments = [] }) => attachments.length > 0,
  work: ({ attachments = [] }) => attachments.length,
  write(composition) {
    const { snapshot, type } = composition;
    return writeTable(composition, {
      title: TITLE,
      note: NOTE,
      whenEmpty: '',
      items: snapshot.attachments ?? [],
      target: listedTarget,
      link: (each) => (each.absence ? undefined : attachmentTarget(each)),
      columns: [
        { head: 'No.', text: ({ reference }) => reference, style: type.strong },
        { head: 'Name', text: ({ name }) => name },
        { head: 'Attached to', text: ({ citations }) => citedByText(citations, Infinity) },
        {
          head: 'Not included',
          text: ({ absence }) => absence && ABSENCES[absence],
          style: type.strong,
        },
        { head: 'Pages', text: ({ pages }) => String(pages.length), align: 'right' },
        {
          head: 'From page',
          text: ({ absence }) => (absence ? null : '0000'),
          align: 'right',
          cell: (each, width) =>
            each.absence ? [] : [pageReference(composition, attachmentTarget(each), width)],
        },
      ],
    });
  },
};
