import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { use } from 'react';

import type { Db } from '@/data/store';

import { isLive, RouteKey } from './paused-queries';
import { useStore } from './store-context';

const queryKeys = new Map<unknown, number>();

function keyOf(query: unknown): number {
  if (!queryKeys.has(query)) queryKeys.set(query, queryKeys.size);
  return queryKeys.get(query) ?? 0;
}

type Query<Args extends unknown[], Result> = (db: Db, ...args: Args) => Promise<Result>;

function useLive<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  args: Args,
  { keepsLast = false, isFixed = false } = {},
): Result | undefined {
  const store = useStore();
  const key = use(RouteKey);
  return useQuery({
    queryKey: [keyOf(query), isFixed, ...args],
    queryFn: () => store.read((db) => query(db, ...args)),
    enabled: (cached) => isLive(key) || cached.state.data === undefined,
    placeholderData: keepsLast ? keepPreviousData : undefined,
    staleTime: isFixed ? 'static' : Infinity,
    throwOnError: true,
  }).data;
}

/**
 * The live result of a query from `src/data`; undefined until first read. The front screen and the
 * one behind it refetch after each write. Deeper screens are paused until the user goes back.
 */
export function useRead<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
): Result | undefined {
  return useLive(query, args);
}

/** As `useRead`, but when the arguments change the last result stays until the next is read. */
export function useReadKeepingLast<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
): Result | undefined {
  return useLive(query, args, { keepsLast: true });
}

/** As `useRead`, but never refetched. Use it in forms, so that Save does not wait for the query. */
export function useReadOnce<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
): Result | undefined {
  return useLive(query, args, { isFixed: true });
}
