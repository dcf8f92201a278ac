import { useQueryClient } from '@tanstack/react-query';
import { useState, useSyncExternalStore } from 'react';

import { useStore } from '@/app-kit/queries/store-context';
import { showFailure } from '@/app-kit/actions/use-action';
import { createQuickResults, type QuickResult, type QuickResults } from './quick-results';

/** For as long as the screen lasts. */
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
