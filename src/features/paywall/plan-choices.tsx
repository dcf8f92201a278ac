import type { ReactElement } from 'react';

import { PLAN_WORDS, yearlySaving, type Offer, type Plan } from '@/domain/subscription/entitlement';
import { Choices } from '@/ui/choices';
import { Tag } from '@/ui/tag';

const priceOf = ({ price, plan }: Offer): string => `${price} a ${PLAN_WORDS[plan].period}`;

/** The wording of the charge, shown directly above Purchase as both stores require. */
export function chargeOf(offer: Offer): string {
  return offer.trial
    ? `Free trial for ${offer.trial}, then ${priceOf(offer)}. Renews until cancelled.`
    : `${priceOf(offer)}. Renews until cancelled.`;
}

interface Props {
  offers: readonly Offer[];
  value: Plan;
  onChange: (plan: Plan) => void;
}

export function PlanChoices({ offers, ...choice }: Props): ReactElement {
  const saving = yearlySaving(offers);
  return (
    <Choices
      {...choice}
      label="Plan"
      choices={offers.map((offer) => ({
        value: offer.plan,
        label: PLAN_WORDS[offer.plan].name,
        detail: offer.trial ? `${priceOf(offer)} after ${offer.trial} free` : priceOf(offer),
        badge: offer.plan === 'yearly' && saving ? <Tag label={`Save ${saving}%`} /> : null,
      }))}
    />
  );
}
