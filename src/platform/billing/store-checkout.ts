import {
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type Purchase,
} from 'expo-iap';

import { PRODUCT_IDS } from './products';
import type { StoreOffer } from './store-offers';
import { finish, isInForce } from './store-purchases';
import type { Billing } from './types';

type Outcome = Awaited<ReturnType<Billing['buy']>>;

const OUTCOMES: Record<string, Outcome> = {
  'user-cancelled': 'cancelled',
  'deferred-payment': 'pending',
  pending: 'pending',
  'already-owned': 'already-owned',
  'network-error': 'unavailable',
  'service-error': 'unavailable',
  'service-timeout': 'unavailable',
  'service-disconnected': 'unavailable',
  'connection-closed': 'unavailable',
  'init-connection': 'unavailable',
  'not-prepared': 'unavailable',
};

function outcomeOfError(error: unknown): Outcome {
  return OUTCOMES[(error as { code?: string } | null)?.code ?? ''] ?? 'refused';
}

function outcomeOf(purchase: Purchase): Outcome {
  if (purchase.purchaseState === 'pending') return 'pending';
  return isInForce(purchase) ? 'purchased' : 'refused';
}

/** Shows the store's payment sheet. Its outcome comes as the call's result, as an event, or both. */
export async function checkOut({ plan, playToken }: StoreOffer): Promise<Outcome> {
  const sku = PRODUCT_IDS[plan];
  const listening: { remove(): void }[] = [];
  const announced = new Promise<Outcome>((resolve) => {
    const onPurchase = (purchase: Purchase): void => {
      const outcome = outcomeOf(purchase);
      if (purchase.productId === sku && outcome !== 'refused') resolve(outcome);
    };
    listening.push(purchaseUpdatedListener(onPurchase));
  });
  const failed = new Promise<Outcome>((resolve) => {
    listening.push(purchaseErrorListener((error) => resolve(outcomeOfError(error))));
  });
  const returned = requestPurchase({
    type: 'subs',
    request: {
      apple: { sku },
      google: {
        skus: [sku],
        subscriptionOffers: playToken ? [{ sku, offerToken: playToken }] : [],
      },
    },
  }).then((result) => {
    const [purchase] = [result ?? []].flat();
    // Other calls raise error events too, so one counts only where this call says nothing.
    if (!purchase) return failed;
    // StoreKit returns an old transaction in place of a new one, until it is finished.
    if (!isInForce(purchase)) void finish(purchase);
    return outcomeOf(purchase);
  }, outcomeOfError);
  try {
    return await Promise.race([announced, returned]);
  } finally {
    for (const listener of listening) listener.remove();
  }
}
