import { seriesPrefix } from '../welds/weld-ids';

const LAST_DIGITS = /\d+$/;
const UP_TO_LAST_SEPARATOR = /^.*[\s\-\u2010-\u2015_./#]/;

/** Advance widths of IBM Plex Sans SemiBold from the space to the tilde, per 1,000 of its size. */
const ADVANCES = [
  236, 309, 471, 656, 600, 960, 713, 260, 337, 337, 556, 600, 299, 402, 299, 437, 600, 600, 600,
  600, 600, 600, 600, 600, 600, 600, 319, 319, 600, 600, 600, 493, 899, 672, 663, 642, 689, 600,
  577, 712, 719, 423, 545, 678, 521, 817, 719, 712, 641, 712, 664, 611, 580, 689, 638, 949, 655,
  632, 599, 329, 437, 329, 600, 559, 600, 559, 600, 513, 600, 558, 350, 545, 588, 275, 275, 562,
  294, 888, 588, 563, 600, 600, 393, 499, 374, 588, 524, 819, 544, 524, 502, 363, 376, 363, 600,
];

/** A full em, so that a character from any other script has room. */
const OTHER_ADVANCE = 1000;

export const CAP_HEIGHT = 0.698;

export function pinTextWidth(text: string, fontSize: number): number {
  let sum = 0;
  for (const character of text) sum += ADVANCES[character.charCodeAt(0) - 32] ?? OTHER_ADVANCE;
  return (sum * fontSize) / 1000;
}

/**
 * What pins leave off: the start that every ID of a sheet shares, such as `W-`. The same
 * characters go from each ID, so two IDs never get the same text.
 */
export function sharedPrefix(codes: readonly string[]): string {
  // A sheet's IDs differ mostly in their last digits, which no prefix depends on.
  const patterns = new Set(codes.map((code) => code.replace(LAST_DIGITS, '0')));
  const prefixes = [...new Set([...patterns].map(seriesPrefix))];
  let shared = prefixes[0] ?? '';
  for (const prefix of prefixes) while (!prefix.startsWith(shared)) shared = shared.slice(0, -1);
  if (prefixes.length > 1) shared = UP_TO_LAST_SEPARATOR.exec(shared)?.[0] ?? '';
  return codes.every((code) => code.startsWith(shared) && code !== shared) ? shared : '';
}

/** The legend's line about a prefix that the pins leave off, or null where they leave off none. */
export function prefixNote(prefix: string): string | null {
  return prefix === '' ? null : `Every ID starts with “${prefix}”`;
}
