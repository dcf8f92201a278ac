import { signatureOf, signatureToSvg } from '@/domain/inspectors/signature';

/** “A. Sample”, as the x and y of each point that a finger passes. */
const STROKES = [
  '4,78 24,52 52,-2 58,2 52,44 56,80 40,52 10,50 44,46 72,42',
  '70,72 72,70',
  '140,18 138,0 108,6 100,26 130,46 128,74 94,78 92,62 130,58 162,44 146,48 142,68 156,64 164,42 162,70 174,60 180,42 178,72 190,40 196,46 192,72 205,40 211,46 207,70 220,60 227,38 220,84 213,108 220,66 233,40 245,46 238,66 224,66 250,64 272,22 270,0 258,24 256,68 270,68 290,50 286,38 274,52 280,72 304,62 322,48',
  '60,96 150,84 250,84 310,80',
];

export function sampleSignature(): Uint8Array {
  const signature = signatureOf(
    STROKES.map((stroke) =>
      stroke.split(' ').map((point) => {
        const [x = 0, y = 0] = point.split(',').map(Number);
        return { x, y };
      }),
    ),
  );
  if (!signature) throw new Error('The sample signature has no ink.');
  return signatureToSvg(signature);
}
