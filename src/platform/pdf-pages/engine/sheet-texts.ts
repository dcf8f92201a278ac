import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { TextItem } from 'pdfjs-dist/types/src/display/api';

import type { SheetText } from '@/domain/weld-finder/sheet-text';
import { boundsOf, centreOf, distance, type Point, type Size } from '@/lib/plane';

import { shownRuns } from './shown-runs';

/** The title of the annotation that AutoCAD lays over text that it has drawn as strokes. */
export const STROKED_TEXT = 'AutoCAD SHX Text';
/** Of the font's size. */
const CAPITAL_HEIGHT = 0.72;

interface Annotation {
  rect: [number, number, number, number];
  titleObj?: { str: string };
  contentsObj?: { str: string };
}

type Place = (x: number, y: number) => Point;

function textOfRun({ str, transform, width, height }: TextItem, place: Place): SheetText {
  const [a, b, c, d, x, y] = transform as [number, number, number, number, number, number];
  const along = width / (Math.hypot(a, b) || 1);
  const up = (CAPITAL_HEIGHT * height) / (Math.hypot(c, d) || 1);
  const [start, end] = [place(x, y), place(x + a * along, y + b * along)];
  const top = place(x + c * up, y + d * up);
  return {
    text: str.trim(),
    centre: centreOf(boundsOf([end, top])),
    width: distance(start, end),
    height: distance(start, top),
    angle: Math.atan2(end.y - start.y, end.x - start.x),
  };
}

function textOfStrokes({ rect, contentsObj }: Annotation, place: Place): SheetText {
  const box = boundsOf([place(rect[0], rect[1]), place(rect[2], rect[3])]);
  const { width, height } = box;
  return { text: contentsObj?.str.trim() ?? '', centre: centreOf(box), width, height, angle: 0 };
}

/** All that the page spells out, at any angle, placed on a picture of it of that size. */
export async function sheetTextsOf(
  page: PDFPageProxy,
  pdf: PDFDocumentProxy,
  picture: Size,
): Promise<SheetText[]> {
  const view = page.getViewport({ scale: 1 });
  const place: Place = (...point) => {
    const [x, y] = view.convertToViewportPoint(...point) as [number, number];
    return { x: (x * picture.width) / view.width, y: (y * picture.height) / view.height };
  };
  const annotations = (await page.getAnnotations()) as Annotation[];
  return [
    ...(await shownRuns(pdf, page)).map((run) => textOfRun(run, place)),
    ...annotations
      .filter(({ titleObj }) => titleObj?.str === STROKED_TEXT)
      .map((annotation) => textOfStrokes(annotation, place)),
  ];
}
