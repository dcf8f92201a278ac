import fc from 'fast-check';

import { moved } from '@/domain/pins/pin-arrangement';
import { centreOf, contains, pointOn } from '@/lib/plane';
import { sheetBox, viewportFor, WHOLE_VIEW } from '@/ui/zoom/view';

import { composeScene, weldsAt } from './map-scene';

const SEEDED = { seed: 5, numRuns: 200 };
const STAGE = viewportFor({ width: 390, height: 640 }, { width: 4096, height: 2896 });

const between = (min: number, max: number) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100);
const view = fc.record({ x: between(0, 1), y: between(0, 1), zoom: between(1, 12) });

const grid = Array.from({ length: 1000 }, (_, n) => ({
  code: `W-${n}`,
  pinX: ((n % 40) + 0.5) / 40,
  pinY: (Math.floor(n / 40) + 0.5) / 25,
}));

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

test('a dragged balloon goes along with its pin, and stays on the sheet', () => {
  const before = { pin: { x: 0.5, y: 0.5 }, balloon: { x: 0.75, y: 0.25 } };
  expect(moved(before, 'pin', { x: 0.875, y: 0.75 }).balloon).toEqual({ x: 1, y: 0.5 });
});
