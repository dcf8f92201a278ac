import fc from 'fast-check';

import { UNDATED } from '@/lib/dates';
import {
  closing,
  imported,
  onJanuary,
  STATUS_OF,
  USUAL_RULES,
  weldWith,
  type Line,
} from '@tests/support/records/weld-histories';

import { weldAtEndOf } from './past-status';
import { awaitingWords, stagesWords } from './status-words';
import { tallyOf, totalOf } from './tally';
import { statusesToSetByHand, statusSummaryOf } from './weld-status';

function summary(lines: Line[], rules = {}, facts = {}) {
  const weld = { ...weldWith(...lines), ...facts };
  return statusSummaryOf(weld, weld, { ...USUAL_RULES, ...rules });
}
const status = (...lines: Line[]) => summary(lines).statusId;
const at = (words: string, day: number, time?: string): Line => [
  words,
  { performedAt: onJanuary(day, time) },
];

describe('with VT required', () => {
  test.each<[string, Line[], string, string]>([
    ['VT Reject, VT Accept', ['VT Reject', 'VT Accept'], 'accepted', 'VT accepted'],
    ['Fit-up Accept', ['Fit-up Accept'], 'pending', 'Fit-up accepted, VT awaited'],
    [
      'Fit-up Accept, VT Reject',
      ['Fit-up Accept', 'VT Reject'],
      'rejected',
      'Fit-up accepted, VT rejected',
    ],
    ['RT Reject, VT Accept', ['RT Reject', 'VT Accept'], 'rejected', 'VT accepted, RT rejected'],
    ['VT Accept, RT Reject', ['VT Accept', 'RT Reject'], 'rejected', 'VT accepted, RT rejected'],
    ['RT Reject, VT Hold', ['RT Reject', 'VT Hold'], 'rejected', 'VT hold, RT rejected'],
    [
      'RT Reject, RT with no disposition, VT Accept',
      ['RT Reject', 'RT', 'VT Accept'],
      'pending',
      'VT accepted, RT awaited',
    ],
    [
      'RT Reject, VT Accept after a repair, RT Accept',
      ['RT Reject', 'VT Accept', 'RT Accept'],
      'accepted',
      'VT accepted, RT accepted',
    ],
    [
      'RT Reject, UT Accept that closes it',
      ['RT Reject', closing('UT Accept', '1')],
      'pending',
      'VT awaited, UT accepted, RT rejected (closed)',
    ],
    ['VT Reject, a note', ['VT Reject', 'note'], 'rejected', 'VT rejected'],
    ['VT Reject, an inspection with no disposition', ['VT Reject', 'VT'], 'pending', 'VT awaited'],
    ['no entry', [], 'pending', 'VT awaited'],
  ])('%s', (_, lines, statusId, stages) => {
    expect(summary(lines).statusId).toBe(statusId);
    expect(stagesWords(summary(lines), (id) => id)).toBe(stages);
  });

  test.each([
    ['the project', { requiredStages: ['VT', 'UT'] }, {}],
    [
      'its weld type',
      { stageRules: [{ field: 'weldType', value: 'CJP', stages: ['UT'] }] },
      { weldType: 'cjp' },
    ],
    [
      'one of its processes',
      { stageRules: [{ field: 'process', value: 'SAW', stages: ['ut'] }] },
      { process: 'GTAW, SAW' },
    ],
    ['the weld itself', {}, { requiredStages: ['UT'] }],
  ])('VT Accept, and UT is then required by %s', (_, rules, facts) => {
    const weld = summary(['VT Accept'], rules, facts);
    expect([weld.statusId, awaitingWords(weld)]).toEqual(['pending', 'Awaiting UT']);
  });
});

test('with no stage required, a weld with no entry is Pending and a fit-up decides', () => {
  expect(summary([], { requiredStages: [] }).statusId).toBe('pending');
  expect(summary(['note'], { requiredStages: [] }).statusId).toBe('pending');
  expect(summary(['Fit-up Accept'], { requiredStages: [] }).statusId).toBe('accepted');
});

