import { useQueryClient } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { STACKING } from '@/platform/screens';

import { followStack } from '../drafts/draft-book';
import { followNearScreens, RouteKey } from '../store/near-screens';
import { useStore } from '../store/store-context';

/** The stack of screens, which the drafts and the live reads follow. */
export function Screens(): ReactElement {
  const store = useStore();
  const client = useQueryClient();
  return (
    <Stack
      screenOptions={STACKING.screenOptions}
      screenLayout={(screen) => (
        <RouteKey value={screen.route.key}>
          {STACKING.screenLayout?.(screen) ?? screen.children}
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
