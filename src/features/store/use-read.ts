import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Db } from '@/data/store';

import { useStore } from './store-context';

const queryKeys = new Map<unknown, number>();

function keyOf(query: unknown): number {
  if (!queryKeys.has(query)) queryKeys.set(query, queryKeys.size);
  return queryKeys.get(query) ?? 0;
}

/**
 * The live result of a query from `src/data`; undefined until first read. A screen behind
 * another keeps its result, and reads again when it comes back.
 */
export function useRead<Args extends unknown[], Result>(
  query: (db: Db, ...args: Args) => Promise<Result>,
  ...args: Args
): Result | undefined {
  const store = useStore();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: [keyOf(query), ...args],
    queryFn: () => store.read((db) => query(db, ...args)),
    enabled: (cached) => isFocused || cached.state.data === undefined,
    throwOnError: true,
  }).data;
}
