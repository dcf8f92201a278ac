import { mapInSlices } from '@/lib/progress';

import type { Composition } from '../composition';
import { COLOR, INSET, RULE } from '../house-style';
import { writeEmptySection } from './headings';
import { flowTable, type TableRows } from './table-flow';
import { widthOf } from '../layout/lines';
import type { Row } from '../layout/rows';
import { paragraph, type Strip } from '../layout/strips';
import type { Align, TextStyle } from '../pdf/canvas';

export interface Column<Item> {
  head: string;
  /** Sets the column's width. A column with no text in any row is left out. */
  text(item: Item): string | null | undefined;
  style?: TextStyle;
  align?: Align;
  /** For a cell that is more than its text; `extraWidth` is what that takes besides. */
  cell?(item: Item, width: number): Strip[];
  extraWidth?: number;
  /** Where the text does not tell how wide the cell is. It then only picks the cells to measure. */
  measure?(item: Item): number;
}

export interface Table<Item> extends Omit<TableRows<Item>, 'head' | 'rowOf'> {
  /** Printed in place of a table with no rows. */
  whenEmpty: string;
  columns: readonly Column<Item>[];
  link?(item: Item): string | undefined;
  target?(item: Item): string | undefined;
}

/** Measuring only the longest few keeps a long table cheap; wider text still wraps. */
const MEASURED_TEXTS = 12;
const MANY_COLUMNS = 8;
const GUTTER_SAVED = 7;

const sum = (lengths: readonly number[]): number => lengths.reduce((all, each) => all + each, 0);

/** Zero for an empty column. */
async function wantedWidth<Item>(
  { type, progress }: Composition,
  column: Column<Item>,
  items: readonly Item[],
): Promise<number> {
  const all = await mapInSlices(items, progress, column.text);
  const byText = new Map<string, Item>();
  all.forEach((text, index) => text && byText.set(text, items[index] as Item));
  if (byText.size === 0) return 0;
  const widths = [...byText.keys()]
    .sort((a, b) => b.length - a.length)
    .slice(0, MEASURED_TEXTS)
    .map(
      (text) =>
        column.measure?.(byText.get(text) as Item) ??
        widthOf(text, column.style ?? type.body) + (column.extraWidth ?? 0),
    );
  return Math.max(widthOf(column.head, type.label), ...widths) + 2 * INSET + 1;
}

/** Spare room is shared by all; too little is taken from the widest, so short values never wrap. */
export function shareWidth(wanted: readonly number[], width: number): number[] {
  let left = width;
  let cap = Infinity;
  for (const [index, each] of [...wanted].sort((a, b) => a - b).entries()) {
    const fair = left / (wanted.length - index);
    if (each > fair) cap = Math.min(cap, fair);
    left -= Math.min(each, cap);
  }
  return wanted.map((each) => Math.min(each, cap) + (left * each) / (width - left));
}

export function tableHead(
  { type }: Composition,
  columns: readonly { x: number; head: string; width: number; align?: Align }[],
): Row {
  return {
    cells: columns.map(({ x, head, width, align }) => {
      return { x, strips: paragraph(head, type.label, width, align) };
    }),
    padding: 3.5,
    fill: COLOR.ground,
    ruleAbove: RULE.heavy,
  };
}

/** A head and rows whose columns are as wide as their texts need. */
export async function layOutTable<Item>(
  composition: Composition,
  table: Pick<Table<Item>, 'items' | 'columns' | 'link' | 'target'>,
): Promise<Pick<TableRows<Item>, 'head' | 'rowOf'>> {
  const { type, width } = composition;
  const filled: { column: Column<Item>; wanted: number }[] = [];
  for (const column of table.columns) {
    const wanted = await wantedWidth(composition, column, table.items);
    if (wanted > 0) filled.push({ column, wanted });
  }
  const wanted = filled.map((each) => Math.min(each.wanted, width));
  const isCrowded = filled.length >= MANY_COLUMNS && sum(wanted) > width;
  // A crowded table has narrower gutters, and spares the room of its marks, so that no word breaks.
  const saved = isCrowded ? GUTTER_SAVED : 0;
  const spared = filled.map(({ column }) => (isCrowded ? (column.extraWidth ?? 0) : 0));
  const widths = shareWidth(
    wanted.map((each, index) => each - (spared[index] ?? 0)),
    width + saved * (filled.length - 1) - sum(spared),
  );
  let edge = 0;
  const columns = filled.map(({ column }, index) => {
    const [x, outer] = [edge + INSET, (widths[index] ?? 0) + (spared[index] ?? 0)];
    edge += outer - saved;
    return { ...column, x, width: outer - 2 * INSET };
  });

  const head = tableHead(composition, columns);
  const rowOf = (item: Item): Row => ({
    cells: columns.map(({ x, width: room, cell, text, style = type.body, align }) => {
      return { x, strips: cell?.(item, room) ?? paragraph(text(item), style, room, align) };
    }),
    padding: 3,
    ruleBelow: RULE.hair,
    link: table.link?.(item),
    target: table.target?.(item),
  });
  return { head, rowOf };
}

/** A section that is one table. */
export async function writeTable<Item>(
  composition: Composition,
  table: Table<Item>,
): Promise<void> {
  if (table.items.length === 0) return writeEmptySection(composition, table.title, table.whenEmpty);
  await flowTable(composition, { ...table, ...(await layOutTable(composition, table)) });
}
