import { joinParts } from '@/domain/records/wording';
import { COUNT_NAMES, rejectRate, type Counts } from '@/domain/sampling/counts';
import type { PrintedSampling } from '@/domain/sampling/sampling-summary';
import { NO_WELDER_NAME, targetText } from '@/domain/sampling/sampling-words';
import type { LotTally } from '@/domain/sampling/welder-tally';

import type { Composition, Section } from '../composition';
import { INSET, RULE, SECTION_GAP } from '../house-style';
import { plainRow, rowsHeight, type Row } from '../layout/rows';
import { gap, paragraph } from '../layout/strips';
import { continued, heading, writeEmptySection } from '../parts/headings';
import { tableHead } from '../parts/table';
import type { TextStyle } from '../pdf/canvas';

const TITLE = 'Examinations by welder';
const FIGURE_WIDTH = 45;

const count = (name: keyof Counts): [string, (counts: Counts) => string | number | null] => [
  COUNT_NAMES[name],
  (counts) => counts[name],
];

const FIGURES: ReturnType<typeof count>[] = [
  ...(['welds', 'target', 'examined', 'requested', 'toPick', 'rejects'] as const).map(count),
  ['Reject rate', rejectRate],
  count('tracers'),
  count('reshots'),
];

const startOf = ({ width }: Composition, figure: number): number =>
  width - INSET - (FIGURES.length - figure) * FIGURE_WIDTH;

function countsRow(composition: Composition, name: string, counts: Counts, style: TextStyle): Row {
  const figures = FIGURES.map(([, figureOf], at) => {
    const figure = figureOf(counts);
    return {
      x: startOf(composition, at),
      strips: paragraph(
        String(figure ?? '–'),
        figure ? style : composition.type.soft,
        FIGURE_WIDTH,
        'right',
      ),
    };
  });
  return {
    cells: [
      { x: INSET, strips: paragraph(name, style, startOf(composition, 0) - INSET) },
      ...figures,
    ],
    padding: 3,
    ruleBelow: RULE.hair,
  };
}

function lotHead({ type, width }: Composition, lot: LotTally): Row {
  const strips = [
    gap(3),
    ...paragraph(joinParts(lot.name, targetText(lot)), type.strong, width - 2 * INSET),
  ];
  return { cells: [{ x: INSET, strips }], padding: 3, ruleBelow: RULE.plain };
}

const lotRows = (composition: Composition, { rows, counts }: LotTally): Row[] => [
  ...rows.map((row) =>
    countsRow(composition, row.welder ?? NO_WELDER_NAME, row.counts, composition.type.body),
  ),
  countsRow(composition, 'Whole lot', counts, composition.type.strong),
];

function noteRows({ type, width }: Composition, sampling: PrintedSampling): Row[] {
  const notes = (texts: readonly string[], style: TextStyle): Row[] =>
    texts.map((text) => plainRow([gap(3), ...paragraph(text, style, width)]));
  const facts = [
    ...(sampling.rules.length > 0
      ? sampling.rules
      : ['No sampling is set up, so there are no targets.']),
    ...(sampling.hasOtherWelds
      ? ['Each lot is counted whole, with those of its welds that are not listed here.']
      : []),
    ...sampling.warnings.map(({ message }) => message),
    ...sampling.assignedRejects.map(
      ({ weldName, method, welder }) =>
        `The inspector assigned the ${method} reject of weld ${weldName} to welder ${welder}.`,
    ),
  ];
  return [
    ...notes(facts, type.caption),
    ...notes([`How this is counted. ${sampling.countingRule.join(' ')}`], type.small),
  ];
}

export const welderTally: Section = {
  title: TITLE,
  isWanted: ({ sampling }) => sampling !== undefined,
  work: ({ sampling }) => sampling?.lots.reduce((sum, { rows }) => sum + rows.length + 1, 0) ?? 0,
  async write(composition) {
    const { snapshot, flow, advance } = composition;
    const { sampling } = snapshot;
    if (!sampling?.lots.length)
      return writeEmptySection(composition, TITLE, 'There is nothing to count.');
    const head = tableHead(composition, [
      { x: INSET, head: 'Lot and welder', width: startOf(composition, 0) },
      ...FIGURES.map(([name], at) => ({
        x: startOf(composition, at),
        head: name,
        width: FIGURE_WIDTH,
        align: 'right' as const,
      })),
    ]);

    flow.skip(SECTION_GAP);
    for (const [index, lot] of sampling.lots.entries()) {
      const [title, rows] = [lotHead(composition, lot), lotRows(composition, lot)];
      const opening = index === 0 ? [heading(composition, TITLE), head, title] : [title];
      const tableTop = [continued(composition, TITLE), head];
      flow.continuation = index === 0 ? [] : tableTop;
      // A short lot stays on one page.
      flow.makeRoom(rowsHeight([...opening, ...rows.slice(0, rows.length > 6 ? 3 : 6)]));
      await flow.block(opening, [...tableTop, title], async () => {
        for (const row of rows) {
          flow.addRow(row);
          await advance(1);
        }
      });
    }
    flow.skip(4);
    for (const row of noteRows(composition, sampling)) flow.add(row);
  },
};
