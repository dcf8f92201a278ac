import fc from 'fast-check';

import type { HandStatus } from './records';
import { standingOf, standingWords, tallyOf, totalOf } from './standing';

const STATUS_OF = { Accept: 'accepted', Reject: 'rejected', Monitor: null };
type Result = [method: string, disposition: keyof typeof STATUS_OF | null, followUp?: string];

const standing = (results: Result[], cutOutOn: string | null = null, byHand: HandStatus[] = []) =>
  standingOf(
    { cutOutOn },
    results.map(([method, dispositionName, followUpDate = null], index) => ({
      method,
      dispositionName,
      followUpDate,
      statusId: dispositionName && STATUS_OF[dispositionName],
      sequence: index + 1,
      performedAt: '2027-01-05T10:00:00+00:00',
    })),
    byHand,
  );

test('a visual Accept does not hide an RT Reject', () => {
  const weld = standing([
    ['RT', 'Reject'],
    ['VT', 'Accept'],
  ]);
  expect(standingWords(weld, 'Accepted')).toBe('Accepted · RT Reject');
  expect(weld.listedUnder).toEqual(['results-differ', 'accepted', 'rejected']);
  expect(tallyOf([weld])).toEqual({ 'results-differ': 1 });
});

test('only a later disposition of the same method answers a result', () => {
  expect(
    standing([
      ['RT', 'Reject'],
      ['rt', 'Accept'],
    ]).listedUnder,
  ).toEqual(['accepted']);
  expect(
    standing([
      ['RT', 'Reject'],
      ['RT', null],
      ['VT', 'Accept'],
    ]).listedUnder,
  ).toContain('rejected');
});

test('a status set by hand does not hide the latest entry’s unlinked disposition', () => {
  const hand = {
    statusId: 'accepted',
    sequence: 9,
    setAt: '2027-01-05T11:00:00+00:00',
  } as HandStatus;
  const weld = standing([['RT', 'Monitor']], null, [hand]);
  expect(standingWords(weld, 'Accepted')).toBe('Accepted · RT Monitor');
  expect(weld.listedUnder).toEqual(['results-differ', 'accepted']);
  expect(standing([['RT', 'Monitor']]).listedUnder).toEqual(['pending']);
});

test('a status names its method unless that is VT', () => {
  expect(standingWords(standing([['fit-up', 'Accept']]), 'Accepted')).toBe('Accepted · fit-up');
  expect(standingWords(standing([['VT', 'Accept']]), 'Accepted')).toBe('Accepted');
});

test('a follow-up stays open until a later entry of its own method', () => {
  expect(
    standing([
      ['RT', 'Reject', '2027-01-09'],
      ['VT', 'Accept'],
    ]).followUpDue,
  ).toBe('2027-01-09');
  expect(
    standing([
      ['RT', 'Reject', '2027-01-09'],
      ['RT', null],
    ]).followUpDue,
  ).toBeNull();
});

test('a weld that was cut out keeps its status and leaves nothing to do', () => {
  const weld = standing([['RT', 'Reject', '2027-01-09']], '2027-01-06');
  expect(standingWords(weld, 'Rejected')).toBe('Rejected · RT · cut out');
  expect(weld).toMatchObject({ followUpDue: null, listedUnder: ['cut-out'] });
});

test('a method whose last word is Reject always lists its weld under Rejected, and totals add up', () => {
  const result = fc.tuple(
    fc.constantFrom('VT', 'RT', 'UT'),
    fc.constantFrom('Accept', 'Reject', 'Monitor', null),
  );
  fc.assert(
    fc.property(fc.array(fc.array(result, { maxLength: 6 })), (histories) => {
      for (const results of histories) {
        const lastWords = [...new Map(results.filter(([, word]) => word)).values()];
        expect(standing(results).listedUnder.includes('rejected')).toBe(
          lastWords.includes('Reject'),
        );
      }
      expect(totalOf(tallyOf(histories.map((results) => standing(results))))).toBe(
        histories.length,
      );
    }),
    { seed: 5 },
  );
});
