// Some programs store a redline as bare geometry and leave the drawing to the reader. These are
// drawn to look as they do on the inspector's map; a copy that does not is not kept.
import { PDFArray, PDFDict, PDFNumber, type PDFContext, type PDFRawStream } from '@cantoo/pdf-lib';

import { entry, numbersAt, numbersIn } from './entries';

/** The distance of a Bézier handle from its end, for a quarter circle of radius 1. */
const HANDLE = 0.5523;
const ANYWHERE = [-32000, -32000, 32000, 32000];
const COLOR_OPERATORS: Record<number, string> = { 1: 'g', 3: 'rg', 4: 'k' };

type Edges = [left: number, bottom: number, right: number, top: number];

function edgesOf(points: number[], inset = 0): Edges {
  const [xs = [], ys = []] = [0, 1].map((axis) => points.filter((_, at) => at % 2 === axis));
  const [left, bottom] = [Math.min(...xs), Math.min(...ys)];
  return [left + inset, bottom + inset, Math.max(...xs) - inset, Math.max(...ys) - inset];
}

const path = (points: number[]): string =>
  points.map((value, at) => (at % 2 ? `${value} ${at === 1 ? 'm' : 'l'}` : value)).join(' ');

const rectangle = ([left, bottom, right, top]: Edges): string =>
  `${left} ${bottom} ${right - left} ${top - bottom} re`;

function ellipse([left, bottom, right, top]: Edges): string {
  const [x, y] = [(left + right) / 2, (bottom + top) / 2];
  const [dx, dy] = [(right - x) * HANDLE, (top - y) * HANDLE];
  return `${x} ${top} m ${x + dx} ${top} ${right} ${y + dy} ${right} ${y} c
${right} ${y - dy} ${x + dx} ${bottom} ${x} ${bottom} c
${x - dx} ${bottom} ${left} ${y - dy} ${left} ${y} c
${left} ${y + dy} ${x - dx} ${top} ${x} ${top} c h`;
}

function lineWidthOf(annotation: PDFDict): number {
  const [style, border] = [entry(annotation, 'BS'), entry(annotation, 'Border')];
  const older = border instanceof PDFArray ? border.lookup(2) : undefined;
  const width = style instanceof PDFDict ? entry(style, 'W') : older;
  return width instanceof PDFNumber ? width.asNumber() : 1;
}

function fillWith(color: number[]): string {
  const operator = COLOR_OPERATORS[color.length];
  return operator ? `${color.join(' ')} ${operator}` : '';
}

function shapeOf(annotation: PDFDict, subtype: string): string {
  const width = lineWidthOf(annotation);
  const inside = fillWith(numbersAt(annotation, 'IC'));
  const [pen, paint] = [`${width || 1} w`, inside ? 'B' : 'S'];
  const quads = numbersAt(annotation, 'QuadPoints');
  const overText = (draw: (edges: Edges) => string): string =>
    quads.flatMap((_, at) => (at % 8 ? [] : draw(edgesOf(quads.slice(at, at + 8))))).join('\n');
  const rule = (left: number, right: number, y: number): string => `${path([left, y, right, y])} S`;

  switch (subtype) {
    case '/Highlight':
      return overText((edges) => `${rectangle(edges)} f`);
    case '/Underline':
      return overText(([left, bottom, right]) => `0.571 w ${rule(left, right, bottom + 1.3)}`);
    case '/StrikeOut':
      return overText(([left, bottom, right, top]) => rule(left, right, (bottom + top) / 2));
    case '/Line':
      return `${pen} ${path(numbersAt(annotation, 'L'))} S`;
    case '/PolyLine':
    case '/Polygon':
      return `${pen} ${inside} ${path(numbersAt(annotation, 'Vertices'))} ${paint}`;
    case '/Ink': {
      const list = entry(annotation, 'InkList');
      const strokes = list instanceof PDFArray ? list.asArray() : [];
      const paths = strokes.map((each) => path(numbersIn(annotation.context.lookup(each))));
      return `${pen} ${paths.join(' S\n')} S`;
    }
    case '/Square':
    case '/Circle': {
      const edges = edgesOf(numbersAt(annotation, 'Rect'), width / 2);
      const outline = subtype === '/Square' ? rectangle(edges) : ellipse(edges);
      return width || inside ? `${width} w ${inside} ${outline} ${paint}` : '';
    }
    default:
      return '';
  }
}

/** A form that draws the annotation, or null for a kind that has no shape of its own. */
export function plainMarkup(annotation: PDFDict, context: PDFContext): PDFRawStream | null {
  const subtype = String(entry(annotation, 'Subtype'));
  const shape = shapeOf(annotation, subtype);
  if (!shape) return null;
  const isHighlight = subtype === '/Highlight';
  const color = fillWith(numbersAt(annotation, 'C')) || (isHighlight ? '1 1 0 rg' : '0 g');
  const stored = entry(annotation, 'CA');
  const opacity = stored instanceof PDFNumber ? stored.asNumber() : 1;
  const look = { CA: opacity, ca: opacity, BM: isHighlight ? 'Multiply' : 'Normal' };
  return context.flateStream(`/Look gs ${color} ${color.toUpperCase()} ${shape}`, {
    Type: 'XObject',
    Subtype: 'Form',
    BBox: ANYWHERE,
    Resources: { ExtGState: { Look: look } },
  });
}
