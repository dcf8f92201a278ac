import { QueryObserver } from '@tanstack/react-query';

import type { Store } from '@/data/store';

import { pauseCoveredScreens, isLive } from './paused-queries';
import { createQueryClient, withQueryRefresh } from './query-client';

const routes = (...keys: string[]) => keys.map((key) => ({ key }));

test('a write waits for the top two screens, and a paused one refetches on Back', async () => {
  const client = createQueryClient();
  let saved = 0;
  const store = withQueryRefresh({ write: async () => ++saved } as unknown as Store, client);
  const screens = ['map', 'weld', 'form'].map(
    (key) =>
      new QueryObserver(client, {
        queryKey: [key],
        queryFn: async () => saved,
        initialData: saved,
        enabled: () => isLive(key),
      }),
  );
  const leave = screens.map((screen) => screen.subscribe(() => undefined));
  const shown = () => screens.map((screen) => screen.getCurrentResult().data);

  pauseCoveredScreens(client, routes('map', 'weld', 'form'));
  await store.write(async () => undefined);
  expect(shown()).toEqual([0, 1, 1]);

  jest.useFakeTimers();
  pauseCoveredScreens(client, routes('map', 'weld'));
  expect(client.isFetching()).toBe(0);
  jest.runOnlyPendingTimers();
  jest.useRealTimers();
  await client.getQueryCache().find({ queryKey: ['map'] })?.promise;
  expect(shown()).toEqual([1, 1, 1]);
  for (const unsubscribe of leave) unsubscribe();
});
