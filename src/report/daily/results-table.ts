import type { Id } from '@/domain/records';
import { countOf, firstFew, joinParts } from '@/domain/records/wording';
import { dailyLines, type DailyLine } from '@/domain/reports/daily-results';
import { isOfSeveralDays, type ReportSnapshot } from '@/domain/reports/report';
import { hasRecord } from '@/domain/reports/report-lines';
import { withCutOut } from '@/domain/statuses/fixed-statuses';
import { awaitingWords } from '@/domain/statuses/status-words';
import { formatDate } from '@/lib/dates';
import { groupBy } from '@/lib/group-by';

import { writeRows, writeText } from './blocks';
import { noResults } from './scope';
import { weldColumns } from './weld-columns';
import { recordTarget, type Composition } from '../composition';
import { INSET } from '../house-style';
import { widthOf } from '../layout/lines';
import type { Cell, Row } from '../layout/rows';
import { beside, gap, heightOf, paragraph, type Strip } from '../layout/strips';
import { KEY_WIDTH, statusKey } from '../parts/status-key';
import { layOutTable, type Column } from '../parts/table';

const TITLE = 'Welds inspected';
const MOST_WELDERS = 8;
const WIDEST_WELDERS = 64;
/** A longer observation is left to the weld's record. */
const LONGEST_FINDING = 120;

/** `61 welds: 60 Accepted, 1 Rejected` */
function totals({ welds, statuses }: ReportSnapshot): string {
  const byStatus = groupBy(welds, ({ statusId }) => statusId);
  const counts = withCutOut(statuses).flatMap(({ id, name }) => {
    const count = byStatus.get(id)?.length;
    return count ? countOf(count, name, name) : [];
  });
  return `${countOf(welds.length, 'weld')}: ${counts.join(', ')}`;
}

function weldersText({ welds }: DailyLine): string {
  const ids = new Set(welds.flatMap(({ welders }) => welders.map(({ id }) => id)));
  return firstFew([...ids], MOST_WELDERS);
}

/** Only the weld's status has a mark, so that an accepted fit-up never looks like an accepted weld. */
function statusColumn(composition: Composition): Column<DailyLine> {
  const { type, status } = composition;
  const nameOf = ({ welds: [weld] }: DailyLine): string => status(weld.statusId).name;
  const notesOf = ({ welds: [weld], laterStatusId }: DailyLine): string[] => [
    awaitingWords(weld),
    laterStatusId ? `Since then: ${status(laterStatusId).name}` : '',
  ];
  return {
    head: 'Weld status',
    text: (line) => joinParts(nameOf(line), ...notesOf(line)),
    measure: (line) =>
      KEY_WIDTH +
      Math.max(
        widthOf(nameOf(line), type.body),
        ...notesOf(line).map((note) => widthOf(note, type.caption)),
      ),
    cell(line, width) {
      const notes = notesOf(line).flatMap((note) =>
        paragraph(note, type.caption, width - KEY_WIDTH),
      );
      return [
        ...statusKey(composition, status(line.welds[0].statusId), width),
        ...beside([], KEY_WIDTH, notes),
      ];
    },
  };
}

function columnsOf(composition: Composition): Column<DailyLine>[] {
  const { snapshot, type } = composition;
  const { welds, drawing } = weldColumns(composition);
  return [
    {
      head: 'Day',
      text: ({ day }) => (isOfSeveralDays(snapshot.choices) ? formatDate(day) : null),
    },
    welds,
    { head: 'Stage', text: ({ stage }) => stage },
    {
      head: 'Result',
      text: ({ words }) => words,
      cell: ({ words, stands }, width) => paragraph(words, stands ? type.body : type.soft, width),
    },
    statusColumn(composition),
    { head: 'Qty', text: (line) => String(line.welds.length), align: 'right' },
    drawing,
    {
      head: 'Welder',
      text: weldersText,
      measure: (line) => Math.min(WIDEST_WELDERS, widthOf(weldersText(line), type.body)),
    },
  ];
}

/** Across the table under the row's cells, since a column would leave the welds too little room. */
function remarksCell(
  { type, width }: Composition,
  { remarks, finding }: DailyLine,
  row: Row,
): Cell {
  const text = joinParts(remarks, finding.length <= LONGEST_FINDING && finding);
  const tallest = row.cells
    .map(({ strips }) => strips)
    .reduce((a, b) => (heightOf(b) > heightOf(a) ? b : a));
  const above = tallest.map(({ height }) => gap(height));
  return { x: INSET, strips: [...above, ...paragraph(text, type.small, width - 2 * INSET)] };
}

/** Where the pins of welds with no record lead. */
const targets = (weldIds: readonly Id[]): Strip => ({
  height: 0,
  draw: (canvas, _, top) => weldIds.forEach((id) => canvas.target(recordTarget(id), top)),
});

export async function writeResults(composition: Composition): Promise<void> {
  const { snapshot, progress } = composition;
  const items = await dailyLines(snapshot, progress);
  if (items.length === 0) return writeText(composition, TITLE, noResults(snapshot));

  const { head, rowOf } = await layOutTable(composition, {
    items,
    columns: columnsOf(composition),
  });
  const linked = (line: DailyLine): Row => {
    const row = rowOf(line);
    const bare = line.welds.flatMap((weld) => (hasRecord(weld, snapshot) ? [] : weld.id));
    const hasOneRecord = line.welds.length === 1 && bare.length === 0;
    return {
      ...row,
      cells: [...row.cells, remarksCell(composition, line, row), { x: 0, strips: [targets(bare)] }],
      link: hasOneRecord ? recordTarget(line.welds[0].id) : undefined,
    };
  };
  await writeRows(composition, {
    title: TITLE,
    note: totals(snapshot),
    head,
    items,
    rowOf: linked,
  });
}
