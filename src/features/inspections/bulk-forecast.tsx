import { useMemo, type ReactElement } from 'react';

import { listWeldsWithHistory } from '@/data/statuses/recompute-statuses';
import type { Id } from '@/domain/records';

import { useReadOnce } from '../store/use-read';
import { StatusForecast } from './status-forecast';

/** Reads the histories by itself, so that the form opens without waiting for a thousand of them. */
export function BulkForecast({
  weldIds,
  isHidden,
}: {
  weldIds: readonly Id[];
  isHidden: boolean;
}): ReactElement | null {
  const read = useReadOnce(listWeldsWithHistory, weldIds);
  const soFar = useMemo(
    () => read?.welds.map((weld) => ({ ...weld, ...read.historyOf(weld.id) })),
    [read],
  );
  return read && soFar && !isHidden ? <StatusForecast welds={soFar} rules={read.rules} /> : null;
}
