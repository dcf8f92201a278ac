import type { QueryClient } from '@tanstack/react-query';

/** Kept outside React, so that a screen is not drawn again merely for being covered. */
let farKeys: string[] = [];

/** Whether a route is the one in front, or the one that Back leads to. */
export const isNear = (routeKey: string): boolean => !farKeys.includes(routeKey);

/** Screens that have come near read what was written while they were far. */
export function followNearScreens(client: QueryClient, routes: readonly { key: string }[]): void {
  farKeys = routes.slice(0, -2).map(({ key }) => key);
  void client.refetchQueries(
    { type: 'active', predicate: ({ state }) => state.isInvalidated },
    { cancelRefetch: false },
  );
}
