import {
  imported,
  onJanuary,
  STATUS_OF,
  USUAL_RULES,
  weldWith,
  type Line,
} from '@tests/support/records/weld-histories';

import { forecast } from './forecast';
import { endingWords, forecastWords } from './forecast-words';
import { statusSummaryOf } from './weld-status';
import { savesInOneTap } from '../entries/one-tap';

function draftOf(words: string) {
  const [method = '', dispositionName = ''] = words.split(' ');
  return {
    method,
    dispositionName,
    statusId: STATUS_OF[dispositionName]!,
    performedAt: onJanuary(6),
    closes: [],
  };
}

function said(entry: string, ...welds: ReturnType<typeof weldWith>[]) {
  const draft = draftOf(entry);
  const outcomes = welds.map((weld) => forecast(draft, weld, USUAL_RULES));
  const { words, reason } = forecastWords(draft, outcomes, (id) => id);
  return `${endingWords(draft, outcomes)} ${words}${reason}`.trim();
}

test.each<[Line[], string, string]>([
  [[], 'VT Accept', 'accepted'],
  [[], 'Fit-up Accept', 'pending: awaiting VT'],
  [['RT Reject'], 'VT Accept', 'rejected: RT decides it'],
  [['RT Reject'], 'RT Reject', 'rejected'],
  [['VT Reject'], 'VT Accept', 'Closes the VT Reject of 5 Jan 2027. accepted'],
  [['VT Reject'], 'VT Hold', 'Closes the VT Reject of 5 Jan 2027. hold'],
  [
    ['VT Hold', imported('VT Reject')],
    'VT Accept',
    'Closes the VT Hold of 5 Jan 2027. Closes the VT Reject of 6 Jan 2027. accepted',
  ],
  [['hand hold'], 'VT Accept', 'Ends the hold set by hand on 5 Jan 2027. accepted'],
])('after %j, the form says of %s: %s', (lines, entry, words) => {
  expect(said(entry, weldWith(...lines))).toBe(words);
});

test('the forecast for many welds counts each once, a cut-out too', () => {
  const cutOut = { ...weldWith(), cutOutOn: '2027-01-04' };
  expect(said('VT Accept', cutOut)).toBe('cut-out');
  expect(said('VT Accept', weldWith(), weldWith(), weldWith('RT Reject'))).toBe(
    'accepted on 2, rejected on 1',
  );
});

test.each<[Line[], string, boolean, boolean]>([
  [[], 'VT Accept', true, true],
  [[], 'root Accept', true, true],
  [['RT Reject'], 'VT Accept', true, false],
  [[], 'VT Hold', false, false],
  [[], 'UT Accept', false, false],
  [['VT Reject'], 'VT Accept', false, false],
  [['VT Reject'], 'VT Monitor', false, false],
  [['hand hold'], 'Fit-up Accept', false, false],
])(
  'after %j, %s saves in one tap: %s, and before the history is read: %s',
  (lines, entry, ...saves) => {
    const [weld, rules] = [weldWith(...lines), USUAL_RULES];
    const summary = statusSummaryOf(weld, weld, rules);
    expect(
      [{ weld, rules }, undefined].map((read) =>
        savesInOneTap(draftOf(entry), summary, rules.openStatusIds, read),
      ),
    ).toEqual(saves);
  },
);
