import fc from 'fast-check';

import { shrinkBits } from './shrink-bits';

test('each pixel of any part of a scan, at any step, is the average of the bits that it covers', () => {
  const [width, height, rowBytes] = [29, 12, 4];
  const upTo = (max: number, min = 0) => fc.integer({ min, max });
  const bytes = fc.array(fc.oneof(fc.constant(255), upTo(255)), { minLength: 48, maxLength: 48 });
  const parts = fc.record({ x: upTo(14), y: upTo(5), width: upTo(15, 1), height: upTo(7, 1) });
  fc.assert(
    fc.property(bytes, parts, upTo(6, 1), (data, part, step) => {
      const cells: number[][][] = [];
      for (let y = 0; y < part.height; y++) {
        for (let x = 0; x < part.width; x++) {
          const bit =
            (data[(part.y + y) * rowBytes + ((part.x + x) >> 3)]! >> (7 - ((part.x + x) % 8))) & 1;
          ((cells[Math.floor(y / step)] ??= [])[Math.floor(x / step)] ??= []).push(bit ? 0 : 255);
        }
      }
      const mean = (values: number[]) => values.reduce((a, b) => a + b) / values.length;
      const rows: number[][] = [];
      shrinkBits(
        { data: Uint8Array.from(data), width, height },
        part,
        step,
        (ink, row) => (rows[row] = [...ink]),
      );
      expect(rows).toEqual(cells.map((row) => [...Uint8ClampedArray.from(row, mean)]));
    }),
    { seed: 14 },
  );
});
