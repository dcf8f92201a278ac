import { groupBy } from '@/lib/group-by';

import { COUNT_NAMES, countsOf, type Counts } from './counts';
import { inOrder, placeOfValue, type LotTally } from './welder-tally';
import { stageKey } from '../welds/stages';

const NAMES = Object.keys(COUNT_NAMES) as (keyof Counts)[];

function sumOf(parts: readonly { counts: Counts }[]): Counts {
  const sum = countsOf([], null, null);
  for (const { counts } of parts) {
    for (const name of NAMES)
      if (counts[name] !== null) sum[name] = (sum[name] ?? 0) + counts[name];
  }
  return sum;
}

/** For each method, its lots added up welder by welder. The key is the method's own. */
export const allLotsOf = (lots: readonly LotTally[]): LotTally[] =>
  [...groupBy(lots, ({ method }) => method)].map(([method, own]) => {
    const byWelder = groupBy(
      own.flatMap(({ rows }) => rows),
      ({ key }) => key,
    );
    return {
      key: stageKey(method),
      method,
      name: 'All lots',
      isSampled: false,
      percent: null,
      counts: sumOf(own),
      rows: inOrder(byWelder, ([key]) => placeOfValue(key)).map(([key, rows]) => {
        return { key, welder: rows[0]?.welder ?? null, counts: sumOf(rows) };
      }),
    };
  });
