import { groupBy } from '@/lib/group-by';

import type { Id, StatusSummary } from '../records';

/** The number of welds that have each status. Each weld counts once, so the numbers add up. */
export type Tally = Record<Id, number>;

type Counted = Pick<StatusSummary, 'statusId'> & { count?: number };

export function tallyOf(welds: readonly Counted[]): Tally {
  const tally: Tally = {};
  for (const { statusId, count = 1 } of welds) tally[statusId] = (tally[statusId] ?? 0) + count;
  return tally;
}

/** A tally for each value of `key`, such as a drawing or a welder. */
export function talliesBy(
  welds: readonly (Counted & { key: string | null })[],
): Record<string, Tally> {
  const groups = groupBy(welds, ({ key }) => key ?? '');
  return Object.fromEntries([...groups].map(([key, group]) => [key, tallyOf(group)]));
}

export const totalOf = (tally: Tally): number =>
  Object.values(tally).reduce((sum, n) => sum + n, 0);
