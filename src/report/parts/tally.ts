import type { StatusLabel, Weld } from '@/domain/records';
import { tallyLines, tallyOf as countLines } from '@/domain/standing';

export interface Tally {
  status: StatusLabel;
  count: number;
}

/** The statuses in their order, then the lines of their own. A hidden one is listed only while a weld has it. */
export function tallyOf(statuses: readonly StatusLabel[], welds: readonly Weld[]): Tally[] {
  const counts = countLines(welds);
  return tallyLines(statuses)
    .map((status) => ({ status, count: counts[status.id] ?? 0 }))
    .filter(({ status, count }) => count > 0 || !status.isHidden);
}

export function groupsOf<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, group) =>
    items.slice(group * size, (group + 1) * size),
  );
}
