import { router } from 'expo-router';

import type { Placement } from '@/domain/subscription/entitlement';

const waiting: ((isSubscribed: boolean | Promise<boolean>) => void)[] = [];

/** Resolves once the Paywall has left the stack, with whether the user now has a subscription. */
export function openPaywall(placement: Placement): Promise<boolean> {
  router.navigate({ pathname: '/paywall', params: { placement } });
  return new Promise((resolve) => waiting.push(resolve));
}

/** Called by the Paywall as it goes, however it was left. */
export function resolvePaywall(isSubscribed: Promise<boolean>): void {
  for (const resolve of waiting.splice(0)) resolve(isSubscribed);
}
