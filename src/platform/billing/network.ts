import { getNetworkStateAsync } from 'expo-network';

import { STORE_UNAVAILABLE } from '@/domain/subscription/entitlement';

export async function requireNetwork(): Promise<void> {
  const { isInternetReachable } = await getNetworkStateAsync();
  if (!isInternetReachable) throw new Error(STORE_UNAVAILABLE);
}
