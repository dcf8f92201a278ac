// Text in Helvetica, which every PDF reader has, as PDF operators.
import { toHex } from '@exodus/bytes/hex.js';
import { windows1252fromString, windows1252toString } from '@exodus/bytes/single-byte.js';

import { centreOf, type Box, type Size } from '@/lib/plane';

import { operands } from './markup';

export const FONT = {
  Type: 'Font',
  Subtype: 'Type1',
  BaseFont: 'Helvetica',
  Encoding: 'WinAnsiEncoding',
};

const LINE_HEIGHT = 1.2;
const SMALLEST_SIZE = 2;
const LETTERS = new Set(windows1252toString(Uint8Array.from({ length: 256 }, (_, code) => code)));

/** In font sizes. Near enough to wrap by, and seldom too narrow. */
const WIDTHS: [RegExp, number][] = [
  [/[ .,:;!'/fijltI]/, 0.28],
  [/[-()r]/, 0.34],
  [/[MWmw@%]/, 0.9],
  [/[\p{Ll}\dL]/u, 0.56],
];

export const canLetter = (text: string): boolean => [...text].every((each) => LETTERS.has(each));

const widthOf = (text: string): number =>
  [...text].reduce((sum, each) => sum + (WIDTHS.find(([kind]) => kind.test(each))?.[1] ?? 0.71), 0);

/** `room` is in font sizes. */
function wrapped(text: string, room: number): string[] {
  return text.split(/\r\n?|\n/).flatMap((paragraph) => {
    const lines: string[] = [];
    for (const word of paragraph.split(/\s+/)) {
      const longer = `${lines.at(-1)} ${word}`;
      if (lines.length > 0 && widthOf(longer) <= room) lines[lines.length - 1] = longer;
      else lines.push(word);
    }
    return lines;
  });
}

/** The room that a text takes when it is wrapped to `width`. */
export function sizeOfText(text: string, size: number, width: number): Size {
  const lines = wrapped(text, width / size);
  return {
    width: size * Math.max(...lines.map(widthOf)),
    height: size * LINE_HEIGHT * lines.length,
  };
}

interface Style {
  /** It is made smaller until the whole text fits. */
  size: number;
  /** From 0 for the left and the top, to 1 for the right and the bottom. */
  across?: number;
  down?: number;
  degrees?: number;
}

export function lettering(text: string, box: Box, style: Style): string {
  const { across = 0, down = 0, degrees = 0 } = style;
  const [width, height] = degrees % 180 ? [box.height, box.width] : [box.width, box.height];
  // A line that just fills the box must fit however the box's numbers were rounded in reading.
  const fits = (taken: Size): boolean => taken.width <= width && taken.height <= height + 1e-6;
  let size = Math.max(SMALLEST_SIZE, Math.min(style.size, height / LINE_HEIGHT));
  while (size > SMALLEST_SIZE && !fits(sizeOfText(text, size, width))) size *= 0.95;

  const lines = wrapped(text, width / size);
  const top = height / 2 - down * (height - lines.length * size * LINE_HEIGHT);
  const shown = lines.map((line, at) => {
    const x = across * (width - size * widthOf(line)) - width / 2;
    const y = top - size * (0.95 + at * LINE_HEIGHT);
    return `1 0 0 1 ${operands(x, y)} Tm <${toHex(windows1252fromString(line))}> Tj`;
  });
  const [{ x, y }, angle] = [centreOf(box), (degrees * Math.PI) / 180];
  const place = operands(Math.cos(angle), Math.sin(angle), -Math.sin(angle), Math.cos(angle), x, y);
  return `q ${place} cm BT /Lettering ${operands(size)} Tf ${shown.join('\n')} ET Q`;
}
