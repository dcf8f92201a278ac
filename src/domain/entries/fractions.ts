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

/** What a fraction key makes of the text so far: `1` becomes `1-1/4`, and `1-1/8` and `1.5` do too. */
export function withFraction(typed: string, fraction: string): string {
  const before = typed
    .replace(/\d+\/\d*$|[¼-¾⅛-⅞]$/, '')
    .replace(/(\d*)[.,]\d+$|(\d+)\.$/, (_, whole?: string, bare?: string) =>
      (whole ?? bare ?? '').replace(/^0+$/, ''),
    );
  return /\d$/.test(before) ? `${before}-${fraction}` : before + fraction;
}
