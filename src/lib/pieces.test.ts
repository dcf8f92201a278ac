import fc from 'fast-check';

import { areSameBytes } from './pieces';

test('one changed bit is found, wherever it is and however the bytes are aligned', () => {
  fc.assert(
    fc.property(
      fc.uint8Array({ minLength: 1, maxLength: 20 }),
      fc.nat(4),
      fc.nat(),
      (bytes, offset, at) => {
        const copy = new Uint8Array(offset + bytes.length).subarray(offset);
        copy.set(bytes);
        expect([areSameBytes(bytes, copy), areSameBytes(bytes, copy.subarray(0, -1))]).toEqual([
          true,
          false,
        ]);
        copy[at % copy.length] ^= 1;
        expect(areSameBytes(bytes, copy)).toBe(false);
      },
    ),
    { seed: 1 },
  );
});
