import type { CalendarDate } from '@/domain/dates';
import { MAX_LOG_WELDS } from '@/domain/size-limits';
import { during, mapInSlices, noPause } from '@/domain/slices';
import type { ColumnRoles, LoggedWeld, RowRemark } from '@/domain/weld-log';

import { tooManyWelds } from './files/refusals';
import type { Layout } from './layout';
import { dateReader, type DateQuestion } from './rows/date-order';
import type { DateOrder } from './rows/log-dates';
import { joinRepeats } from './rows/repeated-rows';
import { weldReader } from './rows/weld-reader';
import { weldRows, type RowOptions } from './rows/weld-rows';
import { columnLetter, type TableRow } from './table';

export interface ReadOptions extends RowOptions {
  today: CalendarDate;
  dateOrder?: DateOrder;
}

export interface ResultWord {
  key: string;
  word: string;
  count: number;
}

export interface Reading {
  welds: LoggedWeld[];
  skipped: RowRemark[];
  /** Rows that are read, with something that the user should know. */
  warnings: RowRemark[];
  dateQuestion: DateQuestion | null;
  /** Commonest first. */
  words: ResultWord[];
}

const DATE_FIELDS = ['weldDate', 'resultDate', 'cutOutOn'];

export const byRow = (a: RowRemark, b: RowRemark): number => a.row - b.row;

const dateColumns = (columns: ColumnRoles): number[] =>
  columns.flatMap((role, column) => (role && DATE_FIELDS.includes(role.field) ? column : []));

/** Opened under the other order, a log's dates up to the 12th are swapped and the rest stay text. */
function swappedDates(rows: TableRow[], column: number): RowRemark[] {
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
function secondTable({ table, header }: Layout, id: number): RowRemark[] {
  const { headings, index } = header;
  const twin = headings.findIndex(
    (heading, at) => at !== id && heading !== '' && heading === headings[id],
  );
  const reason = `column ${columnLetter(Math.max(twin, 0))} has the heading of the weld IDs too, and its table is not read`;
  return twin < 0 ? [] : [{ row: table.rows[index]?.number ?? 1, reason }];
}

function wordsOf(welds: readonly LoggedWeld[]): ResultWord[] {
  const words = new Map<string, ResultWord>();
  for (const { wordKey: key, word, stated } of welds.flatMap(({ results }) => results)) {
    if (stated) continue;
    const known = words.get(key) ?? { key, word, count: 0 };
    words.set(key, { ...known, count: known.count + 1 });
  }
  return [...words.values()].sort((a, b) => b.count - a.count);
}

/** What the log says, read by that layout. It knows nothing of the project. */
export async function readLog(
  { table, header, columns }: Layout,
  options: ReadOptions,
  pause = noPause,
): Promise<Reading> {
  const id = columns.findIndex((role) => role?.field === 'code');
  if (id < 0) return { welds: [], skipped: [], warnings: [], dateQuestion: null, words: [] };
  const { rows, skipped } = await weldRows(table, header, columns, options, during(pause, 0, 0.3));
  if (rows.length > MAX_LOG_WELDS) throw tooManyWelds();

  const { today, dateOrder: answer } = options;
  const dated = dateColumns(columns);
  const dates = dateReader(
    dated.flatMap((column) => rows.flatMap(({ cells }) => cells[column] ?? [])),
    { answer, today, is1904: table.is1904 },
  );
  const warnings = dated.flatMap((column) => swappedDates(rows, column));
  warnings.push(...secondTable({ table, header, columns }, id));
  const warn = (remark: RowRemark): void => void warnings.push(remark);
  const continued = rows.filter((row) => row.continued?.includes(id)).map((row) => row.number);
  const readRow = weldReader({ headings: header.headings, columns, dates, today, warn });
  const welds = await mapInSlices(rows, during(pause, 0.3, 0.9), readRow);
  const joined = await joinRepeats(welds, table, new Set(continued), during(pause, 0.9, 1));
  return {
    welds: joined.welds,
    skipped: [...skipped, ...joined.skipped].sort(byRow),
    warnings: [...warnings, ...joined.warnings].sort(byRow),
    dateQuestion: dates.question,
    words: wordsOf(joined.welds),
  };
}
