import { revisionKey } from './sheet-details';
import { compareNaturally } from '../welds/weld-ids';

/** What comes before the digits: `P` for P01, and nothing for 2. Null for letters alone. */
const seriesOf = (key: string): string | null => /^(\D*)\d/.exec(key)?.[1] ?? null;

/**
 * `order` is above zero if the first is the later. It is sure only within one series: most offices
 * go from letters to numbers when they issue for construction, and some the other way.
 */
export function compareRevisions(one: string, other: string): { order: number; isSure: boolean } {
  const [a, b] = [revisionKey(one), revisionKey(other)];
  if (a === b) return { order: 0, isSure: true };
  if (!a || !b) return { order: a ? 1 : -1, isSure: false };
  const [seriesA, seriesB] = [seriesOf(a), seriesOf(b)];
  if (seriesA === null && seriesB === null)
    return { order: a.length - b.length || compareNaturally(a, b), isSure: true };
  if (seriesA === null || seriesB === null)
    return { order: seriesA === null ? -1 : 1, isSure: false };
  // Reversed, so that C1 (construction) follows P2 (preliminary) and T1 (tender).
  if (seriesA !== seriesB) return { order: seriesA < seriesB ? 1 : -1, isSure: false };
  return { order: compareNaturally(a, b), isSure: true };
}
