import {
  concatTransformationMatrix,
  drawObject,
  PDFDict,
  PDFName,
  PDFNumber,
  PDFRawStream,
  PDFRef,
  type PDFContext,
  type PDFPageLeaf,
} from '@cantoo/pdf-lib';

import { entry, markupOf, numbersAt } from './entries';
import type { PageCopier } from './page-copier';
import type { ShownPage } from '../markup/markup';
import { plainMarkup } from '../markup/plain-markup';

/** The flags Invisible, Hidden and NoView. */
const NOT_SHOWN = 1 | 2 | 32;

/** The upright box around a rectangle that has been through a matrix. */
function boundsOf(
  [x0 = 0, y0 = 0, x1 = 0, y1 = 0]: number[],
  [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0]: number[] = [],
): Record<'x' | 'y' | 'width' | 'height', number> {
  const xs = [x0, x1].flatMap((x) => [y0, y1].map((y) => a * x + c * y + e));
  const ys = [x0, x1].flatMap((x) => [y0, y1].map((y) => b * x + d * y + f));
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

function isShown(annotation: PDFDict): boolean {
  const flags = entry(annotation, 'F');
  if (flags instanceof PDFNumber && flags.asNumber() & NOT_SHOWN) return false;
  return entry(annotation, 'Subtype') !== PDFName.of('Popup');
}

function storedAppearance(annotation: PDFDict): unknown {
  const [appearances, state] = ['AP', 'AS'].map((key) => entry(annotation, key));
  if (!(appearances instanceof PDFDict)) return undefined;
  const byState = entry(appearances, 'N');
  if (!(byState instanceof PDFDict)) return appearances.get(PDFName.of('N'));
  return state instanceof PDFName ? byState.get(state) : undefined;
}

/** A form that draws the annotation's own appearance in its place on the page. */
function placedAppearance(
  annotation: PDFDict,
  ref: PDFRef,
  context: PDFContext,
  copier: PageCopier,
): PDFRawStream | null {
  const appearance = annotation.context.lookup(ref);
  if (!(appearance instanceof PDFRawStream)) return null;
  const from = boundsOf(numbersAt(appearance.dict, 'BBox'), numbersAt(appearance.dict, 'Matrix'));
  const to = boundsOf(numbersAt(annotation, 'Rect'));
  if (from.width === 0 || from.height === 0) return null;

  // An appearance may leave out that it is a form.
  appearance.dict.set(PDFName.of('Subtype'), PDFName.of('Form'));
  const [across, down] = [to.width / from.width, to.height / from.height];
  const [x, y] = [to.x - from.x * across, to.y - from.y * down];
  const place = concatTransformationMatrix(across, 0, 0, down, x, y);
  return context.flateStream(`${place}\n${drawObject('Appearance')}`, {
    Type: 'XObject',
    Subtype: 'Form',
    // With room to spare: the appearance clips itself, and a second clip would thin its edge.
    BBox: [to.x - 9, to.y - 9, to.x + to.width + 9, to.y + to.height + 9],
    Resources: { XObject: { Appearance: copier.copy(ref) } },
  });
}

function plainAppearance(
  annotation: PDFDict,
  context: PDFContext,
  shown: ShownPage,
): PDFRawStream | null {
  const form = plainMarkup(markupOf(annotation), shown);
  return form && context.flateStream(form.content, { Type: 'XObject', ...form.entries });
}

/** Adds the stamps and redlines of `original` to the resources of `page`, and gives what draws them. */
export function drawAppearances(
  original: PDFPageLeaf,
  page: PDFPageLeaf,
  copier: PageCopier,
  shown: ShownPage,
): string {
  const { context } = page;
  const operators: string[] = [];
  for (const each of original.Annots()?.asArray() ?? []) {
    const annotation = original.context.lookup(each);
    if (!(annotation instanceof PDFDict) || !isShown(annotation)) continue;
    const ref = storedAppearance(annotation);
    const form =
      ref instanceof PDFRef
        ? placedAppearance(annotation, ref, context, copier)
        : plainAppearance(annotation, context, shown);
    if (!form) continue;
    copier.copyEntry(annotation, form.dict, 'OC');
    const name = PDFName.of(`Annotation.${operators.length}`);
    page.setXObject(name, context.register(form));
    operators.push(`${drawObject(name)}`);
  }
  return operators.join('\n');
}
