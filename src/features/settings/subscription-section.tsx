import { useState, type ReactElement } from 'react';

import { useAction } from '@/app-kit/actions/use-action';
import { useRead } from '@/app-kit/queries/use-read';
import { getEntitlement } from '@/data/queries/subscription/entitlement';
import { joinParts } from '@/domain/records/wording';
import { PLAN_WORDS } from '@/domain/subscription/entitlement';
import { dayOf, formatDate } from '@/lib/dates';
import { Button } from '@/ui/button';
import { Section } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { TitleBlock } from '@/ui/title-block';
import { toast } from '@/ui/toast';

import { OUTCOME_WORDS } from '../paywall/outcome-words';
import { useEntitlements } from '../paywall/use-entitlements';

const MISSING =
  'The store did not list your subscription when last asked. Pro ends if it says so again.';

export function SubscriptionSection(): ReactElement | null {
  const { register, restore, manage, simulator } = useEntitlements();
  const entitlement = useRead(getEntitlement);
  const [isRestoring, setRestoring] = useState(false);
  const run = useAction((work: () => Promise<unknown>) => work());
  const restorePurchases = useAction(async () => {
    setRestoring(true);
    toast(OUTCOME_WORDS[await restore().finally(() => setRestoring(false))]);
  });
  if (!entitlement) return null;

  const { isPro, plan, checkedAt, missingSince } = entitlement;
  return (
    <Section title="Subscription">
      <TitleBlock
        facts={[
          ['Plan', isPro ? joinParts('Pro', plan && PLAN_WORDS[plan].name) : 'Free'],
          ['Last confirmed', isPro && checkedAt ? formatDate(dayOf(checkedAt)) : null],
        ]}
      />
      <Notice kind="warning" message={missingSince && MISSING} />
      {!isPro && (
        <Button kind="main" label="Upgrade" onPress={() => run(() => register('upgrade'))} />
      )}
      {plan && manage && (
        <Button label="Manage subscription" onPress={() => run(() => manage(plan))} />
      )}
      {isPro && simulator && <Button label="End subscription" onPress={() => run(simulator.end)} />}
      <Button label="Restore purchases" isBusy={isRestoring} onPress={restorePurchases} />
    </Section>
  );
}
