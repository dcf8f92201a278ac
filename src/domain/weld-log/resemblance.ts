// Breaks ties between matches that names alone cannot decide.
import type { KnownName, RowName } from './weld-names';
import { factText, NO_FACTS, WELD_FACT_KEYS } from '../welds/weld-facts';
import { weldIdKey } from '../welds/weld-ids';

/** Earlier logs had the weld on another line or spool than this row gives. */
export function isElsewhere(row: RowName, { line, spool, weld }: KnownName): boolean {
  const differs = (given: string | null, logged: string | null, now: string | null): boolean =>
    given !== null &&
    logged !== null &&
    given !== logged &&
    !`${logged}, ${now}`.split(', ').some((part) => weldIdKey(part) === weldIdKey(given));
  // Version 1 kept a line as the location.
  const lineNow = `${weld.line}, ${weld.location}`;
  return differs(row.line, line, lineNow) || differs(row.spool, spool, weld.spool);
}

/**
 * A score: the facts on which a row agrees with a weld (as logged or as it is now), minus those
 * that differ.
 */
export function resemblance({ logged }: RowName, { weld }: KnownName): number {
  const versions = [weld, { ...NO_FACTS, ...weld.last?.facts }];
  return WELD_FACT_KEYS.reduce((sum, key) => {
    const given = factText(logged.facts, key);
    const known = given ? versions.flatMap((facts) => factText(facts, key) || []) : [];
    return known.length === 0 ? sum : sum + (known.includes(given) ? 1 : -1);
  }, 0);
}
