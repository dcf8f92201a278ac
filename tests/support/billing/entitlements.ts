import { entitlementRow } from '@/data/commands/entitlement';
import type { Store } from '@/data/store';
import { instantOf } from '@/lib/dates';
import type { Billing, EntitlementEvent, EntitlementRow } from '@/platform/billing/types';

import { nativeBilling } from './native-billing';
import { openTestStore } from '../records/small-job';

export type Place = 'ios' | 'android' | 'web';

/** The app's entitlement service on a real database, as each platform's bundle would load it. */
export async function openEntitlements(os: Place) {
  const native = nativeBilling(os === 'ios' ? 'ios' : 'android');
  const device = { isOnline: true, hoursPassed: 0 };
  const records: Store = await openTestStore();
  const events: EntitlementEvent[] = [];

  function launch() {
    jest.resetModules();
    Object.assign(globalThis, { __DEV__: false });
    jest.doMock('react-native', () => ({ Platform: { OS: os } }));
    jest.doMock('expo-constants', () => ({}));
    jest.doMock('expo-modules-core', () => ({ requireNativeModule: () => native.nativeModule }));
    jest.doMock('expo-network', () => ({
      getNetworkStateAsync: async () => ({ isInternetReachable: device.isOnline }),
    }));
    const { openBilling }: { openBilling(row: EntitlementRow): Billing } =
      os === 'web' ? require('@/platform/billing/index.web') : require('@/platform/billing');
    const { entitlementService } =
      require('@/platform/billing/entitlement-service') as typeof import('@/platform/billing/entitlement-service');
    const row = entitlementRow(records);
    const service = entitlementService({
      billing: openBilling(row),
      row,
      now: () => instantOf(new Date(Date.now() + device.hoursPassed * 3_600_000)),
      openPaywall: async () => false,
    });
    service.subscribe((event) => events.push(event));
    return service;
  }
  return { service: launch(), launch, device, events, records, ...native };
}

/** Lets events that are on their way arrive, and their work finish. */
export const flushEvents = () => new Promise((done) => setImmediate(() => setImmediate(done)));
