// Removes what other programs leave in a cell's text that nobody typed.
import { weldFieldsWhere } from '@/domain/records/weld-fields';
import type { ColumnRoles, LogField } from '@/domain/weld-log/weld-log';

import { textOf, type Cell, type TableRow } from '../table';

const INVISIBLE = /[\0-\x08\x0b-\x1f\x7f\u00AD\u200B\u2060\uFEFF]/g;
const PLAIN = /^[ -~]*$/;
const WITH_POINT = /^\d+\.0$/;
const CODES: LogField[] = [
  'code',
  'sheet',
  'reportNumber',
  ...weldFieldsWhere(({ kind }) => kind === 'welders' || kind === 'list'),
];

/** Databases write a line break as a vertical tab, and macOS an accent apart from its letter. */
const asSeen = (text: string): string =>
  PLAIN.test(text)
    ? text
    : text
        .replaceAll('\v', '\n')
        .replaceAll('\u00A0', ' ')
        .replace(INVISIBLE, '')
        .normalize()
        .trim();

/** Returns a function that tidies one of those rows. */
export function textTidier(
  rows: readonly TableRow[],
  columns: ColumnRoles,
  isText: boolean,
): (row: TableRow) => TableRow {
  // A script that takes a column of codes for numbers writes every one of them as 12.0.
  const hasPoints = columns.map((role, column) => {
    if (!isText || !role || !CODES.includes(role.field)) return false;
    return rows.every(({ cells }) => {
      const text = textOf(cells[column]);
      return WITH_POINT.test(text) || !/\d/.test(text);
    });
  });
  const tidied = (cell: Cell | undefined, column: number): Cell | undefined => {
    if (typeof cell !== 'string' || !columns[column]) return cell;
    return hasPoints[column] && WITH_POINT.test(cell) ? cell.slice(0, -2) : asSeen(cell);
  };
  return (row) =>
    row.cells.some((cell, column) => tidied(cell, column) !== cell)
      ? { ...row, cells: row.cells.map(tidied) }
      : row;
}
