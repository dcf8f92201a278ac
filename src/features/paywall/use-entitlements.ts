import { useEffect } from 'react';
import { AppState } from 'react-native';

import { openPaywall } from '@/app-kit/actions/open-paywall';
import { useStore } from '@/app-kit/queries/store-context';
import { entitlementRow } from '@/data/commands/entitlement';
import type { Store } from '@/data/store';
import { openBilling } from '@/platform/billing';
import { entitlementService } from '@/platform/billing/entitlement-service';
import type { EntitlementService } from '@/platform/billing/types';

// Outside React, so that billing gets one listener even if the layout remounts after an error.
const services = new WeakMap<Store, EntitlementService>();

function serviceOf(store: Store): EntitlementService {
  const row = entitlementRow(store);
  const service =
    services.get(store) ??
    entitlementService({ billing: openBilling(row), row, now: store.now, openPaywall });
  services.set(store, service);
  return service;
}

export function useEntitlements(): EntitlementService {
  return serviceOf(useStore());
}

/** Asks the store after the first screen is drawn, and on each return to the foreground. */
export function EntitlementChecks(): null {
  const store = useStore();
  useEffect(() => {
    const service = serviceOf(store);
    void service.check();
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') void service.check();
    });
    return () => listener.remove();
  }, [store]);
  return null;
}
