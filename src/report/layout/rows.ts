import { gap, heightOf, type Strip } from './strips';
import type { Canvas, Pen } from '../pdf/canvas';

export interface Cell {
  /** From the row's left edge. */
  x: number;
  strips: readonly Strip[];
  /** A link target for the area from this cell to the next. */
  link?: string;
}

/** Cells side by side across the page. All that flows from page to page is made of rows. */
export interface Row {
  cells: readonly Cell[];
  /** Above and below the cells. */
  padding?: number;
  fill?: string;
  ruleAbove?: Pen;
  ruleBelow?: Pen;
  /** Upright rules, by their distance from the left edge. */
  uprights?: { at: readonly number[]; pen: Pen };
  /** A link target for the whole row. */
  link?: string;
  /** The name by which links and page references find this row. */
  target?: string;
}

export const plainRow = (strips: readonly Strip[]): Row => ({ cells: [{ x: 0, strips }] });

export const spacer = (height: number): Row => plainRow([gap(height)]);

export function rowHeight({ cells, padding = 0 }: Row): number {
  let tallest = 0;
  for (const cell of cells) tallest = Math.max(tallest, heightOf(cell.strips));
  return tallest + 2 * padding;
}

export const rowsHeight = (rows: readonly Row[]): number =>
  rows.reduce((sum, row) => sum + rowHeight(row), 0);

/** What fits in `room`, and the rest. Each cell gives at least one strip, so that the rest shrinks. */
export function splitRow(row: Row, room: number): [Row, Row] {
  const [first, rest]: [Cell[], Cell[]] = [[], []];
  for (const cell of row.cells) {
    let used = 2 * (row.padding ?? 0);
    const overflow = cell.strips.findIndex((strip, at) => (used += strip.height) > room && at > 0);
    const count = overflow < 0 ? cell.strips.length : overflow;
    first.push({ ...cell, strips: cell.strips.slice(0, count) });
    rest.push({ ...cell, strips: cell.strips.slice(count) });
  }
  return [
    { ...row, cells: first },
    { ...row, cells: rest, target: undefined },
  ];
}

/** Returns the row's height. */
export function drawRow(canvas: Canvas, row: Row, x: number, y: number, width: number): number {
  const height = rowHeight(row);
  if (row.fill) canvas.rectangle({ x, y, width, height }, { fill: row.fill });
  if (row.ruleAbove) canvas.line(x, y, x + width, y, row.ruleAbove);
  if (row.ruleBelow) canvas.line(x, y + height, x + width, y + height, row.ruleBelow);
  if (row.uprights) {
    for (const at of row.uprights.at) canvas.line(x + at, y, x + at, y + height, row.uprights.pen);
  }
  if (row.link) canvas.link({ x, y, width, height }, row.link);
  if (row.target) canvas.target(row.target, y);
  row.cells.forEach((cell, index) => {
    let top = y + (row.padding ?? 0);
    for (const strip of cell.strips) {
      strip.draw(canvas, x + cell.x, top);
      top += strip.height;
    }
    if (!cell.link) return;
    const end = row.cells[index + 1]?.x ?? width;
    canvas.link({ x: x + cell.x, y, width: end - cell.x, height }, cell.link);
  });
  return height;
}
