import type { Composition } from '../composition';
import { SECTION_GAP } from '../house-style';
import { continued, heading } from './headings';
import { rowHeight, rowsHeight, type Row } from '../layout/rows';
import type { Strip } from '../layout/strips';

export interface TableRows<Item> {
  title: string;
  note?: string | Strip[];
  head: Row;
  /** At least one. */
  items: readonly Item[];
  rowOf(item: Item): Row;
  /** If one page can hold it, it starts a new page rather than run over the end of this one. */
  avoidsBreak?: boolean;
}

/** A table leaves no fewer rows than this at the foot of a page, or for the top of the next. */
const FEWEST_ROWS = 3;

/** A section that is one table, with its head repeated on every page. Each row counts as 1. */
export async function flowTable<Item>(
  composition: Composition,
  { title, note, head, items, rowOf, avoidsBreak }: TableRows<Item>,
): Promise<void> {
  const { flow, advance } = composition;
  const top = [heading(composition, title, note), head];
  const lastFrom = items.length < 2 * FEWEST_ROWS ? 0 : items.length - FEWEST_ROWS;
  const last = items.slice(lastFrom).map(rowOf);
  const first = lastFrom === 0 ? last : items.slice(0, FEWEST_ROWS).map(rowOf);
  const closing = composition.closingHeight();
  const ending = rowsHeight(last) + closing;
  const keepEnding = (): void =>
    closing > 0 ? flow.makeRoomForEnd(ending) : flow.makeRoom(ending);

  flow.skip(SECTION_GAP);
  if (avoidsBreak) flow.makeRoom(rowsHeight([...top, ...items.map(rowOf)]), 1);
  flow.makeRoom(rowsHeight([...top, ...first]));
  if (closing > 0 && lastFrom === 0) flow.makeRoomForEnd(rowsHeight(top) + ending);
  flow.keep([...top, ...first.slice(0, 1)]);
  await flow.block(top, [continued(composition, title), head], async () => {
    for (const [index, item] of items.entries()) {
      const row = first[index] ?? last[index - lastFrom] ?? rowOf(item);
      const after = index === items.length - 1 ? closing : 0;
      if (index > 0 && index === lastFrom) keepEnding();
      if (index > 0 && after > 0) flow.makeRoomForEnd(rowHeight(row) + after);
      flow.addRow(row, after);
      await advance(1);
    }
  });
}
