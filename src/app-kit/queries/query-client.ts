import { defaultScheduler, notifyManager, QueryClient } from '@tanstack/react-query';

import type { Store } from '@/data/store';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Only a write makes a result stale. Nothing outlives its screen, so no form opens on old values.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
    },
  });
}

/** Results come one by one. Shown as they come, each would draw its screen once more. */
async function batchRenders(read: () => Promise<void>): Promise<void> {
  const held: (() => void)[] = [];
  notifyManager.setScheduler((show) => held.push(show));
  try {
    await read();
  } finally {
    notifyManager.setScheduler(defaultScheduler);
    for (const show of held) show();
  }
}

/** The same store, with each write done only once the screens have read its result. */
export function withQueryRefresh(store: Store, client: QueryClient): Store {
  return {
    ...store,
    async write(change, options) {
      const result = await store.write(change, options);
      await batchRenders(() => client.invalidateQueries());
      return result;
    },
  };
}
