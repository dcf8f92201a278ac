import fc from 'fast-check';

import { afterCheck, isWorthSaving, yearlySaving } from './entitlement';

const at = (minutes) => new Date(Date.UTC(2027, 0, 5, 0, minutes)).toISOString();
const PRO = { isPro: true, plan: 'yearly', checkedAt: at(0), missingSince: null };

test('Pro ends only on an empty answer that follows another, an hour or more apart', () => {
  const checks = fc.array(fc.tuple(fc.constantFrom('yearly', 'unlisted'), fc.nat(90)));
  fc.assert(
    fc.property(checks, (answers) => {
      let [cached, minutes, emptySince] = [PRO, 0, null];
      for (const [holding, wait] of answers) {
        minutes += wait;
        emptySince = holding === 'yearly' ? null : (emptySince ?? minutes);
        cached = afterCheck(cached, holding, at(minutes));
        expect(cached.isPro).toBe(emptySince === null || minutes - emptySince < 60);
      }
    }),
    { seed: 3 },
  );
});

test('a check that tells nothing new is saved once a day', () => {
  expect(isWorthSaving(PRO, afterCheck(PRO, 'yearly', at(5)))).toBe(false);
  expect(isWorthSaving(PRO, afterCheck(PRO, 'monthly', at(5)))).toBe(true);
  expect(isWorthSaving(PRO, afterCheck(PRO, 'yearly', at(24 * 60)))).toBe(true);
});

test.each([
  [9.99, 79.99, 33],
  [10, 80.5, 32],
  [10, 120, null],
  [undefined, 80, null],
])('%s a month against %s a year saves %s percent', (monthly, yearly, saving) => {
  const offers = [
    { plan: 'monthly', amount: monthly },
    { plan: 'yearly', amount: yearly },
  ];
  expect(yearlySaving(offers)).toBe(saving);
});
