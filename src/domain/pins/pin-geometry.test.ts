import fc from 'fast-check';

import { centreOf, contains, fractionAt, grown, pointOn } from '@/lib/plane';

import { gapBetween } from './balloon-room';
import { layOutPins } from './pin-geometry';
import { gapTo } from './pin-shape';
import { pinTextWidth, sharedPrefix } from './pin-text';

const SEEDED = { seed: 5, numRuns: 150 };
const SHEET = { x: 36, y: 90, width: 540, height: 400 };

const fraction = fc.integer({ min: 0, max: 10_000 }).map((n) => n / 10_000);
const code = fc.oneof(
  fc.stringMatching(/^(W-|FW-|W|ISO-7-W)[0-9]{1,4}(-R1|A)?$/),
  fc.string({ minLength: 1, maxLength: 12 }).filter((text) => text.trim() === text),
);
const welds = fc.uniqueArray(fc.record({ code, pinX: fraction, pinY: fraction }), {
  selector: (weld) => weld.code,
  maxLength: 40,
});
const scale = fc.constantFrom(0.4, 0.6, 1);

function check<T extends unknown[]>(property: fc.IProperty<T>) {
  fc.assert(property, SEEDED);
}

test.each([
  [['W-001'], 'W-'],
  [['W-001-R1'], 'W-'],
  [['W-001', 'W-001-R1', 'W-17A'], 'W-'],
  [['W1', 'W2'], 'W'],
  [['FW-1', 'SW-1'], ''],
  [['W-1', 'WR-1'], ''],
  [['ISO-7-FW1', 'ISO-7-SW2'], 'ISO-7-'],
  [['10', '11'], ''],
  [['ROOT'], ''],
  [[], ''],
])('pins for %j leave off %j', (codes, prefix) => {
  expect(sharedPrefix(codes)).toBe(prefix);
});

test("the prefix and a pin's text spell the weld ID, so no two pins read the same", () => {
  check(
    fc.property(welds, (some) => {
      const { pins, prefix } = layOutPins(some, SHEET);
      expect(pins.map((pin) => prefix + pin.text)).toEqual(some.map((weld) => weld.code));
      expect(pins.map((pin) => pin.text)).not.toContain('');
    }),
  );
});

test('a dot is at the stored fraction of the sheet at any scale', () => {
  check(
    fc.property(welds, scale, (some, size) => {
      for (const { weld, dot } of layOutPins(some, SHEET, { scale: size }).pins) {
        expect(fractionAt(SHEET, dot).x).toBeCloseTo(weld.pinX, 9);
        expect(fractionAt(SHEET, dot).y).toBeCloseTo(weld.pinY, 9);
      }
    }),
  );
});

test('a point off the sheet comes to its nearest edge', () => {
  expect(fractionAt(SHEET, { x: -50, y: 9000 })).toEqual({ x: 0, y: 1 });
});

test('a weld with no place has no pin', () => {
  expect(layOutPins([{ code: 'W-1', pinX: null, pinY: null }], SHEET).pins).toEqual([]);
});

test('text and mark lie inside the balloon, and the leader ends on its outline', () => {
  check(
    fc.property(welds, scale, (some, size) => {
      const { pins, fontSize } = layOutPins(some, SHEET, { scale: size });
      for (const { balloon, text, textAt, mark, leaderEnd } of pins.filter((p) => !p.isCrowded)) {
        const half = pinTextWidth(text, fontSize) / 2;
        const top = textAt.y - 0.7 * fontSize;
        expect(gapTo(balloon, { x: textAt.x - half, y: top })).toBeLessThan(0);
        expect(gapTo(balloon, { x: textAt.x + half, y: top })).toBeLessThan(0);
        expect(gapTo(balloon, { x: mark.x, y: mark.y + mark.height })).toBeLessThan(0);
        expect(gapTo(balloon, leaderEnd)).toBeCloseTo(0, 6);
      }
    }),
  );
});

test('balloons stay on the sheet, and cover neither each other nor any dot', () => {
  check(
    fc.property(welds, scale, (some, size) => {
      const { pins } = layOutPins(some, SHEET, { scale: size });
      const clear = pins.filter((pin) => !pin.isCrowded).map((pin) => pin.balloon);
      for (const balloon of clear) {
        const corner = { x: balloon.x + balloon.width, y: balloon.y + balloon.height };
        expect([balloon, corner].every((point) => contains(grown(SHEET, 1e-6), point))).toBe(true);
        expect(clear.filter((other) => gapBetween(balloon, other) < 0)).toEqual([balloon]);
        expect(pins.filter(({ dot }) => gapTo(balloon, dot) < 0)).toEqual([]);
      }
    }),
  );
});

test("eight welds within 1% of the sheet's width are all readable, wherever they are", () => {
  const offsets = fc.array(fc.tuple(fraction, fraction), { minLength: 8, maxLength: 8 });
  check(
    fc.property(fraction, fraction, offsets, fc.constantFrom('', 'FW-'), (x, y, eight, start) => {
      const cluster = eight.map(([dx, dy], n) => ({
        code: `${start}10${n}`,
        pinX: x * 0.99 + dx / 100,
        pinY: y * 0.99 + dy / 100,
      }));
      const { pins } = layOutPins(cluster, SHEET, { prefix: '', scale: 0.6 });
      expect(pins.filter((pin) => pin.isCrowded)).toEqual([]);
    }),
  );
});

test('a dragged balloon stays where it was put, and others give way to it', () => {
  const first = { code: 'W-1', pinX: 0.5, pinY: 0.5 };
  const wanted = fractionAt(SHEET, centreOf(layOutPins([first], SHEET).pins[0]!.balloon));
  const second = { code: 'W-2', pinX: 0.9, pinY: 0.2, balloonX: wanted.x, balloonY: wanted.y };
  const [one, two] = layOutPins([first, second], SHEET).pins;
  expect(centreOf(two!.balloon)).toEqual(pointOn(SHEET, wanted));
  expect(gapBetween(one!.balloon, two!.balloon)).toBeGreaterThan(0);
});

test('a balloon dragged onto its own dot leaves the dot in view', () => {
  const weld = { code: 'W-1', pinX: 0.5, pinY: 0.5, balloonX: 0.501, balloonY: 0.5 };
  const { pins, dotRadius } = layOutPins([weld], SHEET);
  expect(gapTo(pins[0]!.balloon, pins[0]!.dot)).toBeGreaterThan(dotRadius);
});
