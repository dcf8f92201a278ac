import { fitInk, signatureFromSvg, signatureOf, signatureToSvg } from './signature';

const stroke = [
  { x: 100, y: 50 },
  { x: 400, y: 120 },
  { x: 700, y: 60 },
];

test('an empty pad, or one with only a dot, is no signature', () => {
  expect(signatureOf([])).toBeNull();
  expect(signatureOf([[{ x: 5, y: 5 }]])).toBeNull();
});

test('a signature is cropped to its ink and reads back from its file', () => {
  const signature = signatureOf([stroke])!;
  expect(signature).toMatchObject({ width: 606, height: 76 });
  expect(signatureFromSvg(signatureToSvg(signature))).toEqual(signature);
});

test('ink from a wide pad fits a narrow one', () => {
  const xs = fitInk([stroke], { width: 300, height: 600 })[0]!.map(({ x }) => Math.round(x));
  expect(xs).toEqual([15, 150, 285]);
});

test.each(['M1 2Q3 4', 'L1 2', 'M1 2L3 -', 'M1 2L3..4 5'])(
  'a path damaged to %s is never drawn',
  (path) => {
    const svg = signatureToSvg({ width: 9, height: 9, strokeWidth: 3, path });
    expect(() => signatureFromSvg(svg)).toThrow('damaged');
  },
);
