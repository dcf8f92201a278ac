import { noProgress } from '@/lib/progress';

import { smoothed } from './smoothing';

const SIDE = 60;

/** A line across the sheet, with those rows, that drops by one row in every `run` pixels. */
function aLine(rows: number[], run = SIDE) {
  const values = new Uint8Array(SIDE * SIDE).map(
    (_, at) => rows[Math.floor(at / SIDE) - 20 - Math.floor((at % SIDE) / run)] ?? 0,
  );
  return { width: SIDE, height: SIDE, values };
}

test('a black-and-white line gets soft edges, and keeps its place', async () => {
  const { values } = await smoothed(aLine([255, 255, 255]), noProgress);
  const column = [18, 19, 20, 21, 22, 23, 24].map((y) => values[y * SIDE + 30]);
  expect(column).toEqual([0, 63, 191, 255, 191, 63, 0]);
});

test('a resized scan is smoothed too, but not a CAD sheet or a grey scan', async () => {
  const resized = aLine([100, 255, 255, 100], 10);
  expect(await smoothed(resized, noProgress)).not.toEqual(resized);
  for (const ink of [aLine([100, 255, 255, 100]), aLine([60, 180, 180, 60], 10)])
    expect(await smoothed(ink, noProgress)).toBe(ink);
});
