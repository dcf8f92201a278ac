import { STORE_UNAVAILABLE } from '@/domain/subscription/entitlement';
import type { PurchaseOutcome, RestoreOutcome } from '@/platform/billing/types';

export const OUTCOME_WORDS: Record<PurchaseOutcome | RestoreOutcome, string> = {
  purchased: 'You are subscribed to Pro.',
  restored: 'Your subscription is restored.',
  pending: 'The purchase is waiting for approval. Pro starts when the store confirms it.',
  suspended:
    'You have a subscription that is paused or unpaid. Resume it under Subscriptions in Google Play.',
  cancelled: 'Cancelled. Nothing has changed.',
  refused: 'The store refused the purchase. Nothing has changed.',
  'nothing-to-restore': 'The store has no subscription for this account.',
  unavailable: STORE_UNAVAILABLE,
};
