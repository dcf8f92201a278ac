import type { Composition } from '../composition';
import { COLOR, INSET, RULE, SECTION_GAP } from '../house-style';
import { widthOf } from '../layout/lines';
import { rowsHeight, type Row } from '../layout/rows';
import { paragraph, type Strip } from '../layout/strips';
import type { Align, TextStyle } from '../pdf/canvas';
import { continued, heading, writeEmptySection } from './headings';

export interface Column<Item> {
  head: string;
  /** Sets the column's width. A column with no text in any row is left out. */
  text(item: Item): string | null | undefined;
  style?: TextStyle;
  align?: Align;
  /** For a cell that is more than its text; `extraWidth` is what that takes besides. */
  cell?(item: Item, width: number): Strip[];
  extraWidth?: number;
}

export interface Table<Item> {
  title: string;
  note?: string;
  /** Printed in place of a table with no rows. */
  whenEmpty: string;
  items: readonly Item[];
  columns: readonly Column<Item>[];
  /** If one page can hold it, it starts a new page rather than run over the end of this one. */
  avoidsBreak?: boolean;
  /** The height of what follows and should not start a page without the table's last rows. */
  leadsInto?: number;
  link?(item: Item): string | undefined;
  target?(item: Item): string | undefined;
}

/** Measuring only the longest few keeps a long table cheap; wider text still wraps. */
const MEASURED_TEXTS = 12;

/** A table leaves no fewer rows than this at the foot of a page, or for the top of the next. */
const FEWEST_ROWS = 3;

/** Zero for an empty column. */
function wantedWidth<Item>(
  { type }: Composition,
  column: Column<Item>,
  items: readonly Item[],
): number {
  const texts = [...new Set(items.map(column.text))].filter((text): text is string => !!text);
  if (texts.length === 0) return 0;
  const widths = texts
    .sort((a, b) => b.length - a.length)
    .slice(0, MEASURED_TEXTS)
    .map((text) => widthOf(text, column.style ?? type.body) + (column.extraWidth ?? 0));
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

/** A section that is one table, with its head repeated on every page. Each row counts as 1. */
export async function writeTable<Item>(
  composition: Composition,
  table: Table<Item>,
): Promise<void> {
  const { flow, type, width, advance } = composition;
  const { title, items } = table;
  const [first] = items;
  if (first === undefined) return writeEmptySection(composition, title, table.whenEmpty);

  const filled = table.columns
    .map((column) => ({ column, wanted: wantedWidth(composition, column, items) }))
    .filter(({ wanted }) => wanted > 0);
  const widths = shareWidth(
    filled.map(({ wanted }) => Math.min(wanted, width)),
    width,
  );
  let edge = 0;
  const columns = filled.map(({ column }, index) => {
    const [x, outer] = [edge + INSET, widths[index] ?? 0];
    edge += outer;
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

  flow.skip(SECTION_GAP);
  const top = [heading(composition, title, table.note), head];
  const opening = [...top, rowOf(first)];
  const lastFrom = items.length < 2 * FEWEST_ROWS ? 0 : items.length - FEWEST_ROWS;
  const last = items.slice(lastFrom).map(rowOf);
  const ending = rowsHeight(last) + (table.leadsInto ?? 0);
  if (table.avoidsBreak) flow.makeRoom(rowsHeight([...top, ...items.map(rowOf)]), 1);
  flow.makeRoom(
    rowsHeight(top) +
      (lastFrom === 0 ? ending : rowsHeight(items.slice(0, FEWEST_ROWS).map(rowOf))),
  );
  await flow.block(opening, [continued(composition, title), head], async () => {
    await advance(1);
    for (const [index, item] of items.entries()) {
      if (index === 0) continue;
      if (index === lastFrom) flow.makeRoom(ending);
      flow.add(last[index - lastFrom] ?? rowOf(item));
      await advance(1);
    }
  });
}
