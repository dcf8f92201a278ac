import { decodePDFRawStream, PDFDocument, PDFName, PDFRawStream, PDFString } from '@cantoo/pdf-lib';
import type { Page } from '@playwright/test';

import { button, press } from '../support/controls';
import { asPdfFile, chooseDrawingFile, drawingPdf, importDrawing } from '../support/drawings';
import { lookAt } from '../support/photos';
import { createProject } from '../support/projects';
import { redSpot, squeezed, storedSheet } from '../support/sheets';
import { storedPaths } from '../support/stored-files';
import { expect, test } from '../support/test';

test.beforeEach(({ page }) => createProject(page));

const near = (x: number, y: number) => ({ x: expect.closeTo(x, 2), y: expect.closeTo(y, 2) });

/** The fixture's dot is at (100, 450), which in this crop is 0.1 across and 0.25 down. */
const CROP: [number, number, number, number] = [40, 150, 600, 400];

const TURNS = [
  [0, 1200, 800, 0.1, 0.25],
  [90, 800, 1200, 0.75, 0.1],
  [180, 1200, 800, 0.9, 0.75],
  [270, 800, 1200, 0.25, 0.9],
] as const;

// Two to a project, which is as many as the free version holds.
for (const turns of [TURNS.slice(0, 2), TURNS.slice(2)]) {
  const angles = turns.map(([rotate]) => `${rotate}°`).join(' or ');
  test(`a cropped page turned by ${angles} is stored as it is seen, at 2×`, async ({ page }) => {
    for (const [rotate, width, height, x, y] of turns) {
      const earlier = await storedPaths(page);
      await importDrawing(page, await drawingPdf({ rotate, crop: CROP }));
      const { image, pdf } = await storedSheet(page, earlier);
      expect(await squeezed(page, image, 1)).toMatchObject({ width, height });
      expect(await redSpot(page, image)).toEqual(near(x, y));
      const [bitDepth, colourType, , , interlace] = image.subarray(24, 29);
      expect({ bitDepth, colourType, interlace }).toEqual({
        bitDepth: 8,
        colourType: 2,
        interlace: 0,
      });

      const copy = (await PDFDocument.load(pdf!)).getPage(0);
      expect(copy.getRotation().angle).toBe(rotate);
      expect(Object.values(copy.getCropBox())).toEqual(CROP);
      await press(page, 'Back');
    }
  });
}

test('a 36 × 48 in scan of 69 million pixels comes in with its ink in place', async ({ page }) => {
  const [Width, Height] = [9600, 7200];
  // One bit to a pixel: white, but for a black top-left quarter.
  const bits = new Uint8Array((Width / 8) * Height).fill(255);
  for (let row = 0; row < Height / 2; row++)
    bits.fill(0, (row * Width) / 8, ((row + 0.5) * Width) / 8);
  const pdf = await PDFDocument.create();
  const picture = {
    Subtype: 'Image',
    Width,
    Height,
    BitsPerComponent: 1,
    ColorSpace: 'DeviceGray',
  };
  const sheet = pdf.addPage([48 * 72, 36 * 72]);
  const name = sheet.node.newXObject(
    'Scan',
    pdf.context.register(pdf.context.flateStream(bits, picture)),
  );
  const drawing = pdf.context.stream(`${48 * 72} 0 0 ${36 * 72} 0 0 cm ${name} Do`);
  sheet.node.addContentStream(pdf.context.register(drawing));
  await importDrawing(page, asPdfFile(await pdf.save()));
  const { size, levels } = await lookAt(page, (await storedSheet(page)).image, 2);
  expect(size).toEqual([4096, 3072]);
  expect(levels.map((level) => level > 128)).toEqual([
    ...Array(3).fill(false),
    ...Array(9).fill(true),
  ]);
});

test('an A0 sheet stops at 4096 pixels', async ({ page }) => {
  const pdf = await PDFDocument.create();
  pdf.addPage([3370, 2384]).drawText('A0');
  await importDrawing(page, asPdfFile(await pdf.save()));
  const { image } = await storedSheet(page);
  expect([image.readUInt32BE(16), image.readUInt32BE(20)]).toEqual([4096, 2898]);
});

/** Page 1 shows one red stamp, in the middle. All else that is red is hidden or on page 2. */
async function markedUpPdf() {
  const pdf = await PDFDocument.create();
  const { context } = pdf;
  const form = (content: string, more = {}) =>
    context.register(context.stream(content, { Subtype: 'Form', BBox: [0, 0, 10, 10], ...more }));
  const red = (note = '') => `1 0 0 rg 0 0 10 10 re f % ${note}`;
  const layer = context.register(context.obj({ Type: 'OCG', Name: PDFString.of('Superseded') }));
  pdf.catalog.set(PDFName.of('OCProperties'), context.obj({ OCGs: [layer], D: { OFF: [layer] } }));
  const shared = context.register(
    context.obj({ XObject: { Old: form(red(), { OC: layer }), Other: form(red('SECRET')) } }),
  );
  const [first, second] = [pdf.addPage([400, 400]), pdf.addPage([400, 400])];
  const streams = (...parts: string[]) =>
    context.obj(parts.map((part) => context.register(context.stream(part))));
  for (const { node } of [first, second]) node.set(PDFName.Resources, shared);
  first.node.set(PDFName.Contents, streams('/Old Do 20 20 360 ', '360 re S 2 0 0 2 0 0 cm'));
  second.node.set(PDFName.Contents, streams('/Other Do % SECRET'));
  const stamp = (Rect: number[], more: object, appearance: ReturnType<typeof form>) =>
    context.register(
      context.obj({ Type: 'Annot', Subtype: 'Stamp', Rect, AP: { N: appearance }, ...more }),
    );
  const annotations = [
    stamp(
      [180.1, 190.15, 219.9, 209.85],
      { P: first.ref },
      form(red(), { Matrix: [0, 1, -1, 0, 5, 5] }),
    ),
    stamp([40, 40, 80, 80], { F: 2 }, form(red('SECRET'))),
    stamp([40, 300, 80, 340], { OC: layer }, form(red())),
    context.obj({
      Subtype: 'Link',
      Rect: [0, 0, 9, 9],
      Border: [0, 0, 0],
      Dest: [second.ref, 'Fit'],
    }),
  ];
  first.node.set(PDFName.Annots, context.obj(annotations));
  await pdf.attach(Buffer.from('SECRET'), 'prices.txt');
  pdf.addJavaScript('greet', 'app.alert("SECRET")');
  return asPdfFile(await pdf.save());
}

