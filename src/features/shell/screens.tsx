import { useQueryClient } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { PRESENTATION, Stacked } from '@/platform/screens';

import { followStack } from '../drafts/draft-book';
import { followNearScreens, RouteKey } from '../store/near-screens';
import { useStore } from '../store/store-context';

/** The stack of screens, which the drafts and the live reads follow. */
export function Screens(): ReactElement {
  const store = useStore();
  const client = useQueryClient();
  return (
    <Stack
      screenOptions={{ headerShown: false, presentation: PRESENTATION }}
      screenLayout={({ route, children }) => (
        <RouteKey value={route.key}>
          <Stacked>{children}</Stacked>
        </RouteKey>
      )}
      screenListeners={{
        state({ data }) {
          followStack(store, data.state.routes);
          followNearScreens(client, data.state.routes);
        },
      }}
    />
  );
}
