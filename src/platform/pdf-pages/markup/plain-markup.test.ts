import { degrees, PDFDocument, PDFString, rgb } from '@cantoo/pdf-lib';

import { readPdf } from '@tests/support/pdf/read-pdf';
import { storedPages } from '@tests/support/pdf/stored-page';

const SIDE = 400;
const [WHITE, RED, NOTE_PAPER] = [
  [255, 255, 255],
  [255, 0, 0],
  [255, 245, 153],
];
const NOTE = { Subtype: 'Text', Contents: PDFString.of('HOLD, do not weld this joint') };

/** A square page with a red bar across its middle. Colours are read from the top left, as shown. */
async function storedWith(markup: object, rotate = 0) {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([SIDE, SIDE]);
  page.setRotation(degrees(rotate));
  page.drawRectangle({ x: 0, y: 197, width: SIDE, height: 6, color: rgb(1, 0, 0) });
  page.node.addAnnot(pdf.context.register(pdf.context.obj(markup as never)));
  const stored = (await storedPages(await pdf.save())).files['0.pdf'];
  const colorAt = (x: number, y: number) =>
    readPdf(stored, [{ page: 1, x, y, width: 1, height: 1 }]).colors[0];
  return { text: readPdf(stored).text, colorAt };
}

test('the drawing shows through a note', async () => {
  const { colorAt } = await storedWith({ ...NOTE, Rect: [100, 190, 120, 210] });
  expect([colorAt(102, 192), colorAt(102, 200)]).toEqual([NOTE_PAPER, RED]);
});

test.each([
  [0, [390, 0, 400, 10]],
  [90, [390, 390, 400, 400]],
  [180, [0, 390, 10, 400]],
  [270, [0, 0, 10, 10]],
])('a note in the last corner of a page turned %i° is level and whole', async (rotate, Rect) => {
  const { text, colorAt } = await storedWith({ ...NOTE, Rect }, rotate);
  expect(text).toContain('Note: HOLD, do not weld this joint');
  expect([colorAt(300, 382), colorAt(397, 397), colorAt(397, 370)]).toEqual([
    NOTE_PAPER,
    NOTE_PAPER,
    WHITE,
  ]);
});

test('a strike-out stays thin enough to read through, whatever its border', async () => {
  const { colorAt } = await storedWith({
    Subtype: 'StrikeOut',
    Rect: [100, 295, 200, 305],
    QuadPoints: [100, 305, 200, 305, 100, 295, 200, 295],
    BS: { W: 8 },
  });
  expect(colorAt(150, 99.5)).not.toEqual(WHITE);
  expect(colorAt(150, 102)).toEqual(WHITE);
});

test('a polygon has the side from its last corner back to its first', async () => {
  const { colorAt } = await storedWith({
    Subtype: 'Polygon',
    Rect: [90, 290, 210, 360],
    Vertices: [100, 300, 150, 350, 200, 300],
    C: [1, 0, 0],
    BS: { W: 4 },
  });
  expect(colorAt(150, 100)).toEqual(RED);
});
