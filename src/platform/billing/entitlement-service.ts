import { Mutex } from 'async-mutex';

import {
  afterCheck,
  isWorthSaving,
  type Holding,
  type Plan,
} from '@/domain/subscription/entitlement';
import type { Instant } from '@/lib/dates';

import type {
  Billing,
  EntitlementEvent,
  EntitlementRow,
  EntitlementService,
  PurchaseOutcome,
  RestoreOutcome,
} from './types';

interface Parts {
  billing: Billing;
  row: EntitlementRow;
  now(): Instant;
  openPaywall: EntitlementService['register'];
}

/** On a weak signal, a store can take minutes to fail. */
export const TIMEOUT_MS = 20_000;

/** Null where the store fails or stays silent. */
function answerTo<Answer>(question: Promise<Answer>): Promise<Answer | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, TIMEOUT_MS, null);
    void question.then(resolve, () => resolve(null)).finally(() => clearTimeout(timer));
  });
}

const isPlan = (holding: Holding | null): holding is Plan =>
  holding === 'monthly' || holding === 'yearly';

/** The rules that hold for every store: what is cached, when it changes, and who is told. */
export function entitlementService({ billing, row, now, openPaywall }: Parts): EntitlementService {
  const listeners = new Set<(event: EntitlementEvent) => void>();
  const emit = (event: EntitlementEvent): void => listeners.forEach((listen) => listen(event));
  const saving = new Mutex();
  let questionsAsked = 0;
  let latestAnswered = 0;

  /** An answer to an older question must not undo a newer one, such as a purchase. */
  function record(question: number, holding: Holding): Promise<void> {
    return saving.runExclusive(async () => {
      if (question < latestAnswered) return;
      latestAnswered = question;
      const cached = await row.read();
      const next = afterCheck(cached, holding, now());
      if (isWorthSaving(cached, next)) await row.save(next);
      if (next.isPro === cached.isPro && next.plan === cached.plan) return;
      emit({ type: 'status', status: { active: next.isPro, plan: next.plan } });
    });
  }

  async function askStore(): Promise<Holding | null> {
    const question = ++questionsAsked;
    const holding = await answerTo(billing.holding());
    if (holding) await record(question, holding);
    return holding;
  }

  async function restore(): Promise<RestoreOutcome> {
    const isSynced = await billing.sync().catch(() => null);
    if (!isSynced) return isSynced === null ? 'unavailable' : 'cancelled';
    const holding = await askStore();
    if (!holding) return 'unavailable';
    return isPlan(holding) ? 'restored' : 'nothing-to-restore';
  }

  async function purchase(plan: Plan): Promise<PurchaseOutcome> {
    // Play would sell the second plan on top of the first.
    const holding = await askStore();
    if (!holding) return 'unavailable';
    if (isPlan(holding)) return 'restored';
    const outcome = await billing.buy(plan).catch(() => 'unavailable' as const);
    if (outcome === 'purchased') await record(++questionsAsked, plan);
    if (outcome !== 'already-owned') return outcome;
    const restored = await restore();
    return restored === 'nothing-to-restore' ? 'refused' : restored;
  }

  async function check(): Promise<void> {
    await askStore().catch(() => undefined);
  }
  billing.watch((holding) => (holding ? record(++questionsAsked, holding) : check()));

  return {
    terms: billing.terms,
    simulator: billing.simulator,
    manage: billing.manage,
    register: openPaywall,
    check,
    getOffers: () => answerTo(billing.offers()),
    async getStatus() {
      const { isPro, plan } = await row.read();
      return { active: isPro, plan };
    },
    async purchase(plan) {
      const outcome = await purchase(plan);
      emit({ type: 'purchase', outcome });
      return outcome;
    },
    async restore() {
      const outcome = await restore();
      emit({ type: 'restore', outcome });
      return outcome;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
