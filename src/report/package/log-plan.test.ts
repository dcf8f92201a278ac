import fc from 'fast-check';

import { fittingIn, LOG_INSET, placeColumns, roomBeside, splitStages } from './log-plan';

const WIDTH = 696;
const column = fc
  .tuple(fc.integer({ min: 10, max: 85 }), fc.nat(70))
  .map(([least, more]) => ({ least, wanted: least + more }));

test('every stage gets a column, in order, and each table fills the page with none too narrow', () => {
  const some = fc.array(column, { maxLength: 30, size: 'max' });
  fc.assert(
    fc.property(column, some, some, (weld, stages, fields) => {
      const runs = splitStages(stages, roomBeside([weld], WIDTH));
      expect(runs.flat()).toEqual(stages);
      for (const run of runs) {
        const placed = placeColumns(
          [weld, ...fittingIn(fields, roomBeside([weld, ...run], WIDTH)), ...run],
          WIDTH,
        );
        expect(placed.filter(({ width, least }) => !(width >= least - 1e-6))).toEqual([]);
        expect(placed.at(-1)!.x + placed.at(-1)!.width + LOG_INSET).toBeCloseTo(WIDTH);
      }
    }),
    { seed: 1 },
  );
});
