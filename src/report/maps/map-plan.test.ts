import fc from 'fast-check';

import { gapBetween } from '@/domain/pins/balloon-room';
import { gapTo } from '@/domain/pins/pin-shape';
import { contains, fitInside, grown, overlap, pointOn, type Box, type Point } from '@/lib/plane';
import { aWeld } from '@tests/support/reports/report-job';

import { spotsOf } from './balloons';
import type { Overview } from './detail-view';
import { letterOf } from './key-tags';
import { planMap } from './map-plan';
import type { TextStyle } from '../pdf/canvas';

const STYLE = {
  fontFace: { glyphs: (text: string) => ({ width: 0.6 * text.length }) },
} as TextStyle;
const LETTER = { x: 48, y: 81, width: 696, height: 430 };
const UPRIGHT = { x: 48, y: 81, width: 516, height: 610 };

function overviewOf(width = 1224, height = 792, mostEnlarged = 5): Overview {
  const bounds = width > height ? LETTER : UPRIGHT;
  const sheet = fitInside(bounds, { width, height });
  const naturalZoom = width / sheet.width;
  return { sheet, bounds, naturalZoom, greatestZoom: naturalZoom * mostEnlarged };
}

type Pinned = Point & { suffix?: string; dragged?: Point | null; differs?: boolean };

const isWithin = (outer: Box, { x, y, width, height }: Box) =>
  [
    { x, y },
    { x: x + width, y: y + height },
  ].every((corner) => contains(grown(outer, 0.02), corner));

function pairsOf<Item>(items: Item[], clash: (a: Item, b: Item) => boolean) {
  return items.flatMap((a, at) =>
    items.slice(at + 1).flatMap((b) => (clash(a, b) ? [[a, b]] : [])),
  );
}

/** Plans the map, and holds it to every rule. */
async function planned(places: Pinned[], overview = overviewOf()) {
  const welds = places.map(({ x, y, suffix = '', dragged, differs }, index) =>
    aWeld(`${index + 1}${suffix}`, {
      ...{ pinX: x, pinY: y, balloonX: dragged?.x ?? null, balloonY: dragged?.y ?? null },
      listedUnder: differs ? ['results-differ', 'accepted', 'rejected'] : ['accepted'],
    }),
  );
  const plan = await planMap(spotsOf(welds, '', STYLE), overview, async () => undefined);
  const details = plan.detailPages.flat();
  const views = [{ window: overview.bounds, sheet: overview.sheet, pins: plan.pins }, ...details];

  const shown = views.flatMap(({ pins }) => pins.map((pin) => pin.weld.weld.id));
  expect(shown.sort()).toEqual(welds.map(({ id }) => id).sort());
  for (const { window, sheet, pins } of views) {
    expect(pairsOf(pins, (a, b) => gapBetween(a.balloon, b.balloon) < 0)).toEqual([]);
    const astray = pins.filter(({ weld, dot, balloon }) => {
      const { x, y } = pointOn(sheet, weld.place);
      const isOnJoint =
        Math.hypot(dot.x - x, dot.y - y) < 0.01 && contains(grown(window, 0.02), dot);
      const hidesDot = pins.some((other) => gapTo(balloon, other.dot) < 0);
      return !isOnJoint || !isWithin(window, balloon) || hidesDot;
    });
    expect(astray).toEqual([]);
  }
  for (const { key, tag, pins } of details) {
    const dots = pins.map(({ weld }) => pointOn(overview.sheet, weld.place));
    expect(dots.every((dot) => contains(grown(key, 0.02), dot))).toBe(true);
    expect(isWithin(overview.bounds, tag)).toBe(true);
    expect(plan.pins.filter(({ balloon }) => gapBetween(balloon, tag) < 0)).toEqual([]);
  }
  expect(pairsOf(details, (a, b) => overlap(a.tag, b.tag) || a.letter === b.letter)).toEqual([]);
  for (const page of plan.detailPages) {
    expect(pairsOf(page, (a, b) => overlap(a.window, b.window))).toEqual([]);
    const used = page.reduce((sum, { window }) => sum + window.width * window.height, 0);
    expect(used / (overview.bounds.width * overview.bounds.height)).toBeGreaterThan(0.85);
  }
  return { ...plan, details };
}

