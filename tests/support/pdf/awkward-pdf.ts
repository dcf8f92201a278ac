// A PDF with all that a map must keep, and all that it must leave behind.
import { degrees, PDFDocument, PDFName, PDFString, StandardFonts } from '@cantoo/pdf-lib';

/** In the file's other page, attachment, script and link. */
export const SECRET = 'CONFIDENTIAL';

/** Fractions of the first page: what is drawn there. */
export const PLACES = {
  shownLayer: { x: 0.125, y: 0.75 },
  hiddenLayer: { x: 0.375, y: 0.75 },
  stamp: { x: 0.625, y: 0.75 },
};

const CONTENT = `12 w 40 300 m 300 560 l 340 300 l S
/OC/Shown BDC 0 0 1 rg 60 110 80 80 re f EMC /OC/Hidden BDC 1 0 0 rg 260 110 80 80 re f EMC
q/Half gs 0 1 0 rg 200 380 200 100 re f Q
0 g BT/Lettering 30 Tf 420 520 Td(FRAME)Tj ET`;

const REDLINES = [
  {
    Subtype: 'Highlight',
    Rect: [415, 510, 540, 550],
    QuadPoints: [415, 550, 540, 550, 415, 510, 540, 510],
  },
  {
    Subtype: 'Underline',
    Rect: [415, 470, 540, 500],
    QuadPoints: [415, 500, 540, 500, 415, 470, 540, 470],
  },
  {
    Subtype: 'StrikeOut',
    Rect: [415, 430, 540, 460],
    QuadPoints: [415, 460, 540, 460, 415, 430, 540, 430],
  },
  { Subtype: 'Square', Rect: [570, 480, 660, 560], IC: [1, 1, 0], CA: 0.5 },
  { Subtype: 'Circle', Rect: [570, 380, 690, 460] },
  { Subtype: 'Line', Rect: [420, 300, 560, 400], L: [430, 310, 550, 390] },
  // Back to its first corner, since pdf.js by itself leaves a polygon open.
  {
    Subtype: 'Polygon',
    Rect: [580, 250, 700, 360],
    Vertices: [590, 260, 690, 270, 640, 350, 590, 260],
  },
  { Subtype: 'Ink', Rect: [380, 210, 560, 290], InkList: [[390, 220, 450, 280, 550, 230]] },
];

const FRAMES = [
  {},
  { rotate: 90 },
  { rotate: 180 },
  { rotate: 270, crop: [30, 70, 700, 500] },
  { rotate: 90, crop: [30, 70, 700, 500], userUnit: 3 },
] as { rotate?: number; crop?: [number, number, number, number]; userUnit?: number }[];

/** Pages before the secret one: the same sheet turned, cropped and scaled. */
export const SHEET_COUNT = FRAMES.length;

export async function awkwardPdf() {
  const pdf = await PDFDocument.create();
  const { context } = pdf;
  const add = (data: object) => context.register(context.obj(data as never));
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const [Shown, Hidden] = ['Steel', 'Old'].map((name) =>
    add({ Type: 'OCG', Name: PDFString.of(name) }),
  );
  pdf.catalog.set(PDFName.of('OCProperties'), add({ OCGs: [Shown, Hidden], D: { OFF: [Hidden] } }));
  const script = { S: 'JavaScript', JS: PDFString.of(`app.alert("${SECRET}")`) };
  const stamp = context.register(
    context.stream('1 0 1 rg 0 0 10 10 re f', { BBox: [0, 0, 10, 10] }),
  );

  for (const { rotate = 0, crop, userUnit = 1 } of FRAMES) {
    const page = pdf.addPage([800, 600]);
    page.setRotation(degrees(rotate));
    if (crop) page.setCropBox(...crop);
    const entries = {
      UserUnit: userUnit,
      Contents: context.register(context.flateStream(CONTENT)),
      Group: { S: 'Transparency', CS: 'DeviceRGB', I: true },
      Resources: {
        Font: { Lettering: font.ref },
        Properties: { Shown, Hidden },
        ExtGState: { Half: { ca: 0.5 } },
      },
      AA: { O: script },
      Annots: [
        add({ Subtype: 'Stamp', Rect: [460, 110, 540, 190], AP: { N: stamp } }),
        add({ Subtype: 'Link', Rect: [0, 0, 9, 9], Border: [0, 0, 0], A: script }),
        ...REDLINES.map((redline) => add({ C: [1, 0.5, 0], BS: { W: 4 }, ...redline })),
      ],
    };
    for (const [key, value] of Object.entries(entries)) {
      page.node.set(PDFName.of(key), context.obj(value as never));
    }
  }
  const secret = context.register(context.stream(`BT(${SECRET})Tj ET`));
  pdf.addPage().node.set(PDFName.Contents, secret);
  await pdf.attach(new TextEncoder().encode(SECRET), `${SECRET}.txt`);
  pdf.addJavaScript(SECRET, `app.alert("${SECRET}")`);
  return pdf.save();
}
