import { MAX_TEXT_LENGTH, MAX_WELD_ID_LENGTH } from '@/domain/records/size-limits';
import { countOf } from '@/domain/records/wording';
import type { LogField } from '@/domain/weld-log/weld-log';
import { weldIdKey } from '@/domain/welds/weld-ids';

import { isDitto, saysNothing } from '../cells/cell-values';
import { columnsFor, isUnderstood } from '../columns/columns-for';
import { meaningOf } from '../columns/heading-meaning';
import type { Layout } from '../columns/layout';
import { isOwnLayout } from '../own-layout';
import { textOf, type TableRow } from '../table';
import { leftOutReason } from './left-out-cells';

export const ONLY_AN_ID = 'only a number';
export const NO_ID = 'no weld ID';
export const [HEADINGS_AGAIN, A_NOTE] = ['the headings again', 'a total or a note'];
/** Without these, a row could be taken for another weld's. */
const PLACE_FIELDS: LogField[] = ['drawing', 'sheet', 'line'];

const FOOTER =
  /^\W*((grand |sub ?-?)?totals?|summe|gesamt|totaal|totale|count|legend|notes?|remarks|signature|signed|page|prepared|checked|approved|reviewed|inspected|verified|witnessed|inspector|client|contractor|company|name|date|end of)(?![\p{L}-])/iu;
const TOTAL = /^\W*((grand |sub ?-?)?totals?|summe|gesamt|totaal|totale)(?![\p{L}-])/iu;

/**
 * Returns a function that says why a row is no weld: null for a weld, and '' for a row that has
 * nothing in the log's columns.
 */
export function rowChecker({ table, header, columns }: Layout): (row: TableRow) => string | null {
  const isOwn = isOwnLayout(header.headings);
  const id = columns.findIndex((role) => role?.field === 'code');
  const others = columns.flatMap((role, column) =>
    isUnderstood(role) && column !== id ? column : [],
  );
  const places = columnsFor(columns, PLACE_FIELDS);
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

  return (row) => {
    const code = textOf(row.cells[id]);
    const filled = filledIn(row);
    const lost = row.leftOut?.filter(({ column }) => columns[column] && !row.cells[column]) ?? [];
    const lostId = lost.find(({ column }) => column === id);
    if (lostId) return leftOutReason(row, lostId);
    if (code === '' && filled.length === 0) return '';
    if (code.length > MAX_WELD_ID_LENGTH) return 'too long for a weld ID';
    if (columns.some((role, at) => role && textOf(row.cells[at]).length > MAX_TEXT_LENGTH)) {
      return `a cell of over ${countOf(MAX_TEXT_LENGTH, 'character')}`;
    }
    if (isOwn) return weldIdKey(code) === '' ? NO_ID : null;
    const isHeading = !/\d/.test(code) && code.length > 1 && meaningOf(code)?.field === 'code';
    if (isHeading || topRows.has(signature(row))) return HEADINGS_AGAIN;
    const isTotal = [row.cells.find(Boolean), ...places.map((at) => row.cells[at])].some((cell) =>
      TOTAL.test(textOf(cell)),
    );
    const isProse = code.endsWith(':') || code.split(/\s+/).length > 4;
    if (FOOTER.test(code) || isTotal || isProse) return A_NOTE;
    if (weldIdKey(code) === '' || saysNothing(code) || isDitto(code)) return NO_ID;
    if (table.isText && row.cells.slice(width).some(Boolean)) {
      return 'more cells than headings, so its values may have shifted';
    }
    const lostPlace = lost.find(({ column }) => places.includes(column));
    if (lostPlace) return leftOutReason(row, lostPlace);
    if (filled.length > 0) return null;
    if (lost[0]) return leftOutReason(row, lost[0]);
    if (row.spans?.has(id + 1) || /^\p{L}{4,}\s/u.test(code)) return A_NOTE;
    return isListOfIds ? null : ONLY_AN_ID;
  };
}
