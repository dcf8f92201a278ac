import { createCanvas } from '@napi-rs/canvas';

import { centreOf, type Point } from '@/lib/plane';

import { withExif } from '../../support/files/exif';
import { layoutFaults, readPdf } from '../../support/pdf/read-pdf';
import { redSpots, sheetsIn } from '../../support/reports/map-pixels';
import { fill, press } from '../support/controls';
import { drawingPdf, importDrawing } from '../support/drawings';
import { expectDotAt, pinWeld, sheet } from '../support/map';
import { subscribe } from '../support/paywall';
import { createProject } from '../support/projects';
import { generateReport } from '../support/report';
import { redSpot } from '../support/sheets';
import { expect, test } from '../support/test';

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

test('however its sheet is turned or cropped, a pin is on the same feature in the report as on screen', async ({
  page,
}) => {
  test.slow();
  await subscribe(page);
  await createProject(page);
  const files = [];
  for (const [name, make] of Object.entries(SHEETS)) {
    const file = await make();
    files.push(file);
    await test.step(name, async () => {
      await importDrawing(page, file);
      let spot: Awaited<ReturnType<typeof redSpot>> = null;
      await expect
        .poll(async () => (spot = await redSpot(page, await sheet(page).screenshot())))
        .not.toBeNull();
      const { x, y } = spot!;
      await expectDotAt(page, await pinWeld(page, x, y), x, y);
      await press(page, 'Back');
    });
  }

  const report = await generateReport(page);
  const { pages, bookmarks } = readPdf(report);
  const firstMap = bookmarks.find(({ title }) => title === 'Weld maps')!.page;
  const maps = sheetsIn(report)
    .map((box, at) => ({ ...box!, page: at + 1 }))
    .slice(firstMap - 1, firstMap - 1 + files.length);
  expect(maps.map(({ isVector }) => isVector)).toEqual(
    files.map(({ mimeType }) => mimeType === 'application/pdf'),
  );

  const probe = (number: number, at: Point, dx = 0, dy = 0) => {
    return { page: number, x: at.x + dx - 0.25, y: at.y + dy - 0.25, width: 0.5, height: 0.5 };
  };
  const links = pages.flatMap(({ number, links: all }) => all.map((link) => ({ number, ...link })));
  // On the map the pin's dot is in the middle of the red mark; in the close-up the ring is full of it.
  const probes = redSpots(report, maps).map((red, at) => {
    const closeUp = links.find(({ height, to }) => to.page === firstMap + at && height > 50)!;
    const ring = centreOf(closeUp);
    return [
      probe(firstMap + at, red!),
      probe(closeUp.number, ring),
      ...[-2.5, 2.5].flatMap((off) => [
        probe(closeUp.number, ring, off),
        probe(closeUp.number, ring, 0, off),
      ]),
    ];
  });
  const { colors } = readPdf(report, probes.flat());
  Object.keys(SHEETS).forEach((name, at) => {
    const [dot, middle, ...inRing] = colors.splice(0, probes[at]!.length);
    expect([dot, middle], name).toEqual([PENDING, RING]);
    expect(
      inRing.filter(([r, g]) => r > 200 && g < 70),
      name,
    ).toHaveLength(4);
  });
});

test('three welds on one spot each have a balloon of their own in the report', async ({ page }) => {
  await createProject(page);
  await importDrawing(page, await drawingPdf());
  const ids = ['TOP', 'WEB', 'BOT'];
  for (const id of ids) {
    await press(page, 'Add weld');
    await press(page, 'Add weld here');
    await fill(page, { 'Weld ID': id });
    await press(page, 'Save');
    await expectDotAt(page, id, 0.5, 0.5);
  }
  await press(page, 'Back');
  const pdf = readPdf(await generateReport(page));
  const onMaps = pdf.pages.filter(({ text }) => /Weld map/.test(text) && !/Contents/.test(text));
  expect(onMaps.flatMap(({ texts }) => texts.map(({ text }) => text))).toEqual(
    expect.arrayContaining(ids),
  );
  expect(layoutFaults(pdf)).toEqual([]);
});
