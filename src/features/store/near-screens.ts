import type { QueryClient } from '@tanstack/react-query';
import { createContext } from 'react';

/** The route's key alone: `useRoute` would draw every reader again when a parameter changes. */
export const RouteKey = createContext('');

/** Time for the screen in front to be drawn. */
const CATCH_UP_MS = 200;

/** Kept outside React, so that a screen is not drawn again merely for being covered. */
let farKeys: string[] = [];
let catchingUp: ReturnType<typeof setTimeout> | undefined;

/** Whether a route is the one in front, or the one that Back leads to. */
export const isNear = (routeKey: string): boolean => !farKeys.includes(routeKey);

function keepFar(client: QueryClient, keys: string[]): void {
  farKeys = keys;
  void client.refetchQueries(
    { type: 'active', predicate: ({ state }) => state.isInvalidated },
    { cancelRefetch: false },
  );
}

/** Screens that have come near read what was written while they were far, the one in front first. */
export function followNearScreens(client: QueryClient, routes: readonly { key: string }[]): void {
  const covered = routes.slice(0, -1).map(({ key }) => key);
  const far = covered.slice(0, -1);
  const isWaiting = covered.slice(-1).some((key) => !isNear(key));
  clearTimeout(catchingUp);
  keepFar(client, isWaiting ? covered : far);
  if (isWaiting) catchingUp = setTimeout(() => keepFar(client, far), CATCH_UP_MS);
}
