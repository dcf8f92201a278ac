// What a search may mean besides a weld's own text: several words, a drawing, a date.
import { MONTHS } from '@/lib/dates';

import type { Drawing } from '../records';
import { searchKey } from './search-key';

export const searchWords = (text: string): string[] =>
  text.split(/[\s,;]+/).flatMap((word) => searchKey(word).replace(/^[-_./]+$/, '') || []);

/** A short number occurs inside most heat numbers, so it must match a whole value. */
export const isShortNumber = (key: string): boolean => /^\d{1,2}$/.test(key);

/** `07`, `003` and `W` are inside most drawing numbers and titles. */
const isTooCommon = (key: string): boolean => /^(\d{3}|[ -~]{1,2})$/.test(key);

/** The drawings that a key names, by number or title. `isWord` where other words narrow it down. */
export function drawingsNamed<Named extends Pick<Drawing, 'number' | 'title'>>(
  drawings: readonly Named[],
  key: string,
  isWord: boolean,
): Named[] {
  const numbers = drawings.map(({ number }) => searchKey(number ?? ''));
  const isWholeNumber = numbers.includes(key);
  function isInNumber(number: string): boolean {
    // S-1 is not S-10, but it takes in its own sheet S-1-2.
    if (isWholeNumber) return number.startsWith(key) && !/\d/.test(number.charAt(key.length));
    return isTooCommon(key) ? /^\D\d$/.test(key) && number.startsWith(key) : number.includes(key);
  }
  function isInTitle(title: string): boolean {
    if (!isTooCommon(key)) return searchKey(title).includes(key);
    return searchKey(title) === key || (isWord && searchWords(title).includes(key));
  }
  return drawings.filter(({ title }, at) => isInNumber(numbers[at] ?? '') || isInTitle(title));
}

/** For `2027-01-05`, `2027-01`, `5 Jan` or `Jan 2027`: the date, with `*` for what was left out. */
export function datePattern(key: string): string | null {
  if (/^\d{4}-\d\d(-\d\d)?$/.test(key)) return `${key}*`;
  const [, day, name, year] = /^(\d{1,2})?([A-Z]{3})(\d{4})?$/.exec(key) ?? [];
  const month = 1 + MONTHS.findIndex((each) => each.toUpperCase() === name);
  if (month === 0 || !(day ?? year)) return null;
  return `${year ?? '*'}-${String(month).padStart(2, '0')}-${day?.padStart(2, '0') ?? '*'}`;
}
