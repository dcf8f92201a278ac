import type { StatusLabel, Weld } from '@/domain/records';

export interface Tally {
  status: StatusLabel;
  count: number;
}

/** In the statuses' own order. A hidden status is listed only while a weld has it. */
export function tallyOf(statuses: readonly StatusLabel[], welds: readonly Weld[]): Tally[] {
  return statuses
    .map((status) => ({ status, count: welds.filter((w) => w.statusId === status.id).length }))
    .filter(({ status, count }) => count > 0 || !status.isHidden);
}

export function groupsOf<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, group) =>
    items.slice(group * size, (group + 1) * size),
  );
}
