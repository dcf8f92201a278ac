import { defaultScheduler, notifyManager, QueryClient } from '@tanstack/react-query';

import type { Store } from '@/data/store';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Only a write makes a result stale. Unused results are dropped, so no form opens on old
      // values.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
    },
  });
}

/** Holds back query notifications until all results are in, so that each screen renders once. */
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

/** Wraps the store so that a write resolves only after the live queries have refetched. */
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
