import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect } from 'react';

/** The route's key alone: `useRoute` would draw every reader again when a parameter changes. */
export const RouteKey = createContext('');

/** Time for the screen in front to be drawn. */
const CATCH_UP_MS = 200;

// Kept outside React, so that a screen is not drawn again merely for being covered.
let stackKeys: string[] = [];
let farKeys: string[] = [];
const pausingKeys = new Set<string>();
let catchingUp: ReturnType<typeof setTimeout> | undefined;

/** Whether a route is the one in front, or the one that a save may lead back to. */
export const isNear = (routeKey: string): boolean => !farKeys.includes(routeKey);

function keepFar(client: QueryClient, keys: string[]): void {
  farKeys = keys;
  void client.refetchQueries(
    { type: 'active', predicate: ({ state }) => state.isInvalidated },
    { cancelRefetch: false },
  );
}

/** Screens that have come near read what was written while they were far, the one in front first. */
function sortNearFromFar(client: QueryClient): void {
  const covered = stackKeys.slice(0, -1);
  const far = pausingKeys.has(stackKeys.at(-1) ?? '') ? covered : covered.slice(0, -1);
  const isWaiting = covered.some((key) => !isNear(key) && !far.includes(key));
  clearTimeout(catchingUp);
  keepFar(client, isWaiting ? covered : far);
  if (isWaiting) catchingUp = setTimeout(() => keepFar(client, far), CATCH_UP_MS);
}

export function followNearScreens(client: QueryClient, routes: readonly { key: string }[]): void {
  stackKeys = routes.map(({ key }) => key);
  sortNearFromFar(client);
}

/** For a run of writes that do not leave the screen: the one behind reads once, when the run ends. */
export function usePausedQueriesBehind(isPausing: boolean): void {
  const client = useQueryClient();
  const key = use(RouteKey);
  useEffect(() => {
    if (!isPausing) return;
    pausingKeys.add(key);
    sortNearFromFar(client);
    return () => {
      pausingKeys.delete(key);
      sortNearFromFar(client);
    };
  }, [client, key, isPausing]);
}
