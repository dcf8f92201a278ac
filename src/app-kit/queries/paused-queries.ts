import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect } from 'react';

/** Only the route's key, since `useRoute` would re-render every reader when a parameter changes. */
export const RouteKey = createContext('');

/** Time for the front screen to render before the one behind it refetches. */
const CATCH_UP_MS = 200;

// Kept outside React, so that a screen does not re-render merely for being covered.
let stackKeys: string[] = [];
let pausedKeys: string[] = [];
const pausingKeys = new Set<string>();
let catchingUp: ReturnType<typeof setTimeout> | undefined;

/** Whether a route's queries refetch after a write: the front screen's and the next one's do. */
export const isLive = (routeKey: string): boolean => !pausedKeys.includes(routeKey);

function setPausedKeys(client: QueryClient, keys: string[]): void {
  pausedKeys = keys;
  void client.refetchQueries(
    { type: 'active', predicate: ({ state }) => state.isInvalidated },
    { cancelRefetch: false },
  );
}

/**
 * Pauses the queries of deeper screens. Resumed ones refetch what is stale, the front screen first.
 */
function updatePausedScreens(client: QueryClient): void {
  const covered = stackKeys.slice(0, -1);
  const paused = pausingKeys.has(stackKeys.at(-1) ?? '') ? covered : covered.slice(0, -1);
  const isWaiting = covered.some((key) => !isLive(key) && !paused.includes(key));
  clearTimeout(catchingUp);
  setPausedKeys(client, isWaiting ? covered : paused);
  if (isWaiting) catchingUp = setTimeout(() => setPausedKeys(client, paused), CATCH_UP_MS);
}

export function pauseCoveredScreens(client: QueryClient, routes: readonly { key: string }[]): void {
  stackKeys = routes.map(({ key }) => key);
  updatePausedScreens(client);
}

/** Also pauses the screen directly behind, for a series of writes. It refetches once at the end. */
export function usePausedQueriesBehind(isPausing: boolean): void {
  const client = useQueryClient();
  const key = use(RouteKey);
  useEffect(() => {
    if (!isPausing) return;
    pausingKeys.add(key);
    updatePausedScreens(client);
    return () => {
      pausingKeys.delete(key);
      updatePausedScreens(client);
    };
  }, [client, key, isPausing]);
}
