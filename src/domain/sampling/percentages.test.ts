import { areFractions, readPercentage, targetOf } from './percentages';

test('7% of 100 is 7, and every other target is rounded up exactly', () => {
  expect(targetOf(100, 7)).toBe(7);
  for (let tenths = 0; tenths <= 1000; tenths += 7) {
    const counts = [0, 1, 20, 21, 100, 300, 1000, 50_000];
    expect(counts.map((count) => targetOf(count, tenths / 10))).toEqual(
      counts.map((count) => Number((BigInt(count * tenths) + 999n) / 1000n)),
    );
  }
});

test.each([
  [
    5,
    ['5', '5%', ' 5 % ', '5,0 %', '5.00%', '0.05', '0,05', '.05', '５％', '5\u00a0%', '5 percent'],
  ],
  [
    10,
    [
      'RT 10%',
      'rt10',
      'RT-10%',
      'RT: 10 %',
      '10% RT',
      '10% (RT)',
      'RT (10%)',
      'X-ray 10%',
      'NDE 10%',
    ],
  ],
  [10, ['RT 10% / PT 100%', '100% VT, 10% RT', '0.1']],
  [7, ['0.07']],
  [2.5, ['2,5', '2.5%', '0.025']],
  [0.5, ['0.5%']],
  [1, ['1%']],
  [100, ['100', '100%', 'All']],
  [0, ['0', '0%', 'None']],
  ['blank', ['', ' ', 'NA', 'n/a', 'N.A.', '-', '–']],
  [
    'unreadable',
    ['1', '150', '-5', '5-10%', '5/10', 'UT 10%', 'spot', '1 in 20', 'RT 5% / RT 10%', '<5'],
  ],
])('for RT, these read as %s: %j', (meaning, spellings) => {
  expect(spellings.map((typed) => readPercentage(typed, 'RT'))).toEqual(
    spellings.map(() => meaning),
  );
});

test('a bare 1 is 100% only in a column of fractions', () => {
  expect(areFractions(['0.05', '1', 'NA', '10%'])).toBe(true);
  expect(areFractions(['0.5', '1', '5'])).toBe(false);
  expect(areFractions(['1'])).toBe(false);
  expect(readPercentage('1', 'RT', true)).toBe(100);
});