test('the user’s order and switches decide between open items', () => {
  const lines = ['RT Reject', 'UT Hold', 'VT Accept'];
  expect(summary(lines, { openStatusIds: ['hold', 'rejected'] }).statusId).toBe('hold');
  expect(summary(lines, { openStatusIds: [] }).statusId).toBe('accepted');
});

test('a disposition linked to Pending leaves its stage awaited', () => {
  expect(status(['RT Monitor', { statusId: 'pending' }], 'VT Accept')).toBe('pending');
});

test('a backdated entry does not change the status, and times are compared as instants', () => {
  expect(status(at('VT Accept', 5), at('vt Reject', 4))).toBe('accepted');
  expect(
    status(
      ['VT Accept', { performedAt: '2027-01-05T09:00:00-08:00' }],
      at('VT Reject', 5, '12:00'),
    ),
  ).toBe('accepted');
});

test('a weld that was cut out has that status alone, and leaves nothing to do', () => {
  expect(
    summary([['RT Reject', { followUpDate: '2027-01-09' }]], {}, { cutOutOn: '2027-01-06' }),
  ).toEqual({
    statusId: 'cut-out',
    stages: [{ stage: 'RT', statusId: 'rejected' }],
    followUpDue: null,
  });
});

test('a tick holds only on a later entry that is linked to no open item, and names one entry', () => {
  expect(status('RT Reject', closing('VT Accept', '1'))).toBe('accepted');
  expect(status('RT Reject', closing('VT Accept', '1', { performedAt: onJanuary(4) }))).toBe(
    'rejected',
  );
  expect(status('RT Reject', closing('UT Hold', '1'), 'UT Accept', 'VT Accept')).toBe('rejected');
  expect(status('RT Reject', closing('VT Monitor', '1'), 'VT Accept')).toBe('rejected');
  expect(status('RT Reject', 'RT Reject', closing('VT Accept', '1'))).toBe('rejected');
});

test('a follow-up stays open until its stage is inspected again or its item is closed', () => {
  const due = (...later: Line[]) =>
    summary([['RT Reject', { followUpDate: '2027-01-09' }], ...later]).followUpDue;
  expect([due('note'), due('VT Accept'), due(imported('RT Accept'))]).toEqual(
    Array(3).fill('2027-01-09'),
  );
  expect([due('RT'), due(closing('UT Accept', '1'))]).toEqual([null, null]);
});

describe('a status set by hand', () => {
  test('outlasts a note, an unlinked entry and a backdated one that decides nothing', () => {
    expect(status('hand hold', 'note', at('VT', 6), at('VT Accept', 4))).toBe('hold');
  });

  test('ends for good at the next linked entry', () => {
    expect(status('hand hold', 'VT Accept', 'VT')).toBe('pending');
    expect(status('hand accepted', 'Fit-up Accept')).toBe('pending');
  });

  test('still shows what is awaited', () => {
    const weld = summary(['Fit-up Accept', 'hand accepted']);
    expect([weld.statusId, awaitingWords(weld)]).toEqual(['accepted', 'Awaiting VT']);
  });

  test('is allowed only while the weld would be Pending', () => {
    const allowed = (...lines: Line[]) =>
      statusesToSetByHand(weldWith(), weldWith(...lines), USUAL_RULES);
    expect([allowed(), allowed('Fit-up Accept'), allowed('hand hold')]).toEqual([
      'any',
      'any',
      'any',
    ]);
    expect([allowed('VT Accept'), allowed('RT Reject', 'VT')]).toEqual(['none', 'none']);
    expect(allowed('VT Accept', 'hand hold')).toBe('pending only');
  });
});