test('the stored page keeps its stamps and hidden layers, and nothing else of the file', async ({
  page,
}) => {
  await importDrawing(page, await markedUpPdf());
  const { image, pdf } = await storedSheet(page);
  expect(await redSpot(page, image)).toEqual(near(0.5, 0.5));

  const copy = await PDFDocument.load(pdf!);
  expect(copy.getPageCount()).toBe(1);
  const contents = copy.getPage(0).node.lookup(PDFName.Contents) as PDFRawStream;
  expect(contents.dict.get(PDFName.of('Filter'))).toBe(PDFName.of('FlateDecode'));
  const everything = copy.context
    .enumerateIndirectObjects()
    .map(([, each]) =>
      each instanceof PDFRawStream ? Buffer.from(decodePDFRawStream(each).decode()) : each,
    )
    .join('\n');
  expect(everything).toContain('Superseded');
  expect(everything).not.toMatch(/SECRET|JavaScript|prices/);
});

test('a redline that a copy of the page would lose leaves the drawing as a picture', async ({
  page,
}) => {
  const pdf = await PDFDocument.create();
  // A squiggle with no stored look, which the reader draws along the foot of its box.
  const QuadPoints = [180, 230, 220, 230, 180, 197, 220, 197];
  const squiggle = { Subtype: 'Squiggly', Rect: [180, 190, 220, 230], QuadPoints, C: [1, 0, 0] };
  pdf.addPage([400, 400]).node.addAnnot(pdf.context.register(pdf.context.obj(squiggle)));
  await importDrawing(page, asPdfFile(await pdf.save()));
  const { image, paths } = await storedSheet(page);
  expect(await redSpot(page, image)).toEqual(near(0.5, 0.5));
  expect(paths.map((path) => path.slice(-3)).sort()).toEqual(['jpg', 'png']);
});

async function expectRefusal(page: Page, reason: RegExp) {
  await expect(page.getByRole('alert')).toContainText(reason);
  await expect.poll(() => storedPaths(page)).toEqual([]);
}

test('an empty, junk or cut-off file is refused, and the next import works', async ({ page }) => {
  const { buffer } = await drawingPdf({ pages: 3 });
  const noPages = await (await PDFDocument.create()).save({ addDefaultPage: false });
  for (const bytes of [Buffer.of(), Buffer.from('Not a PDF'), buffer.subarray(0, 900), noPages]) {
    await chooseDrawingFile(page, asPdfFile(bytes));
    await expectRefusal(page, /This PDF can't be opened\. It is empty, damaged or not a PDF/);
  }
  await importDrawing(page, await drawingPdf());
});

const GREY = { ColorSpace: 'DeviceGray', BitsPerComponent: 8 };
const SCANS = {
  JPEG: { Filter: 'DCTDecode', ...GREY },
  'JPEG 2000': { Filter: 'JPXDecode', ...GREY },
  JBIG2: { Filter: 'JBIG2Decode', ...GREY, BitsPerComponent: 1 },
  'JBIG2 mask': { Filter: 'JBIG2Decode', ImageMask: true },
  deflated: { Filter: 'FlateDecode', ...GREY },
};

test('a scan of any kind that cannot be decoded is refused, not stored blank', async ({ page }) => {
  for (const [kind, entries] of Object.entries(SCANS)) {
    const pdf = await PDFDocument.create();
    const { context } = pdf;
    const { node } = pdf.addPage([400, 400]);
    const scan = context.stream('no picture '.repeat(40), {
      Subtype: 'Image',
      Width: 800,
      Height: 800,
      ...entries,
    });
    node.setXObject(PDFName.of('Scan'), context.register(scan));
    node.set(PDFName.Contents, context.register(context.stream('400 0 0 400 0 0 cm /Scan Do')));
    await chooseDrawingFile(page, asPdfFile(await pdf.save()));
    await test.step(kind, () => expectRefusal(page, /This PDF can't be opened\./));
    await press(page, 'Cancel');
    await expect(button(page, 'Import drawing')).toBeVisible();
  }
});

async function numberedPages(count: number) {
  const pdf = await PDFDocument.create();
  for (let n = 1; n <= count; n++) pdf.addPage([n === count ? 300 : 200, 200]).drawText(`${n}`);
  return asPdfFile(await pdf.save());
}

test('the last of 2,000 pages can be chosen, and one page more is refused', async ({ page }) => {
  await chooseDrawingFile(page, await numberedPages(2001));
  await expectRefusal(page, /more than 2,000 pages/);

  const file = await numberedPages(2000);
  await chooseDrawingFile(page, file);
  await button(page, 'Page 1').locator('img').waitFor();
  expect(await button(page, /^Page \d+$/).count()).toBeLessThan(60);
  await press(page, 'Back');

  await importDrawing(page, file, { pageNumber: 2000 });
  expect((await storedSheet(page)).image.readUInt32BE(16)).toBe(600);
});
