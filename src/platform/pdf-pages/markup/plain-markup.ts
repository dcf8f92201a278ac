// Some programs store a redline as bare geometry and leave the drawing to the reader. pdf.js leaves
// out notes, stamps, arrowheads, leaders and clouds, so this draws them, for the map and the report alike.
import { boundsOf, cornersOf, grown, type Box, type Point } from '@/lib/plane';

import { canLetter, FONT, lettering, sizeOfText } from './lettering';
import {
  entryOf,
  fillWith,
  listOf,
  numberOr,
  numbersOf,
  operands,
  pointsOf,
  textOf,
  type Markup,
  type Plain,
  type ShownPage,
} from './markup';
import { cloud, ellipseIn, lineEnd, path, rectangle, type Pen } from './shapes';

const ANYWHERE = [-32000, -32000, 32000, 32000];
const NOTE = { size: 10, width: 180, margin: 4 };
const STAMP_RED = [0.75, 0, 0];
const LONGEST_TEXT = 2000;
/** A curl's width in points, for each step of a cloud's intensity. */
const CURL = 8;

/** The kinds that a reader shows as an icon, and what to call each. */
const NOTES = new Map<Plain, string>([
  ['Text', 'Note'],
  ['Caret', 'Insert'],
  ['FileAttachment', 'Attached file'],
  ['Sound', 'Sound'],
  ['Redact', 'To be redacted'],
]);

/** In a PDF, a box's `y` is its bottom. */
const rectOf = (markup: Markup): Box => boundsOf(pointsOf(markup('Rect')));

/** Less the room that it keeps for a leader or a cloud's curls. */
function innerRectOf(markup: Markup): Box {
  const { x, y, width, height } = rectOf(markup);
  const [left = 0, top = 0, right = 0, bottom = 0] = numbersOf(markup('RD'));
  return { x: x + left, y: y + bottom, width: width - left - right, height: height - top - bottom };
}

const lineWidthOf = (markup: Markup): number =>
  numberOr(1, markup('BS') ? entryOf(markup('BS'), 'W') : listOf(markup('Border'))[2]);

function contentsOf(markup: Markup): string {
  const text = textOf(markup('Contents')).trim();
  return text.length > LONGEST_TEXT ? `${text.slice(0, LONGEST_TEXT)}…` : text;
}

/** `NotApproved` is `Not Approved`. */
const inWords = (name: Plain): string => textOf(name).replace(/([a-z])([A-Z])/g, '$1 $2');

const inColor = (fill: string): string => `${fill} ${fill.toUpperCase()}`;

function curlOf(markup: Markup): number {
  const effect = markup('BE');
  return entryOf(effect, 'S') === 'C' ? CURL * Math.max(1, numberOr(1, entryOf(effect, 'I'))) : 0;
}

function closedShape(markup: Markup, corners: Point[]): string {
  const [width, inside, curl] = [lineWidthOf(markup), fillWith(markup('IC')), curlOf(markup)];
  if (corners.length === 0 || (!width && !inside)) return '';
  const paint = inside ? (width ? 'B' : 'f') : 'S';
  return `q ${inside} ${curl ? cloud(corners, curl) : path(corners)} h ${paint} Q`;
}

function openLine(markup: Markup, points: Point[]): string {
  if (points.length === 0) return '';
  const inside = fillWith(markup('IC'));
  const pen: Pen = { width: lineWidthOf(markup) || 1, paint: inside ? 'B' : 'S' };
  const [first, last] = [markup('LE')].flat();
  const ends = [
    lineEnd(textOf(first), points, pen),
    lineEnd(textOf(last), [...points].reverse(), pen),
  ];
  return `q ${inside} ${path(points)} S ${ends.join(' ')} Q`;
}

function overText(markup: Markup, draw: (box: Box) => string): string {
  const corners = pointsOf(markup('QuadPoints'));
  return corners
    .flatMap((_, at) => (at % 4 ? [] : draw(boundsOf(corners.slice(at, at + 4)))))
    .join('\n');
}

const rule = ({ x, width }: Box, y: number): string =>
  `${path([
    { x, y },
    { x: x + width, y },
  ])} S`;

function freeText(markup: Markup): string {
  const [text, style, box] = [contentsOf(markup), textOf(markup('DA')), innerRectOf(markup)];
  // pdf.js writes other scripts with the system's fonts.
  if (!canLetter(text)) return '';
  const color = /(?:[\d.]+\s+){3}rg|(?:[\d.]+\s+){4}k|[\d.]+\s+g\b/.exec(style)?.[0] ?? '0 g';
  const ground = fillWith(markup('C'));
  return [
    ground && `${ground} ${rectangle(box)} f`,
    inColor(color),
    openLine(markup, pointsOf(markup('CL'))),
    markup('IT') !== 'FreeTextTypeWriter' && closedShape(markup, cornersOf(box)),
    lettering(text, grown(box, -2), {
      size: Number(/([\d.]+)\s+Tf/.exec(style)?.[1]) || NOTE.size,
      across: numberOr(0, markup('Q')) / 2,
      degrees: numberOr(0, markup('Rotate')),
    }),
  ]
    .filter(Boolean)
    .join('\n');
}

