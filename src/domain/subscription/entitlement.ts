import { dayOf, epochOf, type Instant } from '@/lib/dates';

import type { FreeLimit } from './free-limits';

export type Plan = 'monthly' | 'yearly';

export const PLANS: readonly Plan[] = ['yearly', 'monthly'];

export const PLAN_WORDS: Record<Plan, { name: string; period: string }> = {
  monthly: { name: 'Monthly', period: 'month' },
  yearly: { name: 'Yearly', period: 'year' },
};

/** What opened the Paywall. */
export type Placement = FreeLimit | 'upgrade';

export const STORE_UNAVAILABLE = 'Store unavailable, try again later';

/** What the store last said. */
export interface Entitlement {
  isPro: boolean;
  plan: Plan | null;
  checkedAt: Instant | null;
  /** When the store first listed no subscription for a subscriber. */
  missingSince: Instant | null;
}

/** `unlisted` is a phone's empty answer, which it also gives when its own records are stale. */
export type Holding = Plan | 'none' | 'unlisted';

/** Long enough that a launch and the return from a system sheet do not count as two checks. */
const LAPSE_CONFIRMED_AFTER_MS = 60 * 60 * 1000;

export function afterCheck(cached: Entitlement, holding: Holding, now: Instant): Entitlement {
  if (holding !== 'none' && holding !== 'unlisted') {
    return { isPro: true, plan: holding, checkedAt: now, missingSince: null };
  }
  if (holding === 'unlisted' && cached.isPro) {
    const missingSince = cached.missingSince ?? now;
    // Absolute, so that setting the clock back cannot postpone the lapse.
    const waited = Math.abs(epochOf(now) - epochOf(missingSince));
    if (waited < LAPSE_CONFIRMED_AFTER_MS) return { ...cached, missingSince };
  }
  return { isPro: false, plan: null, checkedAt: now, missingSince: null };
}

/** Every write refreshes the screens, so a check that tells nothing new is saved once a day. */
export function isWorthSaving(cached: Entitlement, next: Entitlement): boolean {
  return (
    cached.isPro !== next.isPro ||
    cached.plan !== next.plan ||
    cached.missingSince !== next.missingSince ||
    (next.isPro && dayOf(cached.checkedAt ?? '') !== dayOf(next.checkedAt ?? ''))
  );
}

export interface Offer {
  plan: Plan;
  /** As the store writes it, in the user's currency. */
  price: string;
  amount: number;
  /** `7 days`; null where this user cannot have a trial. */
  trial: string | null;
}

/** In whole percent, rounded down so that it never overstates. */
export function yearlySaving(offers: readonly Offer[]): number | null {
  const [monthly, yearly] = (['monthly', 'yearly'] as const).map(
    (plan) => offers.find((offer) => offer.plan === plan)?.amount,
  );
  if (!monthly || !yearly) return null;
  const percent = Math.floor(100 - (100 * yearly) / (12 * monthly));
  return percent > 0 ? percent : null;
}

/** The account at the local service's simulated store. */
export interface Simulation {
  plan: Plan | null;
  isTrialOffered: boolean;
  answer: 'approves' | 'cancelled' | 'refused' | 'pending' | 'unreachable';
}