/** Evenly but irregularly over a square of the sheet. */
const scattered = (count: number, start = 0, side = 1): Point[] =>
  Array.from({ length: count }, (_, at) => ({
    x: start + side * ((at * 0.754877) % 1),
    y: start + side * ((at * 0.56984) % 1),
  }));

test('forty welds that stand apart need no detail, nor do three on one spot', async () => {
  const places = scattered(40, 0.05, 0.9);
  expect((await planned([...places, places[7], places[7]])).details).toEqual([]);
});

test.each([
  ['five pins on one spot', scattered(5, 0.5, 0)],
  ['eight within a hundredth of the width', scattered(8, 0.5, 0.01)],
])('%s get a detail, and the rest keep their balloons', async (_, knot) => {
  const { pins, details } = await planned([...knot, ...scattered(6, 0.05, 0.3)]);
  expect([pins.length, details.map((detail) => detail.pins.length)]).toEqual([6, [knot.length]]);
});

test('a part that fills a tenth of a 24 × 36 in sheet is shown at its own size or more', async () => {
  const { details } = await planned(scattered(6, 0.4, 0.1), overviewOf(2592, 1728));
  expect(details.map(({ sheet }) => sheet.width >= 2592)).toEqual([true]);
});

test('three welds that stand apart on such a sheet keep their balloons', async () => {
  expect((await planned(scattered(3, 0.3, 0.4), overviewOf(2592, 1728))).details).toEqual([]);
});

test('four clusters share one page', async () => {
  const knots = [0.1, 0.35, 0.6, 0.85].flatMap((start) => scattered(5, start, 0.01));
  expect((await planned(knots)).detailPages.map((page) => page.length)).toEqual([4]);
});

test.each([
  ['all over the sheet', 1, 16],
  ['in a tenth of its width', 0.1, 32],
  ['on one spot', 0, 32],
])('a thousand welds %s each get a balloon', async (_, side, mostPages) => {
  const { detailPages } = await planned(scattered(1000, (1 - side) / 2, side));
  expect(detailPages.length).toBeLessThanOrEqual(mostPages);
});

test('a dragged balloon stays where it was put, unless it would hide a dot', async () => {
  const overview = overviewOf();
  const places = [
    { x: 0.2, y: 0.2, dragged: { x: 0.6, y: 0.1 } },
    { x: 0.2, y: 0.8, dragged: { x: 0.7, y: 0.7 } },
    { x: 0.7, y: 0.7 },
  ];
  const { pins } = await planned(places, overview);
  expect(pins).toHaveLength(3);
  expect(contains(pins[0].balloon, pointOn(overview.sheet, { x: 0.6, y: 0.1 }))).toBe(true);
});

test('letters pass over I and O, and go on after Z', () => {
  expect([0, 7, 8, 13, 23, 24, 25].map(letterOf)).toEqual(['A', 'H', 'J', 'P', 'Z', 'AA', 'AB']);
});

test('on any sheet, every weld has one balloon that covers no other', async () => {
  const fraction = fc.integer({ min: 0, max: 1000 }).map((n) => n / 1000);
  const point = fc.record({ x: fraction, y: fraction });
  const member = fc.record({
    offset: point,
    suffix: fc.constantFrom('', '', '', '', '-R1', '-ISO-2207-SPOOL-14', 'W'.repeat(90)),
    dragged: fc.oneof({ weight: 9, arbitrary: fc.constant(null) }, point),
    differs: fc.boolean(),
  });
  const group = fc.record({
    corner: point,
    side: fc.constantFrom(0, 0.002, 0.01, 0.1, 0.4, 1),
    members: fc.array(member, { maxLength: 25, size: 'max' }),
  });
  const side = fc.integer({ min: 40, max: 2600 });
  const sheet = fc.tuple(side, side, fc.constantFrom(2, 5));
  await fc.assert(
    fc.asyncProperty(fc.array(group, { maxLength: 5 }), sheet, async (groups, shape) => {
      const places = groups.flatMap(({ corner, side: spread, members }) =>
        members.map(({ offset, ...rest }) => ({
          x: corner.x * (1 - spread) + offset.x * spread,
          y: corner.y * (1 - spread) + offset.y * spread,
          ...rest,
        })),
      );
      await planned(places, overviewOf(...shape));
    }),
    { seed: 2027, numRuns: Number(process.env.MAP_RUNS ?? 40), endOnFailure: true },
  );
});
