// Pages that pdf.js alone misreads, misdraws or cannot afford.
import { deflateSync } from 'node:zlib';

import { PDFHexString, PDFName, PDFString } from '@cantoo/pdf-lib';
import type { Page } from '@playwright/test';
import { decode } from 'fast-png';

import { readPdf } from '../../support/pdf/read-pdf';
import { field, press } from '../support/controls';
import { chooseDrawingFile, drawingPdf, importDrawing, type TestFile } from '../support/drawings';
import { createProject } from '../support/projects';
import { deflatedRepeats, rawPdf, revisionIs, SHEET, TITLE_BLOCK } from '../support/raw-pdf';
import { storedSheet } from '../support/sheets';
import { storedPaths } from '../support/stored-files';
import { expect, test } from '../support/test';

test.beforeEach(({ page }) => createProject(page));

async function expectRevisionB(page: Page, file: TestFile) {
  await chooseDrawingFile(page, file);
  await expect(field(page, 'Drawing number')).toHaveValue('S-101');
  await expect(field(page, 'Revision')).toHaveValue('B');
  await press(page, 'Back');
}

test('a revision on a hidden layer is not read, in the page or in a form', async ({ page }) => {
  const content = `${TITLE_BLOCK} /OC /Old BDC ${revisionIs('A')} EMC /Later Do /OC /New BDC ${revisionIs('B')} EMC`;
  const file = await rawPdf(content, (node, { context, catalog }) => {
    const [Old, New] = ['Old', 'New'].map((name) =>
      context.register(context.obj({ Type: 'OCG', Name: PDFString.of(name) })),
    );
    catalog.set(PDFName.of('OCProperties'), context.obj({ OCGs: [Old, New], D: { OFF: [Old] } }));
    node.Resources()!.set(PDFName.of('Properties'), context.obj({ Old, New }));
    const form = context.stream(revisionIs('C'), {
      Subtype: 'Form',
      BBox: [0, 0, ...SHEET],
      OC: Old,
    });
    node.setXObject(PDFName.of('Later'), context.register(form));
  });
  await expectRevisionB(page, file);
});

test('a title block is read on a page that counts in inches, and on one that lies sideways', async ({
  page,
}) => {
  const block = TITLE_BLOCK + revisionIs('B');
  const inInches = await rawPdf(`${1 / 72} 0 0 ${1 / 72} 0 0 cm ${block}`, (node, { context }) => {
    node.set(PDFName.MediaBox, context.obj([0, 0, 17, 11]));
    node.set(PDFName.of('UserUnit'), context.obj(72));
  });
  await expectRevisionB(page, inInches);
  const sideways = await rawPdf(`0 1 -1 0 792 0 cm ${block}`, (node, { context }) =>
    node.set(PDFName.MediaBox, context.obj([0, 0, 792, 1224])),
  );
  await expectRevisionB(page, sideways);
});

/** The stored picture's colour at a point of the page, counted as a PDF does. */
function colorsOf(image: Buffer) {
  const { data, width, channels } = decode(image);
  return (x: number, y: number) => {
    const at = channels * (Math.floor(2 * (SHEET[1] - y)) * width + Math.floor(2 * x));
    return [0, 1, 2].map((channel) => data[at + (channel % channels)]!);
  };
}

const WHITE = [255, 255, 255];

test('markups with no stored look are drawn, on the map and in the page that reports print', async ({
  page,
}) => {
  const [red, blue] = [
    [1, 0, 0],
    [0, 0, 1],
  ];
  const markups = [
    {
      Subtype: 'FreeText',
      Rect: [100, 400, 420, 660],
      RD: [20, 0, 0, 200],
      CL: [100, 400, 100, 620, 120, 620],
      BS: { W: 2 },
      Contents: PDFString.of('ADD FW-12 HERE'),
      DA: PDFString.of('1 0 0 rg /Helv 20 Tf'),
    },
    {
      Subtype: 'Polygon',
      Rect: [490, 330, 750, 480],
      BE: { S: 'C', I: 2 },
      Vertices: [500, 340, 740, 340, 740, 468, 500, 468],
      C: red,
      BS: { W: 2 },
    },
    {
      Subtype: 'Text',
      Rect: [850, 410, 880, 440],
      Contents: PDFHexString.fromText('HOLD – do not weld Ø6'),
    },
    {
      Subtype: 'Line',
      Rect: [100, 190, 400, 210],
      L: [110, 200, 390, 200],
      LE: ['None', 'ClosedArrow'],
      C: blue,
      IC: blue,
      BS: { W: 2 },
    },
    { Subtype: 'Stamp', Name: 'NotApproved', Rect: [500, 600, 800, 660] },
    {
      Subtype: 'FileAttachment',
      Rect: [850, 610, 880, 640],
      Contents: PDFHexString.fromText('図面'),
    },
  ];
  const file = await rawPdf(TITLE_BLOCK, (node, { context }) => {
    for (const markup of markups) node.addAnnot(context.register(context.obj(markup)));
  });
  await importDrawing(page, file);

  const { image, pdf } = await storedSheet(page);
  const colorAt = colorsOf(image);
  expect({
    leader: colorAt(100, 500),
    curl: colorAt(508, 333.4),
    insideCurl: colorAt(508, 340),
    arrowhead: colorAt(381, 203),
    stamp: colorAt(501, 630),
    note: colorAt(852, 438),
  }).toEqual({
    leader: [255, 0, 0],
    curl: [255, 0, 0],
    insideCurl: WHITE,
    arrowhead: [0, 0, 255],
    stamp: [191, 0, 0],
    note: [255, 245, 153],
  });
  // The page is kept only if it looks like the picture.
  const { text } = readPdf(pdf!);
  for (const words of [
    'ADD FW-12 HERE',
    'Note: HOLD – do not weld Ø6',
    'NOT APPROVED',
    'Attached file: see the original PDF',
  ])
    expect(text).toContain(words);
});

