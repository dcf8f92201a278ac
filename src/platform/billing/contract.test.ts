import { entitlementRow } from '@/data/commands/entitlement';
import { openEntitlements, flushEvents } from '@tests/support/billing/entitlements';

const INACTIVE = { active: false, plan: null };

/** Drives the store behind the service in the same way for every platform. */
async function open(os) {
  const app = await openEntitlements(os);
  const row = entitlementRow(app.records);
  const account = async (changes) =>
    row.saveSimulation({ ...(await app.service.simulator.read()), ...changes });
  const local = {
    answers: (answer) => account({ answer }),
    holds: (plan) => account({ plan }),
    approves: (plan) => app.service.simulator.change({ plan }),
  };
  const phone = {
    answers: (answer) =>
      Object.assign(app.store, { answer, isReachable: answer !== 'unreachable' }),
    holds: (plan) => (plan ? app.store.hold(`pro_${plan}`) : (app.store.purchases = [])),
    approves: (plan) => app.store.announce(app.store.hold(`pro_${plan}`)),
  };
  return { ...app, shop: os === 'web' ? local : phone };
}

afterEach(flushEvents);

describe.each([
  ['the App Store', 'ios'],
  ['Google Play', 'android'],
  ['the local service', 'web'],
])('%s', (_name, os) => {
  test('starts inactive, and offers both plans with a 7-day trial', async () => {
    const { service } = await open(os);
    await service.check();
    expect(await service.getStatus()).toEqual(INACTIVE);
    expect(await service.getOffers()).toMatchObject([
      { plan: 'yearly', trial: '7 days', price: expect.stringMatching(/\d/) },
      { plan: 'monthly', trial: '7 days', price: expect.stringMatching(/\d/) },
    ]);
  });

  test.each(['monthly', 'yearly'])('a %s purchase is announced once and kept', async (plan) => {
    const { service, events, launch } = await open(os);
    expect(await service.purchase(plan)).toBe('purchased');
    await flushEvents();
    expect(events).toEqual([
      { type: 'status', status: { active: true, plan } },
      { type: 'purchase', outcome: 'purchased' },
    ]);
    expect(await launch().getStatus()).toEqual({ active: true, plan });
  });

  test('the trial is offered only once', async () => {
    const { service } = await open(os);
    await service.purchase('monthly');
    expect(await service.getOffers()).toMatchObject([{ trial: null }, { trial: null }]);
  });

  test.each(['cancelled', 'refused', 'pending'])('a %s purchase grants nothing', async (answer) => {
    const { service, shop } = await open(os);
    await shop.answers(answer);
    expect(await service.purchase('yearly')).toBe(answer);
    await service.check();
    expect(await service.getStatus()).toEqual(INACTIVE);
  });

  test('a pending purchase starts Pro when it is approved', async () => {
    const { service, shop } = await open(os);
    await shop.answers('pending');
    await service.purchase('yearly');
    await shop.approves('yearly');
    await flushEvents();
    expect(await service.getStatus()).toEqual({ active: true, plan: 'yearly' });
  });

  test('restore finds a subscription bought elsewhere, or says that there is none', async () => {
    const { service, shop, events } = await open(os);
    expect(await service.restore()).toBe('nothing-to-restore');
    await shop.holds('monthly');
    expect(await service.restore()).toBe('restored');
    expect(await service.getStatus()).toEqual({ active: true, plan: 'monthly' });
    expect(events.at(-1)).toEqual({ type: 'restore', outcome: 'restored' });
  });

  test('a subscriber is never sold the other plan as well', async () => {
    const { service, shop } = await open(os);
    await shop.holds('monthly');
    expect(await service.purchase('yearly')).toBe('restored');
    expect(await service.getStatus()).toEqual({ active: true, plan: 'monthly' });
  });

  describe.each([
    ['with no network', ({ device }) => (device.isOnline = false)],
    ['with the store unreachable', ({ shop }) => shop.answers('unreachable')],
  ])('%s', (_when, cutOff) => {
    test('there are no prices, purchases or restores', async () => {
      const app = await open(os);
      await cutOff(app);
      expect(await app.service.getOffers()).toBeNull();
      expect(await app.service.purchase('yearly')).toBe('unavailable');
      expect(await app.service.restore()).toBe('unavailable');
      expect(await app.service.getStatus()).toEqual(INACTIVE);
    });

    test('cached Pro is honoured for as long as it lasts', async () => {
      const app = await open(os);
      await app.service.purchase('yearly');
      await flushEvents();
      await cutOff(app);
      await app.shop.holds(null);
      for (const hours of [1, 48, 24 * 400]) {
        app.device.hoursPassed = hours;
        await app.launch().check();
      }
      expect(await app.service.getStatus()).toEqual({ active: true, plan: 'yearly' });
    });
  });

  test('Pro ends when the store keeps saying that it has', async () => {
    const { service, shop, device, events } = await open(os);
    await service.purchase('monthly');
    await flushEvents();
    await shop.holds(null);
    await service.check();
    device.hoursPassed = 2;
    await service.check();
    expect(await service.getStatus()).toEqual(INACTIVE);
    expect(events.at(-1)).toEqual({ type: 'status', status: INACTIVE });
  });
});

test('the simulated subscription can be ended with no network', async () => {
  const { service, device } = await open('web');
  await service.purchase('yearly');
  device.isOnline = false;
  await service.simulator.end();
  expect(await service.getStatus()).toEqual(INACTIVE);
});
