import fc from 'fast-check';

import { centreOf, contains, fractionAt, grown, pointOn } from '@/lib/plane';

import { panned, sheetBox, viewportFor, WHOLE_VIEW, zoomed } from './view';

const SEEDED = { seed: 5, numRuns: 200 };
const STAGE = viewportFor({ width: 390, height: 640 }, { width: 4096, height: 2896 });

const between = (min: number, max: number) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100);
const place = fc.record({ x: between(0, 1), y: between(0, 1) });
const view = fc.record({ x: between(0, 1), y: between(0, 1), zoom: between(1, 12) });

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
