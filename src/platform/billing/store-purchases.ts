import {
  finishTransaction,
  getActiveSubscriptions,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  type Purchase,
  type PurchaseAndroid,
  type PurchaseIOS,
} from 'expo-iap';
import { Platform } from 'react-native';

import type { Plan } from '@/domain/subscription/entitlement';

import { planOf, PRODUCT_IDS } from './products';

type EitherPurchase = Purchase &
  Pick<PurchaseIOS, 'expirationDateIOS' | 'revocationDateIOS'> &
  Pick<PurchaseAndroid, 'isAcknowledgedAndroid' | 'isSuspendedAndroid'>;

/** StoreKit also delivers transactions that expired or were refunded while the app was closed. */
export function isInForce(purchase: EitherPurchase): boolean {
  return (
    purchase.purchaseState === 'purchased' &&
    !purchase.isSuspendedAndroid &&
    !purchase.revocationDateIOS &&
    (purchase.expirationDateIOS ?? Infinity) > Date.now()
  );
}

/**
 * Play refunds what is not acknowledged in three days, and a failed acknowledgement resolves as
 * success. So every check goes through this again, and a failure here costs the user nothing.
 */
export async function finish(purchase: EitherPurchase): Promise<void> {
  if (purchase.purchaseState !== 'purchased' || purchase.isAcknowledgedAndroid) return;
  if (!planOf(purchase.productId)) return;
  await finishTransaction({ purchase, isConsumable: false }).catch(() => undefined);
}

async function heldAtAppStore(): Promise<{ productId: string }[]> {
  // One transaction that cannot be verified fails this whole list, at every check.
  for (const purchase of await getPendingTransactionsIOS().catch(() => [])) void finish(purchase);
  // In billing grace `isActive` is false, although Apple asks that the service goes on.
  return (await getActiveSubscriptions(Object.values(PRODUCT_IDS))).filter(
    ({ isActive, renewalInfoIOS }) =>
      isActive || (renewalInfoIOS?.gracePeriodExpirationDate ?? 0) > Date.now(),
  );
}

async function heldAtPlay(): Promise<{ productId: string }[]> {
  const purchases = await getAvailablePurchases();
  for (const purchase of purchases) void finish(purchase);
  return purchases.filter(isInForce);
}

export async function heldPlan(): Promise<Plan | undefined> {
  const held = await (Platform.OS === 'ios' ? heldAtAppStore() : heldAtPlay());
  return held.map(({ productId }) => planOf(productId)).find(Boolean);
}

/** A subscription that grants nothing now but may yet be charged: unpaid cash, a pause, a failed card. */
export async function dormantPurchase(): Promise<'pending' | 'suspended' | undefined> {
  const listed = await getAvailablePurchases({ includeSuspendedAndroid: true });
  const own: EitherPurchase[] = listed.filter(({ productId }) => planOf(productId));
  if (own.some(({ purchaseState }) => purchaseState === 'pending')) return 'pending';
  return own.some(({ isSuspendedAndroid }) => isSuspendedAndroid) ? 'suspended' : undefined;
}
