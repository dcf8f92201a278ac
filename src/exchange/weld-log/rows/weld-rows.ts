import { MAX_TEXT_LENGTH, MAX_WELD_ID_LENGTH } from '@/domain/size-limits';
import { during, mapInSlices, type Pause } from '@/domain/slices';
import { weldIdKey } from '@/domain/weld-ids';
import type { ColumnRoles, RowRemark } from '@/domain/weld-log';
import { countOf } from '@/domain/wording';

import type { Header } from '../columns/header';
import { meaningOf } from '../columns/heading-meaning';
import { isOwnLayout } from '../own-layout';
import { textOf, type Cell, type Table, type TableRow } from '../table';
import { isDitto, saysNothing } from './cell-values';

export const ONLY_AN_ID = 'only a number';

const FOOTER =
  /^\W*((grand |sub ?-?)?totals?|summe|gesamt|totaal|totale|count|legend|notes?|remarks|signature|signed|page|prepared|checked|approved|reviewed|inspected|verified|witnessed|inspector|client|contractor|company|name|date|end of)(?![\p{L}-])/iu;
const TOTAL = /^\W*((grand |sub ?-?)?totals?|summe|gesamt|totaal|totale)(?![\p{L}-])/iu;

export interface RowOptions {
  /** Rows that hold nothing but an ID are usually numbered ahead, and are no welds yet. */
  takesBareIds?: boolean;
  /** For a log that names each drawing only on its first row. */
  fillsDrawingDown?: boolean;
}

/** Fills in what a row leaves to the one above. */
function carriedDown(
  rows: TableRow[],
  columns: ColumnRoles,
  options: RowOptions,
  pause: Pause,
): Promise<TableRow[]> {
  const above: (Cell | undefined)[] = [];
  return mapInSlices(rows, pause, (row) => {
    let { cells } = row;
    columns.forEach((role, column) => {
      if (!role || role.field === 'code') return;
      const text = textOf(cells[column]);
      const isLeftBlank = text === '' && role.field === 'drawing' && options.fillsDrawingDown;
      if (isLeftBlank || isDitto(text))
        cells = Object.assign([...cells], { [column]: above[column] });
      else above[column] = cells[column];
    });
    return cells === row.cells ? row : { ...row, cells };
  });
}

/** Sorts the rows under the header into those that are welds and those that are not. */
export async function weldRows(
  table: Table,
  header: Header,
  columns: ColumnRoles,
  options: RowOptions,
  pause: Pause,
): Promise<{ rows: TableRow[]; skipped: RowRemark[] }> {
  const isOwn = isOwnLayout(header.headings);
  const id = columns.findIndex((role) => role?.field === 'code');
  const others = columns.flatMap((role, column) => (role && column !== id ? column : []));
  const body = table.rows.slice(header.index + 1);
  const headerRows = table.rows.slice(Math.max(0, header.index - 2), header.index + 1);
  const width = Math.max(...headerRows.map(({ cells }) => cells.length));
  const filledIn = ({ cells }: TableRow): string[] =>
    others
      .map((column) => textOf(cells[column]))
      .filter((text) => text !== '0' && !saysNothing(text));
  const isListOfIds = !body.some((row) => row.cells[id] && filledIn(row).length > 0);
  const topRows = new Set(table.rows.slice(0, header.index + 1).map(signature));
  function signature({ cells }: TableRow): string {
    return [id, ...others].map((column) => textOf(cells[column]).toUpperCase()).join('\t');
  }

  /** Null for a weld, and '' for a row that has nothing in the log's columns. */
  function objection(row: TableRow): string | null {
    const code = textOf(row.cells[id]);
    const filled = filledIn(row);
    if (code === '' && filled.length === 0) return '';
    if (code.length > MAX_WELD_ID_LENGTH) return 'too long for a weld ID';
    if (filled.some(({ length }) => length > MAX_TEXT_LENGTH)) {
      return `a cell of over ${countOf(MAX_TEXT_LENGTH, 'character')}`;
    }
    if (isOwn) return weldIdKey(code) === '' ? 'no weld ID' : null;
    const isHeading = !/\d/.test(code) && code.length > 1 && meaningOf(code)?.field === 'code';
    if (isHeading || topRows.has(signature(row))) return 'the headings again';
    const first = textOf(row.cells.find(Boolean));
    const isProse = code.endsWith(':') || code.split(/\s+/).length > 4;
    if (FOOTER.test(code) || TOTAL.test(first) || isProse) return 'a total or a note';
    if (weldIdKey(code) === '' || saysNothing(code) || isDitto(code)) return 'no weld ID';
    if (table.isText && row.cells.slice(width).some(Boolean)) {
      return 'more cells than headings, so its values may have shifted';
    }
    if (filled.length > 0) return null;
    if (row.spans?.has(id + 1) || /^\p{L}{4,}\s/u.test(code)) return 'a total or a note';
    return isListOfIds || options.takesBareIds ? null : ONLY_AN_ID;
  }

  const [rows, skipped]: [TableRow[], RowRemark[]] = [[], []];
  await mapInSlices(body, during(pause, 0, 0.8), (row) => {
    const reason = objection(row);
    if (reason) skipped.push({ row: row.number, reason });
    if (reason === null) rows.push(row);
  });
  if (isOwn) return { rows, skipped };
  return { rows: await carriedDown(rows, columns, options, during(pause, 0.8, 1)), skipped };
}
