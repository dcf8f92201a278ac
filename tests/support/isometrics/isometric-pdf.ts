import {
  LineCapStyle,
  LineJoinStyle,
  PDFDocument,
  PDFString,
  radians,
  rgb,
  setLineJoin,
  StandardFonts,
  type PDFFont,
  type PDFPage,
} from '@cantoo/pdf-lib';

import type { Isometric } from './isometric';
import { SHEET, step, type Mark } from './marks';
import type { Point } from '../../../src/lib/plane';

const BLACK = rgb(0, 0, 0);
const FROM_TOP = { x: 0, y: SHEET.height };

const flipped = ({ x, y }: Point) => ({ x, y: SHEET.height - y });
const numbersOf = (points: Point[]) => points.map(flipped).flatMap(({ x, y }) => [x, y]);
const pathOf = (points: Point[]) =>
  `M${points.map(({ x, y }) => `${x.toFixed(2)},${y.toFixed(2)}`).join(' L')}`;

function annotate(page: PDFPage, mark: Mark & { kind: 'strokedText' | 'markup' }) {
  const [topLeft, bottomRight] = mark.corners;
  const Rect = numbersOf([
    { x: topLeft.x, y: bottomRight.y },
    { x: bottomRight.x, y: topLeft.y },
  ]);
  const entries =
    mark.kind === 'markup'
      ? {
          Subtype: 'FreeText',
          IT: 'FreeTextCallout',
          CL: numbersOf(mark.leader),
          DA: PDFString.of(`0.8 0 0 rg /Helv ${mark.size} Tf`),
          BS: { W: 0.6 },
          Q: 1,
        }
      : { Subtype: 'Square', T: PDFString.of('AutoCAD SHX Text'), Border: [0, 0, 0], F: 64 };
  const { context } = page.doc;
  page.node.addAnnot(
    context.register(
      context.obj({ Type: 'Annot', Rect, Contents: PDFString.of(mark.text), ...entries }),
    ),
  );
}

function draw(page: PDFPage, mark: Mark, regular: PDFFont, bold: PDFFont) {
  switch (mark.kind) {
    case 'line':
      return page.drawSvgPath(pathOf(mark.points), {
        ...FROM_TOP,
        borderColor: BLACK,
        borderWidth: mark.width,
        borderDashArray: mark.dash,
        borderLineCap: LineCapStyle.Round,
      });
    case 'fill':
      return page.drawSvgPath(`${pathOf(mark.points)} Z`, { ...FROM_TOP, color: BLACK });
    case 'disc':
      return page.drawCircle({ ...flipped(mark.centre), size: mark.radius, color: BLACK });
    case 'text': {
      const { text, size, angle = 0 } = mark;
      const font = mark.isBold ? bold : regular;
      const left = step(
        mark.at,
        angle,
        mark.isFromLeft ? 0 : -font.widthOfTextAtSize(text, size) / 2,
      );
      const start = flipped(step(left, angle + Math.PI / 2, 0.36 * size));
      return page.drawText(text, { ...start, size, font, rotate: radians(-angle) });
    }
    default:
      return annotate(page, mark);
  }
}

/** One page to a sheet. A `scale` under 1 makes small pages, which import sooner. */
export async function isometricsPdf(sheets: readonly Isometric[], scale = 1): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const regular = await pdf.embedFont(StandardFonts.Helvetica);
  const bold = await pdf.embedFont(StandardFonts.HelveticaBold);
  for (const { marks } of sheets) {
    const page = pdf.addPage([SHEET.width, SHEET.height]);
    page.pushOperators(setLineJoin(LineJoinStyle.Round));
    for (const mark of marks) draw(page, mark, regular, bold);
    if (scale !== 1) page.scale(scale, scale);
  }
  return pdf.save();
}
