import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useReadKeepingLast } from '@/app-kit/queries/use-read';
import { listMatchingIds } from '@/data/queries/welds/map-welds';
import type { MapWeld } from '@/domain/map/map-weld';
import type { Drawing } from '@/domain/records';
import { isFiltering, type WeldFilter } from '@/domain/welds/weld-filter';

interface MapFiltering {
  filter: WeldFilter;
  setFilter(filter: WeldFilter): void;
  shown: MapWeld[];
}

export function useMapFilter({ id, projectId }: Drawing, welds: MapWeld[]): MapFiltering {
  const { awaiting } = useLocalSearchParams<{ awaiting?: string }>();
  const [filter, setFilter] = useState<WeldFilter>({ awaiting });
  const matching = useReadKeepingLast(listMatchingIds, projectId, id, filter);
  const ids = isFiltering(filter) && matching && new Set(matching);
  return { filter, setFilter, shown: ids ? welds.filter((weld) => ids.has(weld.id)) : welds };
}
