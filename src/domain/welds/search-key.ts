import type { Entry, WeldFacts } from '../records';
import { weldersOf } from './weld-facts';
import { weldIdKey } from './weld-ids';
import { weldFieldsWhere } from '../records/weld-fields';

const NOT_ASCII = /[^ -~]/g;
const ACCENTS = /[\u0300-\u036f]/g;
/** Letters that Unicode does not take apart into a plain one and an accent. */
const PLAIN_LETTERS: Record<string, string> = { Æ: 'AE', Đ: 'D', Ł: 'L', Ø: 'O', Œ: 'OE' };

const withoutAccent = (letter: string): string =>
  PLAIN_LETTERS[letter] ?? letter.normalize('NFD').replace(ACCENTS, '');

/**
 * Text as Search compares it: without case, accents, spaces or separators, so `w008` is `W-008`.
 * Between two digits a separator stays, since `1-2` is not `12`.
 */
export function searchKey(text: string): string {
  const key = weldIdKey(text.replace(/(\d)\s+(?=\d)/g, '$1-')).replace(NOT_ASCII, withoutAccent);
  return key.replace(/(\d[-_./](?=\d))|[-_./]/g, '$1') || key;
}

// Dates are searched separately, or `07` would find every weld of July.
const SEARCHED = weldFieldsWhere(({ isSearched, kind }) => isSearched && kind !== 'date');

/** The keys of all that Search finds a weld by, its ID first. A space, which no key holds, ends each. */
export function weldSearchKey(
  weld: WeldFacts & { code: string },
  entries: readonly Pick<Entry, 'repair' | 'reportNumber'>[],
): string {
  return [
    weld.code,
    ...SEARCHED.flatMap((key) => (key === 'welders' ? weldersOf(weld, entries) : weld[key])),
    ...Object.values(weld.ownValues),
    ...entries.map(({ reportNumber }) => reportNumber),
  ]
    .map((text) => (text ? `${searchKey(text)} ` : ''))
    .join('');
}
