import { useMemo, type ReactElement } from 'react';

import { listHistories } from '@/data/queries/entries';
import type { SelectedWeld } from '@/data/queries/welds';

import { useReadOnce } from '../store/use-read';
import { StatusForecast } from './status-forecast';

/** Reads the histories by itself, so that the form opens without waiting for a thousand of them. */
export function BulkForecast({
  welds,
  isHidden,
}: {
  welds: readonly SelectedWeld[];
  isHidden: boolean;
}): ReactElement | null {
  const historyOf = useReadOnce(
    listHistories,
    welds.map(({ id }) => id),
  );
  const soFar = useMemo(
    () => historyOf && welds.map(({ id, cutOutOn }) => ({ ...historyOf(id), cutOutOn })),
    [welds, historyOf],
  );
  return soFar && !isHidden ? <StatusForecast welds={soFar} /> : null;
}
