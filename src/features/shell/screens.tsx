import { useQueryClient } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { followStack } from '@/app-kit/drafts/draft-store';
import { pauseCoveredScreens, RouteKey } from '@/app-kit/queries/paused-queries';
import { useStore } from '@/app-kit/queries/store-context';
import { PRESENTATION, Stacked } from '@/platform/screens';

const OPTIONS = { headerShown: false, presentation: PRESENTATION } as const;
/** From iOS 26 a swipe anywhere goes back, which on a sheet is a pan. */
const OVER_A_SHEET = { ...OPTIONS, fullScreenGestureEnabled: false };

/** The navigation stack. It reports each change to the draft store and the paused queries. */
export function Screens(): ReactElement {
  const store = useStore();
  const client = useQueryClient();
  return (
    <Stack
      screenOptions={({ route }) => (route.name.startsWith('drawings/') ? OVER_A_SHEET : OPTIONS)}
      screenLayout={({ route, children }) => (
        <RouteKey value={route.key}>
          <Stacked>{children}</Stacked>
        </RouteKey>
      )}
      screenListeners={{
        state({ data }) {
          followStack(store, data.state.routes);
          pauseCoveredScreens(client, data.state.routes);
        },
      }}
    />
  );
}
