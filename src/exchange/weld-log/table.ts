import type { CalendarDate } from '@/lib/dates';

import type { CodePageSample } from './code-pages';

/** The text that a spreadsheet shows. One that holds a real date gives that too. */
export type Cell = string | { text: string; day: CalendarDate | null };

/** What a cell holds that is not read as its value. */
export interface LeftOut {
  column: number;
  /** A `formula` has no saved value, and a `date` stands where something else was typed. */
  cause: 'struck' | 'formula' | 'error' | 'date';
  text: string;
}

export interface TableRow {
  /** As the spreadsheet numbers it, from 1. */
  number: number;
  cells: (Cell | undefined)[];
  /** The columns whose cell is merged with the one above, and repeats it. */
  continued?: number[];
  /** For a column whose cell is merged with others to its left, the first of them. */
  spans?: Map<number, number>;
  leftOut?: LeftOut[];
  /** By hand, or by a filter. */
  isHidden?: boolean;
}

/** A worksheet, or a text file. */
export interface Table {
  name: string;
  /** Only the non-empty rows. */
  rows: TableRow[];
  isHidden: boolean;
  /** In a text file, a stray separator shifts the rest of its row. */
  isText: boolean;
  /** Where the workbook counts its dates from 1904. */
  is1904?: boolean;
  hiddenColumns?: ReadonlySet<number>;
  /**
   * Set where strikethrough cannot be detected: anywhere in this kind of file, or where a rule
   * applies it.
   */
  undetectedStrikes?: 'all' | 'conditional';
  /** For text whose code page had to be guessed. */
  codePages?: CodePageSample[];
  /** The names of joined worksheets. Each adds a `WORKSHEET_SPAN` to its rows' numbers. */
  parts?: string[];
}

/** Columns beyond these are not read. */
export const MOST_COLUMNS = 1000;

/** More than a worksheet has rows. */
export const WORKSHEET_SPAN = 2 ** 21;

/** `12`, or among several worksheets `12 of June`; with `last`, `12–15 of June`. */
export function rowPlace(row: number, { parts }: Pick<Table, 'parts'>, last = row): string {
  const numbers = [...new Set([row % WORKSHEET_SPAN, last % WORKSHEET_SPAN])].join('–');
  const worksheet = parts?.[Math.floor(row / WORKSHEET_SPAN) - 1];
  return worksheet ? `${numbers} of ${worksheet}` : numbers;
}

export const textOf = (cell: Cell | undefined): string =>
  typeof cell === 'object' ? cell.text : (cell ?? '');

/** `A`, `B`, … `AA` */
export const columnLetter = (index: number): string =>
  (index >= 26 ? columnLetter(Math.floor(index / 26) - 1) : '') +
  String.fromCharCode(65 + (index % 26));

/** `C12`; in a table of several worksheets, `C12 of June`. */
export const cellAddress = (
  row: number,
  column: number,
  table: Pick<Table, 'parts'> = {},
): string => columnLetter(column) + rowPlace(row, table);
