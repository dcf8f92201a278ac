import { createCanvas, loadImage } from '@napi-rs/canvas';

import { opaquePng } from './opaque-png';

const COLOUR_TYPE_AT = 25;

test.each([
  ['grey', 0, 1, 1],
  ['grey', 0, 37, 128],
  ['colour', 2, 37, 130],
])('a %s picture comes back pixel for pixel, as type %i', async (kind, type, width, height) => {
  const data = Uint8ClampedArray.from({ length: 4 * width * height }, (_, at) =>
    at % 4 === 3 ? 255 : ((kind === 'grey' ? at >> 2 : at) * 7) % 256,
  );
  const rows = (top: number, bottom: number) => data.subarray(4 * width * top, 4 * width * bottom);
  const png = await opaquePng({ width, height, rows });
  const context = createCanvas(width, height).getContext('2d');
  context.drawImage(await loadImage(png), 0, 0);
  expect([...context.getImageData(0, 0, width, height).data]).toEqual([...data]);
  expect(png[COLOUR_TYPE_AT]).toBe(type);
});
