// What amendments watch of a notice.
import { formatDate, type CalendarDate } from '@/lib/dates';
import { groupBy } from '@/lib/group-by';

import type { PrintedRecord } from './amendment';
import { valuesOf, type Given } from './printed-record';
import { NOTICE_LABELS, toldText, type Notice } from '../notices/notice';
import { joinParts } from '../records/wording';

const TEXT_KEYS = [
  'addressee',
  'responsibleParty',
  'description',
  'requirement',
  'response',
  'respondedBy',
  'correctiveAction',
  'disposition',
] as const;

/** These follow the first issue in the ordinary course, so adding one amends nothing. */
export const LATER_NOTICE_KEYS = [
  'response',
  'respondedBy',
  'respondedOn',
  'correctiveAction',
  'disposition',
  'closing',
];

export function noticeValues(notice: Notice): PrintedRecord['values'] {
  const { toldWhom, toldHow, toldAt, closing, welds } = notice;
  const date = (key: 'responseDue' | 'respondedOn', day: CalendarDate | null): Given => [
    key,
    NOTICE_LABELS[key],
    day && formatDate(day),
    day,
  ];
  const cited = welds.filter(({ sortOrder }) => sortOrder !== null);
  // Welds that two devices each added can share a place in the list.
  const byPlace = groupBy(cited, ({ sortOrder }) => sortOrder);
  return valuesOf([
    ...TEXT_KEYS.map((key): Given => [key, NOTICE_LABELS[key], notice[key]]),
    ['told', NOTICE_LABELS.toldWhom, toldText(notice), [toldWhom, toldHow, toldAt]],
    date('responseDue', notice.responseDue),
    date('respondedOn', notice.respondedOn),
    [
      'closing',
      'Closed',
      closing && joinParts(formatDate(closing.closedOn), closing.inspectorName, closing.remarks),
      closing && [closing.closedOn, closing.inspectorName, closing.remarks],
    ],
    // Compared by ID, since renaming a weld leaves its own amendment.
    ...[...byPlace].flatMap(([place, all]) =>
      all.map(({ id, name }, at): Given => [
        `weld ${place}${at ? `.${at}` : ''}`,
        'Weld',
        name,
        id,
      ]),
    ),
  ]);
}
