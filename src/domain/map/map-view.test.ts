import fc from 'fast-check';

import { composeScene, weldsAt } from './map-scene';
import { panned, sheetBox, viewportFor, WHOLE_VIEW, zoomed } from './map-view';
import { moved } from '../pins/pin-arrangement';
import { centreOf, contains, fractionAt, grown, pointOn } from '@/lib/plane';

const SEEDED = { seed: 5, numRuns: 200 };
const STAGE = viewportFor({ width: 390, height: 640 }, { width: 4096, height: 2896 });

const between = (min: number, max: number) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100);
const place = fc.record({ x: between(0, 1), y: between(0, 1) });
const view = fc.record({ x: between(0, 1), y: between(0, 1), zoom: between(1, 12) });

const grid = Array.from({ length: 1000 }, (_, n) => ({
  code: `W-${n}`,
  pinX: ((n % 40) + 0.5) / 40,
  pinY: (Math.floor(n / 40) + 0.5) / 25,
}));

test('zooming in keeps the point under the fingers', () => {
  fc.assert(
    fc.property(view, place, between(1, 50), (from, under, factor) => {
      const focus = pointOn(sheetBox(STAGE, from), under);
      const to = zoomed(STAGE, from, factor, focus);
      expect(to.zoom).toBeLessThanOrEqual(STAGE.topZoom);
      expect(fractionAt(sheetBox(STAGE, to), focus)).toEqual({
        x: expect.closeTo(under.x, 9),
        y: expect.closeTo(under.y, 9),
      });
    }),
    SEEDED,
  );
});

test('no pan takes the sheet from the middle of the window', () => {
  fc.assert(
    fc.property(view, between(-9000, 9000), between(-9000, 9000), (from, x, y) => {
      const sheet = sheetBox(STAGE, panned(STAGE, from, { x, y }));
      expect(contains(grown(sheet, 1e-6), centreOf(STAGE.frame))).toBe(true);
    }),
    SEEDED,
  );
});

test('every weld in view is drawn once, and few of them as balloons', () => {
  fc.assert(
    fc.property(view, (at) => {
      const { pins, dots } = composeScene(grid, STAGE, at, { prefix: 'W-' });
      const drawn = new Set([...pins, ...dots].map(({ weld }) => weld));
      const sheet = sheetBox(STAGE, at);
      const inView = grid.filter((w) =>
        contains(STAGE.frame, pointOn(sheet, { x: w.pinX, y: w.pinY })),
      );
      expect(inView.filter((weld) => !drawn.has(weld))).toEqual([]);
      expect(drawn.size).toBe(pins.length + dots.length);
      expect(pins.length).toBeLessThanOrEqual(80);
    }),
    { ...SEEDED, numRuns: 50 },
  );
});

test('a crowded sheet shows dots and the featured balloon, and zooming in brings the rest', () => {
  const whole = composeScene(grid, STAGE, WHOLE_VIEW, { prefix: 'W-', featured: grid[500] });
  expect(whole.pins.map(({ text }) => text)).toEqual(['500']);
  expect(whole.hasDotsInView).toBe(true);
  const close = composeScene(grid, STAGE, { ...WHOLE_VIEW, zoom: 8 }, { prefix: 'W-' });
  expect(close.hasDotsInView).toBe(false);
});

test('a tap on a balloon means its weld, and a tap on a shared spot means them all', () => {
  const stacked = ['A', 'B', 'C'].map((code) => ({ code, pinX: 0.5, pinY: 0.5 }));
  const scene = composeScene(stacked, STAGE, WHOLE_VIEW, { prefix: '' });
  for (const { weld, balloon } of scene.pins)
    expect(weldsAt(scene, scene.sheet, centreOf(balloon))).toEqual([weld]);
  expect(weldsAt(scene, scene.sheet, centreOf(scene.sheet))).toEqual(stacked);
  expect(weldsAt(scene, scene.sheet, { x: 0, y: 0 })).toEqual([]);
});

test('a tap finds a balloon after a zoom that the scene has not caught up with', () => {
  const scene = composeScene([{ code: 'A', pinX: 0.8, pinY: 0.3 }], STAGE, WHOLE_VIEW, {
    prefix: '',
  });
  const { weld, dot, balloon } = scene.pins[0]!;
  const sheet = sheetBox(STAGE, { x: 0.8, y: 0.3, zoom: 6 });
  const { x, y } = pointOn(sheet, { x: 0.8, y: 0.3 });
  const farEdge = { x: x + balloon.x + balloon.width - dot.x, y: y + balloon.y - dot.y };
  expect(weldsAt(scene, sheet, farEdge)).toEqual([weld]);
  expect(weldsAt(scene, sheet, { x: x + 140, y: y - 140 })).toEqual([]);
});

test('a fitted sheet of any shape stays clear of the buttons, and is centred if it can be', () => {
  const [frame, corner] = [
    { width: 360, height: 420 },
    { width: 190, height: 76 },
  ];
  fc.assert(
    fc.property(between(0.2, 5), (ratio) => {
      const pixels = { width: 1000 * ratio, height: 1000 };
      const [plain, viewport] = [viewportFor(frame, pixels), viewportFor(frame, pixels, corner)];
      const sheet = sheetBox(viewport, WHOLE_VIEW);
      expect(sheet.y + sheet.height).toBeLessThan(frame.height - corner.height + 1e-6);
      expect(sheet.y).toBeGreaterThan(0);
      if (ratio > 1.3) expect(viewport).toEqual(plain);
    }),
    SEEDED,
  );
});

test('a dragged balloon goes along with its pin, and stays on the sheet', () => {
  const before = { pin: { x: 0.5, y: 0.5 }, balloon: { x: 0.75, y: 0.25 } };
  expect(moved(before, 'pin', { x: 0.875, y: 0.75 }).balloon).toEqual({ x: 1, y: 0.5 });
});
