import { breakLines } from './lines';
import { isRightToLeft } from '../pdf/bidi';
import { ALIGN, type Align, type Canvas, type TextStyle } from '../pdf/canvas';

/** The smallest unit that a page break never splits: a line of text, or a picture. */
export interface Strip {
  height: number;
  draw(canvas: Canvas, x: number, top: number): void;
}

/** Half the height of a capital, for a size of 1. */
const HALF_CAPITAL = 0.35;

/** Where text stands when its capitals are centred on `middle`. */
export const baselineAt = (middle: number, size: number): number => middle + size * HALF_CAPITAL;

export const gap = (height: number): Strip => ({ height, draw: () => undefined });

export function heightOf(strips: readonly Strip[]): number {
  let height = 0;
  for (const strip of strips) height += strip.height;
  return height;
}

/** Wrapped to the width. Nothing for no text. */
export function paragraph(
  text: string | null | undefined | false,
  style: TextStyle,
  width: number,
  align: Align = 'left',
): Strip[] {
  if (!text) return [];
  const baseline = baselineAt(style.leading / 2, style.size);
  return breakLines(text, style, width).map((line) => {
    const side = align === 'left' && isRightToLeft(line) ? 'right' : align;
    return {
      height: style.leading,
      draw: (canvas, x, top) =>
        canvas.text(line, x + width * ALIGN[side], top + baseline, style, side),
    };
  });
}

/** Two columns of strips of one height as one column, with `right` starting `offset` further on. */
export function beside(left: readonly Strip[], offset: number, right: readonly Strip[]): Strip[] {
  return (left.length > right.length ? left : right).map(({ height }, index) => ({
    height,
    draw(canvas, x, top) {
      left[index]?.draw(canvas, x, top);
      right[index]?.draw(canvas, x + offset, top);
    },
  }));
}

/** The groups that have something in them, with a gap between. */
export function spaced(space: number, ...groups: (readonly Strip[])[]): Strip[] {
  let strips: Strip[] = [];
  for (const group of groups) {
    if (strips.length > 0 && group.length > 0) strips.push(gap(space));
    strips = strips.concat(group);
  }
  return strips;
}

/** A part of a line that is more than text. */
export interface Piece extends Pick<Strip, 'draw'> {
  width: number;
}

/** Side by side, in as many lines as they need. */
export function inLines(
  pieces: readonly Piece[],
  { width, gap: space, leading }: Record<'width' | 'gap' | 'leading', number>,
): Strip[] {
  const lines: { piece: Piece; offset: number }[][] = [];
  let offset = Infinity;
  for (const piece of pieces) {
    if (offset + piece.width > width) {
      lines.push([]);
      offset = 0;
    }
    lines.at(-1)?.push({ piece, offset });
    offset += piece.width + space;
  }
  return lines.map((line) => ({
    height: leading,
    draw: (canvas, x, top) => line.forEach((each) => each.piece.draw(canvas, x + each.offset, top)),
  }));
}
