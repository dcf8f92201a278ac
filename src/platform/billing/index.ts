import { storeBilling } from './store-billing';
import type { Billing, EntitlementRow } from './types';

export function openBilling(row: EntitlementRow): Billing {
  // A release bundle drops this branch, and with it the simulated store.
  if (__DEV__ && process.env.EXPO_PUBLIC_BILLING === 'local') {
    return (require('./local-billing') as typeof import('./local-billing')).localBilling(row);
  }
  return storeBilling();
}