test('a note at the edge of a turned page is level and whole on the map', async ({ page }) => {
  const [height, width] = SHEET;
  const note = {
    Subtype: 'Text',
    Rect: [100, width - 20, 120, width],
    Contents: PDFString.of('HOLD, do not weld this joint'),
  };
  const file = await rawPdf(TITLE_BLOCK, (node, { context }) => {
    node.set(PDFName.Rotate, context.obj(90));
    node.addAnnot(context.register(context.obj(note)));
  });
  await importDrawing(page, file);
  const { image, pdf } = await storedSheet(page);
  const { data, channels, ...size } = decode(image);
  expect(size).toMatchObject({ width: 2 * width, height: 2 * height });
  const at = channels * 2 * (102 * size.width + width - 100);
  expect([...data.subarray(at, at + 3)]).toEqual([255, 245, 153]);
  expect(readPdf(pdf!).text).toContain('Note: HOLD, do not weld this joint');
});

const GREY = { BitsPerComponent: 1, ColorSpace: 'DeviceGray' };
const SCANS = {
  'in grey': { entries: GREY, inkBit: 0, ink: [0, 0, 0] },
  inverted: { entries: { ...GREY, Decode: [1, 0] }, inkBit: 1, ink: [0, 0, 0] },
  'with a palette': {
    entries: { ...GREY, ColorSpace: ['Indexed', 'DeviceRGB', 1, PDFHexString.of('FFFFFF000080')] },
    inkBit: 1,
    ink: [0, 0, 128],
  },
  'as a stencil': { entries: { ImageMask: true }, inkBit: 0, ink: [255, 0, 0] },
};

for (const [kind, { entries, inkBit, ink }] of Object.entries(SCANS)) {
  test(`a 1-bit scan of 138 million pixels ${kind} keeps its hairlines, and is never unpacked whole`, async ({
    page,
  }) => {
    const [Width, Height] = [14400, 9600];
    const rowBytes = Width / 8;
    const bits = Buffer.alloc(rowBytes * Height, 255 * (1 - inkBit));
    const inkRow = (row: number) => bits.fill(255 * inkBit, row * rowBytes, (row + 0.5) * rowBytes);
    for (let row = 0; row < Height / 2; row++) inkRow(row);
    inkRow(7202);
    const file = await rawPdf(
      `1 0 0 rg ${SHEET[0]} 0 0 ${SHEET[1]} 0 0 cm /Scan Do`,
      (node, { context }) => {
        const scan = context.stream(deflateSync(bits), {
          Subtype: 'Image',
          Width,
          Height,
          Filter: 'FlateDecode',
          ...entries,
        });
        node.setXObject(PDFName.of('Scan'), context.register(scan));
      },
    );
    const drawn = await page.evaluateHandle(() => {
      const [widths, { prototype }] = [[] as number[], CanvasRenderingContext2D];
      prototype.drawImage = new Proxy(prototype.drawImage, {
        apply(draw, context, args) {
          widths.push(args[0].width);
          Reflect.apply(draw, context, args);
        },
      });
      return widths;
    });
    await importDrawing(page, file);

    const { image, pdf } = await storedSheet(page);
    const colorAt = colorsOf(image);
    expect([colorAt(610, 398), colorAt(614, 398), colorAt(610, 394)]).toEqual([ink, WHITE, WHITE]);
    expect(colorAt(300, 197.8)[1]).toBeLessThan(230);
    const widest = Math.max(...(await drawn.jsonValue()));
    expect(widest / (2 * SHEET[0])).toBeCloseTo(1, 1);
    expect(pdf).toBeDefined();
  });
}

test('a page over a limit is refused with that limit, and the next import works', async ({
  page,
}) => {
  const thousandLines = '10 10 m 20 20 l S\n'.repeat(1000);
  const megabyte = Buffer.alloc(2 ** 20, ' ');
  const drawing = (content: Buffer, entries: object) =>
    rawPdf('/Part Do', (node, { context }) =>
      node.setXObject(
        PDFName.of('Part'),
        context.register(context.stream(content, { ...entries })),
      ),
    );
  const gigabyte = await deflatedRepeats(megabyte, 1024);
  const picture = {
    Subtype: 'Image',
    Width: 32768,
    Height: 32768,
    ...GREY,
    BitsPerComponent: 8,
    Filter: 'FlateDecode',
  };
  const pages = {
    'two million lines': [
      rawPdf(await deflatedRepeats(thousandLines, 2000)),
      'has more than 1,000,000 lines',
    ],
    'in a form': [
      drawing(await deflatedRepeats(thousandLines, 2000), {
        Subtype: 'Form',
        BBox: [0, 0, 99, 99],
        Filter: 'FlateDecode',
      }),
      'has more than 1,000,000 lines',
    ],
    'a gigabyte': [rawPdf(gigabyte), 'page unpacks to more than 100 MB'],
    'in a picture': [drawing(gigabyte, picture), 'pictures unpack to more than 250 MB'],
  } as const;
  for (const [name, [file, limit]] of Object.entries(pages)) {
    await chooseDrawingFile(page, await file);
    await expect(page.getByRole('alert'), name).toContainText(limit);
    await press(page, 'Cancel');
  }
  await expect.poll(() => storedPaths(page)).toEqual([]);
  await importDrawing(page, await drawingPdf());
});
