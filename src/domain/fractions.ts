export const FRACTIONS = [
  '1/32',
  '1/16',
  '1/8',
  '3/16',
  '1/4',
  '5/16',
  '3/8',
  '7/16',
  '1/2',
  '5/8',
  '3/4',
  '7/8',
];

/** What a fraction key makes of the text so far: `1` becomes `1-1/4`, and `1-1/8` does too. */
export function withFraction(typed: string, fraction: string): string {
  const before = typed.replace(/\d+\/\d+$/, '');
  return /\d$/.test(before) ? `${before}-${fraction}` : before + fraction;
}
