import { useQueryClient } from '@tanstack/react-query';
import { createContext, use, useState, useSyncExternalStore } from 'react';

import { showFailure } from '@/app-kit/actions/use-action';
import { useStore } from '@/app-kit/queries/store-context';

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

/** The map's results, for its pins. Absent where a sheet is only looked at. */
export const MapResults = createContext<QuickResults | null>(null);

const NONE = {};
const neverChanges = (): (() => void) => () => undefined;

/** Only the pins follow a result before it is read back, so that a tap does not redraw the whole map. */
export function useUnreadStatuses(): ReturnType<QuickResults['unreadStatuses']> {
  const results = use(MapResults);
  return useSyncExternalStore(
    results?.subscribe ?? neverChanges,
    () => results?.unreadStatuses() ?? NONE,
  );
}
