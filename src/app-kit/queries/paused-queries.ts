import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect } from 'react';

/** The route's key alone: `useRoute` would draw every reader again when a parameter changes. */
export const RouteKey = createContext('');

/** Time for the screen in front to be drawn. */
const CATCH_UP_MS = 200;

// Kept outside React, so that a screen is not drawn again merely for being covered.
let stackKeys: string[] = [];
let pausedKeys: string[] = [];
const pausingKeys = new Set<string>();
let catchingUp: ReturnType<typeof setTimeout> | undefined;

/** Whether a route is the one in front, or the one that a save may lead back to. */
export const isLive = (routeKey: string): boolean => !pausedKeys.includes(routeKey);

function setPausedKeys(client: QueryClient, keys: string[]): void {
  pausedKeys = keys;
  void client.refetchQueries(
    { type: 'active', predicate: ({ state }) => state.isInvalidated },
    { cancelRefetch: false },
  );
}

/** Screens that have come near read what was written while they were far, the one in front first. */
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

/** For a run of writes that do not leave the screen: the one behind reads once, when the run ends. */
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
