import type { Composition } from '../composition';
import { INSET, RULE } from '../house-style';
import { widthOf } from '../layout/lines';
import { rowsHeight, type Row } from '../layout/rows';
import { gap, paragraph } from '../layout/strips';
import { continued } from '../parts/headings';
import type { TableRows } from '../parts/table-flow';

/** Closer than sections stand, so that a full day fits one page. */
export const BLOCK_GAP = 10;
const NOTE_GAP = 10;

/** A heading with its note on the same line. */
export function blockHeading({ type, width }: Composition, title: string, note = ''): Row {
  const style = { ...type.subheading, color: type.heading.color };
  const start = widthOf(title, style) + NOTE_GAP;
  const cells = [
    { x: 0, strips: [...paragraph(title, style, start), gap(2)] },
    { x: start, strips: [gap(2.6), ...paragraph(note, type.soft, width - start), gap(2)] },
  ];
  return { cells };
}

const textRow = ({ type, width }: Composition, text: string | null, style = type.body): Row => ({
  cells: [{ x: INSET, strips: paragraph(text, style, width - 2 * INSET) }],
  padding: 4,
  ruleAbove: RULE.heavy,
});

/** Nothing for no text. `after` is the height of what has to share a page with its end. */
export async function writeText(
  composition: Composition,
  title: string,
  text: string | null,
  { note = '', after = 0 } = {},
): Promise<void> {
  if (!text) return;
  const { flow } = composition;
  const [head, row] = [blockHeading(composition, title, note), textRow(composition, text)];
  flow.skip(BLOCK_GAP);
  flow.makeRoom(rowsHeight([head, row]) + after, 0.3);
  flow.keep([head, row]);
  await flow.block([head], [continued(composition, title)], async () => flow.addRow(row, after));
}

/** As `flowTable`, at the first page's closer spacing. */
export async function writeRows<Item>(
  composition: Composition,
  { title, note, head, items, rowOf }: TableRows<Item>,
  after = 0,
): Promise<void> {
  const { flow, progress } = composition;
  const top = [blockHeading(composition, title, typeof note === 'string' ? note : ''), head];
  const opening = [...top, ...items.slice(0, 1).map(rowOf)];
  flow.skip(BLOCK_GAP);
  if (items.length === 1) flow.makeRoom(rowsHeight(opening) + after);
  flow.keep(opening);
  await flow.block(top, [continued(composition, title), head], async () => {
    for (const [index, item] of items.entries()) {
      const row = rowOf(item);
      if (index > 0 && index === items.length - 1) flow.makeRoom(rowsHeight([row]) + after);
      flow.addRow(row);
      await progress();
    }
  });
}
