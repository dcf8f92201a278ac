// Warnings about rows that are imported, but that the user should check.
import type { LoggedWeld, RowRemark } from '@/domain/weld-log/weld-log';

import { isUnderstood } from '../columns/columns-for';
import type { Layout } from '../columns/layout';
import { soundsRejected } from '../columns/verdicts';
import { isOwnLayout } from '../own-layout';
import { columnLetter, textOf, type TableRow } from '../table';

/** With more different values, a column holds no verdicts. */
const MOST_WORDS = 30;

/** Opened under the other order, a log's dates up to the 12th are swapped and the rest stay text. */
export function swappedDates(rows: TableRow[], column: number): RowRemark[] {
  const real = rows.flatMap(({ cells: { [column]: cell }, number }) =>
    typeof cell === 'object' && cell.day ? { row: number, day: Number(cell.day.slice(8)) } : [],
  );
  const hasText = rows.some(({ cells: { [column]: cell } }) => {
    return (
      typeof cell === 'string' && /^(1[3-9]|[23]\d)\/\d\d?\/|^\d\d?\/(1[3-9]|[23]\d)\//.test(cell)
    );
  });
  if (!hasText || real.some(({ day }) => day > 12)) return [];
  const reason = 'the spreadsheet may have swapped the day and the month of this date';
  return real.map(({ row }) => ({ row, reason }));
}

/** A printed form may carry on in a second set of columns. */
export function secondTable({ table, header }: Layout, id: number): RowRemark[] {
  const { headings, index } = header;
  const twin = headings.findIndex(
    (heading, at) => at !== id && heading !== '' && heading === headings[id],
  );
  const reason = `column ${columnLetter(Math.max(twin, 0))} has the heading of the weld IDs too, and its table is not read`;
  return twin < 0 ? [] : [{ row: table.rows[index]?.number ?? 1, reason }];
}

/** Such as a Final Status of Rejected, where every result that is read is good. */
export function unreadRejects(
  { header, columns }: Layout,
  rows: readonly { row: TableRow; weld: LoggedWeld }[],
): RowRemark[] {
  if (isOwnLayout(header.headings)) return [];
  return header.meanings.flatMap((meaning, column) => {
    if (
      isUnderstood(columns[column]) ||
      (meaning && !['status', 'result', 'bare'].includes(meaning.field))
    )
      return [];
    const words = new Set<string>();
    for (const { row } of rows) {
      const cell = row.cells[column];
      if (cell && words.add(textOf(cell)).size > MOST_WORDS) return [];
    }
    const rejects = new Set([...words].filter(soundsRejected));
    if (rejects.size === 0) return [];
    return rows.flatMap(({ row, weld }) => {
      const text = textOf(row.cells[column]);
      if (!rejects.has(text) || weld.results.some(({ word }) => soundsRejected(word))) return [];
      return {
        row: row.number,
        reason: `“${text}” under ${header.headings[column]} is not imported${columns[column] ? ' as a result' : ''}`,
      };
    });
  });
}
