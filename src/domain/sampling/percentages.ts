// Percentages are counted in hundredths, as whole numbers: in floating point, 7% of 100 rounds up to 8.
import { isSameStage } from '../welds/stages';

const WHOLE = 10_000;

export const targetOf = (weldCount: number, percent: number): number =>
  Math.ceil((weldCount * Math.round(percent * 100)) / WHOLE);

export type Percentage = number | 'blank' | 'unreadable';

const BLANK = /^(n\.?\/?a\.?|[-–—/]*)$/i;
const NOTHING = /^(none|nil|no|not required)$/i;
const EVERYTHING = /^(all|full)$/i;
const BARE = /^(\d+\.?\d*|\.\d+)$/;
/** A number with at most one word, before or after it. */
const AMOUNT = /^(\p{L}[\p{L}-]*?)?[\s:=(-]*?(\d+\.?\d*|\.\d+)\s*(%?)[\s()]*(\p{L}[\p{L}-]*)?\)?$/u;
const RADIOGRAPHY = /^(x-?ray|radiography|rx)$/i;
const ANY_METHOD = /^nd[et]$/i;

const plain = (typed: string): string =>
  typed
    .normalize('NFKC')
    .replace(/(^|\d),(?=\d)/g, '$1.')
    .replace(/per ?cent|pct/gi, '%')
    .trim();

const namesMethod = (word: string, method: string): boolean =>
  ANY_METHOD.test(word) ||
  isSameStage(word, method) ||
  (RADIOGRAPHY.test(word) && isSameStage(method, 'RT'));

/** Whether a column holds shares such as 0.05, as a spreadsheet stores them. There, 1 is 100%. */
export function areFractions(column: Iterable<string>): boolean {
  const numbers = [...column].map(plain).flatMap((text) => (BARE.test(text) ? Number(text) : []));
  return numbers.some((n) => n > 0 && n < 1) && numbers.every((n) => n <= 1);
}

/**
 * Reads `5`, `5%`, `5,0 %`, `0.05`, `RT 10%` and `RT 10% / PT 100%`. A bare 1 may be 1% or 100%, so
 * it is read only among fractions.
 */
export function readPercentage(typed: string, method: string, amongFractions = false): Percentage {
  const text = plain(typed);
  if (BLANK.test(text)) return 'blank';
  if (NOTHING.test(text)) return 0;
  if (EVERYTHING.test(text)) return 100;

  const parts = text.split(/\s*[,;/+&\n]\s*/);
  const found: number[] = [];
  for (const part of parts) {
    const [, before, digits, sign, after] = AMOUNT.exec(part) ?? [];
    const word = before ?? after;
    if (!digits || (before && after) || part.startsWith('-')) return 'unreadable';
    if (!word && parts.length > 1) return 'unreadable';
    if (word && !namesMethod(word, method)) continue;
    const number = Number(digits);
    if (!sign && number === 1 && !amongFractions) return 'unreadable';
    found.push(sign || number > 1 ? number : number * 100);
  }
  const [percent] = found;
  if (percent === undefined || found.length > 1 || percent > 100) return 'unreadable';
  return Math.round(percent * 100) / 100;
}
