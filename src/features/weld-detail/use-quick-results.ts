import { useQueryClient } from '@tanstack/react-query';
import { useState, useSyncExternalStore } from 'react';

import { showFailure } from '@/app-kit/actions/use-action';
import { useStore } from '@/app-kit/queries/store-context';
import type { MapWeld } from '@/domain/map/map-weld';

import { createQuickResults, type QuickResult, type QuickResults } from './quick-results';

/** One store of quick results for the life of the screen. */
export function useQuickResults(): QuickResults {
  const store = useStore();
  const client = useQueryClient();
  const [results] = useState(() =>
    createQuickResults({ store, refresh: () => client.invalidateQueries(), showFailure }),
  );
  return results;
}

export const useLatestResults = (results: QuickResults): Readonly<Record<string, QuickResult>> =>
  useSyncExternalStore(results.subscribe, results.latest);

/** With the statuses of the results that have not been read back yet. */
export function useWeldsWithResults(
  stored: MapWeld[] | undefined,
  results: QuickResults,
): MapWeld[] | undefined {
  const unread = useSyncExternalStore(results.subscribe, results.unreadStatuses);
  if (Object.keys(unread).length === 0) return stored;
  return stored?.map((weld) => (unread[weld.id] ? { ...weld, ...unread[weld.id] } : weld));
}
