import { Refusal } from '@/lib/failures';

import type { WeldIdScope } from '../records';

const FIRST_WELD_ID = 'W-001';

const DASHES = /[\u2010-\u2015\u2212]/g;
const SPACES = /[\s\u00AD\u200B-\u200F\u2060]/g;
const SINGLE_QUOTES = /[`´‘’‚‛′‵ʹʼ‹›｀]/g;
const DOUBLE_QUOTES = /[“”„‟″‶ʺ˝ˮ«»〃〝〞〟]/g;
/** Printable ASCII, less the two kinds of single quotation mark. */
const PLAIN = /^[!-&(-_a-~]*$/;
const REPAIR_SUFFIX = /(\d)[\s\-\u2010-\u2015\u2212_./]*R[\s-]?\d+$/i;
const NUMBERED = /^(|.*\D)(\d+)\D*$/;
const LETTERED = /^(|.*[^A-Za-z])([A-Za-z]{1,2})$/;

/** Two weld IDs are the same when their keys are: case, spaces and kind of dash or quotation mark do not count. */
export function weldIdKey(code: string): string {
  // Nearly every ID is plain, and a long log asks for tens of thousands of keys.
  if (PLAIN.test(code)) return code.toUpperCase();
  // Before normalizing, which would split an accent that stands for a foot or inch mark.
  const straight = code.replace(SINGLE_QUOTES, "'").replace(DOUBLE_QUOTES, '"');
  const folded = straight.normalize('NFKC').replace(SPACES, '').replace(DASHES, '-');
  return folded.replaceAll("''", '"').toUpperCase();
}

/** Text whose plain order is the IDs' natural one, so that SQLite can sort by an index. */
export function weldIdSortKey(code: string): string {
  const key = weldIdKey(code);
  const sized = key.replace(/0*(\d+)/g, (_, digits: string) => {
    return String(digits.length).padStart(2, '0') + digits;
  });
  return `${sized} ${key}`;
}

/** A run of IDs that count up behind one prefix. */
interface Series {
  prefix: string;
  position: bigint;
  isLettered: boolean;
  spell: (position: bigint) => string;
}

function lettersToPosition(letters: string): bigint {
  return [...letters.toUpperCase()].reduce(
    (sum, l) => sum * 26n + BigInt(l.charCodeAt(0) - 64),
    0n,
  );
}

function positionToLetters(position: bigint): string {
  if (position === 0n) return '';
  const last = String.fromCharCode(65 + Number((position - 1n) % 26n));
  return positionToLetters((position - 1n) / 26n) + last;
}

function seriesOf(code: string): Series {
  const base = code.trim().replace(REPAIR_SUFFIX, '$1');
  const [, beforeDigits = '', digits] = NUMBERED.exec(base) ?? [];
  if (digits) {
    const width = digits.startsWith('0') ? digits.length : 0;
    const spell = (position: bigint): string => String(position).padStart(width, '0');
    return { prefix: beforeDigits, position: BigInt(digits), isLettered: false, spell };
  }
  const [, beforeLetters = '', letters] = LETTERED.exec(base) ?? [];
  if (letters) {
    const isLower = letters === letters.toLowerCase();
    const spell = (position: bigint): string =>
      isLower ? positionToLetters(position).toLowerCase() : positionToLetters(position);
    return { prefix: beforeLetters, position: lettersToPosition(letters), isLettered: true, spell };
  }
  return { prefix: `${base}-`, position: 0n, isLettered: false, spell: String };
}

/** What comes before the part of an ID that counts up: `W-` for `W-001-R1`. */
export const seriesPrefix = (code: string): string => seriesOf(code).prefix;

/** The start of the series that `like` is in, for a drawing on which the numbers restart. */
export function firstWeldId(like: string | undefined): string {
  if (like === undefined) return FIRST_WELD_ID;
  const { prefix, spell } = seriesOf(like);
  return prefix + spell(1n);
}

/** The sort keys between which lies every ID that `nextWeldId` has to know of after `lastUsed`. */
export function seriesRange(lastUsed: string): { from: string; to: string } {
  const { prefix, position, isLettered } = seriesOf(lastUsed);
  const stem = (code: string): string => weldIdSortKey(code).split(' ')[0] ?? '';
  // Letters do not sort by their count, and a prefix that ends in a digit runs into the number.
  if (isLettered || /\d$/.test(weldIdKey(prefix))) return { from: '', to: '\u{10FFFF}' };
  return { from: stem(`${prefix}${position}`), to: `${stem(prefix)}:` };
}

/** Within the prefix used last: the highest number plus one, with the same padding. */
export function nextWeldId(lastUsed: string, taken: readonly string[]): string {
  const series = seriesOf(lastUsed);
  const prefixKey = weldIdKey(series.prefix);
  let highest = series.position;
  for (const code of taken) {
    const other = seriesOf(code);
    const isHigher = other.position > highest && other.isLettered === series.isLettered;
    if (isHigher && weldIdKey(other.prefix) === prefixKey) highest = other.position;
  }
  const takenKeys = new Set(taken.map(weldIdKey));
  let next: string;
  do next = series.prefix + series.spell(++highest);
  while (takenKeys.has(weldIdKey(next)));
  return next;
}

export class DuplicateWeldId extends Refusal {
  constructor(
    readonly code: string,
    scope: WeldIdScope,
    /** Making IDs unique per drawing would then allow both. */
    readonly isOnAnotherDrawing: boolean,
  ) {
    const where = scope === 'drawing' ? 'on this drawing' : 'in this project';
    super(`Weld ${code} already exists ${where}. Use another ID.`, 'code');
  }
}

/** For sorting any names as weld IDs sort: `RT-9` before `RT-10`. */
export function compareNaturally(a: string, b: string): number {
  const [one, other] = [weldIdSortKey(a), weldIdSortKey(b)];
  return Number(one > other) - Number(one < other);
}
