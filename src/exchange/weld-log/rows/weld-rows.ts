import type { RowRemark } from '@/domain/weld-log/weld-log';
import { mapInSlices, type Progress } from '@/lib/progress';

import { columnsFor } from '../columns/columns-for';
import type { Layout } from '../columns/layout';
import { isOwnLayout } from '../own-layout';
import { textOf, type TableRow } from '../table';
import { carriedDown } from './carry-down';
import { strayDateRemover } from './left-out-cells';
import { A_NOTE, HEADINGS_AGAIN, NO_ID, ONLY_AN_ID, rowChecker } from './row-checker';
import { textTidier } from '../cells/plain-text';

export { ONLY_AN_ID };

export interface RowOptions {
  /** Rows that hold nothing but an ID are usually numbered ahead, and are no welds yet. */
  takesBareIds?: boolean;
  /** For a log that names each drawing only on its first row. */
  fillsDrawingDown?: boolean;
  /** Until the user has said, hidden rows are left out. */
  takesHiddenRows?: boolean;
}

export interface WeldRows {
  rows: TableRow[];
  skipped: RowRemark[];
  /** How many hidden rows hold a weld, whether they are imported or not. */
  hiddenCount: number;
  /** Rows, imported or not, with a cell whose value was left out. */
  incomplete: TableRow[];
  /** Rows with a result and no ID, as a merged ID cell leaves when it is saved as text. */
  strayResults: number[];
  /** By a weld's row, what stands between it and the last weld, such as the next drawing's name. */
  subheadings: Map<number, string>;
}

/** Sorts the rows under the header into those that are welds and those that are not. */
export async function weldRows(
  layout: Layout,
  options: RowOptions,
  progress: Progress,
): Promise<WeldRows> {
  const { table, header, columns } = layout;
  const isOwn = isOwnLayout(header.headings);
  const id = columns.findIndex((role) => role?.field === 'code');
  const results = columnsFor(columns, ['result']);
  const body = table.rows.slice(header.index + 1);
  const objection = rowChecker(layout);
  const tidied = textTidier(body, columns, table.isText);
  const withoutStrayDates = strayDateRemover(columns, isOwn);
  const withValuesAbove = carriedDown(columns, Boolean(options.fillsDrawingDown));
  const sorted: WeldRows = {
    rows: [],
    skipped: [],
    hiddenCount: 0,
    incomplete: [],
    strayResults: [],
    subheadings: new Map(),
  };
  let subheading = '';
  const prefixOf = (row?: TableRow): string => textOf(row?.cells[id]).replace(/\d.*/, '#');
  const continuesIds = (row: TableRow): boolean => prefixOf(row) === prefixOf(sorted.rows.at(-1));
  await mapInSlices(body, progress, (stored) => {
    let row = withoutStrayDates(isOwn ? stored : tidied(stored));
    let reason = objection(row);
    if (reason === ONLY_AN_ID && options.takesBareIds) reason = null;
    if (reason !== HEADINGS_AGAIN && reason !== A_NOTE && reason !== '') {
      // A row that is skipped can still be the one that a ditto mark points to.
      if (!isOwn && reason !== ONLY_AN_ID) row = withValuesAbove(row);
      if (row.leftOut) sorted.incomplete.push(row);
    }
    if (reason === null && row.isHidden) {
      sorted.hiddenCount++;
      if (!options.takesHiddenRows) reason = 'hidden in the spreadsheet';
    }
    if (reason) sorted.skipped.push({ row: row.number, reason });
    if (reason === NO_ID && results.some((column) => row.cells[column])) {
      sorted.strayResults.push(row.number);
    } else if (
      reason === NO_ID ||
      reason === A_NOTE ||
      (reason === ONLY_AN_ID && !continuesIds(row))
    ) {
      subheading = row.cells.map(textOf).filter(Boolean).join(' ');
    }
    if (reason !== null) return;
    sorted.rows.push(row);
    if (subheading) sorted.subheadings.set(row.number, subheading);
    subheading = '';
  });
  return sorted;
}
