// A stand-in for expo-iap's native module, `ExpoIap`, after its Kotlin and Swift and OpenIAP's. The
// library's own JavaScript runs on top of it. It cannot show how a real store behaves.
import { EventEmitter } from 'node:events';

export type StoreAnswer = 'approves' | 'cancelled' | 'refused' | 'pending';

const PRICES: Record<string, number> = { pro_monthly: 11.99, pro_yearly: 89.99 };
const DAY = 24 * 60 * 60 * 1000;
const euros = (amount: number) => `${amount.toFixed(2).replace('.', ',')} €`;

/** A purchase or a query for prices rejects with the error's fields as JSON inside the message. */
function nativeError(code: string) {
  const message = `OPENIAP_ERROR_JSON:${JSON.stringify({ code, message: code })}`;
  return Object.assign(new Error(message), { code });
}

/** Swift's other calls lose the store's code, and keep only its words, in the user's language. */
const uncodedError = (message: string) =>
  Object.assign(new Error(message), { code: 'ERR_UNEXPECTED' });

function appStoreProduct(id: string, price: number) {
  const period = { unit: 'week', value: 1 };
  return {
    id,
    platform: 'ios',
    type: 'subs',
    price,
    displayPrice: euros(price),
    subscriptionGroupIdIOS: 'group',
    subscriptionOffers: [{ type: 'introductory', paymentMode: 'free-trial', period }],
  };
}

function playProduct(id: string, price: number, hasTrial: boolean) {
  const phase = (amount: number, billingPeriod: string) => ({
    billingPeriod,
    formattedPrice: amount ? euros(amount) : 'Free',
    priceAmountMicros: String(Math.round(amount * 1e6)),
  });
  const lasting = phase(price, id === 'pro_yearly' ? 'P1Y' : 'P1M');
  const offer = (name: string, paymentMode: string, ...pricingPhaseList: object[]) => ({
    paymentMode,
    offerTokenAndroid: `${id}:${name}`,
    pricingPhasesAndroid: { pricingPhaseList },
  });
  const trial = hasTrial ? [offer('trial', 'free-trial', phase(0, 'P1W'), lasting)] : [];
  return {
    id,
    platform: 'android',
    type: 'subs',
    displayPrice: euros(price),
    subscriptionOffers: [offer('base', 'pay-as-you-go', lasting), ...trial],
  };
}