function stamp(markup: Markup): string {
  // Acrobat starts its stamps' names with the initials of their set, and gives custom ones a code.
  const name = inWords(textOf(markup('Name')).replace(/^#.*|^S[BH](?=[A-Z][a-z])/, ''));
  const text = [name, contentsOf(markup)].find((each) => each && canLetter(each)) ?? 'Stamp';
  const box = rectOf(markup);
  const style = { size: Infinity, across: 0.5, down: 0.5, degrees: numberOr(0, markup('Rotate')) };
  return `${inColor(fillWith(markup('C')) || fillWith(STAMP_RED))} 2 w ${rectangle(grown(box, -1))} S
${lettering(
  text.replace(/[a-z]/g, (letter) => letter.toUpperCase()),
  grown(box, -5),
  style,
)}`;
}

/** A sheet cannot be tapped to open a note, so its words are written out where its icon would be. */
function note(markup: Markup, { view, rotate }: ShownPage): string {
  const kind = NOTES.get(markup('Subtype'));
  // A reply lies on top of what it answers.
  if (!kind || markup('IRT')) return '';
  const words = canLetter(contentsOf(markup)) ? contentsOf(markup) : 'see the original PDF';
  const text = words ? `${kind}: ${words}` : kind;
  const size = sizeOfText(text, NOTE.size, NOTE.width);
  const [width, height] = rotate % 180 ? [size.height, size.width] : [size.width, size.height];
  const icon = grown(rectOf(markup), -NOTE.margin);
  const page = grown(boundsOf(pointsOf(view)), -NOTE.margin);
  // From the corner of the icon that is shown top left, and moved in where it would leave the page.
  const x = rotate < 180 ? icon.x : icon.x + icon.width - width;
  const y = rotate === 90 || rotate === 180 ? icon.y : icon.y + icon.height - height;
  const box = {
    x: Math.max(page.x, Math.min(x, page.x + page.width - width)),
    y: Math.min(Math.max(y, page.y), page.y + page.height - height),
    width,
    height,
  };
  return `1 0.96 0.6 rg 0 G 0.5 w ${rectangle(grown(box, NOTE.margin))} B 0 g
${lettering(text, grown(box, 0.01), { size: NOTE.size, degrees: rotate })}`;
}

function shapeOf(markup: Markup, page: ShownPage): string {
  switch (markup('Subtype')) {
    case 'Highlight':
      return overText(markup, (box) => `${rectangle(box)} f`);
    case 'Underline':
      return overText(markup, (box) => `0.571 w ${rule(box, box.y + 1.3)}`);
    case 'StrikeOut':
      return overText(markup, (box) => `1 w ${rule(box, box.y + box.height / 2)}`);
    case 'Line':
      return openLine(markup, pointsOf(markup('L')));
    case 'PolyLine':
      return openLine(markup, pointsOf(markup('Vertices')));
    case 'Ink':
      return listOf(markup('InkList'))
        .map((stroke) => openLine(markup, pointsOf(stroke)))
        .join('\n');
    case 'Polygon':
      return closedShape(markup, pointsOf(markup('Vertices')));
    case 'Square':
      return closedShape(markup, cornersOf(grown(innerRectOf(markup), -lineWidthOf(markup) / 2)));
    case 'Circle': {
      const [box, curl] = [grown(innerRectOf(markup), -lineWidthOf(markup) / 2), curlOf(markup)];
      const sides = curl
        ? Math.ceil((Math.PI * Math.max(box.width, box.height)) / curl)
        : undefined;
      return closedShape(markup, ellipseIn(box, sides));
    }
    case 'FreeText':
      return freeText(markup);
    case 'Stamp':
      return stamp(markup);
    default:
      return note(markup, page);
  }
}

/** A form XObject in the page's own coordinates. A string among its entries is a name. */
interface Form {
  content: string;
  entries: {
    Subtype: string;
    BBox: number[];
    Resources: Record<string, Record<string, Record<string, string | number>>>;
  };
}

/** Null for a kind that has no shape of its own. */
export function plainMarkup(markup: Markup, page: ShownPage): Form | null {
  const shape = pointsOf(markup('Rect')).length === 2 && shapeOf(markup, page);
  if (!shape) return null;
  const isHighlight = markup('Subtype') === 'Highlight';
  const color = fillWith(markup('C')) || (isHighlight ? '1 1 0 rg' : '0 g');
  const style = markup('BS');
  const dashes = entryOf(style, 'S') === 'D' ? numbersOf(entryOf(style, 'D') ?? [3]) : [];
  const pen = `${operands(lineWidthOf(markup) || 1)} w [${operands(...dashes)}] 0 d`;
  const opacity = numberOr(1, markup('CA'));
  // The drawing shows through these.
  const BM = isHighlight || NOTES.has(markup('Subtype')) ? 'Multiply' : 'Normal';
  return {
    content: `/Look gs ${inColor(color)} ${pen} ${shape}`,
    entries: {
      Subtype: 'Form',
      BBox: ANYWHERE,
      Resources: {
        ExtGState: { Look: { CA: opacity, ca: opacity, BM } },
        Font: { Lettering: FONT },
      },
    },
  };
}
