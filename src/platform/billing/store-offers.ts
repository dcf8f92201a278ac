import {
  fetchProducts,
  isEligibleForIntroOfferIOS,
  type ProductSubscription,
  type ProductSubscriptionAndroid,
  type ProductSubscriptionIOS,
} from 'expo-iap';

import { countOf } from '@/domain/records/wording';
import { PLANS, STORE_UNAVAILABLE, type Offer } from '@/domain/subscription/entitlement';

import { PRODUCT_IDS } from './products';

/** Play needs the token to know which of a product's offers is being bought. */
export type StoreOffer = Offer & { playToken?: string };

type Pricing = Omit<StoreOffer, 'plan'>;

const ISO_UNITS = { D: 'day', W: 'week', M: 'month', Y: 'year' } as const;

function trialLength(count: number, unit: string): string {
  return unit === 'week' ? countOf(count * 7, 'day') : countOf(count, unit);
}

async function appStorePricing(product: ProductSubscriptionIOS): Promise<Pricing> {
  const group = product.subscriptionGroupIdIOS;
  // Apple lists the introductory offer whether or not this user can have it.
  const period = product.subscriptionOffers?.find(
    ({ type, paymentMode }) => type === 'introductory' && paymentMode === 'free-trial',
  )?.period;
  const isEligible = period && group && (await isEligibleForIntroOfferIOS(group));
  return {
    price: product.displayPrice,
    amount: product.price ?? 0,
    trial: isEligible ? trialLength(period.value, period.unit) : null,
  };
}

/** Play lists only the offers that this user can have. The lasting price is an offer's last phase. */
function playPricing(product: ProductSubscriptionAndroid): Pricing | undefined {
  const offers = product.subscriptionOffers.map((offer) => ({
    ...offer,
    phases: offer.pricingPhasesAndroid?.pricingPhaseList ?? [],
  }));
  const withTrial = offers.find(({ paymentMode }) => paymentMode === 'free-trial');
  const offer = withTrial ?? offers.find(({ phases }) => phases.length === 1);
  const lasting = offer?.phases.at(-1);
  if (!offer?.offerTokenAndroid || !lasting) return undefined;
  const [, count, unit] = /^P(\d+)([DWMY])$/.exec(withTrial?.phases[0]?.billingPeriod ?? '') ?? [];
  return {
    price: lasting.formattedPrice,
    amount: Number(lasting.priceAmountMicros) / 1e6,
    trial: unit ? trialLength(Number(count), ISO_UNITS[unit as keyof typeof ISO_UNITS]) : null,
    playToken: offer.offerTokenAndroid,
  };
}

/** Rejects when nothing is on sale, which is also how a store without a connection may answer. */
export async function fetchOffers(): Promise<StoreOffer[]> {
  const skus = Object.values(PRODUCT_IDS);
  const products = ((await fetchProducts({ skus, type: 'subs' })) ?? []) as ProductSubscription[];
  const offers: StoreOffer[] = [];
  for (const plan of PLANS) {
    const product = products.find(({ id }) => id === PRODUCT_IDS[plan]);
    if (!product) continue;
    const pricing =
      product.platform === 'ios' ? await appStorePricing(product) : playPricing(product);
    if (pricing) offers.push({ plan, ...pricing });
  }
  if (offers.length === 0) throw new Error(STORE_UNAVAILABLE);
  return offers;
}
