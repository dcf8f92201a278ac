import { read, SSF, type CellObject, type Range, type WorkBook } from '@e965/xlsx';

import { dayOfSerial } from '../rows/log-dates';
import type { Cell, Table, TableRow } from '../table';
import { locked, MAX_ROWS, tooManyWelds } from './refusals';

/** Merged cells further apart than this are decoration. */
const WIDEST_SPAN = 64;

function cellOf({ t, v, w, z, f }: CellObject, is1904: boolean): Cell {
  // An error, and the 0 that a formula makes of an empty cell, say nothing about a weld.
  if (t === 'e' || t === 'z' || (f !== undefined && v === 0)) return '';
  if (t === 's') return String(v).replace(/\r\n?/g, '\n').trim();
  const text = (w ?? String(v)).trim().replace(/ {2,}/g, ' ');
  if (typeof v !== 'number') return text;
  if (z && SSF.is_date(z)) return { text, day: dayOfSerial(v, is1904) };
  // With no format of its own, a long heat number would lose its last digits.
  return (z ?? 'General') === 'General' && Number.isSafeInteger(v) ? String(v) : text;
}

function applyMerges(rows: Map<number, TableRow>, merges: Range[]): void {
  for (const { s: start, e: end } of merges) {
    const top = rows.get(start.r);
    const cell = top?.cells[start.c];
    if (!top || !cell) continue;
    for (let column = start.c + 1; column <= Math.min(end.c, start.c + WIDEST_SPAN); column++) {
      (top.spans ??= new Map()).set(column, start.c);
    }
    for (let index = start.r + 1; index <= Math.min(end.r, start.r + rows.size); index++) {
      const row = rows.get(index);
      if (!row) continue;
      row.cells[start.c] = cell;
      (row.continued ??= []).push(start.c);
    }
  }
}

function parse(data: Uint8Array | string): WorkBook {
  try {
    const type = typeof data === 'string' ? 'string' : 'array';
    return read(data, { type, dense: true, raw: true, cellNF: true, cellHTML: false });
  } catch (error) {
    throw /password|encrypt/i.test(String(error)) ? locked() : error;
  }
}

export function readWorkbook(data: Uint8Array | string): Table[] {
  const { SheetNames, Sheets, Workbook } = parse(data);
  const is1904 = Boolean(Workbook?.WBProps?.date1904);
  return SheetNames.map((name, position) => {
    const sheet = Sheets[name];
    const rows = new Map<number, TableRow>();
    // The arrays are sparse, and forEach and map pass over their holes.
    (sheet?.['!data'] as CellObject[][] | undefined)?.forEach((stored, index) => {
      const cells = stored.map((cell) => cellOf(cell, is1904));
      if (cells.some(Boolean)) rows.set(index, { number: index + 1, cells });
    });
    if (rows.size > MAX_ROWS) throw tooManyWelds();
    applyMerges(rows, sheet?.['!merges'] ?? []);
    const isHidden = Boolean(Workbook?.Sheets?.[position]?.Hidden);
    return { name, rows: [...rows.values()], isHidden, isText: false, is1904 };
  });
}
