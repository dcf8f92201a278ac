import { createCanvas } from '@napi-rs/canvas';

import { withExif } from '../test-support/exif';
import { redSpots, sheetsIn } from '../test-support/map-pixels';
import { layoutFaults, readPdf } from '../test-support/read-pdf';
import { press } from './support/controls';
import { drawingPdf, importDrawing } from './support/drawings';
import { expectDotAt, pinWeld, sheet } from './support/map';
import { createProject } from './support/projects';
import { generateReport } from './support/report';
import { redSpot } from './support/sheets';
import { expect, test } from './support/test';

/** The fills of a new weld's dot, and of the dot in the ring of its close-up. */
const PENDING = [229, 231, 235];
const RING = [11, 74, 143];

function turnedPhoto() {
  const canvas = createCanvas(1200, 800);
  const context = canvas.getContext('2d');
  context.fillStyle = '#FFFFFF';
  context.fillRect(0, 0, 1200, 800);
  context.fillStyle = '#FF0000';
  context.arc(300, 240, 16, 0, 2 * Math.PI);
  context.fill();
  const buffer = withExif(canvas.encodeSync('jpeg', 95), { orientation: 6 });
  return { name: 'sketch.jpg', mimeType: 'image/jpeg', buffer };
}

const SHEETS = {
  'an upright page': () => drawingPdf(),
  'a page turned 90°': () => drawingPdf({ rotate: 90 }),
  'a page turned 180°': () => drawingPdf({ rotate: 180 }),
  'a page turned 270°': () => drawingPdf({ rotate: 270 }),
  'a turned page with an offset crop': () => drawingPdf({ rotate: 90, crop: [40, 120, 600, 440] }),
  'a photo with EXIF orientation 6': turnedPhoto,
};

for (const [name, make] of Object.entries(SHEETS)) {
  test(`on ${name}, a pin is on the same feature in the report as on screen`, async ({ page }) => {
    const file = await make();
    await createProject(page);
    await importDrawing(page, file);
    const redOnScreen = async () => redSpot(page, await sheet(page).screenshot());
    await expect.poll(redOnScreen).not.toBeNull();
    const { x, y } = (await redOnScreen())!;
    await expectDotAt(page, await pinWeld(page, x, y), x, y);
    await press(page, 'Back');

    const report = await generateReport(page);
    const map = sheetsIn(report)[1]!;
    expect(map.isVector).toBe(file.mimeType === 'application/pdf');
    const record = readPdf(report).pages.find(({ text }) => text.includes('Map, page 2'))!;
    const closeUp = record.links.find(({ height, to }) => to.page === 2 && height > 50)!;
    const red = redSpots(report, [{ ...map, page: 2 }])[0]!;
    const ring = { x: closeUp.x + closeUp.width / 2, y: closeUp.y + closeUp.height / 2 };
    const probe = (number: number, at: typeof ring, dx = 0, dy = 0) => {
      return { page: number, x: at.x + dx - 0.25, y: at.y + dy - 0.25, width: 0.5, height: 0.5 };
    };
    // On the map the pin's dot is in the middle of the red mark; in the close-up the ring is full of it.
    const { colors } = readPdf(report, [
      probe(2, red),
      probe(record.number, ring),
      ...[-2.5, 2.5].flatMap((off) => [
        probe(record.number, ring, off),
        probe(record.number, ring, 0, off),
      ]),
    ]);
    expect(colors.slice(0, 2)).toEqual([PENDING, RING]);
    expect(colors.slice(2).filter(([r, g]) => r > 200 && g < 70)).toHaveLength(4);
  });
}

test('three welds on one spot each have a balloon of their own in the report', async ({ page }) => {
  await createProject(page);
  await importDrawing(page, await drawingPdf());
  const ids = ['TOP', 'WEB', 'BOT'];
  for (const id of ids) await pinWeld(page, 0.5, 0.5, id);
  await press(page, 'Back');
  const pdf = readPdf(await generateReport(page));
  const onMaps = pdf.pages.filter(({ text }) => /Weld map/.test(text) && !/Contents/.test(text));
  expect(onMaps.flatMap(({ texts }) => texts.map(({ text }) => text))).toEqual(
    expect.arrayContaining(ids),
  );
  expect(layoutFaults(pdf)).toEqual([]);
});
