import { useQuery } from '@tanstack/react-query';

import type { Offer } from '@/domain/subscription/entitlement';

import { useEntitlements } from './use-entitlements';

interface Offers {
  /** Undefined while the store is asked, null when it is unavailable. */
  offers: Offer[] | null | undefined;
  askAgain(): void;
}

export function useOffers(): Offers {
  const { getOffers } = useEntitlements();
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['offers'],
    queryFn: getOffers,
    // Prices are the store's, so saving a record does not make them stale.
    staleTime: 'static',
  });
  return { offers: isFetching ? undefined : data, askAgain: () => void refetch() };
}
