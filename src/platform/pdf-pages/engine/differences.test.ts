import { UNMOVED } from '@/domain/alignment';

import { paintDifferences } from './differences';
import { inkOf, laidOver } from './ink';

const SIZE = { width: 480, height: 320 };
const LOOK = { slack: 2, colors: { removed: '#FF0000', added: '#0000FF' } };

/** Upright lines two pixels wide, on paper whose brightness may vary across the sheet. */
function sheet(lines: number[], paperAt = (_x: number) => 255) {
  const data = new Uint8ClampedArray(4 * SIZE.width * SIZE.height);
  for (let at = 0; at < data.length / 4; at++) {
    const x = at % SIZE.width;
    const isLine = lines.includes(x) || lines.includes(x - 1);
    data.fill(paperAt(x) * (isLine ? 0.2 : 1), 4 * at, 4 * at + 3);
  }
  return inkOf({ ...SIZE, data });
}

function overlay(
  older: ReturnType<typeof sheet>,
  newer: typeof older,
  spotsAt: number[],
  back = UNMOVED,
) {
  const rgba = new Uint8ClampedArray(4 * SIZE.width * SIZE.height);
  const spots = spotsAt.map((x) => ({ x: x / SIZE.width, y: 0.5 }));
  const changed = paintDifferences(laidOver(older, SIZE, back), newer, { ...LOOK, spots }, rgba);
  const at = (x: number) => 4 * (160 * SIZE.width + x);
  return { changed, colorAt: (x: number) => [...rgba.subarray(at(x), at(x) + 3)] };
}

test('removed and added lines take their colours, and a line a pixel out stays grey', () => {
  const { changed, colorAt } = overlay(sheet([100, 200]), sheet([101, 300]), [100, 200, 300, 400]);
  expect([101, 200, 300, 400].map(colorAt)).toEqual([
    [133, 133, 133],
    [255, 0, 0],
    [0, 0, 255],
    [255, 255, 255],
  ]);
  expect(changed).toEqual([1, 2]);
});

test('a shadow across a photo of the print is no change', () => {
  const { changed, colorAt } = overlay(
    sheet([100, 400]),
    sheet([100, 400], (x) => 230 - x / 4),
    [100, 250, 400],
  );
  expect(changed).toEqual([]);
  for (const x of [100, 250, 400, 470]) expect(new Set(colorAt(x)).size).toBe(1);
});

test('a view that has only moved shows no change once it is aligned', () => {
  const [older, newer] = [sheet([100]), sheet([220])];
  expect(overlay(older, newer, [220]).changed).toEqual([0]);
  expect(overlay(older, newer, [100, 220], [1, 0, 0, 1, -0.25, 0]).changed).toEqual([]);
});
