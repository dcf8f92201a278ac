import { openEntitlements, flushEvents } from '@tests/support/billing/entitlements';

import { TIMEOUT_MS } from './entitlement-service';

const DAY = 24 * 60 * 60 * 1000;
const isActive = async (service) => (await service.getStatus()).active;

afterEach(async () => {
  jest.useRealTimers();
  delete process.env.EXPO_PUBLIC_BILLING;
  await flushEvents();
});

describe.each(['ios', 'android'])('on %s', (os) => {
  test('a release build ignores the switch to the local service', async () => {
    process.env.EXPO_PUBLIC_BILLING = 'local';
    const { service } = await openEntitlements(os);
    expect(service.simulator).toBeUndefined();
  });

  test('prices are the store’s lasting ones, not the trial’s', async () => {
    const { service } = await openEntitlements(os);
    expect(await service.getOffers()).toMatchObject([
      { price: '89,99 €', amount: 89.99 },
      { price: '11,99 €', amount: 11.99 },
    ]);
  });

  test('a purchase is finished with the store', async () => {
    const { service, store } = await openEntitlements(os);
    await service.purchase('yearly');
    await flushEvents();
    expect([...store.finished]).toEqual([store.purchases[0].id]);
  });

  test('one empty answer does not end Pro, nor do two in quick succession', async () => {
    const { service, store, device, launch } = await openEntitlements(os);
    await service.purchase('yearly');
    await flushEvents();
    store.isStale = true;
    await service.check();
    await launch().check();
    expect(await isActive(service)).toBe(true);

    store.isStale = false;
    await service.check();
    [store.isStale, device.hoursPassed] = [true, 100];
    await service.check();
    expect(await isActive(service)).toBe(true);
  });

  test('“already owned” is a restore', async () => {
    const { service, store } = await openEntitlements(os);
    store.hold('pro_yearly');
    store.isStale = true;
    expect(await service.purchase('yearly')).toBe('restored');
    expect(await isActive(service)).toBe(true);
  });

  test('another product grants nothing, and is left unfinished', async () => {
    const { service, store } = await openEntitlements(os);
    await service.check();
    store.announce(store.hold('something_else'));
    await flushEvents();
    expect([await isActive(service), store.finished.size]).toEqual([false, 0]);
  });

  test('a dropped connection is made again', async () => {
    const { service, store } = await openEntitlements(os);
    await service.check();
    store.disconnect();
    expect(await service.purchase('monthly')).toBe('purchased');
  });

  test('an error event from another call does not end a purchase', async () => {
    const { service, store, nativeModule } = await openEntitlements(os);
    const { requestPurchase } = nativeModule;
    nativeModule.requestPurchase = async (request) => {
      store.raise('query-product');
      await flushEvents();
      return requestPurchase(request);
    };
    expect(await service.purchase('monthly')).toBe('purchased');
  });

  test('a store that stays silent is unavailable', async () => {
    const { service, nativeModule } = await openEntitlements(os);
    nativeModule.initConnection = () => new Promise(() => undefined);
    jest.useFakeTimers();
    const offers = service.getOffers();
    jest.advanceTimersByTime(TIMEOUT_MS);
    expect(await offers).toBeNull();
  });
});

describe('Google Play', () => {
  test('is asked for the offer that the Paywall showed', async () => {
    const { service, store } = await openEntitlements('android');
    store.answer = 'cancelled';
    await service.purchase('yearly');
    store.isTrialOffered = false;
    await service.purchase('monthly');
    expect(store.offerTokens).toEqual(['pro_yearly:trial', 'pro_monthly:base']);
  });

  test('a lost acknowledgement is sent again at the next launch', async () => {
    const { service, store, launch } = await openEntitlements('android');
    store.losesAcknowledgements = true;
    await service.purchase('yearly');
    await flushEvents();
    expect([await isActive(service), store.finished.size]).toEqual([true, 0]);
    store.losesAcknowledgements = false;
    await launch().check();
    expect(store.finished.size).toBe(1);
  });

  test('a pending purchase is not acknowledged, and no second one is started', async () => {
    const { service, store } = await openEntitlements('android');
    store.answer = 'pending';
    await service.purchase('yearly');
    store.answer = 'approves';
    expect(await service.purchase('monthly')).toBe('pending');
    expect([store.purchases.length, store.finished.size]).toEqual([1, 0]);
  });

  test.each([
    ['approves', 'purchased'],
    ['cancelled', 'cancelled'],
    ['pending', 'pending'],
  ])('an outcome that comes only as an event is heard: %s', async (answer, outcome) => {
    const { service, store } = await openEntitlements('android');
    Object.assign(store, { answer, answersByEventOnly: true });
    expect(await service.purchase('yearly')).toBe(outcome);
  });

  test('a suspended subscription grants nothing', async () => {
    const { service, store } = await openEntitlements('android');
    store.hold('pro_yearly', { isSuspendedAndroid: true });
    expect(await service.restore()).toBe('nothing-to-restore');
  });

  test('the other plan is not sold on top of a suspended subscription', async () => {
    const { service, store } = await openEntitlements('android');
    store.hold('pro_monthly', { isSuspendedAndroid: true });
    expect(await service.purchase('yearly')).toBe('suspended');
    expect([store.purchases.length, await isActive(service)]).toEqual([1, false]);
  });
});

describe('the App Store', () => {
  test.each([
    [DAY, true],
    [-DAY, false],
  ])('with billing grace ending in %d ms, Pro is %s', async (remaining, active) => {
    const { service, store } = await openEntitlements('ios');
    store.hold('pro_monthly', {
      expirationDateIOS: Date.now() - 2 * DAY,
      renewalInfoIOS: { gracePeriodExpirationDate: Date.now() + remaining },
    });
    await service.check();
    expect(await isActive(service)).toBe(active);
  });

  test('an expired transaction returned for a purchase is finished, and grants nothing', async () => {
    const { service, store, nativeModule } = await openEntitlements('ios');
    const old = store.hold('pro_monthly', { expirationDateIOS: Date.now() - DAY });
    store.isStale = true;
    nativeModule.requestPurchase = async () => old;
    expect(await service.purchase('monthly')).toBe('refused');
    expect([await isActive(service), ...store.finished]).toEqual([false, old.id]);
  });

  test('an old transaction that cannot be verified does not hide the subscription', async () => {
    const { service, store } = await openEntitlements('ios');
    store.hold('pro_yearly');
    store.hasUnverifiedTransaction = true;
    expect(await service.restore()).toBe('restored');
  });

  test('a restore on a network that leads nowhere is not taken for a cancelled one', async () => {
    const { service, store } = await openEntitlements('ios');
    store.isReachable = false;
    expect(await service.restore()).toBe('unavailable');
  });

  test('backing out of signing in cancels a restore', async () => {
    const { service, store } = await openEntitlements('ios');
    store.answer = 'cancelled';
    expect(await service.restore()).toBe('cancelled');
  });
});
