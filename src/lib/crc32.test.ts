import { crc32 } from 'node:zlib';

import fc from 'fast-check';

import { crc32ByWords } from './crc32';

test('the checksum is zlib’s, however the bytes are aligned and wherever they are cut', () => {
  fc.assert(
    fc.property(
      fc.uint8Array({ maxLength: 300, size: 'max' }),
      fc.nat(4),
      fc.nat(300),
      (all, offset, cut) => {
        const bytes = all.subarray(offset);
        const sum = crc32ByWords(bytes.subarray(cut), crc32ByWords(bytes.subarray(0, cut), 0));
        expect(sum >>> 0).toBe(crc32(bytes));
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('so it is for a file long enough to use the whole of both tables', () => {
  const words = Int32Array.from({ length: 2 ** 20 }, (_, at) => at * 2654435761);
  const bytes = new Uint8Array(words.buffer);
  expect(crc32ByWords(bytes, 0) >>> 0).toBe(crc32(bytes));
});
