// A CSV that Windows saved does not name its code page, and a few accents cannot settle it: the same
// byte is Ø in Oslo and Ř in Prague. So the preview shows how they were read, and offers the others.
import { legacyHookDecode } from '@exodus/bytes/encoding-browser.js';

const CODE_PAGES: Record<string, string> = {
  'windows-1252': 'Western',
  'windows-1250': 'Central European',
  'windows-1257': 'Baltic',
  'windows-1254': 'Turkish',
  'windows-1251': 'Cyrillic',
  'windows-1253': 'Greek',
};

const ACCENTS_LOOKED_AT = 500;
const WORDS_SHOWN = 4;
const LONGEST_HALF = 12;

export interface CodePageSample {
  encoding: string;
  name: string;
  /** A few of the file's accented words, as this code page has them. */
  words: string;
}

/** Where words lie that each bring another accent. One byte is one character in these code pages. */
function accentedWords(text: string): [start: number, end: number][] {
  const [accent, seen] = [/[^\0-\x7f]/g, new Set<string>()];
  const spans: [number, number][] = [];
  for (let count = 0; count < ACCENTS_LOOKED_AT && spans.length < WORDS_SHOWN; count++) {
    const found = accent.exec(text);
    if (!found) break;
    const { 0: letter, index } = found;
    const isNew = !seen.has(letter) && index >= (spans.at(-1)?.[1] ?? 0);
    seen.add(letter);
    if (!isNew) continue;
    const before = /[\w\x80-\uffff]*$/.exec(text.slice(Math.max(0, index - LONGEST_HALF), index));
    const after = /^[\w\x80-\uffff]*/.exec(text.slice(index, index + LONGEST_HALF));
    spans.push([index - (before?.[0].length ?? 0), index + (after?.[0].length ?? 1)]);
  }
  return spans;
}

/** The one in use comes first. Empty for an encoding that leaves no doubt. */
export function codePageSamples(bytes: Uint8Array, text: string, inUse: string): CodePageSample[] {
  if (!CODE_PAGES[inUse]) return [];
  const spans = accentedWords(text);
  if (spans.length === 0) return [];
  return Object.entries({ [inUse]: '', ...CODE_PAGES }).map(([encoding, name]) => ({
    encoding,
    name,
    words: spans.map((span) => legacyHookDecode(bytes.subarray(...span), encoding)).join(', '),
  }));
}
