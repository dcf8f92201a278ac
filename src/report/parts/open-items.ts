import { countOf } from '@/domain/records/wording';
import { followUpDay } from '@/domain/reports/report';
import { openItemsOf, type OpenItem } from '@/domain/reports/report-open-items';
import { formatDate } from '@/lib/dates';

import { recordTarget, type Composition } from '../composition';
import { INSET, RULE } from '../house-style';
import { heading } from './headings';
import { KEY_WIDTH, statusKey } from './status-key';
import { layOutTable, type Column } from './table';
import type { TableRows } from './table-flow';
import { breakLines, shorten } from '../layout/lines';
import { rowHeight, rowsHeight, type Row } from '../layout/rows';
import { paragraph, type Strip } from '../layout/strips';
import type { TextStyle } from '../pdf/canvas';

const TITLE = 'Open items';
const REST_TITLE = 'Further open items';
/** At least this many open items precede the summary, even if that moves it to the next page. */
const FEWEST_FIRST = 3;

export function twoLines(text: string, style: TextStyle, width: number): Strip[] {
  const [first, ...rest] = breakLines(text.replace(/\s+/g, ' '), style, width);
  return [first, shorten(rest.join(' '), style, width)].flatMap((line) =>
    paragraph(line, style, width),
  );
}

/** What is open, without the weld. */
export function itemColumns(composition: Composition): Column<OpenItem>[] {
  const { snapshot, type, status } = composition;
  const today = followUpDay(snapshot);
  return [
    {
      head: 'Stage',
      text: ({ result }) => result,
      cell: ({ statusId, result: words }, width) =>
        statusKey(composition, status(statusId), width, { words }),
      extraWidth: KEY_WIDTH,
    },
    {
      head: 'Finding',
      text: ({ finding }) => finding,
      cell: ({ finding }, width) => twoLines(finding, type.body, width),
    },
    {
      head: 'Follow-up',
      text: ({ followUpDate: day }) => day && `${formatDate(day)}${day < today ? ', overdue' : ''}`,
    },
  ];
}

export function openItemColumns(composition: Composition): Column<OpenItem>[] {
  const { type, names } = composition;
  return [
    { head: 'Weld', text: ({ weld }) => weld.code, style: type.strong },
    { head: 'Drawing', text: ({ weld }) => names.drawing(weld.drawingId) ?? weld.loggedDrawing },
    ...itemColumns(composition),
  ];
}

const lineRow = ({ type, width }: Composition, text: string): Row => ({
  cells: [{ x: INSET, strips: paragraph(text, type.strong, width - 2 * INSET) }],
  padding: 3,
  ruleBelow: RULE.hair,
});

/** The heading and as many lines as `room` holds, then a table of any that are left. */
export async function openItemRows(
  composition: Composition,
  room: number,
): Promise<{ rows: Row[]; shown: number; rest?: TableRows<OpenItem> }> {
  const items = openItemsOf(composition.snapshot);
  if (items.length === 0)
    return { rows: [heading(composition, TITLE, 'None on the welds of this report.')], shown: 0 };

  const weldCount = new Set(items.map(({ weld }) => weld)).size;
  const note = `${countOf(items.length, 'item')} on ${countOf(weldCount, 'weld')} of this report`;
  const { head, rowOf } = await layOutTable(composition, {
    items,
    columns: openItemColumns(composition),
    link: ({ weld }) => recordTarget(weld.id),
  });
  const top = [heading(composition, TITLE, note), head];
  const lines: Row[] = [];
  const moreHeight = rowHeight(lineRow(composition, REST_TITLE));
  let left = room - rowsHeight(top) - moreHeight;
  for (const item of items) {
    const row = rowOf(item);
    // The last item may take the place of the line that would count it.
    const extra = rowHeight(row) - (item === items.at(-1) ? moreHeight : 0);
    if (extra > 0 && (left -= extra) < 0 && lines.length >= FEWEST_FIRST) break;
    lines.push(row);
  }
  const [shown, rest] = [lines.length, items.slice(lines.length)];
  if (rest.length === 0) return { rows: [...top, ...lines], shown };
  const more = lineRow(
    composition,
    `And ${countOf(rest.length, 'more', 'more')}, listed after the contents.`,
  );
  return {
    rows: [...top, ...lines, { ...more, link: REST_TITLE }],
    shown,
    rest: { title: REST_TITLE, head, rowOf, items: rest },
  };
}
