import { countOf, joinParts } from '@/domain/records/wording';
import type { LastWeld } from '@/domain/welders/last-welds';
import type { RegisteredWelder } from '@/domain/welders/register';
import { qualificationName } from '@/domain/welders/welder-profile';
import { intervalEnd } from '@/domain/welders/welder-warnings';
import {
  expiryText,
  intervalText,
  LAST_WELD_RULE,
  NO_PROCESS,
  SHARED_JOINT_RULE,
} from '@/domain/welders/welder-words';
import { dayOf, formatDate, type CalendarDate } from '@/lib/dates';

import type { Composition, Section } from '../composition';
import { widthOf } from '../layout/lines';
import { paragraph, spaced } from '../layout/strips';
import { writeTable, type Column } from '../parts/table';

const TITLE = 'Welders';

/** A line of a cell, and what stands under it. A date that has passed is set in bold. */
type Item = [text: string | null, detail: string | null, hasPassed?: boolean];

function itemColumn(
  { type }: Composition,
  head: string,
  itemsOf: (welder: RegisteredWelder) => Item[],
): Column<RegisteredWelder> {
  const linesOf = (welder: RegisteredWelder): string[] =>
    itemsOf(welder).flatMap(([text, detail]) => [text ?? '', detail ?? '']);
  const bold = { ...type.small, fontFace: type.strong.fontFace, color: type.strong.color };
  return {
    head,
    text: (welder) => linesOf(welder).join(''),
    measure: (welder) => Math.max(...linesOf(welder).map((line) => widthOf(line, type.body))),
    cell: (welder, width) =>
      spaced(
        2,
        ...itemsOf(welder).map(([text, detail, hasPassed]) => [
          ...paragraph(text, type.body, width),
          ...paragraph(detail, hasPassed ? bold : type.small, width),
        ]),
      ),
  };
}

function lastWeldItem(last: LastWeld, months: number | null, today: CalendarDate): Item {
  const { process, own, shared } = last;
  const end = intervalEnd(last, months);
  const days = joinParts(own && formatDate(own.on), shared && `shared ${formatDate(shared.on)}`);
  return [
    `${process ?? NO_PROCESS}: ${days}`,
    end && intervalText(end, today),
    !!end && end < today,
  ];
}

/** Needs `readWelders` among its kind's parts. */
export const welders: Section = {
  title: TITLE,
  isWanted: ({ welderRegister }) => Boolean(welderRegister?.welders.length),
  work: ({ welderRegister }) => welderRegister?.welders.length ?? 0,
  write(composition) {
    const { snapshot, type } = composition;
    const { welders: items = [], intervalMonths = null } = snapshot.welderRegister ?? {};
    const today = dayOf(snapshot.generatedAt);
    const lastWelds = items.flatMap((welder) => welder.lastWelds);
    const note = [
      'Everyone who made or repaired one of these welds, with the details that the inspector entered.',
      lastWelds.length > 0 && LAST_WELD_RULE,
      lastWelds.some(({ shared }) => shared) && SHARED_JOINT_RULE,
      intervalMonths && `The inspector’s interval is ${countOf(intervalMonths, 'month')}.`,
    ];
    return writeTable(composition, {
      title: TITLE,
      note: note.filter(Boolean).join(' '),
      whenEmpty: 'No weld names a welder.',
      items,
      columns: [
        { head: 'Stamp', text: ({ stamp }) => stamp, style: type.strong },
        itemColumn(composition, 'Name', ({ name, company, spellings }) => [
          [
            name,
            joinParts(company, spellings.length > 0 && `Also written ${spellings.join(', ')}`),
          ],
        ]),
        itemColumn(composition, 'Qualifications', ({ qualifications }) =>
          qualifications.map((each) => [
            qualificationName(each),
            expiryText(each, today),
            (each.expiresOn ?? today) < today,
          ]),
        ),
        itemColumn(composition, 'Last recorded weld', (welder) =>
          welder.lastWelds.map((last) => lastWeldItem(last, intervalMonths, today)),
        ),
        { head: 'Welds', text: ({ weldCount }) => String(weldCount), align: 'right' },
      ],
    });
  },
};
