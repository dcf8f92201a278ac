import type { Range } from '@e965/xlsx';

import { MOST_COLUMNS, textOf, type Cell, type LeftOut, type Table, type TableRow } from '../table';
import { MAX_ROWS, tooManyWelds } from './refusals';
import { inFont, shownNumber, shownText, type CellStyle, type TextRun } from './shown-cell';

/** Merged cells further apart than this are decoration. */
const WIDEST_SPAN = 64;

/** It visits only the rows that hold something, however far a range reaches. */
function applyMerges(rows: TableRow[], merges: Range[]): void {
  const positions = new Map(
    merges.length > 0 ? rows.map(({ number }, at) => [number - 1, at]) : [],
  );
  const mergedUntil: number[] = [];
  for (const { s: start, e: end } of merges.sort((a, b) => a.s.r - b.s.r)) {
    let at = positions.get(start.r) ?? -1;
    const top = rows[at];
    const cell = top?.cells[start.c];
    if (!top || !cell || start.r <= (mergedUntil[start.c] ?? -1)) continue;
    mergedUntil[start.c] = end.r;
    for (let column = start.c + 1; column <= Math.min(end.c, start.c + WIDEST_SPAN); column++) {
      (top.spans ??= new Map()).set(column, start.c);
    }
    for (let row; (row = rows[++at]) && row.number <= end.r + 1;) {
      row.cells[start.c] = cell;
      (row.continued ??= []).push(start.c);
    }
  }
}

/** Takes a worksheet's cells as its file stores them, and returns the table that it shows. */
export class TableBuilder {
  private readonly rows: TableRow[] = [];
  private readonly hiddenColumns = new Set<number>();
  /** Formatting is slow, and a log repeats its dates and sizes. */
  private readonly numbers = new Map<string, Cell>();
  private row: TableRow = { number: 1, cells: [] };

  constructor(private readonly is1904: boolean) {}

  startRow(number: number, isHidden: boolean): void {
    this.row = isHidden ? { number, cells: [], isHidden } : { number, cells: [] };
  }

  hideColumns(first: number, last: number): void {
    for (let at = Math.max(first, 0); at <= last && at < MOST_COLUMNS; at++)
      this.hiddenColumns.add(at);
  }

  addText(column: number, runs: readonly TextRun[], style: CellStyle): void {
    let kept = '';
    let struck = '';
    for (const { text, font = style.font } of runs) {
      if (font.isStruck) struck += text;
      else kept += inFont(text, font);
    }
    if (struck.trim()) {
      this.leaveOut({ column, cause: 'struck', text: struck.trim() });
      kept = kept.replace(/ {2,}/g, ' ');
    }
    this.add(column, shownText(kept, style.format));
  }

  addNumber(column: number, value: number, { format, font }: CellStyle, isFormula: boolean): void {
    // A formula that refers to an empty cell gives 0.
    if (isFormula && value === 0) return;
    const key = `${value} ${typeof format} ${format}`;
    const cell = this.numbers.get(key) ?? shownNumber(value, format, this.is1904);
    this.numbers.set(key, cell);
    if (font.isStruck) this.leaveOut({ column, cause: 'struck', text: textOf(cell) });
    else this.add(column, cell);
  }

  addError(column: number, text: string): void {
    // #N/A only means that a lookup has no value yet, so it is not reported.
    if (text !== '#N/A') this.leaveOut({ column, cause: 'error', text });
  }

  leaveOut(part: LeftOut): void {
    if (part.column < MOST_COLUMNS) (this.keptRow().leftOut ??= []).push(part);
  }

  finish(
    merges: Range[],
    worksheet: Pick<Table, 'name' | 'isHidden' | 'undetectedStrikes'>,
  ): Table {
    const { rows, hiddenColumns, is1904 } = this;
    rows.sort((a, b) => a.number - b.number);
    applyMerges(rows, merges);
    return { ...worksheet, rows, hiddenColumns, is1904, isText: false };
  }

  private add(column: number, cell: Cell): void {
    if (cell && column < MOST_COLUMNS) this.keptRow().cells[column] = cell;
  }

  private keptRow(): TableRow {
    const { rows, row } = this;
    if (rows[rows.length - 1] !== row && rows.push(row) > MAX_ROWS) throw tooManyWelds();
    return row;
  }
}
