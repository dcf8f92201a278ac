// A lot that is short of its sample has no weld that awaits anything, so no other list shows it.
import type { ReportSnapshot } from '@/domain/reports/report';
import { COUNT_NAMES, type Counts } from '@/domain/sampling/counts';
import type { LotTally } from '@/domain/sampling/welder-tally';

import type { Section } from '../composition';
import { writeTable, type Column } from '../parts/table';

const TITLE = 'Sampling left to do';
const COUNTED = ['welds', 'target', 'examined', 'requested', 'toPick', 'untraced'] as const;

interface Line {
  lot: LotTally;
  welder: string | null;
  counts: Counts;
}

const linesOf = ({ letter }: ReportSnapshot): Line[] =>
  (letter?.sampling?.lots ?? [])
    .flatMap((lot) =>
      [...lot.rows, { welder: 'Whole lot', counts: lot.counts }].map((row) => ({ ...row, lot })),
    )
    .filter(({ counts }) => counts.toPick + counts.untraced > 0);

const warningsOf = ({ letter }: ReportSnapshot): string =>
  (letter?.sampling?.warnings ?? []).map(({ message }) => message).join(' ');

export const samplingLeft: Section = {
  title: TITLE,
  isWanted: (snapshot) => linesOf(snapshot).length > 0 || warningsOf(snapshot) !== '',
  work: (snapshot) => linesOf(snapshot).length,
  write: (composition) =>
    writeTable<Line>(composition, {
      title: TITLE,
      note: warningsOf(composition.snapshot),
      whenEmpty: warningsOf(composition.snapshot),
      items: linesOf(composition.snapshot),
      columns: [
        { head: 'Method', text: ({ lot }) => lot.method, style: composition.type.strong },
        { head: 'Lot', text: ({ lot }) => lot.name },
        { head: 'Welder', text: ({ welder }) => welder ?? 'None named' },
        ...COUNTED.map((name): Column<Line> => ({
          head: COUNT_NAMES[name],
          text: ({ counts }) => counts[name]?.toString(),
          align: 'right',
        })),
      ],
    }),
};
