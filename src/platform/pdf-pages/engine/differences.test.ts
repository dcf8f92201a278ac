import { UNMOVED } from '@/domain/revisions/alignment';

import { differencesOf } from './differences';
import { inkOf, laidOver } from './ink';
import { overlayOf } from './overlay';

const SIZE = { width: 480, height: 320 };
const COLORS = { removed: '#FF0000', added: '#0000FF' };

/** Upright lines two pixels wide, on paper whose brightness may vary across the sheet. */
function sheet(lines: number[], paperAt = (_x: number) => 255) {
  const row = new Uint8ClampedArray(4 * SIZE.width);
  for (let x = 0; x < SIZE.width; x++) {
    const isLine = lines.includes(x) || lines.includes(x - 1);
    row.fill(paperAt(x) * (isLine ? 0.2 : 1), 4 * x, 4 * x + 3);
  }
  const rows = (top: number, bottom: number) =>
    new Uint8ClampedArray(Buffer.concat(Array(bottom - top).fill(Buffer.from(row.buffer))));
  return inkOf({ ...SIZE, rows });
}

async function overlay(
  older: ReturnType<typeof sheet>,
  newer: typeof older,
  spotsAt: number[],
  back = UNMOVED,
) {
  const spots = spotsAt.map((x) => ({ x: x / SIZE.width, y: 0.5 }));
  const laid = await laidOver(await older, SIZE, back);
  const differences = await differencesOf(laid, await newer, { slack: 2, spots });
  const rgba = overlayOf(await newer, differences, COLORS).rows(150, 170);
  const at = (x: number) => 4 * (10 * SIZE.width + x);
  const colorAt = (x: number) => [...rgba.subarray(at(x), at(x) + 3)];
  return { changed: differences.changedSpots, colorAt };
}

test('removed and added lines take their colours, and a line a pixel out stays grey', async () => {
  const { changed, colorAt } = await overlay(
    sheet([100, 200]),
    sheet([101, 300]),
    [100, 200, 300, 400],
  );
  expect([101, 200, 300, 400].map(colorAt)).toEqual([
    [133, 133, 133],
    [255, 0, 0],
    [0, 0, 255],
    [255, 255, 255],
  ]);
  expect(changed).toEqual([1, 2]);
});

test('a shadow across a photo of the print is no change', async () => {
  const { changed, colorAt } = await overlay(
    sheet([100, 400]),
    sheet([100, 400], (x) => 230 - x / 4),
    [100, 250, 400],
  );
  expect(changed).toEqual([]);
  for (const x of [100, 250, 400, 470]) expect(new Set(colorAt(x)).size).toBe(1);
});

test('a view that has only moved shows no change once it is aligned', async () => {
  const [older, newer] = [sheet([100]), sheet([220])];
  expect((await overlay(older, newer, [220])).changed).toEqual([0]);
  expect((await overlay(older, newer, [100, 220], [1, 0, 0, 1, -0.25, 0])).changed).toEqual([]);
});
