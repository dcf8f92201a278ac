import type { TextStyle } from '../pdf/canvas';

const LINE_END = /\r\n|[\n\r\v\f\u2028\u2029]/;

export const widthOf = (text: string, { face, size }: TextStyle): number =>
  face.glyphs(text).width * size;

/** A word wider than its column, in pieces that fit. */
function breakWord(word: string, style: TextStyle, width: number): string[] {
  const pieces: string[] = [];
  let [piece, used] = ['', 0];
  for (const character of word.normalize('NFC')) {
    const advance = widthOf(character, style);
    if (piece && used + advance > width) {
      pieces.push(piece);
      [piece, used] = ['', 0];
    }
    piece += character;
    used += advance;
  }
  return [...pieces, piece];
}

/** Breaks at spaces only, so that `5/16` and `W-100-R1` stay whole wherever they can. */
export function breakLines(text: string, style: TextStyle, width: number): string[] {
  const lines: string[] = [];
  const space = widthOf(' ', style);
  for (const paragraph of text.split(LINE_END)) {
    let line: string | undefined;
    let used = 0;
    for (const word of paragraph.split(' ')) {
      const advance = widthOf(word, style);
      if (line !== undefined && used + space + advance <= width) {
        line += ` ${word}`;
        used += space + advance;
        continue;
      }
      if (line !== undefined) lines.push(line);
      const pieces = advance > width ? breakWord(word, style, width) : [word];
      line = pieces.pop() ?? '';
      used = widthOf(line, style);
      for (const piece of pieces) lines.push(piece);
    }
    lines.push(line ?? '');
  }
  return lines;
}

/** One line, ending in … where there is more. Only for text that is printed in full elsewhere. */
export function shorten(text: string, style: TextStyle, width: number): string {
  const line = text.replace(/\s+/g, ' ');
  if (widthOf(line, style) <= width) return line;
  return `${breakWord(line, style, width - widthOf('…', style))[0]?.trimEnd()}…`;
}
