import type { Composition } from '../composition';
import { COLOR, INSET, RULE } from '../house-style';
import { widthOf } from '../layout/lines';
import type { Row } from '../layout/rows';
import { paragraph } from '../layout/strips';
import type { TextStyle } from '../pdf/canvas';

export type Fact = readonly [label: string, value: string | null | undefined, link?: string];

/** A value up to this many columns long wraps within one, which keeps the grid regular. */
const WRAPPED_LENGTH = 1.8;

interface Grid {
  columns: number;
  style: TextStyle;
  /** Ruled like a title block, with each row's last cell running to the edge. */
  isBoxed?: boolean;
}

/** Labels over values on a grid. A long value takes more columns, and an empty one none. */
export function factRows(
  { type, width }: Composition,
  facts: readonly Fact[],
  { columns, style, isBoxed }: Grid,
): Row[] {
  const linked = { ...style, color: COLOR.accent };
  const step = width / columns;
  const lines: { fact: Fact; start: number; end: number }[][] = [];
  for (const fact of facts) {
    if (!fact[1]) continue;
    const lengthInColumns = widthOf(fact[1], style) / (step - 2 * INSET);
    // A link is a name, which reads badly in two parts.
    const wanted = Math.ceil(lengthInColumns / (fact[2] ? 1 : WRAPPED_LENGTH));
    const span = Math.min(columns, wanted || 1);
    const start = lines.at(-1)?.at(-1)?.end ?? columns;
    if (start + span > columns) lines.push([{ fact, start: 0, end: span }]);
    else lines.at(-1)?.push({ fact, start, end: start + span });
  }
  return lines.map((line) => ({
    cells: line.map(({ fact: [label, value, link], start, end }) => {
      const room = (end - start) * step - 2 * INSET;
      const strips = [
        ...paragraph(label, type.label, room),
        ...paragraph(value, link ? linked : style, room),
      ];
      return { x: start * step + INSET, strips, link };
    }),
    padding: isBoxed ? 4.5 : 3.5,
    ...(isBoxed && {
      ruleAbove: RULE.plain,
      ruleBelow: RULE.plain,
      uprights: { at: [...line.map(({ start }) => start * step), width], pen: RULE.plain },
    }),
  }));
}
