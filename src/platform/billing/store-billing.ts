// Never call expo-iap's verification or kit functions: they send the purchase to a third party.
import Constants from 'expo-constants';
import {
  deepLinkToSubscriptions,
  initConnection,
  purchaseUpdatedListener,
  restorePurchases,
} from 'expo-iap';
import { Platform } from 'react-native';

import { STORE_UNAVAILABLE } from '@/domain/subscription/entitlement';

import { requireNetwork } from './network';
import { PRODUCT_IDS } from './products';
import { checkOut } from './store-checkout';
import { fetchOffers } from './store-offers';
import { dormantPurchase, finish, heldPlan } from './store-purchases';
import type { Billing, Terms } from './types';

const APP_STORE_TERMS: Terms = {
  renewal:
    'Your Apple Account is charged when you confirm, or when the free trial ends. The subscription renews automatically at the same price and length unless you cancel at least 24 hours before the period ends. Manage or cancel it in your App Store account settings.',
  url: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
};

const PLAY_TERMS: Terms = {
  renewal:
    'Your Google Play account is charged when you confirm, or when the free trial ends. The subscription renews automatically at the same price and length until you cancel it, which you can do at any time under Subscriptions in Google Play. The app works without a subscription, within the free limits.',
  url: 'https://play.google.com/about/play-terms/',
};

/** The App Store or Google Play, through expo-iap. */
export function storeBilling(): Billing {
  let onChange: (() => Promise<void>) | undefined;
  let listening: unknown;

  /**
   * Call it before every request: Play drops its connection when it updates, and reconnecting is
   * cheap.
   */
  async function connect(): Promise<void> {
    await requireNetwork();
    // First, because connecting delivers whatever was left unfinished.
    listening ??= purchaseUpdatedListener(
      (purchase) => void finish(purchase).then(() => onChange?.()),
    );
    if (!(await initConnection())) throw new Error(STORE_UNAVAILABLE);
  }

  return {
    terms: Platform.OS === 'ios' ? APP_STORE_TERMS : PLAY_TERMS,
    offers: () => connect().then(fetchOffers),
    async holding() {
      await connect();
      const plan = await heldPlan();
      // iOS calls any Wi-Fi "reachable". An empty answer counts only if prices load as well.
      return plan ?? fetchOffers().then(() => 'unlisted' as const);
    },
    async buy(plan) {
      await connect();
      const dormant = await dormantPurchase();
      if (dormant) return dormant;
      const offer = (await fetchOffers()).find((offered) => offered.plan === plan);
      return offer ? checkOut(offer) : 'unavailable';
    },
    async sync() {
      await connect();
      try {
        await restorePurchases();
        return true;
      } catch (error) {
        if (Platform.OS !== 'ios') throw error;
        // expo-iap loses this error's code. If prices load, the store is there and nobody signed in.
        return fetchOffers().then(() => false);
      }
    },
    manage: (plan) =>
      deepLinkToSubscriptions({
        skuAndroid: PRODUCT_IDS[plan],
        packageNameAndroid: Constants.expoConfig?.android?.package,
      }),
    watch(listener) {
      onChange = listener;
    },
  };
}
