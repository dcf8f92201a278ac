import type { Id, Weld } from './records';
import { weldIdKey } from './weld-ids';

export interface WeldFilter {
  search: string;
  /** Empty for every status. */
  statusIds: readonly Id[];
}

export const NO_FILTER: WeldFilter = { search: '', statusIds: [] };

export function filterWelds<W extends Pick<Weld, 'statusId'> & { codeKey: string }>(
  welds: readonly W[],
  { search, statusIds }: WeldFilter,
): W[] {
  const sought = weldIdKey(search);
  return welds.filter(
    (weld) =>
      weld.codeKey.includes(sought) &&
      (statusIds.length === 0 || statusIds.includes(weld.statusId)),
  );
}

export function countByStatus(welds: readonly Pick<Weld, 'statusId'>[]): Record<Id, number> {
  const counts: Record<Id, number> = {};
  for (const { statusId } of welds) counts[statusId] = (counts[statusId] ?? 0) + 1;
  return counts;
}
