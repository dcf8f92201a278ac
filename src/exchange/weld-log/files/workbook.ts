import { read, SSF, type CellObject, type Range, type WorkBook } from '@e965/xlsx';

import { during, mapInSlices, type Pause } from '@/domain/slices';

import { dayOfSerial } from '../rows/log-dates';
import type { Cell, Table, TableRow } from '../table';
import { locked, MAX_ROWS, tooManyWelds } from './refusals';
import type { SiftedCell } from './sift-sheet';
import type { SlimWorkbook } from './unpack';

/** Merged cells further apart than this are decoration. */
const WIDEST_SPAN = 64;

const tidied = (text: string): string => text.replace(/\r\n?/g, '\n').trim();

function cellOf({ t, v, w, z, f }: CellObject, is1904: boolean): Cell {
  // An error, and the 0 that a formula makes of an empty cell, say nothing about a weld.
  if (t === 'e' || t === 'z' || (f !== undefined && v === 0)) return '';
  if (t === 's') return tidied(String(v));
  const text = (w ?? String(v)).trim().replace(/ {2,}/g, ' ');
  if (typeof v !== 'number') return text;
  if (z && SSF.is_date(z)) return { text, day: dayOfSerial(v, is1904) };
  // With no format of its own, a long heat number would lose its last digits.
  return (z ?? 'General') === 'General' && Number.isSafeInteger(v) ? String(v) : text;
}

/** Gives the function that makes a cell of one that was sifted out. `left` is what remained. */
function restorer(left: CellObject[][], is1904: boolean): (cell: SiftedCell) => Cell {
  const known = new Map<string, Cell>();
  function restored(like: CellObject, number?: number): Cell {
    if (number === undefined) return cellOf(like, is1904);
    const cell = { ...like, v: number, w: undefined };
    // As when SheetJS reads it, a format that cannot be applied leaves the bare number.
    try {
      return cellOf({ ...cell, w: SSF.format(like.z ?? 0, number, { date1904: is1904 }) }, is1904);
    } catch {
      return cellOf(cell, is1904);
    }
  }
  return (cell) => {
    if (typeof cell === 'string') return tidied(cell);
    const [key, like] = [`${cell.row} ${cell.number}`, left[cell.row]?.at(-1)];
    if (like && !known.has(key)) known.set(key, restored(like, cell.number));
    return known.get(key) ?? '';
  };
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

export async function readWorkbook({ data, sifted }: SlimWorkbook, pause: Pause): Promise<Table[]> {
  await pause(0);
  const { SheetNames, Sheets, Workbook } = parse(data);
  const is1904 = Boolean(Workbook?.WBProps?.date1904);
  const tables: Table[] = [];
  for (const [position, name] of SheetNames.entries()) {
    const step = during(pause, position / SheetNames.length, (position + 1) / SheetNames.length);
    const sheet = Sheets[name];
    const parsed = (sheet?.['!data'] ?? []) as CellObject[][];
    const rows = new Map<number, TableRow>();
    const keep = (cells: Cell[], index: number): unknown =>
      cells.some(Boolean) && rows.set(index, { number: index + 1, cells });
    const taken = sifted?.get(String(parsed[0]?.[0]?.v));
    // The arrays are sparse, and forEach and map pass over their holes.
    if (taken) {
      const restore = restorer(parsed, is1904);
      await mapInSlices(taken, step, ({ index, cells }) => keep(cells.map(restore), index));
    } else {
      const read = (cell: CellObject): Cell => cellOf(cell, is1904);
      parsed.forEach((cells, index) => keep(cells.map(read), index));
    }
    if (rows.size > MAX_ROWS) throw tooManyWelds();
    applyMerges(rows, sheet?.['!merges'] ?? []);
    const isHidden = Boolean(Workbook?.Sheets?.[position]?.Hidden);
    const inOrder = [...rows.values()].sort((a, b) => a.number - b.number);
    tables.push({ name, rows: inOrder, isHidden, isText: false, is1904 });
  }
  return tables;
}