describe('an imported result', () => {
  test('closes the inspector’s open item or hand-set status only where the user said so', () => {
    const told = { closes: [{ id: '1', name: '' }] };
    expect(status('VT Reject', imported('VT Accept'))).toBe('rejected');
    expect(status('VT Reject', imported('VT Hold'), imported('VT Accept'))).toBe('rejected');
    expect(status('hand hold', imported('VT Accept'))).toBe('hold');
    expect(status('VT Reject', imported('VT Accept', told))).toBe('accepted');
    expect(status('hand hold', imported('VT Accept', told))).toBe('accepted');
  });

  test('closes the log’s own reject, even with no date', () => {
    expect(status(imported('VT Reject'), imported('VT Accept', { performedAt: UNDATED }))).toBe(
      'accepted',
    );
  });

  test('that is an open item outranks an Accept set by hand', () => {
    expect(status('hand accepted', imported('RT Reject'))).toBe('rejected');
    expect(status('hand accepted', imported('RT Reject'), at('RT', 7))).toBe('pending');
  });

  test.each([UNDATED, onJanuary(5, '00:00')])(
    'that is an open item of %s outranks that day’s Accept',
    (performedAt) => {
      const reject = imported('VT Reject', { performedAt });
      expect(status('VT Accept', reject)).toBe('rejected');
      expect(status('VT Accept', reject, at('VT Accept', 5, '15:00'))).toBe('accepted');
    },
  );
});

test('a past day has the status that the weld had at its end', () => {
  const weld = {
    ...weldWith(at('hand hold', 2), at('VT Reject', 3), at('VT Accept', 4, '23:59')),
    cutOutOn: '2027-01-05',
  };
  weld.byHand[0]!.hasEnded = true;
  const statuses = [1, 2, 3, 4, 5].map(
    (day) => weldAtEndOf(`2027-01-0${day}`, weld, USUAL_RULES).statusId,
  );
  expect(statuses).toEqual(['pending', 'hold', 'rejected', 'accepted', 'cut-out']);
});

test('a Hold set by hand stays on its day when the entry that ended it is deleted', () => {
  const weld = weldWith(at('hand hold', 2));
  Object.assign(weld.byHand[0]!, { hasEnded: true, endedOn: '2027-01-03' });
  expect([2, 3].map((day) => weldAtEndOf(`2027-01-0${day}`, weld, USUAL_RULES).statusId)).toEqual([
    'hold',
    'pending',
  ]);
});

describe('for any history', () => {
  const result = (...stages: string[]) =>
    fc.record({
      stage: fc.constantFrom(...stages),
      word: fc.constantFrom(...Object.keys(STATUS_OF)),
      day: fc.integer({ min: 1, max: 4 }),
    });
  type Result = { stage: string; word: string; day: number };
  const summaryOf = (results: Result[]) =>
    summary(results.map(({ stage, word, day }) => at(`${stage} ${word}`, day)));
  const latest = (results: Result[]) => [...results].sort((a, b) => a.day - b.day).at(-1);

  test('VT alone gives the status linked to the latest entry, or Pending', () => {
    fc.assert(
      fc.property(fc.array(result('VT')), (results) => {
        expect(summaryOf(results).statusId).toBe(
          STATUS_OF[latest(results)?.word ?? ''] ?? 'pending',
        );
      }),
      { seed: 3, numRuns: 500 },
    );
  });

  test('a weld is Accepted exactly when it has had VT and every stage’s last word is Accept', () => {
    fc.assert(
      fc.property(fc.array(result('VT', 'RT', 'Fit-up'), { maxLength: 4 }), (results) => {
        const stages = new Set(['VT', ...results.map(({ stage }) => stage)]);
        const isSound = [...stages].every(
          (stage) => latest(results.filter((each) => each.stage === stage))?.word === 'Accept',
        );
        expect(summaryOf(results).statusId === 'accepted').toBe(isSound);
      }),
      { seed: 4, numRuns: 1000 },
    );
  });

  test('the counts add up to the number of welds', () => {
    fc.assert(
      fc.property(fc.array(fc.array(result('VT', 'RT', 'UT'))), (welds) => {
        expect(totalOf(tallyOf(welds.map(summaryOf)))).toBe(welds.length);
      }),
      { seed: 5 },
    );
  });
});
