import fc from 'fast-check';

import { offsetOf, placeAt, slotsOf } from './page-slots';

const side = fc.integer({ min: 100, max: 2000 });
const pages = fc.array(fc.record({ width: side, height: side }), { minLength: 1 });

test('a landscape page takes less of the column than a portrait one', () => {
  const portrait = { width: 600, height: 800 };
  const slots = slotsOf([portrait, { width: 800, height: 600 }, portrait], 300, 8);
  expect(slots.map((slot) => slot.offset)).toEqual([0, 408, 641]);
});

test('the place being read is the same at any zoom', () => {
  fc.assert(
    fc.property(
      pages,
      fc.nat(),
      fc.integer({ min: 1, max: 99 }),
      side,
      (sizes, n, percent, width) => {
        const place = 1 + (n % sizes.length) + percent / 100;
        const slots = slotsOf(sizes, width, 8);
        expect(placeAt(slots, offsetOf(slots, place))).toBeCloseTo(place);
      },
    ),
    { seed: 1 },
  );
});
