// Cells whose values are not imported, and how the preview names them.
import type { ColumnRoles, LogField } from '@/domain/weld-log/weld-log';

import { DATE_FIELDS } from '../cells/log-dates';
import { cellAddress, textOf, type Cell, type LeftOut, type TableRow } from '../table';

/** How a spreadsheet saves, as text, the date that it made of `1-2` or `5/16`. */
const SAVED_AS_DATE =
  /^(\d\d?-(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)|(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)-\d\d)$/;
/** Some spreadsheets make a date of it and still show it as it was typed. */
const SHOWN_AS_TYPED = /^[1-9]\d?[-/.][1-9]\d?$/;
const MAY_BE_DATES: LogField[] = [...DATE_FIELDS, 'result', 'remarks', 'own'];

/** Returns a function that leaves out of a row each ID, size or code that has become a date. */
export function strayDateRemover(
  columns: ColumnRoles,
  trustsText: boolean,
): (row: TableRow) => TableRow {
  const checked = columns.flatMap((role, at) =>
    role && !MAY_BE_DATES.includes(role.field) ? at : [],
  );
  const isDate = (cell: Cell = ''): boolean =>
    typeof cell === 'string'
      ? !trustsText && SAVED_AS_DATE.test(cell)
      : cell.day !== null && !SHOWN_AS_TYPED.test(cell.text);
  return (row) => {
    const strays = checked.filter((column) => isDate(row.cells[column]));
    if (strays.length === 0) return row;
    const dates = strays.map((column): LeftOut => ({
      column,
      cause: 'date',
      text: textOf(row.cells[column]),
    }));
    return {
      ...row,
      cells: row.cells.map((cell, column) => (strays.includes(column) ? '' : cell)),
      leftOut: [...(row.leftOut ?? []), ...dates],
    };
  };
}

const LONGEST_QUOTE = 60;

export function leftOutReason({ number }: TableRow, { column, cause, text }: LeftOut): string {
  const [cell, quoted] = [cellAddress(number, column), `“${text.slice(0, LONGEST_QUOTE)}”`];
  return {
    struck: `${quoted} in ${cell} is struck out`,
    formula: `${cell} holds a formula with no saved value`,
    error: `${cell} shows the error ${text}`,
    date: `the spreadsheet has turned ${cell} into the date ${quoted}`,
  }[cause];
}
