import { PDFDocument, PDFName, rgb, StandardFonts } from '@cantoo/pdf-lib';

interface Options {
  pages?: number;
  lines?: string[];
  /** A JPEG on every page. */
  picture?: Uint8Array;
}

/** An invented lab's reader sheet on A4. Its first page has a stamp, as an annotation. */
export async function labReport(number: string, { pages = 1, lines = [], picture }: Options = {}) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const { context } = pdf;
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const film = picture && (await pdf.embedJpg(Uint8Array.from(picture)));
  for (let n = 1; n <= pages; n++) {
    const page = pdf.addPage([595, 842]);
    page.drawRectangle({
      x: 36,
      y: 36,
      width: 523,
      height: 770,
      borderColor: rgb(0, 0, 0),
      borderWidth: 1,
    });
    page.drawText('Bayside NDE', { x: 56, y: 770, size: 20, font });
    [`Radiographic report ${number}, sheet ${n}`, ...lines].forEach((line, at) =>
      page.drawText(line, { x: 56, y: 740 - 18 * at, size: 11, font }),
    );
    if (film) page.drawImage(film, { x: 56, y: 60, width: 320, height: 240 });
  }
  const look = context.stream('0.8 0 0 rg BT /F 18 Tf 6 8 Td (REVIEWED) Tj ET', {
    Subtype: 'Form',
    BBox: [0, 0, 120, 30],
    Resources: { Font: { F: font.ref } },
  });
  const stamp = {
    Type: 'Annot',
    Subtype: 'Stamp',
    Rect: [420, 760, 540, 790],
    AP: { N: context.register(look) },
  };
  pdf.getPage(0).node.set(PDFName.Annots, context.obj([context.register(context.obj(stamp))]));
  return pdf.save();
}
