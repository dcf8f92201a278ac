import fc from 'fast-check';

import { expiryWarning } from '@/domain/inspectors/certificate';

import {
  dayOf,
  epochOf,
  formatInstant,
  formatOffset,
  instantOf,
  localDate,
  withWallClock,
} from './dates';

test('an instant prints on the wall clock where it was recorded', () => {
  expect(formatInstant('2027-01-05T23:30:00-08:00')).toBe('5 Jan 2027, 23:30');
  expect(formatOffset('2027-01-05T23:30:00-08:00')).toBe('UTC−08:00');
});

test('an instant is the moment it was made from, and a day stays its day', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1e9, max: 3e9 }), (seconds) => {
      const instant = instantOf(new Date(seconds * 1000));
      expect(epochOf(instant)).toBe(seconds * 1000);
      expect(dayOf(instantOf(localDate(dayOf(instant))))).toBe(dayOf(instant));
    }),
    { seed: 4 },
  );
});

test('correcting an entry from another time zone keeps that zone', () => {
  expect(withWallClock('2027-01-05T10:00:00-09:30', '2027-01-04', '08:15')).toBe(
    '2027-01-04T08:15:00-09:30',
  );
});

describe('on the night that the clocks go back from 02:00 to 01:00', () => {
  const CHANGE = Date.parse('2027-11-07T09:00:00Z');
  const offsetAt = (epoch: number) => (epoch < CHANGE ? 420 : 480);
  beforeEach(() => {
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockImplementation(function (this: Date) {
      return offsetAt(this.getTime());
    });
  });
  afterEach(() => jest.restoreAllMocks());

  test.each(['-07:00', '-08:00'])('a corrected time stays in its own hour, at %s', (offset) => {
    expect(withWallClock(`2027-11-07T01:30:00${offset}`, '2027-11-07', '01:35')).toBe(
      `2027-11-07T01:35:00${offset}`,
    );
  });
});

test('a time can be given where a form was left with none', () => {
  expect(withWallClock('', '2027-01-04', '08:15')).toBe(
    instantOf(localDate('2027-01-04', '08:15')),
  );
});

test('a certificate is valid through its expiry day', () => {
  expect(expiryWarning({ certExpiry: '2027-01-05' }, '2027-01-05')).toBeNull();
  expect(expiryWarning({ certExpiry: '2027-01-05' }, '2027-01-06')).toBe(
    'Certification expired on 5 Jan 2027.',
  );
});
