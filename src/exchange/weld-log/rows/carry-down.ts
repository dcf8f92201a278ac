import type { ColumnRoles } from '@/domain/weld-log/weld-log';

import { isDitto } from '../cells/cell-values';
import { columnsFor } from '../columns/columns-for';
import { textOf, type Cell, type TableRow } from '../table';

/**
 * Returns a function to call on each row in order. It fills in values from the row above: ditto
 * marks and, if asked, a blank drawing with its sheet and line.
 */
export function carriedDown(
  columns: ColumnRoles,
  fillsDrawing: boolean,
): (row: TableRow) => TableRow {
  const drawings = columnsFor(columns, ['drawing']);
  const parts = columnsFor(columns, ['sheet', 'line']);
  const above: (Cell | undefined)[] = [];
  return (row) => {
    let { cells } = row;
    const isFilledDown = (column: number): boolean =>
      drawings.includes(column) ||
      (parts.includes(column) && !drawings.some((at) => row.cells[at]));
    columns.forEach((role, column) => {
      if (!role || role.field === 'code') return;
      const text = textOf(cells[column]);
      if (text === '' ? fillsDrawing && isFilledDown(column) : isDitto(text)) {
        cells = Object.assign([...cells], { [column]: above[column] });
      } else above[column] = cells[column];
    });
    return cells === row.cells ? row : { ...row, cells };
  };
}
