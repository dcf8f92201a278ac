import fc from 'fast-check';

import { firstWeldId, nextWeldId, seriesRange, weldIdKey, weldIdSortKey } from './weld-ids';

const after = (...taken: string[]) => nextWeldId(taken.at(-1)!, taken);

test.each([
  [['W-009'], 'W-010'],
  [['W-999'], 'W-1000'],
  [['W-100-R1'], 'W-101'],
  [['SW-40', 'FW-3'], 'FW-4'],
  [['W-007', 'W-002'], 'W-008'],
  [['w – 007', 'W-002'], 'W-008'],
  [['F12R1'], 'F13'],
  [['F44W1R1'], 'F44W2'],
  [['12RW'], '13'],
  [['R1'], 'R2'],
  [['1'], '2'],
  [['A'], 'B'],
  [['C', 'A'], 'D'],
  [['Z'], 'AA'],
  [['W-a'], 'W-b'],
  [['ROOT'], 'ROOT-1'],
  [['99999999999999999999'], '100000000000000000000'],
])('after %j comes %s', (taken, next) => {
  expect(after(...taken)).toBe(next);
});

test('case, spaces and the kind of dash do not make another ID', () => {
  for (const twin of ['w-001', ' W - 001', 'W–001', 'W—001', 'W‑001', 'Ｗ－００１']) {
    expect(weldIdKey(twin)).toBe(weldIdKey('W-001'));
  }
  expect(weldIdKey('W-1')).not.toBe(weldIdKey('W-001'));
});

test('the kind of quotation mark does not make another ID, but feet are not inches', () => {
  for (const inch of ['”', '“', '„', '″', '＂', '˝', '»', ' »', "''", '’’', '′′', '´´'])
    expect(weldIdKey(`6${inch}-P-101`)).toBe('6"-P-101');
  for (const foot of ['’', '‘', '′', '´', '`', '＇', '｀'])
    expect(weldIdKey(`A${foot}-3`)).toBe("A'-3");
  expect(new Set(['6"-P', "6'-P", '6-P'].map(weldIdKey)).size).toBe(3);
  expect(after('6"-P-7', '6”-P-1')).toBe('6”-P-8');
});

test('IDs sort as a person would list them', () => {
  const inOrder = [
    '0',
    '2',
    '10',
    'A',
    'W-2',
    'w-009',
    'W-10',
    'W-100',
    'W-100-R1',
    'W-100-R10',
    'W-101',
  ];
  const sorted = [...inOrder]
    .reverse()
    .sort((a, b) => (weldIdSortKey(a) < weldIdSortKey(b) ? -1 : 1));
  expect(sorted).toEqual(inOrder);
});

test('the next ID is never a taken one', () => {
  const id = fc.stringMatching(/^[WwFRZ019][WwFRZ019 –-]{0,5}$/);
  fc.assert(
    fc.property(fc.array(id, { minLength: 1, maxLength: 30 }), (taken) => {
      expect(taken.map(weldIdKey)).not.toContain(weldIdKey(after(...taken)));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('numbers behind one prefix sort by value, whatever their padding', () => {
  fc.assert(
    fc.property(fc.nat(), fc.integer({ min: 1, max: 1000 }), fc.nat(12), (low, step, width) => {
      const padded = String(low).padStart(width, '0');
      expect(weldIdSortKey(`W-${padded}`) < weldIdSortKey(`W-${low + step}`)).toBe(true);
    }),
    { seed: 2 },
  );
});

test('a series starts at one, in the style of the last ID', () => {
  expect([undefined, 'FW-012', '37', 'C'].map(firstWeldId)).toEqual(['W-001', 'FW-001', '1', 'A']);
});

test('the IDs outside a series’ range have no say in its next ID', () => {
  const id = fc.stringMatching(/^(W-|w –|F|F1W|W1 |)[0-9A]{1,3}(R1|-R2|x|)$/);
  fc.assert(
    fc.property(fc.array(id, { minLength: 1, maxLength: 40, size: 'max' }), (taken) => {
      const { from, to } = seriesRange(taken.at(-1)!);
      const inRange = taken.filter(
        (code) => weldIdSortKey(code) >= from && weldIdSortKey(code) <= to,
      );
      expect(nextWeldId(taken.at(-1)!, inRange)).toBe(after(...taken));
    }),
    { seed: 6, numRuns: 500 },
  );
});
