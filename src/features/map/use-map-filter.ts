import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';

import { listMatchingIds } from '@/data/queries/welds/map-welds';
import type { MapWeld } from '@/domain/map/map-weld';
import type { Drawing } from '@/domain/records';
import { isFiltering, type WeldFilter } from '@/domain/welds/weld-filter';

import { useReadKeepingLast } from '@/app-kit/queries/use-read';

interface MapFiltering {
  filter: WeldFilter;
  setFilter(filter: WeldFilter): void;
  shown: MapWeld[];
}

export function useMapFilter({ id, projectId }: Drawing, welds: MapWeld[]): MapFiltering {
  const { awaiting } = useLocalSearchParams<{ awaiting?: string }>();
  const [filter, setFilter] = useState<WeldFilter>({ awaiting });
  const matching = useReadKeepingLast(listMatchingIds, projectId, id, filter);
  const isOn = isFiltering(filter);
  const shown = useMemo(() => {
    if (!isOn || !matching) return welds;
    const ids = new Set(matching);
    return welds.filter((weld) => ids.has(weld.id));
  }, [welds, matching, isOn]);
  return { filter, setFilter, shown };
}
