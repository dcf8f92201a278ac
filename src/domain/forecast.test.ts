import { forecast, forecastWords } from './forecast';

const ACCEPT = {
  performedAt: '2027-01-05T10:00:00+00:00',
  method: 'VT',
  dispositionName: 'Accept',
  statusId: 'accepted',
  followUpDate: null,
};

function wordsFor(...cutOutDays: (string | null)[]) {
  const outcomes = cutOutDays.map((cutOutOn) =>
    forecast(ACCEPT, { cutOutOn, entries: [], byHand: [] }),
  );
  return forecastWords(ACCEPT, outcomes, () => 'Accepted').words;
}

test('the forecast says that a weld is cut out, as its status will', () => {
  expect(wordsFor(null)).toBe('Accepted');
  expect(wordsFor('2027-01-04')).toBe('Accepted · cut out');
  expect(wordsFor('2027-01-04', null)).toBe('Accepted, with 1 cut out');
});
