// Devices on one job cannot see each other's numbers, so each after the first has its own prefix.
import { SERIES } from './report-series';
import type { Project } from '../records';
import { weldIdKey } from '../welds/weld-ids';

/** For a device whose inspector is not known, or has no initials. */
const NAMELESS = 'B';

/** `NCN` of `NCN-001` */
export const leadingPart = (number: string): string => weldIdKey(number).split('-')[0]!;

/** With one of these, a report's number would read as that of another kind of paper. */
export const SERIES_PREFIXES = Object.values(SERIES).map(({ firstNumber }) =>
  leadingPart(firstNumber),
);

function firstFree(letters: string, taken: readonly (string | null)[]): string {
  let prefix = letters;
  for (let count = 2; taken.includes(prefix); count++) prefix = `${letters}${count}`;
  return prefix;
}

/** `MR` for `Marco Reyes, CWI`, or `MR2` if that is taken. */
export function prefixFor(name: string, taken: readonly string[]): string {
  const words = name.split(/[,(]/)[0]!.split(/[\s.]+/);
  const initials = words.flatMap((word) => /\p{L}/u.exec(word)?.[0] ?? []).slice(0, 3);
  return firstFree(initials.join('').toUpperCase() || NAMELESS, taken);
}

type Prefixes = Pick<Project, 'asksInspector' | 'numberPrefix' | 'otherPrefixes'>;

/** While a project asks who is inspecting, its stored prefix is still the other device's. */
export const prefixOf = ({
  asksInspector,
  numberPrefix,
  otherPrefixes,
}: Prefixes): string | null =>
  asksInspector ? firstFree(NAMELESS, [numberPrefix, ...otherPrefixes]) : numberPrefix;

/** Each of `seen` once, less the device's own. */
export const prefixesBesides = (own: string | null, seen: readonly (string | null)[]): string[] =>
  [...new Set(seen)].flatMap((prefix) => (prefix && prefix !== own ? prefix : []));

export const withPrefix = (prefix: string | null, number: string): string =>
  prefix && leadingPart(number) !== prefix ? `${prefix}-${number}` : number;
