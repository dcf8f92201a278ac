import { withFraction } from './fractions';

test.each([
  ['', '1/4'],
  ['1', '1-1/4'],
  ['1 ', '1 1/4'],
  ['<', '<1/4'],
  ['5/16', '1/4'],
  ['1-1/8', '1-1/4'],
  ['5/16 x ', '5/16 x 1/4'],
])('the 1/4 key turns "%s" into "%s"', (typed, result) => {
  expect(withFraction(typed, '1/4')).toBe(result);
});
