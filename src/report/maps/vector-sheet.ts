// In the app the report has only pdf-lib's core, without `PDFDocument`: see metro.config.js.
import {
  PDFArray,
  PDFCatalog,
  PDFName,
  PDFPageLeaf,
  PDFParser,
  PDFRawStream,
} from '@cantoo/pdf-lib';

import { isIntact } from '@/lib/page-seal';
import type { Box, Size } from '@/lib/plane';

import { keepLayers } from './layers';
import { ObjectCopier } from './object-copier';
import type { PdfDocument, PdfObject } from '../pdf/pdfkit';
import type { SharedStreams } from '../pdf/shared-streams';

/** The picture's sides are rounded to whole pixels. */
const PIXELS_OFF = 2;

/** A page starts on white, with black square-ended lines, whatever the report drew last. */
const FRESH_PAGE = '1 g 0 0 1 1 re f 0 g 0 G 1 w 0 J 0 j';

/** Takes the crop box, turned clockwise, to the unit square. */
function toUnitSquare({ x, y, width, height }: Box, quarterTurns: number): number[] {
  const [across, up, left, bottom] = [1 / width, 1 / height, x / width, y / height];
  if (quarterTurns === 1) return [0, -across, up, 0, -bottom, 1 + left];
  if (quarterTurns === 2) return [-across, 0, 0, -up, 1 + left, 1 + bottom];
  if (quarterTurns === 3) return [0, across, -up, 0, 1 + bottom, -left];
  return [across, 0, 0, up, -left, -bottom];
}

function hasShapeOf({ width, height }: Size, pixels: Size): boolean {
  const scale = Math.max(pixels.width, pixels.height) / Math.max(width, height);
  return Math.hypot(width * scale - pixels.width, height * scale - pixels.height) <= PIXELS_OFF;
}

interface StoredPage {
  catalog: PDFCatalog;
  page: PDFPageLeaf;
  crop: Box;
  quarterTurns: number;
  content: PDFRawStream;
}

/** Throws unless this is the page of a picture of that size, with its content in one stream. */
async function readPage(bytes: Uint8Array, pixels: Size): Promise<StoredPage> {
  if (!isIntact(bytes)) throw new Error('The page is damaged.');
  const context = await PDFParser.forBytesWithOptions(bytes, Infinity, true).parseDocument();
  const catalog = context.lookup(context.trailerInfo.Root);
  const page = catalog instanceof PDFCatalog && catalog.Pages().Kids().lookup(0);
  if (!(page instanceof PDFPageLeaf)) throw new Error('The file has no page.');
  const crop = (page.CropBox() ?? page.MediaBox()).asRectangle();
  const quarterTurns = ((page.Rotate()?.asNumber() ?? 0) / 90) & 3;
  const seen = quarterTurns % 2 ? { width: crop.height, height: crop.width } : crop;
  const contents = page.Contents();
  const content =
    contents instanceof PDFArray && contents.size() === 1 ? contents.lookup(0) : contents;
  if (!(content instanceof PDFRawStream && hasShapeOf(seen, pixels))) {
    throw new Error('The page is not that of the drawing.');
  }
  return { catalog: catalog as PDFCatalog, page, crop, quarterTurns, content };
}

/**
 * Writes a stored page into the report as a form that fills the unit square, as a picture does.
 * It writes nothing where it throws.
 */
export async function embedPage(
  document: PdfDocument,
  bytes: Uint8Array,
  pixels: Size,
  shared?: SharedStreams,
): Promise<PdfObject> {
  const { catalog, page, crop, quarterTurns, content } = await readPage(bytes, pixels);
  const copier = new ObjectCopier(page.context, document, shared);
  keepLayers(catalog, copier, document);
  const Page = copier.copyStream(content, {
    Type: 'XObject',
    Subtype: 'Form',
    BBox: [crop.x, crop.y, crop.x + crop.width, crop.y + crop.height],
    Resources: copier.copy(page.Resources()) ?? {},
    Group: copier.copy(page.get(PDFName.of('Group'))),
  });
  const matrix = toUnitSquare(crop, quarterTurns).map((value) => value.toFixed(12));
  const sheet = document.ref({
    Type: 'XObject',
    Subtype: 'Form',
    BBox: [0, 0, 1, 1],
    Resources: { XObject: { Page } },
  });
  sheet.end(new TextEncoder().encode(`${FRESH_PAGE} ${matrix.join(' ')} cm/Page Do`));
  return sheet;
}
