import { groupBy } from '@/lib/group-by';

import { inOrder, placeOfValue, type LotTally } from './welder-tally';

/** Who and what is short of the user's target for one method. */
export interface Shortfall {
  method: string;
  welders: string[];
  /** The lots that are short themselves, or have a welder who is. */
  lotCount: number;
  /** At most, since a joint of two welders serves both. */
  toPick: number;
}

export const hasShortfall = ({ counts, rows }: LotTally): boolean =>
  counts.toPick > 0 || rows.some((row) => row.counts.toPick > 0);

export const shortfallsOf = (lots: readonly LotTally[]): Shortfall[] =>
  [...groupBy(lots.filter(hasShortfall), ({ method }) => method)].map(([method, short]) => {
    const welders = new Set<string>();
    let toPick = 0;
    for (const lot of short) {
      let ofWelders = 0;
      for (const { welder, counts } of lot.rows) {
        if (welder && counts.toPick > 0) welders.add(welder);
        ofWelders += counts.toPick;
      }
      toPick += Math.max(ofWelders, lot.counts.toPick);
    }
    return { method, toPick, welders: inOrder(welders, placeOfValue), lotCount: short.length };
  });

/** For each method that has any, the number of rejects with no tracers. */
export function untracedOf(lots: readonly LotTally[]): { method: string; count: number }[] {
  const byMethod = groupBy(
    lots.filter(({ counts }) => counts.untraced > 0),
    ({ method }) => method,
  );
  return [...byMethod].map(([method, own]) => ({
    method,
    count: own.reduce((sum, { counts }) => sum + counts.untraced, 0),
  }));
}
