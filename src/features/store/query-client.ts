import { QueryClient } from '@tanstack/react-query';

import type { Store } from '@/data/store';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Only a write makes a result stale. Nothing outlives its screen, so no form opens on old values.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
    },
  });
}

/** The same store, with each write done only once the screens have read its result. */
export function refreshing(store: Store, client: QueryClient): Store {
  return {
    ...store,
    async write(change) {
      const result = await store.write(change);
      await client.invalidateQueries();
      return result;
    },
  };
}
