import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useRead } from '@/app-kit/queries/use-read';
import { countArchivedProjects, isPro } from '@/data/queries/subscription/free-limits';
import { STORE_UNAVAILABLE, type Plan } from '@/domain/subscription/entitlement';
import { FREE_LIMIT_MESSAGES } from '@/domain/subscription/free-limits';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { goBack } from '@/ui/header';
import { Notice } from '@/ui/notice';
import { Progress } from '@/ui/progress';
import { Screen } from '@/ui/screen';
import { ScrollBody } from '@/ui/scroll-body';
import { Text } from '@/ui/text';

import { PaywallTerms } from './paywall-terms';
import { chargeOf, PlanChoices } from './plan-choices';
import { TierTable } from './tier-table';
import { useCheckout } from './use-checkout';
import { useEntitlements } from './use-entitlements';
import { useOffers } from './use-offers';

const TITLE = 'Upgrade to Pro';
const REASONS = new Map<string | undefined, string>(Object.entries(FREE_LIMIT_MESSAGES));

export function PaywallScreen(): ReactElement {
  const { placement } = useLocalSearchParams<{ placement?: string }>();
  const { terms, simulator } = useEntitlements();
  const { offers, askAgain } = useOffers();
  const { request, busyWith, warning } = useCheckout();
  const [plan, setPlan] = useState<Plan>();
  const hasArchived = Boolean(useRead(countArchivedProjects));
  const offer = offers?.find((offered) => offered.plan === plan) ?? offers?.[0];

  // A pending purchase can be approved while this is open.
  if (useRead(isPro) && !busyWith) {
    return (
      <Screen title={TITLE}>
        <ScrollBody actions={<Button kind="main" label="Continue" onPress={goBack} />}>
          <EmptyState title="You are subscribed" advice="The free limits no longer apply." />
        </ScrollBody>
      </Screen>
    );
  }

  return (
    <Screen
      title={TITLE}
      actions={
        <Button
          kind="quiet"
          label="Restore"
          isBusy={busyWith === 'restore'}
          onPress={() => request('restore')}
        />
      }
    >
      <ScrollBody
        actions={
          <>
            <Notice kind="warning" message={offers === null ? STORE_UNAVAILABLE : warning} />
            {offer && <Text variant="label">{chargeOf(offer)}</Text>}
            {offers === null ? (
              <Button kind="main" label="Try again" onPress={askAgain} />
            ) : (
              <Button
                kind="main"
                label="Purchase"
                disabled={!offer}
                isBusy={busyWith !== undefined && busyWith !== 'restore'}
                onPress={() => offer && request(offer.plan)}
              />
            )}
          </>
        }
      >
        <Text variant="title">{REASONS.get(placement) ?? 'Any size of job, under your name.'}</Text>
        {placement === 'projects' && hasArchived && <Text>An archived project still counts.</Text>}
        <Notice message={simulator?.notice} />
        {offers === undefined && <Progress label="Asking the store for prices" />}
        {offers && offer && <PlanChoices offers={offers} value={offer.plan} onChange={setPlan} />}
        <TierTable marked={placement} />
        <PaywallTerms terms={terms} />
      </ScrollBody>
    </Screen>
  );
}