export function nativeBilling(os: 'ios' | 'android') {
  const events = new EventEmitter();
  const isIos = os === 'ios';
  let sold = 0;
  let isConnected = false;

  function newPurchase(productId: string, purchaseState = 'purchased') {
    const id = String(++sold);
    return {
      id,
      transactionId: id,
      purchaseToken: `token-${id}`,
      productId,
      purchaseState,
      store: isIos ? 'apple' : 'google',
      quantity: 1,
      isAutoRenewing: true,
      transactionDate: Date.now(),
      ...(isIos ? { expirationDateIOS: Date.now() + 30 * DAY } : { isAcknowledgedAndroid: false }),
    };
  }
  type Purchase = ReturnType<typeof newPurchase> & Record<string, unknown>;

  const store = {
    answer: 'approves' as StoreAnswer,
    /** False on a network that leads nowhere: prices fail, and lists come back empty. */
    isReachable: true,
    isTrialOffered: true,
    /** The phone has not yet heard of the account's purchases. */
    isStale: false,
    losesAcknowledgements: false,
    /** One unfinished transaction that StoreKit cannot verify fails the list of them all. */
    hasUnverifiedTransaction: false,
    /** Play's call can resolve empty, leaving the outcome to an event. */
    answersByEventOnly: false,
    purchases: [] as Purchase[],
    finished: new Set<string>(),
    offerTokens: [] as string[],
    /** A purchase made elsewhere, or a renewal. */
    hold(productId: string, fields: Record<string, unknown> = {}) {
      const purchase: Purchase = { ...newPurchase(productId), ...fields };
      store.purchases = [purchase];
      return purchase;
    },
    announce: (purchase: Purchase) => events.emit('purchase-updated', purchase),
    raise: (code: string) => events.emit('purchase-error', { code, message: code }),
    disconnect: () => (isConnected = false),
  };

  function listed() {
    if (!isConnected) throw nativeError('not-prepared');
    return store.isReachable && !store.isStale ? store.purchases : [];
  }

  function fail(code: string) {
    if (store.answersByEventOnly) {
      setImmediate(() => store.raise(code));
      return [];
    }
    store.raise(code);
    throw nativeError(code);
  }

  function sell(sku: string) {
    if (store.purchases.some(({ productId }) => productId === sku)) {
      store.isStale = false;
      return fail('already-owned');
    }
    if (store.answer === 'cancelled') return fail('user-cancelled');
    if (store.answer === 'refused') return fail(isIos ? 'purchase-error' : 'billing-unavailable');
    if (store.answer === 'pending' && isIos) return fail('deferred-payment');
    const purchase = newPurchase(sku, store.answer === 'pending' ? 'pending' : 'purchased');
    store.purchases.push(purchase);
    store.isTrialOffered = false;
    setImmediate(() => store.announce(purchase));
    if (store.answersByEventOnly) return [];
    return isIos ? purchase : [purchase];
  }

  const products = (skus: string[]) => {
    if (!store.isReachable) throw nativeError('query-product');
    return skus.map((id) =>
      isIos ? appStoreProduct(id, PRICES[id]!) : playProduct(id, PRICES[id]!, store.isTrialOffered),
    );
  };
  const isCurrent = (purchase: Purchase) => Number(purchase.expirationDateIOS) > Date.now();

  const swift = {
    fetchProducts: async ({ skus }: { skus: string[] }) => products(skus),
    isEligibleForIntroOfferIOS: async () => store.isTrialOffered,
    requestPurchase: async ({ request }: { request: { apple: { sku: string } } }) =>
      sell(request.apple.sku),
    getAvailableItems: async () => listed().filter(isCurrent),
    getActiveSubscriptions: async () =>
      listed().map((purchase) => ({ ...purchase, isActive: isCurrent(purchase) })),
    async getPendingTransactionsIOS() {
      if (store.hasUnverifiedTransaction) throw uncodedError('Ungültige Signatur');
      return listed().filter(({ id }) => !store.finished.has(id));
    },
    finishTransaction: async ({ id }: Purchase) => Boolean(store.finished.add(id)),
    async syncIOS() {
      if (!store.isReachable) throw uncodedError('Keine Verbindung');
      if (store.answer === 'cancelled') throw uncodedError('Anfrage abgebrochen');
      store.isStale = false;
      return true;
    },
  };

  const kotlin = {
    fetchProducts: async (_type: string, skus: string[]) => products(skus),
    async requestPurchase(request: {
      skus: string[];
      subscriptionOffers: { offerToken: string }[];
    }) {
      store.offerTokens.push(...request.subscriptionOffers.map(({ offerToken }) => offerToken));
      return sell(request.skus[0]!);
    },
    getAvailableItems: async ({ includeSuspendedAndroid = false }) =>
      listed()
        .filter((bought) => includeSuspendedAndroid || !bought.isSuspendedAndroid)
        .map((bought) => ({
          ...bought,
          isAcknowledgedAndroid: store.finished.has(bought.id),
        })),
    async acknowledgePurchaseAndroid(token: string) {
      if (!store.losesAcknowledgements) store.finished.add(token.replace('token-', ''));
      return { responseCode: 0 };
    },
  };

  const nativeModule = {
    ...(isIos ? swift : kotlin),
    ERROR_CODES: {},
    initConnection: async () => (isConnected = true),
    addListener(name: string, listener: (payload: unknown) => void) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
  };
  return { store, nativeModule };
}
