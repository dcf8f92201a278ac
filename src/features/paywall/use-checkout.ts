import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { resolvePaywall } from '@/app-kit/actions/open-paywall';
import { useAction } from '@/app-kit/actions/use-action';
import type { Plan } from '@/domain/subscription/entitlement';
import { goBack } from '@/ui/header';
import { toast } from '@/ui/toast';

import { OUTCOME_WORDS } from './outcome-words';
import { useEntitlements } from './use-entitlements';

type Request = Plan | 'restore';

interface Checkout {
  request(what: Request): void;
  busyWith?: Request;
  /** Why the Paywall is still open after a request. */
  warning?: string;
}

export function useCheckout(): Checkout {
  const service = useEntitlements();
  const navigation = useNavigation();
  const [state, setState] = useState<Omit<Checkout, 'request'>>({});

  useEffect(
    () => () => resolvePaywall(service.getStatus().then(({ active }) => active)),
    [service],
  );

  const request = useAction(async (what: Request) => {
    setState({ busyWith: what });
    const asking = what === 'restore' ? service.restore() : service.purchase(what);
    const outcome = await asking.catch((error: unknown) => {
      setState({});
      throw error;
    });
    const staysOpen =
      what === 'restore' ? outcome !== 'restored' : ['unavailable', 'suspended'].includes(outcome);
    // The user may have left while the store was at work.
    const isInFront = navigation.isFocused();
    if (staysOpen && isInFront) return setState({ warning: OUTCOME_WORDS[outcome] });
    toast(OUTCOME_WORDS[outcome]);
    if (isInFront) goBack();
    else setState({});
  });

  return { ...state, request };
}
