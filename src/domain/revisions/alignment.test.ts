import fc from 'fast-check';

import { Refusal } from '@/lib/failures';
import type { Point } from '@/lib/plane';

import {
  alignmentOf,
  carried,
  carry,
  chained,
  inverseOf,
  UNMOVED,
  type SheetSize,
} from './alignment';

const SEEDED = { seed: 6, numRuns: 500 };
const between = (min: number, max: number) =>
  fc.integer({ min: 0, max: 1e6 }).map((step) => min + ((max - min) * step) / 1e6);
const side = fc.integer({ min: 300, max: 4096 });
const sheet = fc.record({ widthPx: side, heightPx: side });
const place = fc.record({ x: between(0, 1), y: between(0, 1) });

/** A view turned, scaled and shifted on a sheet of any other size, worked out by plain trigonometry. */
const change = fc
  .record({
    from: sheet,
    to: sheet,
    angle: between(-Math.PI, Math.PI),
    size: between(0.3, 3),
    middle: place,
  })
  .map(({ from, to, angle, size, middle }) => {
    const scale =
      (size * Math.max(to.widthPx, to.heightPx)) / Math.max(from.widthPx, from.heightPx);
    const truth = (point: Point) => {
      const [x, y] = [(point.x - 0.5) * from.widthPx, (point.y - 0.5) * from.heightPx];
      const [radius, bearing] = [scale * Math.hypot(x, y), Math.atan2(y, x) + angle];
      return {
        x: middle.x + (radius * Math.cos(bearing)) / to.widthPx,
        y: middle.y + (radius * Math.sin(bearing)) / to.heightPx,
      };
    };
    const pair = (point: Point) => ({ from: point, to: truth(point) });
    const match = [pair({ x: 0.1, y: 0.2 }), pair({ x: 0.85, y: 0.9 })] as const;
    return { truth, alignment: alignmentOf(from, to, match) };
  });

function expectNear(one: Point, other: Point) {
  expect(Math.hypot(one.x - other.x, one.y - other.y)).toBeLessThan(1e-9);
}

test('two matched points bring every other along, whatever the shapes of the sheets', () => {
  fc.assert(
    fc.property(change, place, ({ truth, alignment }, point) => {
      expectNear(carry(alignment, point), truth(point));
    }),
    SEEDED,
  );
});

test('the inverse brings a point back', () => {
  fc.assert(
    fc.property(change, place, ({ truth, alignment }, point) => {
      expectNear(carry(inverseOf(alignment), truth(point)), point);
    }),
    SEEDED,
  );
});

test('two alignments chained are one after the other', () => {
  fc.assert(
    fc.property(change, change, place, (one, other, point) => {
      expectNear(
        carry(chained(one.alignment, other.alignment), point),
        other.truth(one.truth(point)),
      );
    }),
    SEEDED,
  );
});

test('a pin or balloon either lands where its feature is, or is off the sheet and has no place', () => {
  fc.assert(
    fc.property(change, place, place, ({ truth, alignment }, pin, balloon) => {
      const isOn = ({ x, y }: Point) =>
        Math.max(Math.abs(x - 0.5), Math.abs(y - 0.5)) <= 0.5 + 1e-9;
      const after = carried(alignment, { pin, balloon });
      expect(after.pin !== null).toBe(isOn(truth(pin)));
      expect(after.balloon !== null).toBe(isOn(truth(pin)) && isOn(truth(balloon)));
      if (after.pin) expectNear(after.pin, truth(pin));
      if (after.balloon) expectNear(after.balloon, truth(balloon));
    }),
    SEEDED,
  );
});

const A3: SheetSize = { widthPx: 2382, heightPx: 1684 };

test('the same page at another size moves nothing, not even a pin in the corner', () => {
  const alignment = alignmentOf(A3, { widthPx: 4096, heightPx: 2896 }, null);
  expect(alignment).toEqual(UNMOVED);
  expect(carried(alignment, { pin: { x: 1, y: 0 }, balloon: null }).pin).toEqual({ x: 1, y: 0 });
});

test('with no points matched, a sheet of another shape is centred and not stretched', () => {
  const alignment = alignmentOf(
    { widthPx: 100, heightPx: 100 },
    { widthPx: 400, heightPx: 200 },
    null,
  );
  expectNear(carry(alignment, { x: 0, y: 0 }), { x: 0.25, y: 0 });
  expectNear(carry(alignment, { x: 1, y: 1 }), { x: 0.75, y: 1 });
});

test.each([
  ['old', { x: 0.55, y: 0.55 }, { x: 0.9, y: 0.9 }],
  ['new', { x: 0.9, y: 0.9 }, { x: 0.5, y: 0.5 }],
])('points too close together on the %s sheet are refused', (_, from, to) => {
  const middle = { x: 0.5, y: 0.5 };
  expect(() =>
    alignmentOf(A3, A3, [
      { from: middle, to: middle },
      { from, to },
    ]),
  ).toThrow(new Refusal('The two points are too close together. Choose two that are far apart.'));
});
