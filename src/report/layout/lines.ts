import { LineBreaker } from 'linebreak';

import { keepDirection } from '../pdf/bidi';
import type { TextStyle } from '../pdf/canvas';

const LINE_END = /\r\n|[\n\r\v\f\u2028\u2029]/;
/** Chinese and Japanese, which have no spaces. Korean has. */
const UNSPACED = /[\u2E80-\u312F\u3190-\u9FFF\uF900-\uFAFF\uFF01-\uFF9F\uD840-\uD8BF]/;
const PLAIN = /^[ -\u058F]*$/;

export const widthOf = (text: string, { fontFace, size }: TextStyle): number =>
  fontFace.glyphs(text).width * size;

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

/** A word's parts, cut where Unicode allows a break beside a Chinese or Japanese character. */
function partsOf(word: string): string[] {
  const parts: string[] = [];
  const breaker = new LineBreaker(word);
  let start = 0;
  for (let next = breaker.nextBreak(); next; next = breaker.nextBreak()) {
    const { position } = next;
    if (position < word.length && !UNSPACED.test(word.slice(position - 1, position + 1))) continue;
    parts.push(word.slice(start, position));
    start = position;
  }
  return parts;
}

function wrap(paragraph: string, style: TextStyle, width: number): string[] {
  const lines: string[] = [];
  const space = widthOf(' ', style);
  const hasUnspaced = UNSPACED.test(paragraph);
  let line: string | undefined;
  let used = 0;
  function add(part: string, joint: string): void {
    const advance = widthOf(part, style);
    const wanted = used + (joint ? space : 0) + advance;
    if (line !== undefined && wanted <= width) {
      line += joint + part;
      used = wanted;
      return;
    }
    if (line !== undefined) lines.push(line);
    const pieces = advance > width ? breakWord(part, style, width) : [part];
    line = pieces.pop() ?? '';
    used = widthOf(line, style);
    for (const piece of pieces) lines.push(piece);
  }

  for (const word of paragraph.split(' ')) {
    if (hasUnspaced && word) partsOf(word).forEach((part, at) => add(part, at === 0 ? ' ' : ''));
    else add(word, ' ');
  }
  lines.push(line ?? '');
  return keepDirection(paragraph, lines);
}

/** Breaks at spaces where a script has them, so that `5/16` and `W-100-R1` stay whole. */
export function breakLines(text: string, style: TextStyle, width: number): string[] {
  if (PLAIN.test(text) && widthOf(text, style) <= width) return [text];
  return text.split(LINE_END).flatMap((paragraph) => wrap(paragraph, style, width));
}

/** One line, ending in … where there is more. Only for text that is printed in full elsewhere. */
export function shorten(text: string, style: TextStyle, width: number): string {
  const line = text.replace(/\s+/g, ' ');
  if (widthOf(line, style) <= width) return line;
  return `${breakWord(line, style, width - widthOf('…', style))[0]?.trimEnd()}…`;
}
