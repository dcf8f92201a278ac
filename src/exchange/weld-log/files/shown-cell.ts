// From what a workbook stores in a cell to what a spreadsheet shows there.
import { SSF } from '@e965/xlsx';

import { dayOfSerial } from '../cells/log-dates';
import type { Cell } from '../table';

export interface Font {
  name: string;
  isStruck: boolean;
}

export interface CellStyle {
  /** Its pattern, or the number of one that is built in. */
  format: string | number;
  font: Font;
}

/** Part of a cell's text. Without a font of its own it has the cell's. */
export interface TextRun {
  text: string;
  font?: Font;
}

export const PLAIN_STYLE: CellStyle = { format: 0, font: { name: '', isStruck: false } };

/** The letters that symbol fonts draw as ticks, crosses and boxes. */
const SYMBOLS: Record<string, Record<string, string>> = {
  Wingdings: { ü: '✓', û: '✗', þ: '☑', ý: '☒', x: '☒', o: '☐', '¨': '☐' },
  'Wingdings 2': { P: '✓', O: '✗', R: '☑', Q: '☒', S: '☒', T: '☒', '£': '☐' },
  Webdings: { a: '✓', r: '✗' },
  Marlett: { a: '✓', b: '✓', r: '✗' },
};

export const inFont = (text: string, { name }: Font): string =>
  (text.length === 1 && SYMBOLS[name]?.[text]) || text;

/** A format that cannot be applied leaves the bare value. */
function formatted(value: string | number, format: CellStyle['format'], date1904 = false): string {
  try {
    return SSF.format(format, value, { date1904 });
  } catch {
    return String(value);
  }
}

export function shownText(text: string, format: CellStyle['format']): string {
  // Such as "W-"@, which shows 12 as W-12.
  const addsWords = text !== '' && typeof format === 'string' && /"@|@"|\\.@|@\\/.test(format);
  return (addsWords ? formatted(text, format) : text).replace(/\r\n?/g, '\n').trim();
}

/** The usual ones, those of East Asia, and the Thai. */
const isBuiltInDate = (id: number): boolean =>
  (id >= 14 && id <= 22) ||
  (id >= 45 && id <= 47) ||
  (id >= 27 && id <= 36) ||
  (id >= 50 && id <= 58) ||
  (id >= 71 && id <= 81);

export function shownNumber(value: number, format: CellStyle['format'], is1904: boolean): Cell {
  // With no format of its own, a long heat number would lose its last digits.
  if (/^general$/i.test(String(format || 'General')) && Number.isSafeInteger(value))
    return String(value);
  const isPattern = typeof format === 'string';
  if (isPattern ? SSF.is_date(format) : isBuiltInDate(format)) {
    // SSF takes the dots of dd.mm.yyyy for fractions of a second.
    const safe = isPattern ? format.replace(/([dmy])\./gi, '$1\\.') : format;
    return { text: formatted(value, safe, is1904).trim(), day: dayOfSerial(value, is1904) };
  }
  return formatted(value, format).trim().replace(/ {2,}/g, ' ');
}
